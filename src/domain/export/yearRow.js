import { groupBy, sumOf } from "../lists.js";
import { comparePayslip } from "../payslip/index.js";

/** What the payslip's typed yen add to a row of her statement, or null where none are typed. */
function typedChange({ mine, theirs, parts }) {
  if (theirs !== null) return theirs - mine;
  const changes = parts.map(typedChange).filter((change) => change !== null);
  return changes.length > 0 ? sumOf(changes, (change) => change) : null;
}

const isTyped = (row) => typedChange(row) !== null;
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
  const [deductions, fines, charges] = byKind(takenIn(comparison), categoryOf, (row) => row.mine);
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

/** The payslip's figure wherever she typed one, and otherwise her statement's. */
function usedFigures({ account }, comparison, categoryOf) {
  const { earnings, gross, deductions, extraLines } = comparison;
  const extra = (kind) => sumOf(extraLines, (line) => (line.kind === kind ? line.yen : 0));
  const [extraPay, extraTaken] = [extra("earning"), extra("deduction")];
  const rowAt = (key) => deductions.find((row) => row.key === key);
  const taken = takenIn(comparison);
  const [usedDeductions, usedFines, usedCharges] = byKind(taken, categoryOf, asOnPayslip);
  const typedPay = extraPay + sumOf(earnings, (row) => row.sign * (typedChange(row) ?? 0));
  const partly = (rows, extraYen) => (rows.some(isTyped) || extraYen > 0 ? "partly" : null);
  return {
    payslipGross: gross.theirs,
    extraPay,
    extraTaken,
    income: gross.theirs ?? gross.mine + typedPay,
    usedDeductions,
    usedFines,
    usedCharges,
    taken: sumOf(taken, asOnPayslip) + extraTaken,
    tax: asOnPayslip(rowAt("withheld")),
    usedAdvances: asOnPayslip(rowAt("advances")),
    carried: asOnPayslip(rowAt("carried")) - account.carriedOn,
    sources: {
      income: gross.theirs === null ? partly(earnings, extraPay) : "payslip",
      taken: taken.length > 0 && taken.every(isTyped) ? "payslip" : partly(taken, extraTaken),
      tax: isTyped(rowAt("withheld")) ? "payslip" : null,
    },
  };
}

/**
 * One period of the year. Its `income` less what was `taken`, `tax`, `usedAdvances` and `carried`
 * is `due`. That, plus the `difference` and less what is `notEntered`, is what she `received`.
 */
export function yearRowOf(view, categoryOf) {
  const { paid, repaid } = view.account;
  const comparison = comparePayslip(view);
  const mine = statementFigures(view, comparison, categoryOf);
  const { sources, ...used } = usedFigures(view, comparison, categoryOf);
  const due = used.income - used.taken - used.tax - used.usedAdvances - used.carried;
  // What a later payment made up belongs to the period that earned it.
  const received = paid === null ? null : paid + repaid;
  const isMatched = received === due || paid === due;
  const sourceOf = (name) => sources[name] ?? (isMatched ? "matched" : "statement");
  return {
    period: view.period,
    ...mine,
    ...used,
    due,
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
