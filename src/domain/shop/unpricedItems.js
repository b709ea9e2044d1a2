const isLogged = (item) => item.kind === undefined || item.kind === "perUse";

/**
 * The backs and deductions that some shifts use and `oldTerms` price, but `newTerms` don't: they
 * would stop counting. `readShifts` is called only if any item is dropped.
 */
export async function itemsLeftUnpriced(oldTerms, newTerms, readShifts) {
  const itemsOf = ({ backs, deductions }) => [...backs, ...deductions];
  const isKept = (item) =>
    itemsOf(newTerms).some((next) => next.id === item.id && isLogged(next) === isLogged(item));
  const dropped = itemsOf(oldTerms).filter((item) => !isKept(item));
  const shifts = dropped.length > 0 ? await readShifts() : [];

  const logged = new Set(
    shifts.flatMap((shift) => [
      ...shift.uses.map((use) => use.deductionId),
      ...shift.visits.flatMap((visit) => visit.items.map((item) => item.backId)),
    ]),
  );
  return dropped
    .filter((item) => (isLogged(item) ? logged.has(item.id) : shifts.length > 0))
    .map((item) => ({ label: item.label, logged: isLogged(item) }));
}
