import { compareText, sumOf } from "../lists.js";
import { DEDUCTIONS } from "./deductions.js";
import { EARNINGS } from "./earnings.js";
import { factsOf } from "./facts.js";
import { MEASURES } from "./measures.js";
import { linesIn, price } from "./price.js";
import { guaranteed } from "./rate.js";
import { sharesBy } from "./records.js";
import { rulesOf } from "./rules.js";
import { emptyTrail } from "./tally.js";
import { USUAL_WITHHOLDING, withheldFrom } from "./withholding.js";

function daysOf({ shifts }, earningLines) {
  const gross = sharesBy("date", earningLines);
  const dates = new Set([...shifts.map((shift) => shift.date), ...gross.keys()]);
  return [...dates].sort(compareText).map((date) => ({ date, gross: gross.get(date) ?? 0 }));
}

/** Every line with its records. A rule's records may be drawn from the lines above it. */
function reportOf(work, trail) {
  const report = { facts: work.facts, rate: work.rate, trail, lines: [], days: null };
  function addLine(line, rule) {
    const records = rule.records(line, report);
    line.records = "wouldPay" in line ? records.map((each) => ({ ...each, amount: 0 })) : records;
    report.lines.push(line);
    return line;
  }
  report.days = daysOf(work.facts, linesIn(EARNINGS, work, addLine));
  linesIn(DEDUCTIONS, work, addLine);
  return report;
}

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

/**
 * @param {import("./shapes.js").Input} input
 * @returns {import("./shapes.js").Statement}
 */
export function buildStatement(input) {
  const rules = rulesOf(input.terms);
  const trail = emptyTrail(rules);
  const facts = factsOf(rules, input, trail);
  const work = price(rules, facts);
  const { gross, net } = work.totals;
  const { lines, days } = reportOf(work, trail);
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
    lines,
    days,
  };
}
