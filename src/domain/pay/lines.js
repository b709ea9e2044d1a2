import { backPayFor, backYenAt, priceDeduction, sharePayFor, timesCharged } from "./price.js";
import { timePayFor } from "./timesheet.js";
import { allowanceOf } from "./withholding.js";

// Every line has a `kind`, a `key` that is unique in its statement, an `amount`, the figures that
// produced it, and `shiftIds`, `visitIds` or `entryIds`. Under "whichever is higher" the losing
// side has an amount of 0 and keeps what it would have paid in `outdone`.

const unlessOutdone = (amount, isOutdone) =>
  isOutdone ? { amount: 0, outdone: amount } : { amount };

function timeLines(facts, earnings) {
  const lines = facts.sheet.at(earnings.rate).lines.map((line) => ({
    kind: line.kind,
    key: line.key,
    unit: line.unit,
    quantity: line.quantity,
    rate: line.rate,
    roundedOffMinutes: line.roundedOff,
    roundedOffYen: timePayFor(line, line.roundedOff),
    shiftIds: line.parts.map((part) => part.night.id),
    ...unlessOutdone(line.amount, earnings.outdone === "time"),
  }));
  const order = (line) => (line.kind === "standby" ? 2 : line.rate === earnings.rate ? 0 : 1);
  return lines.sort((a, b) => order(a) - order(b) || b.rate - a.rate);
}

function shareLines({ share }, { tally: { sales } }, earnings, trail) {
  if (share.tiers.length === 0) return [];
  const { threshold } = share;
  const rateBp = earnings.shareRateBp;
  const pay = unlessOutdone(sharePayFor(sales, threshold, rateBp), earnings.outdone === "share");
  return [{ kind: "share", key: "share", sales, threshold, rateBp, visitIds: trail.sales, ...pay }];
}

const backLines = (rules, { tally }, trail) =>
  rules.backs.map((back) => {
    const { id, label, rateBp, points, slot } = back;
    const count = tally.counts[slot];
    const yen = backYenAt(back, count);
    const base = tally.amounts[slot];
    return {
      kind: "back",
      key: `back:${id}`,
      backId: id,
      label,
      count,
      yen,
      base,
      rateBp,
      points,
      amount: backPayFor(count, yen, base, rateBp),
      visitIds: trail.backs[slot],
    };
  });

const deductionLines = (rules, facts, gross) =>
  rules.deductions.map((deduction) => ({
    kind: "deduction",
    key: `deduction:${deduction.id}`,
    deductionId: deduction.id,
    label: deduction.label,
    charged: deduction.kind,
    ...(deduction.kind === "percentOfGross"
      ? { base: gross, rateBp: deduction.rateBp ?? 0 }
      : { count: timesCharged(deduction, facts), yen: deduction.yen ?? 0 }),
    amount: priceDeduction(deduction, facts, gross),
    shiftIds: facts.uses.get(deduction.id)?.shiftIds ?? facts.nights.map((night) => night.id),
  }));

const entryLines = (facts, ...kinds) =>
  facts.entries
    .filter((entry) => kinds.includes(entry.kind))
    .map(({ id, kind, label, date, yen }) => ({
      kind,
      key: `entry:${id}`,
      label,
      date,
      amount: yen,
      entryIds: [id],
    }));

const withholdingLine = ({ withholding }, facts, gross, withheld) => ({
  kind: "withholding",
  key: "withholding",
  ...withholding,
  base: gross,
  allowance: allowanceOf(withholding.method, facts),
  amount: withheld,
  shiftIds: facts.nights.map((night) => night.id),
});

export const linesOf = (rules, facts, earnings, withheld, trail) => [
  ...timeLines(facts, earnings),
  ...shareLines(rules, facts, earnings, trail),
  ...backLines(rules, facts, trail),
  ...entryLines(facts, "bonus"),
  ...deductionLines(rules, facts, earnings.gross),
  ...entryLines(facts, "fine", "charge"),
  withholdingLine(rules, facts, earnings.gross, withheld),
  ...entryLines(facts, "advance"),
];
