import { clockText } from "../../calendar/index.js";
import { completeTerms, countMeasureOf, STANDARD_BACKS } from "../../pay/index.js";
import { measuresIn } from "../paySystem.js";
import { itemRule, withItem, withTerms, withTime } from "./edits.js";
import {
  bothOrNeither,
  clock,
  goesBy,
  itemName,
  list,
  number,
  OPTIONAL,
  OR_ZERO,
  percent,
  refuse,
  text,
  tiers,
  toggle,
  yen,
} from "./fields.js";

const [{ id: _id, ...BLANK }] = completeTerms({ backs: [{ id: "" }] }).backs;
const item = itemRule("backs", BLANK);
const isStandard = (id) => STANDARD_BACKS.includes(id);

/** The four standard backs are always in the terms, and have a row once they do something. */
const hasRow = (each) =>
  !isStandard(each.id) ||
  [
    each.yen,
    each.rateBp,
    each.tiers.length,
    each.prices.length,
    each.outsideSales,
    each.paidNightly,
  ].some(Boolean);

/** What a back is paid for, which decides its words: a table's percentage is of its sales. */
export function backSortOf(id) {
  if (id === "drink") return "drink";
  return isStandard(id) ? "table" : "item";
}

const yenAndRate = ({ id }, more) => [
  yen("yen", `rules.backs.${backSortOf(id)}.yen`, { ...more, half: true }),
  percent("rateBp", `rules.backs.${backSortOf(id)}.percent`, { ...more, half: true }),
];

// A price that goes by the clock is named after its time, unless she names it.
const nameByTime = ({ until }) => (until === null ? "" : `〜${clockText(until)}`);

const prices = (form) =>
  list(
    "prices",
    "rules.lists.price",
    [
      text("label", "rules.fields.name", { blank: "", half: true }),
      clock("until", "rules.fields.arrivalBy", { ...OPTIONAL, half: true }),
      ...yenAndRate(form, OR_ZERO),
    ],
    {
      hasIds: true,
      unique: ["until", "duplicateTime"],
      hint: "rules.hints.prices",
      check: ({ label, until }) => label === "" && until === null && refuse("label", "required"),
    },
  );

export const back = {
  ids: ({ terms }) => terms.backs.filter(hasRow).map(({ id }) => id),
  hasNamesake: item.hasNamesake,
  read(shop, id) {
    const saved = item.read(shop, id);
    const shown = (price) => (price.label === nameByTime(price) ? { ...price, label: "" } : price);
    return { ...saved, tierBy: saved.tierBy ?? "own", prices: saved.prices.map(shown) };
  },
  write: (shop, value) =>
    item.write(shop, {
      ...value,
      tierBy: value.tierBy === "own" ? null : value.tierBy,
      prices: value.prices.map((price) => ({ ...price, label: price.label || nameByTime(price) })),
    }),
  remove(shop, id) {
    const { label, points, pointsEvery } = item.read(shop, id);
    // A standard back is still logged, and its points are another rule's.
    if (isStandard(id)) return item.write(shop, { id, ...BLANK, label, points, pointsEvery });
    const { early } = shop.terms.time;
    const waivedBy = early?.waivedBy.filter((each) => each !== id);
    return withTime(item.remove(shop, id), { early: early && { ...early, waivedBy } });
  },
  fields: (form, shop) => [
    !isStandard(form.id) && itemName,
    ...yenAndRate(form, OR_ZERO),
    form.tiers.length > 0 &&
      goesBy("tierBy", shop, form, { first: ["own"], except: countMeasureOf(form.id) }),
    tiers(
      form.tierBy === "own" ? countMeasureOf(form.id) : form.tierBy,
      "rules.lists.backTier",
      yenAndRate(form, OPTIONAL),
      { check: (tier) => tier.yen === null && tier.rateBp === null && refuse("yen", "yenOrRate") },
    ),
    prices(form),
    toggle("outsideSales", "rules.fields.outsideSales"),
    toggle("paidNightly", "rules.fields.paidNightly"),
  ],
};

const withBacks = (shop, backs) =>
  withTerms(shop, { backs: backs.reduce(withItem, shop.terms.backs) });

/** Sets the four at once, which then have a row each. */
export const usualBacks = {
  isInForce: () => false,
  read: (shop) => Object.fromEntries(STANDARD_BACKS.map((id) => [id, item.read(shop, id).yen])),
  write: (shop, each) =>
    withBacks(
      shop,
      STANDARD_BACKS.map((id) => ({ ...item.read(shop, id), yen: each[id] })),
    ),
  fields: () =>
    STANDARD_BACKS.map((id) =>
      yen(id, `backs.${id}`, { ...OR_ZERO, hint: id === "drink" && "rules.hints.usualBacks" }),
    ),
};

const givesPoints = ({ backs, salesPoints }) =>
  salesPoints?.points > 0 || backs.some((each) => each.points > 0);

export const points = {
  isInForce: ({ terms }) => givesPoints(terms) || measuresIn(terms).has("points"),
  read: ({ terms }) => ({ backs: terms.backs, every: null, points: null, ...terms.salesPoints }),
  write: (shop, { backs, ...fromSales }) =>
    withTerms(withBacks(shop, backs), { salesPoints: fromSales.every === null ? null : fromSales }),
  remove: (shop) =>
    withTerms(shop, {
      backs: shop.terms.backs.map((each) => ({ ...each, points: 0, pointsEvery: null })),
      salesPoints: null,
    }),
  fields: () => [
    list(
      "backs",
      null,
      [
        number("points", "points", "rules.fields.points", { ...OR_ZERO, half: true }),
        yen("pointsEvery", "rules.fields.pointsEvery", { ...OPTIONAL, half: true }),
      ],
      {
        isForEachBack: true,
        hint: "rules.hints.points",
        check: (row) =>
          (row.pointsEvery === 0 && refuse("pointsEvery", "aboveZero")) ||
          (row.pointsEvery !== null && row.points === 0 && refuse("points", "required")),
      },
    ),
    number("points", "points", "rules.fields.salesPoints", {
      ...OPTIONAL,
      half: true,
      heading: "salesPoints",
    }),
    yen("every", "rules.fields.salesEvery", { ...OPTIONAL, half: true }),
  ],
  check(value) {
    if (value.every === 0) return refuse("every", "aboveZero");
    const gives = givesPoints({ backs: value.backs, salesPoints: value });
    return bothOrNeither(value, "points", "every") ?? (!gives && refuse("backs", "noPoints"));
  },
};
