import { and, eq, ne, or, sql } from "drizzle-orm";
import { drafts, visits } from "../../db/schema";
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

// Not `saveRecord`: the statement for the shop would mark these visits as changed afterwards.
const setNotes = (db, note, condition) => db.update(visits).set({ note }).where(condition);

/** Call once `customer` is deleted: erases their drafts and notes, and their name in other notes. */
export async function eraseMentions(db, customer) {
  await db.delete(drafts).where(eq(drafts.customerId, customer.id));
  await setNotes(db, "", and(eq(visits.customerId, customer.id), ne(visits.note, "")));

  // A name that another customer also goes by may mean that one.
  const names = [];
  for (const name of spellingsOf(customer)) {
    const { matches } = await readMatches(db, name);
    if (!matches.some((other) => spellingsOf(other).includes(name))) names.push(name);
  }
  if (names.length === 0) return;
  const mentioning = await db
    .select({ id: visits.id, note: visits.note })
    .from(visits)
    .where(or(...names.map((name) => sql`instr(lower(${visits.note}), lower(${name})) > 0`)));
  for (const { id, note } of mentioning) {
    await setNotes(db, withoutNames(note, names), eq(visits.id, id));
  }
}
