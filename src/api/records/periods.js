import { payslips } from "../../db/schema";
import { addDays } from "../../domain/calendar";
import { groupBy } from "../../domain/lists";
import { buildStatement } from "../../domain/pay";
import { paidOf } from "../../domain/payday/schema";
import { periodAt, periodsClosingIn } from "../../domain/shop/versions";
import { rangeReader } from "./prepared";
import { readEntries, readShiftsForPay } from "./shifts";
import { termsOn } from "./shops";

export const BLANK_PAYSLIP = {
  payments: [],
  repays: [],
  accepted: null,
  skipped: false,
  takesCarry: true,
  actualWithheld: null,
  figures: {},
  extraLines: [],
};

export const readPayslips = rangeReader(payslips, payslips.periodStart);

/** The engine's input and the payslip of each of some consecutive periods, in three queries. */
async function readPeriods(db, shop, periods, readShifts = readShiftsForPay) {
  const looksBack = termsOn(shop, periods[0].start).time.slideFrom === "lastPeriod";
  const before = looksBack ? [periodAt(shop.versions, addDays(periods[0].start, -1))] : [];
  const spans = [...before, ...periods];
  const range = { start: spans[0].start, end: spans.at(-1).end };

  const bySpan = async (reading, key) =>
    groupBy(await reading, (record) => spans.findIndex((span) => record[key] <= span.end));
  const [shifts, entries, slips] = await Promise.all([
    bySpan(readShifts(db, shop.id, range), "businessDate"),
    bySpan(readEntries(db, shop.id, range), "date"),
    bySpan(readPayslips(db, shop.id, range), "periodStart"),
  ]);

  return periods.map((period, position) => {
    const index = position + before.length;
    const input = {
      period,
      terms: termsOn(shop, period.start),
      shifts: shifts.get(index) ?? [],
      entries: entries.get(index) ?? [],
      previousShifts: shifts.get(index - 1) ?? [],
    };
    const payslip = slips.get(index)?.[0] ?? BLANK_PAYSLIP;
    return { period, input, payslip: { ...payslip, actualPaid: paidOf(payslip) } };
  });
}

export const readPeriodAt = async (db, shop, date, readShifts) =>
  (await readPeriods(db, shop, [periodAt(shop.versions, date)], readShifts))[0];

/** The statements of the periods that close in `year` and have any record. */
export async function readYear(db, shop, year) {
  const periods = await readPeriods(db, shop, periodsClosingIn(shop.versions, year));
  return periods
    .filter(({ input, payslip }) => input.shifts.length + input.entries.length > 0 || payslip.id)
    .map(({ period, input, payslip }) => ({ period, payslip, statement: buildStatement(input) }));
}
