import { addDays, daysBetween } from "../calendar/index.js";
import { compareText } from "../lists.js";
import { paidTimeOf, workedMinutesOf } from "./paidTime.js";
import { measureIn } from "./price.js";
import { checkChoice } from "./rules.js";
import { combine, emptyTally, tallyVisits } from "./tally.js";
import { timesheetOf } from "./timesheet.js";

// Facts are a period's records, counted once. Pricing them is cheap, so the statement, each guess
// at a difference and the payslip comparison all change a fact and price again.

const ENTRY_KINDS = ["bonus", "fine", "charge", "advance"];

const byDateThenId = (dateKey) => (a, b) =>
  compareText(a[dateKey], b[dateKey]) || compareText(a.id, b.id);

const visitsOf = ({ id, visits, totals }) =>
  totals
    ? [...(visits ?? []), { id, isTotals: true, sales: totals.sales, items: totals.items }]
    : (visits ?? []);

function countShift(rules, record) {
  const workedMinutes = workedMinutesOf(record);
  const shift = {
    record,
    id: record.id,
    date: record.businessDate,
    workedMinutes,
    paidTime: paidTimeOf(record, rules.time, workedMinutes),
    standby: record.standbyMinutes ?? 0,
    rate: record.rate ?? null,
    visits: visitsOf(record),
    tally: null,
  };
  shift.tally = tallyVisits(rules, shift.visits, shift);
  return shift;
}

/** For each fee charged per use: its uses, and what they come to. */
export function usesOf({ deductions }, shifts) {
  const used = new Map();
  for (const { id, kind, yen } of deductions) {
    if (kind === "perUse") used.set(id, { yen: yen ?? 0, amount: 0, uses: [] });
  }
  for (const shift of shifts) {
    for (const use of shift.record.uses ?? []) {
      const fee = used.get(use.deductionId);
      if (!fee) continue;
      const yen = use.yen ?? fee.yen;
      fee.amount += yen;
      fee.uses.push({ shift, yen });
    }
  }
  return used;
}

export function countShifts(rules, records, lastDay) {
  const shifts = [...(records ?? [])]
    .sort(byDateThenId("businessDate"))
    .map((record) => countShift(rules, record));
  return {
    shifts,
    shiftCount: shifts.length,
    lastDay,
    tally: combine(
      emptyTally(rules),
      shifts.map((shift) => shift.tally),
    ),
    sheet: timesheetOf(shifts, rules.time, lastDay),
    lastPeriodMeasure: null,
    rateOverride: null,
    assumed: null,
  };
}

/** @returns {import("./shapes.js").Facts} */
export function factsOf(rules, { period, shifts, entries, previousShifts }) {
  const { slideFrom, measure } = rules.time;
  for (const { kind } of entries ?? []) checkChoice("entry kind", kind, ENTRY_KINDS);
  const facts = countShifts(rules, shifts, period.end);
  if (slideFrom === "lastPeriod") {
    const previous = countShifts(rules, previousShifts, addDays(period.start, -1));
    facts.lastPeriodMeasure = measureIn(rules, previous, measure);
  }
  facts.uses = usesOf(rules, facts.shifts);
  facts.entries = [...(entries ?? [])].sort(byDateThenId("date"));
  facts.calendarDays = daysBetween(period.start, period.end) + 1;
  return facts;
}
