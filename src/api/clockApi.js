import { database } from "../db/database";
import { shifts } from "../db/schema";
import { businessDateOf, minutesBetween } from "../domain/calendar";
import { Refusal } from "../domain/errors";
import { minutesAway } from "../domain/shifts/habits";
import {
  checkLength,
  endedAt,
  hasStarted,
  isForgotten,
  isUnderWay,
  standbyStoppedAt,
} from "../domain/shifts/times";
import { feesPerShift } from "../domain/shifts/warnings";
import { now } from "../services/clock";
import { requireWritable } from "./records/access";
import { readEntriesOf, readVisitsOf } from "./records/nights";
import { deleteRecord, readRecord, saveRecord } from "./records/save";
import { checkOverlaps, findLastWorked, findOpenShift, openShift } from "./records/shifts";
import { readShop, termsOn } from "./records/shops";

// About as long as it takes her to notice a mistaken clock-in.
const SLIP_MINUTES = 5;

async function holdsNothing(db, shift) {
  const own = (await readEntriesOf(db, shift)).filter((entry) => entry.shiftId === shift.id);
  const visits = await readVisitsOf(db, shift.id);
  return own.length + visits.length + shift.uses.length === 0 && shift.totals === null;
}

async function endShift(db, shift, end) {
  const isSlip =
    Math.abs(minutesBetween(shift.start, end)) <= SLIP_MINUTES && (await holdsNothing(db, shift));
  if (isSlip && hasStarted(shift, shift.createdAt)) {
    await deleteRecord(db, shifts, shift.id);
    return { isCancelled: true };
  }
  // A slip that took over a plan leaves the rest of the plan, for her to give it times again.
  const ending = endedAt(shift, isSlip ? shift.start : end);
  if (isSlip) ending.breakMinutes = 0;
  checkLength({ ...shift, ...ending });
  await saveRecord(db, shifts, shift, ending);
  return { shiftId: shift.id };
}

/** Runs `work` on the shift, if she is still in it. After a second tap she isn't, and it gives null. */
const whileIn = (shiftId, work) =>
  database.write(async (db) => {
    const shift = shiftId ? await readRecord(db, shifts, shiftId) : await findOpenShift(db);
    return shift && isUnderWay(shift, now()) ? work(db, shift) : null;
  });

export const clockApi = {
  /**
   * Gives the names of other shops that it overlaps. If she has only just left, or has worked that
   * day, it opens nothing and gives that shift as `earlier`, until she says that this `isAnother`.
   */
  clockIn: (shopId, { isAnother = false } = {}) =>
    database.write(async (db) => {
      await requireWritable(db, shopId);
      const [open, start] = [await findOpenShift(db), now()];
      if (open?.shopId === shopId && !isForgotten(open, start)) return { overlappedShops: [] };
      const shop = await readShop(db, shopId);
      const date = businessDateOf(start, shop.cutoffMinutes);
      const last = open || isAnother ? null : await findLastWorked(db, shopId);
      const away = minutesAway(last, date, start);
      if (away !== null) {
        const fees = feesPerShift(termsOn(shop, date));
        return { earlier: { shiftId: last.id, end: last.end, away, fees } };
      }
      const { overlappedShops } = await openShift(db, shopId, date, start);
      return { overlappedShops };
    }),

  /** Opens an ended shift again. The time since is work, or `asBreak`. */
  resume: (shiftId, { asBreak = false } = {}) =>
    database.write(async (db) => {
      const shift = await readRecord(db, shifts, shiftId);
      await requireWritable(db, shift.shopId);
      if (shift.end === null) return;
      if (await findOpenShift(db)) throw new Refusal("shiftStillOpen");
      if (minutesAway(shift, shift.businessDate, now()) === null)
        throw new Refusal("tooLateToResume");
      const away = asBreak ? Math.max(0, minutesBetween(shift.end, now())) : 0;
      const resumed = { end: null, breakMinutes: shift.breakMinutes + away };
      await checkOverlaps(db, { ...shift, ...resumed });
      await saveRecord(db, shifts, shift, resumed);
    }),

  /** Works in a read-only shop too. Gives the `shiftId`, or `isCancelled` for a slip of the finger. */
  clockOut: (shiftId) =>
    whileIn(shiftId, (db, shift) => {
      if (isForgotten(shift, now())) throw new Refusal("endTimeNeeded");
      return endShift(db, shift, now());
    }),

  /** Ends a forgotten shift at the moment that she chose. */
  clockOutAt: (shiftId, end) => whileIn(shiftId, (db, shift) => endShift(db, shift, end)),

  setStandby: (shiftId, isOn) =>
    whileIn(shiftId, async (db, shift) => {
      await requireWritable(db, shift.shopId);
      if (isForgotten(shift, now())) throw new Refusal("endTimeNeeded");
      const started = { standbySince: shift.standbySince ?? now() };
      await saveRecord(db, shifts, shift, isOn ? started : standbyStoppedAt(shift, now()));
    }),
};
