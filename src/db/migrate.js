import { Refusal } from "../domain/errors";
import { STEPS } from "./upgrades";

export async function inTransaction(sqlite, work) {
  await sqlite.execAsync("begin immediate");
  try {
    const result = await work();
    await sqlite.execAsync("commit");
    return result;
  } catch (error) {
    // A full disk rolls back by itself, and a second rollback would hide that cause.
    if (await sqlite.isInTransactionAsync()) await sqlite.execAsync("rollback");
    throw error;
  }
}

/** Runs before foreign keys are on: a step that rebuilds a table would cascade to its children. */
export async function migrate(sqlite, steps = STEPS) {
  const { user_version: version } = await sqlite.getFirstAsync("pragma user_version");
  if (version > steps.length) throw new Refusal("databaseNewer");

  for (let step = version; step < steps.length; step++) {
    await inTransaction(sqlite, async () => {
      await steps[step](sqlite);
      await sqlite.execAsync(`pragma user_version = ${step + 1}`);
    });
  }
}
