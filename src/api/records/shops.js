import { asc, eq, sql } from "drizzle-orm";
import { entries, payslips, shifts, shops, termsVersions } from "../../db/schema";
import { businessDateOf } from "../../domain/calendar";
import { Refusal } from "../../domain/errors";
import { groupBy } from "../../domain/lists";
import { contentOf, versionAt } from "../../domain/shop/versions";
import { now } from "../../services/clock";
import { newId } from "../../services/random";
import { prepared } from "./prepared";
import { deleteRecord, saveRecord } from "./save";

const shopsWithNames = prepared((db) =>
  db
    .select({
      id: shops.id,
      cutoffMinutes: shops.cutoffMinutes,
      startsOn: termsVersions.startsOn,
      name: termsVersions.name,
      address: termsVersions.address,
    })
    .from(shops)
    .innerJoin(termsVersions, eq(termsVersions.shopId, shops.id))
    .orderBy(shops.createdAt, sql`shops.rowid`, termsVersions.startsOn),
);

/** Her shops in the order that she added them, each under today's name. */
export async function readShopList(db) {
  const byShop = groupBy(await shopsWithNames(db).all(), (row) => row.id);
  return [...byShop.values()].map((versions) => {
    const { startsOn, ...shop } = versionAt(versions, todayAt(versions[0]));
    return shop;
  });
}

const shopWithVersions = prepared((db) =>
  db
    .select({ shop: shops, version: termsVersions })
    .from(shops)
    .innerJoin(termsVersions, eq(termsVersions.shopId, shops.id))
    .where(eq(shops.id, sql.placeholder("shopId")))
    .orderBy(asc(termsVersions.startsOn)),
);

/** A shop under today's name, with its `versions`, oldest first. */
export async function readShop(db, shopId) {
  const rows = await shopWithVersions(db).all({ shopId });
  if (rows.length === 0) throw new Refusal("gone");
  const shop = { ...rows[0].shop, versions: rows.map((row) => row.version) };
  return { ...shop, name: nameOn(shop, todayAt(shop)) };
}

export const todayAt = (shop) => businessDateOf(now(), shop.cutoffMinutes);

export const nameOn = (shop, date) => versionAt(shop.versions, date).name;

export const termsOn = (shop, date) => versionAt(shop.versions, date).terms;

export async function hasRecords(db, shopId) {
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

/** Makes the shop's saved versions equal `versions`. */
export async function saveVersions(db, shop, versions) {
  for (const saved of shop.versions) {
    if (!versions.some(({ id }) => id === saved.id))
      await deleteRecord(db, termsVersions, saved.id);
  }
  for (const { id = newId(), startsOn, ...version } of versions) {
    const saved = shop.versions.find((version) => version.id === id);
    const values = { id, shopId: shop.id, startsOn, ...contentOf(version) };
    await saveRecord(db, termsVersions, saved, values);
  }
}
