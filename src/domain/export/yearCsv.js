import Papa from "papaparse";
import { tidy } from "../input/numerals.js";

// Papa's own pattern misses text with a line break, and Japanese Excel takes full-width signs too.
const FORMULA = /^[=+\-@\t\r＝＋－＠]/;
// A spreadsheet would turn "007" into 7, and an address of "1-2-3" into a date.
const NUMBER_OR_DATE = /^\d[\d,.:/e%-]*$/;

const asText = (text) => (NUMBER_OR_DATE.test(tidy(text)) ? `'${text}` : text);

/** The columns of figures. Those up to `net` are her statement's, and the rest what happened. */
function figureColumns(categories, t) {
  const fixed = (...keys) =>
    keys.map((key) => ({ heading: t(`export.columns.${key}`), of: (row) => row[key] ?? null }));
  const sources = (...keys) =>
    keys.map((key) => ({
      ...fixed(key)[0],
      of: (row) => (row[key] ? t(`export.sources.${row[key]}`) : null),
    }));
  const fees = (key, headingOf) =>
    categories.map((name) => ({
      heading: headingOf(name),
      isHers: true,
      of: (row) => row[key].get(name) ?? 0,
    }));
  return [
    ...fixed("gross"),
    ...fees("deductions", (name) => name),
    ...fixed("fines", "charges", "advances", "actualWithheld", "A", "B", "C", "net"),
    ...fixed("statementTax", "payslipGross", "extraPay", "income"),
    ...fees("usedDeductions", (name) => name + t("export.usedMark")),
    ...fixed("usedFines", "usedCharges", "extraTaken", "tax", "usedAdvances", "carried", "due"),
    ...fixed("difference", "notEntered", "received"),
    ...sources("incomeFrom", "takenFrom", "taxFrom"),
    ...fixed("periods", "confirmed", "periodsWithWithheld"),
  ];
}

/** A fee of hers that is named like another column gives way to it. */
function uniqueHeadings(columns, t) {
  const taken = new Set(columns.filter((it) => !it.isHers).map((it) => tidy(it.heading)));
  return columns.map(({ heading, isHers }) => {
    if (!isHers) return heading;
    let name = heading;
    while (taken.has(tidy(name))) name += t("export.feeMark");
    taken.add(tidy(name));
    return asText(name);
  });
}

export function yearCsv({ categories, payers, total }, t) {
  const labels = (...keys) => keys.map((key) => ({ heading: t(`export.columns.${key}`) }));
  const figures = figureColumns(categories, t);
  const columns = [...labels("shop", "row", "start", "end"), ...figures, ...labels("address")];
  const line = ({ name, address }, kind, row) => [
    asText(name),
    t(`export.${kind}`),
    row.period?.start ?? "",
    row.period?.end ?? "",
    ...figures.map((column) => column.of(row)),
    asText(address),
  ];

  const rows = [
    uniqueHeadings(columns, t),
    ...payers.flatMap((payer) => [
      ...payer.rows.map((row) => line(payer, "periodRow", row)),
      line(payer, "shopTotal", payer.total),
    ]),
    line({ name: "", address: "" }, "grandTotal", total),
  ];
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse(rows, { newline: "\r\n", escapeFormulae: FORMULA })}\r\n`;
}
