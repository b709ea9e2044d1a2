import { z } from "zod";
import { entries } from "../db/schema";
import { Refusal } from "../domain/errors";
import { check, stored } from "../domain/input/stored";
import { accountOf, totalExpected } from "../domain/payday/account";
import { receivedOf, withPayments } from "../domain/payday/payments";
import { NO_PAYMENTS } from "../domain/payday/schema";
import { paidAlongWith, repaysWith } from "../domain/payday/settling";
import { holdsFigures, isTypedIn } from "../domain/shop/movedPayslips";
import { periodAt } from "../domain/shop/versions";
import { newId } from "../services/random";
import { BLANK_PAYSLIP, readPayslips } from "./records/periodInputs";
import { changePeriodRecord, changeShop } from "./records/periodRecord";
import { readAllAccounts } from "./records/periods";
import { saveRecord } from "./records/save";
import { todayAt } from "./records/shops";

const PART = z.object({ yen: stored("yen") });

/** Clears part of a period's record, and gives it as it was: empty, on a double tap's second. */
async function takeOut(db, shop, date, cleared = NO_PAYMENTS) {
  let taken;
  await changePeriodRecord(db, shop, date, (record) => {
    taken = record;
    return cleared;
  });
  return taken;
}

async function readAccountAmongAll(db, shop, date) {
  const accounts = await readAllAccounts(db, shop);
  const account = accountOf(accounts, periodAt(shop.versions, date));
  if (!account) throw new Refusal("gone");
  return { accounts, account };
}

/** Each takes the period that contains `date`. */
export const paymentApi = {
  /** Replaces all its payments, so that saving twice adds nothing twice. */
  savePayments: (shopId, date, payments) =>
    changeShop(shopId, (db, shop) =>
      changePeriodRecord(db, shop, date, () => withPayments(payments)),
    ),

  /** Sets how much of its pay makes up each earlier period, given as `{ period, yen }`. */
  assign: (shopId, date, parts, changes = {}) =>
    changeShop(shopId, async (db, shop) => {
      for (const part of parts) check(PART, part);
      const { accounts, account } = await readAccountAmongAll(db, shop, date);
      const repays = repaysWith(accounts, account, parts);
      await changePeriodRecord(db, shop, date, () => ({ ...changes, repays }));
    }),

  /** Gives each period that was paid along with it its own pay, out of this one's payment. */
  shareOut: (shopId, date) =>
    changeShop(shopId, async (db, shop) => {
      const { accounts, account } = await readAccountAmongAll(db, shop, date);
      const [record = BLANK_PAYSLIP] = await readPayslips(db, shopId, account.period);
      const others = paidAlongWith(accounts, account, record);
      if (others.length === 0) return;
      const rest = { period: account.period, expected: account.paid - totalExpected(others) };
      for (const { period, expected: yen } of [...others, rest]) {
        const payments = [{ ...record.payments[0], yen }];
        await changePeriodRecord(db, shop, period.start, () => withPayments(payments));
      }
    }),

  /** The amount that she typed there, and any payslip with it, are those of `toDate`'s period. */
  moveAmount: (shopId, date, toDate) =>
    changeShop(shopId, async (db, shop) => {
      const taken = await takeOut(db, shop, date, BLANK_PAYSLIP);
      if (!holdsFigures(taken)) return;
      const { figures, actualWithheld, extraLines } = taken;
      await changePeriodRecord(db, shop, toDate, (record) => {
        if (record.payments.length > 0 || (isTypedIn(taken) && isTypedIn(record)))
          throw new Refusal("alreadyHasAmount");
        const payslip = isTypedIn(taken) && { figures, actualWithheld, extraLines };
        return { actualPaid: receivedOf(taken), ...payslip };
      });
    }),

  /** The amount that she typed there was a further payment for `toDate`'s period. */
  moveAsMakeUp: (shopId, date, toDate) =>
    changeShop(shopId, async (db, shop) => {
      const { payments } = await takeOut(db, shop, date);
      await changePeriodRecord(db, shop, toDate, (record) =>
        withPayments([...record.payments, ...payments]),
      );
    }),

  /** The amount that she typed there was an advance. */
  keepAsAdvance: (shopId, date) =>
    changeShop(shopId, async (db, shop) => {
      const { start, end } = periodAt(shop.versions, date);
      for (const payment of (await takeOut(db, shop, date)).payments) {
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
