import { sumOf } from "../lists.js";
import { scaleDown } from "../money/index.js";

// The records behind a line, each with its share. A line is rounded once, so a record takes the
// increase in the running total, and the shares add up to the line with no yen lost.

export const shiftRecord = ({ id, date }, figures) => ({
  type: "shift",
  id,
  shiftId: id,
  date,
  amount: 0,
  ...figures,
});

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
  records.forEach((record, index) => {
    record.amount +=
      scaleDown(yen, index + 1, records.length) - scaleDown(yen, index, records.length);
  });
  return records;
}

/** Shares `yen` out in proportion to the records' `base`. */
export function shareByBase(records, yen) {
  const whole = sumOf(records, (record) => record.base);
  if (whole === 0) return shareEvenly(records, yen);
  return shareByRunningTotal(records, "base", (total) => scaleDown(total, yen, whole));
}

/** The signed shares of some lines, added up by a `field` of their records. */
export function sharesBy(field, lines) {
  const totals = new Map();
  for (const { sign, records } of lines) {
    // Records come in runs of one shift, and a run is added to the map once.
    let run = 0;
    for (let i = 0; i < records.length; i++) {
      const key = records[i][field];
      run += records[i].amount;
      if (i + 1 < records.length && records[i + 1][field] === key) continue;
      totals.set(key, (totals.get(key) ?? 0) + sign * run);
      run = 0;
    }
  }
  return totals;
}
