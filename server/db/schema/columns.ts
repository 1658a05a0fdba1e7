import { customType } from "drizzle-orm/pg-core";

/** A moment, held in code as the ISO 8601 text that the API sends. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp with time zone",
  fromDriver: (value) => new Date(value).toISOString(),
});

/** Exact in the database; sum it there or with domain/money. */
export const rupees = customType<{ data: number; driverData: string }>({
  dataType: () => "numeric(14, 2)",
  fromDriver: Number,
  toDriver: (value) => value.toFixed(2),
});
