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

const loggableIn = ({ backs, deductions, fines = [] }) => [
  ...backs,
  ...backs.flatMap((back) => back.prices ?? []),
  ...deductions.filter(({ kind }) => kind === "perUse"),
  ...fines,
];

/** What a night has logged that `oldTerms` price and `terms` don't, so that a move would lose it. */
export function unpricedItems({ uses, totals, visits, entries }, oldTerms, terms) {
  const items = [...visits, totals].flatMap((holder) => holder?.items ?? []);
  const logged = new Set([
    ...uses.map((use) => use.deductionId),
    ...items.flatMap((item) => [item.backId, item.priceId]),
    ...visits.flatMap((visit) => Object.values(visit.priceIds)),
    ...entries.map((entry) => entry.yen === null && entry.fineId),
  ]);
  const kept = new Set(loggableIn(terms).map(({ id }) => id));
  return labelsOf(loggableIn(oldTerms).filter(({ id }) => logged.has(id) && !kept.has(id)));
}
