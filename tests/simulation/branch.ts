import { branches, runs, shipments, stops, users } from "@/server/db/schema";
import { insertAll } from "@/server/db/sets";
import type { Storage } from "./storage";
import { DAY, type World } from "./world";

export interface Account {
  id: string;
  role: "rider" | "staff";
  name: string;
}

const AMOUNTS = [0, 0, 450, 1299.5, 99.99, 20_000];

/** Written straight to the database, because the operator's routes would choose ids at random. */
export async function openBranch({ dice, shape, clock }: World, { database: { db } }: Storage) {
  const now = new Date(clock.now()).toISOString();
  const branchId = dice.uuid();
  const accounts = (role: Account["role"], length: number) =>
    Array.from({ length }, (_, index): Account => ({
      id: dice.uuid(),
      role,
      name: `${role} ${index + 1}`,
    }));
  const riders = accounts("rider", shape.riders);
  const staff = accounts("staff", 2);
  const days = riders.map((rider) => ({
    id: dice.uuid(),
    riderId: rider.id,
    branchId,
    date: DAY,
    assignedAt: now,
  }));
  const parcels = days.flatMap((run, runIndex) =>
    Array.from({ length: shape.stops }, (_, index) => ({
      id: dice.uuid(),
      awb: String(1e11 + runIndex * 10_000 + index),
      runId: run.id,
      customerName: "Meera Rao",
      customerPhone: "9800000000",
      address: "4th Cross, Indiranagar",
      pincode: "560038",
      lat: 12.95 + dice.random() / 20,
      lng: 77.6 + dice.random() / 20,
      weightKg: 1,
      pieces: 1,
      priority: "normal" as const,
      instructions: "",
      codAmount: dice.pick(AMOUNTS)!,
    })),
  );

  await db.insert(branches).values({ id: branchId, name: "Indiranagar", lat: 12.97, lng: 77.64 });
  await db.insert(users).values(
    [...riders, ...staff].map((user, index) => ({
      ...user,
      branchId,
      mobile: String(9e9 + index),
      passwordHash: "",
    })),
  );
  await db.insert(runs).values(days);
  await db.execute(insertAll(shipments, parcels));
  await db.execute(
    insertAll(
      stops,
      parcels.map(({ id, runId }) => ({ runId, shipmentId: id, updatedAt: now })),
    ),
  );
  return {
    riders,
    staff,
    runs: days,
    amounts: new Map(parcels.map(({ id, codAmount }) => [id, codAmount])),
  };
}

export type Branch = Awaited<ReturnType<typeof openBranch>>;
