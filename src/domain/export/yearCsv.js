import Papa from "papaparse";

// Papa's own pattern misses text with a line break, and Japanese Excel takes full-width signs too.
const FORMULA = /^[=+\-@\t\r＝＋－＠]/;

export function yearCsv({ categories, shops, total }, t) {
  const heading = (key) => t(`export.columns.${key}`);
  const figures = (row) => [
    row.gross,
    ...categories.map((name) => row.deductions.get(name) ?? 0),
    row.fines,
    row.charges,
    row.advances,
    row.actualWithheld,
    row.A,
    row.B,
    row.C,
    row.net,
  ];

  const rows = [
    [
      ...["shop", "row", "start", "end", "gross"].map(heading),
      ...categories,
      ...["fines", "charges", "advances", "actualWithheld", "A", "B", "C", "net"].map(heading),
    ],
    ...shops.flatMap(({ name, rows: periods, total: shopTotal }) => [
      ...periods.map((row) => [
        name,
        t("export.periodRow"),
        row.period.start,
        row.period.end,
        ...figures(row),
      ]),
      [name, t("export.shopTotal"), "", "", ...figures(shopTotal)],
    ]),
    ["", t("export.grandTotal"), "", "", ...figures(total)],
  ];
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse(rows, { newline: "\r\n", escapeFormulae: FORMULA })}\r\n`;
}
