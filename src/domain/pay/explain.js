import { factsOf } from "./facts.js";
import { MISTAKES } from "./mistakes.js";
import { price } from "./price.js";
import { rulesOf } from "./rules.js";
import { USUAL_WITHHOLDING, withheldFrom, withholdingNameOf } from "./withholding.js";

const MOST_EXPLANATIONS = 5;

/** The first fit is the cause; others of its kind that fit as well are its `alternatives`. */
const causeOf = (kind, [first, ...alternatives]) => ({ kind, ...first, alternatives });

// A kind with few guesses that fits is likelier than one that had hundreds of chances to.
const ranked = (found) =>
  found
    .sort((a, b) => b.likelihood - a.likelihood)
    .slice(0, MOST_EXPLANATIONS)
    .map(({ causes }) => ({ causes }));

export function explainDifference(input, actualPaid) {
  if (actualPaid === null || actualPaid === undefined) return [];
  const rules = rulesOf(input.terms);
  const hers = price(rules, factsOf(rules, input));
  const fits = ({ facts, totals: { gross, withheld, due } }, withholding) =>
    due + withheld - withheldFrom(gross, facts, withholding) === actualPaid;
  if (fits(hers, rules.withholding)) return [];

  const kinds = Object.entries(MISTAKES).map(([kind, guess]) => ({
    kind,
    outcomes: guess(hers).map(({ details, change, amounts }) => ({
      details,
      work: price(rules, { ...hers.facts, ...change }, amounts),
    })),
  }));
  const mistakesUnder = (withholding, otherCauses) =>
    kinds.flatMap(({ kind, outcomes }) => {
      const found = outcomes.filter(({ work }) => fits(work, withholding)).map((it) => it.details);
      if (found.length === 0) return [];
      return {
        likelihood: found.length / outcomes.length,
        causes: [...otherCauses, causeOf(kind, found)],
      };
    });

  const otherMethods = Object.entries(USUAL_WITHHOLDING)
    .filter(([name]) => name !== withholdingNameOf(rules.withholding))
    .map(([name, withholding]) => ({ name, ...withholding }));
  const methods = otherMethods.filter((withholding) => fits(hers, withholding));

  const single = mistakesUnder(rules.withholding, []);
  if (methods.length > 0) {
    // Her own setting being wrong is the commonest cause of all, so it leads.
    single.unshift({ likelihood: 1, causes: [causeOf("withholding", methods)] });
  }
  if (single.length > 0) return ranked(single);

  const pairs = new Map();
  for (const withholding of otherMethods) {
    for (const pair of mistakesUnder(withholding, [causeOf("withholding", [withholding])])) {
      // Methods that withhold the same here (B, C and none on a small gross) are one explanation.
      const key = JSON.stringify(pair.causes[1]);
      if (pairs.has(key)) pairs.get(key).causes[0].alternatives.push(withholding);
      else pairs.set(key, pair);
    }
  }
  return ranked([...pairs.values()]);
}
