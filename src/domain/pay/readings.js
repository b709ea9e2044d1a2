import { sumOf } from "../lists.js";

// What one day or one record comes to, read from a statement's shares.

export const grossOn = ({ days }, date) => days.find((day) => day.date === date)?.gross ?? 0;

/**
 * A business date's part of a statement: its share of each line that it is behind, and of the
 * totals. The nights of a period add up to its statement.
 */
export function nightIn(statement, date) {
  const lines = statement.lines.flatMap((line) => {
    const records = line.records.filter((record) => record.date === date);
    if (records.length === 0) return [];
    return { line, records, amount: sumOf(records, (record) => record.amount) };
  });
  const totalOf = (name) => sumOf(lines, ({ line, amount }) => (line.total === name ? amount : 0));
  return {
    lines,
    gross: grossOn(statement, date),
    deductionTotal: totalOf("deductionTotal"),
    withheld: totalOf("withheld"),
    advances: totalOf("advances"),
    due: sumOf(lines, ({ line, amount }) => line.sign * amount),
  };
}

/** The yen of backs that each visit earned, by its id. */
export function backsEarned({ lines }) {
  const earned = {};
  for (const { kind, records } of lines) {
    if (kind !== "back") continue;
    for (const { type, id, amount } of records) {
      if (type === "visit") earned[id] = (earned[id] ?? 0) + amount;
    }
  }
  return earned;
}

export const entryAmount = ({ lines }, entryId) =>
  lines.find((line) => line.entryId === entryId)?.amount ?? 0;
