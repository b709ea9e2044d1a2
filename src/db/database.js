import { drizzle } from "drizzle-orm/sqlite-proxy";
import { openDatabaseAsync } from "expo-sqlite";
import { createSignal } from "../services/signal";
import { rememberingAnswers } from "./answers";
import { inTransaction, migrate } from "./migrate";
import { revision } from "./schema";
import { statementRunner } from "./statements";
import { createTurns } from "./turns";

const COUNT_WRITE =
  "insert into revision (id, value) values (1, 1) on conflict (id) do update set value = value + 1";

// One connection: a write made during another caller's transaction would be rolled back with it.
// So every read and write takes its turn as a whole job, and must not start another inside itself.
const turns = createTurns();
const commits = createSignal();
let sqlite = null;
let db = null;
let answers = null;
let isChanged = false;

export const database = {
  /**
   * Connects once, even if a failed start is tried again. Android hands a second caller the same
   * connection, and closes it when the first caller's wrapper is collected.
   */
  open: () =>
    turns.write(async () => {
      if (db) return;
      sqlite ??= await openDatabaseAsync("pay-note.db");
      await migrate(sqlite);
      // Secure delete overwrites an erased customer's name in the file, not only in the table.
      // Emptying the journal is as safe as deleting it, and quicker.
      await sqlite.execAsync(
        "pragma foreign_keys = on; pragma secure_delete = on; pragma journal_mode = truncate",
      );
      // 16 MB holds ten years, so a search or a year's totals read the disk only once.
      await sqlite.execAsync("pragma cache_size = -16000");
      answers = rememberingAnswers(statementRunner(sqlite, () => (isChanged = true)));
      db = drizzle(answers.ask);
    }),

  read: (work) => turns.read(() => work(db)),

  /** For a screen that is blank until it has read, ahead of those that are only catching up. */
  readFirst: (work) => turns.read(() => work(db), { goesFirst: true }),

  /** All of `work` is saved, or none of it. */
  write: (work) =>
    turns.write(async () => {
      isChanged = false;
      const result = await inTransaction(sqlite, async () => {
        const result = await work(db);
        if (isChanged) await sqlite.execAsync(COUNT_WRITE);
        return result;
      }).finally(answers.forget);
      if (isChanged) commits.announce();
      return result;
    }),

  /** Calls `listener` after each commit that changed a row. Gives a function that stops it. */
  onCommit: commits.subscribe,

  /** Lets go of the connection, as the end of the process does, so that a test can change phones. */
  forget: () => turns.write(() => void (sqlite = db = null)),
};

export const readRevision = async (tx) => (await tx.select().from(revision).get())?.value ?? 0;
