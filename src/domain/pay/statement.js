import { daysOf } from "./days.js";
import { factsOf } from "./facts.js";
import { linesOf } from "./lines.js";
import { priceDeductions, priceEarnings, settle } from "./price.js";
import { rulesOf } from "./rules.js";
import { pointsOf } from "./tally.js";
import { USUAL_WITHHOLDING, withheldFrom } from "./withholding.js";

function slideOf({ time }, { measure, tier, rate }) {
  if (time.tiers.length === 0) return null;
  const guaranteed = rate > (tier?.rate ?? time.baseRate);
  return { by: time.slideBy, from: time.slideFrom, measure, min: tier?.min ?? null, guaranteed };
}

export function buildStatement(input) {
  const rules = rulesOf(input.terms);
  const trail = { sales: [], backs: Array.from(rules.slots, () => []) };
  const facts = factsOf(rules, input, trail);
  const earnings = priceEarnings(rules, facts);
  const { gross } = earnings;
  const deductionTotal = priceDeductions(rules, facts, gross);
  const { withheld, net, due } = settle(facts, gross, deductionTotal, rules.withholding);
  const estimate = (method) => withheldFrom(gross, facts, USUAL_WITHHOLDING[method]);

  return {
    daysWorked: facts.sheet.daysWorked,
    calendarDays: facts.calendarDays,
    paidMinutes: facts.sheet.paidMinutes,
    sales: facts.tally.sales,
    points: pointsOf(rules, facts.tally),
    rate: earnings.rate,
    slide: slideOf(rules, earnings),
    timePay: earnings.timePay,
    salesPay: earnings.salesPay,
    backPay: earnings.backPay,
    bonusPay: facts.bonusPay,
    gross,
    deductionTotal,
    estimates: { A: estimate("A"), B: estimate("B"), C: estimate("C") },
    withheld,
    net,
    advances: facts.advances,
    due,
    provisional: facts.nights.some((night) => night.open),
    lines: linesOf(rules, facts, earnings, withheld, trail),
    days: daysOf(rules, facts, earnings),
  };
}
