import { clockOn } from "../calendar/index.js";
import { STANDARD_BACKS } from "./terms.js";

// A tally keeps its counts and amounts in arrays, by slot. Each back has one slot for all its units
// (what tiers and points measure) and one for each way a unit can be priced (what is paid).

/** 本指名 is always laid out first. */
export const MAIN_SLOT = 0;

/** Gives each back its slots on first sight. A back that the terms lack is still counted. */
export function slotsFor(backs) {
  const byId = new Map();
  let size = 0;

  function backOf(id) {
    if (!byId.has(id)) {
      const back = backs.find((each) => each.id === id) ?? { id, prices: [] };
      back.key = `back:${id}`;
      back.slot = size++;
      back.ownSlot = size++;
      back.typedSlot = size++;
      for (const price of back.prices) price.slot = size++;
      back.lastSlot = size - 1;
      back.last = { line: null, value: null, tally: null };
      byId.set(id, back);
    }
    return byId.get(id);
  }

  STANDARD_BACKS.forEach(backOf);
  return { byId, backOf, size: () => size };
}

/**
 * The one of a back's `prices` that a unit takes, or null for the back's own. `at` is its visit's
 * moment, if it has one, and `date` that visit's business date. The back's id names its own price.
 */
export function priceOfUnit({ id, prices }, priceId, at, date) {
  let timed = null;
  let clock = null;
  for (let i = 0; i < prices.length; i++) {
    const price = prices[i];
    if (price.id === priceId) return price;
    if (!at || price.until === null || priceId === id) continue;
    clock ??= clockOn(date, at);
    if (price.until >= clock && (timed === null || price.until < timed.until)) timed = price;
  }
  return timed;
}
