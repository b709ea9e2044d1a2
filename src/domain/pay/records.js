import { sumOf } from "../lists.js";
import { scaleDown } from "../money/index.js";

// The records behind a line, each with its share. A line is rounded once, so a record takes the
// increase in the running total, and the shares add up to the line with no yen lost.

export const shiftRecord = ({ id, date }, amount = 0, quantity = null) => ({
  type: "shift",
  id,
  shiftId: id,
  date,
  quantity,
  amount,
});

/** A business date's part in something that is worked out on the whole period. */
export const dayRecord = (date, base) => ({ type: "day", id: date, date, base, amount: 0 });

export const entryRecords = ({ entryId, date, amount }) => [
  { type: "entry", id: entryId, date, amount },
];

/** Shares out what `payFor` gives for the running total of the records' `field`. */
export function shareByRunningTotal(records, field, payFor) {
  let total = 0;
  let shared = 0;
  for (let i = 0; i < records.length; i++) {
    total += records[i][field];
    const soFar = payFor(total);
    records[i].amount += soFar - shared;
    shared = soFar;
  }
  return records;
}

export function shareEvenly(records, yen) {
  if (yen === 0) return records;
  records.forEach((record, index) => {
    record.amount +=
      scaleDown(yen, index + 1, records.length) - scaleDown(yen, index, records.length);
  });
  return records;
}

/** Shares `yen` out in proportion to the records' `base`. */
export function shareByBase(records, yen) {
  if (yen === 0) return records;
  const whole = sumOf(records, (record) => record.base);
  if (whole === 0) return shareEvenly(records, yen);
  return shareByRunningTotal(records, "base", (total) => scaleDown(total, yen, whole));
}

/** The signed shares of some lines, added up by date. */
export function sharesByDate(lines) {
  const totals = {};
  for (const { sign, records } of lines) {
    for (let i = 0; i < records.length; i++) {
      const { date, amount } = records[i];
      totals[date] = (totals[date] ?? 0) + sign * amount;
    }
  }
  return totals;
}
