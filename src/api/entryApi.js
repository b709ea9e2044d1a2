import { database } from "../db/database";
import { entries } from "../db/schema";
import { check, stored } from "../domain/input/stored";
import { entrySchema } from "../domain/shifts/schema";
import { requireWritable } from "./records/access";
import { deleteRecord, findRecord, readRecord, saveRecord } from "./records/save";

const ENTRY = entrySchema(stored);

export const entryApi = {
  get: (entryId) => database.read((db) => readRecord(db, entries, entryId)),

  save: (input) =>
    database.write(async (db) => {
      const entry = check(ENTRY, input);
      const saved = await findRecord(db, entries, entry.id);
      await requireWritable(db, entry.shopId, saved?.shopId ?? entry.shopId);
      await saveRecord(db, entries, saved, entry);
    }),

  remove: (entryId) =>
    database.write(async (db) => {
      await requireWritable(db, (await readRecord(db, entries, entryId)).shopId);
      await deleteRecord(db, entries, entryId);
    }),
};
