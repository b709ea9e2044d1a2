import { z } from "zod";
import { date, listOf } from "../input/stored.js";

export const payDaysSchema = (number) =>
  listOf(
    z.object({ closingDay: number("total"), monthsLater: number("count"), day: number("total") }),
  );

/** What a period's record holds about the money that changed hands. */
export const paymentFields = (number) => ({
  payments: listOf(z.object({ date: date.nullable(), yen: number("yen") })),
  /** The parts of these payments that make up earlier periods' shortfalls. */
  repays: listOf(z.object({ periodStart: date, yen: number("yen") })),
  /** A difference that she has let go. */
  accepted: z.int().nullable(),
  skipped: z.boolean(),
  /** Whether last period's advances above net come off this one. */
  takesCarry: z.boolean(),
});

export const paidOf = ({ payments }) =>
  payments.length === 0 ? null : payments.reduce((total, { yen }) => total + yen, 0);
