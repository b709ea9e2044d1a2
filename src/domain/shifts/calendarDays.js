import { datesBetween, daysBetween, periodContaining } from "../calendar/index.js";

const A_SUNDAY = "1970-01-04";
const WEEK = 7;
const MARKS = { advance: { hasAdvance: true }, fine: { hasFine: true }, charge: { hasFine: true } };

/** The days that a period's calendar shows. One day would be no calendar, so that shows its month. */
export const rangeOf = (period) =>
  period.start === period.end
    ? periodContaining(period.start, { type: "monthly", anchor: 31 })
    : period;

/** What the calendar says of each day of a period that has a record. */
export function daysOf({ input, statement }) {
  const days = {};
  const mark = (date, marks) => (days[date] = { ...days[date], ...marks });
  for (const { date, gross } of statement.days) mark(date, { gross });
  for (const { businessDate } of input.shifts) mark(businessDate, { isWorked: true });
  for (const { date, kind } of input.entries) mark(date, MARKS[kind]);
  return days;
}

/** `range` as weeks from Sunday, with null outside it. A shift that isn't yet worked is a plan. */
export function weeksOf(range, days, shiftDates) {
  const cells = datesBetween(range.start, range.end).map((date) => ({
    date,
    gross: null,
    ...(date > range.start && date.endsWith("-01") && { isNewMonth: true }),
    isPlanned: !days[date]?.isWorked && shiftDates.includes(date),
    ...days[date],
  }));
  const lead = daysBetween(A_SUNDAY, range.start) % WEEK;
  return Array.from({ length: Math.ceil((lead + cells.length) / WEEK) }, (_, week) =>
    Array.from({ length: WEEK }, (_, weekday) => cells[week * WEEK + weekday - lead] ?? null),
  );
}
