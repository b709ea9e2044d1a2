import { database } from "../db/database";
import { addDays } from "../domain/calendar";
import { documentOf, documentRangeOf, totalsOf } from "../domain/export/document";
import { ownLabelsOf } from "../domain/export/ownLabels";
import { Refusal } from "../domain/errors";
import { closingYearOf, owingAmong } from "../domain/payday/account";
import { periodAt } from "../domain/shop/versions";
import { documentHtml } from "../helpers/document";
import { now } from "../services/clock";
import { printDocument } from "../services/print";
import { readPayslips } from "./records/periodInputs";
import { readAccounts, readAllAccounts } from "./records/periods";
import { readSettings } from "./records/settings";
import { readEntries, readShiftsInFull } from "./records/shifts";
import { readShop } from "./records/shops";
import { settingsApi } from "./settingsApi";

const readDocument = (shopId, { from, to, ticked }) =>
  database.read(async (db) => {
    const shop = await readShop(db, shopId);
    const range = documentRangeOf(shop.versions, from, to);
    const views = await readAccounts(db, shop, range, readShiftsInFull);
    if (views.length === 0) throw new Refusal("documentEmpty");
    return documentOf(shop, views, ticked);
  });

export const documentApi = {
  /** What a document from the period of `from` to that of `to` would hold, without pricing it. */
  outline: (shopId, { from, to }) =>
    database.read(async (db) => {
      const shop = await readShop(db, shopId);
      const [first, last] = [from, to].map((date) => periodAt(shop.versions, date));
      const range = { start: first.start, end: last.end };
      const all = await readAllAccounts(db, shop);
      const accounts = all.filter(
        ({ period }) => period.start >= range.start && period.end <= range.end,
      );
      const [entries, payslips] = [
        await readEntries(db, shopId, range),
        await readPayslips(db, shopId, range),
      ];
      return {
        first,
        last,
        // A year holds the periods that close in it.
        yearEnd: addDays(periodAt(shop.versions, `${closingYearOf(last) + 1}-01-01`).start, -1),
        count: accounts.length,
        totals: totalsOf(accounts),
        owedPeriods: owingAmong(all).map(({ period }) => period),
        labels: ownLabelsOf(entries, payslips),
        ownName: (await readSettings(db)).ownName,
      };
    }),

  /** Hands the document to the phone's share sheet or the browser's print, and keeps her name. */
  async print(shopId, choice) {
    const { ownName } = await settingsApi.change({ ownName: choice.ownName });
    const document = await readDocument(shopId, choice);
    const { start, end } = document.span;
    const html = documentHtml({ ...document, ownName, madeAt: now() });
    return printDocument(`pay-record-${start}-${end}`, html);
  },
};
