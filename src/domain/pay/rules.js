import { completeTerms, STANDARD_BACKS } from "./terms.js";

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
