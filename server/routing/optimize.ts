import { setImmediate as nextTurn } from "node:timers/promises";
import type { Point } from "@/domain/geo";
import { searchOrder, type RouteStop } from "@/domain/routeOrder";

const SLICE_MS = 2;
/** By then the phone has settled for its approximate order, so the search would be wasted. */
const LONGEST_WAIT_MS = 5000;

export class OptimizerBusy extends Error {
  constructor() {
    super("Too many routes are being planned. Try again in a moment.");
  }
}

let queue: Promise<unknown> = Promise.resolve();

async function searchInSlices(position: Point, stops: readonly RouteStop[]): Promise<string[]> {
  const search = searchOrder(position, stops);
  for (;;) {
    const until = performance.now() + SLICE_MS;
    do {
      const step = search.next();
      if (step.done) return step.value;
    } while (performance.now() < until);
    await nextTurn();
  }
}

/** Searches run one at a time, so acks wait for one short slice however many riders ask. */
export function optimizeOrder(position: Point, stops: readonly RouteStop[]): Promise<string[]> {
  const asked = performance.now();
  const order = queue.then(() => {
    if (performance.now() - asked > LONGEST_WAIT_MS) throw new OptimizerBusy();
    return searchInSlices(position, stops);
  });
  queue = Promise.allSettled([order]);
  return order;
}
