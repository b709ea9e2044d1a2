import { eq } from "drizzle-orm";
import { database } from "../db/database";
import { shifts, visits } from "../db/schema";
import { addDays, addMinutes, datesBetween, daysBetween } from "../domain/calendar";
import { Refusal } from "../domain/errors";
import { check, date as dateSchema, stored } from "../domain/input/stored";
import { shiftSchema } from "../domain/shifts/schema";
import { checkLength, resolveTimes, usualTimes } from "../domain/shifts/times";
import { droppedItems } from "../domain/shop/droppedItems";
import { periodAt } from "../domain/shop/versions";
import { requireWritable } from "./records/access";
import { refreshLastVisits } from "./records/customers";
import { deleteRecord, differsFrom, findRecord, readRecord, saveRecord } from "./records/save";
import { checkOverlaps, findOpenShift, readRecentShifts, readShiftDates } from "./records/shifts";
import { readShop, readShopList, termsOn, todayAt } from "./records/shops";

const SHIFT = shiftSchema(stored);
const SHIFTS_FOR_USUAL_TIMES = 10;

const readVisitsOf = (db, shiftId) => db.select().from(visits).where(eq(visits.shiftId, shiftId));

/** The days of `date`'s period, up to today, that have no shift. Newest first. */
async function unloggedDays(db, shop, date) {
  const today = todayAt(shop);
  const { start, end } = periodAt(shop.versions, date);
  if (today < start) return [];
  const worked = await readShiftDates(db, shop.id, { start, end });
  const logged = new Set(worked.map((shift) => shift.businessDate));
  return datesBetween(start, end < today ? end : today)
    .filter((day) => !logged.has(day))
    .reverse();
}

async function plan(db, input) {
  const { startClock, endClock, ...fields } = check(SHIFT, input);
  const saved = await findRecord(db, shifts, fields.id);
  const shop = await readShop(db, fields.shopId);
  const moved = saved && saved.shopId !== shop.id;
  const oldShop = moved ? await readShop(db, saved.shopId) : shop;

  const times = resolveTimes({ ...fields, startClock, endClock }, saved, oldShop, shop);
  const shift = { ...fields, ...times };
  check(dateSchema, shift.businessDate);
  checkLength(shift);

  // She can always clock out: a read-only shop still takes the end of its open shift.
  const onlyEnds =
    saved?.end === null && shift.end !== null && !differsFrom(saved, { ...shift, end: null });
  if (!onlyEnds) await requireWritable(db, shop.id, oldShop.id);
  if (shift.end === null && saved?.end !== null && (await findOpenShift(db))) {
    throw new Refusal("shiftStillOpen", { field: "endClock" });
  }

  const own = saved ? await readVisitsOf(db, saved.id) : [];
  const dropped = droppedItems(
    termsOn(oldShop, (saved ?? shift).businessDate),
    termsOn(shop, shift.businessDate),
  );
  const isInShift = ({ id }) =>
    shift.uses.some((use) => use.deductionId === id) ||
    own.some((visit) => visit.items.some((item) => item.backId === id));
  const warnings = {
    overlappedShops: await checkOverlaps(db, shift),
    // That another shop charges other automatic fees is no surprise.
    unpriced: dropped.filter((item) => item.logged && isInShift(item)),
  };
  const movedDays = saved ? daysBetween(saved.businessDate, fields.businessDate) : 0;
  return { saved, shift, own, movedDays, warnings };
}

async function savePlan(db, { saved, shift, own, movedDays }) {
  await saveRecord(db, shifts, saved, shift);
  for (const visit of movedDays === 0 ? [] : own) {
    await saveRecord(db, visits, visit, { at: addMinutes(visit.at, movedDays * 24 * 60) });
  }
  if (shift.businessDate !== saved?.businessDate)
    await refreshLastVisits(
      db,
      own.map((visit) => visit.customerId),
    );
}

export const shiftApi = {
  /** What the editor needs for a saved shift (`shiftId`), or for a new one near or on `date`. */
  forEditor: ({ shiftId, shopId, date, onThatDay }) =>
    database.read(async (db) => {
      const saved = shiftId ? await readRecord(db, shifts, shiftId) : null;
      const shops = [];
      for (const { id } of await readShopList(db)) shops.push(await readShop(db, id));
      const shop = shops.find(({ id }) => id === (saved?.shopId ?? shopId));
      if (saved)
        return { shops, shop, saved, visitCount: (await readVisitsOf(db, shiftId)).length };

      const recent = await readRecentShifts(db, shop.id, SHIFTS_FOR_USUAL_TIMES);
      const unlogged = onThatDay ? [] : await unloggedDays(db, shop, date);
      // A forgotten night is most often the latest one before tonight.
      const yesterday = addDays(todayAt(shop), -1);
      const likeliest = unlogged.find((day) => day <= yesterday) ?? unlogged[0] ?? date;
      return { shops, shop, saved, unlogged, likeliest, usual: usualTimes(recent) };
    }),

  save: (input) => database.write(async (db) => savePlan(db, await plan(db, input))),

  /** Saves and gives null, or else gives the warnings that she should confirm before `save`. */
  saveUnlessWarned: (input) =>
    database.write(async (db) => {
      const planned = await plan(db, input);
      const { overlappedShops, unpriced } = planned.warnings;
      if (overlappedShops.length + unpriced.length > 0) return planned.warnings;
      await savePlan(db, planned);
      return null;
    }),

  remove: (shiftId) =>
    database.write(async (db) => {
      await requireWritable(db, (await readRecord(db, shifts, shiftId)).shopId);
      const customerIds = (await readVisitsOf(db, shiftId)).map((visit) => visit.customerId);
      await deleteRecord(db, shifts, shiftId);
      await refreshLastVisits(db, customerIds);
    }),
};
