import { sumOf } from "../lists.js";
import { repricer } from "../pay/index.js";
import { paidInAll } from "../payday/account.js";
import { splitAround } from "../payday/instalments.js";
import { boxesOf, figuresOf, rowsOf, withParts } from "./rows.js";
import { theirPayOf } from "./theirPay.js";

export function amountIn(pay, { key, mine, isTotal }, typed = {}) {
  if (isTotal) return pay[key];
  return pay.lines.find((line) => line.key === key)?.amount ?? typed[key] ?? mine;
}

/**
 * A row with the payslip's side. What its yen moves by is its own `difference` if she typed
 * something on it that differs, and otherwise a `knockOn` from other rows. Tax and percentages of
 * pay can be both: only what the payslip's own pay doesn't account for is their difference.
 */
function compareRow(row, context) {
  const { typed, their, unexplained, grossGap } = context;
  const parts = row.parts.map((part) => compareRow(part, context));
  const quantities = row.quantities.map((each) => ({ ...each, theirs: typed[each.key] ?? null }));
  const moved = quantities.filter(({ mine, theirs }) => theirs !== null && theirs !== mine);
  const theirs = row.mine === null ? null : (typed[row.key] ?? null);
  const priced = row.mine === null ? null : amountIn(their.pay, row, typed);
  const change = row.mine === null ? 0 : priced - row.mine - sumOf(parts, (it) => it.difference);

  let difference = theirs !== null || moved.length > 0 ? change : 0;
  if (row.isShareOfPay && difference !== 0) {
    // The shop's gross may hold an error that she hasn't found yet, which is no fault of its tax.
    const gaps = [...new Set([0, grossGap, unexplained ?? 0])];
    const fair = gaps.map((gap) => amountIn(their.without(row.key, gap), row, typed));
    difference = fair.includes(theirs) ? 0 : theirs - fair[grossGap === 0 ? 0 : 1];
  }

  return {
    ...row,
    parts,
    quantities,
    theirs,
    priced,
    // What the payslip would show here, going by all else that she typed.
    implied:
      theirs === null && row.isShareOfPay && grossGap !== 0
        ? amountIn(their.without(row.key, grossGap), row)
        : priced,
    difference,
    knockOn: change - difference,
    differs: difference !== 0 || moved.length > 0,
    isEstimate: theirs === null && their.uncertain.includes(row.key),
  };
}

const NO_GAPS = { paidGap: 0, madeUp: 0, forEarlier: 0 };

/** What lies between the amount that the payslip's lines give, `due`, and the one `compared`. */
function gapsAfter(due, bottomLine = null, account, payments) {
  const { paid, carriedOn } = account;
  // A shop hands over no negative amount, so there the payslip's own figure is the one to check.
  if (paid === null || (paid === 0 && (bottomLine < 0 || carriedOn > 0))) {
    // Nor do all shops print one.
    const compared = bottomLine === 0 && due < 0 ? due : bottomLine;
    return { ...NO_GAPS, compared, unexplained: compared === null ? null : compared - due };
  }
  const { handed, ...moved } = splitAround(bottomLine ?? due, account, payments);
  const target = bottomLine ?? handed;
  return {
    ...moved,
    compared: paidInAll(account),
    paidGap: handed - target,
    unexplained: target - due,
  };
}

/** The payslip with each extra line on the row of an untyped entry of hers for the same yen. */
function withLinesOnEntries(payslip, rows) {
  const figures = { ...payslip.figures };
  const extraLines = payslip.extraLines.filter(({ kind, yen }) => {
    const twin = withParts(kind === "earning" ? rows.earnings : rows.deductions).find(
      (row) => row.line?.entryId && row.mine === yen && !(row.key in figures),
    );
    if (twin) figures[twin.key] = yen;
    return !twin;
  });
  return extraLines.length < payslip.extraLines.length ? { ...payslip, figures, extraLines } : null;
}

