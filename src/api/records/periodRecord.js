import { z } from "zod";
import { database } from "../../db/database";
import { payslips } from "../../db/schema";
import { check, stored } from "../../domain/input/stored";
import { payDayOf } from "../../domain/payday/payDays";
import { withOneAmount } from "../../domain/payday/payments";
import { paymentFields } from "../../domain/payday/schema";
import { payslipFields } from "../../domain/payslip/schema";
import { periodAt, sameValue } from "../../domain/shop/versions";
import { newId } from "../../services/random";
import { requireWritable } from "./access";
import { BLANK_PAYSLIP, readPayslips } from "./periodInputs";
import { deleteRecord, saveRecord } from "./save";
import { readShop, todayAt } from "./shops";

const RECORD = z.object({ ...paymentFields(stored), ...payslipFields(stored) });
const AMOUNT = z.object({ actualPaid: stored("yen", null) });

/** A write to a shop that isn't read-only, as `work(db, shop)`. */
export const changeShop = (shopId, work) =>
  database.write(async (db) => {
    await requireWritable(db, shopId);
    return work(db, await readShop(db, shopId));
  });

function withActualPaid(shop, period, record, actualPaid) {
  check(AMOUNT, { actualPaid });
  const dated = { ...record, period, payDay: payDayOf(shop.versions, period) };
  return { ...record, ...withOneAmount(dated, actualPaid, todayAt(shop)) };
}

/**
 * Changes the record of the period that contains `date`. `change(record, period)` gives the fields
 * to change, and `actualPaid` among them sets its one payment.
 */
export async function changePeriodRecord(db, shop, date, change) {
  const period = periodAt(shop.versions, date);
  const [saved] = await readPayslips(db, shop.id, period);
  const { actualPaid, ...changes } = change(saved ?? BLANK_PAYSLIP, period);
  const changed = { ...BLANK_PAYSLIP, ...saved, ...changes };
  const values = check(
    RECORD,
    actualPaid === undefined ? changed : withActualPaid(shop, period, changed, actualPaid),
  );

  // A record pins its period's dates, so one with nothing left in it goes.
  if (Object.keys(values).every((key) => sameValue(values[key], BLANK_PAYSLIP[key]))) {
    if (saved) await deleteRecord(db, payslips, saved.id);
    return;
  }
  const dates = { shopId: shop.id, periodStart: period.start, periodEnd: period.end };
  await saveRecord(db, payslips, saved, { id: saved?.id ?? newId(), ...dates, ...values });
}
