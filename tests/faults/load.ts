import { setTimeout as sleep } from "node:timers/promises";
import type { Socket } from "socket.io-client";
import { expect, onTestFinished } from "vitest";
import { chained, deliver, fail, reattempt, runEvent, takeOut } from "@/tests/support/builders";
import { openSocket } from "@/tests/support/client";
import type { Person, World } from "@/tests/support/world";
import { eventually, type ServerProcess } from "./process";

const RIDERS = 6;
const STOPS = 150;
const WINDOW = 24;
const PAUSE_MS = 50;

/** A day in which a repeated or misplaced status event would be rejected. It never runs out. */
export function* tapsOf({ run, shipments }: any): Generator<any, never> {
  const reorder = () => runEvent(run, "order", { stopOrder: [shipments[0].id] });
  yield runEvent(run, "start");
  for (const stop of shipments) {
    for (const step of [takeOut, fail, reattempt, deliver])
      yield* [step(stop), reorder(), reorder()];
  }
  for (;;) yield reorder();
}

/** Works on one connection after another, to whichever server is up, until `isDone`. */
async function stayConnected(
  { token }: Person,
  servers: ServerProcess[],
  isDone: () => boolean,
  step: (socket: Socket) => Promise<unknown>,
) {
  for (let turn = 0; !isDone(); turn++, await sleep(PAUSE_MS)) {
    const { url } = servers[turn % servers.length];
    const socket = url && (await openSocket(url, token).catch(unlessUnauthorized));
    if (!socket) continue;
    try {
      while (socket.connected && !isDone()) await step(socket);
    } catch (error) {
      if (socket.connected) throw error;
    } finally {
      socket.close();
    }
  }
}

/** An outage must never sign anyone out. */
function unlessUnauthorized(error: any) {
  if (error.data?.code === "unauthorized") throw error;
}

/** Riders who pipeline events and never resend an answered one, and staff who follow the feed. */
export async function startLoad(world: World, servers: ServerProcess[]) {
  const branch = await world.addBranch();
  const from = (index: number) => servers.map((_, at) => servers[(at + index) % servers.length]);
  const acks = new Map<string, any>();
  const count = { retries: 0, cut: 0 };
  let [tapping, ended] = [true, false];
  onTestFinished(() => void (ended = true));

  const riders = [];
  for (let index = 0; index < RIDERS; index++) {
    const rider = await world.addRider(branch);
    const rows = Array.from({ length: STOPS }, (_, n) => ({ codAmount: 100 + n }));
    riders.push({ rider, day: tapsOf(await world.assign(rider, rows)), tapped: [], answered: 0 });
  }
  const watchers = await Promise.all(
    servers.map(async () => ({ staff: await world.addStaff(branch), entries: [] })),
  );

  const riding = riders.map((phone, index) => {
    let waiting = [];
    const isDone = () => ended || (!tapping && waiting.length === 0);
    return stayConnected(phone.rider, from(index), isDone, async (socket) => {
      const fresh = Array.from(
        { length: tapping ? WINDOW - waiting.length : 0 },
        () => phone.day.next().value,
      );
      phone.tapped.push(...fresh);
      waiting.push(...fresh);
      const sends = chained(waiting).map(async (event) => {
        const ack = await socket.emitWithAck(event.type, event);
        if (ack.result === "retry") return void count.retries++;
        acks.set(event.clientId, ack);
        phone.answered++;
      });
      const results = await Promise.allSettled(sends);
      count.cut += results.filter(({ status }) => status === "rejected").length;
      waiting = waiting.filter(({ clientId }) => !acks.has(clientId));
      if (waiting.length > 0) await sleep(PAUSE_MS);
    });
  });

  const watching = watchers.map(({ staff, entries }, index) => {
    let joined: Socket | undefined;
    return stayConnected(
      staff,
      from(index),
      () => ended,
      async (socket) => {
        if (joined !== socket) {
          // Nothing is dropped here, so a repeat or a hole stays in `entries`.
          socket
            .off("rider:update")
            .on("rider:update", (update) => entries.push(...update.entries));
          const { seq: after = 0, id: afterId } = entries.at(-1) ?? {};
          const { result } = await socket.emitWithAck("branch:join", { after, afterId });
          if (result !== "retry") joined = socket;
        }
        await sleep(PAUSE_MS);
      },
    );
  });

  return {
    branch,
    acks,
    count,
    wasTapped: (id: string) =>
      riders.some(({ tapped }) => tapped.some(({ clientId }) => clientId === id)),
    /** Resolves once every rider has had a few more windows answered. */
    async progress() {
      const goals = riders.map(({ answered }) => answered + WINDOW * 3);
      await eventually(() => riders.every(({ answered }, at) => answered >= goals[at])).toBe(true);
    },
    /** Lets the backlog drain, then checks the acks, the feed, the stops and what staff saw. */
    async expectNothingLost(now: World) {
      tapping = false;
      await Promise.all(riding);
      const feed = await now.feed(branch);
      expect(feed.filter(({ seq }, index) => seq !== index + 1)).toEqual([]);
      for (const { rider, tapped } of riders) {
        const stored = feed.filter(
          (entry) => entry.riderId === rider.id && acks.has(entry.clientId),
        );
        expect(stored.map(({ clientId, seq }) => ({ clientId, result: "applied", seq }))).toEqual(
          tapped.map(({ clientId }) => acks.get(clientId)),
        );
        const last = new Map(tapped.map((event) => [event.shipmentId, event.to]));
        const { shipments } = await (await now.signIn(rider.mobile)).today();
        expect(shipments.map(({ status }) => status)).toEqual(
          shipments.map(({ id }) => last.get(id) ?? "assigned"),
        );
      }
      for (const { entries } of watchers) {
        await eventually(() => entries.at(-1)?.seq).toBe(feed.length);
        expect(entries.map(({ id }) => id)).toEqual(feed.map(({ id }) => id));
      }
      ended = true;
      await Promise.all(watching);
    },
  };
}
