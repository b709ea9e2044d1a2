import { and, between, eq, sql } from "drizzle-orm";

/**
 * A query that Drizzle builds once, with placeholders. Building costs as much as running a small
 * query, and these run on every tap.
 */
export function prepared(build) {
  const queries = new WeakMap();
  return (db) => {
    if (!queries.has(db)) queries.set(db, build(db).prepare());
    return queries.get(db);
  };
}

/** `read(db, shopId, { start, end })`, for one shop's rows whose `dateColumn` is in that range. */
export function rangeReader(table, dateColumn, fields) {
  const [shopId, start, end] = ["shopId", "start", "end"].map((name) => sql.placeholder(name));
  const query = prepared((db) =>
    db
      .select(fields)
      .from(table)
      .where(and(eq(table.shopId, shopId), between(dateColumn, start, end))),
  );
  return (db, id, range) => query(db).all({ ...range, shopId: id });
}
