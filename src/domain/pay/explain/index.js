import { sumOf } from "../../lists.js";
import { factsOf } from "../facts.js";
import { price } from "../price.js";
import { rulesOf } from "../rules.js";
import { RARER_WITHHOLDING, USUAL_WITHHOLDING } from "../withholding.js";
import { judgeOf } from "./judge.js";
import { MISTAKES } from "./mistakes.js";
import { twoTables } from "./twoTables.js";
import { visitsTallied } from "./visitMistakes.js";

const MOST_EXPLANATIONS = 5;

const otherMethods = ({ method, rateBp }) =>
  Object.entries({ ...USUAL_WITHHOLDING, ...RARER_WITHHOLDING })
    .filter(([, other]) => other.method !== method || other.rateBp !== rateBp)
    .map(([name, withholding]) => ({ name, ...withholding }));

/** The first fit is the cause; others of its kind that fit as well are its `alternatives`. */
const causeOf = (kind, [first, ...alternatives]) => ({ kind, ...first, alternatives });

const ranked = (found) =>
  found
    .sort((a, b) => b.likelihood - a.likelihood)
    .slice(0, MOST_EXPLANATIONS)
    .map(({ causes, beforeTax }) => ({ causes, beforeTax }));

// A kind with few guesses that fits is likelier than one that had hundreds of chances to.
const explanationOf = (kind, found, guessCount) => ({
  causes: [
    causeOf(
      kind,
      found.map(({ guess }) => guess.details),
    ),
  ],
  beforeTax: found[0].beforeTax,
  likelihood: sumOf(found, ({ guess }) => 1 / (guessCount + (guess.chances ?? 0))),
});

/** Methods that withhold the same here (B, C and none on a small gross) are one explanation. */
function pairsOf(methods, mistakesUnder) {
  const pairs = new Map();
  for (const withholding of methods) {
    for (const { causes, ...mistake } of mistakesUnder(withholding)) {
      const key = JSON.stringify(causes[0]);
      if (pairs.has(key)) pairs.get(key).causes[0].alternatives.push(withholding);
      else
        pairs.set(key, { ...mistake, causes: [causeOf("withholding", [withholding]), ...causes] });
    }
  }
  return [...pairs.values()];
}

/**
 * Up to five explanations, likeliest first. `payslip` has the `figures` and the tax `withheld` that
 * she typed, if any; a cause that would have given other figures is left out.
 * @returns {import("../shapes.js").Explanation[]}
 */
export function explainDifference(input, actualPaid, payslip = null) {
  if (actualPaid === null || actualPaid === undefined) return [];
  const rules = rulesOf(input.terms);
  const hers = price(rules, factsOf(rules, input));
  if (hers.totals.due === actualPaid) return [];

  const figures = payslip && { ...payslip.figures, withheld: payslip.withheld };
  const methods = otherMethods(rules.withholding);
  const { outcomesOf, fitting } = judgeOf(hers, {
    actualPaid,
    figures,
    methods: [rules.withholding, ...methods],
  });
  const visits = visitsTallied(hers);
  const kinds = Object.entries(MISTAKES).map(([kind, guess]) => {
    const guesses = guess(hers, visits);
    return { kind, guessCount: guesses.length, outcomes: outcomesOf(guesses) };
  });
  const mistakesUnder = (withholding, further = {}) =>
    kinds.flatMap(({ kind, guessCount, outcomes }) => {
      const found = fitting(further[kind] ? outcomes.concat(further[kind]) : outcomes, withholding);
      return found.length > 0 ? explanationOf(kind, found, guessCount) : [];
    });

  // Two tables are already two slips, so they are never paired with a third.
  const single = mistakesUnder(rules.withholding, {
    missingBack: outcomesOf(twoTables(hers, visits, actualPaid)),
  });
  const asLogged = [{ guess: {}, work: hers }];
  const fitMethods = methods.filter((withholding) => fitting(asLogged, withholding).length > 0);
  if (fitMethods.length > 0) {
    // Her own setting being wrong is the commonest cause of all, so it leads.
    single.push({
      causes: [causeOf("withholding", fitMethods)],
      beforeTax: 0,
      likelihood: Infinity,
    });
  }
  return ranked(single.length > 0 ? single : pairsOf(methods, mistakesUnder));
}
