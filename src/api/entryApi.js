import { database } from "../db/database";
import { removeEntry, writeEntry } from "./records/nights";

export const entryApi = {
  save: (input) => database.write((db) => writeEntry(db, input)),
  remove: (entryId) => database.write((db) => removeEntry(db, entryId)),
};
