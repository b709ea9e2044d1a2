import { and, eq, ne, or, sql } from "drizzle-orm";
import { customers, drafts, entries, visits } from "../../db/schema";
import { foldForSearch } from "../../domain/customers";
import { nameEraser, renamedIn, stemsOf } from "../../domain/customers/names";
import { matching } from "./customers";
import { saveRecord } from "./save";

export const readDrafts = (db, customerId) =>
  db.select().from(drafts).where(eq(drafts.customerId, customerId));

export async function renameInDrafts(db, before, after) {
  for (const draft of await readDrafts(db, before.id)) {
    await saveRecord(db, drafts, draft, { text: renamedIn(draft.text, before, after) });
  }
}

// Not `saveRecord`: the statement for the shop would mark these records as changed afterwards.
const setText = (db, table, key, text, condition) =>
  db
    .update(table)
    .set({ [key]: text })
    .where(condition);

async function eraseNames(db, table, key, stems, erase) {
  const mentioning = await db
    .select({ id: table.id, text: table[key] })
    .from(table)
    .where(or(...stems.map((stem) => sql`instr(lower(${table[key]}), lower(${stem})) > 0`)));
  for (const { id, text } of mentioning) {
    await setText(db, table, key, erase(text), eq(table.id, id));
  }
}

/** Call once `customer` is deleted: erases their drafts and notes, and their name elsewhere. */
export async function eraseMentions(db, customer) {
  await db.delete(drafts).where(eq(drafts.customerId, customer.id));
  await setText(
    db,
    visits,
    "note",
    "",
    and(eq(visits.customerId, customer.id), ne(visits.note, "")),
  );

  const stems = stemsOf(customer);
  if (stems.length === 0) return;
  const others = await db
    .select({ name: customers.name, reading: customers.reading })
    .from(customers)
    .where(or(...stems.map((stem) => matching(foldForSearch(stem)))));
  const erase = nameEraser(customer, others);
  await eraseNames(db, visits, "note", stems, erase);
  await eraseNames(db, entries, "label", stems, erase);
}
