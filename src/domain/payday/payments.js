import { Refusal } from "../errors.js";
import { sumOf } from "../lists.js";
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

/** The changes that make `yen` the record's one payment. A new payment is dated `likelyDate`. */
export function withOneAmount(record, yen, { likelyDate, today }) {
  if (yen === receivedOf(record)) return {};
  if (record.payments.length > 1) throw new Refusal("severalPayments", { field: "actualPaid" });
  if (yen === null) return withPayments([]);

  const [saved = { date: likelyDate }] = record.payments;
  // Pay that was noted as unpaid didn't come on the day of that note.
  const date = saved.yen === 0 ? today : saved.date;
  return withPayments([{ ...saved, date, yen }]);
}
