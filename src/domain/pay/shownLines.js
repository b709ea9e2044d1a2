import { sumOf } from "../lists.js";

const MOST_ADVANCE_ROWS = 2;

/** A back, fee or rule that did nothing this period would only be noise. */
function saysSomething(line, lines) {
  if (line.amount !== 0 || line.wouldPay > 0 || line.entryId) return true;
  if (line.kind === "back") return line.points > 0 && line.count > 0;
  if (line.kind === "time") {
    return line.quantity > 0 || !lines.some((it) => it.total === line.total && it.quantity > 0);
  }
  return line.charged ? line.count !== 0 : line.kind === "share" || line.kind === "withholding";
}

/** The lines worth a row. Many advances are one line, of kind `advances`, with each as a record. */
export function linesToShow({ lines }) {
  const shown = lines.filter((line) => saysSomething(line, lines));
  const advances = shown.filter((line) => line.kind === "advance");
  if (advances.length <= MOST_ADVANCE_ROWS) return shown;

  const { sign, total } = advances[0];
  const folded = {
    kind: "advances",
    key: "advances",
    sign,
    total,
    count: advances.length,
    amount: sumOf(advances, (line) => line.amount),
    records: advances.flatMap((line) => line.records),
  };
  return shown.flatMap((line) =>
    line === advances[0] ? folded : advances.includes(line) ? [] : line,
  );
}
