import { factsOf } from "../facts.js";
import { linesOf, price } from "../price.js";
import { rulesOf } from "../rules.js";
import { totalsOf } from "../statement.js";

/** Her totals and lines with gross moved by just enough to leave `actualPaid` due. */
export function payLeaving(input, actualPaid) {
  const rules = rulesOf(input.terms);
  const facts = factsOf(rules, input);
  const hers = price(rules, facts).totals;
  const sign = Math.sign(actualPaid - hers.due);
  const movedBy = (yen) => price(rules, facts, { bonusPay: hers.bonusPay + sign * yen });
  let [low, high] = [0, 10 * Math.abs(actualPaid - hers.due)];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (sign * (movedBy(middle).totals.due - actualPaid) >= 0) high = middle;
    else low = middle + 1;
  }
  // Tax is rounded down, so two amounts can leave the same, and pay comes in round ones.
  const round = movedBy(Math.ceil(low / 5) * 5);
  const work = round.totals.due === actualPaid ? round : movedBy(low);
  return { ...work.totals, lines: linesOf(work) };
}

/**
 * The difference before tax, when no cause is known. With the payslip's tax it is exact. Without,
 * it takes the whole difference to be in gross.
 */
export function differenceBeforeTax(input, actualPaid, actualWithheld = null) {
  const hers = totalsOf(input);
  const withheld = actualWithheld ?? payLeaving(input, actualPaid).withheld;
  return actualPaid - hers.due + withheld - hers.withheld;
}
