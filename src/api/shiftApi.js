import { database } from "../db/database";
import { shifts } from "../db/schema";
import { requireWritable } from "./records/access";
import { removeShift, writeShift } from "./records/nights";
import { readRecord } from "./records/save";

export const shiftApi = {
  save: (input) => database.write(async (db) => void (await writeShift(db, input))),

  remove: (shiftId) =>
    database.write(async (db) => {
      const shift = await readRecord(db, shifts, shiftId);
      await requireWritable(db, shift.shopId);
      await removeShift(db, shift);
    }),
};
