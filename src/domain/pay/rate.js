import { gapBetween, tierReached, topTier, wholeStepsIn } from "./tiers.js";

/** Where the slide's steps begin. */
export const stepsFrom = ({ tiers }) => topTier(tiers)?.min ?? 0;

/** The slide at a value of its measure, before any guarantee. */
export function slideAt(time, value) {
  const { tiers, step, baseRate } = time;
  const tier = tierReached(tiers, value);
  const steps = step ? wholeStepsIn(gapBetween(value, stepsFrom(time)), step.every) : 0;
  return { tier, steps, rate: (tier ? tier.rate : baseRate) + (steps > 0 ? steps * step.add : 0) };
}

export const guaranteed = ({ guaranteedRate, guaranteeUntil }, rate, date) =>
  guaranteedRate > rate && (guaranteeUntil === null || date <= guaranteeUntil)
    ? guaranteedRate
    : rate;

/** The rate on `date`, given that of the last day. They differ if a guarantee ends in between. */
export const rateOn = (time, lastDay, rate, date) =>
  time.guaranteeUntil !== null && time.guaranteeUntil < lastDay
    ? guaranteed(time, rate, date)
    : rate;
