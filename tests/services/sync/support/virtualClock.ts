interface Timer {
  at: number;
  order: number;
  task: (() => void) | null;
}

const isBefore = (a: Timer, b: Timer) => a.at < b.at || (a.at === b.at && a.order < b.order);

/** Time that passes only when told to. Timers run in order of due time, then of creation. */
export function virtualClock(start: number) {
  const heap: Timer[] = [];
  let now = start;
  let made = 0;

  function push(timer: Timer) {
    let at = heap.length;
    for (; at > 0 && isBefore(timer, heap[(at - 1) >> 1]); at = (at - 1) >> 1) {
      heap[at] = heap[(at - 1) >> 1];
    }
    heap[at] = timer;
  }

  function pop() {
    const top = heap[0];
    const last = heap.pop()!;
    let at = 0;
    for (let child = 1; child < heap.length; at = child, child = 2 * at + 1) {
      if (child + 1 < heap.length && isBefore(heap[child + 1], heap[child])) child += 1;
      if (!isBefore(heap[child], last)) break;
      heap[at] = heap[child];
    }
    if (heap.length > 0) heap[at] = last;
    return top;
  }

  function nextAt() {
    while (heap.length > 0 && !heap[0].task) pop();
    return heap[0]?.at ?? Infinity;
  }

  return {
    now: () => now,
    nextAt,
    after(ms: number, task: () => void) {
      const timer: Timer = { at: now + ms, order: made++, task };
      push(timer);
      return () => void (timer.task = null);
    },
    advance(ms: number) {
      const end = now + ms;
      while (nextAt() <= end) {
        const { at, task } = pop();
        now = Math.max(now, at);
        task!();
      }
      now = end;
    },
  };
}

export type VirtualClock = ReturnType<typeof virtualClock>;
