import { database } from "../db/database";
import { shops } from "../db/schema";
import { check } from "../domain/input/stored";
import { lastingTies } from "../domain/payslip/paste";
import { payslipLabelsSchema } from "../domain/payslip/schema";
import { requireWritable } from "./records/access";
import { changePeriodRecord } from "./records/periodRecord";
import { saveRecord } from "./records/save";
import { readShop } from "./records/shops";

export const payslipApi = {
  /** Saves the payslip of the period that contains `date`, with the labels that its shop keeps. */
  save: (shopId, date, { labels, ...changes }) =>
    database.write(async (db) => {
      await requireWritable(db, shopId);
      const shop = await readShop(db, shopId);
      await changePeriodRecord(db, shop, date, () => changes);
      const payslipLabels = check(payslipLabelsSchema, lastingTies(labels));
      await saveRecord(db, shops, shop, { payslipLabels });
    }),
};
