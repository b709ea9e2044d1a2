import { database } from "../db/database";
import { entries, shifts } from "../db/schema";
import { addDays, datesBetween } from "../domain/calendar";
import { Refusal } from "../domain/errors";
import { buildStatement } from "../domain/pay";
import { nightPayOf, withBacks } from "../domain/shifts/nightPay";
import { periodAt } from "../domain/shop/versions";
import { now } from "../services/clock";
import { readDays, readNight } from "./records/nightView";
import { readRecord } from "./records/save";
import { readShiftDates, readUsual } from "./records/shifts";
import { readShop, readShopList, todayAt } from "./records/shops";
import { removeRecords, writeNight } from "./records/wholeNight";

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

export const nightApi = {
  /** The night of `{ shopId, date }`, `{ shiftId }` or `{ entryId }`, and what its form needs. */
  get: (params) =>
    database.readFirst(async (db) => {
      const { shopId, date } = await placeOf(db, params);
      const shops = [];
      for (const { id } of await readShopList(db)) shops.push(await readShop(db, id));
      const shop = shops.find(({ id }) => id === shopId);
      if (!shop) throw new Refusal("gone");
      const [night, usual] = await Promise.all([
        readNight(db, shop, date),
        readUsual(db, shop, date),
      ]);
      const statement = buildStatement(night.input);
      return {
        ...night,
        shifts: withBacks(night.shifts, statement),
        // The day of a shift that she is adding is only a guess, so its records aren't hers to edit here.
        ...(params.add === "shift" && { shifts: [], entries: [] }),
        shop,
        shops,
        now: now(),
        today: todayAt(shop),
        pay: nightPayOf(statement, date),
        usual,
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
