import type { ReactElement } from "react";
import { View } from "react-native";
import Text from "@/components/ui/Text";
import { classes } from "@/utils/classes";

interface StopNumberProps {
  number: number;
  open: boolean;
}

export default function StopNumber({ number, open }: StopNumberProps): ReactElement {
  return (
    <View
      className={classes(
        "min-h-8 min-w-8 items-center justify-center self-start rounded-lg px-1",
        open ? "bg-ink" : "bg-sunken",
      )}
    >
      <Text testID="stop-number" variant="number" color={open ? "canvas" : "muted"}>
        {number}
      </Text>
    </View>
  );
}
