import { Gzip, gunzipSync, strFromU8, strToU8 } from "fflate";
import { concatBytes } from "@noble/hashes/utils.js";
import { Refusal } from "../errors.js";
import { moment } from "../input/stored.js";
import { checkTogether, RECORDS } from "./records.js";
import { upgradeRecords } from "./upgrades.js";

const LINE_FEED = 10;

/** Gzipped JSON lines, a page of rows at a time, so that no step holds the screen for long. */
export function payloadWriter(savedAt) {
  const chunks = [];
  const gzip = new Gzip({ level: 1, mtime: 0 }, (chunk) => chunks.push(chunk));
  const addLine = (value) => gzip.push(strToU8(`${JSON.stringify(value)}\n`));
  addLine({ savedAt });
  return {
    add: (table, rows) => addLine({ table, rows }),
    finish() {
      gzip.push(new Uint8Array(0), true);
      return concatBytes(...chunks);
    },
  };
}

function* linesOf(bytes) {
  for (let start = 0; start < bytes.length;) {
    const found = bytes.indexOf(LINE_FEED, start);
    const end = found === -1 ? bytes.length : found;
    yield JSON.parse(strFromU8(bytes.subarray(start, end)));
    start = end + 1;
  }
}

/** `{ savedAt, records }`, with every record checked. */
export function readPayload(payload, format) {
  try {
    const lines = linesOf(gunzipSync(payload));
    const savedAt = moment.parse(lines.next().value.savedAt);
    const saved = Object.fromEntries(Object.keys(RECORDS).map((table) => [table, []]));
    for (const { table, rows } of lines) saved[table].push(...rows);
    const records = upgradeRecords(saved, format);
    for (const [table, schema] of Object.entries(RECORDS)) {
      records[table] = records[table].map((row) => schema.parse(row));
    }
    checkTogether(records);
    return { savedAt, records };
  } catch (cause) {
    throw new Refusal("backupInvalid", { cause });
  }
}
