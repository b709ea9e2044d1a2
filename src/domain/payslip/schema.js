import { z } from "zod";
import { listOf, name, stored } from "../input/stored.js";

const figureKey = z.string().max(100);

/** What a period's record holds of the shop's own figures. */
export const payslipFields = (number) => ({
  actualWithheld: number("yen", null),
  figures: z.record(figureKey, stored("total")),
  extraLines: listOf(
    z.object({ label: name, kind: z.enum(["deduction", "earning"]), yen: number("yen") }),
  ),
});

/** A shop's own words on its payslips, each tied to one of her lines. */
export const payslipLabelsSchema = listOf(z.object({ label: name, key: figureKey }));
