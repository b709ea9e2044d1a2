import { and, eq, gt, lt, or, sql } from "drizzle-orm";
import { EARLIEST_DATE } from "../../constants/limits";
import { entries, shifts } from "../../db/schema";
import { addDays } from "../../domain/calendar";
import { buildStatement } from "../../domain/pay";
import { daysOf } from "../../domain/shifts/calendarDays";
import { isInRange } from "../../domain/shifts/times";
import { periodAt } from "../../domain/shop/versions";
import { readPeriodAt, readPeriods } from "./periods";
import { prepared } from "./prepared";
import { readEntries, readShiftsAsSaved, thatDay } from "./shifts";

/** A night's records, with its period as the engine takes it. A wrong clock's night has none. */
export async function readNight(db, shop, date) {
  const [{ period, input }, own, ownEntries] = await Promise.all([
    readPeriodAt(db, shop, isInRange(date) ? date : EARLIEST_DATE),
    readShiftsAsSaved(db, shop.id, thatDay(date)),
    readEntries(db, shop.id, thatDay(date)),
  ]);
  return { date, period, input, terms: input.terms, shifts: own, entries: ownEntries };
}

/** The calendar's days of every period that reaches into `range`, by date. */
export async function readDays(db, shop, range) {
  const periods = [];
  for (let date = range.start; date <= range.end; date = addDays(periods.at(-1).end, 1)) {
    periods.push(periodAt(shop.versions, date));
  }
  const each = (await readPeriods(db, shop, periods)).map(({ input }) =>
    daysOf({ input, statement: buildStatement(input) }),
  );
  return Object.assign({}, ...each);
}

function farOffIn(db, table, date) {
  const ofShop = (condition) => and(eq(table.shopId, sql.placeholder("shopId")), condition);
  const isFarOff = or(ofShop(lt(date, EARLIEST_DATE)), ofShop(gt(date, sql.placeholder("last"))));
  return db.select({ date }).from(table).where(isFarOff);
}
const firstFarOff = prepared((db) =>
  farOffIn(db, shifts, shifts.businessDate)
    .unionAll(farOffIn(db, entries, entries.date))
    .limit(1),
);

/** The date of a record that a wrong clock put where no calendar page will lead her, or null. */
export async function findMisdated(db, shopId, today) {
  if (!isInRange(today)) return null;
  return (await firstFarOff(db).get({ shopId, last: addDays(today, 366) }))?.date ?? null;
}
