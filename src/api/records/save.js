import { eq, getTableColumns } from "drizzle-orm";
import * as tables from "../../db/schema";
import { checkValues, RECORDS } from "../../domain/backup/records";
import { Refusal } from "../../domain/errors";
import { sameValue } from "../../domain/shop/versions";
import { now } from "../../services/clock";

const NAMES = new Map(Object.keys(RECORDS).map((name) => [tables[name], name]));

export const findRecord = (db, table, id) => db.select().from(table).where(eq(table.id, id)).get();

export async function readRecord(db, table, id) {
  const record = await findRecord(db, table, id);
  if (!record) throw new Refusal("gone");
  return record;
}

export const deleteRecord = (db, table, id) => db.delete(table).where(eq(table.id, id));

export const differsFrom = (saved, values) =>
  Object.keys(values).some((key) => !sameValue(values[key], saved[key]));

/** What SQLite would put in the columns that an insert leaves out. */
const withDefaults = (table, values) =>
  Object.fromEntries(
    Object.entries(getTableColumns(table)).map(([key, column]) => [
      key,
      values[key] ?? column.default ?? null,
    ]),
  );

/**
 * Inserts `values`, or writes them over `saved`, once they pass the check that a restore makes.
 * Saving with no change leaves `updatedAt` alone, since the shared statement marks records that
 * were changed later.
 */
export async function saveRecord(db, table, saved, values) {
  const [name, updatedAt] = [NAMES.get(table), now()];
  if (!saved) {
    const row = withDefaults(table, { ...values, createdAt: updatedAt, updatedAt });
    await db.insert(table).values(checkValues(name, row));
    return;
  }
  const { id = saved.id, ...changes } = checkValues(name, values);
  if (!differsFrom(saved, values) || !differsFrom(saved, changes)) return;
  await db
    .update(table)
    .set({ ...changes, updatedAt })
    .where(eq(table.id, id));
}
