import { recordsIn } from "./choice.js";

const KEEP_LATEST = 5;
// Today, and the seven days with a backup before it.
const KEEP_DAYS = 8;
const MARK = "([0-9a-f]{8})-(\\d+)";
// Format 1's names end at the first mark.
const NAME = new RegExp(
  `^paynote-(\\d{8}T\\d{4}Z)-${MARK}(?:-(\\d+)-(\\d+)-(\\d+))?(?:-after-${MARK})?\\.paynote$`,
);

/** A moment in UTC. A UTC day turns at 09:00 in Japan, so it holds a whole night. */
export const stampOf = (moment) =>
  `${new Date(moment).toISOString().slice(0, 16).replace(/[-:]/g, "")}Z`;

export const savedFileName = (savedAt) => `paynote-${stampOf(savedAt)}.paynote`;

/**
 * The counts let her compare backups without downloading or unlocking them. `follows` is the file
 * that this writer's records went on from, if any.
 */
export function syncFileName({ savedAt, summary }, { writer, sequence, follows }) {
  const counts = [summary.shifts, summary.visits, recordsIn(summary)];
  const after = follows ? ["after", follows.writer, follows.sequence] : [];
  const parts = [stampOf(savedAt), writer, String(sequence).padStart(6, "0"), ...counts, ...after];
  return `paynote-${parts.join("-")}.paynote`;
}

/** The sync files among `names`. Each writer's come last written first, whatever its clock said. */
export const syncFilesAmong = (names) =>
  names
    .map((name) => NAME.exec(name))
    .filter(Boolean)
    .map(([name, stamp, writer, sequence, shifts, visits, records, ...after]) => ({
      name,
      stamp,
      writer,
      sequence: Number(sequence),
      savedAt: stamp.replace(/(....)(..)(..)T(..)/, "$1-$2-$3T$4:"),
      counts: shifts ? { shifts: +shifts, visits: +visits, records: +records } : null,
      follows: after[0] ? { writer: after[0], sequence: +after[1] } : null,
    }))
    .sort((a, b) => b.sequence - a.sequence);

const lastOfEach = (files, stampLength) =>
  files.filter(
    ({ stamp }, index) =>
      files.findIndex((file) => file.stamp.startsWith(stamp.slice(0, stampLength))) === index,
  );

/** Of one writer's good files: the last few, the last of each recent day and of each month. */
export function namesToKeep(names) {
  const files = syncFilesAmong(names);
  const kept = [
    ...files.slice(0, KEEP_LATEST),
    ...lastOfEach(files, "YYYYMMDD".length).slice(0, KEEP_DAYS),
    ...lastOfEach(files, "YYYYMM".length),
  ];
  return names.filter((name) => kept.some((file) => file.name === name));
}
