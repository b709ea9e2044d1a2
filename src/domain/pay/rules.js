import { USUAL_WITHHOLDING } from "./withholding.js";

export const STANDARD_BACKS = ["main", "inStore", "douhan", "drink"];
export const ROUNDING_UNITS = [1, 5, 10, 15, 30, 60];

export function completeTerms(terms = {}) {
  const { time = {}, share = {}, withholding } = terms;
  return {
    time: {
      paidBy: time.paidBy ?? "hour",
      baseRate: time.baseRate ?? 0,
      roundingMinutes: time.roundingMinutes ?? 15,
      tiers: time.tiers ?? [],
      slideBy: time.slideBy ?? "sales",
      slideFrom: time.slideFrom ?? "thisPeriod",
      guaranteedRate: time.guaranteedRate ?? null,
      standbyRate: time.standbyRate ?? null,
    },
    share: {
      tiers: share.tiers ?? [],
      threshold: share.threshold ?? 0,
      combine: share.combine ?? "add",
    },
    salesCounted: terms.salesCounted ?? "all",
    backs: (terms.backs ?? []).map((back) => ({
      id: back.id,
      label: back.label ?? "",
      yen: back.yen ?? 0,
      rateBp: back.rateBp ?? 0,
      tiers: back.tiers ?? [],
      points: back.points ?? 0,
    })),
    deductions: terms.deductions ?? [],
    withholding: { ...USUAL_WITHHOLDING.A, ...withholding },
  };
}

/** Complete terms, plus the place of each back in a tally. The standard four always have one. */
export function rulesOf(terms) {
  const rules = completeTerms(terms);
  const slots = new Map(STANDARD_BACKS.map((id, slot) => [id, slot]));
  for (const back of rules.backs) {
    if (!slots.has(back.id)) slots.set(back.id, slots.size);
    back.slot = slots.get(back.id);
  }
  rules.slots = slots;
  return rules;
}

/** The tier with the highest minimum that is at most `measure`, in whatever order they come. */
export function tierReached(tiers, measure) {
  let reached = null;
  for (let i = 0; i < tiers.length; i++) {
    if (tiers[i].min <= measure && (reached === null || tiers[i].min > reached.min)) {
      reached = tiers[i];
    }
  }
  return reached;
}

export const rateAtTier = (time, tier) =>
  Math.max(tier ? tier.rate : time.baseRate, time.guaranteedRate ?? 0);
