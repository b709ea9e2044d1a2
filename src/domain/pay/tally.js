import { priceOfUnit } from "./slots.js";

// A tally is the sales of some visits, with a count and an amount in each slot. These loops run for
// every visit on an engine with no JIT, which is why they index arrays.

const NOTHING = [];

export const emptyTally = ({ slotCount }) => ({
  sales: 0,
  counts: Array(slotCount).fill(0),
  amounts: Array(slotCount).fill(0),
});

/** Collects the records behind the sales and behind each slot, as visits are tallied. */
export const emptyTrail = ({ slotCount }) => ({
  sales: [],
  slots: Array.from({ length: slotCount }, () => []),
});

function salesInside({ counted }, sales, items) {
  let inside = sales;
  for (let i = 0; i < items.length; i++) {
    if (counted.get(items[i].backId)?.outsideSales) inside -= items[i].amount ?? 0;
  }
  return Math.max(0, inside);
}

/** Tallies visits of one shift. A night's totals come as a visit with `isTotals`. */
export function tallyVisits(rules, visits, { id: shiftId, date }, trail = null) {
  const tally = emptyTally(rules);
  const { counts, amounts } = tally;
  const { counted, hasOutsideSales } = rules;
  const [main, inStore, douhan, drink] = counted.values();
  const allSalesCount = rules.salesCounted === "all";
  let id, at, type;

  function add(back, priceId, count, amount, cost, yen) {
    let slot = back.ownSlot;
    let base = cost > 0 ? Math.max(0, amount - cost) : amount;
    if (yen !== null) {
      slot = back.typedSlot;
      base = yen;
    } else if (back.prices.length > 0) {
      slot = priceOfUnit(back, priceId, at, date)?.slot ?? slot;
    }
    counts[back.slot] += count;
    amounts[back.slot] += amount;
    counts[slot] += count;
    amounts[slot] += base;
    if (trail !== null)
      trail.slots[slot].push({ type, id, shiftId, date, count, base, price: 0, amount: 0 });
  }

  for (let i = 0; i < visits.length; i++) {
    const visit = visits[i];
    const { designation, priceIds, isTotals } = visit;
    const items = visit.items ?? NOTHING;
    let sales = visit.sales ?? 0;
    if (hasOutsideSales && items.length > 0) sales = salesInside(rules, sales, items);
    id = visit.id;
    at = visit.at;
    type = isTotals ? "totals" : "visit";

    if (designation === "main") add(main, priceIds?.main, 1, sales, 0, null);
    else if (designation === "inStore") add(inStore, priceIds?.inStore, 1, sales, 0, null);
    if (visit.douhan) add(douhan, priceIds?.douhan, 1, sales, 0, null);
    if (visit.drinks) add(drink, priceIds?.drink, visit.drinks, 0, 0, null);
    for (let j = 0; j < items.length; j++) {
      const { backId, priceId, quantity, amount, cost, yen } = items[j];
      const back = counted.get(backId);
      if (back) add(back, priceId, quantity ?? 1, amount ?? 0, cost, yen ?? null);
    }
    if (sales > 0 && (allSalesCount || designation === "main" || isTotals)) {
      tally.sales += sales;
      if (trail !== null) trail.sales.push({ type, id, shiftId, date, base: sales, amount: 0 });
    }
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
