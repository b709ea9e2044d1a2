import { addDays } from "../calendar/index.js";
import { sumOf } from "../lists.js";
import { factsOf } from "./facts.js";
import { price } from "./price.js";
import { guaranteed, slideAt, stepsFrom } from "./rate.js";
import { rulesOf, tieredRules } from "./rules.js";
import { withMore } from "./tally.js";
import { gapBetween, tierReached, wholeStepsIn } from "./tiers.js";

const firstAbove = (tiers, value, paysMore) =>
  [...tiers].sort((a, b) => a.min - b.min).find((tier) => tier.min > value && paysMore(tier));

/** What some changed facts add to gross, and what they save in fees that have tiers. */
export function gainFrom(now, change) {
  const then = price(now.rules, { ...now.facts, ...change });
  const tieredFees = ({ priced }) => sumOf(priced.tieredFees, (line) => line.amount);
  return { adds: then.totals.gross - now.totals.gross, saves: tieredFees(now) - tieredFees(then) };
}

/** The facts once a measure reaches `min`. More sales or more of a back also earn their own pay. */
function reaching({ rules, facts: { tally } }, { key, backId }, min) {
  if (key === "sales") return { tally: { ...tally, sales: min } };
  if (!backId) return { assumed: { [key]: min } };
  const { slot, ownSlot } = rules.counted.get(backId);
  return { tally: withMore(tally, [slot, ownSlot], min - tally.counts[slot]) };
}

function firstStepAbove(time, value, rate) {
  const { step } = time;
  if (!(step?.add > 0)) return undefined;
  const from = stepsFrom(time);
  const lowest = slideAt(time, from).rate;
  const steps =
    1 +
    Math.max(
      wholeStepsIn(gapBetween(value, from), step.every),
      wholeStepsIn(rate - lowest, step.add),
    );
  return { min: gapBetween(from, -steps * step.every), rate: lowest + steps * step.add };
}

function nextSlide(now, time, value) {
  const setsNextPeriod = time.slideFrom === "lastPeriod";
  const date = addDays(now.facts.lastDay, setsNextPeriod ? 1 : 0);
  const rate = guaranteed(time, slideAt(time, value).rate, date);
  const tier =
    firstAbove(time.tiers, value, (each) => each.rate > rate) ?? firstStepAbove(time, value, rate);
  const gain = () => (setsNextPeriod ? { adds: null } : gainFrom(now, { rateOverride: tier.rate }));
  return tier && { kind: "slide", key: "slide", ...tier, ...gain() };
}

function nextShare(now, share, value) {
  const rateBp = tierReached(share.tiers, value)?.rateBp ?? 0;
  const tier = firstAbove(share.tiers, value, (each) => each.rateBp > rateBp);
  return tier && { kind: "share", key: "share", ...tier };
}

function nextBack(now, back, value) {
  const { key, backId, label, yen, rateBp } = now.priced.backPay.find((it) => it.key === back.key);
  const tiers = back.tiers.map((tier) => ({
    min: tier.min,
    yen: tier.yen ?? back.yen,
    rateBp: tier.rateBp ?? back.rateBp,
  }));
  const tier = firstAbove(tiers, value, (each) => each.yen > yen || each.rateBp > rateBp);
  return tier && { kind: "back", key, backId, label, ...tier };
}

function nextAdjustment(now, { key, label, effect, tiers }, value) {
  const { yen, rateBp } = tierReached(tiers, value) ?? { yen: 0, rateBp: 0 };
  const sign = effect === "add" ? 1 : -1;
  const isBetter = (tier) => sign * (tier.yen - yen) > 0 || sign * (tier.rateBp - rateBp) > 0;
  const tier = firstAbove(tiers, value, isBetter);
  return tier && { kind: effect, key, label, ...tier };
}

function finderOf(rules, rule) {
  if (rule === rules.time) return nextSlide;
  if (rule === rules.share) return nextShare;
  return rules.backs.includes(rule) ? nextBack : nextAdjustment;
}

/**
 * The next better tier of each rule: how far away it is (`gap`, in the unit of `by`), what it `adds`
 * to gross on the work logged so far, and what it `saves` in fees. A slide that is set by the last
 * period adds nothing to this one, so its `adds` is null. A ratio's bands are in `ratioOutlook`.
 */
export function nextTiers(input) {
  const rules = rulesOf(input.terms);
  const tiered = tieredRules(rules).filter((rule) => !rule.measure.isRatio);
  if (tiered.length === 0) return [];
  const now = price(rules, factsOf(rules, input));

  return tiered.flatMap((rule) => {
    const value = now.measure(rule.measure);
    const tier = finderOf(rules, rule)(now, rule, value);
    if (!tier) return [];
    const gain = "adds" in tier ? null : gainFrom(now, reaching(now, rule.measure, tier.min));
    const distance = { gap: gapBetween(tier.min, value), progress: value / tier.min };
    return { by: rule.measure.key, saves: 0, ...tier, ...distance, ...gain };
  });
}
