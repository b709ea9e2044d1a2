import { sumOf } from "../lists.js";
import { DEDUCTIONS } from "./deductions.js";
import { EARNINGS, PAY_IN_RATIO, RIVALS_OF_SALES_PAY } from "./earnings.js";
import { guaranteed, slideAt } from "./rate.js";

const RULES = { ...EARNINGS, ...DEDUCTIONS };
const EARNING_NAMES = Object.keys(EARNINGS);
const DEDUCTION_NAMES = Object.keys(DEDUCTIONS);
const NO_TOTALS = { gross: 0, net: 0, due: 0 };
for (const { total } of Object.values(RULES)) NO_TOTALS[total] = 0;

/** Below every tier. */
const UNREACHED = -1;

function amountOf(lines) {
  let amount = 0;
  for (let i = 0; i < lines.length; i++) amount += lines[i].amount;
  return amount;
}

/** What the rules read: the facts, their measures and the rate of the period's last day. */
function startWork(rules, facts, ratiosCount) {
  const { time } = rules;
  let pay = null;
  const ratioPay = () => (pay ??= payInRatio(rules, facts));

  function measure({ key, isRatio, of }) {
    if (isRatio && !ratiosCount) return UNREACHED;
    return facts.assumed?.[key] ?? of(facts, rules, isRatio ? ratioPay() : null);
  }

  const skipsSlide = time.measure.isRatio && !ratiosCount;
  const hasSlide = !skipsSlide && (time.tiers.length > 0 || time.step !== null);
  const slideValue = hasSlide ? (facts.lastPeriodMeasure ?? measure(time.measure)) : UNREACHED;
  const slide = slideAt(time, slideValue);
  const rate =
    (skipsSlide ? null : facts.rateOverride) ?? guaranteed(time, slide.rate, facts.lastDay);
  return {
    rules,
    facts,
    measure,
    ratioPay,
    slideValue,
    slide,
    rate,
    priced: {},
    totals: null,
    amounts: null,
    losers: null,
  };
}

// Priced as if no tier or step measured by a ratio were reached, so that nothing is circular.
function payInRatio(rules, facts) {
  const work = startWork(rules, facts, false);
  let pay = 0;
  for (const name of PAY_IN_RATIO[rules.ratioPay]) pay += amountOf(EARNINGS[name].lines(work));
  return pay;
}

export const measureIn = (rules, facts, measure) => startWork(rules, facts, true).measure(measure);

/** The earnings that lose under "whichever is higher". */
function losersIn(work) {
  const rivals = RIVALS_OF_SALES_PAY[work.rules.share.combine];
  if (rivals.length === 0) return rivals;
  const offerOf = (name) => amountOf((work.priced[name] = EARNINGS[name].lines(work)));
  return offerOf("salesPay") > sumOf(rivals, offerOf) ? rivals : ["salesPay"];
}

const paidFor = ({ amounts, losers }, name, line) =>
  amounts?.[line.key] ?? (losers.includes(name) ? 0 : line.amount);

/** Prices one rule, and returns what its lines come to. */
function enter(work, name, rule) {
  const lines = (work.priced[name] ??= rule.lines(work));
  if (work.amounts === null) return work.losers.includes(name) ? 0 : amountOf(lines);
  return work.amounts[name] ?? paidForAll(work, name, lines);
}

const paidForAll = (work, name, lines) => sumOf(lines, (line) => paidFor(work, name, line));

/**
 * Runs the tables over some facts. `amounts` puts a yen in place of the formula's, by a line's key
 * or a rule's name, and whatever comes after it in the tables follows from that.
 * @returns {import("./shapes.js").Work}
 */
export function price(rules, facts, amounts = null) {
  const work = startWork(rules, facts, true);
  const totals = (work.totals = { ...NO_TOTALS });
  work.amounts = amounts;
  work.losers = losersIn(work);

  for (let i = 0; i < EARNING_NAMES.length; i++) {
    const rule = EARNINGS[EARNING_NAMES[i]];
    const yen = rule.sign * enter(work, EARNING_NAMES[i], rule);
    totals[rule.total] += yen;
    totals.gross += yen;
  }
  for (let i = 0; i < DEDUCTION_NAMES.length; i++) {
    const rule = DEDUCTIONS[DEDUCTION_NAMES[i]];
    totals[rule.total] += enter(work, DEDUCTION_NAMES[i], rule);
  }
  totals.net = totals.gross - totals.deductionTotal - totals.withheld;
  totals.due = totals.net - totals.advances;
  return work;
}

/**
 * A rule's lines as they are paid, each with its `sign` and the `total` that it is part of. The
 * losing side of "whichever is higher" pays 0, and keeps what it `wouldPay`.
 */
export const linesOfRule = (work, name) =>
  work.priced[name].map((priced) => {
    const { sign, total } = RULES[name];
    const line = Object.assign({ sign, total }, priced);
    line.amount = paidFor(work, name, priced);
    if (work.losers.includes(name)) line.wouldPay = priced.amount;
    return line;
  });

export const linesOf = (work) => Object.keys(RULES).flatMap((name) => linesOfRule(work, name));
