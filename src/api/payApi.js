import { z } from "zod";
import { database } from "../db/database";
import { payslips } from "../db/schema";
import { check, stored } from "../domain/input/stored";
import { sumOf } from "../domain/lists";
import { buildStatement, grossOn, verdictOf } from "../domain/pay";
import { paymentFields } from "../domain/payday/schema";
import { payslipFields } from "../domain/payslip/schema";
import { periodAt, sameValue } from "../domain/shop/versions";
import { newId } from "../services/random";
import { requireWritable } from "./records/access";
import { BLANK_PAYSLIP, readPayslips, readPeriodAt, readYear } from "./records/periods";
import { deleteRecord, saveRecord } from "./records/save";
import { readShiftsInFull } from "./records/shifts";
import { nameOn, readShop, todayAt } from "./records/shops";

const PAYSLIP = z.object({ ...paymentFields(stored), ...payslipFields(stored) });

async function readStatement(db, shopId, date, readShifts) {
  const shop = await readShop(db, shopId);
  const today = todayAt(shop);
  const found = await readPeriodAt(db, shop, date ?? today, readShifts);
  const { id, cutoffMinutes, payslipLabels } = shop;
  return {
    ...found,
    shop: { id, name: nameOn(shop, found.period.start), cutoffMinutes, payslipLabels },
    today,
    statement: buildStatement(found.input),
  };
}

export const payApi = {
  /** The statement of the period that contains `date`, or today with none. */
  statement: (shopId, date) => database.read((db) => readStatement(db, shopId, date)),

  /** The same, with the input's shifts in full and in time order. */
  statementInFull: (shopId, date) =>
    database.read((db) => readStatement(db, shopId, date, readShiftsInFull)),

  day: (shopId, date) =>
    database.read(async (db) => {
      const { input, statement } = await readStatement(db, shopId, date);
      return {
        backs: input.terms.backs,
        gross: grossOn(statement, date),
        shifts: await readShiftsInFull(db, shopId, { start: date, end: date }),
        entries: input.entries.filter((entry) => entry.date === date),
      };
    }),

  history: (shopId, year) =>
    database.read(async (db) => {
      const found = await readYear(db, await readShop(db, shopId), year);
      const periods = found.reverse().map(({ period, statement, payslip }) => ({
        period,
        due: statement.due,
        ...verdictOf(statement.due, payslip.actualPaid),
      }));
      return { year, periods, shortfall: sumOf(periods, (each) => Math.max(0, -each.difference)) };
    }),

  /** Changes the given fields of the payslip of the period that contains `date`. */
  savePayslip: (shopId, date, { actualPaid, ...changes }) =>
    database.write(async (db) => {
      await requireWritable(db, shopId);
      const period = periodAt((await readShop(db, shopId)).versions, date);
      const [saved] = await readPayslips(db, shopId, period);
      if (actualPaid !== undefined) {
        changes.payments = actualPaid === null ? [] : [{ date: null, yen: actualPaid }];
      }
      const figures = check(PAYSLIP, { ...BLANK_PAYSLIP, ...saved, ...changes });

      // A payslip pins its period's dates, so one with nothing left in it goes.
      if (sameValue(figures, BLANK_PAYSLIP)) return saved && deleteRecord(db, payslips, saved.id);
      const dates = { shopId, periodStart: period.start, periodEnd: period.end };
      return saveRecord(db, payslips, saved, { id: saved?.id ?? newId(), ...dates, ...figures });
    }),
};
