import { z } from "zod";
import { date, listOf } from "../input/stored.js";

export const MOST_MONTHS_LATER = 2;

/** When each closing day's pay is handed over. A weekly or daily cycle has no `closingDay`. */
export function payDaysSchema(number) {
  const rule = (kind, fields) =>
    z.object({ closingDay: z.int().min(1).max(31).nullable(), kind: z.literal(kind), ...fields });
  const onADate = rule("date", {
    monthsLater: z.int().min(0).max(MOST_MONTHS_LATER),
    day: number("dayOfMonth"),
  }).refine(({ closingDay, monthsLater, day }) => monthsLater > 0 || day >= closingDay, {
    message: "payDayBeforeClosing",
    path: ["day"],
  });
  const rules = z.discriminatedUnion("kind", [
    onADate,
    rule("weekday", { weekday: z.int().min(0).max(6) }),
    rule("sameNight"),
    // A form's blank rows are dropped last, so that an error keeps its own row's number.
    z.object({ kind: z.literal("none") }),
  ]);
  return listOf(rules).transform((list) => list.filter(({ kind }) => kind !== "none"));
}

export const paymentSchema = (number) =>
  z.object({
    date: date.nullable(),
    yen: number("yen"),
    /** She has said that it is this period's pay, though the period was still running. */
    isEarly: z.literal(true).optional(),
  });

/** What a period's record holds about the money that changed hands. */
export const paymentFields = (number) => ({
  payments: listOf(paymentSchema(number)),
  /** The parts of these payments that make up earlier periods' shortfalls. */
  repays: listOf(z.object({ periodStart: date, yen: number("yen") })),
  /** A difference that she has let go. */
  accepted: z.int().nullable(),
  /** Pay no longer opens on this period. */
  skipped: z.boolean(),
  /** False if the period stands alone: no advances carry into it or out of it. */
  takesCarry: z.boolean(),
});

export const NO_PAYMENTS = {
  payments: [],
  repays: [],
  accepted: null,
  skipped: false,
  takesCarry: true,
};
