import { STANDARD_BACKS } from "../../pay/index.js";
import { hasShare, paySystemOf } from "../paySystem.js";
import { isInForce, RULE_KINDS } from "./kinds.js";
import { countsTime } from "./time.js";

// What "Add a rule" offers, in her words. Each pick opens the form of a `kind`:
// - `start(figures, shop, spareId)` shapes that form, which she still has to confirm;
// - `id` is the item's, where it is always the same one, and `isNamed` names it after the pick;
// - `backs(shop)` are those that she first chooses from; `when(shop)` is whether it is offered.

const isHourly = ({ terms }) => terms.time.paidBy === "hour";

const tiered = (kind, shape) => ({ kind, isNamed: true, start: () => ({ tiers: [{}], ...shape }) });
const starter = (kind, key, shape) => ({
  kind,
  id: `starter-${key}`,
  isNamed: true,
  start: () => shape,
});
const priced = (id) => ({
  kind: "back",
  id,
  when: ({ terms }) => !terms.backs.some((back) => back.id === id && back.prices.length > 0),
  start: (_, __, spareId) => ({ prices: [{ id: spareId }] }),
});

/** Tiers that she has already are in another unit, so such a back isn't offered. */
const tieredBack = (tierBy) => ({
  kind: "back",
  backs: ({ terms }) => terms.backs.filter((back) => back.tiers.length === 0),
  start: () => ({ tierBy, tiers: [{}] }),
});

const HALF = 5000;

// A share alone leaves a rate of 0, which must not pass unasked into a system that pays a rate.
const askRate = ({ baseRate }) => ({ baseRate: baseRate || null });
const slide = { kind: "slide", start: (figures) => ({ ...askRate(figures), tiers: [{}] }) };
const split = {
  kind: "share",
  start: (_, { terms }) => ({
    threshold: 0,
    ...(!hasShare(terms) && { rateBp: HALF, combine: "higher" }),
  }),
};
const overThreshold = {
  kind: "share",
  start: ({ threshold }) => ({ threshold: threshold || null }),
};

export const PICK_GROUPS = {
  pay: {
    slide,
    slideInSteps: { kind: "slide", start: askRate },
    split,
    overThreshold,
    guarantee: { kind: "guarantee" },
    periodGuarantee: {
      kind: "periodGuarantee",
      when: ({ terms }) => terms.time.paidBy !== "period",
    },
    points: { kind: "points" },
    mainOnly: { kind: "salesCounted", start: () => ({ salesCounted: "mainOnly" }) },
  },
  backs: {
    usualBacks: {
      kind: "usualBacks",
      when: (shop) => STANDARD_BACKS.some((id) => !isInForce(shop, { kind: "back", id })),
    },
    bottle: starter("back", "bottle"),
    extension: starter("back", "extension"),
    douhanByArrival: priced("douhan"),
    drinkKinds: priced("drink"),
    percentBack: { kind: "back", backs: ({ terms }) => terms.backs },
    backByCount: tieredBack("own"),
    backByRatio: tieredBack("payRatio"),
    shareByRatio: {
      kind: "share",
      when: ({ terms }) => hasShare(terms) && terms.share.tiers.every(({ min }) => min === 0),
      start: () => ({ tierBy: "payRatio", tiers: [{}] }),
    },
    ownBack: { kind: "back" },
  },
  bonuses: {
    salesBack: tiered("bonusOrCut", { of: "sales" }),
    countBonus: tiered("bonusOrCut", { by: "mainCount" }),
    attendance: tiered("bonusOrCut", { by: "days" }),
    ratioCut: tiered("bonusOrCut", { effect: "cut", by: "payRatio" }),
  },
  deductions: {
    welfare: starter("deduction", "welfare"),
    ride: starter("deduction", "ride", { kind: "perUse" }),
    hair: starter("deduction", "hair", { kind: "perUse" }),
    sundries: starter("deduction", "sundries"),
    travelFund: starter("deduction", "travelFund", { kind: "perPeriod" }),
    feeByDays: tiered("tieredFee", { effect: "deduct", by: "days" }),
    ownDeduction: { kind: "deduction" },
  },
  fines: {
    late: starter("fine", "late"),
    absent: starter("fine", "absent"),
    noShow: starter("fine", "noShow"),
    quota: { kind: "quota", isNamed: true, start: () => ({ by: "count:douhan" }) },
    ownFine: { kind: "fine" },
  },
  time: {
    firstHour: { kind: "early", when: (shop) => isHourly(shop) && !shop.terms.time.early },
    standby: {
      kind: "standby",
      when: (shop) => isHourly(shop) && shop.terms.time.standbyRate === null,
    },
    paidFrom: {
      kind: "paidFrom",
      when: (shop) => countsTime(shop) && shop.terms.time.paidFrom === null,
    },
  },
  period: { payDay: { kind: "payDay" } },
};

/** Choosing another pay system takes the place of the rules that made the old one. */
export const SYSTEM_PICKS = {
  toFixed: { system: "fixed", kind: "rate", start: askRate, replaces: ["slide", "share"] },
  toSlide: { system: "slide", ...slide, replaces: ["share"] },
  toSplit: { system: "split", ...split, replaces: ["slide"] },
  toOverThreshold: { system: "overThreshold", ...overThreshold, replaces: ["slide"] },
};

export const PICKS = Object.assign(
  {
    pointSlide: {
      kind: "slide",
      start: (figures) => ({ ...slide.start(figures), slideBy: "points" }),
    },
  },
  SYSTEM_PICKS,
  ...Object.values(PICK_GROUPS),
);

export function isOffered(shop, key) {
  const { kind, id, when, backs } = PICKS[key];
  if (backs) return backs(shop).length > 0;
  return when ? when(shop) : !isInForce(shop, { kind, id });
}

/** The rule that a pick opens. `spareId` is for its item or its first row, where the pick gives none. */
export function ruleOfPick(shop, pick, spareId) {
  const { kind, id = spareId, system } = PICKS[pick];
  // The pay system that she already has is only opened, and replaces nothing.
  if (system === paySystemOf(shop.terms)) return { kind };
  return { kind, pick, spareId, ...(RULE_KINDS[kind].ids && { id }) };
}
