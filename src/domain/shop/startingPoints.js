import { sameValue } from "./versions.js";
import { hasFiguresInRateUnit } from "./paySystem.js";
import { withTerms, withTime } from "./rules/edits.js";

const USUAL = { paidBy: "hour", cycle: { type: "monthly", anchor: 31 }, salesCounted: "all" };
const BY_THE_DAY = { ...USUAL, paidBy: "day", salesCounted: "mainOnly" };

/** How a kind of shop usually pays, and the `picks` that it leaves for her to fill in. */
export const STARTING_POINTS = {
  kyabakura: {
    ...USUAL,
    cycle: { type: "twiceMonthly", anchor: null },
    picks: ["pointSlide", "points", "usualBacks", "bottle", "extension", "welfare", "ride", "hair"],
  },
  girlsBar: { ...USUAL, picks: ["usualBacks", "bottle", "ride"] },
  club: { ...BY_THE_DAY, picks: ["slide", "usualBacks", "welfare", "hair"] },
  hostClub: { ...BY_THE_DAY, picks: ["split", "sundries", "travelFund"] },
};

/**
 * The shop after she goes from one starting point (or none) to another. Whatever she has set
 * herself stays, and so does the unit of any figure that she has entered.
 */
export function withStartingPoint(shop, from, to) {
  const [old, next] = [STARTING_POINTS[from] ?? USUAL, STARTING_POINTS[to]];
  const follow = (key, value) => (sameValue(value, old[key]) ? next[key] : value);
  const { time, salesCounted } = shop.terms;
  const paidBy = hasFiguresInRateUnit(shop.terms) ? time.paidBy : follow("paidBy", time.paidBy);
  const cycle = shop.payDays.length > 0 ? shop.cycle : follow("cycle", shop.cycle);
  return withTerms(
    withTime(
      { ...shop, cycle },
      { paidBy, baseRate: paidBy === time.paidBy ? time.baseRate : null },
    ),
    { salesCounted: follow("salesCounted", salesCounted) },
  );
}
