import { sumOf } from "../lists.js";
import { priceOfUnit } from "../pay/index.js";
import { backOf, bareItem, isSameRow, takesAmount } from "./itemRows.js";

// She types a night's whole counts and sales. What is stored is the rest: the part that no visit
// holds. A `night` is `{ terms, date }`. Totals have one item for each back and price.

const FIGURES = ["quantity", "amount", "cost"];
const NONE = { sales: 0, items: [] };

/** Everything that a visit counts, as items under the prices that they take. */
function unitsOf({ designation, douhan, drinks, sales, priceIds, items, at }, { terms, date }) {
  function priced(item) {
    const back = backOf(terms.backs, item);
    const price = back && priceOfUnit(back, item.priceId, at, date);
    return { ...item, priceId: back ? (price?.id ?? null) : item.priceId };
  }
  function own(backId, quantity, amount) {
    const unit = priced({ backId, quantity, priceId: priceIds?.[backId] });
    return { ...unit, amount: takesAmount(backOf(terms.backs, unit), unit) ? amount : 0 };
  }
  return [
    ...(designation === "none" ? [] : [own(designation, 1, sales)]),
    ...(douhan ? [own("douhan", 1, sales)] : []),
    ...(drinks > 0 ? [own("drink", drinks, 0)] : []),
    ...items.map(priced),
  ];
}

const salesOf = (visit, { terms }) =>
  terms.salesCounted === "mainOnly" && visit.designation !== "main" ? 0 : visit.sales;

/** `totals` with `visits` added. A typed back stays that of the part which no visit holds. */
function withVisits(totals, visits, night) {
  const items = totals.items.map((item) => ({ ...item }));
  for (const unit of visits.flatMap((visit) => unitsOf(visit, night))) {
    let row = items.find((item) => isSameRow(item, unit));
    if (!row) items.push((row = { backId: unit.backId, priceId: unit.priceId }));
    for (const figure of FIGURES) row[figure] = (row[figure] ?? 0) + (unit[figure] ?? 0);
  }
  return { sales: totals.sales + sumOf(visits, (visit) => salesOf(visit, night)), items };
}

/** What `visits` alone come to: the least that the night's totals can be. */
export const totalsOfVisits = (visits, night) => withVisits(NONE, visits, night);

/** A shift's whole counts and sales, as she sees and types them. */
export const nightTotals = ({ totals, visits }, night) => withVisits(totals ?? NONE, visits, night);

function tidied({ sales, items }) {
  const kept = items
    .filter((item) => item.quantity + item.amount > 0)
    .map((item) => bareItem({ ...item, yen: item.quantity > 0 ? item.yen : null }));
  return sales > 0 || kept.length > 0 ? { sales, items: kept } : null;
}

const less = (whole = 0, part = 0) => Math.max(0, whole - part);

/** The rest to store for typed `whole` totals, or null when the visits hold it all. */
export function remainderOf(whole, visits, night) {
  const held = totalsOfVisits(visits, night);
  return tidied({
    sales: less(whole.sales, held.sales),
    items: whole.items.map((item) => {
      const part = held.items.find((each) => isSameRow(each, item));
      const rest = FIGURES.map((figure) => [figure, less(item[figure], part?.[figure])]);
      return { ...item, ...Object.fromEntries(rest) };
    }),
  });
}

/** Takes `unit` from its own row, and then from the back's others: she may have typed it there. */
function takeFrom(items, unit) {
  const left = { ...unit };
  const rows = items.filter((item) => item.backId === unit.backId);
  for (const row of rows.sort((a, b) => isSameRow(b, unit) - isSameRow(a, unit))) {
    const before = row.quantity;
    for (const figure of FIGURES) {
      const taken = Math.min(row[figure] ?? 0, left[figure] ?? 0);
      row[figure] = less(row[figure], taken);
      left[figure] = less(left[figure], taken);
    }
    if ((row.yen ?? null) === null || row.quantity === before) continue;
    row.yen = less(row.yen, unit.yen ?? Math.floor((row.yen * (before - row.quantity)) / before));
  }
}

/** The rest that keeps the night's whole the same when visit `before` becomes `after`, or null. */
export function restAfter(totals, before, after, night) {
  const { sales, items } = withVisits(totals ?? NONE, before ? [before] : [], night);
  for (const unit of after ? unitsOf(after, night) : []) takeFrom(items, unit);
  return tidied({ sales: less(sales, after ? salesOf(after, night) : 0), items });
}
