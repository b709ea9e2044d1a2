import { eq } from "drizzle-orm";
import { z } from "zod";
import { database } from "../db/database";
import { shifts, shops } from "../db/schema";
import { businessDateOf } from "../domain/calendar";
import { check, stored } from "../domain/input/stored";
import { isInRange } from "../domain/shifts/times";
import { requireWritable } from "./records/access";
import { refreshEveryLastVisit } from "./records/customers";
import { moveEntries, readEntriesOf } from "./records/nights";
import { moveDailyPay } from "./records/payslipMoves";
import { rowsAsJson } from "./records/rowsAsJson";
import { readRecord, saveRecord } from "./records/save";
import { readShop } from "./records/shops";

const CUTOFF = z.object({ cutoffMinutes: stored("cutoff") });

async function shiftsToMove(db, shopId) {
  const { cutoffMinutes } = await readRecord(db, shops, shopId);
  const { id, start, businessDate } = shifts;
  const { all } = await db
    .select({ all: rowsAsJson(shifts, { id, start, businessDate }, eq(shifts.shopId, shopId)) })
    .from(shops)
    .where(eq(shops.id, shopId))
    .get();
  return all
    .map((saved) => ({ saved, to: businessDateOf(saved.start, cutoffMinutes) }))
    .filter(({ saved, to }) => to !== saved.businessDate && isInRange(to));
}

export const cutoffApi = {
  setCutoff: (shopId, cutoffMinutes) =>
    database.write(async (db) => {
      await requireWritable(db, shopId);
      const saved = await readRecord(db, shops, shopId);
      await saveRecord(db, shops, saved, check(CUTOFF, { cutoffMinutes }));
    }),

  countShiftsToMove: (shopId) =>
    database.read(async (db) => (await shiftsToMove(db, shopId)).length),

  recomputeBusinessDates: (shopId) =>
    database.write(async (db) => {
      await requireWritable(db, shopId);
      const moves = await shiftsToMove(db, shopId);
      // Whose each entry is, is settled first: one night may move onto the day that another leaves.
      for (const move of moves) move.own = await readEntriesOf(db, { ...move.saved, shopId });
      const dates = moves.map(({ saved, to }) => ({ from: saved.businessDate, to }));
      await moveDailyPay(db, await readShop(db, shopId), dates);
      for (const { saved, to, own } of moves) {
        await saveRecord(db, shifts, saved, { businessDate: to });
        await moveEntries(db, own, { id: saved.id, shopId, businessDate: to });
      }
      if (moves.length > 0) await refreshEveryLastVisit(db);
      return moves.length;
    }),
};
