import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import Package from "lucide-react-native/icons/package";
import Route from "lucide-react-native/icons/route";
import type { ReactElement } from "react";
import Badge from "@/components/ui/Badge";
import type { Glyph } from "@/components/ui/Icon";
import type { Tone } from "@/components/ui/tones";
import { STATUS_LABELS } from "@/constants/labels";
import type { ShipmentStatus } from "@/domain/run";

export const STATUS_LOOKS: Record<ShipmentStatus, { tone: Tone; icon: Glyph }> = {
  assigned: { tone: "neutral", icon: Package },
  out_for_delivery: { tone: "info", icon: Route },
  delivered: { tone: "positive", icon: CircleCheck },
  failed: { tone: "danger", icon: CircleX },
  released: { tone: "neutral", icon: ArrowRightLeft },
};

interface StatusBadgeProps {
  status: ShipmentStatus;
  plain?: boolean;
}

export default function StatusBadge({ status, plain }: StatusBadgeProps): ReactElement {
  return <Badge label={STATUS_LABELS[status]} plain={plain} {...STATUS_LOOKS[status]} />;
}
