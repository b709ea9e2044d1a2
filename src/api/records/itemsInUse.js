import { and, between, desc, eq, isNull, or, sql } from "drizzle-orm";
import { entries, shifts } from "../../db/schema";

const anyUse = (id, more = sql``) =>
  sql`exists (select 1 from json_each(shifts.uses) where value ->> 'deductionId' = ${id} ${more})`;

const anyVisit = (condition) =>
  sql`exists (select 1 from visits v where v.shift_id = shifts.id and ${condition})`;

// Searching the text first spares SQLite from parsing the items of nearly every visit.
const hasItem = (list, id, condition) =>
  sql`instr(${list}, ${JSON.stringify(id)}) and exists (select 1 from json_each(${list}) where ${condition})`;

const anyItem = (id, condition) => sql`(
  ${hasItem(sql`shifts.totals -> 'items'`, id, condition)} or ${anyVisit(hasItem(sql`v.items`, id, condition))})`;

const ofBack = (id) => sql`value ->> 'backId' = ${id}`;

/** A visit holds the standard backs in columns of its own. */
const ON_VISIT = {
  main: sql`v.designation = 'main'`,
  inStore: sql`v.designation = 'inStore'`,
  douhan: sql`v.douhan`,
  drink: sql`v.drinks > 0`,
};

function unpricedUnits(id) {
  const item = sql`${ofBack(id)} and value ->> 'amount' = 0 and value ->> 'yen' is null`;
  if (id !== "drink") return anyItem(id, item);
  const priced = hasItem(sql`v.items`, id, sql`${ofBack(id)} and value ->> 'amount' > 0`);
  return sql`(${anyItem(id, item)} or ${anyVisit(sql`${ON_VISIT.drink} and not (${priced})`)})`;
}

const inShifts = (conditionOf) => ({ table: shifts, date: shifts.businessDate, conditionOf });

/** The records that each `logged` of `droppedItems` names. */
const RECORDS = {
  shift: inShifts(() => undefined),
  use: inShifts((id) => anyUse(id)),
  useAtOwnPrice: inShifts((id) => anyUse(id, sql`and value ->> 'yen' is not null`)),
  back: inShifts((id) =>
    or(id in ON_VISIT ? anyVisit(ON_VISIT[id]) : undefined, anyItem(id, ofBack(id))),
  ),
  backWithNoPrice: inShifts(unpricedUnits),
  price: inShifts(
    (id) => sql`(${anyItem(id, sql`value ->> 'priceId' = ${id}`)}
      or ${anyVisit(hasItem(sql`v.price_ids`, id, sql`value = ${id}`))})`,
  ),
  fine: {
    table: entries,
    date: entries.date,
    conditionOf: (id) => and(eq(entries.fineId, id), isNull(entries.yen)),
  },
};

/** Whether one of `droppedItems` touches any record in the range, which may be all her years. */
export async function isItemInUse(db, shopId, { start, end }, { id, logged }) {
  const { table, date, conditionOf } = RECORDS[logged];
  const latest = await db
    .select({ id: table.id })
    .from(table)
    .where(and(eq(table.shopId, shopId), between(date, start, end), conditionOf(id)))
    .orderBy(desc(date))
    .limit(1)
    .get();
  return latest !== undefined;
}
