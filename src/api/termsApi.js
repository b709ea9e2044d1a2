import { eq } from "drizzle-orm";
import { EARLIEST_DATE } from "../constants/limits";
import { database } from "../db/database";
import { payslips, shops } from "../db/schema";
import { addDays } from "../domain/calendar";
import { Refusal } from "../domain/errors";
import { check, date as dateSchema, stored } from "../domain/input/stored";
import { cycleRunAt, planEdit, planRemoval } from "../domain/shop/changes";
import { termsAdopting } from "../domain/shop/corrections";
import { outrankingVersion, replacedIn, unseenVersions } from "../domain/shop/effects";
import { clashesInUnit } from "../domain/shop/merge";
import { holdsFigures } from "../domain/shop/movedPayslips";
import { shopSchema } from "../domain/shop/schema";
import { contentOf, periodAt, sameValue, versionAt } from "../domain/shop/versions";
import { requireWritable } from "./records/access";
import { movePayslips } from "./records/payslipMoves";
import { saveRecord } from "./records/save";
import { hasRecords, readShop, saveVersions, todayAt } from "./records/shops";
import { readEffects } from "./records/termsEffects";

const SHOP = shopSchema(stored);

/** The named places where an edit of the version that starts on `startsOn` may begin. */
function startsOf(shop, startsOn) {
  const today = todayAt(shop);
  const period = periodAt(shop.versions, today);
  const isInForce = versionAt(shop.versions, today).startsOn === startsOn;
  return {
    ...(isInForce && { thisPeriod: period.start, nextPeriod: addDays(period.end, 1) }),
    correction: startsOn,
    ...(startsOn !== EARLIEST_DATE && { always: EARLIEST_DATE }),
  };
}

function readEdit(shop, startsOn, input) {
  const { cutoffMinutes, ...edited } = check(SHOP, input);
  const opened = shop.versions.find((version) => version.startsOn === startsOn);
  if (!opened) throw new Refusal("gone");
  return { cutoffMinutes, opened: startsOn, base: contentOf(opened), edited: contentOf(edited) };
}

function editPlan(shop, entered, edit, answers) {
  const unseen = unseenVersions(shop.versions, edit);
  if (unseen.some((version) => clashesInUnit(edit.base, edit.edited, contentOf(version))))
    throw new Refusal("termsInOtherUnit");
  const waiting = unseen.find(({ startsOn }) => startsOn > edit.opened);
  const plan = planEdit(shop.versions, edit, entered, answers);
  return {
    ...plan,
    outranked: plan.versions && outrankingVersion(plan.versions, edit),
    replaced: waiting && replacedIn(waiting, edit),
  };
}

/** The three ways that terms change. Each plans from the shop and the payslips that she entered. */
const PLANS = {
  /** `scope` is one of `startsOf`, or any date in the first period to change. */
  edit(shop, entered, { startsOn, input, scope }, answers) {
    const { cutoffMinutes, ...edit } = readEdit(shop, startsOn, input);
    const from =
      startsOf(shop, startsOn)[scope] ?? periodAt(shop.versions, check(dateSchema, scope)).start;
    const isCorrection = scope === "correction";
    return { ...editPlan(shop, entered, { ...edit, from, isCorrection }, answers), cutoffMinutes };
  },

  removal(shop, entered, { startsOn }, answers) {
    if (startsOn === EARLIEST_DATE) throw new Refusal("invalid");
    return planRemoval(shop.versions, startsOn, entered, answers);
  },

  /** Takes on the setting that explains `date`'s period, which she needn't be told will change. */
  cause(shop, entered, { date, cause }, answers) {
    const base = contentOf(versionAt(shop.versions, date));
    const edited = { ...base, terms: check(SHOP.shape.terms, termsAdopting(base.terms, cause)) };
    const from = periodAt(shop.versions, date).start;
    return { ...editPlan(shop, entered, { base, edited, from }, answers), meantFor: from };
  },
};

async function readPlan(db, shopId, change, answers) {
  const shop = await readShop(db, shopId);
  const saved = await db
    .select()
    .from(payslips)
    .where(eq(payslips.shopId, shopId))
    .orderBy(payslips.periodStart);
  const entered = saved.filter(holdsFigures);
  return { shop, saved, entered, plan: PLANS[change.kind](shop, entered, change, answers) };
}

/** Saves a `change`, once `review` has no question left. */
const apply = (shopId, change, answers) =>
  database.write(async (db) => {
    await requireWritable(db, shopId);
    const { shop, saved, plan } = await readPlan(db, shopId, change, answers);
    if (plan.question) throw new Refusal("termsUnsettled");
    const { cutoffMinutes = shop.cutoffMinutes } = plan;
    await saveRecord(db, shops, shop, { cutoffMinutes });
    await saveVersions(db, shop, plan.versions);
    await movePayslips(db, saved, plan);
  });

export const termsApi = {
  /** Where an edit may begin and a corrected cycle would, or null if it makes no difference to her. */
  choicesFor: (shopId, startsOn, input) =>
    database.read(async (db) => {
      const shop = await readShop(db, shopId);
      const { base, edited } = readEdit(shop, startsOn, input);
      if (sameValue(base, edited)) return null;
      if (shop.versions.length === 1 && !(await hasRecords(db, shopId))) return null;
      const { versions } = shop;
      const cycleFrom = sameValue(base.cycle, edited.cycle)
        ? startsOn
        : cycleRunAt(versions, startsOn).start;
      return { starts: startsOf(shop, startsOn), cycleFrom, versions, today: todayAt(shop) };
    }),

  /** The next `question` about a `change`, or else what saving it would do. */
  review: (shopId, change, answers) =>
    database.read(async (db) => {
      const { shop, entered, plan } = await readPlan(db, shopId, change, answers);
      if (plan.question) return { question: plan.question };
      const others = entered.filter(({ periodStart }) => periodStart !== plan.meantFor);
      return {
        outranked: plan.outranked,
        replaced: plan.replaced,
        // It isn't dated with the terms.
        movesCutoff:
          change.scope !== "correction" &&
          (plan.cutoffMinutes ?? shop.cutoffMinutes) !== shop.cutoffMinutes,
        ...(await readEffects(db, shop, plan.versions, others)),
      };
    }),

  apply,
  save: (shopId, startsOn, input, scope, answers) =>
    apply(shopId, { kind: "edit", startsOn, input, scope }, answers),
};
