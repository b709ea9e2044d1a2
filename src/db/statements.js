// Bulk inserts come in many sizes, and keeping each would only hold memory.
const MOST_PARAMS_TO_KEEP = 40;

/**
 * Runs a query and gives its rows, and calls `onChange` if it changed any. Each prepare is a trip to
 * SQLite's thread, so statements are kept: one for each run of a query that is under way at once.
 */
export function statementRunner(sqlite, onChange) {
  const idle = new Map();

  return async (query, params, isWrite) => {
    const statement = idle.get(query)?.pop() ?? (await sqlite.prepareAsync(query));
    let isKept = false;
    try {
      const result = await statement.executeForRawResultAsync(params);
      if (isWrite && result.changes > 0) onChange();
      // On the web, reading the rows of a write runs the write again.
      const rows = isWrite ? [] : await result.getAllAsync();
      isKept = params.length <= MOST_PARAMS_TO_KEEP;
      return rows;
    } finally {
      if (isKept) idle.set(query, [...(idle.get(query) ?? []), statement]);
      // Finalizing a failed statement reports its error a second time.
      else await statement.finalizeAsync().catch(() => {});
    }
  };
}
