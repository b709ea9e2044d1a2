import { eq } from "drizzle-orm";
import { entries, shifts, visits } from "../../db/schema";
import { addDays } from "../../domain/calendar";
import { byStart, isUntimed } from "../../domain/shifts/times";
import { likelyClock, nightInReach } from "../../domain/shifts/visitNight";
import { now } from "../../services/clock";
import { newId } from "../../services/random";
import { rangeReader } from "./prepared";
import { deleteRecord, readRecord, saveRecord } from "./save";
import { findOpenShift, readUsual } from "./shifts";
import { termsOn, todayAt } from "./shops";

const readShifts = rangeReader(shifts, shifts.businessDate);

/** All that decides where a visit on a shop's business day goes, and what it may hold. */
export async function readNight(db, shop, date) {
  const [found, open] = await Promise.all([
    readShifts(db, shop.id, { start: date, end: date }),
    findOpenShift(db),
  ]);
  return {
    date,
    shifts: found.sort(byStart),
    terms: termsOn(shop, date),
    cutoffMinutes: shop.cutoffMinutes,
    isClockedIn: Boolean(open),
    today: todayAt(shop),
    now: now(),
  };
}

/** The night that a visit joins unless she picks another. */
export async function likelyNight(db, shop) {
  const today = todayAt(shop);
  const recent = await readShifts(db, shop.id, { start: addDays(today, -2), end: today });
  return nightInReach(recent, now()) ?? today;
}

/** A new visit's time on `night`, or in its `shift` if she came from one. */
export async function readLikelyClock(db, shop, night, shift) {
  const clock = likelyClock(shift ? { ...night, shifts: [shift] } : night);
  return clock ?? (await readUsual(db, shop, night.date)).startClock;
}

/** A shift of no length, which holds a night's visits until she clocks in or gives its times. */
export async function holdNight(db, shopId, businessDate, at) {
  const blank = { breakMinutes: 0, standbyMinutes: 0, rate: null, uses: [], totals: null };
  const shift = { id: newId(), shopId, businessDate, start: at, end: at, ...blank };
  await saveRecord(db, shifts, null, shift);
  return shift;
}

/** Call when a visit leaves a shift: one that only held it would still count as a day worked. */
export async function releaseNight(db, shiftId) {
  const shift = await readRecord(db, shifts, shiftId);
  if (!isUntimed(shift) || shift.totals || shift.uses.length > 0) return;
  for (const table of [visits, entries]) {
    if (await db.select({ id: table.id }).from(table).where(eq(table.shiftId, shiftId)).get())
      return;
  }
  await deleteRecord(db, shifts, shiftId);
}
