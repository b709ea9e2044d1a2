import { eq, sql } from "drizzle-orm";
import { EARLIEST_DATE } from "../constants/limits";
import { database } from "../db/database";
import { entries, payslips, shifts, shops } from "../db/schema";
import { businessDateOf } from "../domain/calendar";
import { Refusal } from "../domain/errors";
import { check, stored } from "../domain/input/stored";
import { toldApart } from "../domain/shop/sameNames";
import { shopSchema } from "../domain/shop/schema";
import { versionAt } from "../domain/shop/versions";
import { deviceStore } from "../services/deviceStore";
import { keepWritable, onlyWritableShopId, requirePro, requireWritable } from "./records/access";
import { refreshEveryLastVisit } from "./records/customers";
import { deleteRecord, findRecord, readRecord, saveRecord } from "./records/save";
import { readShop, readShopList, saveVersions, todayAt } from "./records/shops";

const SHOP = shopSchema(stored);
const CUTOFF = SHOP.pick({ cutoffMinutes: true });

async function hasRecords(db, shopId) {
  for (const table of [shifts, entries, payslips]) {
    const any = db
      .select({ one: sql`1` })
      .from(table)
      .where(eq(table.shopId, shopId))
      .limit(1);
    if (await any.get()) return true;
  }
  return false;
}

async function shiftsToMove(db, shopId) {
  const { cutoffMinutes } = await readRecord(db, shops, shopId);
  const all = await db
    .select({ id: shifts.id, start: shifts.start, businessDate: shifts.businessDate })
    .from(shifts)
    .where(eq(shifts.shopId, shopId));
  return all
    .map((saved) => ({ saved, businessDate: businessDateOf(saved.start, cutoffMinutes) }))
    .filter(({ saved, businessDate }) => businessDate !== saved.businessDate);
}

export const shopApi = {
  list: () =>
    database.read(async (db) => {
      const list = await readShopList(db);
      const only = await onlyWritableShopId(db, list);
      return toldApart(list).map((shop) => ({
        ...shop,
        readOnly: only !== null && shop.id !== only,
      }));
    }),

  get: (shopId) =>
    database.read(async (db) => {
      const shop = await readShop(db, shopId);
      const inForce = versionAt(shop.versions, todayAt(shop));
      return { ...shop, inForce, hasRecords: await hasRecords(db, shopId) };
    }),

  /** The form chooses the id, so a second tap on Save finds the shop already there. */
  create: (id, input) =>
    database.write(async (db) => {
      const { cutoffMinutes, ...version } = check(SHOP, input);
      if (await findRecord(db, shops, id)) return;
      if ((await readShopList(db)).length > 0) await requirePro();
      await saveRecord(db, shops, null, { id, cutoffMinutes });
      await saveVersions(db, { id, versions: [] }, [{ ...version, startsOn: EARLIEST_DATE }]);
    }),

  /** Only a shop set up by mistake can go: one with no records, that isn't her only one. */
  remove: (shopId) =>
    database.write(async (db) => {
      const isOnlyShop = (await readShopList(db)).length === 1;
      if (isOnlyShop || (await hasRecords(db, shopId))) throw new Refusal("shopInUse");
      await deleteRecord(db, shops, shopId);
    }),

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
      for (const { saved, businessDate } of moves)
        await saveRecord(db, shifts, saved, { businessDate });
      if (moves.length > 0) await refreshEveryLastVisit(db);
      return moves.length;
    }),

  keepWritable,
  getCurrentId: () => deviceStore.get("currentShopId"),
  setCurrentId: (shopId) => deviceStore.set("currentShopId", shopId),
};
