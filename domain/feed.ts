import type { BoardRow } from "./board";
import type { FailReason, ShipmentStatus } from "./run";

interface OfShipment {
  shipmentId: string;
  awb: string;
  runId: string;
}

/** What an entry says, by kind. */
export type FeedFact =
  | (OfShipment & {
      kind: "status";
      from: ShipmentStatus;
      to: ShipmentStatus;
      attempt: number;
      at: string;
      clientId: string;
      lat: number | null;
      lng: number | null;
      codCollected?: number;
      reason?: FailReason;
    })
  | {
      kind: "run";
      runId: string;
      action: "assign" | "start" | "order" | "close";
      at: string;
      clientId?: string;
    }
  | (OfShipment & { kind: "proof"; podId: string; needsReview: boolean })
  | (OfShipment & { kind: "review"; claimId: string; decision: "accepted" | "dismissed" })
  | { kind: "debrief"; runId: string; debriefId: string; reviewed: boolean }
  | {
      kind: "reassignment";
      reassignmentId: string;
      shipmentIds: string[];
      fromRiderId: string;
      toRiderId: string;
      reason: string;
    }
  | {
      kind: "handover";
      handoverId: string;
      runId: string;
      expected: number;
      counted: number;
      variance: number;
      flagged: boolean;
    };

export type FeedEntry = FeedFact & {
  seq: number;
  /** Random, so a reader can tell that a restored database has reused a `seq`. */
  id: string;
  branchId: string;
  riderId: string;
  receivedAt: string;
};

/** The argument of `branch:join`. */
export interface JoinRequest {
  after?: number | null;
  afterId?: string | null;
}

/** `resumed`: updates continue from the cursor. `reset`: start again from this board and `seq`. */
export type JoinAck =
  | { result: "resumed"; seq: number; serverTime: string }
  | { result: "reset"; seq: number; id: string | null; riders: BoardRow[]; serverTime: string }
  | { result: "rejected"; code: string; message: string }
  | { result: "retry" };

/** The payload of `rider:update`. */
export interface RiderUpdate {
  entries: FeedEntry[];
  riders: BoardRow[];
  /** The feed's last `seq` when this was read. A reader short of it is catching up. */
  head: number;
  serverTime: string;
}
