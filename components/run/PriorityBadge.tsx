import ChevronsUp from "lucide-react-native/icons/chevrons-up";
import Zap from "lucide-react-native/icons/zap";
import type { ReactElement } from "react";
import Badge from "@/components/ui/Badge";
import { PRIORITY_LABELS } from "@/constants/labels";
import type { Priority } from "@/domain/run";

const LOOKS = {
  urgent: { tone: "danger", icon: Zap },
  high: { tone: "warning", icon: ChevronsUp },
  normal: { tone: "neutral" },
} as const;

export default function PriorityBadge({ priority }: { priority: Priority }): ReactElement {
  return <Badge label={PRIORITY_LABELS[priority]} {...LOOKS[priority]} />;
}
