const isLogged = (item) => item.kind === undefined || item.kind === "perUse";

const itemsOf = ({ backs, deductions }) => [...backs, ...deductions];

/**
 * The backs and deductions that `oldTerms` price but `newTerms` don't, and so would stop counting.
 * One is `logged` if it counts only where she logs it; the rest apply to every shift.
 */
export function droppedItems(oldTerms, newTerms) {
  const isKept = (item) =>
    itemsOf(newTerms).some((next) => next.id === item.id && isLogged(next) === isLogged(item));
  return itemsOf(oldTerms)
    .filter((item) => !isKept(item))
    .map((item) => ({ id: item.id, label: item.label, logged: isLogged(item) }));
}
