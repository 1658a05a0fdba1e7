import type { Db } from "./database";

/** Builds a query once for each connection. For reads that every reconnecting phone makes. */
export function prepared<Query>(
  name: string,
  build: (db: Db) => { prepare(name: string): Query },
): (db: Db) => Query {
  const built = new WeakMap<Db, Query>();
  return (db) => {
    const query = built.get(db) ?? build(db).prepare(name);
    built.set(db, query);
    return query;
  };
}