/** Counts a view's period once, for comparing many payslips with it while she types. */
export function comparer(view) {
  const { input, statement } = view;
  const rows = rowsOf(view);
  const keys = boxesOf(rows).map(({ key }) => key);
  // Most periods have no payslip typed, and need no second pricing.
  let reprice = null;
  const hers = { statement, reprice: (changes) => (reprice ??= repricer(input))(changes) };

  function compare(payslip, account) {
    const figures = figuresOf(payslip);
    // A figure for a line that has since gone from her statement is left aside.
    const typed = Object.fromEntries(
      keys.filter((key) => key in figures).map((key) => [key, figures[key]]),
    );
    const dueBy = ({ due }) => due - (typed.carried ?? account.carried);
    const gapsOf = (pay) => gapsAfter(dueBy(pay), typed.paid, account, view.payslip.payments);

    const isTyped = Object.keys(typed).length + payslip.extraLines.length > 0;
    const their = isTyped
      ? theirPayOf(hers, typed, payslip.extraLines, (pay) => gapsOf(pay).unexplained === 0)
      : { pay: statement, uncertain: [] };
    const grossGap = (typed.gross ?? their.pay.gross) - their.pay.gross;
    const { compared, ...gaps } = gapsOf(their.pay);
    const context = { typed, their, unexplained: gaps.unexplained, grossGap };
    const earnings = rows.earnings.map((row) => compareRow(row, context));
    const deductions = rows.deductions.map((row) => compareRow(row, context));
    const all = [...earnings, ...deductions];
    const checked = (row, priced) => ({ ...row, theirs: typed[row.key] ?? null, priced });
    const statutoryTax = () => their.without("withheld", grossGap).statutoryTax;

    return {
      isTyped,
      earnings,
      deductions,
      gross: { ...checked(rows.gross, their.pay.gross), gap: grossGap },
      bottomLine: checked(rows.bottomLine, dueBy(their.pay)),

      // These add up to `difference`: each row's by its sign, and each extra line's by its kind.
      differing: withParts(all).filter((row) => row.differs),
      extraLines: payslip.extraLines,
      knockOn: sumOf(all, (row) => row.sign * row.knockOn),
      ...gaps,

      difference: compared === null ? null : compared - rows.bottomLine.mine,
      aboveStatutory: "withheld" in typed ? Math.max(0, typed.withheld - statutoryTax()) : 0,
    };
  }

  return (payslip, account) => {
    const asTyped = compare(payslip, account);
    // She may since have logged a charge or a bonus that the payslip showed her.
    const merged = asTyped.unexplained && withLinesOnEntries(payslip, rows);
    const asMerged = merged && compare(merged, account);
    return asMerged?.unexplained === 0 ? asMerged : asTyped;
  };
}

/** Sets a period's saved payslip beside her statement. */
export const comparePayslip = (view) => comparer(view)(view.payslip, view.account);

/**
 * What the difference is made of, as `{ kind, yen }` with each yen's effect on the amount paid.
 * Once there is an amount to compare, they add up to the whole difference.
 */
export function findingsOf(comparison) {
  const { earnings, deductions, differing, extraLines, knockOn } = comparison;
  const { paidGap, madeUp, forEarlier, unexplained } = comparison;
  const following = [...earnings, ...deductions].filter((row) => row.knockOn !== 0);
  return [
    ...differing.map((row) => ({ kind: "row", row, yen: row.sign * row.difference + 0 })),
    ...extraLines.map((line) => ({
      kind: "extra",
      line,
      yen: line.kind === "earning" ? line.yen : 0 - line.yen,
    })),
    knockOn !== 0 && { kind: "knockOn", rows: following, yen: knockOn },
    paidGap !== 0 && { kind: "paidGap", yen: paidGap },
    madeUp !== 0 && { kind: "madeUp", yen: madeUp },
    forEarlier !== 0 && { kind: "forEarlier", yen: -forEarlier },
    unexplained !== null && { kind: "unexplained", yen: unexplained },
  ].filter(Boolean);
}
