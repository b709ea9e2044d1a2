import { nightApi } from "../src/api/nightApi";
import { writeEntry, writeShift } from "../src/api/records/nights";
import { readRecord } from "../src/api/records/save";
import { database } from "../src/db/database";
import { shifts } from "../src/db/schema";

// The app saves a night whole. These take one of its records through the same steps.

export const shiftApi = {
  save: (input) => database.write(async (db) => void (await writeShift(db, input))),

  async remove(shiftId) {
    const { shopId } = await database.read((db) => readRecord(db, shifts, shiftId));
    await nightApi.remove({ shopId, shiftIds: [shiftId], entryIds: [] });
  },
};

export const entryApi = {
  save: (input) => database.write((db) => writeEntry(db, input)),
  remove: (entryId) => nightApi.remove({ shiftIds: [], entryIds: [entryId] }),
};
