import { completeTerms } from "../pay/index.js";

// Old records are brought up to date here, before anything checks them. The database's own steps
// (db/upgrades.js) call the same functions for what SQL can't do.

const figureKeyIn2 = (key) => (key === "hours" ? "minutes" : key.replace(/^back:/, "count:"));

export const versionIn2 = ({ terms }, shopName) => ({
  name: shopName,
  address: "",
  payDays: [],
  terms: completeTerms(terms),
});

export const payslipIn2 = ({ actualPaid, figures }) => ({
  // Format 1 never asked for the day on which she was paid.
  payments: actualPaid === null ? [] : [{ date: null, yen: actualPaid }],
  repays: [],
  accepted: null,
  skipped: false,
  // It carried no advances over either, and a period that she has checked keeps its verdict.
  takesCarry: actualPaid === null,
  figures: Object.fromEntries(
    Object.entries(figures).map(([key, value]) => [figureKeyIn2(key), value]),
  ),
});

function recordsIn2(records) {
  const shopNames = new Map(records.shops.map(({ id, name }) => [id, name]));
  const each = (table, added) => records[table].map((row) => ({ ...row, ...added(row) }));
  return {
    ...records,
    settings: each("settings", () => ({ ownName: "" })),
    shops: each("shops", () => ({ payslipLabels: [] })),
    termsVersions: each("termsVersions", (row) => versionIn2(row, shopNames.get(row.shopId))),
    customers: each("customers", () => ({ reading: "", draftsUseReading: false })),
    shifts: each("shifts", () => ({ standbySince: null, totals: null })),
    visits: each("visits", () => ({ priceIds: {} })),
    entries: each("entries", () => ({ shiftId: null, fineId: null, minutes: 0 })),
    payslips: each("payslips", payslipIn2),
  };
}

const STEPS = [recordsIn2];

export const FORMAT = STEPS.length + 1;

/** The tables of a backup or a safety copy that was saved in `format`, as today's. */
export const upgradeRecords = (records, format) =>
  STEPS.slice(format - 1).reduce((upgraded, step) => step(upgraded), records);
