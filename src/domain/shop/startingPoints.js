import { blankBack, blankDeduction, withPaySystem } from "./form.js";

/** The deductions offered with one tap, and how shops usually charge each. */
export const STARTER_DEDUCTIONS = { welfare: "perShift", ride: "perUse", hair: "perUse" };

const KINDS = { ...STARTER_DEDUCTIONS, sundries: "perShift", travelFund: "perPeriod" };

export const STARTING_POINTS = {
  kyabakura: {
    paySystem: "slide",
    time: { paidBy: "hour", slideBy: "points" },
    period: "twiceMonthly",
    backs: ["bottle", "extension"],
    deductions: ["welfare", "ride", "hair"],
  },
  girlsBar: {
    paySystem: "fixed",
    time: { paidBy: "hour", slideBy: "sales" },
    period: "monthly",
    backs: ["bottle"],
    deductions: ["ride"],
  },
  club: {
    paySystem: "slide",
    time: { paidBy: "day", slideBy: "sales" },
    period: "monthly",
    salesCounted: "mainOnly",
    backs: [],
    deductions: ["welfare", "hair"],
  },
  hostClub: {
    paySystem: "split",
    time: { paidBy: "day", slideBy: "sales" },
    period: "monthly",
    salesCounted: "mainOnly",
    backs: [],
    deductions: ["sundries", "travelFund"],
  },
};

const starterId = (key) => `starter-${key}`;

export const starterDeduction = (key, labelOf) =>
  blankDeduction(starterId(key), labelOf(key), KINDS[key]);

// Rows that an earlier starting point added go, unless she has typed a figure into them.
function withStarters(rows, starters) {
  const kept = rows.filter(
    (row) => !row.id.startsWith(starterId("")) || row.yen || row.rateBp || row.points,
  );
  return [...kept, ...starters.filter((starter) => !kept.some((row) => row.id === starter.id))];
}

/** Sets the shape of the rules for a kind of shop. Every figure is left for her. */
export function withStartingPoint(form, key, labelOf) {
  const point = STARTING_POINTS[key];
  const { terms } = withPaySystem(form, point.paySystem);
  return {
    ...form,
    paySystem: point.paySystem,
    cycle: { ...form.cycle, type: point.period },
    terms: {
      ...terms,
      time: { ...terms.time, ...point.time },
      share: { ...terms.share, tiers: form.terms.share.tiers },
      salesCounted: point.salesCounted ?? "all",
      backs: withStarters(
        terms.backs,
        point.backs.map((back) => blankBack(starterId(back), labelOf(back))),
      ),
      deductions: withStarters(
        terms.deductions,
        point.deductions.map((deduction) => starterDeduction(deduction, labelOf)),
      ),
    },
  };
}
