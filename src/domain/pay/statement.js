import { sumOf } from "../lists.js";
import { factsOf } from "./facts.js";
import { MEASURES } from "./measures.js";
import { price } from "./price.js";
import { guaranteed } from "./rate.js";
import { daysOf, linesWithRecords } from "./shares.js";
import { rulesOf } from "./rules.js";
import { USUAL_WITHHOLDING, withheldFrom } from "./withholding.js";

function slideOf({ rules: { time }, slide, slideValue }) {
  if (time.tiers.length === 0 && time.step === null) return null;
  return {
    by: time.slideBy,
    from: time.slideFrom,
    value: slideValue,
    min: slide.tier?.min ?? null,
    steps: slide.steps,
    step: time.step,
    rate: slide.rate,
  };
}

function guaranteeOf({ rules: { time }, slide }, period) {
  const rate = guaranteed(time, slide.rate, period.start);
  if (rate === slide.rate) return null;
  const endsEarly = guaranteed(time, slide.rate, period.end) === slide.rate;
  return { rate, inPlaceOf: slide.rate, until: endsEarly ? time.guaranteeUntil : null };
}

/** A statement's totals, sales and backs, without the cost of sharing them among records and days. */
export function totalsOf(input) {
  const rules = rulesOf(input.terms);
  const work = price(rules, factsOf(rules, input));
  return { ...work.totals, sales: work.facts.tally.sales, backs: work.priced.backPay };
}

/**
 * @param {import("./shapes.js").Input} input
 * @returns {import("./shapes.js").Statement}
 */
export function buildStatement(input) {
  const rules = rulesOf(input.terms);
  const facts = factsOf(rules, input);
  const work = price(rules, facts);
  const { gross, net } = work.totals;
  const estimate = (method) => withheldFrom(gross, facts, USUAL_WITHHOLDING[method]);
  const workedMinutes = sumOf(facts.shifts, (shift) => shift.workedMinutes);
  const provisional = facts.shifts.some((shift) => !shift.record.end);

  return {
    daysWorked: facts.sheet.daysWorked,
    calendarDays: facts.calendarDays,
    paidMinutes: facts.sheet.paidMinutes,
    sales: facts.tally.sales,
    points: work.measure(MEASURES.points),
    payRatio: work.measure(MEASURES.payRatio),
    paidBy: rules.time.paidBy,
    rate: work.rate,
    slide: slideOf(work),
    guarantee: guaranteeOf(work, input.period),
    ...work.totals,
    estimates: { A: estimate("A"), B: estimate("B"), C: estimate("C") },
    netPerHour: workedMinutes > 0 && !provisional ? Math.trunc((net * 60) / workedMinutes) : null,
    provisional,
    lines: linesWithRecords(work),
    days: daysOf(work),
  };
}
