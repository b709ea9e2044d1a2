import { extraLineTitle, formatFigure, quantityNames, rowTitle } from "./comparisonWords";
import { formatYen, joinParts } from "./format";
import { statementRows } from "./statementRows";

const hasFigures = (row) =>
  row.mine > 0 || row.theirs > 0 || row.differs || row.quantities.some((it) => it.theirs > 0);

// A rate or sales would pass for the row's amount without its name.
function quantityText(quantity, row, side) {
  const figure = formatFigure(quantity.unit, quantity[side], row);
  return quantity.unit === "yen" ? `${quantityNames(quantity, row).short} ${figure}` : figure;
}

const quantities = (row, side) =>
  joinParts(row.quantities.map((it) => it[side] !== null && quantityText(it, row, side)));

const signed = (sign, yen) => (yen === null ? "" : formatYen(sign * yen));

/** Her statement beside the payslip, as `{ style, texts: [title, working, mine, theirs] }`. */
export function sideBySide(statement, { earnings, deductions, gross, extraLines, bottomLine }) {
  const worded = statementRows(statement);
  const wordedOf = (row) =>
    worded.filter(({ line }) => (row.line ? line?.key === row.line.key : line?.total === row.key));
  function wordsOf(row) {
    // A total's working is in its parts: its hours at the one rate wouldn't give it.
    if (row.parts.length > 0) return [rowTitle(row), ""];
    const [{ title = rowTitle(row), formula, note } = {}] = wordedOf(row);
    return [title, joinParts([formula, note]) || quantities(row, "mine")];
  }
  const pair = (row, style = "") => ({
    style,
    texts: [
      ...wordsOf(row),
      signed(row.sign, row.mine),
      joinParts([quantities(row, "theirs"), signed(row.sign, row.theirs)]),
    ],
  });
  const pairs = (rows, kind, sign) => [
    ...rows
      .filter((row) => hasFigures(row) || wordedOf(row).some(({ note }) => note))
      .flatMap((row) => [pair(row), ...row.parts.map((part) => pair(part, "part"))]),
    ...extraLines
      .filter((line) => line.kind === kind)
      .map((line) => ({
        style: "",
        texts: [extraLineTitle(line), "", "", signed(sign, line.yen)],
      })),
  ];
  return [
    ...worded
      .filter(({ isRate }) => isRate)
      .map(({ title, formula, note, amount }) => ({
        style: "",
        texts: [title, joinParts([formatYen(amount), formula, note]), "", ""],
      })),
    ...pairs(earnings, "earning", 1),
    pair(gross, "total"),
    ...pairs(deductions, "deduction", -1),
    pair(bottomLine, "total"),
  ];
}
