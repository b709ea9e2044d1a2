import { factsOf } from "./facts.js";
import { MISTAKES } from "./mistakes.js";
import { priceDeductions, priceEarnings, settle } from "./price.js";
import { rulesOf } from "./rules.js";
import { USUAL_WITHHOLDING, withholdingNameOf } from "./withholding.js";

const MOST_EXPLANATIONS = 5;

/** The first fit is the cause; others of its kind that fit as well are its `alternatives`. */
const causeOf = (kind, [first, ...alternatives]) => ({ kind, ...first, alternatives });

// A kind with few guesses that fits is likelier than one that had hundreds of chances to.
const ranked = (found) =>
  found
    .sort((a, b) => b.share - a.share)
    .slice(0, MOST_EXPLANATIONS)
    .map(({ causes }) => ({ causes }));

export function explainDifference(input, actualPaid) {
  if (actualPaid === null || actualPaid === undefined) return [];
  const rules = rulesOf(input.terms);
  const facts = factsOf(rules, input);

  function outcomeOf(details, change) {
    const changed = { ...facts, ...change };
    const { gross } = priceEarnings(rules, changed);
    return { details, changed, gross, deducted: priceDeductions(rules, changed, gross) };
  }
  const fits = ({ changed, gross, deducted }, withholding) =>
    settle(changed, gross, deducted, withholding).due === actualPaid;

  const asLogged = outcomeOf(null, {});
  if (fits(asLogged, rules.withholding)) return [];

  const earnings = priceEarnings(rules, facts);
  const kinds = Object.entries(MISTAKES).map(([kind, guess]) => ({
    kind,
    outcomes: guess(rules, facts, earnings).map(([details, change]) => outcomeOf(details, change)),
  }));
  const mistakesUnder = (withholding, otherCauses) =>
    kinds.flatMap(({ kind, outcomes }) => {
      const found = outcomes.filter((each) => fits(each, withholding)).map((each) => each.details);
      if (found.length === 0) return [];
      return {
        share: found.length / outcomes.length,
        causes: [...otherCauses, causeOf(kind, found)],
      };
    });

  const otherMethods = Object.entries(USUAL_WITHHOLDING)
    .filter(([name]) => name !== withholdingNameOf(rules.withholding))
    .map(([name, withholding]) => ({ name, ...withholding }));
  const methods = otherMethods.filter((withholding) => fits(asLogged, withholding));

  const single = mistakesUnder(rules.withholding, []);
  if (methods.length > 0) {
    // Her own setting being wrong is the commonest cause of all, so it leads.
    single.unshift({ share: 1, causes: [causeOf("withholding", methods)] });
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
