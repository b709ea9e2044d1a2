import { groupBy } from "../../lists.js";
import { price } from "../price.js";
import { agreesWith } from "./figures.js";
import { dueUnder, narrow, roughlyDue } from "./narrow.js";

const untaxed = ({ totals }) => totals.due + totals.withheld;

/** Tries guesses against `actualPaid` under any of `methods`, and against her typed `figures`. */
export function judgeOf(hers, target) {
  const { actualPaid, figures } = target;
  const priced = ({ change, amounts }, rules = hers.rules) =>
    price(rules, change ? { ...hers.facts, ...change() } : hers.facts, amounts);

  /** `{ guess, work }` for each guess that may fit, in the order given. */
  function outcomesOf(guesses) {
    const works = new Map();
    for (const [name, series] of groupBy(guesses, (guess) => guess.series ?? null)) {
      if (name === null) {
        for (const guess of series) works.set(guess, priced(guess));
        continue;
      }
      series.sort((a, b) => a.size - b.size);
      for (const [step, work] of narrow(series.length - 1, (at) => priced(series[at]), target)) {
        works.set(series[step], work);
      }
    }
    return guesses
      .filter((it) => works.has(it))
      .map((guess) => ({ guess, work: works.get(guess) }));
  }

  function fitting(outcomes, withholding) {
    const found = [];
    for (let i = 0; i < outcomes.length; i++) {
      const { guess, work } = outcomes[i];
      const excess = roughlyDue(work, withholding) - actualPaid;
      if (excess < -2 || excess > (guess.roundsTo ?? 2)) continue;

      const due = dueUnder(work, withholding);
      if ((guess.roundsTo && due > 0 ? due - (due % guess.roundsTo) : due) !== actualPaid) continue;
      if (found.some((other) => other.guess === guess.unless)) continue;
      if (figures && !agreesWith(figures, hers, priced(guess, { ...hers.rules, withholding })))
        continue;
      found.push({ guess, beforeTax: untaxed(work) - untaxed(hers) + actualPaid - due });
    }
    return found;
  }

  return { outcomesOf, fitting };
}
