import { z } from "zod";
import { date, id, label, listOf } from "../input/stored.js";
import { itemsSchema } from "./visitSchema.js";

export const ENTRY_KINDS = ["advance", "bonus", "fine", "charge"];

const usesSchema = (number) => listOf(z.object({ deductionId: id, yen: number("yen", null) }));

export const shiftFields = (number) => ({
  id,
  shopId: id,
  businessDate: date,
  breakMinutes: number("minutes", 0),
  standbyMinutes: number("minutes", 0),
  rate: number("yen", null),
  uses: usesSchema(number),
  totals: z
    .object({ sales: number("yen", 0), items: itemsSchema(number) })
    .nullable()
    .default(null),
});

export const shiftSchema = (number) =>
  z.object({
    ...shiftFields(number),
    startClock: number("clock"),
    endClock: number("clock", null),
  });

export const entryFields = (number) => ({
  id,
  shopId: id,
  date,
  kind: z.enum(ENTRY_KINDS),
  label,
  yen: number("yen", null),
  shiftId: id.nullable().default(null),
  fineId: id.nullable().default(null),
  minutes: number("minutes", 0).default(0),
});

/** Only one of the shop's fines can leave its amount to the rule. */
export const entrySchema = (number) =>
  z
    .object(entryFields(number))
    .refine((entry) => entry.yen !== null || (entry.kind === "fine" && entry.fineId !== null), {
      message: "required",
      path: ["yen"],
    });
