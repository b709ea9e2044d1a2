import { LRUCache } from "lru-cache";
import { sumOf } from "../domain/lists";

// Roughly in bytes. A heavy month fits in one entry, and a year is too large to keep.
const LIMITS = { maxSize: 2_000_000, maxEntrySize: 500_000 };

const sizeOf = (rows, key) =>
  key.length + sumOf(rows, (row) => sumOf(row, (value) => 24 + (value?.length ?? 0)));

/**
 * Drizzle's proxy callback, over `run(query, params, isWrite)`. Every screen reads the same shop
 * and period, so a query's rows are kept until anything is written or rolled back.
 */
export function rememberingAnswers(run) {
  const answers = new LRUCache({ ...LIMITS, sizeCalculation: sizeOf });

  let writes = 0;
  function forget() {
    writes += 1;
    answers.clear();
  }

  async function rowsOf(query, params) {
    const key = JSON.stringify(params) + query;
    const known = answers.get(key);
    if (known) return known;
    const before = writes;
    const rows = await run(query, params, false);
    // A job that failed may have left this read running into the next job's write.
    if (writes === before) answers.set(key, rows);
    return rows;
  }

  return {
    forget,
    async ask(query, params, method) {
      if (method === "run") {
        return { rows: await run(query, params, true).finally(forget) };
      }
      const rows = await rowsOf(query, params);
      return { rows: method === "get" ? rows[0] : rows };
    },
  };
}
