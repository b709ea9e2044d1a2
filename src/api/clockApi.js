import { lt } from "drizzle-orm";
import { database } from "../db/database";
import { entries, shifts } from "../db/schema";
import { businessDateOf } from "../domain/calendar";
import { Refusal } from "../domain/errors";
import { check, stored } from "../domain/input/stored";
import { nightExtrasSchema } from "../domain/shifts/schema";
import { checkLength, isForgotten } from "../domain/shifts/times";
import { perUseItems } from "../domain/shop/versions";
import { now } from "../services/clock";
import { newId } from "../services/random";
import { requireWritable } from "./records/access";
import { deleteRecord, readRecord, saveRecord } from "./records/save";
import {
  checkOverlaps,
  findOpenShift,
  openShift,
  readEntries,
  readRecentShifts,
} from "./records/shifts";
import { readShop, termsOn } from "./records/shops";

const EXTRAS = nightExtrasSchema(stored);

async function findAdvance(db, { shopId, businessDate }) {
  const found = await readEntries(db, shopId, { start: businessDate, end: businessDate });
  return found.find((entry) => entry.kind === "advance");
}

/** Tonight's ride, hair and advance: as already logged, or else as on her last night. */
async function extrasOf(db, shift) {
  const items = perUseItems(termsOn(await readShop(db, shift.shopId), shift.businessDate));
  const [last] = await readRecentShifts(
    db,
    shift.shopId,
    1,
    lt(shifts.businessDate, shift.businessDate),
  );
  const advance = (await findAdvance(db, shift)) ?? (last && (await findAdvance(db, last)));
  const lastUses = (last?.uses ?? []).filter((use) =>
    items.some(({ id }) => id === use.deductionId),
  );
  const uses = shift.uses.length > 0 ? shift.uses : lastUses;
  return { shiftId: shift.id, items, uses, advance: advance?.yen ?? 0 };
}

export const clockApi = {
  /** A second tap finds the shift already open. Returns the names of other shops it overlaps. */
  clockIn: (shopId) =>
    database.write(async (db) => {
      await requireWritable(db, shopId);
      const [open, start] = [await findOpenShift(db), now()];
      if (open?.shopId === shopId && !isForgotten(open, start)) return [];
      const date = businessDateOf(start, (await readShop(db, shopId)).cutoffMinutes);
      return (await openShift(db, shopId, date, start)).overlappedShops;
    }),

  /** Works in a read-only shop too. Returns the extras to offer, or null after a second tap. */
  clockOut: () =>
    database.write(async (db) => {
      const open = await findOpenShift(db);
      if (!open) return null;
      const end = now();
      if (isForgotten(open, end)) throw new Refusal("endTimeNeeded");
      checkLength({ ...open, end });
      await checkOverlaps(db, { ...open, end });
      await saveRecord(db, shifts, open, { end });
      return extrasOf(db, open);
    }),

  saveExtras: (shiftId, input) =>
    database.write(async (db) => {
      const { uses, advance } = check(EXTRAS, input);
      const shift = await readRecord(db, shifts, shiftId);
      await requireWritable(db, shift.shopId);
      await saveRecord(db, shifts, shift, { uses });

      const saved = await findAdvance(db, shift);
      if (advance === 0) return saved && deleteRecord(db, entries, saved.id);
      const fresh = {
        id: newId(),
        shopId: shift.shopId,
        date: shift.businessDate,
        kind: "advance",
        label: "",
      };
      return saveRecord(db, entries, saved, { ...(saved ? {} : fresh), yen: advance });
    }),
};
