import { Gunzip, Gzip, strFromU8, strToU8 } from "fflate";
import { concatBytes } from "@noble/hashes/utils.js";
import { Refusal } from "../errors.js";
import { moment } from "../input/stored.js";
import { checkTogether, RECORDS } from "./records.js";
import { upgradeRecords } from "./upgrades.js";

const MAX_UNPACKED_MEGABYTES = 64;
// Gzip inflates at most about 1,000 times, so a slice overshoots the limit by 8 MB at worst.
const SLICE_BYTES = 8 * 1024;
const LINE_FEED = 10;

/** Counts unpacked bytes, alike for writing and reading, and refuses them past the limit. */
function sizeGuard() {
  let size = 0;
  return (bytes) => {
    size += bytes.length;
    if (size <= MAX_UNPACKED_MEGABYTES * 1024 * 1024) return bytes;
    throw new Refusal("backupUnpacksTooLarge", { limit: MAX_UNPACKED_MEGABYTES });
  };
}

/**
 * Gzipped JSON lines, a page of rows at a time, so that no step holds the screen for long. With no
 * `savedAt`, the same records always give the same bytes.
 */
export function payloadWriter(savedAt) {
  const [chunks, counted] = [[], sizeGuard()];
  const gzip = new Gzip({ level: 1, mtime: 0 }, (chunk) => chunks.push(chunk));
  const addLine = (value) => gzip.push(counted(strToU8(`${JSON.stringify(value)}\n`)));
  addLine({ savedAt });
  return {
    add: (table, rows) => addLine({ table, rows }),
    finish() {
      gzip.push(new Uint8Array(0), true);
      return concatBytes(...chunks);
    },
  };
}

function unpack(payload) {
  const [chunks, counted] = [[], sizeGuard()];
  const gunzip = new Gunzip((chunk) => chunks.push(counted(chunk)));
  for (let start = 0; start < payload.length; start += SLICE_BYTES) {
    const end = start + SLICE_BYTES;
    gunzip.push(payload.subarray(start, end), end >= payload.length);
  }
  return concatBytes(...chunks);
}

function* linesOf(bytes) {
  for (let start = 0; start < bytes.length;) {
    const found = bytes.indexOf(LINE_FEED, start);
    const end = found === -1 ? bytes.length : found;
    yield JSON.parse(strFromU8(bytes.subarray(start, end)));
    start = end + 1;
  }
}

/** `{ savedAt, records }`, with every record brought up to date and checked. */
export function readPayload(payload, format) {
  try {
    const lines = linesOf(unpack(payload));
    const savedAt = moment.optional().parse(lines.next().value.savedAt);
    const saved = Object.fromEntries(Object.keys(RECORDS).map((table) => [table, []]));
    for (const { table, rows } of lines) saved[table].push(...rows);
    const records = upgradeRecords(saved, format);
    for (const [table, schema] of Object.entries(RECORDS)) {
      records[table] = records[table].map((row) => schema.parse(row));
    }
    checkTogether(records);
    return { savedAt, records };
  } catch (cause) {
    throw cause instanceof Refusal ? cause : new Refusal("backupInvalid", { cause });
  }
}
