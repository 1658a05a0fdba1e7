import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Inbox from "lucide-react-native/icons/inbox";
import type { ReactElement } from "react";
import { View } from "react-native";
import { classes } from "@/utils/classes";
import Button, { type ButtonProps } from "./Button";
import Icon, { type Glyph } from "./Icon";
import Spinner from "./Spinner";
import Text from "./Text";
import { TONES } from "./tones";

const STATES = {
  loading: { icon: null, tone: TONES.accent },
  empty: { icon: Inbox, tone: TONES.accent },
  offline: { icon: CloudOff, tone: TONES.warning },
  error: { icon: CircleAlert, tone: TONES.danger },
} as const;

interface StateViewProps {
  state: keyof typeof STATES;
  title: string;
  /** What to do next. */
  message?: string | null;
  icon?: Glyph;
  action?: ButtonProps;
}

/** Stands in for content that is loading, empty or out of reach. */
export default function StateView({
  state,
  title,
  message,
  icon,
  action,
}: StateViewProps): ReactElement {
  const { tone, icon: usual } = STATES[state];
  const glyph = icon ?? usual;
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-8">
      <View
        className={classes("mb-2 h-16 w-16 items-center justify-center rounded-full", tone.tint)}
      >
        {glyph ? <Icon icon={glyph} color={tone.ink} size={30} /> : <Spinner />}
      </View>
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" className="text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button variant="secondary" className="mt-2 px-6" {...action} />}
    </View>
  );
}
