import { useMemo, useState, type ReactElement } from "react";
import { View } from "react-native";
import PriorityBadge from "@/components/run/PriorityBadge";
import CardList from "@/components/staff/CardList";
import LastHeardNotice from "@/components/staff/LastHeardNotice";
import MoveSheet from "@/components/staff/MoveSheet";
import RunNotices from "@/components/staff/RunNotices";
import RunScreen from "@/components/staff/RunScreen";
import WithRun, { type OfRun } from "@/components/staff/WithRun";
import Choice from "@/components/ui/Choice";
import Notice from "@/components/ui/Notice";
import StateView from "@/components/ui/StateView";
import { formatRupees } from "@/domain/money";
import { isOpen } from "@/domain/run";
import type { StaffStop } from "@/domain/staff";
import { moveProblem } from "@/domain/staffRules";
import { useMovingIds } from "@/hooks/useStaffData";
import { counted } from "@/utils/words";

const MOST_NAMED = 3;

function describe({ awb, codAmount, address, mayBeDelivered }: StaffStop): string {
  const facts = [
    awb,
    codAmount > 0 && formatRupees(codAmount),
    mayBeDelivered && "May already be delivered",
  ];
  return `${facts.filter(Boolean).join(" · ")}\n${address}`;
}

function Reassign({ detail }: OfRun): ReactElement {
  const { run, stops } = detail;
  const moving = useMovingIds(run.id);
  const [picked, setPicked] = useState<ReadonlySet<string>>(new Set());
  const [asking, setAsking] = useState(false);
  const open = useMemo(
    () => stops.filter((stop) => isOpen(stop) && !moving.has(stop.id)),
    [stops, moving],
  );
  const chosen = open.map((stop) => stop.id).filter((id) => picked.has(id));
  const lost = stops.flatMap((stop) => (picked.has(stop.id) && moveProblem(stop)) || []);
  const all = chosen.length === open.length;

  function toggle(id: string): void {
    const next = new Set(picked);
    if (!next.delete(id)) next.add(id);
    setPicked(next);
  }

  const label =
    chosen.length > 0 ? `Reassign ${counted(chosen.length, "stop")}` : "Pick the stops to move";
  return (
    <RunScreen
      detail={detail}
      title="Reassign"
      scroll={false}
      footer={
        lost.length > 0 && (
          <Notice
            tone="warning"
            title={`${counted(lost.length, "picked stop")} can no longer move`}
            message={lost.length <= MOST_NAMED ? `${lost.join("; ")}.` : null}
          />
        )
      }
      action={
        open.length > 0
          ? { label, disabled: chosen.length === 0, onPress: () => setAsking(true) }
          : null
      }
    >
      <CardList
        data={open}
        keyExtractor={(stop) => stop.id}
        renderItem={({ item }) => (
          <Choice
            label={item.customerName}
            detail={describe(item)}
            trailing={item.priority !== "normal" && <PriorityBadge priority={item.priority} />}
            checked={picked.has(item.id)}
            onPress={() => toggle(item.id)}
          />
        )}
        ListHeaderComponent={
          <View className="gap-3 py-2">
            <RunNotices runId={run.id} kinds={["reassignment"]} />
            {open.length > 0 && <LastHeardNotice detail={detail} />}
            {open.length > 1 && (
              <Choice
                label={`All ${open.length} open stops`}
                checked={all}
                onPress={() => setPicked(new Set(all ? [] : open.map((stop) => stop.id)))}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <StateView
            state="empty"
            title="No open stops"
            message="Only stops that are assigned or out for delivery can be moved."
          />
        }
      />
      {asking && chosen.length > 0 && (
        <MoveSheet detail={detail} shipmentIds={chosen} onClose={() => setAsking(false)} />
      )}
    </RunScreen>
  );
}

export default function ReassignScreen(): ReactElement {
  return <WithRun title="Reassign" Content={Reassign} />;
}
