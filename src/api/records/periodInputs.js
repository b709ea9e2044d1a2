import { payslips } from "../../db/schema";
import { addDays } from "../../domain/calendar";
import { compareText, groupBy } from "../../domain/lists";
import { receivedOf } from "../../domain/payday/payments";
import { NO_PAYMENTS } from "../../domain/payday/schema";
import { periodAt } from "../../domain/shop/versions";
import { rangeReader } from "./prepared";
import { readEntries, readShiftsForPay } from "./shifts";
import { termsOn } from "./shops";

export const BLANK_PAYSLIP = { ...NO_PAYMENTS, actualWithheld: null, figures: {}, extraLines: [] };

export const readPayslips = rangeReader(payslips, payslips.periodStart);

/** The first date whose records count in the period that starts on `start`. */
export function firstDateRead(shop, start) {
  const looksBack = termsOn(shop, start).time.slideFrom === "lastPeriod";
  return looksBack ? periodAt(shop.versions, addDays(start, -1)).start : start;
}

/** Reads whole periods in three queries. `recorded` are those with any record, oldest first. */
async function readRange(db, shop, range, readShifts = readShiftsForPay) {
  const seen = new Map();
  let last = null;
  function startOf(date) {
    if (!last || date < last.start || date > last.end) last = periodAt(shop.versions, date);
    seen.set(last.start, last);
    return last.start;
  }
  const byPeriod = async (reading, key) => groupBy(await reading, (record) => startOf(record[key]));
  const withLookBack = { start: firstDateRead(shop, range.start), end: range.end };
  const [shifts, entries, slips] = await Promise.all([
    byPeriod(readShifts(db, shop.id, withLookBack), "businessDate"),
    byPeriod(readEntries(db, shop.id, range), "date"),
    byPeriod(readPayslips(db, shop.id, range), "periodStart"),
  ]);

  function recordsOf(period) {
    const from = firstDateRead(shop, period.start);
    const input = {
      period,
      terms: termsOn(shop, period.start),
      shifts: shifts.get(period.start) ?? [],
      entries: entries.get(period.start) ?? [],
      previousShifts: (from < period.start && shifts.get(from)) || [],
    };
    const payslip = slips.get(period.start)?.[0] ?? BLANK_PAYSLIP;
    return { period, input, payslip: { ...payslip, actualPaid: receivedOf(payslip) } };
  }
  const recorded = [...seen.values()]
    .filter((period) => period.start >= range.start)
    .sort((a, b) => compareText(a.start, b.start));
  return { recorded, recordsOf };
}

/** The engine's input and the record of each of `periods`, oldest first, under `shop.versions`. */
export async function readPeriods(db, shop, periods, readShifts) {
  if (periods.length === 0) return [];
  const range = { start: periods[0].start, end: periods.at(-1).end };
  return periods.map((await readRange(db, shop, range, readShifts)).recordsOf);
}

export const readPeriodAt = async (db, shop, date, readShifts) =>
  (await readPeriods(db, shop, [periodAt(shop.versions, date)], readShifts))[0];

/** The same for each period that has any record, in a `range` of whole periods. */
export async function readRecordedPeriods(db, shop, range, readShifts) {
  const { recorded, recordsOf } = await readRange(db, shop, range, readShifts);
  return recorded.map(recordsOf);
}
