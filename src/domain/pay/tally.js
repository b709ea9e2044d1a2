import { priceOfUnit } from "./slots.js";

// A tally is the sales of some visits, with a count and an amount in each slot. These loops run for
// every visit on an engine with no JIT, which is why they index arrays.

const NOTHING = [];

export const emptyTally = ({ slotCount }) => ({
  sales: 0,
  counts: Array(slotCount).fill(0),
  amounts: Array(slotCount).fill(0),
});

function salesInside({ counted }, sales, items) {
  let inside = sales;
  for (let i = 0; i < items.length; i++) {
    if (counted.get(items[i].backId)?.outsideSales) inside -= items[i].amount ?? 0;
  }
  return Math.max(0, inside);
}

/** Adds units to their back's slot and to `slot`, where `base` is the part of `amount` that pays. */
function add({ counts, amounts }, back, slot, count, amount, base) {
  counts[back.slot] += count;
  counts[slot] += count;
  if (amount === 0 && base === 0) return;
  amounts[back.slot] += amount;
  amounts[slot] += base;
}

const pricedSlot = (back, priceId, at, date) =>
  priceOfUnit(back, priceId, at, date)?.slot ?? back.ownSlot;

function addMarked(tally, back, visit, date, count, sales) {
  const slot =
    back.prices.length === 0
      ? back.ownSlot
      : pricedSlot(back, visit.priceIds?.[back.id], visit.at, date);
  add(tally, back, slot, count, sales, sales);
}

function addItem(tally, back, { priceId, quantity, amount, cost, yen }, at, date) {
  const isTyped = typeof yen === "number";
  const slot = isTyped ? back.typedSlot : pricedSlot(back, priceId, at, date);
  const base = isTyped ? yen : Math.max(0, (amount ?? 0) - (cost ?? 0));
  add(tally, back, slot, quantity ?? 1, amount ?? 0, base);
}

/** Tallies visits of one shift. A night's totals come as a visit with `isTotals`. */
export function tallyVisits(rules, visits, { date }) {
  const tally = emptyTally(rules);
  const { counted, hasOutsideSales } = rules;
  const { main, inStore, douhan, drink } = rules.standard;
  const allSalesCount = rules.salesCounted === "all";

  for (let i = 0; i < visits.length; i++) {
    const visit = visits[i];
    const { designation, drinks } = visit;
    const items = visit.items ?? NOTHING;
    let sales = visit.sales ?? 0;
    if (hasOutsideSales && items.length > 0) sales = salesInside(rules, sales, items);

    if (designation === "main") addMarked(tally, main, visit, date, 1, sales);
    else if (designation === "inStore") addMarked(tally, inStore, visit, date, 1, sales);
    if (visit.douhan) addMarked(tally, douhan, visit, date, 1, sales);
    if (drinks) addMarked(tally, drink, visit, date, drinks, 0);
    for (let j = 0; j < items.length; j++) {
      const back = counted.get(items[j].backId);
      if (back) addItem(tally, back, items[j], visit.at, date);
    }
    if (allSalesCount || designation === "main" || visit.isTotals) tally.sales += sales;
  }
  return tally;
}

const copyOf = ({ sales, counts, amounts }) => ({
  sales,
  counts: counts.slice(),
  amounts: amounts.slice(),
});

/** `base` plus each of `parts`, or minus each with a `sign` of −1. */
export function combine(base, parts, sign = 1) {
  const total = copyOf(base);
  for (let i = 0; i < parts.length; i++) {
    const { sales, counts, amounts } = parts[i];
    total.sales += sign * sales;
    for (let slot = 0; slot < counts.length; slot++) {
      if (counts[slot] !== 0) total.counts[slot] += sign * counts[slot];
      if (amounts[slot] !== 0) total.amounts[slot] += sign * amounts[slot];
    }
  }
  return total;
}

/** The tally with `count` more units and `amount` more yen in each of `slots`. */
export function withMore(tally, slots, count, amount = 0) {
  const changed = copyOf(tally);
  for (const slot of slots) {
    changed.counts[slot] += count;
    changed.amounts[slot] += amount;
  }
  return changed;
}
