import { STANDARD_BACKS } from "./terms.js";

// A tally is the sales of some visits, with each back's count and amount by slot. These loops run
// for every visit on an engine with no JIT, which is why they index arrays.

const [MAIN, IN_STORE, DOUHAN, DRINK] = STANDARD_BACKS.keys();
const NOTHING = [];

function addTo(tally, slot, count, amount, visitIds, id) {
  tally.counts[slot] += count;
  tally.amounts[slot] += amount;
  if (visitIds === undefined) return;
  const ids = visitIds[slot];
  if (ids.length === 0 || ids[ids.length - 1] !== id) ids.push(id);
}

/** A `trail` collects the ids of the visits behind the sales and behind each back. */
export function tallyVisits(rules, visits = NOTHING, trail = undefined) {
  const size = rules.slots.size;
  const tally = { sales: 0, counts: Array(size).fill(0), amounts: Array(size).fill(0) };
  const allSalesCount = rules.salesCounted === "all";
  const backs = trail?.backs;

  for (let i = 0; i < visits.length; i++) {
    const { id, designation, douhan, drinks, sales = 0, items = NOTHING } = visits[i];
    if (designation === "main") addTo(tally, MAIN, 1, sales, backs, id);
    else if (designation === "inStore") addTo(tally, IN_STORE, 1, sales, backs, id);
    if (douhan) addTo(tally, DOUHAN, 1, sales, backs, id);
    if (drinks) addTo(tally, DRINK, drinks, 0, backs, id);

    for (let j = 0; j < items.length; j++) {
      const { backId, quantity = 1, amount = 0 } = items[j];
      const slot = rules.slots.get(backId);
      if (slot !== undefined) addTo(tally, slot, quantity, amount, backs, id);
    }
    if (sales > 0 && (allSalesCount || designation === "main")) {
      tally.sales += sales;
      trail?.sales.push(id);
    }
  }
  return tally;
}

/** `base` plus each of `parts`, or minus each with a `sign` of −1. */
export function combine(base, parts, sign = 1) {
  const total = { sales: base.sales, counts: base.counts.slice(), amounts: base.amounts.slice() };
  for (let i = 0; i < parts.length; i++) {
    const { sales, counts, amounts } = parts[i];
    total.sales += sign * sales;
    for (let slot = 0; slot < counts.length; slot++) {
      total.counts[slot] += sign * counts[slot];
      total.amounts[slot] += sign * amounts[slot];
    }
  }
  return total;
}

export function withCount(tally, slot, count) {
  const counts = tally.counts.slice();
  counts[slot] = count;
  return { ...tally, counts };
}

export function pointsOf(rules, tally) {
  let hundredths = 0;
  for (let i = 0; i < rules.backs.length; i++) {
    hundredths += tally.counts[rules.backs[i].slot] * Math.round(rules.backs[i].points * 100);
  }
  return hundredths / 100;
}

/** What the slide is measured by. */
export function measureOf(rules, tally) {
  if (rules.time.slideBy === "points") return pointsOf(rules, tally);
  return rules.time.slideBy === "mainCount" ? tally.counts[MAIN] : tally.sales;
}
