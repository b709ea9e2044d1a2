import { clockOf, minutesBetween } from "../calendar/index.js";

const DAY = 24 * 60;
const [FROM, UNTIL] = [22 * 60, 5 * 60];

/** The late-night minutes from a midnight up to `clock`, which may be days on. */
const lateUpTo = (clock) =>
  Math.floor(clock / DAY) * (UNTIL + DAY - FROM) +
  Math.min(clock % DAY, UNTIL) +
  Math.max(0, (clock % DAY) - FROM);

/** A shift's minutes between 22:00 and 05:00. Its break has no time of day, so isn't taken off. */
export function lateNightMinutesOf({ start, end }) {
  if (!end) return 0;
  return lateUpTo(clockOf(start) + minutesBetween(start, end)) - lateUpTo(clockOf(start));
}
