import { MAIN_SLOT } from "./slots.js";

const HIGHEST_RATIO = 9999;
const COUNT_PREFIX = "count:";

function ratioOf(dividend, divisor) {
  if (divisor === 0) return dividend === 0 ? 0 : HIGHEST_RATIO;
  return Math.min(HIGHEST_RATIO, Math.floor((100 * dividend) / divisor));
}

function pointsOf({ tally }, { backs, salesPoints }) {
  let hundredths = 0;
  for (let i = 0; i < backs.length; i++) {
    const { slot, points, pointsEvery } = backs[i];
    const times = pointsEvery ? Math.floor(tally.amounts[slot] / pointsEvery) : tally.counts[slot];
    hundredths += times * Math.round(points * 100);
  }
  if (salesPoints?.every) {
    hundredths +=
      Math.floor(tally.sales / salesPoints.every) * Math.round(salesPoints.points * 100);
  }
  return hundredths / 100;
}

/**
 * What a tier can be reached by. `of(facts, rules, pay)` is its value. Only a ratio is given `pay`,
 * and says whether more sales lead across a tier's `min` (`isAhead`) and the least that do.
 */
export const MEASURES = {
  sales: { unit: "yen", of: ({ tally }) => tally.sales },
  points: { unit: "points", of: pointsOf },
  mainCount: { unit: "count", backId: "main", of: ({ tally }) => tally.counts[MAIN_SLOT] },
  days: { unit: "count", of: ({ sheet }) => sheet.daysWorked },
  hours: { unit: "hours", of: ({ sheet }) => sheet.paidMinutes / 60 },
  payRatio: {
    unit: "percent",
    isRatio: true,
    of: ({ tally }, rules, pay) => ratioOf(pay, tally.sales),
    isAhead: (min, value) => min > 0 && min <= value,
    salesToPass: (min, pay) => Math.floor((100 * pay) / Math.ceil(min)) + 1,
  },
  salesRatio: {
    unit: "percent",
    isRatio: true,
    of: ({ tally }, rules, pay) => ratioOf(tally.sales, pay),
    isAhead: (min, value) => min > value,
    salesToPass: (min, pay) => Math.max(1, Math.ceil((Math.ceil(min) * pay) / 100)),
  },
};

export const countMeasureOf = (backId) => COUNT_PREFIX + backId;

/** The back that a `count:<backId>` measure counts, or null for any other measure. */
export const backCountedBy = (key) =>
  key?.startsWith(COUNT_PREFIX) ? key.slice(COUNT_PREFIX.length) : null;

export const isMeasure = (key) =>
  Boolean(backCountedBy(key)) || Object.keys(MEASURES).includes(key);

/** The measure that `key` names. `slotOf` finds a back's place in a tally. */
export function measureNamed(key, slotOf) {
  if (!isMeasure(key)) throw new Error(`Unknown measure: ${key}`);
  const backId = backCountedBy(key);
  if (backId === null) return { key, ...MEASURES[key] };
  const slot = slotOf(backId);
  return { key, unit: "count", backId, of: ({ tally }) => tally.counts[slot] };
}

export const unitOfMeasure = (key) => measureNamed(key, () => null).unit;
