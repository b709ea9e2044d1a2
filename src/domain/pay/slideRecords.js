import { countShifts } from "./facts.js";
import { rulesOf } from "./rules.js";
import { visitsInOrder } from "./shares.js";
import { combine, emptyTally, tallyVisits } from "./tally.js";
import { gapBetween } from "./tiers.js";

/**
 * The shifts and visits that moved the slide's measure, each with the `value` that it added.
 * A ratio is not a sum, and the last period's records belong to its own statement.
 */
export function slideRecords({ terms, period, shifts }) {
  const rules = rulesOf(terms);
  const { measure, slideFrom } = rules.time;
  if (measure.isRatio || slideFrom === "lastPeriod") return [];

  const soFar = { tally: emptyTally(rules), sheet: { daysWorked: 0, paidMinutes: 0 } };
  const dates = new Set();
  const records = [];
  let reached = 0;
  function note(type, id, shift) {
    const now = measure.of(soFar, rules);
    const value = gapBetween(now, reached);
    if (value !== 0) records.push({ type, id, shiftId: shift.id, date: shift.date, value });
    reached = now;
  }

  for (const shift of countShifts(rules, shifts, period.end).shifts) {
    soFar.sheet.daysWorked = dates.add(shift.date).size;
    soFar.sheet.paidMinutes += shift.paidTime.paid;
    note("shift", shift.id, shift);
    for (const visit of visitsInOrder(shift)) {
      soFar.tally = combine(soFar.tally, [tallyVisits(rules, [visit], shift)]);
      note(visit.isTotals ? "totals" : "visit", visit.id, shift);
    }
  }
  return records;
}
