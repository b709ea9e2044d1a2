import { textOf, textUnlessZero, typed } from "../input/typed.js";
import { visitSchema } from "./visitSchema.js";

/** A row for each back, after those saved. Items that these terms don't know are kept as they are. */
export function itemsAsRows(backs, items) {
  const unused = backs.filter((back) => !items.some((item) => item.backId === back.id));
  return [...items, ...unused.map((back) => ({ backId: back.id }))].map((item) => ({
    backId: item.backId,
    quantity: textOf(item.quantity ?? 0),
    amount: textUnlessZero(item.amount),
  }));
}

/** Whether a back's percentage is taken from a price that she types, and not from the sales. */
export const needsPrice = (back) =>
  back.rateBp > 0 && !["main", "inStore", "douhan"].includes(back.id);

/** How many of an item a visit has, from its values or its form. Drinks have a field of their own. */
export const countOf = ({ backId, quantity }, drinks) =>
  Number(quantity) + (backId === "drink" ? Number(drinks) : 0);

const TYPED_VISIT = visitSchema(typed);

export const visitFormSchema = (backs) =>
  TYPED_VISIT.superRefine(({ items, drinks }, context) => {
    items.forEach((item, index) => {
      const back = backs.find(({ id }) => id === item.backId);
      const isUnpriced = countOf(item, drinks) > 0 && item.amount === 0;
      // With no price it would pay nothing, and she wouldn't notice until pay day.
      if (back && needsPrice(back) && back.yen === 0 && isUnpriced) {
        context.addIssue({
          code: "custom",
          message: "priceNeeded",
          path: ["items", index, "amount"],
        });
      }
    });
  });
