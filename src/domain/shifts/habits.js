import { MAX_SHIFT_MINUTES } from "../../constants/limits.js";
import { addMinutes, clockOf, firstMomentFrom, minutesBetween } from "../calendar/index.js";

const SHORTEST_HABIT_MINUTES = 30;

/** Long enough to say something of her habits, which a slip of the finger doesn't. */
export const isWholeShift = ({ start, end }) =>
  minutesBetween(start, end) >= SHORTEST_HABIT_MINUTES;

/** The times she works most often among `recent` (newest first), the newest winning a tie. */
export function usualTimes(recent) {
  const patterns = recent.filter(isWholeShift).map((shift) => ({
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

/** The ends to offer for a forgotten shift. One that it couldn't have had is null. */
export function endsToOffer({ start, breakMinutes }, usual, now) {
  const ifPossible = (end) => {
    const length = minutesBetween(start, end);
    const fits = length > breakMinutes && length <= MAX_SHIFT_MINUTES;
    return fits && minutesBetween(end, now) >= 0 ? end : null;
  };
  return {
    usual: ifPossible(firstMomentFrom(addMinutes(start, 1), usual.endClock)),
    now: ifPossible(now),
  };
}

const RESUME_PAST_CUTOFF_MINUTES = 60;

/** How many minutes ago `last` ended, if clocking in on `date` could be more of it. Else null. */
export function minutesAway(last, date, now) {
  if (!last || minutesBetween(last.start, now) > MAX_SHIFT_MINUTES) return null;
  const away = minutesBetween(last.end, now);
  return last.businessDate === date || away <= RESUME_PAST_CUTOFF_MINUTES ? away : null;
}

const MISTAKE_MINUTES = 30;

/** So soon after clocking out that she has probably never left. */
export const isJustNow = (away) => away <= MISTAKE_MINUTES;
