import { LATEST_DATE } from "../constants/limits";
import { database } from "../db/database";
import { shops } from "../db/schema";
import { addDays } from "../domain/calendar";
import { Refusal } from "../domain/errors";
import { check, stored } from "../domain/input/stored";
import { droppedItems } from "../domain/shop/droppedItems";
import { shopSchema, termsSchema } from "../domain/shop/schema";
import {
  changeTerms,
  correctAround,
  keepsDates,
  periodAt,
  sameValue,
  versionAt,
  versionEndAt,
} from "../domain/shop/versions";
import { requireWritable } from "./records/access";
import { saveRecord } from "./records/save";
import { isItemInUse } from "./records/shifts";
import { readPayslipDates, readShop, saveVersions, todayAt } from "./records/shops";

const SHOP = shopSchema(stored);
const TERMS = termsSchema(stored);

/** Where new terms may start. Any version but the one in force can only be corrected. */
function startsOf(shop, startsOn) {
  const today = todayAt(shop);
  if (versionAt(shop.versions, today).startsOn !== startsOn) return { correction: startsOn };
  const period = periodAt(shop.versions, today);
  return { thisPeriod: period.start, nextPeriod: addDays(period.end, 1), correction: startsOn };
}

async function unpricedFrom(db, shop, from, newTerms) {
  const { terms } = versionAt(shop.versions, from);
  const range = { start: from, end: versionEndAt(shop.versions, from) ?? LATEST_DATE };
  const unpriced = [];
  for (const item of droppedItems(terms, newTerms)) {
    if (await isItemInUse(db, shop.id, range, item)) unpriced.push(item);
  }
  return unpriced;
}

async function withoutVersion(db, shop, startsOn) {
  const versions = shop.versions.filter((version) => version.startsOn !== startsOn);
  if (startsOn === shop.versions[0].startsOn) throw new Refusal("invalid");
  const payslips = await readPayslipDates(db, shop.id);
  if (!payslips.every((payslip) => keepsDates(versions, payslip))) {
    throw new Refusal("payslipsFixPeriods");
  }
  return versions;
}

const changeShop = (shopId, work) =>
  database.write(async (db) => {
    await requireWritable(db, shopId);
    return work(db, await readShop(db, shopId));
  });

export const termsApi = {
  /** The ways to save an edit of the version that starts on `startsOn`; none if it is unchanged. */
  choicesFor: (shopId, startsOn, input) =>
    database.read(async (db) => {
      const { cutoffMinutes, ...change } = check(SHOP, input);
      const shop = await readShop(db, shopId);
      const saved = versionAt(shop.versions, startsOn);
      if (Object.keys(change).every((key) => sameValue(saved[key], change[key]))) return [];

      const payslips = await readPayslipDates(db, shopId);
      const choices = [];
      for (const [scope, from] of Object.entries(startsOf(shop, startsOn))) {
        choices.push({
          scope,
          from,
          until: versionEndAt(shop.versions, from),
          cycleFrom: changeTerms(shop.versions, from, change, payslips).cycleFrom,
          unpriced: await unpricedFrom(db, shop, from, change.terms),
        });
      }
      return choices;
    }),

  save: (shopId, startsOn, input, scope) =>
    changeShop(shopId, async (db, shop) => {
      const { cutoffMinutes, ...change } = check(SHOP, input);
      const from = startsOf(shop, startsOn)[scope];
      if (!from) throw new Refusal("invalid");
      const { versions } = changeTerms(
        shop.versions,
        from,
        change,
        await readPayslipDates(db, shopId),
      );
      await saveRecord(db, shops, shop, { cutoffMinutes });
      await saveVersions(db, shop, versions);
    }),

  /** Takes on the tax method or rounding unit that explains the difference in `date`'s period. */
  adoptCause: (shopId, date, { kind, method, rateBp, roundingMinutes }) =>
    changeShop(shopId, async (db, shop) => {
      const correct = (terms) =>
        check(
          TERMS,
          kind === "withholding"
            ? { ...terms, withholding: { method, rateBp } }
            : { ...terms, time: { ...terms.time, roundingMinutes } },
        );
      const period = periodAt(shop.versions, date);
      const payslips = await readPayslipDates(db, shopId);
      await saveVersions(db, shop, correctAround(shop.versions, period, correct, payslips));
    }),

  /** What would stop counting if the version before took over this one's dates. */
  unpricedWithout: (shopId, startsOn) =>
    database.read(async (db) => {
      const shop = await readShop(db, shopId);
      const versions = await withoutVersion(db, shop, startsOn);
      return unpricedFrom(db, shop, startsOn, versionAt(versions, startsOn).terms);
    }),

  removeVersion: (shopId, startsOn) =>
    changeShop(shopId, async (db, shop) =>
      saveVersions(db, shop, await withoutVersion(db, shop, startsOn)),
    ),
};
