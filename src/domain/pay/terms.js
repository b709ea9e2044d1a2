import { USUAL_WITHHOLDING } from "./withholding.js";

export const STANDARD_BACKS = ["main", "inStore", "douhan", "drink"];
export const ROUNDING_UNITS = [1, 5, 10, 15, 20, 30, 60];

export const TERM_CHOICES = {
  paidBy: ["hour", "day", "period"],
  slideFrom: ["thisPeriod", "lastPeriod"],
  combine: ["add", "higher", "higherWithBacks"],
  salesCounted: ["all", "mainOnly"],
  ratioPay: ["timeAndBacks", "time"],
  effect: ["add", "cut", "deduct"],
  of: ["pay", "sales"],
  deductionKind: ["perShift", "perUse", "perPeriod", "percentOfGross"],
  method: ["A", "B", "C"],
};

const completeEarly = (early) => ({
  minutes: early.minutes ?? null,
  until: early.until ?? null,
  rate: early.rate ?? 0,
  waivedBy: early.waivedBy ?? [],
});

const completeTime = (time) => ({
  paidBy: time.paidBy ?? "hour",
  baseRate: time.baseRate ?? 0,
  roundingMinutes: time.roundingMinutes ?? 15,
  tiers: time.tiers ?? [],
  slideBy: time.slideBy ?? "sales",
  slideFrom: time.slideFrom ?? "thisPeriod",
  guaranteedRate: time.guaranteedRate ?? null,
  standbyRate: time.standbyRate ?? null,
  paidFrom: time.paidFrom ?? null,
  roundClock: time.roundClock ?? false,
  early: time.early ? completeEarly(time.early) : null,
  step: time.step ?? null,
  guaranteeUntil: time.guaranteeUntil ?? null,
});

const completeShare = (share) => ({
  tiers: share.tiers ?? [],
  threshold: share.threshold ?? 0,
  combine: share.combine ?? "add",
  tierBy: share.tierBy ?? "sales",
});

const completePrice = (price) => ({
  id: price.id,
  label: price.label ?? "",
  yen: price.yen ?? 0,
  rateBp: price.rateBp ?? 0,
  until: price.until ?? null,
});

const completeBack = (back) => ({
  id: back.id,
  label: back.label ?? "",
  yen: back.yen ?? 0,
  rateBp: back.rateBp ?? 0,
  // A tier's null leaves the back's own figure in force.
  tiers: (back.tiers ?? []).map(({ min, yen = null, rateBp = null }) => ({ min, yen, rateBp })),
  points: back.points ?? 0,
  tierBy: back.tierBy ?? null,
  prices: (back.prices ?? []).map(completePrice),
  pointsEvery: back.pointsEvery ?? null,
  outsideSales: back.outsideSales ?? false,
  paidNightly: back.paidNightly ?? false,
});

const completeAdjustment = (adjustment) => ({
  id: adjustment.id,
  label: adjustment.label ?? "",
  effect: adjustment.effect,
  by: adjustment.by,
  of: adjustment.of ?? "pay",
  tiers: (adjustment.tiers ?? []).map(({ min, yen, rateBp }) => ({
    min,
    yen: yen ?? 0,
    rateBp: rateBp ?? 0,
  })),
});

const completeFine = (fine) => ({
  id: fine.id,
  label: fine.label ?? "",
  yen: fine.yen ?? 0,
  rateBp: fine.rateBp ?? 0,
  perMinutes: fine.perMinutes ?? null,
});

/** The terms with every omitted key at its default. Completing them twice changes nothing. */
export const completeTerms = (terms = {}) => ({
  time: completeTime(terms.time ?? {}),
  share: completeShare(terms.share ?? {}),
  salesCounted: terms.salesCounted ?? "all",
  backs: (terms.backs ?? []).map(completeBack),
  deductions: terms.deductions ?? [],
  withholding: { ...USUAL_WITHHOLDING.A, ...terms.withholding },
  salesPoints: terms.salesPoints ?? null,
  ratioPay: terms.ratioPay ?? "timeAndBacks",
  adjustments: (terms.adjustments ?? []).map(completeAdjustment),
  fines: (terms.fines ?? []).map(completeFine),
});
