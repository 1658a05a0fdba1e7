import { cashVariance } from "./cash";
import { isOpen, type Stop } from "./run";
import type { ClaimDecision, HandoverRequest, Whereabouts } from "./staff";

/** Why a stop cannot be taken from the rider who has it, or null if it can. */
export function moveProblem(stop: Pick<Stop, "awb" | "status">): string | null {
  if (isOpen(stop)) return null;
  if (stop.status === "released") return `${stop.awb} was already reassigned`;
  return `${stop.awb} ${stop.status === "delivered" ? "is already delivered" : "was recorded as failed"}`;
}

type Count = Pick<HandoverRequest, "expected" | "counted" | "flagged">;

export function isFlagged({ expected, counted, flagged }: Count): boolean {
  return flagged || cashVariance(expected, counted) !== 0;
}

export function flagNoteProblem(flagged: boolean, note: string): string | null {
  return flagged && !note.trim() ? "Write a note saying why you are flagging it." : null;
}

export function decisionNoteProblem(decision: ClaimDecision, note: string): string | null {
  return decision === "dismiss" && !note.trim()
    ? "Write a note saying why, and where any cash went."
    : null;
}

export function acceptProblem(awb: string, whereabouts: Whereabouts): string | null {
  if (whereabouts === "another_branch") return `${awb} is now with another branch.`;
  return whereabouts.status === "delivered"
    ? `${awb} is already delivered, by ${whereabouts.riderName}.`
    : null;
}
