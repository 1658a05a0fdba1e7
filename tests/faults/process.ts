import { expect, onTestFinished } from "vitest";
import { startCourier } from "@/tests/support/command";
import { OPERATOR_KEY, worldAt } from "@/tests/support/world";

export const SLOW = { timeout: 300_000 };

/** Waits for something that must happen. The limit only ends a test that has already failed. */
export const eventually = <Value>(read: () => Value) =>
  expect.poll(read, { timeout: 90_000, interval: 25 });

interface Storage {
  dataDir: string;
  databaseUrl?: string;
}

export function serveCommand({ dataDir, databaseUrl = "" }: Storage) {
  const env = { COURIER_OPERATOR_KEY: OPERATOR_KEY, DATABASE_URL: databaseUrl };
  return [["serve", "--port", "0", "--data", dataDir], { env }] as [string[], { env: typeof env }];
}

/** `courier serve` in a process of its own, which can be killed and started again. */
export async function startProcess(storage: Storage) {
  let running = await startCourier(...serveCommand(storage));
  const server = {
    /** Empty while it is down. */
    url: running.url,
    world: () => worldAt(server.url),
    stop(signal: NodeJS.Signals) {
      server.url = "";
      return running.stop(signal);
    },
    async start() {
      running = await startCourier(...serveCommand(storage));
      server.url = running.url;
    },
  };
  onTestFinished(async () => void (await server.stop("SIGKILL")));
  return server;
}

export type ServerProcess = Awaited<ReturnType<typeof startProcess>>;
