import { settings } from "../../db/schema";
import { DEFAULT_SETTINGS } from "../../domain/settings";

export async function readSettings(db) {
  const { id, ...values } = (await db.select().from(settings).get()) ?? DEFAULT_SETTINGS;
  return values;
}
