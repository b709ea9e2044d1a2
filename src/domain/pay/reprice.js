import { sumOf } from "../lists.js";
import { scaleDown } from "../money/index.js";
import { factsOf } from "./facts.js";
import { linesOf, price } from "./price.js";
import { rulesOf } from "./rules.js";
import { withMore } from "./tally.js";
import { timesheetOf } from "./timesheet.js";
import { USUAL_WITHHOLDING, withheldFrom } from "./withholding.js";

/**
 * Units that she logged and the payslip lacks come off the back's prices in turn, and extra ones
 * join the first price in use. Each unit is taken to be of that price's average amount.
 */
function withCount(tally, back, count) {
  const slots = [back.ownSlot, ...back.prices.map(({ slot }) => slot), back.typedSlot];
  let more = count - tally.counts[back.slot];
  let changed = tally;
  for (const slot of slots.filter((each) => tally.counts[each] > 0)) {
    const [units, amount] = [tally.counts[slot], tally.amounts[slot]];
    const moved = Math.max(more, -units);
    changed = withMore(changed, [slot], moved, scaleDown(amount, units + moved, units) - amount);
    more -= moved;
  }
  const [units, amount] = [tally.counts[back.slot], tally.amounts[back.slot]];
  const moreAmount = units > 0 ? scaleDown(amount, count, units) - amount : 0;
  return withMore(withMore(changed, [back.ownSlot], more), [back.slot], count - units, moreAmount);
}

function sheetWith({ rules: { time }, facts, priced }, { minutes, days, quantities = {} }) {
  const corrections = priced.timePay.map(({ key, kind, rate, quantity }) => ({
    kind,
    rate: key === "time" ? null : rate,
    quantity: (quantities[key] ?? quantity) - quantity,
  }));
  // What a typed total leaves unaccounted for is taken to be at the period's rate.
  const total = { hour: minutes, day: days }[time.paidBy] ?? null;
  if (total !== null) {
    const placed = sumOf([...priced.timePay, ...corrections], ({ quantity }) => quantity);
    corrections.push({ kind: "time", rate: null, quantity: total - placed });
  }
  const sheet = timesheetOf(
    facts.shifts,
    time,
    facts.lastDay,
    corrections.filter(({ quantity }) => quantity !== 0),
  );
  return {
    ...sheet,
    paidMinutes: minutes ?? sheet.paidMinutes,
    daysWorked: days ?? sheet.daysWorked,
  };
}

function factsWith(hers, changes) {
  const { rules, facts } = hers;
  const { rate, sales, counts = {}, extraLines = [] } = changes;
  let tally = { ...facts.tally, sales: sales ?? facts.tally.sales };
  for (const back of rules.backs) {
    tally = withCount(tally, back, counts[back.id] ?? tally.counts[back.slot]);
  }
  const sheet = sheetWith(hers, changes);
  const extraEntries = extraLines.map(({ label, kind, yen }, index) => ({
    id: `extra-${index}`,
    date: facts.lastDay,
    kind: kind === "earning" ? "bonus" : "charge",
    label,
    yen,
  }));
  return {
    ...facts,
    tally,
    sheet,
    shiftCount: Math.max(0, facts.shiftCount + sheet.daysWorked - facts.sheet.daysWorked),
    rateOverride: rate ?? null,
    entries: [...facts.entries, ...extraEntries],
  };
}

/**
 * Her priced period, priced again with some facts or amounts replaced.
 * @param {import("./shapes.js").Changes} changes
 */
export function repriceFrom(hers, changes = {}) {
  const facts = factsWith(hers, changes);
  const work = price(hers.rules, facts, changes.amounts ?? null);
  return {
    ...work.totals,
    daysWorked: facts.sheet.daysWorked,
    paidMinutes: facts.sheet.paidMinutes,
    sales: facts.tally.sales,
    rate: work.rate,
    statutoryTax: withheldFrom(work.totals.gross, facts, USUAL_WITHHOLDING.C),
    lines: linesOf(work),
  };
}

/** Counts a period once, and returns a function from changes to its totals and lines. */
export function repricer(input) {
  const rules = rulesOf(input.terms);
  const hers = price(rules, factsOf(rules, input));
  return (changes) => repriceFrom(hers, changes);
}
