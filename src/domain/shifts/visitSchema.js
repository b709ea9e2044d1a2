import { z } from "zod";
import { id, label, listOf, longText } from "../input/stored.js";

export const DESIGNATIONS = ["main", "inStore", "none"];

export const itemsSchema = (number) =>
  listOf(
    z.object({
      backId: id,
      quantity: number("count", 0),
      amount: number("yen", 0),
      priceId: id.nullish(),
      cost: number("yen", 0).optional(),
      yen: number("yen", null).optional(),
    }),
  );

export const visitFields = (number) => ({
  id,
  customerId: id.nullable(),
  designation: z.enum(DESIGNATIONS),
  douhan: z.boolean(),
  drinks: number("count", 0),
  sales: number("yen", 0),
  items: itemsSchema(number),
  priceIds: z.record(id, id).default({}),
  note: longText,
});

export const visitSchema = (number) =>
  z.object({
    ...visitFields(number),
    clock: number("clock"),
    customerName: label,
    clocksIn: z.boolean().nullish(),
  });
