import { sumOf } from "../lists.js";
import { daysOf } from "./days.js";
import { factsOf } from "./facts.js";
import { linesOf } from "./lines.js";
import { priceDeductions, priceEarnings, settle } from "./price.js";
import { rulesOf } from "./rules.js";
import { pointsOf } from "./tally.js";
import { USUAL_WITHHOLDING, withheldFrom } from "./withholding.js";

function visitsBehindSlide({ time, backs }, trail) {
  if (time.slideFrom === "lastPeriod") return [];
  if (time.slideBy === "sales") return trail.sales;
  const counts = (back) => (time.slideBy === "points" ? back.points > 0 : back.id === "main");
  return [...new Set(backs.filter(counts).flatMap((back) => trail.backs[back.slot]))];
}

function slideOf(rules, { measure, tier, rate }, trail) {
  const { tiers, slideBy, slideFrom, baseRate } = rules.time;
  if (tiers.length === 0) return null;
  return {
    by: slideBy,
    from: slideFrom,
    measure,
    min: tier?.min ?? null,
    guaranteed: rate > (tier?.rate ?? baseRate),
    visitIds: visitsBehindSlide(rules, trail),
  };
}

export function buildStatement(input) {
  const rules = rulesOf(input.terms);
  const trail = { sales: [], backs: Array.from(rules.slots, () => []) };
  const facts = factsOf(rules, input, trail);
  // Sorted, so that the order of the records never shows in the result.
  for (const ids of [trail.sales, ...trail.backs]) ids.sort();
  const earnings = priceEarnings(rules, facts);
  const { gross } = earnings;
  const deductionTotal = priceDeductions(rules, facts, gross);
  const { withheld, net, due } = settle(facts, gross, deductionTotal, rules.withholding);
  const estimate = (method) => withheldFrom(gross, facts, USUAL_WITHHOLDING[method]);
  const workedMinutes = sumOf(facts.nights, (night) => night.workedMinutes);
  const provisional = facts.nights.some((night) => night.open);

  return {
    daysWorked: facts.sheet.daysWorked,
    calendarDays: facts.calendarDays,
    paidMinutes: facts.sheet.paidMinutes,
    sales: facts.tally.sales,
    points: pointsOf(rules, facts.tally),
    rate: earnings.rate,
    slide: slideOf(rules, earnings, trail),
    timePay: earnings.timePay,
    salesPay: earnings.salesPay,
    backPay: earnings.backPay,
    bonusPay: facts.bonusPay,
    gross,
    deductionTotal,
    estimates: { A: estimate("A"), B: estimate("B"), C: estimate("C") },
    withheld,
    net,
    netPerHour: workedMinutes > 0 && !provisional ? Math.trunc((net * 60) / workedMinutes) : null,
    advances: facts.advances,
    due,
    provisional,
    lines: linesOf(rules, facts, earnings, withheld, trail),
    days: daysOf(rules, facts, earnings),
  };
}
