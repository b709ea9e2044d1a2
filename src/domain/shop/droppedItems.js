const isByUse = (deduction) => deduction.kind === "perUse";
const hasOwnPrice = ({ yen, rateBp, tiers }) => yen + rateBp + tiers.length > 0;
const isOnlyPercent = ({ yen, rateBp }) => yen === 0 && rateBp > 0;
// A percentage of these is taken from the visit's sales, so they need no price of their own.
const PRICED_BY_SALES = ["main", "inStore", "douhan"];

/** For each list of the terms: what `old` item loses when it becomes `next`, or goes. */
const LOSSES = {
  backs(old, next) {
    // The four standard backs are never taken off the list, only left blank.
    const stopsPaying = !next || (hasOwnPrice(old) && !hasOwnPrice(next));
    if (stopsPaying && !next?.prices.length) return [{ loss: "removed", logged: "back" }];
    const needsPrice = old.yen > 0 && isOnlyPercent(next) && !PRICED_BY_SALES.includes(old.id);
    return [
      ...(needsPrice ? [{ loss: "needsPrice", logged: "backWithNoPrice" }] : []),
      ...(stopsPaying ? [{ loss: "needsKind", logged: "back" }] : []),
      ...old.prices
        .filter((price) => !next.prices.some(({ id }) => id === price.id))
        .map(({ id, label }) => ({ loss: "priceRemoved", logged: "price", id, label })),
    ];
  },
  deductions(old, next) {
    if (!next) return [{ loss: "removed", logged: isByUse(old) ? "use" : "shift" }];
    if (isByUse(old) === isByUse(next)) return [];
    return isByUse(next)
      ? [{ loss: "onlyWhenUsed", logged: "shift" }]
      : [{ loss: "ownPrices", logged: "useAtOwnPrice" }];
  },
  fines: (old, next) => (next ? [] : [{ loss: "removed", logged: "fine" }]),
};

/**
 * What records logged under `oldTerms` would lose under `newTerms`: `{ id, label, loss, logged }`,
 * where `logged` names the records that it touches.
 */
export const droppedItems = (oldTerms, newTerms) =>
  Object.entries(LOSSES).flatMap(([list, lossesOf]) =>
    oldTerms[list].flatMap((old) => {
      const next = newTerms[list].find(({ id }) => id === old.id);
      return lossesOf(old, next).map((loss) => ({ id: old.id, label: old.label, ...loss }));
    }),
  );
