import { factsOf } from "./facts.js";
import { backYenAt, priceEarnings } from "./price.js";
import { rateAtTier, rulesOf, tierReached } from "./rules.js";
import { measureOf, withCount } from "./tally.js";

const firstAbove = (tiers, measure, paysMore) =>
  [...tiers].sort((a, b) => a.min - b.min).find((tier) => tier.min > measure && paysMore(tier));

/**
 * The next better tier of the slide, the share and each back: how far away it is (`gap`, in units
 * of `by`) and what it `adds` to gross on the work logged so far. A slide that is set by the last
 * period adds nothing to this one, so its `adds` is null.
 */
export function nextTiers(input) {
  const rules = rulesOf(input.terms);
  const { time, share, backs } = rules;
  if (time.tiers.length + share.tiers.length === 0 && backs.every((b) => b.tiers.length === 0)) {
    return [];
  }
  const facts = factsOf(rules, input);
  const { tally } = facts;
  const now = priceEarnings(rules, facts);
  const gain = (change) => priceEarnings(rules, { ...facts, ...change }).gross - now.gross;
  const found = [];

  const measure = measureOf(rules, tally);
  const rateSoFar = rateAtTier(time, tierReached(time.tiers, measure));
  const slide = firstAbove(time.tiers, measure, (tier) => tier.rate > rateSoFar);
  if (slide) {
    found.push({
      kind: "slide",
      by: time.slideBy,
      gap: Math.round((slide.min - measure) * 100) / 100,
      progress: measure / slide.min,
      rate: slide.rate,
      adds: time.slideFrom === "lastPeriod" ? null : gain({ rateOverride: slide.rate }),
    });
  }

  const cut = firstAbove(share.tiers, tally.sales, (tier) => tier.rateBp > now.shareRateBp);
  if (cut) {
    found.push({
      kind: "share",
      by: "sales",
      gap: cut.min - tally.sales,
      progress: tally.sales / cut.min,
      rateBp: cut.rateBp,
      adds: gain({ tally: { ...tally, sales: cut.min } }),
    });
  }

  for (const back of backs) {
    const count = tally.counts[back.slot];
    const tier = firstAbove(back.tiers, count, ({ yen }) => yen > backYenAt(back, count));
    if (!tier) continue;
    found.push({
      kind: "back",
      by: "count",
      backId: back.id,
      label: back.label,
      gap: tier.min - count,
      progress: count / tier.min,
      yen: tier.yen,
      adds: gain({ tally: withCount(tally, back.slot, tier.min) }),
    });
  }
  return found;
}
