import AlarmClock from "lucide-react-native/icons/alarm-clock";
import Ban from "lucide-react-native/icons/ban";
import Banknote from "lucide-react-native/icons/banknote";
import CircleCheck from "lucide-react-native/icons/circle-check";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Flag from "lucide-react-native/icons/flag";
import Package from "lucide-react-native/icons/package";
import Route from "lucide-react-native/icons/route";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import UserX from "lucide-react-native/icons/user-x";
import type { ReactElement } from "react";
import { View } from "react-native";
import Badge from "@/components/ui/Badge";
import { RUN_STATUS_LABELS } from "@/constants/labels";
import { isAbsent, isStalled, type BoardRow, type BoardRun } from "@/domain/board";
import { counted } from "@/utils/words";

const RUN_LOOKS = {
  planned: { tone: "neutral", icon: Package },
  started: { tone: "info", icon: Route },
  closed: { tone: "positive", icon: CircleCheck },
} as const;

interface RunBadgesProps {
  run: BoardRun | null;
  /** With the server's time, adds Absent, Stalled and Suspended. */
  live?: { rider: BoardRow; now: number };
}

/** A run's status, and whatever about it waits for staff. */
export default function RunBadges({ run, live }: RunBadgesProps): ReactElement {
  const current = live && live.rider.run?.id === run?.id;
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-1">
      {run && <Badge plain label={RUN_STATUS_LABELS[run.status]} {...RUN_LOOKS[run.status]} />}
      {live?.rider.status === "suspended" && <Badge tone="danger" icon={Ban} label="Suspended" />}
      {current && isAbsent(live.rider, live.now) && (
        <Badge tone="danger" icon={UserX} label="Absent" />
      )}
      {current && isStalled(live.rider, live.now) && (
        <Badge tone="warning" icon={AlarmClock} label="Stalled" />
      )}
      {run && run.openClaims > 0 && (
        <Badge
          tone="warning"
          icon={TriangleAlert}
          label={`${counted(run.openClaims, "proof")} to review`}
        />
      )}
      {run?.handover === "none" && run.open === 0 && run.status !== "planned" && (
        <Badge tone="accent" icon={Banknote} label="Handover due" />
      )}
      {run?.handover === "confirmed" && <Badge plain icon={Banknote} label="Handed over" />}
      {run?.handover === "flagged" && <Badge tone="danger" icon={Flag} label="Handover flagged" />}
      {run?.debrief === "submitted" && (
        <Badge tone="accent" icon={ClipboardList} label="Debrief to review" />
      )}
    </View>
  );
}
