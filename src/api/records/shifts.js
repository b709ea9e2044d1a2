import { and, between, desc, eq, getTableColumns, isNotNull, isNull, ne, sql } from "drizzle-orm";
import { entries, shifts, visits } from "../../db/schema";
import { addDays, minutesBetween } from "../../domain/calendar";
import { Refusal } from "../../domain/errors";
import { byStart, overlap } from "../../domain/shifts/times";
import { now } from "../../services/clock";
import { newId } from "../../services/random";
import { rangeReader } from "./prepared";
import { rowsAsJson } from "./rowsAsJson";
import { saveRecord } from "./save";
import { readShopList } from "./shops";

const VISIT_FOR_PAY = ["id", "designation", "douhan", "drinks", "sales", "items", "priceIds", "at"];
const CUSTOMER_NAME = sql.raw("(select name from customers where id = visits.customer_id)");

const visitsOfShift = (fields) =>
  rowsAsJson(visits, fields, sql.raw("visits.shift_id = shifts.id"));

const FOR_PAY = {
  id: shifts.id,
  businessDate: shifts.businessDate,
  start: shifts.start,
  end: shifts.end,
  breakMinutes: shifts.breakMinutes,
  standbyMinutes: shifts.standbyMinutes,
  rate: shifts.rate,
  uses: shifts.uses,
  totals: shifts.totals,
  visits: visitsOfShift(Object.fromEntries(VISIT_FOR_PAY.map((key) => [key, visits[key]]))),
};

const IN_FULL = {
  ...getTableColumns(shifts),
  visits: visitsOfShift({ ...getTableColumns(visits), customerName: CUSTOMER_NAME }),
};

/** Shifts with their visits, as the pay engine takes them. */
export const readShiftsForPay = rangeReader(shifts, shifts.businessDate, FOR_PAY);

const readUnsorted = rangeReader(shifts, shifts.businessDate, IN_FULL);

/** The same in time order, with what screens show. A deleted customer's name is empty. */
export async function readShiftsInFull(db, shopId, range) {
  const found = await readUnsorted(db, shopId, range);
  for (const shift of found) shift.visits.sort((a, b) => minutesBetween(b.at, a.at));
  return found.sort(byStart);
}

export const readShiftDates = rangeReader(shifts, shifts.businessDate, {
  businessDate: shifts.businessDate,
});

export const readEntries = rangeReader(entries, entries.date);

export const findOpenShift = (db) => db.select().from(shifts).where(isNull(shifts.end)).get();

/** Her latest finished shifts at a shop, newest first. */
export const readRecentShifts = (db, shopId, limit, condition) =>
  db
    .select()
    .from(shifts)
    .where(and(eq(shifts.shopId, shopId), isNotNull(shifts.end), condition))
    .orderBy(desc(shifts.businessDate), desc(shifts.start))
    .limit(limit);

const logging = (id) => sql`(
  exists (select 1 from json_each(shifts.uses) where value ->> 'deductionId' = ${id})
  or exists (select 1 from visits v, json_each(v.items)
    where v.shift_id = shifts.id and v.items <> '[]' and value ->> 'backId' = ${id}))`;

/** Whether one of `droppedItems` counts in any shift of the range, which may be all her years. */
export async function isItemInUse(db, shopId, { start, end }, { id, logged }) {
  const inRange = and(eq(shifts.shopId, shopId), between(shifts.businessDate, start, end));
  const latest = await db
    .select({ id: shifts.id })
    .from(shifts)
    .where(and(inRange, logged ? logging(id) : undefined))
    .orderBy(desc(shifts.businessDate))
    .limit(1)
    .get();
  return latest !== undefined;
}

/** Refuses an overlap in the same shop, and returns the names of other shops that it overlaps. */
export async function checkOverlaps(db, shift) {
  // Two days either side, because shops have different cutoffs.
  const [from, to] = [addDays(shift.businessDate, -2), addDays(shift.businessDate, 2)];
  const nearby = await db
    .select({ shopId: shifts.shopId, start: shifts.start, end: shifts.end })
    .from(shifts)
    .where(and(between(shifts.businessDate, from, to), ne(shifts.id, shift.id)));

  const clashes = nearby.filter((other) => overlap(shift, other, now()));
  if (clashes.some((other) => other.shopId === shift.shopId)) {
    throw new Refusal("shiftsOverlap", { field: "startClock" });
  }
  if (clashes.length === 0) return [];
  return (await readShopList(db))
    .filter(({ id }) => clashes.some((other) => other.shopId === id))
    .map((shop) => shop.name);
}

export async function openShift(db, shopId, businessDate, start) {
  if (await findOpenShift(db)) throw new Refusal("shiftStillOpen");
  const shift = {
    id: newId(),
    shopId,
    businessDate,
    start,
    end: null,
    breakMinutes: 0,
    standbyMinutes: 0,
    rate: null,
    uses: [],
  };
  const overlappedShops = await checkOverlaps(db, shift);
  await saveRecord(db, shifts, null, shift);
  return { shift, overlappedShops };
}
