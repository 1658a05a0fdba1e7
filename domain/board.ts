import type { UserStatus, Vehicle } from "./account";
import type { CashFigures } from "./cash";
import type { Point } from "./geo";
import type { RunStatus } from "./run";

export interface BoardRun {
  id: string;
  date: string;
  status: RunStatus;
  /** By the server's clock, and no earlier than the start of the run's day. */
  assignedAt: string;
  open: number;
  delivered: number;
  failed: number;
  released: number;
  cash: CashFigures;
  /** Proofs that wait for a staff decision. */
  openClaims: number;
  debrief: "none" | "submitted" | "reviewed";
  handover: "none" | "confirmed" | "flagged";
}

export interface BoardRow {
  riderId: string;
  name: string;
  mobile: string;
  vehicle: Vehicle | null;
  status: UserStatus;
  /** Active, and today's run is not closed. */
  onShift: boolean;
  /** The run that the rider's own phone shows. */
  run: BoardRun | null;
  position: (Point & { at: string }) | null;
  /** When the server last had an event or a ping from the rider. */
  heardAt: string | null;
}

const PATIENCE_MS = 45 * 60_000;

export function isAbsent({ run }: BoardRow, serverNow: number): boolean {
  return run?.status === "planned" && serverNow - Date.parse(run.assignedAt) > PATIENCE_MS;
}

export function isStalled({ run, heardAt }: BoardRow, serverNow: number): boolean {
  return (
    run?.status === "started" && serverNow - Date.parse(heardAt ?? run.assignedAt) > PATIENCE_MS
  );
}
