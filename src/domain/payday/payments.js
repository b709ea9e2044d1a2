import { Refusal } from "../errors.js";
import { sumOf } from "../lists.js";
import { isRunning, likelyPaidOn } from "./payDays.js";
import { NO_PAYMENTS } from "./schema.js";

/** A blank amount is not entered, which is not 0. */
export const receivedOf = ({ payments }) =>
  payments.length === 0 ? null : sumOf(payments, (payment) => payment.yen);

/** Those made on another day than the first. */
export const laterPayments = ({ payments }) =>
  payments.filter(({ date }) => date !== payments[0].date);

/** What she decided about a period's amount goes with its last payment. */
export const withPayments = (payments) =>
  payments.length === 0 ? NO_PAYMENTS : { payments, skipped: false };

/** An entry's one amount came while the period still ran, and she hasn't said that it is its own. */
export function isInDoubt(entry, today) {
  const [only, ...more] = entry.payments;
  return (
    Boolean(only) && more.length === 0 && !only.isEarly && isRunning(entry, only.date ?? today)
  );
}

/** The changes that make `yen` the one payment of a record, given with its `period` and `payDay`. */
export function withOneAmount(record, yen, today) {
  if (yen === receivedOf(record)) return {};
  if (record.payments.length > 1) throw new Refusal("severalPayments", { field: "actualPaid" });
  if (yen === null) return withPayments([]);

  // What she types over an amount in doubt, once the period has closed, is another payment.
  const isAnother = isInDoubt(record, today) && !isRunning(record, today);
  const [saved = { date: likelyPaidOn(record, today) }] = isAnother ? [] : record.payments;
  // Pay that was noted as unpaid didn't come on the day of that note.
  const date = saved.yen === 0 ? today : saved.date;
  return withPayments([{ ...saved, date, yen }]);
}
