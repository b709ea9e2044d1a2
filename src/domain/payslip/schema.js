import { z } from "zod";
import { MAX_YEN } from "../../constants/limits.js";
import { listOf, name, stored } from "../input/stored.js";

const LONGEST_KEY = 100;

/** What a period's record holds of the shop's own figures. Only `paid` can be negative. */
export const payslipFields = (number) => ({
  actualWithheld: number("yen", null),
  figures: z
    .object({ paid: z.int().min(-MAX_YEN, "amountTooLarge").max(MAX_YEN, "amountTooLarge") })
    .partial()
    .catchall(stored("total"))
    .refine((figures) => Object.keys(figures).every((key) => key.length <= LONGEST_KEY)),
  extraLines: listOf(
    z.object({ label: name, kind: z.enum(["deduction", "earning"]), yen: number("yen") }),
  ),
});

/** A shop's own words on its payslips, each tied to one of her lines. */
export const payslipLabelsSchema = listOf(
  z.object({ label: name, key: z.string().max(LONGEST_KEY) }),
);
