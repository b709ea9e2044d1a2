import { z } from "zod";
import { clockText } from "../calendar/index.js";
import { textOf, textUnlessZero, typed } from "../input/typed.js";
import {
  completeTerms,
  STANDARD_BACKS,
  USUAL_WITHHOLDING,
  withholdingNameOf,
} from "../pay/index.js";
import { shopSchema } from "./schema.js";

const DEFAULT_CUTOFF_MINUTES = 5 * 60;
const percentText = (rateBp) => textOf(rateBp / 100);

export const blankBack = (id, label = "") => ({
  id,
  label,
  yen: "",
  rateBp: "",
  tiers: [],
  points: "",
  tierBy: null,
  prices: [],
  outsideSales: false,
  paidNightly: false,
});
export const blankDeduction = (id, label, kind) => ({ id, label, kind, yen: "", rateBp: "" });

export const hasShare = ({ paySystem, shareOnTop }) =>
  shareOnTop || paySystem === "split" || paySystem === "overThreshold";

/** A shop as the text of its form. */
export function formOf({ name, cutoffMinutes, paySystem, cycle, terms }) {
  const { time, share, withholding } = terms;
  const shareTiers = share.tiers.map((tier) => ({
    min: textOf(tier.min),
    rateBp: percentText(tier.rateBp),
  }));
  return {
    name,
    cutoffMinutes: clockText(cutoffMinutes),
    paySystem,
    shareOnTop: share.tiers.length > 0 && !hasShare({ paySystem }),
    withholdingName: withholdingNameOf(withholding),
    cycle: {
      type: cycle.type,
      anchor: textOf(cycle.type === "monthly" ? cycle.anchor : 31),
      weekday: cycle.type === "weekly" ? cycle.anchor : 0,
    },
    terms: {
      ...terms,
      time: {
        ...time,
        baseRate: paySystem === "split" ? textUnlessZero(time.baseRate) : textOf(time.baseRate),
        tiers: time.tiers.map((tier) => ({ min: textOf(tier.min), rate: textOf(tier.rate) })),
        guaranteedRate: textOf(time.guaranteedRate),
        standbyRate: textOf(time.standbyRate),
      },
      share: {
        // The first tier is the plain "your share" field, and always starts at 0.
        tiers: shareTiers.length > 0 ? shareTiers : [{ min: "0", rateBp: "" }],
        threshold:
          paySystem === "overThreshold" ? textOf(share.threshold) : textUnlessZero(share.threshold),
        combine: share.combine,
        tierBy: share.tierBy,
      },
      salesCounted: terms.salesCounted,
      backs: terms.backs.map((back) => ({
        ...back,
        yen: textUnlessZero(back.yen),
        rateBp: textUnlessZero(back.rateBp / 100),
        points: textUnlessZero(back.points),
        tiers: back.tiers.map((tier) => ({ min: textOf(tier.min), yen: textOf(tier.yen) })),
      })),
      deductions: terms.deductions.map((item) => ({
        ...item,
        yen: textOf(item.yen),
        rateBp: item.kind === "percentOfGross" ? percentText(item.rateBp) : "",
      })),
      withholding: { method: withholding.method, rateBp: percentText(withholding.rateBp) },
    },
  };
}

export function blankForm() {
  const form = formOf({
    name: "",
    cutoffMinutes: DEFAULT_CUTOFF_MINUTES,
    paySystem: "fixed",
    cycle: { type: "monthly", anchor: 31 },
    terms: completeTerms({ backs: STANDARD_BACKS.map((id) => ({ id })) }),
  });
  form.terms.time.baseRate = "";
  return form;
}

const orZero = (text) => (text.trim() === "" ? "0" : text);

/** Drops what the chosen pay system doesn't show, so that a hidden field never changes her pay. */
function shownFields(form) {
  const { paySystem, cycle, terms } = form;
  const { time, share } = terms;
  const slides = paySystem === "slide";
  const rateIsOptional = paySystem === "split" || (slides && time.tiers.length > 0);
  const usual = USUAL_WITHHOLDING[form.withholdingName];
  const thresholds = { split: "0", overThreshold: share.threshold };
  const anchors = { monthly: cycle.anchor, weekly: textOf(cycle.weekday) };

  return {
    ...form,
    cycle: { type: cycle.type, anchor: anchors[cycle.type] ?? null },
    terms: {
      ...terms,
      time: {
        ...time,
        baseRate: rateIsOptional ? orZero(time.baseRate) : time.baseRate,
        tiers: slides ? time.tiers : [],
        slideFrom: slides ? time.slideFrom : "thisPeriod",
        standbyRate: time.paidBy === "hour" ? time.standbyRate : "",
      },
      share: hasShare(form)
        ? { ...share, threshold: thresholds[paySystem] ?? orZero(share.threshold) }
        : { tiers: [], threshold: "0", combine: "add", tierBy: "sales" },
      withholding: usual ? { ...usual, rateBp: percentText(usual.rateBp) } : terms.withholding,
    },
  };
}

const asTyped = (kind, blank) =>
  z.preprocess(
    (value) => (typeof value === "string" ? value : textOf(value)),
    kind === "level" ? z.union([typed("yen"), typed("points")]) : typed(kind, blank),
  );

export const shopFormSchema = z.preprocess(shownFields, shopSchema(asTyped));

/** The form after she picks a pay system. Her figures stay, in case she picks the old one again. */
export function withPaySystem(form, paySystem) {
  const { time, share } = form.terms;
  const needsTier = paySystem === "slide" && time.tiers.length === 0;
  const [first, ...rest] = share.tiers;
  const half = paySystem === "split" && first.rateBp === "";
  return {
    ...form,
    paySystem,
    terms: {
      ...form.terms,
      time: { ...time, tiers: needsTier ? [{ min: "", rate: "" }] : time.tiers },
      share: {
        ...share,
        tiers: half ? [{ ...first, rateBp: "50" }, ...rest] : share.tiers,
        combine: paySystem === "split" ? "higher" : "add",
      },
    },
  };
}
