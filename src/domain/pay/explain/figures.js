import { backCountedBy } from "../measures.js";
import { linesOf } from "../price.js";
import { repriceFrom } from "../reprice.js";

const QUANTITIES = {
  days: ({ facts }) => facts.sheet.daysWorked,
  minutes: ({ facts }) => facts.sheet.paidMinutes,
  rate: ({ rate }) => rate,
  sales: ({ facts }) => facts.tally.sales,
};

/** What a payslip priced as `work` would show under a key, or undefined if it has no such figure. */
function figureIn(work, key) {
  const backId = backCountedBy(key);
  if (backId !== null) return work.priced.backPay.find((line) => line.backId === backId)?.count;
  if (key in QUANTITIES) return QUANTITIES[key](work);
  return work.totals[key] ?? linesOf(work).find((line) => line.key === key)?.amount;
}

/** A quantity that her shop doesn't pay on, such as sales in some, may differ for any reason. */
function movesNoMoney(hers, key, typed) {
  const backId = backCountedBy(key);
  if (backId === null && !(key in QUANTITIES)) return false;
  const changes = backId === null ? { [key]: typed } : { counts: { [backId]: typed } };
  return repriceFrom(hers, changes).due === hers.totals.due;
}

/** Whether a guess, priced as `work`, agrees with every figure that she typed from the payslip. */
export const agreesWith = (figures, hers, work) =>
  Object.entries(figures).every(([key, typed]) => {
    const guessed = figureIn(work, key);
    if (typed === null || typed === undefined || guessed === undefined) return true;
    return guessed === typed || (guessed === figureIn(hers, key) && movesNoMoney(hers, key, typed));
  });
