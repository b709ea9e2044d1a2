import { and, eq, lt, ne, sql } from "drizzle-orm";
import app from "../../../app.json";
import { ledgerRows } from "../../db/schema";
import { addDays } from "../../domain/calendar";
import { buildStatement } from "../../domain/pay";
import { payDayOf } from "../../domain/payday/payDays";
import { reportError } from "../../services/errorLog";
import { firstDateRead, readRecordedPeriods } from "./periodInputs";
import { prepared } from "./prepared";
import { todayAt } from "./shops";

// What is owed, and what carries over, depend on every period that she has ever worked. So a closed
// period's entry is kept in ledger_rows. A row answers for the dates `(after, until]`: its period
// and any empty ones before it. Dates that no row answers for are priced from their records.

const BEFORE_ALL = "1900-01-01";
const AFTER_ALL = "2200-01-01";
const ROWS_AN_INSERT = 150;
// Another version of the app may calculate differently.
const appVersion = app.expo.version;

// Last night's shift may still be a plan, which the clock alone will turn into pay.
const firstUnsettledDate = (shop) => addDays(todayAt(shop), -1);

export function entryOf(shop, { period, payslip }, { due }) {
  const { payments, repays, accepted, skipped, takesCarry } = payslip;
  const payDay = payDayOf(shop.versions, period);
  return { period, payDay, due, payments, repays, accepted, skipped, takesCarry };
}

// Without their keys, ten years of daily pay are half as much to read.
function pack({ after, until, entry }) {
  if (!entry) return JSON.stringify([after, until]);
  const { period, payDay, due, payments, repays, accepted, skipped, takesCarry } = entry;
  const figures = [period.start, payDay, due, payments, repays, accepted, +skipped, +takesCarry];
  return JSON.stringify([after, until, figures]);
}

function unpack([after, until, figures]) {
  if (!figures) return { after, until, entry: null };
  const [start, payDay, due, payments, repays, accepted, skipped, takesCarry] = figures;
  const entry = {
    period: { start, end: until },
    payDay,
    due,
    payments,
    repays,
    accepted,
    skipped: skipped === 1,
    takesCarry: takesCarry === 1,
  };
  return { after, until, entry };
}

const keptRows = prepared((db) =>
  db
    .select({ text: sql`group_concat(${ledgerRows.entry})` })
    .from(ledgerRows)
    .where(
      and(
        eq(ledgerRows.shopId, sql.placeholder("shopId")),
        lt(ledgerRows.until, sql.placeholder("before")),
        eq(ledgerRows.appVersion, appVersion),
      ),
    ),
);

async function readKept(db, shop) {
  const { text } = await keptRows(db).get({ shopId: shop.id, before: firstUnsettledDate(shop) });
  return JSON.parse(`[${text ?? ""}]`)
    .map(unpack)
    .sort((a, b) => (a.until < b.until ? -1 : 1));
}

async function priceRows(db, shop, after, until) {
  const rows = [];
  const reached = () => rows.at(-1)?.until ?? after;
  for (const found of await readRecordedPeriods(db, shop, {
    start: addDays(after, 1),
    end: until,
  })) {
    const entry = entryOf(shop, found, buildStatement(found.input));
    rows.push({ after: reached(), until: entry.period.end, entry });
  }
  return reached() < until ? [...rows, { after: reached(), until, entry: null }] : rows;
}

async function keep(db, shop, rows) {
  const before = firstUnsettledDate(shop);
  const values = rows
    .filter(({ until }) => until < before)
    .map((row) => {
      const first = addDays(row.after, 1);
      const read = row.entry ? firstDateRead(shop, row.entry.period.start) : first;
      const readsFrom = read < first ? read : first;
      return { shopId: shop.id, until: row.until, readsFrom, appVersion, entry: pack(row) };
    });
  if (values.length === 0) return;

  await db
    .delete(ledgerRows)
    .where(and(eq(ledgerRows.shopId, shop.id), ne(ledgerRows.appVersion, appVersion)));
  for (let index = 0; index < values.length; index += ROWS_AN_INSERT) {
    await db.insert(ledgerRows).values(values.slice(index, index + ROWS_AN_INSERT));
  }
}

/** The entry of every period that has any record, oldest first. `shop` must be as it is saved. */
export async function readLedger(db, shop) {
  const entries = [];
  const priced = [];
  let reached = BEFORE_ALL;
  for (const row of [...(await readKept(db, shop)), { after: AFTER_ALL }]) {
    if (row.after !== reached) {
      const missing = await priceRows(db, shop, reached, row.after);
      priced.push(...missing);
      entries.push(...missing.flatMap(({ entry }) => entry ?? []));
    }
    if (row.entry) entries.push(row.entry);
    reached = row.until;
  }
  // She can still read her pay on a full disk.
  await keep(db, shop, priced).catch((error) => reportError(error, "ledger"));
  return entries;
}
