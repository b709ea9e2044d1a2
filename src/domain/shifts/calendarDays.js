import { datesBetween, daysBetween } from "../calendar/index.js";
import { groupBy } from "../lists.js";

const A_SUNDAY = "1970-01-04";
const WEEK = 7;

/**
 * A period as weeks from Sunday, with null outside it. `shiftDates` has the planned shifts too,
 * which the statement's `input` leaves out.
 */
export function weeksOf({ period, input, statement }, shiftDates) {
  const shiftsOn = groupBy(input.shifts, (shift) => shift.businessDate);
  const entriesOn = groupBy(input.entries, (entry) => entry.date);
  const grossOn = new Map(statement.days.map((day) => [day.date, day.gross]));
  const cells = datesBetween(period.start, period.end).map((date) => {
    const kinds = (entriesOn.get(date) ?? []).map((entry) => entry.kind);
    return {
      date,
      gross: grossOn.get(date) ?? null,
      isWorked: shiftsOn.has(date),
      isPlanned: !shiftsOn.has(date) && shiftDates.includes(date),
      hasAdvance: kinds.includes("advance"),
      hasFine: kinds.includes("fine") || kinds.includes("charge"),
    };
  });
  const lead = daysBetween(A_SUNDAY, period.start) % WEEK;
  return Array.from({ length: Math.ceil((lead + cells.length) / WEEK) }, (_, week) =>
    Array.from({ length: WEEK }, (_, weekday) => cells[week * WEEK + weekday - lead] ?? null),
  );
}
