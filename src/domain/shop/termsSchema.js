import { z } from "zod";
import { date, id, label, listOf, name } from "../input/stored.js";
import { isMeasure, ROUNDING_UNITS, STANDARD_BACKS, TERM_CHOICES } from "../pay/index.js";

// The stored terms, in the shape and key order that `completeTerms` gives. Whatever a release has
// saved must go on passing, so a rule that makes no sense is refused by its form and not here.

const measure = label.refine(isMeasure, "invalid");
const oneOf = (key) => z.enum(TERM_CHOICES[key]);

const uniqueBy = (key, message) => (list, context) => {
  const seen = new Set();
  list.forEach((item, index) => {
    if (seen.has(item[key])) context.addIssue({ code: "custom", message, path: [index, key] });
    seen.add(item[key]);
  });
};

const tiersOf = (number, pay) =>
  listOf(z.object({ min: number("level"), ...pay }))
    .superRefine(uniqueBy("min", "duplicateTier"))
    .transform((tiers) => [...tiers].sort((a, b) => a.min - b.min));

const itemsOf = (item) => listOf(item).superRefine(uniqueBy("id", "invalid"));

const divisor = (schema) => schema.refine((value) => value !== 0, "aboveZero");

const yenAndRate = (number, blank) => ({
  yen: number("yen", blank),
  rateBp: number("percent", blank),
});

const earlySchema = (number) =>
  z
    .object({
      minutes: number("minutes", null),
      until: number("nightClock", null),
      rate: number("yen"),
      waivedBy: listOf(id),
    })
    .refine(({ minutes, until }) => (minutes === null) !== (until === null), "invalid");

const timeSchema = (number) =>
  z.object({
    paidBy: oneOf("paidBy"),
    baseRate: number("yen"),
    roundingMinutes: z.literal(ROUNDING_UNITS),
    tiers: tiersOf(number, { rate: number("yen") }),
    slideBy: measure,
    slideFrom: oneOf("slideFrom"),
    guaranteedRate: number("yen", null),
    standbyRate: number("yen", null),
    paidFrom: number("nightClock", null),
    roundClock: z.boolean(),
    early: earlySchema(number).nullable(),
    step: z.object({ every: divisor(number("level")), add: number("yen") }).nullable(),
    guaranteeUntil: date.nullable(),
  });

const backSchema = (number) =>
  z
    .object({
      id,
      label,
      ...yenAndRate(number, 0),
      tiers: tiersOf(number, yenAndRate(number, null)),
      points: number("points", 0),
      tierBy: measure.nullable(),
      prices: itemsOf(
        z.object({ id, label, ...yenAndRate(number, 0), until: number("nightClock", null) }),
      ),
      pointsEvery: divisor(number("yen", null)),
      outsideSales: z.boolean(),
      paidNightly: z.boolean(),
    })
    // The standard four are named by the app, in her language.
    .refine((back) => back.label !== "" || STANDARD_BACKS.includes(back.id), {
      message: "required",
      path: ["label"],
    });

const deductionSchema = (number) =>
  z.discriminatedUnion("kind", [
    z.object({
      id,
      label: name,
      kind: oneOf("deductionKind").exclude(["percentOfGross"]),
      yen: number("yen"),
    }),
    z.object({ id, label: name, kind: z.literal("percentOfGross"), rateBp: number("percent") }),
  ]);

const adjustmentSchema = (number) =>
  z.object({
    id,
    label: name,
    effect: oneOf("effect"),
    by: measure,
    of: oneOf("of"),
    tiers: tiersOf(number, yenAndRate(number, 0)),
  });

const fineSchema = (number) =>
  z.object({
    id,
    label: name,
    yen: number("yen", 0),
    rateBp: number("multiple", 0),
    perMinutes: divisor(number("minutes", null)),
  });

export const termsSchema = (number) =>
  z.object({
    time: timeSchema(number),
    share: z.object({
      tiers: tiersOf(number, { rateBp: number("percent") }),
      threshold: number("yen"),
      combine: oneOf("combine"),
      tierBy: measure,
    }),
    salesCounted: oneOf("salesCounted"),
    backs: itemsOf(backSchema(number)),
    deductions: itemsOf(deductionSchema(number)),
    withholding: z.object({ method: oneOf("method"), rateBp: number("percent") }),
    salesPoints: z.object({ every: divisor(number("yen")), points: number("points") }).nullable(),
    ratioPay: oneOf("ratioPay"),
    adjustments: itemsOf(adjustmentSchema(number)),
    fines: itemsOf(fineSchema(number)),
  });
