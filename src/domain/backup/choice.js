import { compareText, groupBy, sumOf } from "../lists.js";

// Which backup she wants. A phone's clock can be wrong, and a later file can hold less (a new
// phone's first, or one written after a mistaken restore), so the date only breaks ties.

export const COUNTED = ["shifts", "visits", "customers", "entries", "payslips"];
const COUNTS = [...COUNTED, "payments"];

export const summaryOf = (records) => ({
  ...Object.fromEntries(
    COUNTED.map((table) => [table, records[table].filter((row) => !row.deleted).length]),
  ),
  payments: sumOf(records.payslips, ({ payments }) => payments.length),
  lastNight: records.shifts.reduce(
    (last, { businessDate }) => (last > businessDate ? last : businessDate),
    null,
  ),
});

/** The parts of a summary in which `backup` has less than `phone`. */
export const shortfallsOf = (backup, phone) => [
  ...COUNTS.filter((part) => backup[part] < phone[part]),
  ...((backup.lastNight ?? "") < (phone.lastNight ?? "") ? ["lastNight"] : []),
];

export const loggedIn = ({ shifts, visits }) => shifts + visits;

/** Each writer's last file, from `syncFilesAmong`'s list. */
export const lastOfEachWriter = (files) =>
  [...groupBy(files, (file) => file.writer).values()].map(([last]) => last);

export const fullestFirst = (files, fullnessOf) =>
  [...files].sort((a, b) => fullnessOf(b) - fullnessOf(a) || compareText(b.stamp, a.stamp));

/**
 * Whether a writer's last file may hold records that this phone lacks. `seen` has the last
 * sequence of each writer that this phone wrote, restored or turned down, and `settledStamp` the
 * time of the latest backup that it restored.
 */
export function isNews(file, { seen, settledStamp }, phone) {
  if (file.counts && loggedIn(file.counts) === 0) return false;
  if (file.writer in seen) return file.sequence > seen[file.writer];
  const holdsMore = file.counts !== null && loggedIn(file.counts) > loggedIn(phone);
  return holdsMore || file.stamp > settledStamp;
}
