export interface Loop {
  /** Runs a round soon. Calls during a round make one more round. */
  wake(): void;
  stop(): Promise<void>;
}

interface LoopOptions {
  /** A round runs at least this often, woken or not. */
  pollMs: number;
  /** The rest after a round, given how long it took. */
  restMs(tookMs: number): number;
  round(): Promise<void>;
  onError(error: unknown): void;
}

/** Repeats `round`, never two at once. */
export function startLoop({ pollMs, restMs, round, onError }: LoopOptions): Loop {
  let timer = setTimeout(run, pollMs);
  let running: Promise<void> | undefined;
  let woken = false;
  let stopped = false;
  let restUntil = 0;

  function schedule(): void {
    clearTimeout(timer);
    if (!stopped)
      timer = setTimeout(run, woken ? Math.max(0, restUntil - performance.now()) : pollMs);
  }

  function run(): void {
    woken = false;
    const started = performance.now();
    running = round()
      .catch(onError)
      .finally(() => {
        running = undefined;
        restUntil = performance.now() + restMs(performance.now() - started);
        schedule();
      });
  }

  return {
    wake() {
      if (woken) return;
      woken = true;
      if (!running) schedule();
    },
    async stop() {
      stopped = true;
      clearTimeout(timer);
      await running;
    },
  };
}
