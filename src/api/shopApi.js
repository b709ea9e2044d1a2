import { EARLIEST_DATE } from "../constants/limits";
import { database } from "../db/database";
import { shops } from "../db/schema";
import { Refusal } from "../domain/errors";
import { check, stored } from "../domain/input/stored";
import { toldApart } from "../domain/shop/sameNames";
import { shopSchema } from "../domain/shop/schema";
import { versionAt } from "../domain/shop/versions";
import { deviceStore } from "../services/deviceStore";
import { keepWritable, onlyWritableShopId, requirePro } from "./records/access";
import { deleteRecord, findRecord, saveRecord } from "./records/save";
import { hasRecords, readShop, readShopList, saveVersions, todayAt } from "./records/shops";

const SHOP = shopSchema(stored);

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

  keepWritable,
  getCurrentId: () => deviceStore.get("currentShopId"),
  setCurrentId: (shopId) => deviceStore.set("currentShopId", shopId),
};
