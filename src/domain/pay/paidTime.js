import { clockOn, minutesBetween } from "../calendar/index.js";

const remainder = (value, unit) => ((value % unit) + unit) % unit;

export const workedMinutesOf = ({ start, end, breakMinutes }) =>
  end ? Math.max(0, minutesBetween(start, end) - (breakMinutes ?? 0)) : 0;

/**
 * A shift's `paid` minutes, the clock at which they `start`, and how many were `roundedOff`.
 * The length comes from the moments and not the clocks, which can be in different time zones.
 */
export function paidTimeOf(shift, time, workedMinutes = workedMinutesOf(shift)) {
  const { paidFrom, roundClock, roundingMinutes: unit, early } = time;
  let start = null;
  let payable = workedMinutes;
  let trimmed = 0;
  if (shift.end && (paidFrom !== null || roundClock || early !== null)) {
    const arrival = clockOn(shift.businessDate, shift.start);
    start = Math.max(arrival, paidFrom ?? arrival);
    payable = Math.max(0, payable - (start - arrival));
    if (roundClock) {
      const wait = remainder(-start, unit);
      start += wait;
      trimmed = wait + remainder(clockOn(shift.businessDate, shift.end), unit);
    }
  }
  const left = Math.max(0, payable - trimmed);
  const paid = left - (left % unit);
  return { paid, start, roundedOff: payable - paid };
}

export const paidMinutesOf = (shift, time) => paidTimeOf(shift, time).paid;

export const waivesEarlyRate = ({ waivingSlots }, { counts }) =>
  waivingSlots.some((slot) => counts[slot] > 0);

export function earlyMinutesOf(time, tally, { paid, start }) {
  if (time.early === null || paid === 0 || waivesEarlyRate(time, tally)) return 0;
  const { minutes, until } = time.early;
  return Math.min(paid, Math.max(0, minutes ?? (until ?? start) - start));
}
