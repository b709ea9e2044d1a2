import { z } from "zod";
import { textOf, typed } from "../input/typed.js";

/** A row for each per-use deduction, switched on if used. Uses of other terms' items stay too. */
export function usesAsRows(items, uses) {
  const ids = new Set([...items.map((item) => item.id), ...uses.map((use) => use.deductionId)]);
  return [...ids].map((deductionId) => {
    const use = uses.find((each) => each.deductionId === deductionId);
    return { deductionId, used: Boolean(use), yen: textOf(use?.yen) };
  });
}

/** `schema`, for a form whose `uses` are those rows. Rows keep their places, for their errors. */
export const withUseRows = (schema) =>
  z.preprocess(
    (form) => ({ ...form, uses: form.uses.map((row) => (row.used ? row : { ...row, yen: "" })) }),
    schema.extend({
      uses: z
        .array(z.object({ deductionId: z.string(), used: z.boolean(), yen: typed("yen", null) }))
        .transform((rows) => rows.filter((row) => row.used).map(({ used, ...use }) => use)),
    }),
  );
