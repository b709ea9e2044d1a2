import {
  and,
  between,
  desc,
  eq,
  getTableColumns,
  isNotNull,
  isNull,
  lt,
  lte,
  ne,
  sql,
} from "drizzle-orm";
import { entries, shifts, visits } from "../../db/schema";
import { addDays, dateOf, minutesBetween } from "../../domain/calendar";
import { Refusal } from "../../domain/errors";
import { isWholeShift, usualTimes } from "../../domain/shifts/habits";
import {
  byStart,
  earnedBy,
  isInRange,
  isPlanned,
  isUntimed,
  overlap,
} from "../../domain/shifts/times";
import { now } from "../../services/clock";
import { newId } from "../../services/random";
import { prepared, rangeReader } from "./prepared";
import { rowsAsJson } from "./rowsAsJson";
import { saveRecord } from "./save";
import { readShopList, todayAt } from "./shops";

const SHIFTS_FOR_HABITS = 10;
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
  updatedAt: shifts.updatedAt,
  visits: visitsOfShift(Object.fromEntries(VISIT_FOR_PAY.map((key) => [key, visits[key]]))),
};

const IN_FULL = {
  ...getTableColumns(shifts),
  visits: visitsOfShift({ ...getTableColumns(visits), customerName: CUSTOMER_NAME }),
};

const readForPay = rangeReader(shifts, shifts.businessDate, FOR_PAY);
const readUnsorted = rangeReader(shifts, shifts.businessDate, IN_FULL);

/** Shifts in time order, with all that screens show. A deleted customer's name is empty. */
export async function readShiftsAsSaved(db, shopId, range) {
  const found = await readUnsorted(db, shopId, range);
  for (const shift of found) shift.visits.sort((a, b) => minutesBetween(b.at, a.at));
  return found.sort(byStart);
}

/** Shifts with their visits, as the pay engine takes them: only what is earned by now. */
export const readShiftsForPay = async (...args) => earnedBy(await readForPay(...args), now());

export const readShiftsInFull = async (...args) =>
  earnedBy(await readShiftsAsSaved(...args), now());

/** The rows alone, without their visits. */
export const readShiftRows = rangeReader(shifts, shifts.businessDate);

export const thatDay = (date) => ({ start: date, end: date });

export const readShiftDates = rangeReader(shifts, shifts.businessDate, {
  businessDate: shifts.businessDate,
});

export const readEntries = rangeReader(entries, entries.date);

const openOne = prepared((db) => db.select().from(shifts).where(isNull(shifts.end)));

export const findOpenShift = (db) => openOne(db).get();

/** Her latest finished shifts at a shop, newest first. */
const readRecentShifts = (db, shopId, limit, condition) =>
  db
    .select()
    .from(shifts)
    .where(and(eq(shifts.shopId, shopId), isNotNull(shifts.end), condition))
    .orderBy(desc(shifts.businessDate), desc(shifts.start))
    .limit(limit);

/** Her latest shift at a shop that has ended. */
export async function findLastWorked(db, shopId) {
  const moment = now();
  const begun = lte(shifts.businessDate, dateOf(moment));
  return (await readRecentShifts(db, shopId, SHIFTS_FOR_HABITS, begun)).find(
    (shift) => !isUntimed(shift) && minutesBetween(shift.end, moment) >= 0,
  );
}

/** What she usually does, to suggest for the night of `date`. */
export async function readUsual(db, shop, date) {
  const others = and(lte(shifts.businessDate, todayAt(shop)), ne(shifts.businessDate, date));
  const recent = await readRecentShifts(db, shop.id, SHIFTS_FOR_HABITS, others);
  const earlier = lt(shifts.businessDate, date);
  const before = await readRecentShifts(db, shop.id, SHIFTS_FOR_HABITS, earlier);
  const last = [...before, ...recent].find(isWholeShift);
  const taken = last ? await readEntries(db, shop.id, thatDay(last.businessDate)) : [];
  return {
    ...usualTimes(recent),
    uses: last?.uses ?? [],
    advance: taken.findLast((entry) => entry.kind === "advance")?.yen ?? null,
  };
}

/** Refuses an overlap in the same shop, and returns the names of other shops that it overlaps. */
export async function checkOverlaps(db, shift) {
  // Two days either side, because shops have different cutoffs.
  const [from, to] = [addDays(shift.businessDate, -2), addDays(shift.businessDate, 2)];
  const nearby = await db
    .select()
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

/** Clocks her in. That night's plan, or the shift that only held its visits, becomes this one. */
export async function openShift(db, shopId, businessDate, start) {
  if (await findOpenShift(db)) throw new Refusal("shiftStillOpen");
  if (minutesBetween(now(), start) > 0) throw new Refusal("startsLater", { field: "clock" });
  if (!isInRange(businessDate)) throw new Refusal("phoneDateWrong");
  const thatNight = await readShiftRows(db, shopId, thatDay(businessDate));
  const waiting = thatNight.sort(byStart).find((each) => isUntimed(each) || isPlanned(each, now()));
  const blank = { id: newId(), breakMinutes: 0, standbyMinutes: 0, rate: null, uses: [] };
  const shift = { ...blank, totals: null, ...waiting, shopId, businessDate, start, end: null };
  const overlappedShops = await checkOverlaps(db, shift);
  await saveRecord(db, shifts, waiting, shift);
  return { shift, overlappedShops };
}

export const saveTotals = (db, shift, totals) => saveRecord(db, shifts, shift, { totals });
