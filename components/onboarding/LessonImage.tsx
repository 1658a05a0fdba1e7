import { useState, type ReactElement } from "react";
import { Image, View } from "react-native";
import Text from "@/components/ui/Text";
import { LESSON_IMAGES } from "@/domain/onboardingLessons";
import { serverUrl } from "@/lib/serverUrl";

/** Only our own server's images are fetched. Any other, or one that fails, shows its description. */
export default function LessonImage({ path, alt }: { path: string; alt: string }): ReactElement {
  const [failed, setFailed] = useState(false);
  return (
    <View className="aspect-[2/1] w-full justify-center overflow-hidden rounded-xl bg-accent-soft">
      {failed || !path.startsWith(LESSON_IMAGES) ? (
        <Text color="muted" className="px-4 text-center">
          {alt}
        </Text>
      ) : (
        <Image
          accessibilityLabel={alt}
          source={{ uri: serverUrl() + path }}
          resizeMode="contain"
          onError={() => setFailed(true)}
          className="flex-1"
        />
      )}
    </View>
  );
}
