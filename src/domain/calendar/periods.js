import dayjs from "dayjs";
import { addDays, dateAt } from "./dates.js";

// Always worked out from the anchor: adding a month to 28 February would lose a closing day of 30.
const closingIn = (year, month, closingDay) =>
  Math.min(Date.UTC(year, month - 1, closingDay), Date.UTC(year, month, 0));

function periodClosingOn(date, closingDays) {
  const [year, month] = date.split("-").map(Number);
  const closings = [-1, 0, 1]
    .flatMap((offset) => closingDays.map((day) => closingIn(year, month + offset, day)))
    .sort((a, b) => a - b);
  const midnight = Date.parse(date);
  const index = closings.findIndex((closing) => closing >= midnight);
  return { start: dateAt(closings[index - 1], 1), end: dateAt(closings[index]) };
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
