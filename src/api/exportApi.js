import { database } from "../db/database";
import { yearCsv } from "../domain/export/yearCsv";
import { summariseYear } from "../domain/export/yearSummary";
import { shareFile } from "../services/files";
import { requirePro } from "./records/access";
import { readYear } from "./records/periods";
import { readShop } from "./records/shops";

async function summary(year, shopIds) {
  await requirePro();
  return database.read(async (db) => {
    const shops = [];
    for (const shopId of shopIds) {
      const shop = await readShop(db, shopId);
      shops.push({ ...shop, periods: await readYear(db, shop, year) });
    }
    return summariseYear(year, shops);
  });
}

export const exportApi = {
  summary,
  shareCsv: async (year, shopIds, t) =>
    shareFile(`pay-${year}.csv`, yearCsv(await summary(year, shopIds), t), "text/csv"),
};
