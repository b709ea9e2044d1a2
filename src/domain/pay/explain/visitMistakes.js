import { waivesEarlyRate } from "../paidTime.js";
import { combine, tallyVisits } from "../tally.js";
import { timesheetOf } from "../timesheet.js";

/** Every visit, and every night's totals, with its shift and a tally of its own. */
export const visitsTallied = ({ rules, facts }) =>
  facts.shifts.flatMap((shift) =>
    shift.visits.map((visit) => ({ shift, visit, tally: tallyVisits(rules, [visit], shift) })),
  );

/** The facts once a shift has lost a tally, which may be what spared it the early rate. */
function without({ rules: { time }, facts }, shift, lost) {
  const change = { tally: combine(facts.tally, [lost], -1) };
  if (!waivesEarlyRate(time, lost)) return change;

  const tally = combine(shift.tally, [lost], -1);
  if (waivesEarlyRate(time, tally)) return change;
  const shifts = facts.shifts.map((each) => (each === shift ? { ...shift, tally } : each));
  return { ...change, sheet: timesheetOf(shifts, time, facts.lastDay) };
}

const hasAmount = ({ amount, yen }) => amount > 0 || yen > 0;

/** Losses of the same units are a series, unless one may also bring on the early rate. */
const seriesOf = ({ rules: { time } }, lost, items) =>
  items?.some(hasAmount) || waivesEarlyRate(time, lost) ? null : lost.counts.join();

export const missingVisit = (hers, visits) =>
  visits
    .filter(({ visit }) => !visit.isTotals)
    .map(({ shift, visit, tally }) => ({
      details: { visitId: visit.id, date: shift.date },
      change: () => without(hers, shift, tally),
      series: seriesOf(hers, tally, visit.items)?.concat(visit.designation, visit.douhan),
      size: visit.sales ?? 0,
    }));

function itemGuesses(hers, { shift, visit, tally }, item, index) {
  const back = hers.rules.counted.get(item.backId);
  const amount = item.amount ?? 0;
  // In a night's totals, a count with no amount is many visits' units and not one item.
  if (!back || (visit.isTotals && amount === 0)) return [];

  const items = visit.items.filter((each, place) => place !== index);
  function guess(offSales) {
    const rest = {
      ...visit,
      items,
      sales: Math.max(0, (visit.sales ?? 0) - (offSales ? amount : 0)),
    };
    const lost = combine(tally, [tallyVisits(hers.rules, [rest], shift)], -1);
    const { id: backId, label } = back;
    return {
      details: { visitId: visit.id, date: shift.date, index, backId, label, amount, offSales },
      change: () => without(hers, shift, lost),
      series: seriesOf(hers, lost, [item]),
      size: 0,
    };
  }
  const itemOnly = guess(false);
  return amount > 0 ? [itemOnly, { ...guess(true), unless: itemOnly }] : [itemOnly];
}

/** One item left out, with its amount still in the table's sales or taken off them too. */
export const missingItem = (hers, visits) =>
  visits.flatMap((tallied) =>
    (tallied.visit.items ?? []).flatMap((item, index) => itemGuesses(hers, tallied, item, index)),
  );
