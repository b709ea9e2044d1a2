import { z } from "zod";
import { id, label, listOf, name } from "../input/stored.js";
import { ROUNDING_UNITS, STANDARD_BACKS } from "../pay/index.js";
import { payDaysSchema } from "../payday/schema.js";

export const PAY_SYSTEMS = ["fixed", "slide", "split", "overThreshold"];
export const PERIOD_TYPES = ["monthly", "twiceMonthly", "weekly", "daily"];
export const DEDUCTION_KINDS = ["perShift", "perUse", "perPeriod", "percentOfGross"];
export const SLIDE_UNITS = { sales: "yen", points: "points", mainCount: "total" };

const uniqueBy = (key, message) => (list, context) => {
  const seen = new Set();
  list.forEach((item, index) => {
    if (seen.has(item[key])) context.addIssue({ code: "custom", message, path: [index, key] });
    seen.add(item[key]);
  });
};

const tiersOf = (shape) =>
  listOf(z.object(shape))
    .superRefine(uniqueBy("min", "duplicateTier"))
    .transform((tiers) => [...tiers].sort((a, b) => a.min - b.min));

const itemsOf = (item) => listOf(item).superRefine(uniqueBy("id", "invalid"));

const timeSchema = (number) =>
  z.discriminatedUnion(
    "slideBy",
    Object.entries(SLIDE_UNITS).map(([slideBy, unit]) =>
      z.object({
        paidBy: z.enum(["hour", "day"]),
        baseRate: number("yen"),
        roundingMinutes: z.literal(ROUNDING_UNITS),
        tiers: tiersOf({ min: number(unit), rate: number("yen") }),
        slideBy: z.literal(slideBy),
        slideFrom: z.enum(["thisPeriod", "lastPeriod"]),
        guaranteedRate: number("yen", null),
        standbyRate: number("yen", null),
      }),
    ),
  );

const backSchema = (number) =>
  z
    .object({
      id,
      label,
      yen: number("yen", 0),
      rateBp: number("percent", 0),
      tiers: tiersOf({ min: number("total"), yen: number("yen") }),
      points: number("points", 0),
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
      kind: z.enum(["perShift", "perUse", "perPeriod"]),
      yen: number("yen"),
    }),
    z.object({ id, label: name, kind: z.literal("percentOfGross"), rateBp: number("percent") }),
  ]);

export const termsSchema = (number) =>
  z.object({
    time: timeSchema(number),
    share: z.object({
      tiers: tiersOf({ min: number("yen"), rateBp: number("percent") }),
      threshold: number("yen"),
      combine: z.enum(["add", "higher"]),
    }),
    salesCounted: z.enum(["all", "mainOnly"]),
    backs: itemsOf(backSchema(number)),
    deductions: itemsOf(deductionSchema(number)),
    withholding: z.object({ method: z.enum(["A", "B", "C"]), rateBp: number("percent") }),
  });

const cycleSchema = (number) =>
  z.discriminatedUnion("type", [
    z.object({
      type: z.literal("monthly"),
      anchor: number("total").refine((day) => day >= 1 && day <= 31, "notAClosingDay"),
    }),
    z.object({ type: z.literal("weekly"), anchor: number("total").refine((day) => day <= 6) }),
    z.object({ type: z.enum(["twiceMonthly", "daily"]), anchor: z.null() }),
  ]);

export const shopSchema = (number) =>
  z.object({
    name,
    address: label.default(""),
    cutoffMinutes: number("cutoff"),
    paySystem: z.enum(PAY_SYSTEMS),
    cycle: cycleSchema(number),
    payDays: payDaysSchema(number).default([]),
    terms: termsSchema(number),
  });
