import { tidy } from "../input/numerals.js";
import { groupBy, sumOf } from "../lists.js";
import { versionAt } from "../shop/versions.js";
import { yearRowOf } from "./yearRow.js";

const SUMMED = [
  ...["gross", "fines", "charges", "advances", "A", "B", "C", "statementTax", "net"],
  ...["extraPay", "extraTaken", "income", "usedFines", "usedCharges", "taken", "tax"],
  ...["usedAdvances", "carried", "due"],
  ...["periods", "periodsWithWithheld", "periodsWithoutWithheld", "confirmed"],
];
// Blank where no period has one, since "not entered" isn't 0.
const SUMMED_WHERE_GIVEN = [
  "actualWithheld",
  "payslipGross",
  "received",
  "difference",
  "notEntered",
];

/** The same fee typed in another width or case is one category, spelt as she first typed it. */
function categoryNamer() {
  const names = new Map();
  return ({ label }) => {
    const key = tidy(label);
    if (!names.has(key)) names.set(key, label);
    return names.get(key);
  };
}

function totalOfRows(rows, categories) {
  const sum = (column) => sumOf(rows, (row) => row[column] ?? 0);
  const sumIfAny = (column) => (rows.some((row) => row[column] !== null) ? sum(column) : null);
  const byCategory = (fees) =>
    new Map(categories.map((name) => [name, sumOf(rows, (row) => row[fees].get(name) ?? 0)]));
  return {
    ...Object.fromEntries(SUMMED.map((column) => [column, sum(column)])),
    ...Object.fromEntries(SUMMED_WHERE_GIVEN.map((column) => [column, sumIfAny(column)])),
    deductions: byCategory("deductions"),
    usedDeductions: byCategory("usedDeductions"),
  };
}

/** Who paid a period. An address that she only typed later is still that of the same name. */
function payerOf(versions, period) {
  const { name, address } = versionAt(versions, period.start);
  const sameName = versions.filter((version) => version.name === name && version.address);
  const nearest = sameName.find(({ startsOn }) => startsOn > period.start) ?? sameName.at(-1);
  return { name, address: address || (nearest?.address ?? "") };
}

/** A year's periods as rows and totals, by payer: a shop under one name and address. */
export function summariseYear(year, shops) {
  const categoryOf = categoryNamer();
  const payers = shops.flatMap(({ id, versions, periods }) => {
    const byPayer = groupBy(periods, ({ period }) => JSON.stringify(payerOf(versions, period)));
    return [...byPayer].map(([payer, views]) => ({
      key: `${id}/${views[0].period.start}`,
      ...JSON.parse(payer),
      rows: views.map((view) => yearRowOf(view, categoryOf)),
    }));
  });
  const rows = payers.flatMap((payer) => payer.rows);
  const categories = [
    ...new Set(rows.flatMap((row) => [...row.deductions.keys(), ...row.usedDeductions.keys()])),
  ];
  return {
    year,
    categories,
    payers: payers.map((payer) => ({ ...payer, total: totalOfRows(payer.rows, categories) })),
    total: totalOfRows(rows, categories),
  };
}
