import { and, eq, ne, or, sql } from "drizzle-orm";
import { drafts, entries, visits } from "../../db/schema";
import { renamedIn, spellingsOf, withoutNames } from "../../domain/customers/names";
import { readMatches } from "./customerPicks";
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

async function eraseNames(db, table, key, names) {
  const mentioning = await db
    .select({ id: table.id, text: table[key] })
    .from(table)
    .where(or(...names.map((name) => sql`instr(lower(${table[key]}), lower(${name})) > 0`)));
  for (const { id, text } of mentioning) {
    await setText(db, table, key, withoutNames(text, names), eq(table.id, id));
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

  // A name that another customer also goes by may mean that one.
  const names = [];
  for (const name of spellingsOf(customer)) {
    const { matches } = await readMatches(db, name);
    if (!matches.some((other) => spellingsOf(other).includes(name))) names.push(name);
  }
  if (names.length === 0) return;
  await eraseNames(db, visits, "note", names);
  await eraseNames(db, entries, "label", names);
}
