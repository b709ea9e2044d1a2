import { eq, gt, max, sql } from "drizzle-orm";
import { database, readRevision } from "../../db/database";
import * as tables from "../../db/schema";
import { COMPARED, COUNTED } from "../../domain/backup/choice";
import { payloadWriter } from "../../domain/backup/payload";
import { RECORDS } from "../../domain/backup/records";
import { searchTextOf } from "../../domain/customers";
import { Refusal } from "../../domain/errors";
import { now } from "../../services/clock";
import { refreshEveryLastVisit } from "../records/customers";

const PAGE_ROWS = 100;
const INSERT_ROWS = 250;
const ATTEMPTS = 5;
const ROWID = sql`rowid`;

export const hasShop = async (db) => (await db.$count(tables.shops)) > 0;

const notDeleted = (table) => table.deleted && eq(table.deleted, false);

/** When each record was last changed, by table and id. */
export async function readChangeTimes(db) {
  const times = {};
  for (const name of COMPARED) {
    const { id, updatedAt } = tables[name];
    const all = sql`json_group_object(${id}, ${updatedAt})`.mapWith(JSON.parse);
    times[name] = (
      await db.select({ all }).from(tables[name]).where(notDeleted(tables[name])).get()
    ).all;
  }
  return times;
}

/** What `summaryOf` gives for a backup, for the records on the phone. */
export async function readSummary(db) {
  const summary = {};
  for (const name of COUNTED)
    summary[name] = await db.$count(tables[name], notDeleted(tables[name]));
  const { shifts, payslips } = tables;
  const payments = sql`total(json_array_length(${payslips.payments}))`;
  const paid = db.select({ payments }).from(payslips);
  const last = db.select({ lastNight: max(shifts.businessDate) }).from(shifts);
  return { ...summary, ...(await paid.get()), ...(await last.get()) };
}

function readPage(db, name, afterRowid) {
  const table = tables[name];
  const row = Object.fromEntries(Object.keys(RECORDS[name].shape).map((key) => [key, table[key]]));
  return db
    .select({ rowid: ROWID, row })
    .from(table)
    .where(gt(ROWID, afterRowid))
    .orderBy(ROWID)
    .limit(PAGE_ROWS);
}

/** `{ payload, summary }` of every record, or null with no shop. `read` runs each page's query. */
export async function takeSnapshot(read, { savedAt, checkRow } = {}) {
  if (!(await read(hasShop))) return null;
  const writer = payloadWriter(savedAt);
  for (const name of Object.keys(RECORDS)) {
    const pageAfter = (rowid) => read((db) => readPage(db, name, rowid));
    for (
      let page = await pageAfter(0);
      page.length > 0;
      page = await pageAfter(page.at(-1).rowid)
    ) {
      const rows = page.map((each) => each.row);
      for (const row of rows) checkRow?.(name, row);
      writer.add(name, rows);
    }
  }
  return { payload: writer.finish(), summary: await read(readSummary) };
}

/** Every write makes this check too. A file that failed it must never replace a good one. */
function checkRestorable(name, row) {
  const { error } = RECORDS[name].safeParse(row);
  if (error) throw new Refusal("recordsInvalid", { cause: error });
}

/**
 * The same, with each page a job of its own so that her taps never wait behind a backup. A write
 * in between starts it again, which keeps the snapshot consistent.
 */
export async function takeSnapshotBetweenTaps(attempts = ATTEMPTS) {
  const [savedAt, revision] = [now(), await database.read(readRevision)];
  const readUnchanged = (work) =>
    database.read(async (db) => {
      if ((await readRevision(db)) !== revision) throw new Refusal("backupBusy");
      return work(db);
    });
  try {
    const snapshot = await takeSnapshot(readUnchanged, { savedAt, checkRow: checkRestorable });
    return snapshot && { ...snapshot, savedAt, revision };
  } catch (error) {
    if (error.code !== "backupBusy" || attempts === 1) throw error;
    return takeSnapshotBetweenTaps(attempts - 1);
  }
}

export async function replaceRecords(db, records) {
  for (const name of Object.keys(RECORDS).reverse()) await db.delete(tables[name]);

  const customers = records.customers.map((each) => ({ ...each, searchText: searchTextOf(each) }));
  for (const [name, rows] of Object.entries({ ...records, customers })) {
    for (let start = 0; start < rows.length; start += INSERT_ROWS) {
      await db.insert(tables[name]).values(rows.slice(start, start + INSERT_ROWS));
    }
  }
  await refreshEveryLastVisit(db);
}
