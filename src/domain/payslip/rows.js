import { groupBy } from "../lists.js";

// A row is one line of her statement as a payslip would show it. `mine` is her yen for it, or null
// for a row with quantities only. Its `key`, and that of each of its `quantities`, is where the
// payslip's figure is kept: the keys of `readPayslip` where it has one, and otherwise the line's.

const quantity = (key, unit, mine) => ({ key, unit, mine });

const rowOf = (key, more) => ({
  key,
  unit: "yen",
  line: null,
  sign: 1,
  mine: null,
  quantities: [],
  parts: [],
  isUsed: true,
  ...more,
});

export const quantityKeyOf = (line) => `quantity:${line.key}`;

const TIME_UNITS = { minute: "minutes", day: "days" };

function quantitiesOf(line) {
  if (line.kind === "back") return [quantity(`count:${line.backId}`, "count", line.count)];
  const unit = TIME_UNITS[line.unit];
  return unit ? [quantity(quantityKeyOf(line), unit, line.quantity)] : [];
}

const lineRow = (line) =>
  rowOf(line.key, {
    line,
    sign: line.sign,
    mine: line.amount,
    quantities: quantitiesOf(line),
    isShareOfPay: line.charged === "percentOfGross" || (line.of === "pay" && line.rateBp > 0),
  });

/** One of the statement's totals, with a part for each of its lines if it has several. */
const totalRow = (key, statement, lines, more) =>
  rowOf(key, {
    isTotal: true,
    mine: statement[key],
    parts: lines.length > 1 ? lines.map(lineRow) : [],
    ...more,
  });

function timeRows(statement, lines) {
  const { paidBy, rate, paidMinutes, daysWorked } = statement;
  const minutes = quantity("minutes", "minutes", paidMinutes);
  const days = quantity("days", "days", daysWorked);
  const paidFor = { hour: [minutes], day: [days], period: [] }[paidBy];
  const hasTimePay = rate > 0 || statement.timePay > 0;
  return [
    ...[days, minutes]
      .filter((each) => !paidFor.includes(each))
      .map((each) => rowOf(each.key, { quantities: [each], isUsed: each === days })),
    totalRow("timePay", statement, lines, {
      paidBy,
      quantities: [...paidFor, quantity("rate", "yen", rate)],
      isUsed: hasTimePay,
    }),
  ];
}

function salesRow(statement, [line]) {
  const quantities = [quantity("sales", "yen", statement.sales)];
  return line
    ? [totalRow("salesPay", statement, [], { line, quantities })]
    : [
        rowOf("sales", { quantities, isUsed: statement.sales > 0 }),
        totalRow("salesPay", statement, [], { isUsed: false }),
      ];
}

function backRow(line, { backs = [] }) {
  const { tiers = [], prices = [] } = backs.find(({ id }) => id === line.backId);
  const pays = line.amount + line.yen + line.rateBp + tiers.length + prices.length > 0;
  return { ...lineRow(line), isUsed: pays || line.count * line.points > 0 };
}

/** A view's rows, above and below gross. A row that her shop has no use for isn't `isUsed`. */
export function rowsOf({ input, statement, account }) {
  const byTotal = groupBy(statement.lines, (line) => line.total);
  const linesOf = (...totals) => totals.flatMap((total) => byTotal.get(total) ?? []);
  const carried = account.carried;
  const due = statement.due - carried;
  return {
    earnings: [
      ...timeRows(statement, linesOf("timePay")),
      ...salesRow(statement, linesOf("salesPay")),
      ...linesOf("backPay").map((line) => backRow(line, input.terms)),
      ...linesOf("adjustmentPay", "bonusPay").map(lineRow),
    ],
    gross: rowOf("gross", { mine: statement.gross }),
    deductions: [
      ...linesOf("deductionTotal").map(lineRow),
      totalRow("withheld", statement, [], { sign: -1, isShareOfPay: true }),
      totalRow("advances", statement, linesOf("advances"), { sign: -1 }),
      rowOf("carried", { sign: -1, mine: carried, isUsed: carried > 0 }),
    ],
    // Her field for the amount paid stands for it, but can't hold a negative one.
    bottomLine: rowOf("paid", { mine: due, unit: "signedYen", isUsed: due < 0 }),
  };
}

export const withParts = (rows) => rows.flatMap((row) => [row, ...row.parts]);

export const everyRow = ({ earnings, gross, deductions, bottomLine }) =>
  withParts([...earnings, gross, ...deductions, bottomLine]);

/** Every figure that a payslip can give for these rows, as `{ key, unit }`. */
export const boxesOf = (rows) =>
  everyRow(rows).flatMap(({ key, unit, mine, quantities }) =>
    mine === null ? quantities : [...quantities, { key, unit }],
  );

/** A record's figures by key. Its tax has a column of its own. */
export const figuresOf = ({ figures, actualWithheld }) =>
  actualWithheld === null ? figures : { ...figures, withheld: actualWithheld };
