import { database } from "../db/database";
import { settings } from "../db/schema";
import { check, stored } from "../domain/input/stored";
import { settingsSchema } from "../domain/settings";
import { readSettings } from "./records/settings";

const SETTINGS = settingsSchema(stored);

export const settingsApi = {
  get: () => database.read(readSettings),

  change: (changes) =>
    database.write(async (db) => {
      const values = check(SETTINGS, { ...(await readSettings(db)), ...changes });
      await db
        .insert(settings)
        .values({ id: "settings", ...values })
        .onConflictDoUpdate({ target: settings.id, set: values });
      return values;
    }),
};
