import { device, step } from "./device";

const wrappers = new WeakMap();

/**
 * Android gives a second caller the same connection in a new wrapper, and closes it when the first
 * wrapper is collected. This collects all but the latest.
 */
export function collectGarbage() {
  if (wrappers.get(device.sqlite) > 1) device.sqlite.close();
}

/** Real SQLite (sql.js) behind the part of expo-sqlite's interface that the app uses. */
export async function openDatabaseAsync() {
  const { sqlite } = device;
  wrappers.set(sqlite, (wrappers.get(sqlite) ?? 0) + 1);
  return {
    async execAsync(source) {
      if (source !== "rollback") step(source);
      sqlite.exec(source);
    },
    async getFirstAsync(source) {
      const [{ columns, values }] = sqlite.exec(source);
      return Object.fromEntries(columns.map((column, index) => [column, values[0][index]]));
    },
    async getAllAsync(source) {
      const [{ columns, values } = { values: [] }] = sqlite.exec(source);
      return values.map((row) => Object.fromEntries(columns.map((name, at) => [name, row[at]])));
    },
    async runAsync(source, params) {
      step(source);
      sqlite.run(source, params);
    },
    async isInTransactionAsync() {
      try {
        sqlite.exec("begin; rollback");
        return false;
      } catch {
        return true;
      }
    },
    async prepareAsync(source) {
      const statement = sqlite.prepare(source);
      device.openStatements += 1;
      return {
        async executeForRawResultAsync(params) {
          step(source);
          device.queries += 1;
          statement.bind(params.map((param) => param ?? null));
          const rows = [];
          while (statement.step()) rows.push(statement.get());
          return { changes: sqlite.getRowsModified(), getAllAsync: async () => rows };
        },
        async finalizeAsync() {
          device.openStatements -= 1;
          statement.free();
        },
      };
    },
  };
}
