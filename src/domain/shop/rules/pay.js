import { MEASURES, ratiosUsed, TERM_CHOICES } from "../../pay/index.js";
import {
  hasFiguresInRateUnit,
  hasShare,
  hasSlide,
  leavesBaseRate,
  needsBaseRate,
} from "../paySystem.js";
import { DEFAULT_TERMS, optionalTimeRule, timeRule, withTerms, withTime } from "./edits.js";
import {
  bothOrNeither,
  choice,
  day,
  goesBy,
  level,
  OPTIONAL,
  OR_ZERO,
  percent,
  refuse,
  refuseInRow,
  tiers,
  yen,
} from "./fields.js";

const keepsUnit = (paidBy, { terms }) =>
  paidBy === terms.time.paidBy || !hasFiguresInRateUnit(terms);

export const rate = {
  ...timeRule(["paidBy", "baseRate"]),
  fields: ({ paidBy }, { terms }) => [
    choice("paidBy", TERM_CHOICES.paidBy, "rules.fields.paidBy", { words: "rules.paidBy" }),
    leavesBaseRate(terms.time.tiers) &&
      yen("baseRate", `shop.rate.${paidBy}`, {
        per: paidBy,
        ...(!needsBaseRate(terms) && OR_ZERO),
      }),
  ],
  check: ({ paidBy }, shop) => !keepsUnit(paidBy, shop) && refuse("paidBy", "figuresInOtherUnit"),
};

/** A tier that pays less for more work is a slip, or one that a raise has left behind. */
function fallingTier({ slideBy, baseRate, tiers: rows }) {
  if (MEASURES[slideBy]?.isRatio) return null;
  const first = leavesBaseRate(rows) ? baseRate : 0;
  const index = rows.findIndex(
    ({ min, rate }) => rate < first || rows.some((row) => row.min < min && row.rate > rate),
  );
  return index < 0 ? null : refuseInRow("tiers", index, refuse("rate", "slideFalls"));
}

export const slide = {
  isInForce: ({ terms }) => hasSlide(terms),
  read({ terms: { time } }) {
    const { slideBy, baseRate, tiers: rows, slideFrom, step } = time;
    return { slideBy, baseRate, tiers: rows, slideFrom, every: null, add: null, ...step };
  },
  write: (shop, { every, add, baseRate, ...time }) =>
    withTime(shop, {
      ...time,
      baseRate: baseRate ?? 0,
      step: every === null ? null : { every, add },
    }),
  remove(shop) {
    const { tiers: none, slideBy, slideFrom, step } = DEFAULT_TERMS.time;
    return withTime(shop, { tiers: none, slideBy, slideFrom, step });
  },
  fields: (form, shop) => [
    goesBy("slideBy", shop, form, { label: "rules.fields.slideBy" }),
    yen("baseRate", `shop.rate.${shop.terms.time.paidBy}`, {
      ...OPTIONAL,
      hint: "rules.hints.baseRate",
    }),
    tiers(form.slideBy, "rules.lists.slideTier", [yen("rate", "rules.fields.tierRate")]),
    level("every", form.slideBy, "rules.every", { ...OPTIONAL, half: true, heading: "step" }),
    yen("add", "rules.fields.stepAdd", { ...OPTIONAL, half: true }),
    choice("slideFrom", TERM_CHOICES.slideFrom, "rules.fields.slideFrom", {
      words: "rules.slideFrom",
    }),
  ],
  check(value) {
    if (value.baseRate === null && leavesBaseRate(value.tiers))
      return refuse("baseRate", "required");
    if (value.every === 0) return refuse("every", "aboveZero");
    return (
      bothOrNeither(value, "every", "add") ??
      fallingTier(value) ??
      (value.every === null && value.tiers.length === 0 && refuse("tiers", "noTiers"))
    );
  },
};

