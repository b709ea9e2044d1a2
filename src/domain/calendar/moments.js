import dayjs from "dayjs";
import { addDays, daysBetween, isDate } from "./dates.js";

// A moment is `2027-06-03T20:00+09:00`. Its own wall clock is read straight from the text, so
// the phone's time zone never changes it. A clock is minutes after midnight.

const MINUTE_MS = 60_000;
const DAY_MINUTES = 24 * 60;
const twoDigits = (number) => String(number).padStart(2, "0");

export const dateOf = (moment) => moment.slice(0, 10);
export const clockOf = (moment) => Number(moment.slice(11, 13)) * 60 + Number(moment.slice(14, 16));
export const offsetOf = (moment) => moment.slice(16);
export const clockText = (clock) => `${twoDigits(Math.floor(clock / 60))}:${twoDigits(clock % 60)}`;

/** Minutes from the midnight that starts `date`: 01:30 the next morning is 1530. */
export const clockOn = (date, moment) =>
  clockOf(moment) + (moment.startsWith(date) ? 0 : daysBetween(date, dateOf(moment)) * DAY_MINUTES);

export const isMoment = (text) =>
  /^.{10}T([01]\d|2[0-3]):[0-5]\d[+-](0\d|1[0-4]):[0-5]\d$/.test(text) && isDate(dateOf(text));

export const momentAt = (date, clock, offset) => `${date}T${clockText(clock)}${offset}`;

export const localMomentOf = (time) => dayjs(time).format("YYYY-MM-DDTHH:mmZ");
export const localMomentAt = (date, clock) => localMomentOf(`${date}T${clockText(clock)}`);

export const epochMinuteOf = (moment) => Date.parse(moment) / MINUTE_MS;
export const minutesBetween = (from, to) => epochMinuteOf(to) - epochMinuteOf(from);

export function addMinutes(moment, minutes) {
  const wallClock = Date.parse(`${moment.slice(0, 16)}Z`) + minutes * MINUTE_MS;
  return new Date(wallClock).toISOString().slice(0, 16) + offsetOf(moment);
}

/** The first moment at or after `moment` whose clock reads `clock`. */
export const firstMomentFrom = (moment, clock) =>
  addMinutes(moment, (clock - clockOf(moment) + DAY_MINUTES) % DAY_MINUTES);

export const businessDateOf = (moment, cutoffMinutes) =>
  clockOf(moment) < cutoffMinutes ? addDays(dateOf(moment), -1) : dateOf(moment);
