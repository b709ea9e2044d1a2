import { sumOf } from "../lists.js";
import { factsOf } from "./facts.js";
import { priceDeduction, priceEarnings, settle } from "./price.js";
import { rulesOf } from "./rules.js";
import { withCount } from "./tally.js";
import { timesheetOf } from "./timesheet.js";
import { USUAL_WITHHOLDING, withheldFrom } from "./withholding.js";

export function verdictOf(due, actualPaid) {
  if (actualPaid === null) return { status: "unchecked", difference: 0 };
  const difference = actualPaid - due;
  return { status: difference === 0 ? "matched" : difference < 0 ? "short" : "over", difference };
}

function rowsOf(rules, statement) {
  const linesOf = (...kinds) => statement.lines.filter((line) => kinds.includes(line.kind));
  const lineRows = (kinds, unit, figure) =>
    linesOf(...kinds).map((line) => ({ key: line.key, unit, mine: line[figure], line }));
  return [
    rules.time.paidBy === "day"
      ? { key: "days", unit: "count", mine: statement.daysWorked }
      : { key: "hours", unit: "minutes", mine: statement.paidMinutes },
    { key: "rate", unit: "yen", mine: statement.rate },
    { key: "sales", unit: "yen", mine: statement.sales },
    ...lineRows(["back"], "count", "count"),
    { key: "gross", unit: "yen", mine: statement.gross },
    ...lineRows(["deduction", "fine", "charge"], "yen", "amount"),
    { key: "withheld", unit: "yen", mine: statement.withheld },
    { key: "advances", unit: "yen", mine: statement.advances },
  ];
}

/** Her facts, with each figure that the payslip gives in place of her own. */
function factsAsTyped(rules, facts, [timeRow], typed) {
  let tally = { ...facts.tally, sales: typed.sales ?? facts.tally.sales };
  for (const { id, slot } of rules.backs) {
    tally = withCount(tally, slot, typed[`back:${id}`] ?? tally.counts[slot]);
  }
  const moreTime = (typed[timeRow.key] ?? timeRow.mine) - timeRow.mine;
  return {
    ...facts,
    tally,
    sheet: timesheetOf(facts.nights, rules.time, moreTime),
    rateOverride: typed.rate ?? null,
    advances: typed.advances ?? facts.advances,
  };
}

/**
 * Sets a payslip's figures beside hers. `unexplained` is what is left of the difference once pay
 * is worked out again from the payslip's figures, so a knock-on change is never counted twice.
 */
export function comparePayslip(input, statement, payslip) {
  const rules = rulesOf(input.terms);
  const typed = { ...payslip.figures, withheld: payslip.actualWithheld };
  const rows = rowsOf(rules, statement).map((row) => {
    const theirs = typed[row.key] ?? null;
    return { ...row, theirs, difference: theirs === null ? null : theirs - row.mine };
  });

  const facts = factsAsTyped(rules, factsOf(rules, input), rows, typed);
  const extra = (kind) => sumOf(payslip.extraLines, (line) => (line.kind === kind ? line.yen : 0));
  const gross = typed.gross ?? priceEarnings(rules, facts).gross + extra("earning");
  const deducted =
    extra("deduction") +
    sumOf(
      rules.deductions,
      (it) => typed[`deduction:${it.id}`] ?? priceDeduction(it, facts, gross),
    ) +
    sumOf(
      facts.entries.filter(({ kind }) => kind === "fine" || kind === "charge"),
      (entry) => typed[`entry:${entry.id}`] ?? entry.yen,
    );
  const settled = settle(facts, gross, deducted, rules.withholding);
  const withheld = typed.withheld ?? settled.withheld;
  const due = settled.due + settled.withheld - withheld;

  return {
    rows,
    explained: due - statement.due,
    unexplained: payslip.actualPaid === null ? null : payslip.actualPaid - due,
    aboveStatutory: Math.max(0, withheld - withheldFrom(gross, facts, USUAL_WITHHOLDING.C)),
  };
}
