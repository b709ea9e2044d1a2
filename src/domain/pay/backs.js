import { applyRate } from "../money/index.js";
import { tierReached } from "./tiers.js";

// An item's typed back is tallied as an amount that is paid in full.
const TYPED = { id: null, label: "", yen: 0, rateBp: 10_000 };

const backPayFor = (count, yen, base, rateBp) =>
  count * yen + (rateBp === 0 ? 0 : applyRate(base, rateBp));

function priced({ counts, amounts }, source, slot, { id, label, yen, rateBp }) {
  const count = counts[slot];
  const base = amounts[slot];
  const amount = backPayFor(count, yen, base, rateBp);
  return { source, slot, priceId: id, label, count, yen, base, rateBp, amount };
}

const isUsed = ({ counts, amounts }, slot) => counts[slot] !== 0 || amounts[slot] !== 0;

/** A back's line. Its `prices` are its own price, then each other one that a unit took. */
function priceBack(back, tally, value) {
  const tier = value === null ? null : tierReached(back.tiers, value);
  const yen = tier?.yen ?? back.yen;
  const rateBp = tier?.rateBp ?? back.rateBp;

  const prices = [priced(tally, "own", back.ownSlot, { id: null, label: "", yen, rateBp })];
  for (let i = 0; i < back.prices.length; i++) {
    const price = back.prices[i];
    if (isUsed(tally, price.slot)) prices.push(priced(tally, "price", price.slot, price));
  }
  if (isUsed(tally, back.typedSlot)) prices.push(priced(tally, "typed", back.typedSlot, TYPED));

  let amount = 0;
  for (let i = 0; i < prices.length; i++) amount += prices[i].amount;
  return {
    kind: "back",
    key: back.key,
    backId: back.id,
    label: back.label,
    count: tally.counts[back.slot],
    base: tally.amounts[back.slot],
    yen,
    rateBp,
    points: back.points,
    tier: value === null ? null : { by: back.measure.key, value, min: tier?.min ?? null },
    prices,
    amount,
  };
}

function countsTheSame({ slot, lastSlot }, a, b) {
  for (let i = slot; a !== b && i <= lastSlot; i++) {
    if (a.counts[i] !== b.counts[i] || a.amounts[i] !== b.amounts[i]) return false;
  }
  return true;
}

/** Most guesses at a difference leave most backs alone, so each back keeps its last line. */
export function backLine(back, tally, measure) {
  const value = back.tiers.length > 0 ? measure(back.measure) : null;
  const { last } = back;
  if (last.line === null || last.value !== value || !countsTheSame(back, last.tally, tally)) {
    last.line = priceBack(back, tally, value);
    last.value = value;
    last.tally = tally;
  }
  return last.line;
}

/** The units behind each of a line's prices in turn. `price` is the index of the one they took. */
export function backRecords({ prices }, { trail }) {
  return prices.reduce((all, { slot, yen, rateBp }, price) => {
    const records = trail.slot(slot);
    let base = 0;
    let shared = 0;
    for (let i = 0; i < records.length; i++) {
      const record = records[i];
      record.price = price;
      record.amount = record.count * yen;
      if (rateBp === 0) continue;
      base += record.base;
      const soFar = applyRate(base, rateBp);
      record.amount += soFar - shared;
      shared = soFar;
    }
    return all.concat(records);
  }, []);
}
