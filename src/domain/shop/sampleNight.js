import { buildStatement } from "../pay/index.js";
import { shopFormSchema } from "./form.js";

export const SAMPLE_NIGHT = { hours: 5, drinks: 2, sales: 30_000 };

const DATE = "2027-01-01";
const SHIFT = {
  id: "sample",
  businessDate: DATE,
  start: `${DATE}T18:00+09:00`,
  end: `${DATE}T${18 + SAMPLE_NIGHT.hours}:00+09:00`,
  visits: [
    { id: "sample", designation: "main", drinks: SAMPLE_NIGHT.drinks, sales: SAMPLE_NIGHT.sales },
  ],
};

/** What one night would pay under the form as typed so far, or null while it can't be read. */
export function sampleNightOf(form) {
  const deductions = form.terms.deductions.filter(
    // A fee for the whole period would swamp one night, and a row still blank says nothing yet.
    (item) => item.kind !== "perPeriod" && item.label.trim() && (item.yen || item.rateBp),
  );
  const shop = shopFormSchema.safeParse({
    ...form,
    name: "sample",
    terms: { ...form.terms, deductions },
  });
  if (!shop.success) return null;
  const period = { start: DATE, end: DATE };
  return buildStatement({ period, terms: shop.data.terms, shifts: [SHIFT] });
}
