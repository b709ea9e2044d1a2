import { daysBetween, minutesBetween } from "../calendar/index.js";
import { compareText, sumOf } from "../lists.js";
import { combine, tallyVisits } from "./tally.js";
import { timesheetOf } from "./timesheet.js";

// Facts are a period's records, counted once. Pricing them is cheap, so the statement, each guess
// at a difference and the payslip comparison all change a fact and price again.

const byDateThenId = (dateKey) => (a, b) =>
  compareText(a[dateKey], b[dateKey]) || compareText(a.id, b.id);

export const workedMinutesOf = ({ start, end, breakMinutes }) =>
  end ? Math.max(0, minutesBetween(start, end) - (breakMinutes ?? 0)) : 0;

const nightOf = (rules, shift, trail) => ({
  id: shift.id,
  date: shift.businessDate,
  open: !shift.end,
  workedMinutes: workedMinutesOf(shift),
  standbyMinutes: shift.standbyMinutes ?? 0,
  rate: shift.rate ?? null,
  uses: shift.uses ?? [],
  visits: shift.visits ?? [],
  tally: tallyVisits(rules, shift.visits, trail),
});

function usesOf(rules, nights) {
  const used = new Map();
  for (const { id, kind, yen } of rules.deductions) {
    if (kind === "perUse") used.set(id, { yen: yen ?? 0, amount: 0, count: 0, shiftIds: [] });
  }
  for (const night of nights) {
    for (const use of night.uses) {
      const item = used.get(use.deductionId);
      if (!item) continue;
      item.amount += use.yen ?? item.yen;
      item.count += 1;
      if (!item.shiftIds.includes(night.id)) item.shiftIds.push(night.id);
    }
  }
  return used;
}

/** The facts that follow from a list of nights. */
export const nightFacts = (rules, nights) => ({
  nights,
  tally: combine(
    tallyVisits(rules),
    nights.map((night) => night.tally),
  ),
  sheet: timesheetOf(nights, rules.time),
  uses: usesOf(rules, nights),
});

export function factsOf(rules, input, trail) {
  const shifts = [...(input.shifts ?? [])].sort(byDateThenId("businessDate"));
  const entries = [...(input.entries ?? [])].sort(byDateThenId("date"));
  const totalOf = (kind) => sumOf(entries, (entry) => (entry.kind === kind ? entry.yen : 0));
  const previousVisits = () => (input.previousShifts ?? []).flatMap((shift) => shift.visits ?? []);

  return {
    ...nightFacts(
      rules,
      shifts.map((shift) => nightOf(rules, shift, trail)),
    ),
    previousTally:
      rules.time.slideFrom === "lastPeriod" ? tallyVisits(rules, previousVisits()) : null,
    rateOverride: null,
    calendarDays: daysBetween(input.period.start, input.period.end) + 1,
    entries,
    bonusPay: totalOf("bonus"),
    charges: totalOf("fine") + totalOf("charge"),
    advances: totalOf("advance"),
  };
}
