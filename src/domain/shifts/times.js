import {
  EARLIEST_DATE,
  LATEST_DATE,
  MAX_CUTOFF_MINUTES,
  MAX_SHIFT_MINUTES,
} from "../../constants/limits.js";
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

const LONG_SHIFT_MINUTES = 10 * 60;

const calendarDateOf = (businessDate, clock, cutoffMinutes) =>
  clock < cutoffMinutes ? addDays(businessDate, 1) : businessDate;

export const momentOnBusinessDay = (businessDate, clock, cutoffMinutes) =>
  localMomentAt(calendarDateOf(businessDate, clock, cutoffMinutes), clock);

function startOf({ businessDate, startClock }, saved, cutoffMinutes) {
  if (!saved || isUntimed(saved))
    return momentOnBusinessDay(businessDate, startClock, cutoffMinutes);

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

/** An open shift whose times only she can supply: she forgot to clock out, or the clock was wrong. */
export function isForgotten(shift, now) {
  if (shift.end !== null) return false;
  const length = minutesBetween(shift.start, now);
  return (
    length < 0 || length > MAX_SHIFT_MINUTES || length - shift.breakMinutes > LONG_SHIFT_MINUTES
  );
}

/** It only holds visits, such as a dinner before work, until she gives it times. */
export const isUntimed = (shift) => shift.start === shift.end;

// A clock that was set back doesn't reopen the past.
const endsLater = ({ end, updatedAt }, now) =>
  end !== null && minutesBetween(now, end) > 0 && minutesBetween(updatedAt, end) > 0;

/** Entered before it began, with its end still to come. Saved after that, its start is a fact. */
export const isPlanned = (shift, now) =>
  endsLater(shift, now) && !hasStarted(shift, shift.updatedAt);

export const hasStarted = (shift, now) => minutesBetween(shift.start, now) >= 0;

/** She is clocked in, or within hours whose end she has entered ahead. */
export const isUnderWay = (shift, now) =>
  shift.end === null || (endsLater(shift, now) && hasStarted(shift, now));

/** What has been earned of `shifts` by `now`: a plan has no hours yet, as an open shift has none. */
export const earnedBy = (shifts, now) =>
  shifts.flatMap((shift) => {
    if (!isPlanned(shift, now)) return shift;
    const counts = hasStarted(shift, now) || shift.visits.length > 0 || shift.totals !== null;
    return counts ? { ...shift, end: null } : [];
  });

export function standbyStoppedAt(shift, end) {
  const running = shift.standbySince ? Math.max(0, minutesBetween(shift.standbySince, end)) : 0;
  const room = Math.max(0, minutesBetween(shift.start, end) - shift.breakMinutes);
  const standbyMinutes = Math.min(shift.standbyMinutes + running, room);
  return { standbyMinutes, standbySince: null };
}

/** The shift as it stands if it ends at `end`, with any standby that is running stopped there. */
export const endedAt = (shift, end) => ({ end, ...standbyStoppedAt(shift, end) });

function spanOf(shift, now) {
  const from = epochMinuteOf(shift.start);
  if (shift.end !== null) return [from, epochMinuteOf(shift.end)];
  return [from, from + (isForgotten(shift, now) ? 1 : Math.max(1, epochMinuteOf(now) - from))];
}

export function overlap(a, b, now) {
  const [[aFrom, aTo], [bFrom, bTo]] = [spanOf(a, now), spanOf(b, now)];
  return Math.max(aFrom, bFrom) < Math.min(aTo, bTo);
}

/** A phone with a wrong clock can be in 1970, where no record may be dated. */
export const isInRange = (date) => date >= EARLIEST_DATE && date <= LATEST_DATE;

/** Its start can't be right: it is still to come, or from before any record. */
export const isMisdated = (shift, now) => !hasStarted(shift, now) || !isInRange(shift.businessDate);

export const byStart = (a, b) => minutesBetween(b.start, a.start);
