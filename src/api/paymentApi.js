import { z } from "zod";
import { entries } from "../db/schema";
import { Refusal } from "../domain/errors";
import { check, stored } from "../domain/input/stored";
import { accountOf } from "../domain/payday/account";
import { receivedOf, withPayments } from "../domain/payday/payments";
import { repaysWith } from "../domain/payday/settling";
import { periodAt } from "../domain/shop/versions";
import { newId } from "../services/random";
import { changePeriodRecord, changeShop } from "./records/periodRecord";
import { readAllAccounts } from "./records/periods";
import { saveRecord } from "./records/save";
import { todayAt } from "./records/shops";

const PART = z.object({ yen: stored("yen") });

/** Takes the payments out of a period, and gives them. There are none on a double tap's second. */
async function takePayments(db, shop, date) {
  let taken;
  await changePeriodRecord(db, shop, date, (record) => {
    taken = record.payments;
    return withPayments([]);
  });
  return taken;
}

/** Each takes the period that contains `date`. */
export const paymentApi = {
  /** Replaces all its payments, so that saving twice adds nothing twice. */
  savePayments: (shopId, date, payments) =>
    changeShop(shopId, (db, shop) =>
      changePeriodRecord(db, shop, date, () => withPayments(payments)),
    ),

  /** Sets how much of its pay makes up each earlier period, given as `{ period, yen }`. */
  assign: (shopId, date, parts) =>
    changeShop(shopId, async (db, shop) => {
      for (const part of parts) check(PART, part);
      const accounts = await readAllAccounts(db, shop);
      const account = accountOf(accounts, periodAt(shop.versions, date));
      if (!account) throw new Refusal("gone");
      const repays = repaysWith(accounts, account, parts);
      await changePeriodRecord(db, shop, date, () => ({ repays }));
    }),

  /** The amount that she typed there was the pay of `toDate`'s period. */
  moveAmount: (shopId, date, toDate) =>
    changeShop(shopId, async (db, shop) => {
      const actualPaid = receivedOf({ payments: await takePayments(db, shop, date) });
      if (actualPaid === null) return;
      await changePeriodRecord(db, shop, toDate, (record) => {
        if (record.payments.length > 0) throw new Refusal("alreadyHasAmount");
        return { actualPaid };
      });
    }),

  /** The amount that she typed there was an advance. */
  keepAsAdvance: (shopId, date) =>
    changeShop(shopId, async (db, shop) => {
      const { start, end } = periodAt(shop.versions, date);
      for (const payment of await takePayments(db, shop, date)) {
        const paidOn = payment.date ?? todayAt(shop);
        await saveRecord(db, entries, null, {
          id: newId(),
          shopId,
          shiftId: null,
          date: paidOn < start ? start : paidOn > end ? end : paidOn,
          kind: "advance",
          label: "",
          yen: payment.yen,
          fineId: null,
          minutes: 0,
        });
      }
    }),
};
