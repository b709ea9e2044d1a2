import { MAX_CUTOFF_MINUTES, MAX_SHIFT_MINUTES } from "../../constants/limits.js";
import {
  addDays,
  addMinutes,
  businessDateOf,
  clockOf,
  dateOf,
  epochMinuteOf,
  firstMomentFrom,
  localMomentAt,
  minutesBetween,
  momentAt,
  offsetOf,
} from "../calendar/index.js";
import { Refusal } from "../errors.js";

// An accompanied arrival starts at dinner, so a visit may be timed a little before its shift.
const VISIT_LEAD_MINUTES = 4 * 60;

const calendarDateOf = (businessDate, clock, cutoffMinutes) =>
  clock < cutoffMinutes ? addDays(businessDate, 1) : businessDate;

export const momentOnBusinessDay = (businessDate, clock, cutoffMinutes) =>
  localMomentAt(calendarDateOf(businessDate, clock, cutoffMinutes), clock);

function startOf({ businessDate, startClock }, saved, cutoffMinutes) {
  if (!saved) return momentOnBusinessDay(businessDate, startClock, cutoffMinutes);

  // A shift saved under an earlier cutoff stays on the side of midnight where it was.
  const agrees = businessDateOf(saved.start, cutoffMinutes) === saved.businessDate;
  const earlierCutoff = dateOf(saved.start) === saved.businessDate ? 0 : MAX_CUTOFF_MINUTES;
  const date = calendarDateOf(businessDate, startClock, agrees ? cutoffMinutes : earlierCutoff);
  return momentAt(date, startClock, offsetOf(saved.start));
}

function endOf(start, endClock, saved) {
  if (endClock === null) return null;
  const untouched = saved?.end && start === saved.start && endClock === clockOf(saved.end);
  return untouched ? saved.end : firstMomentFrom(addMinutes(start, 1), endClock);
}

/**
 * Turns a business day and two clock times into moments. `saved` is the shift being edited, whose
 * time zone is kept. Moved from `oldShop` to another `shop`, it takes that shop's cutoff.
 */
export function resolveTimes(typed, saved, oldShop, shop) {
  const start = startOf(typed, saved, oldShop.cutoffMinutes);
  const businessDate =
    shop.id === oldShop.id ? typed.businessDate : businessDateOf(start, shop.cutoffMinutes);
  return { businessDate, start, end: endOf(start, typed.endClock, saved) };
}

export function checkLength({ start, end, breakMinutes, standbyMinutes }) {
  if (end === null) return;
  const length = minutesBetween(start, end);
  if (length < 0 || length > MAX_SHIFT_MINUTES) {
    throw new Refusal("endBeforeStart", { field: "endClock" });
  }
  if (breakMinutes > 0 && breakMinutes >= length) {
    throw new Refusal("breakTooLong", { field: "breakMinutes" });
  }
  if (standbyMinutes > length - breakMinutes)
    throw new Refusal("standbyTooLong", { field: "standbyMinutes" });
}

/** Still clocked in after 16 hours: she forgot, and only she knows when it ended. */
export const isForgotten = (shift, now) =>
  shift.end === null && minutesBetween(shift.start, now) > MAX_SHIFT_MINUTES;

function spanOf(shift, now) {
  const from = epochMinuteOf(shift.start);
  if (shift.end !== null) return [from, epochMinuteOf(shift.end)];
  return [from, from + (isForgotten(shift, now) ? 1 : Math.max(1, epochMinuteOf(now) - from))];
}

export function overlap(a, b, now) {
  const [[aFrom, aTo], [bFrom, bTo]] = [spanOf(a, now), spanOf(b, now)];
  return aFrom < bTo && bFrom < aTo;
}

export const visitMomentIn = (shift, clock) =>
  firstMomentFrom(addMinutes(shift.start, -VISIT_LEAD_MINUTES), clock);

export const byStart = (a, b) => minutesBetween(b.start, a.start);

/** The times she works most often among `recent` (newest first), the newest winning a tie. */
export function usualTimes(recent) {
  const patterns = recent.map((shift) => ({
    startClock: clockOf(shift.start),
    endClock: clockOf(shift.end),
    breakMinutes: shift.breakMinutes,
  }));
  const timesSeen = ({ startClock, endClock }) =>
    patterns.filter((other) => other.startClock === startClock && other.endClock === endClock)
      .length;
  const [usual] = [...patterns].sort((a, b) => timesSeen(b) - timesSeen(a));
  return usual ?? { startClock: 20 * 60, endClock: 60, breakMinutes: 0 };
}