export const guarantee = {
  ...optionalTimeRule(["guaranteedRate", "guaranteeUntil"]),
  fields: (_, { terms }) => [
    yen("guaranteedRate", `rules.guaranteed.${terms.time.paidBy}`),
    day("guaranteeUntil", "rules.fields.guaranteeUntil", OPTIONAL),
  ],
  check: ({ guaranteedRate, guaranteeUntil }, { terms }) =>
    guaranteeUntil === null &&
    !hasSlide(terms) &&
    guaranteedRate > terms.time.baseRate &&
    refuse("guaranteeUntil", "guaranteeReplacesRate"),
};

const combine = (options) =>
  choice("combine", options, "rules.fields.combine", { words: "rules.combine" });

/** The tier from 0 is the plain "your share", and the form lists only those above it. */
export const share = {
  isInForce: ({ terms }) => hasShare(terms),
  read: ({ terms }) => ({
    ...terms.share,
    rateBp: terms.share.tiers.find(({ min }) => min === 0)?.rateBp ?? null,
    tiers: terms.share.tiers.filter(({ min }) => min > 0),
    baseRate: terms.time.baseRate,
  }),
  write(shop, { rateBp, baseRate, tiers: above, ...rest }) {
    const all = rateBp === null ? above : [{ min: 0, rateBp }, ...above];
    return withTerms(withTime(shop, { baseRate }), { share: { ...rest, tiers: all } });
  },
  remove: (shop) => withTerms(shop, { share: DEFAULT_TERMS.share }),
  fields(form, shop, picked) {
    const { paidBy } = shop.terms.time;
    const isOver = picked === "overThreshold";
    const base = form.combine === "add" ? "shop.rate" : "rules.floor";
    return [
      percent("rateBp", "rules.fields.share", { ...OPTIONAL, hint: "rules.hints.share" }),
      yen(
        "threshold",
        "rules.fields.threshold",
        !isOver && { ...OR_ZERO, hint: "rules.hints.threshold" },
      ),
      form.tiers.length > 0 && goesBy("tierBy", shop, form),
      tiers(form.tierBy, "rules.lists.shareTier", [percent("rateBp", "rules.fields.tierShare")]),
      combine(TERM_CHOICES.combine),
      !hasSlide(shop.terms) &&
        yen(
          "baseRate",
          `${base}.${paidBy}`,
          !isOver && { ...OR_ZERO, hint: "rules.hints.noTimePay" },
        ),
    ];
  },
  check({ rateBp, tiers: above }) {
    if (rateBp === null) return above.length === 0 && refuse("rateBp", "required");
    return !leavesBaseRate(above) && refuse("rateBp", "duplicateTier");
  },
};

/** Sets the rate and the share together, which then have a row each. */
export const periodGuarantee = {
  isInForce: () => false,
  read: (shop) => ({ ...share.read(shop), baseRate: null, combine: "higher" }),
  write: (shop, value) => withTime(share.write(shop, value), { paidBy: "period" }),
  fields: ({ tiers: above }) => [
    yen("baseRate", "rules.fields.periodGuarantee"),
    percent("rateBp", "rules.fields.share", above.length > 0 && OPTIONAL),
    combine(TERM_CHOICES.combine.filter((option) => option !== "add")),
  ],
  check: (_, shop) => !keepsUnit("period", shop) && refuse("baseRate", "figuresInOtherUnit"),
};

/** One of the terms' own choices, which needs a row when it isn't the usual one. */
const setting = (key, matters = () => false) => ({
  isInForce: ({ terms }) => terms[key] !== DEFAULT_TERMS[key] || matters(terms),
  read: ({ terms }) => ({ [key]: terms[key] }),
  write: withTerms,
  fields: () => [choice(key, TERM_CHOICES[key], `rules.fields.${key}`, { words: `rules.${key}` })],
});

export const salesCounted = setting("salesCounted");

export const ratioPay = setting("ratioPay", (terms) => ratiosUsed(terms).length > 0);
