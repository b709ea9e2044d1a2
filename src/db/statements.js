// Bulk inserts come in many sizes, and keeping each would only hold memory.
const MOST_PARAMS_TO_KEEP = 40;

/** Runs a query and gives its rows. Each prepare is a trip to SQLite's thread, so statements are kept. */
export function statementRunner(sqlite) {
  const kept = new Map();

  return async (query, params, isWrite) => {
    const statement = kept.get(query) ?? (await sqlite.prepareAsync(query));
    kept.delete(query);
    try {
      const result = await statement.executeForRawResultAsync(params);
      // On the web, reading the rows of a write runs the write again.
      const rows = isWrite ? [] : await result.getAllAsync();
      if (params.length <= MOST_PARAMS_TO_KEEP) kept.set(query, statement);
      return rows;
    } finally {
      // Finalizing a failed statement reports its error a second time.
      if (!kept.has(query)) await statement.finalizeAsync().catch(() => {});
    }
  };
}
