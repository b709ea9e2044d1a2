import { gt, sql } from "drizzle-orm";
import { database, readRevision } from "../../db/database";
import * as tables from "../../db/schema";
import { payloadWriter } from "../../domain/backup/payload";
import { RECORDS } from "../../domain/backup/records";
import { searchTextOf } from "../../domain/customers";
import { Refusal } from "../../domain/errors";
import { now } from "../../services/clock";
import { refreshEveryLastVisit } from "../records/customers";
import { readShopList } from "../records/shops";

const PAGE_ROWS = 250;
const ATTEMPTS = 5;
const ROWID = sql`rowid`;

/** Every record as a payload, or null with no shop. `read` runs each page's query. */
export async function takeSnapshot(read) {
  if ((await read(readShopList)).length === 0) return null;
  const savedAt = now();
  const writer = payloadWriter(savedAt);

  for (const [name, schema] of Object.entries(RECORDS)) {
    const table = tables[name];
    const row = Object.fromEntries(Object.keys(schema.shape).map((key) => [key, table[key]]));
    const pageAfter = (rowid) =>
      read((db) =>
        db
          .select({ rowid: ROWID, row })
          .from(table)
          .where(gt(ROWID, rowid))
          .orderBy(ROWID)
          .limit(PAGE_ROWS),
      );
    for (
      let page = await pageAfter(0);
      page.length > 0;
      page = await pageAfter(page.at(-1).rowid)
    ) {
      writer.add(
        name,
        page.map((each) => each.row),
      );
    }
  }
  return { savedAt, payload: writer.finish() };
}

/**
 * The same, with each page a job of its own so that her taps never wait behind a backup. A write
 * in between starts it again, which keeps the snapshot consistent.
 */
export async function takeSnapshotBetweenTaps() {
  for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
    const revision = await database.read(readRevision);
    const snapshot = await takeSnapshot(database.read);
    if ((await database.read(readRevision)) === revision)
      return snapshot && { ...snapshot, revision };
  }
  throw new Refusal("backupBusy");
}

export async function replaceRecords(db, records) {
  for (const name of Object.keys(RECORDS).reverse()) await db.delete(tables[name]);

  const customers = records.customers.map((each) => ({ ...each, searchText: searchTextOf(each) }));
  for (const [name, rows] of Object.entries({ ...records, customers })) {
    for (let start = 0; start < rows.length; start += PAGE_ROWS) {
      await db.insert(tables[name]).values(rows.slice(start, start + PAGE_ROWS));
    }
  }
  await refreshEveryLastVisit(db);
}
