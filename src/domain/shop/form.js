import { z } from "zod";
import { name } from "../input/stored.js";
import { textOf, typed } from "../input/typed.js";
import { completeTerms, STANDARD_BACKS } from "../pay/index.js";
import { needsBaseRate } from "./paySystem.js";
import { withTime } from "./rules/edits.js";
import { problemsIn } from "./rules/ruleForm.js";

// A shop's page is a form that holds the whole `shop` as edited so far. A new shop's page also has
// two fields of its own: `name`, and a `rate` for each way that time is paid.

export const NEW_SHOP = withTime(
  {
    name: "",
    address: "",
    cutoffMinutes: 5 * 60,
    paySystem: "fixed",
    cycle: { type: "monthly", anchor: 31 },
    payDays: [],
    terms: completeTerms({ backs: STANDARD_BACKS.map((id) => ({ id })) }),
  },
  { baseRate: null },
);

export const newShopForm = () => ({
  shop: NEW_SHOP,
  name: "",
  rate: { hour: "", day: "", period: "" },
});

const rateTextOf = ({ shop, rate }) => rate[shop.terms.time.paidBy];

/** The page's shop with whatever of her typing can be read so far. */
export function shopSoFar(form) {
  if (!form.rate) return form.shop;
  const baseRate = typed("yen", null).safeParse(rateTextOf(form)).data ?? null;
  return withTime({ ...form.shop, name: form.name.trim() }, { baseRate });
}

/** `[field, value]` for each of the page's fields that changes when its shop becomes `shop`. */
export function changesFor(form, shop) {
  if (!form.rate) return [["shop", shop]];
  const { paidBy, baseRate } = shop.terms.time;
  const asTyped = shopSoFar({ ...form, shop });
  return [
    ["shop", shop],
    shop.name !== asTyped.name && ["name", shop.name],
    baseRate !== null &&
      baseRate !== asTyped.terms.time.baseRate && [`rate.${paidBy}`, textOf(baseRate)],
  ].filter(Boolean);
}

function ownFieldIssues(form) {
  const { terms } = form.shop;
  const rate = typed("yen", needsBaseRate(terms) ? undefined : 0);
  const issuesOf = (schema, text, path) =>
    (schema.safeParse(text).error?.issues ?? []).map(({ message }) => ({ message, path }));
  return [
    ...issuesOf(name, form.name, ["name"]),
    ...issuesOf(rate, rateTextOf(form), ["rate", terms.time.paidBy]),
  ];
}

/** Reads the page as a shop. A rule that couldn't be meant in `saved` either doesn't stop her. */
export const shopFormSchema = (saved) =>
  z.any().transform((form, context) => {
    const shop = shopSoFar(form);
    const issues = form.rate ? ownFieldIssues(form) : [];
    const problems = Object.entries(problemsIn(shop));
    const known = saved && problems.length > 0 ? problemsIn(saved) : {};
    if (problems.some(([key, code]) => known[key] !== code))
      issues.push({ message: "checkRules", path: ["shop"] });
    for (const issue of issues) context.addIssue({ code: "custom", ...issue });
    return withTime(shop, { baseRate: shop.terms.time.baseRate ?? 0 });
  });
