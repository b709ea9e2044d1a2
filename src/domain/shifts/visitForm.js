import { z } from "zod";
import { clockText } from "../calendar/index.js";
import { date } from "../input/stored.js";
import { textUnlessZero, typed } from "../input/typed.js";
import { isStraySet, itemRowsSchema, itemsAsRows, rowOf } from "./itemRows.js";
import { itemsShown, itemsStored } from "./visitItems.js";
import { visitSchema } from "./visitSchema.js";

const BLANK = { designation: "none", douhan: false, drinks: 0, items: [], priceIds: {}, note: "" };

export function visitAsForm({ saved, customer, night, clock }) {
  const visit = saved ?? BLANK;
  return {
    customerId: customer?.id ?? null,
    customerName: customer?.name ?? "",
    designation: visit.designation,
    douhan: visit.douhan,
    priceIds: visit.priceIds,
    sales: textUnlessZero(visit.sales),
    items: itemsAsRows(night.terms.backs, itemsShown(visit), true),
    date: night.date,
    clock: clockText(clock),
    clocksIn: null,
    note: visit.note,
  };
}

const TYPED_VISIT = visitSchema(typed).omit({ drinks: true }).extend({ date });

// The rows are hidden and not cleared, so they come back with their designation.
const withoutStraySets = (form) => ({
  ...form,
  items: form.items.map((row) =>
    isStraySet(row, form.designation) ? rowOf({ backId: row.backId }) : row,
  ),
});

export const visitFormSchema = (backs) =>
  z
    .preprocess(withoutStraySets, TYPED_VISIT.extend({ items: itemRowsSchema(backs, true) }))
    .transform((visit) => ({ ...visit, ...itemsStored(visit.items, visit.priceIds) }));
