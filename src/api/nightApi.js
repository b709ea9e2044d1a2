import { database } from "../db/database";
import { entries, shifts } from "../db/schema";
import { addDays, datesBetween } from "../domain/calendar";
import { Refusal } from "../domain/errors";
import { buildStatement } from "../domain/pay";
import { nightPayOf, withBacks } from "../domain/shifts/nightPay";
import { periodAt } from "../domain/shop/versions";
import { now } from "../services/clock";
import { requireWritable } from "./records/access";
import { removeEntry, removeShift, writeEntry, writeShift } from "./records/nights";
import { readDays, readNight } from "./records/nightView";
import { findRecord, readRecord } from "./records/save";
import { readShiftDates, readUsual } from "./records/shifts";
import { readShop, readShopList, todayAt } from "./records/shops";

const LATELY_DAYS = 31;

const datesWithShifts = async (db, shopId, period) =>
  (await readShiftDates(db, shopId, period)).map((shift) => shift.businessDate);

async function freeDays(db, shopId, range) {
  const logged = await datesWithShifts(db, shopId, range);
  return datesBetween(range.start, range.end).filter((day) => !logged.includes(day));
}

/** A forgotten night is most often the period's latest with no shift. A full period has none. */
async function likeliestDay(db, shop, date) {
  const today = todayAt(shop);
  const lately = { start: addDays(today, -LATELY_DAYS), end: today };
  for (const range of [periodAt(shop.versions, date), lately]) {
    const free = await freeDays(db, shop.id, range);
    if (free.length > 0) return free.findLast((day) => day < today) ?? free[0];
  }
  return addDays(today, 1);
}

async function placeOf(db, { shiftId, entryId, shopId, date, add }) {
  if (entryId) return readRecord(db, entries, entryId);
  if (shiftId) {
    const shift = await readRecord(db, shifts, shiftId);
    return { shopId: shift.shopId, date: shift.businessDate };
  }
  if (add !== "shift") return { shopId, date };
  return { shopId, date: await likeliestDay(db, await readShop(db, shopId), date) };
}

async function removeRecords(db, { shopId, shiftIds, entryIds }) {
  if (shiftIds.length > 0) await requireWritable(db, shopId);
  for (const id of entryIds) await removeEntry(db, id);
  for (const id of shiftIds) await removeShift(db, await readRecord(db, shifts, id));
}

/** An entry goes where its shift has gone, unless she gave it a day of its own. */
async function placeOfEntry(db, entry, night, lastShift) {
  if (entry.date !== night.date) return { shopId: night.shopId, date: entry.date, shiftId: null };
  const saved = await findRecord(db, entries, entry.id);
  if (saved) return { shopId: saved.shopId, date: saved.date, shiftId: saved.shiftId };
  if (!lastShift) return { shopId: night.shopId, date: night.date, shiftId: null };
  return { shopId: lastShift.shopId, date: lastShift.businessDate, shiftId: lastShift.id };
}

/** Points a refusal at the row of the form that it is about. */
const inRow = (path) => (error) => {
  if (error instanceof Refusal && error.field) error.field = `${path}.${error.field}`;
  throw error;
};

async function writeNight(db, night) {
  await removeRecords(db, { shopId: night.shopId, ...night.removed });
  const warnings = [];
  let [lastShift, place] = [null, null];
  for (const [index, input] of night.shifts.entries()) {
    const written = await writeShift(db, input).catch(inRow(`shifts.${index}`));
    warnings.push(...written.warnings);
    lastShift = written.shift;
    place = { shopId: lastShift.shopId, date: lastShift.businessDate };
  }
  for (const [index, entry] of night.entries.entries()) {
    const { shopId, date, shiftId } = await placeOfEntry(db, entry, night, lastShift);
    await writeEntry(db, { ...entry, shopId, date, shiftId }).catch(inRow(`entries.${index}`));
    if (entry.date !== night.date) place = { shopId, date };
  }
  return { warnings, place: place ?? { shopId: night.shopId, date: night.date } };
}

export const nightApi = {
  /** The night of `{ shopId, date }`, `{ shiftId }` or `{ entryId }`, and what its form needs. */
  get: (params) =>
    database.read(async (db) => {
      const { shopId, date } = await placeOf(db, params);
      const shops = [];
      for (const { id } of await readShopList(db)) shops.push(await readShop(db, id));
      const shop = shops.find(({ id }) => id === shopId);
      if (!shop) throw new Refusal("gone");
      const night = await readNight(db, shop, date);
      const statement = buildStatement(night.input);
      return {
        ...night,
        shifts: withBacks(night.shifts, statement),
        shop,
        shops,
        now: now(),
        today: todayAt(shop),
        pay: nightPayOf(statement, date),
        usual: await readUsual(db, shop, date),
      };
    }),

  /** What a calendar of `range` needs beside its period's statement: plans, and any other periods. */
  calendar: (shopId, range, { withDays }) =>
    database.read(async (db) => ({
      shiftDates: await datesWithShifts(db, shopId, range),
      days: withDays ? await readDays(db, await readShop(db, shopId), range) : {},
    })),

  /**
   * Saves `{ shopId, date, shifts, entries, removed }` whole, and gives the `place` where it went.
   * If it has `warnings` that she hasn't yet accepted, it gives those and saves nothing.
   */
  save: (night, { accepted = false } = {}) =>
    database
      .write(async (db) => {
        const { warnings, place } = await writeNight(db, night);
        if (warnings.length > 0 && !accepted) throw new Refusal("invalid", { warnings });
        return { place };
      })
      .catch((error) => (error.details?.warnings ? error.details : Promise.reject(error))),

  remove: (records) => database.write((db) => removeRecords(db, records)),
};
