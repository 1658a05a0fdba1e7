import type { Stop } from "@/domain/run";

export function stop(id: string, overrides: Partial<Stop> = {}) {
  const usual = { runId: "monday", status: "out_for_delivery", attempt: 1, finishedAt: null };
  return { id, codAmount: 0, customerPhone: "9876501234", ...usual, ...overrides } as Stop;
}
