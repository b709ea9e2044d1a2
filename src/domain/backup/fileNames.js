import { compareText } from "../lists.js";

const KEEP_LATEST = 5;
const NAME = /^paynote-(\d{8}T\d{4}Z)-([0-9a-f]{8})-(\d+)\.paynote$/;

/** A moment in UTC, so that stamps from any time zone sort in time. */
export const stampOf = (moment) =>
  `${new Date(moment).toISOString().slice(0, 16).replace(/[-:]/g, "")}Z`;

export const savedFileName = (savedAt) => `paynote-${stampOf(savedAt)}.paynote`;

export const syncFileName = (savedAt, writer, sequence) =>
  `paynote-${stampOf(savedAt)}-${writer}-${String(sequence).padStart(6, "0")}.paynote`;

/** The sync files among `names`, newest first. */
export const syncFilesAmong = (names) =>
  names
    .map((name) => NAME.exec(name))
    .filter(Boolean)
    .map(([name, stamp, writer, sequence]) => ({
      name,
      stamp,
      writer,
      sequence: Number(sequence),
      savedAt: stamp.replace(/(....)(..)(..)T(..)/, "$1-$2-$3T$4:"),
    }))
    .sort((a, b) => compareText(b.stamp, a.stamp) || b.sequence - a.sequence);

/** Of one writer's good files: the last few, and the last of each month. */
export function namesToKeep(names) {
  // By sequence, because a phone's clock can be put back.
  const files = syncFilesAmong(names).sort((a, b) => b.sequence - a.sequence);
  const months = new Set();
  const isLastOfMonth = ({ stamp }) =>
    !months.has(stamp.slice(0, 6)) && months.add(stamp.slice(0, 6));
  return files
    .filter((file, index) => isLastOfMonth(file) || index < KEEP_LATEST)
    .map((f) => f.name);
}
