import { eq } from "drizzle-orm";
import { Refusal } from "../../domain/errors";
import { sameValue } from "../../domain/shop/versions";
import { now } from "../../services/clock";

export const findRecord = (db, table, id) => db.select().from(table).where(eq(table.id, id)).get();

export async function readRecord(db, table, id) {
  const record = await findRecord(db, table, id);
  if (!record) throw new Refusal("gone");
  return record;
}

export const deleteRecord = (db, table, id) => db.delete(table).where(eq(table.id, id));

export const differsFrom = (saved, values) =>
  Object.keys(values).some((key) => !sameValue(values[key], saved[key]));

/**
 * Inserts `values`, or writes those that differ from `saved`. Saving with no change leaves
 * `updatedAt` alone, since the shared statement marks records that were changed later.
 */
export async function saveRecord(db, table, saved, values) {
  const updatedAt = now();
  if (!saved) {
    await db.insert(table).values({ ...values, createdAt: updatedAt, updatedAt });
  } else if (differsFrom(saved, values)) {
    const { id = saved.id, ...changes } = values;
    await db
      .update(table)
      .set({ ...changes, updatedAt })
      .where(eq(table.id, id));
  }
}
