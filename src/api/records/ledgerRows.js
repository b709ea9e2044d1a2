import { and, eq, lt, ne, sql } from "drizzle-orm";
import app from "../../../app.json";
import { ledgerRows } from "../../db/schema";
import { addDays } from "../../domain/calendar";
import { compareText } from "../../domain/lists";
import { firstDateRead } from "./periodInputs";
import { prepared } from "./prepared";
import { todayAt } from "./shops";

// A row `{ after, until, entry }` answers for the dates `(after, until]`: its period and any empty
// ones before it. Its entry is null if they are all empty.

const ROWS_AN_INSERT = 150;
// Another version of the app may calculate differently.
const appVersion = app.expo.version;

// Last night's shift may still be a plan, which the clock alone will turn into pay.
const firstUnsettledDate = (shop) => addDays(todayAt(shop), -1);

const newStamp = () => Math.floor(Math.random() * 2 ** 31);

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

const overKeptRows = (value) =>
  prepared((db) =>
    db
      .select({ value })
      .from(ledgerRows)
      .where(
        and(
          eq(ledgerRows.shopId, sql.placeholder("shopId")),
          lt(ledgerRows.until, sql.placeholder("before")),
          eq(ledgerRows.appVersion, appVersion),
        ),
      ),
  );
const stampsQuery = overKeptRows(sql`total(${ledgerRows.stamp})`);
const textQuery = overKeptRows(sql`group_concat(${ledgerRows.entry})`);

// Today and Pay both need the rows after every write, and few writes change any.
const lastRead = new Map();

/** A shop's rows, oldest first. */
export async function readKeptRows(db, shop) {
  const where = { shopId: shop.id, before: firstUnsettledDate(shop) };
  const { value: stamps } = await stampsQuery(db).get(where);
  if (lastRead.get(shop.id)?.stamps !== stamps) {
    const { value: text } = await textQuery(db).get(where);
    const rows = JSON.parse(`[${text ?? ""}]`).map(unpack);
    lastRead.set(shop.id, { stamps, rows: rows.sort((a, b) => compareText(a.until, b.until)) });
  }
  return lastRead.get(shop.id).rows;
}

export async function keepRows(db, shop, rows) {
  const before = firstUnsettledDate(shop);
  const values = rows
    .filter(({ until }) => until < before)
    .map((row) => {
      const first = addDays(row.after, 1);
      const read = row.entry ? firstDateRead(shop, row.entry.period.start) : first;
      const readsFrom = read < first ? read : first;
      const kept = { until: row.until, readsFrom, stamp: newStamp(), entry: pack(row) };
      return { shopId: shop.id, appVersion, ...kept };
    });
  if (values.length === 0) return;

  await db
    .delete(ledgerRows)
    .where(and(eq(ledgerRows.shopId, shop.id), ne(ledgerRows.appVersion, appVersion)));
  for (let index = 0; index < values.length; index += ROWS_AN_INSERT) {
    await db.insert(ledgerRows).values(values.slice(index, index + ROWS_AN_INSERT));
  }
}
