import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import Text from "./Text";

interface SectionProps {
  title: string;
  children?: ReactNode;
}

export default function Section({ title, children }: SectionProps): ReactElement {
  return (
    <View className="gap-2">
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}
