import { factsOf } from "./facts.js";
import { gainFrom } from "./nextTiers.js";
import { price } from "./price.js";
import { slideAt, stepsFrom } from "./rate.js";
import { rulesOf, tieredRules } from "./rules.js";
import { withMore } from "./tally.js";
import { wholeStepsIn } from "./tiers.js";

const MOST_TRIES = 60;

const ratioRules = (rules) => tieredRules(rules).filter((rule) => rule.measure.isRatio);

/** The ratios that some terms pay by: `payRatio`, `salesRatio`, both or neither. */
export const ratiosUsed = (terms) => [
  ...new Set(ratioRules(rulesOf(terms)).map((rule) => rule.measure.key)),
];

/** Where a rule's bands meet: its tiers, and the steps on either side of `value`. */
function edgesOf(rule, value) {
  const edges = rule.tiers.map((tier) => tier.min);
  if (!rule.step) return edges;
  const steps = wholeStepsIn(value - stepsFrom(rule), rule.step.every);
  return [...edges, ...[steps, steps + 1].map((n) => stepsFrom(rule) + n * rule.step.every)];
}

// The sales are put on a 本指名 table, where they count in every shop and raise pay the most.
function withSales({ rules, facts: { tally } }, sales) {
  const { slot, ownSlot } = rules.standard.main;
  return { tally: { ...withMore(tally, [slot, ownSlot], 0, sales - tally.sales), sales } };
}

/** Sales can raise pay and so move the edge, so they are priced again until it is really passed. */
function passing(now, measure, edge) {
  let work = now;
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    const sales = Math.max(measure.salesToPass(edge, work.ratioPay()), work.facts.tally.sales + 1);
    if (!Number.isSafeInteger(sales * 100)) break;
    work = price(now.rules, { ...now.facts, ...withSales(now, sales) });
    if (!measure.isAhead(edge, work.measure(measure))) return work;
  }
  return null;
}

/** The band beyond `edge`, or null unless the band itself pays her more. */
function bandPast(now, measure, edge) {
  const then = passing(now, measure, edge);
  if (then === null) return null;
  const { time } = now.rules;
  const [before, value] = [now.measure(measure), then.measure(measure)];
  const [sales, needed] = [now.facts.tally.sales, then.facts.tally.sales];
  const band = { gap: needed - sales, progress: sales / needed, value };

  const heldBack = gainFrom(then, { assumed: { [measure.key]: before } });
  const gain = gainFrom(now, then.facts);
  if (heldBack.adds + heldBack.saves < 0 && gain.adds + gain.saves > 0) return { ...band, ...gain };

  const setsNextPeriod = time.slideFrom === "lastPeriod" && time.slideBy === measure.key;
  const raises = setsNextPeriod && slideAt(time, value).rate > slideAt(time, before).rate;
  return raises ? { ...band, adds: null, saves: 0 } : null;
}

/**
 * Each ratio that the shop pays by: its `value`, the `pay` and `sales` that give it, and `next`,
 * the least further sales (`gap`) that bring her into a better band with no more hours worked.
 * It says if that pay `leavesTiersOut`, and if it matters that those sales are 本指名 (`needsMain`).
 */
export function ratioOutlook(input) {
  const rules = rulesOf(input.terms);
  const measured = ratioRules(rules);
  if (measured.length === 0) return [];
  const now = price(rules, factsOf(rules, input));
  const measures = new Map(measured.map(({ measure }) => [measure.key, measure]));

  const { main } = rules.standard;
  const pricedIn = rules.ratioPay === "time" ? [rules.time] : [rules.time, ...rules.backs];
  const basis = {
    pay: now.ratioPay(),
    sales: now.facts.tally.sales,
    leavesTiersOut: measured.some((rule) => pricedIn.includes(rule)),
    needsMain:
      rules.salesCounted === "mainOnly" ||
      [main, ...(main.tiers ?? [])].some((it) => it.rateBp > 0),
  };

  return [...measures.values()].map((measure) => {
    const value = now.measure(measure);
    const [next = null] = measured
      .filter((rule) => rule.measure.key === measure.key)
      .flatMap((rule) => edgesOf(rule, value))
      .filter((edge) => measure.isAhead(edge, value))
      .map((edge) => bandPast(now, measure, edge))
      .filter(Boolean)
      .sort((a, b) => a.gap - b.gap);
    return { by: measure.key, value, ...basis, next };
  });
}
