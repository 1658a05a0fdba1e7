import CloudOff from "lucide-react-native/icons/cloud-off";
import Radio from "lucide-react-native/icons/radio";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactElement } from "react";
import { View } from "react-native";
import Badge from "@/components/ui/Badge";
import { useSyncStore } from "@/store/syncStore";

const LOOKS = {
  live: { label: "Live", tone: "positive", icon: Radio },
  "catching-up": { label: "Catching up", tone: "info", icon: RefreshCw },
  delayed: { label: "Delayed", tone: "warning", icon: RefreshCw },
  offline: { label: "Offline", tone: "warning", icon: CloudOff },
} as const;

export default function BoardStatus(): ReactElement {
  const status = useSyncStore(({ board, link }) => {
    if (board.status !== "offline" || link === "offline") return board.status;
    return link === "connecting" ? "catching-up" : "delayed";
  });
  return (
    <View testID="board-status" role="status">
      <Badge {...LOOKS[status]} />
    </View>
  );
}
