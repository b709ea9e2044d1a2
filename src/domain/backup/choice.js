import { minutesBetween } from "../calendar/index.js";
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

export const COMPARED = [...COUNTED, "termsVersions"];

/**
 * The tables in which the phone has a record, or a later change to one, that a backup's `records`
 * lack. `changedAt` has the time of each one's last change, by table and id.
 */
export const tablesLacking = (records, changedAt) =>
  COMPARED.filter((table) => {
    const held = new Map(records[table].map(({ id, updatedAt }) => [id, updatedAt]));
    const isLacking = ([id, at]) =>
      !held.has(id) || (held.get(id) !== at && minutesBetween(held.get(id), at) > 0);
    return Object.entries(changedAt[table]).some(isLacking);
  });

/** The parts of a summary in which `backup` has less than `phone`, and the tables `lacking`. */
export const shortfallsOf = (backup, phone, lacking) => [
  ...new Set([...COUNTS.filter((part) => backup[part] < phone[part]), ...lacking]),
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

/** A writer's first file, with just as much as the one of `files` that it went on from. */
const isCopy = ({ sequence, follows, counts }, files) =>
  sequence === 1 &&
  files.some(
    (file) =>
      file.writer === follows.writer &&
      file.sequence === follows.sequence &&
      file.counts?.records === counts.records,
  );

/** Among equals the latest is first, but one dated after `nowStamp` had a wrong clock, and is last. */
export function fullestFirst(files, fullnessOf, nowStamp) {
  const timeOf = ({ stamp }) => (stamp > nowStamp ? "" : stamp);
  return [...files].sort(
    (a, b) => fullnessOf(b) - fullnessOf(a) || compareText(timeOf(b), timeOf(a)),
  );
}

/**
 * Whether a writer's last of `files` may hold records that this phone lacks. `seen` has the last
 * sequence of each writer that this phone wrote, restored or turned down, and `settledStamp` the
 * time of the latest backup that it restored.
 */
export function isNews(file, files, { seen, settledStamp }, phone) {
  if (file.counts && file.counts.shifts === 0) return false;
  if (file.writer in seen) return file.sequence > seen[file.writer];
  if (file.follows && file.follows.sequence <= seen[file.follows.writer])
    return !isCopy(file, files);
  const holdsMore = file.counts !== null && file.counts.records > recordsIn(phone);
  return holdsMore || file.stamp > settledStamp;
}
