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

/** Of the phone's `ids`, by table, the tables with any that a backup's `records` lack. */
export const tablesLacking = (records, ids) =>
  COUNTED.filter((table) => {
    const held = new Set(records[table].map(({ id }) => id));
    return ids[table].some((id) => !held.has(id));
  });

/** The parts of a summary in which `backup` has less than `phone`, or that are `lacking` a record. */
export const shortfallsOf = (backup, phone, lacking) => [
  ...COUNTS.filter((part) => backup[part] < phone[part] || lacking.includes(part)),
  ...((backup.lastNight ?? "") < (phone.lastNight ?? "") ? ["lastNight"] : []),
];

export const recordsIn = (summary) => sumOf(COUNTS, (part) => summary[part]);

/** Each writer's last file, from `syncFilesAmong`'s list, unless another went on from it. */
export function lastOfEachWriter(files) {
  const lasts = [...groupBy(files, (file) => file.writer).values()].map(([last]) => last);
  const isFollowed = ({ writer, sequence }) =>
    lasts.some(({ follows }) => follows?.writer === writer && follows.sequence >= sequence);
  return lasts.filter((file) => !isFollowed(file));
}

/** Among equals the latest is first, but one dated after `nowStamp` had a wrong clock, and is last. */
export function fullestFirst(files, fullnessOf, nowStamp) {
  const timeOf = ({ stamp }) => (stamp > nowStamp ? "" : stamp);
  return [...files].sort(
    (a, b) => fullnessOf(b) - fullnessOf(a) || compareText(timeOf(b), timeOf(a)),
  );
}

/**
 * Whether a writer's last file may hold records that this phone lacks. `seen` has the last
 * sequence of each writer that this phone wrote, restored or turned down, and `settledStamp` the
 * time of the latest backup that it restored.
 */
export function isNews(file, { seen, settledStamp }, phone) {
  if (file.counts && file.counts.shifts === 0) return false;
  if (file.writer in seen) return file.sequence > seen[file.writer];
  const holdsMore = file.counts !== null && file.counts.records > recordsIn(phone);
  return holdsMore || file.stamp > settledStamp;
}
