import { z } from "zod";
import { label, listOf, name } from "../input/stored.js";
import { payDaysSchema } from "../payday/schema.js";
import { termsSchema } from "./termsSchema.js";

export { termsSchema } from "./termsSchema.js";

export const PAY_SYSTEMS = ["fixed", "slide", "split", "overThreshold"];
export const PERIOD_TYPES = ["monthly", "twiceMonthly", "closingDays", "weekly", "daily"];

const cycleSchema = (number) =>
  z.discriminatedUnion("type", [
    z.object({
      type: z.literal("monthly"),
      anchor: number("dayOfMonth"),
    }),
    z.object({
      type: z.literal("closingDays"),
      days: listOf(number("dayOfMonth")).min(1, "required"),
    }),
    z.object({ type: z.literal("weekly"), anchor: number("total").refine((day) => day <= 6) }),
    z.object({ type: z.enum(["twiceMonthly", "daily"]), anchor: z.null() }),
  ]);

export const shopSchema = (number) =>
  z.object({
    name,
    address: label,
    cutoffMinutes: number("cutoff"),
    paySystem: z.enum(PAY_SYSTEMS),
    cycle: cycleSchema(number),
    payDays: payDaysSchema(number),
    terms: termsSchema(number),
  });
