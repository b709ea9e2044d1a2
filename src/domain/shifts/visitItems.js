import {
  backOf,
  bareItem,
  hasPlainPrice,
  isStraySet,
  isTableBack,
  takesAmount,
} from "./itemRows.js";

/** Whether a visit has a unit of this back outside its items, whose price `priceIds` may name. */
const hasUnitOf = ({ designation, douhan, drinks }, backId) =>
  backId === designation || (backId === "douhan" && douhan) || (backId === "drink" && drinks > 0);

/** The backs of a visit's designation and 同伴 that have more than one price. */
export const backsToPrice = (backs, table) =>
  backs.filter((back) => back.prices.length > 0 && hasUnitOf(table, back.id));

/** The visit without the items and prices that no longer apply to it. */
export const tidyVisit = (visit) => ({
  ...visit,
  items: visit.items
    .filter((item) => item.quantity + item.amount > 0 && !isStraySet(item, visit.designation))
    .map(bareItem),
  priceIds: Object.fromEntries(
    Object.entries(visit.priceIds).filter(([backId]) => hasUnitOf(visit, backId)),
  ),
});

const isPlainDrink = ({ backId, priceId, yen = null }) =>
  backId === "drink" && !priceId && yen === null;

/** A visit's items as she sees them: its drinks are one of them, and sets follow the table's price. */
export function itemsShown({ drinks, items, priceIds }) {
  const shown = items.map((item) => (isTableBack(item.backId) ? { ...item, priceId: null } : item));
  if (drinks === 0) return shown;
  const price = shown.find((item) => isPlainDrink(item) && item.quantity === 0);
  return [
    { amount: 0, ...price, backId: "drink", quantity: drinks, priceId: priceIds.drink },
    ...shown.filter((item) => item !== price),
  ];
}

/** The reverse of `itemsShown`: a visit's `drinks`, `items` and `priceIds`. */
export function itemsStored(shown, { drink, ...priceIds }) {
  const plain = shown.find(isPlainDrink);
  const items = shown.map((item) => {
    if (item === plain) return { ...item, quantity: 0 };
    return isTableBack(item.backId) ? { ...item, priceId: priceIds[item.backId] } : item;
  });
  return { drinks: plain?.quantity ?? 0, items, priceIds };
}

/** The visit with one more of the drink that she is having, or null if one tap can't say which. */
export function withOneMoreDrink(visit, backs) {
  const back = backOf(backs, { backId: "drink" });
  const had = itemsShown(visit).filter((item) => item.backId === "drink");
  const [drink = {}] = had;
  const isClear = had.length === 1 || (had.length === 0 && (!back || hasPlainPrice(back)));
  if (!isClear || (drink.yen ?? null) !== null || takesAmount(back, drink)) return null;

  if (visit.drinks > 0 || !visit.items.includes(drink))
    return { ...visit, drinks: visit.drinks + 1 };
  const more = (item) => (item === drink ? { ...item, quantity: item.quantity + 1 } : item);
  return { ...visit, items: visit.items.map(more) };
}
