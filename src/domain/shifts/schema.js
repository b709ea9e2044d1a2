import { z } from "zod";
import { date, id, label, listOf, longText, name, stored } from "../input/stored.js";

export const DESIGNATIONS = ["main", "inStore", "none"];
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
});

export const shiftSchema = (number) =>
  z.object({
    ...shiftFields(number),
    startClock: number("clock"),
    endClock: number("clock", null),
  });

export const visitFields = (number) => ({
  id,
  customerId: id.nullable(),
  designation: z.enum(DESIGNATIONS),
  douhan: z.boolean(),
  drinks: number("count", 0),
  sales: number("yen", 0),
  items: listOf(z.object({ backId: id, quantity: number("count", 0), amount: number("yen", 0) })),
  note: longText,
});

export const visitSchema = (number) =>
  z.object({ ...visitFields(number), clock: number("clock"), customerName: label });

export const entryFields = (number) => ({
  id,
  shopId: id,
  date,
  kind: z.enum(ENTRY_KINDS),
  label,
  yen: number("yen"),
});

export const entrySchema = (number) => z.object(entryFields(number));

export const nightExtrasSchema = (number) =>
  z.object({ uses: usesSchema(number), advance: number("yen", 0) });

export const payslipFields = (number) => ({
  actualPaid: number("yen", null),
  actualWithheld: number("yen", null),
  figures: z.record(z.string().max(100), stored("total")),
  extraLines: listOf(
    z.object({ label: name, kind: z.enum(["deduction", "earning"]), yen: number("yen") }),
  ),
});
