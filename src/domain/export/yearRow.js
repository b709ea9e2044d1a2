import { groupBy, sumOf } from "../lists.js";
import { payLeaving } from "../pay/index.js";
import { paidInAll } from "../payday/account.js";
import { splitAround } from "../payday/instalments.js";
import { amountIn, comparePayslip } from "../payslip/compare.js";
import { refundsAmong } from "./refunds.js";

/** What the payslip's typed yen add to a row of her statement, or null where none are typed. */
function typedChange({ mine, theirs, parts }) {
  if (theirs !== null) return theirs - mine;
  const changes = parts.map(typedChange).filter((change) => change !== null);
  return changes.length > 0 ? sumOf(changes, (change) => change) : null;
}

const isTyped = (row) => typedChange(row) !== null;
const asHers = (row) => row.mine;
const asOnPayslip = (row) => row.mine + (typedChange(row) ?? 0);

/** The rows of what is taken off as `[fees by category, fines, charges]`, each at `yenOf`. */
function byKind(taken, categoryOf, yenOf) {
  const ofKind = (kind) => taken.filter((row) => row.line.kind === kind && yenOf(row) !== 0);
  const fees = groupBy(ofKind("deduction"), (row) => categoryOf(row.line));
  return [
    new Map([...fees].map(([name, rows]) => [name, sumOf(rows, yenOf)])),
    sumOf(ofKind("fine"), yenOf),
    sumOf(ofKind("charge"), yenOf),
  ];
}

const takenIn = ({ deductions }) =>
  deductions.filter(({ line }) => line?.total === "deductionTotal");

/** Her own calculation: gross less the fees, fines, charges and `statementTax` is `net`. */
function statementFigures({ statement, payslip }, comparison, categoryOf) {
  const [deductions, fines, charges] = byKind(takenIn(comparison), categoryOf, asHers);
  return {
    gross: statement.gross,
    deductions,
    fines,
    charges,
    advances: statement.advances,
    actualWithheld: payslip.actualWithheld,
    ...statement.estimates,
    statementTax: statement.withheld,
    net: statement.net,
  };
}

/**
 * The figures for the return, with each row at `yenOf(row)`, `more` yen of further pay, and
 * `refunded` yen off what only the payslip took.
 */
function usedFigures({ account }, comparison, categoryOf, yenOf, { more = 0, refunded = 0 } = {}) {
  const { earnings, gross, deductions, extraLines } = comparison;
  const extra = (kind) => sumOf(extraLines, (line) => (line.kind === kind ? line.yen : 0));
  const [extraPay, extraTaken] = [extra("earning"), extra("deduction") - refunded];
  const yenAt = (key) => yenOf(deductions.find((row) => row.key === key));
  const [usedDeductions, usedFines, usedCharges] = byKind(takenIn(comparison), categoryOf, yenOf);
  const typedPay = extraPay + sumOf(earnings, (row) => row.sign * (yenOf(row) - row.mine));
  const used = {
    payslipGross: gross.theirs,
    extraPay,
    extraTaken,
    income: (gross.theirs ?? gross.mine + typedPay) + more,
    usedDeductions,
    usedFines,
    usedCharges,
    taken: sumOf(takenIn(comparison), yenOf) + extraTaken,
    tax: yenAt("withheld"),
    usedAdvances: yenAt("advances"),
    carried: yenAt("carried") - account.carriedOn,
  };
  return { ...used, due: used.income - used.taken - used.tax - used.usedAdvances - used.carried };
}

/**
 * The payslip's figure wherever she typed one. For the rest, what those figures imply if that gives
 * exactly what she was handed, and otherwise her statement's.
 */
