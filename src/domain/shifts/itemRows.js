import { z } from "zod";
import { parseCount } from "../input/parsers.js";
import { textOf, textUnlessZero, typed } from "../input/typed.js";
import { itemsSchema } from "./visitSchema.js";

// Items as the text rows of a form, for one visit (`ofVisit`) or for a night's totals.

/** A visit has these through its designation and its 同伴, and their percentage is of its sales. */
export const isTableBack = (backId) => ["main", "inStore", "douhan"].includes(backId);

/** Extra sets belong to the designation that they extend, and go when it does. */
export const isStraySet = ({ backId }, designation) =>
  ["main", "inStore"].includes(backId) && backId !== designation;

export const isSameRow = (a, b) =>
  a.backId === b.backId && (a.priceId ?? null) === (b.priceId ?? null);

export const backOf = (backs, { backId }) => backs.find(({ id }) => id === backId);

export const priceNamed = (back, priceId) => back?.prices.find(({ id }) => id === priceId);

export const isPricedByTime = (back) => back.prices.some((price) => price.until !== null);

/** The prices that a unit could take: the one it names, or else any that tier or time may give. */
function pricesOpenTo(back, priceId) {
  const named = priceNamed(back, priceId);
  if (named) return [named];
  const tiers = back.tiers.map(({ yen, rateBp }) => ({
    yen: yen ?? back.yen,
    rateBp: rateBp ?? back.rateBp,
  }));
  return [back, ...tiers, ...back.prices.filter((price) => price.until !== null)];
}

export const paysPercentage = (back, priceId) =>
  pricesOpenTo(back, priceId).some((price) => price.rateBp > 0);

/** Whether an item's price changes her pay, through a percentage, points or the sales. */
export function takesAmount(back, { priceId }, ofVisit) {
  if (!back || (ofVisit && isTableBack(back.id))) return false;
  return paysPercentage(back, priceId) || back.pointsEvery !== null || back.outsideSales;
}

/** A back that pays only by its listed prices has no use for a row that names none. */
export const hasPlainPrice = (back) =>
  back.prices.length === 0 || pricesOpenTo(back).some((price) => price.yen + price.rateBp > 0);

/** A count that can't be read yet is counted, so that its row stays to show the error. */
function isCounted(row) {
  const { value, error } = parseCount(row.quantity);
  return Boolean(error || value);
}

export const rowOf = ({ backId, priceId, quantity = 0, amount, cost, yen }) => ({
  backId,
  priceId: priceId ?? null,
  quantity: textOf(quantity),
  amount: textUnlessZero(amount),
  cost: textUnlessZero(cost),
  yen: textOf(yen),
});

/** `rows`, then an empty row for each back and price that they lack. */
export function withRowsFor(backs, rows, ofVisit = false) {
  const wanted = backs.flatMap((back) => {
    const plain = { backId: back.id, priceId: null };
    if (ofVisit && isTableBack(back.id)) return [plain];
    const priced = back.prices.map((price) => ({ backId: back.id, priceId: price.id }));
    return hasPlainPrice(back) ? [plain, ...priced] : priced;
  });
  const isLacking = (each) => !rows.some((row) => isSameRow(row, each));
  return [...rows, ...wanted.filter(isLacking).map(rowOf)];
}

/** Items that these terms don't know keep their rows, so that saving never drops them. */
export const itemsAsRows = (backs, items, ofVisit) => withRowsFor(backs, items.map(rowOf), ofVisit);

/** The fields that may go with a row's count. A cost is taken off a price before its percentage. */
function fieldsOf(back, row, ofVisit) {
  if (!isCounted(row)) return [];
  const hasAmount = takesAmount(back, row, ofVisit);
  const hasCost = hasAmount && !isTableBack(row.backId) && paysPercentage(back, row.priceId);
  return [
    ...(hasAmount || row.amount !== "" ? ["amount"] : []),
    ...(hasCost || row.cost !== "" ? ["cost"] : []),
    "yen",
  ];
}

/** A visit shows the extra sets of its own `designation`, and other table backs only once used. */
function isShown(back, row, designation) {
  if (designation && isStraySet(row, designation)) return false;
  if (isCounted(row) || row.quantity === "") return true;
  return Boolean(back) && !(designation && row.backId === "douhan");
}

/**
 * The rows to draw, in the order of the shop's backs and prices, each with its `index` in `rows`,
 * its `fields`, and its place (`nth`, `isLast`) among the rows of the same back and price.
 */
export function rowsShown(backs, rows, designation) {
  const ranked = rows.flatMap((row, index) => {
    const { backId, priceId } = row;
    const back = backOf(backs, row);
    if (!isShown(back, row, designation)) return [];
    const rank = back
      ? [backs.indexOf(back), back.prices.findIndex(({ id }) => id === priceId)]
      : [backs.length, 0];
    return { backId, priceId, index, rank, fields: fieldsOf(back, row, Boolean(designation)) };
  });
  ranked.sort((a, b) => a.rank[0] - b.rank[0] || a.rank[1] - b.rank[1]);
  return ranked.map((row) => {
    const alike = ranked.filter((other) => isSameRow(other, row));
    return { ...row, nth: alike.indexOf(row) + 1, isLast: alike.at(-1) === row };
  });
}

/** An item with only the keys that say something. */
export const bareItem = ({ backId, quantity, amount, priceId, cost, yen = null }) => ({
  backId,
  quantity,
  amount,
  ...(priceId && { priceId }),
  ...(cost > 0 && { cost }),
  ...(yen !== null && { yen }),
});

const TYPED_ITEMS = itemsSchema(typed).element;

// With no price it would pay nothing, and she wouldn't notice until pay day.
function lacksPrice(back, item, ofVisit) {
  if (item.quantity === 0 || item.amount > 0 || item.yen !== null) return false;
  const paysYen = (price) => price.yen > 0;
  return (
    takesAmount(back, item, ofVisit) &&
    paysPercentage(back, item.priceId) &&
    !pricesOpenTo(back, item.priceId).some(paysYen)
  );
}

/** Turns rows into items. A row that counts none is dropped with its price, which would still pay. */
export const itemRowsSchema = (backs, ofVisit = false) =>
  z
    .array(
      z.preprocess(
        (row) => (isCounted(row) ? row : rowOf({ backId: row.backId })),
        TYPED_ITEMS.refine((item) => !lacksPrice(backOf(backs, item), item, ofVisit), {
          message: "priceNeeded",
          path: ["amount"],
        }),
      ),
    )
    .transform((items) => items.filter((item) => item.quantity > 0).map(bareItem));
