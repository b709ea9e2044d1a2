import { repricer } from "./reprice.js";

export function verdictOf(due, actualPaid) {
  if (actualPaid === null) return { status: "unchecked", difference: 0 };
  const difference = actualPaid - due;
  return { status: difference === 0 ? "matched" : difference < 0 ? "short" : "over", difference };
}

function rowsOf(statement) {
  const linesOf = (...kinds) => statement.lines.filter((line) => kinds.includes(line.kind));
  const lineRows = (kinds, unit, figure) =>
    linesOf(...kinds).map((line) => ({ key: line.key, unit, mine: line[figure], line }));
  return [
    statement.paidBy === "day"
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

export function comparePayslip(input, statement, payslip) {
  const typed = { ...payslip.figures, withheld: payslip.actualWithheld };
  const rows = rowsOf(statement).map((row) => {
    const theirs = typed[row.key] ?? null;
    return { ...row, theirs, difference: theirs === null ? null : theirs - row.mine };
  });
  const backs = statement.lines.filter((line) => line.kind === "back");
  const { due, withheld, statutoryTax } = repricer(input)({
    minutes: typed.hours,
    days: typed.days,
    rate: typed.rate,
    sales: typed.sales,
    counts: Object.fromEntries(backs.map(({ backId, key }) => [backId, typed[key]])),
    amounts: { ...typed, ...Object.fromEntries(backs.map(({ key }) => [key, null])) },
    extraLines: payslip.extraLines,
  });
  return {
    rows,
    explained: due - statement.due,
    unexplained: payslip.actualPaid === null ? null : payslip.actualPaid - due,
    aboveStatutory: Math.max(0, withheld - statutoryTax),
  };
}
