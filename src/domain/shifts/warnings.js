import { backsInUse } from "./backsInUse.js";
import { nightTotals } from "./totals.js";

const labelsOf = (items) => items.map((item) => item.label);

export const feesPerShift = (terms) => terms.deductions.filter(({ kind }) => kind === "perShift");

/** The fees that `shift` newly charges a second time on its night. `saved` is how it stood there. */
export function repeatedFees(shift, saved, others, terms) {
  if (others.length === 0) return [];
  const has = (each, id) => each.uses.some((use) => use.deductionId === id);
  const isRepeated = ({ id, kind }) =>
    kind === "perUse" &&
    has(shift, id) &&
    !(saved && has(saved, id)) &&
    others.some((other) => has(other, id));
  return labelsOf([...(saved ? [] : feesPerShift(terms)), ...terms.deductions.filter(isRepeated)]);
}

const loggableIn = (terms) => [
  ...backsInUse(terms, []),
  ...terms.backs.flatMap((back) => back.prices),
  ...terms.deductions.filter(({ kind }) => kind === "perUse"),
  ...terms.fines,
];

/** What a night has logged that `oldTerms` price and `terms` don't, so that a move would lose it. */
export function unpricedItems({ uses, entries, businessDate, ...shift }, oldTerms, terms) {
  const { items } = nightTotals(shift, { terms: oldTerms, date: businessDate });
  const logged = new Set([
    ...uses.map((use) => use.deductionId),
    ...items.flatMap((item) => [item.backId, item.priceId]),
    ...entries.map((entry) => entry.yen === null && entry.fineId),
  ]);
  const kept = new Set(loggableIn(terms).map(({ id }) => id));
  return loggableIn(oldTerms).filter(({ id }) => logged.has(id) && !kept.has(id));
}
