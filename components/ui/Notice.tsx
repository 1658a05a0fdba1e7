import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { classes } from "@/utils/classes";
import Button, { type ButtonProps } from "./Button";
import Icon, { type Glyph } from "./Icon";
import Text from "./Text";
import { TONES, type Tone } from "./tones";

const ICONS: Partial<Record<Tone, Glyph>> = {
  positive: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  title: string;
  message?: string | null;
  tone?: Tone;
  icon?: Glyph;
  action?: ButtonProps;
  children?: ReactNode;
}

export default function Notice({
  title,
  message,
  tone = "info",
  icon = ICONS[tone] ?? Info,
  action,
  children,
}: NoticeProps): ReactElement {
  const { ink, tint } = TONES[tone];
  return (
    <View
      role={tone === "danger" ? "alert" : undefined}
      className={classes("gap-2 rounded-xl p-3", tint)}
    >
      <View className="flex-row gap-2">
        <View className="pt-0.5">
          <Icon icon={icon} color={ink} />
        </View>
        <View className="flex-1">
          <Text variant="strong" color={ink}>
            {title}
          </Text>
          {message ? <Text>{message}</Text> : null}
        </View>
      </View>
      {children}
      {action && <Button variant="secondary" size="compact" {...action} />}
    </View>
  );
}
