import { factsOf } from "../facts.js";
import { price } from "../price.js";
import { rulesOf } from "../rules.js";

/**
 * The difference before tax, when no cause is known. With the payslip's tax it is exact. Without,
 * it takes the whole difference to be in gross, and gives the least that would leave `actualPaid`.
 */
export function differenceBeforeTax(input, actualPaid, actualWithheld = null) {
  const rules = rulesOf(input.terms);
  const facts = factsOf(rules, input);
  const { due, withheld, bonusPay } = price(rules, facts).totals;
  const difference = actualPaid - due;
  if (actualWithheld !== null) return difference + actualWithheld - withheld;

  const sign = Math.sign(difference);
  const movedBy = (yen) => price(rules, facts, { bonusPay: bonusPay + sign * yen }).totals;
  let [low, high] = [0, 10 * Math.abs(difference)];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (sign * (movedBy(middle).due - actualPaid) >= 0) high = middle;
    else low = middle + 1;
  }
  return difference + movedBy(low).withheld - withheld;
}
