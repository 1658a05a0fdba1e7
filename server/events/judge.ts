import type { Rejection, RunEvent, StatusEvent } from "@/domain/events";
import { REASSIGNED, runChange, runRejection, statusRejection } from "@/domain/transitions";
import type { Ledger, Numbered } from "@/server/ledger/ledger";
import type { Facts, Submission } from "./load";

export type Judgement = { entry: Numbered; runId: string } | Rejection;

function judgeStatus(
  ledger: Ledger,
  facts: Facts,
  { riderId, origin }: Submission,
  event: StatusEvent,
): Judgement {
  const stop = facts.stops.get(event.shipmentId);
  const run = stop && facts.runs.get(stop.runId);
  if (!stop || !run) return { code: "invalid", message: "shipmentId: There is no such shipment" };
  if (stop.riderId !== riderId) return REASSIGNED;
  const rejection = statusRejection(stop, run.status, event);
  if (rejection) return rejection;
  if (run.status === "planned") {
    // A run with a parcel out has started, or its cash would drop out of sight at midnight.
    const started = { status: "started", startedAt: event.at } as const;
    ledger.changeRun(stop.runId, started);
    Object.assign(run, started);
  }
  return { entry: ledger.changeStatus(stop, event, origin), runId: stop.runId };
}

function judgeRun(
  ledger: Ledger,
  facts: Facts,
  { riderId, origin }: Submission,
  event: RunEvent,
): Judgement {
  const { runId, action, at, clientId } = event;
  const run = facts.runs.get(runId);
  if (run?.riderId !== riderId) return { code: "invalid", message: "runId: You have no such run" };
  const stops =
    action === "close" ? [...facts.stops.values()].filter((stop) => stop.runId === runId) : [];
  const rejection = runRejection(run, stops, event);
  if (rejection) return rejection;
  if (event.action === "start" && run.status === "planned") {
    ledger.changeRun(runId, { startLat: event.lat ?? null, startLng: event.lng ?? null });
  }
  const change = runChange(run, event);
  ledger.changeRun(runId, change);
  Object.assign(run, change);
  const entry = ledger.announce(
    { branchId: run.branchId, riderId, origin },
    { kind: "run", runId, action, at, clientId },
  );
  return { entry, runId };
}

/** Applies a new event to the ledger and to `facts`, or says why not. */
export function judge(ledger: Ledger, facts: Facts, submission: Submission): Judgement {
  const { arrival } = submission;
  if (!arrival.event) return { code: "invalid", message: arrival.problem };
  return arrival.event.type === "status"
    ? judgeStatus(ledger, facts, submission, arrival.event)
    : judgeRun(ledger, facts, submission, arrival.event);
}
