import { tidy } from "../input/numerals.js";
import { sumOf } from "../lists.js";

const COLUMNS = ["gross", "fines", "charges", "advances", "A", "B", "C", "net"];

/** The same fee typed in another width or case is one category, spelt as she first typed it. */
function categoryNamer() {
  const names = new Map();
  return ({ label }) => {
    const key = tidy(label);
    if (!names.has(key)) names.set(key, label);
    return names.get(key);
  };
}

function rowOf({ period, statement, payslip }, categoryOf) {
  const totalOf = (kind) =>
    sumOf(statement.lines, (line) => (line.kind === kind ? line.amount : 0));
  const deductions = new Map();
  for (const line of statement.lines) {
    if (line.kind !== "deduction" || line.amount === 0) continue;
    const category = categoryOf(line);
    deductions.set(category, (deductions.get(category) ?? 0) + line.amount);
  }
  return {
    period,
    gross: statement.gross,
    deductions,
    fines: totalOf("fine"),
    charges: totalOf("charge"),
    advances: statement.advances,
    actualWithheld: payslip.actualWithheld,
    ...statement.estimates,
    net: statement.net,
  };
}

function totalOfRows(rows, categories) {
  const entered = rows.filter((row) => row.actualWithheld !== null);
  return {
    ...Object.fromEntries(COLUMNS.map((column) => [column, sumOf(rows, (row) => row[column])])),
    deductions: new Map(
      categories.map((name) => [name, sumOf(rows, (row) => row.deductions.get(name) ?? 0)]),
    ),
    actualWithheld: entered.length > 0 ? sumOf(entered, (row) => row.actualWithheld) : null,
    periods: rows.length,
    periodsWithoutWithheld: rows.length - entered.length,
  };
}

/** A year's statements, by shop, as rows and totals. Every figure is read from a statement. */
export function summariseYear(year, shops) {
  const categoryOf = categoryNamer();
  const byShop = shops.map(({ name, periods }) => ({
    name,
    rows: periods.map((each) => rowOf(each, categoryOf)),
  }));
  const rows = byShop.flatMap((shop) => shop.rows);
  const categories = [...new Set(rows.flatMap((row) => [...row.deductions.keys()]))];
  return {
    year,
    categories,
    shops: byShop.map((shop) => ({ ...shop, total: totalOfRows(shop.rows, categories) })),
    total: totalOfRows(rows, categories),
  };
}
