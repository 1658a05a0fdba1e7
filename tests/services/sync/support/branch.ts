import { randomUUID } from "node:crypto";
import { afterAll, beforeAll } from "vitest";
import { ok } from "../../../support/client";
import { startTestServer, type TestServer } from "../../../support/server";
import { testPhone } from "./phone";

/** One server for the file. The function returned gives each test a branch, a rider and a connected phone. */
export function useServer() {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer();
    server.clock.set("2027-01-04T09:00:00+05:30");
  });
  afterAll(() => server.close());

  return async function newDay(rows: number | object[], { started = true } = {}) {
    const branch = await server.addBranch();
    const rider = await server.addRider(branch);
    const { shipments } = rows ? await server.assign(rider, rows) : { shipments: [] };
    if (rows && started) await server.start(rider);
    const phone = testPhone(server.url, rider);
    await phone.connect();

    return {
      server,
      branch,
      rider,
      phone,
      ids: shipments.map((stop: any) => stop.id) as string[],
      /** The rider's status changes after Start run, in feed order. */
      outcomes: async () =>
        (await server.feed(branch)).filter(
          (entry) =>
            entry.kind === "status" &&
            entry.riderId === rider.id &&
            !["assigned", "released"].includes(entry.from) &&
            entry.to !== "released",
        ),
      proofs: () =>
        server.query(`select shipment_id as "shipmentId", needs_review as "needsReview",
          (select array_agg(slot order by slot) from pod_files where pod_id = pods.id) as slots
          from pods where rider_id = '${rider.id}' order by received_at`),
      /** A member of staff and a second rider. */
      async colleagues() {
        const [staff, other] = [await server.addStaff(branch), await server.addRider(branch)];
        const move = (shipmentIds: string[], from = rider, to = other) =>
          ok(
            staff.post("/reassignments", {
              clientId: randomUUID(),
              shipmentIds,
              fromRiderId: from.id,
              toRiderId: to.id,
              reason: "absent",
            }),
          );
        return { staff, other, move };
      },
    };
  };
}
