import { addDays } from "../../domain/calendar";
import { totalsOf } from "../../domain/pay";
import { payDayOf } from "../../domain/payday/payDays";
import { periodAt } from "../../domain/shop/versions";
import { reportError } from "../../services/errorLog";
import { keepRows, readKeptRows } from "./ledgerRows";
import { readRecordedPeriods } from "./periodInputs";
import { todayAt } from "./shops";

// What is owed, and what carries over, depend on every period that she has ever worked. So a closed
// period's entry is kept, and only the dates that no kept row answers for are priced.

const BEFORE_ALL = "1900-01-01";
const AFTER_ALL = "2200-01-01";

export function entryOf(shop, { period, payslip }, { due }) {
  const { payments, repays, accepted, skipped, takesCarry } = payslip;
  const payDay = payDayOf(shop.versions, period);
  return { period, payDay, due, payments, repays, accepted, skipped, takesCarry };
}

/** Today's period is asked for by itself, as Today and Pay ask for it, so SQLite reads it once. */
async function readFrom(db, shop, start, end) {
  const current = periodAt(shop.versions, todayAt(shop));
  const holdsCurrent = start <= current.start && current.end <= end;
  const ranges = holdsCurrent
    ? [{ start, end: addDays(current.start, -1) }, current, { start: addDays(current.end, 1), end }]
    : [{ start, end }];
  const found = [];
  for (const range of ranges.filter((it) => it.start <= it.end))
    found.push(await readRecordedPeriods(db, shop, range));
  return found.flat();
}

async function priceRows(db, shop, after, until) {
  const rows = [];
  const reached = () => rows.at(-1)?.until ?? after;
  for (const found of await readFrom(db, shop, addDays(after, 1), until)) {
    const entry = entryOf(shop, found, totalsOf(found.input));
    rows.push({ after: reached(), until: entry.period.end, entry });
  }
  return reached() < until ? [...rows, { after: reached(), until, entry: null }] : rows;
}

/** The entry of every period that has any record, oldest first. `shop` must be as it is saved. */
export async function readLedger(db, shop) {
  const entries = [];
  const priced = [];
  let reached = BEFORE_ALL;
  for (const row of [...(await readKeptRows(db, shop)), { after: AFTER_ALL }]) {
    if (row.after !== reached) {
      const missing = await priceRows(db, shop, reached, row.after);
      priced.push(...missing);
      entries.push(...missing.flatMap(({ entry }) => entry ?? []));
    }
    if (row.entry) entries.push(row.entry);
    reached = row.until;
  }
  // She can still read her pay on a full disk.
  await keepRows(db, shop, priced).catch((error) => reportError(error, "ledger"));
  return entries;
}
