import { and, between, desc, eq, isNotNull, isNull, ne, sql } from "drizzle-orm";
import { entries, shifts, shops } from "../../db/schema";
import { addDays, minutesBetween } from "../../domain/calendar";
import { Refusal } from "../../domain/errors";
import { byStart, overlap } from "../../domain/shifts/times";
import { now } from "../../services/clock";
import { newId } from "../../services/random";
import { rangeReader } from "./prepared";
import { saveRecord } from "./save";

// SQLite hands over a shift's visits as one JSON text, an array for each. Parsing that is far
// quicker than carrying each value of each row across from its thread.
const visitsAsJson = (columns, visitOf) =>
  sql
    .raw(
      `(select json_group_array(json_array(${columns})) from visits v where v.shift_id = shifts.id)`,
    )
    .mapWith((text) => JSON.parse(text).map(visitOf));

const PAY_COLUMNS = "v.id, v.designation, v.douhan, v.drinks, v.sales, v.items";
const visitForPay = (row) => ({
  id: row[0],
  designation: row[1],
  douhan: row[2] === 1,
  drinks: row[3],
  sales: row[4],
  items: row[5] === "[]" ? [] : JSON.parse(row[5]),
});

const FULL_COLUMNS = `${PAY_COLUMNS}, v.at, v.note, v.created_at, v.updated_at,
  (select name from customers where id = v.customer_id)`;
function visitInFull(row) {
  const [at, note, createdAt, updatedAt, customerName] = row.slice(-5);
  return Object.assign(visitForPay(row), { at, note, createdAt, updatedAt, customerName });
}

const FOR_PAY = {
  id: shifts.id,
  businessDate: shifts.businessDate,
  start: shifts.start,
  end: shifts.end,
  breakMinutes: shifts.breakMinutes,
  standbyMinutes: shifts.standbyMinutes,
  rate: shifts.rate,
  uses: shifts.uses,
  visits: visitsAsJson(PAY_COLUMNS, visitForPay),
};

const IN_FULL = {
  ...FOR_PAY,
  createdAt: shifts.createdAt,
  updatedAt: shifts.updatedAt,
  visits: visitsAsJson(FULL_COLUMNS, visitInFull),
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
    .select({ shopId: shifts.shopId, start: shifts.start, end: shifts.end, shopName: shops.name })
    .from(shifts)
    .innerJoin(shops, eq(shops.id, shifts.shopId))
    .where(and(between(shifts.businessDate, from, to), ne(shifts.id, shift.id)));

  const clashes = nearby.filter((other) => overlap(shift, other, now()));
  if (clashes.some((other) => other.shopId === shift.shopId)) {
    throw new Refusal("shiftsOverlap", { field: "startClock" });
  }
  return [...new Set(clashes.map((other) => other.shopName))];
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
