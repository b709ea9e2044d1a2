import { device, step } from "./device";

/** Real SQLite (sql.js) behind the part of expo-sqlite's interface that the app uses. */
export async function openDatabaseAsync() {
  const { sqlite } = device;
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
      return {
        async executeForRawResultAsync(params) {
          step(source);
          device.queries += 1;
          statement.bind(params.map((param) => param ?? null));
          const rows = [];
          while (statement.step()) rows.push(statement.get());
          return { getAllAsync: async () => rows };
        },
        finalizeAsync: async () => statement.free(),
      };
    },
  };
}
