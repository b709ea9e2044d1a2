import { TERM_CHOICES, USUAL_WITHHOLDING, withholdingNameOf } from "../../pay/index.js";
import { itemRule, withTerms } from "./edits.js";
import {
  choice,
  goesBy,
  itemName,
  level,
  number,
  OPTIONAL,
  OR_ZERO,
  percent,
  refuse,
  tiers,
  yen,
} from "./fields.js";

// What is added to her pay or taken from it, besides time, share and backs.

const adjustments = itemRule("adjustments", {
  label: "",
  effect: "add",
  by: "sales",
  of: "pay",
  tiers: [],
});

/** A quota is stored as a fine from 0, and nothing from the quota. */
function isQuota({ effect, by, tiers: rows }) {
  if (effect !== "deduct" || rows.length !== 2 || by === "days") return false;
  const [short, met] = rows;
  return short.min === 0 && short.yen > 0 && short.rateBp + met.yen + met.rateBp === 0;
}

const idsWhere = (test) => (shop) => shop.terms.adjustments.filter(test).map(({ id }) => id);

const adjustment = (effects) => ({
  ...adjustments,
  keyName: "adjustment",
  ids: idsWhere((each) => effects.includes(each.effect) && !isQuota(each)),
  fields: (form, shop) => [
    itemName,
    goesBy("by", shop, form),
    tiers(
      form.by,
      "rules.lists.tier",
      form.effect === "cut"
        ? [percent("rateBp", "rules.fields.cut", OR_ZERO)]
        : [
            yen("yen", "common.amount", OR_ZERO),
            percent("rateBp", "rules.fields.percent", OR_ZERO),
          ],
      { hint: "rules.hints.tiers" },
    ),
    form.effect !== "cut" &&
      choice("of", TERM_CHOICES.of, "rules.fields.of", { words: "rules.of" }),
  ],
  check: (value) =>
    value.tiers.every((tier) => tier.yen + tier.rateBp === 0) && refuse("tiers", "noTierPays"),
});

export const bonusOrCut = adjustment(["add", "cut"]);
export const tieredFee = adjustment(["deduct"]);

export const quota = {
  ...adjustments,
  keyName: "adjustment",
  ids: idsWhere(isQuota),
  read(shop, id) {
    const { tiers: rows, ...rest } = adjustments.read(shop, id);
    return { ...rest, effect: "deduct", quota: rows[1]?.min ?? null, yen: rows[0]?.yen ?? null };
  },
  write: (shop, { quota: min, yen: short, ...rest }) =>
    adjustments.write(shop, {
      ...rest,
      tiers: [
        { min: 0, yen: short, rateBp: 0 },
        { min, yen: 0, rateBp: 0 },
      ],
    }),
  fields: (form, shop) => [
    itemName,
    goesBy("by", shop, form),
    level("quota", form.by, "rules.quota"),
    yen("yen", "rules.fields.quotaFine"),
  ],
  check(value) {
    const zero = ["quota", "yen"].find((key) => value[key] === 0);
    return zero && refuse(zero, "aboveZero");
  },
};

export const deduction = {
  ...itemRule("deductions", { label: "", kind: "perShift" }),
  fields: ({ kind }) => [
    itemName,
    choice("kind", TERM_CHOICES.deductionKind, "rules.fields.charged", { words: "rules.charged" }),
    kind === "percentOfGross"
      ? percent("rateBp", "rules.fields.percent")
      : yen("yen", "common.amount"),
  ],
};

export const fine = {
  ...itemRule("fines", { label: "", yen: 0, rateBp: 0, perMinutes: null }),
  fields: (_, { terms }) => [
    itemName,
    yen("yen", "common.amount", OR_ZERO),
    number("rateBp", "multiple", `rules.fineRate.${terms.time.paidBy}`, {
      ...OR_ZERO,
      hint: terms.time.paidBy === "hour" && "rules.hints.fineRate",
    }),
    number("perMinutes", "minutes", "rules.fields.perMinutes", {
      ...OPTIONAL,
      hint: "rules.hints.perMinutes",
    }),
  ],
  check: (value) =>
    (value.yen + value.rateBp === 0 && refuse("yen", "yenOrRate")) ||
    (value.perMinutes === 0 && refuse("perMinutes", "aboveZero")),
};

export const withholding = {
  read: ({ terms }) => ({ ...terms.withholding, name: withholdingNameOf(terms.withholding) }),
  write: (shop, { name, ...own }) =>
    withTerms(shop, { withholding: USUAL_WITHHOLDING[name] ?? own }),
  fields: ({ name }) => [
    choice("name", [...Object.keys(USUAL_WITHHOLDING), "other"], "rules.fields.withholding", {
      words: "rules.withholding",
      hint: `rules.withholdingHints.${name}`,
    }),
    name === "other" && percent("rateBp", "rules.fields.taxRate"),
    name === "other" &&
      choice("method", TERM_CHOICES.method, "rules.fields.taxBase", { words: "rules.taxBases" }),
  ],
};
