import { afterAll, beforeAll } from "vitest";
import type { ServerOptions } from "@/server/start";
import { startTestServer, type TestServer } from "./server";

/** One server for the calling test file. Its members exist once the tests run. */
export function sharedServer(options: Partial<ServerOptions> = {}) {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(options)));
  afterAll(() => server.close());
  return server;
}

/** A new branch with one rider whose run has started. */
export async function riderOnTheRoad(server: TestServer, rows: number | object[]) {
  const branch = await server.addBranch();
  const rider = await server.addRider(branch);
  await server.assign(rider, rows);
  const { run, shipments } = await server.start(rider);
  return { branch, rider, run, stops: shipments };
}
