import { MAX_SHIFT_MINUTES } from "../../constants/limits.js";
import { addMinutes, clockOf, firstMomentFrom, minutesBetween } from "../calendar/index.js";
import { byStart, isForgotten, isUntimed, momentOnBusinessDay } from "./times.js";

// Which night a visit joins, which shift of it, and at what moment.

const HOUR = 60;
const LAST_NIGHT_LASTS = 12 * HOUR;
// A forgotten shift has no end to count from, so it is taken to be a night of usual length.
const USUAL_LENGTH = 6 * HOUR;
const FAR_AHEAD = 4 * HOUR;
const FAR_OUTSIDE = 2 * HOUR;
// An accompanied arrival starts at dinner.
const FAR_BEFORE_DOUHAN = 4 * HOUR;

/** The date of the latest of `shifts` that she is in, or left within 12 hours. Else null. */
export function nightInReach(shifts, now) {
  const endOf = (shift) =>
    shift.end ?? (isForgotten(shift, now) ? addMinutes(shift.start, USUAL_LENGTH) : now);
  const inReach = shifts.filter(
    (shift) =>
      minutesBetween(shift.start, now) >= 0 &&
      minutesBetween(endOf(shift), now) <= LAST_NIGHT_LASTS,
  );
  const running = inReach.find((shift) => shift.end === null && !isForgotten(shift, now));
  return (running ?? inReach.sort(byStart).at(-1))?.businessDate ?? null;
}

const lengthOf = (shift, now) =>
  Math.max(0, Math.min(MAX_SHIFT_MINUTES, minutesBetween(shift.start, shift.end ?? now)));

/** The moment nearest to `shift` whose clock reads `clock`. */
function momentNear(shift, clock, now) {
  const lead = 12 * HOUR - Math.floor(lengthOf(shift, now) / 2);
  return firstMomentFrom(addMinutes(shift.start, -lead), clock);
}

/** How long after the shift's end `at` is, or as a negative number, how long before its start. */
function minutesOutside(shift, at, now) {
  const into = minutesBetween(shift.start, at);
  return into < 0 ? into : Math.max(0, into - lengthOf(shift, now));
}

/** Where a visit at `clock` falls on a night: in the nearest of its shifts, if it has any. */
export function placeOn({ date, shifts, cutoffMinutes, now }, clock) {
  const onTheDay = momentOnBusinessDay(date, clock, cutoffMinutes);
  const places = shifts.map((shift) => ({
    shift,
    at: isUntimed(shift) ? onTheDay : momentNear(shift, clock, now),
  }));
  const distance = ({ shift, at }) => Math.abs(minutesOutside(shift, at, now));
  // Reversed, so that of two shifts that touch, the one that is starting takes the visit.
  const [nearest] = places.reverse().sort((a, b) => distance(a) - distance(b));
  return nearest ?? { shift: null, at: onTheDay };
}

export function isFarOutside(shift, { at, douhan }, now) {
  const outside = isUntimed(shift) ? 0 : minutesOutside(shift, at, now);
  return outside >= FAR_OUTSIDE || -outside >= (douhan ? FAR_BEFORE_DOUHAN : FAR_OUTSIDE);
}

/** A table hours from now is likelier last night's than a booking. */
export const isFarAhead = (at, now) => minutesBetween(now, at) >= FAR_AHEAD;

/** Whether a visit at `at` could start her paid time: only tonight, and never at a time to come. */
export const mayClockIn = ({ date, today, shifts, isClockedIn, now }, at) =>
  date === today && shifts.every(isUntimed) && !isClockedIn && minutesBetween(at, now) >= 0;

/** Unless she says, a table means that she is at work, and a 同伴 that she may still be at dinner. */
export const wantsClockIn = ({ clocksIn, douhan }) => clocksIn ?? !douhan;

/** A new visit's time: now while the night is going on, and else its start, if it has one. */
export function likelyClock({ date, today, shifts, now }) {
  const timed = shifts.filter((shift) => !isUntimed(shift));
  const isGoingOn = (shift) =>
    shift.end === null ? !isForgotten(shift, now) : minutesBetween(now, shift.end) >= 0;
  if (timed.length === 0) return date === today ? clockOf(now) : null;
  const isNow = timed.some(
    (shift) => isGoingOn(shift) && minutesBetween(now, shift.start) < FAR_OUTSIDE,
  );
  return clockOf(isNow ? now : timed.at(-1).start);
}
