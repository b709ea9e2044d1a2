import { shops } from "../db/schema";
import { check } from "../domain/input/stored";
import { lastingTies } from "../domain/payslip/paste";
import { payslipLabelsSchema } from "../domain/payslip/schema";
import { changePeriodRecord, changeShop } from "./records/periodRecord";
import { saveRecord } from "./records/save";

export const payslipApi = {
  /** Saves the payslip of the period that contains `date`, with the labels that its shop keeps. */
  save: (shopId, date, { labels, ...changes }) =>
    changeShop(shopId, async (db, shop) => {
      await changePeriodRecord(db, shop, date, () => changes);
      const payslipLabels = check(payslipLabelsSchema, lastingTies(labels));
      await saveRecord(db, shops, shop, { payslipLabels });
    }),
};
