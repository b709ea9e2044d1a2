import { desc } from "drizzle-orm";
import { shifts } from "../../db/schema";
import { Refusal } from "../../domain/errors";
import { billing } from "../../services/billing";
import { deviceStore } from "../../services/deviceStore";
import { readShopList } from "./shops";

export const keepWritable = (shopId) => deviceStore.set("keptShopId", shopId);

export async function requirePro() {
  if (!(await billing.isProActive())) throw new Refusal("proRequired");
}

/** The one shop that she may write to without Pro, or null when she may write to all. */
export async function onlyWritableShopId(db, shops) {
  if (shops.length < 2) return null;
  const kept = await deviceStore.get("keptShopId");
  if (await billing.isProActive()) {
    if (kept) await keepWritable(null);
    return null;
  }
  if (shops.some((shop) => shop.id === kept)) return kept;

  const last = await db
    .select({ shopId: shifts.shopId })
    .from(shifts)
    .orderBy(desc(shifts.businessDate), desc(shifts.start))
    .limit(1)
    .get();
  // Remembered, so that deleting that last shift doesn't lock her out of the shop.
  const shopId = last?.shopId ?? shops[0].id;
  await keepWritable(shopId);
  return shopId;
}

export async function requireWritable(db, ...shopIds) {
  const only = await onlyWritableShopId(db, await readShopList(db));
  if (only && shopIds.some((shopId) => shopId !== only)) throw new Refusal("shopReadOnly");
}
