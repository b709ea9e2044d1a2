import dayjs from "dayjs";
import { addDays } from "./dates.js";

// Always worked out from the anchor: adding a month to 28 February would lose a closing day of 30.
function closingDateIn(year, month, closingDay) {
  const lastDay = new Date(Date.UTC(year, month, 0)).getUTCDate();
  return new Date(Date.UTC(year, month - 1, Math.min(closingDay, lastDay)))
    .toISOString()
    .slice(0, 10);
}

function periodClosingOn(date, closingDays) {
  const [year, month] = date.split("-").map(Number);
  const closings = [-1, 0, 1]
    .flatMap((offset) => closingDays.map((day) => closingDateIn(year, month + offset, day)))
    .sort();
  const index = closings.findIndex((closing) => closing >= date);
  return { start: addDays(closings[index - 1], 1), end: closings[index] };
}

const PERIODS = {
  monthly: (date, { anchor }) => periodClosingOn(date, [anchor]),
  closingDays: (date, { days }) => periodClosingOn(date, days),
  twiceMonthly: (date) => periodClosingOn(date, [15, 31]),
  weekly(date, { anchor: closingWeekday }) {
    const end = addDays(date, (closingWeekday - dayjs(date).day() + 7) % 7);
    return { start: addDays(end, -6), end };
  },
  daily: (date) => ({ start: date, end: date }),
};

export const periodContaining = (date, cycle) => PERIODS[cycle.type](date, cycle);