function asItHappened({ input, statement, account, payslip }, { deductions }, figuresAt) {
  const readings = [asOnPayslip, (row) => row.implied].map((yenOf) => {
    const { due } = figuresAt(yenOf);
    return { yenOf, due, ...splitAround(due, account, payslip.payments) };
  });
  const { yenOf, due, madeUp, forEarlier } =
    readings.find((it) => it.handed === it.due) ?? readings[0];

  // A shortfall that was made up counts once, with its tax, in the period that earned it.
  const { extraTaken } = figuresAt(yenOf);
  const gap = account.expected - due;
  const cameRight =
    account.balance === 0 && (account.state === "settled" || account.repays.length > 0);
  if (cameRight && gap !== 0) {
    const more = statement.gross - figuresAt(asHers).income;
    return figuresAt(asHers, { more, refunded: extraTaken });
  }

  const overcharges = [
    { row: null, yen: extraTaken },
    ...deductions.map((row) => ({
      row,
      yen: row.isShareOfPay ? row.difference : yenOf(row) - row.mine,
    })),
  ];
  const refunds = refundsAmong(overcharges, madeUp, gap);
  const refundOf = (row) => refunds.find((it) => it.row === row)?.yen ?? 0;
  const refunded = sumOf(refunds, ({ yen }) => yen);
  // A payslip lacks or holds such pay only as far as it differs from her statement.
  const asPay =
    gap > 0 ? Math.max(0, Math.min(madeUp, gap) - refunded) : -Math.min(forEarlier, -gap);
  const asPaid = asPay === 0 ? null : payLeaving(input, statement.due - asPay);
  const follows = (row) => (asPaid && row.isShareOfPay ? row.mine - amountIn(asPaid, row) : 0);
  return figuresAt((row) => yenOf(row) - refundOf(row) + follows(row), {
    more: asPaid ? statement.gross - asPaid.gross : 0,
    refunded: refundOf(null),
  });
}

/** Where the payslip gave each figure: in whole, `partly`, or null for not at all. */
function typedSources(comparison, { extraPay, extraTaken }) {
  const { earnings, gross, deductions } = comparison;
  const taken = takenIn(comparison);
  const partly = (rows, extraYen) => (rows.some(isTyped) || extraYen > 0 ? "partly" : null);
  return {
    income: gross.theirs === null ? partly(earnings, extraPay) : "payslip",
    taken: taken.length > 0 && taken.every(isTyped) ? "payslip" : partly(taken, extraTaken),
    tax: deductions.some((row) => row.key === "withheld" && isTyped(row)) ? "payslip" : null,
  };
}

/**
 * One period of the year. Its `income` less what was `taken`, `tax`, `usedAdvances` and `carried`
 * is `due`. That, plus the `difference` and less what is `notEntered`, is what she `received`.
 */
export function yearRowOf(view, categoryOf) {
  const { paid } = view.account;
  const comparison = comparePayslip(view);
  const mine = statementFigures(view, comparison, categoryOf);
  const figuresAt = (...args) => usedFigures(view, comparison, categoryOf, ...args);
  const typed = figuresAt(asOnPayslip);
  const used =
    paid !== null && comparison.isTyped ? asItHappened(view, comparison, figuresAt) : typed;
  const sources = typedSources(comparison, used);
  const { due } = used;
  // What a later payment made up belongs to the period that earned it.
  const received = paidInAll(view.account);
  const isMatched = received === due || paid === due;
  const sourceOf = (name) =>
    used[name] !== typed[name]
      ? "workedOut"
      : (sources[name] ?? (isMatched ? "matched" : "statement"));
  return {
    period: view.period,
    ...mine,
    ...used,
    received,
    difference: received === null ? null : received - due,
    notEntered: received === null ? due : null,
    incomeFrom: sourceOf("income"),
    takenFrom: sourceOf("taken"),
    taxFrom: sourceOf("tax"),
    periods: 1,
    periodsWithoutWithheld: mine.actualWithheld === null ? 1 : 0,
    periodsWithWithheld: mine.actualWithheld === null ? 0 : 1,
    confirmed: isMatched || (sources.income === "payslip" && sources.tax === "payslip") ? 1 : 0,
  };
}
