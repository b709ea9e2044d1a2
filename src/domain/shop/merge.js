import { tidy } from "../input/numerals.js";
import { sameValue } from "./versions.js";

/** Values that mean nothing by halves. */
const WHOLE = ["cycle", "withholding", "early", "step", "salesPoints"];

/**
 * The keys that give other figures their unit. Where one changes, its figures go with it, so that
 * a raise by the hour never becomes a day's pay, or 10 points ¥10 of sales.
 */
const UNITS = {
  paidBy: ["baseRate", "slideBy", "tiers", "step", "guaranteedRate", "standbyRate", "early"],
  slideBy: ["tiers", "step"],
  tierBy: ["tiers"],
  kind: ["yen", "rateBp"],
  by: ["effect", "of", "tiers"],
  effect: ["by", "of", "tiers"],
};

const isObject = (value) => value?.constructor === Object;
const isItemList = (value) => Array.isArray(value) && value.every((item) => item?.id);
const byId = (items) => new Map(items.map((item) => [item.id, item]));

function mergeItems(...lists) {
  const [base, winner, other] = lists.map(byId);
  // An item that both sides add under one name is one item, and mustn't be charged twice.
  const added = (items, rival) => items.filter(({ id }) => !base.has(id) && !rival.has(id));
  const names = added(lists[1], other).map(({ label }) => tidy(label));
  for (const { id, label } of added(lists[2], winner)) {
    if (names.includes(tidy(label))) other.delete(id);
  }
  return [...new Set([...other.keys(), ...winner.keys()])]
    .map((id) => mergeValue(base.get(id), winner.get(id), other.get(id)))
    .filter(Boolean);
}

function mergeFields(base, winner, other) {
  const changes = (side, key) => !sameValue(side[key], base[key]);
  const groups = Object.keys(UNITS)
    .filter((unit) => changes(winner, unit) || changes(other, unit))
    .map((unit) => [unit, ...UNITS[unit]]);

  function valueOf(key) {
    const group = groups.find((keys) => keys.includes(key)) ?? (WHOLE.includes(key) && [key]);
    if (!group) return mergeValue(base[key], winner[key], other[key]);
    return (group.some((each) => changes(winner, each)) ? winner : other)[key];
  }
  return Object.fromEntries(
    Object.keys({ ...winner, ...other })
      .map((key) => [key, valueOf(key)])
      .filter(([, value]) => value !== undefined),
  );
}

function mergeValue(...sides) {
  const [base, winner, other] = sides;
  if (sameValue(winner, base)) return other;
  if (sameValue(other, base)) return winner;
  if (sides.every(isObject)) return mergeFields(...sides);
  return sides.every(isItemList) ? mergeItems(...sides) : winner;
}

/** The backs that other rules are measured or waived by. */
const backsNamedIn = ({ time, share, backs, adjustments }) => [
  ...(time.early?.waivedBy ?? []),
  ...[
    time.slideBy,
    share.tierBy,
    ...backs.map((it) => it.tierBy),
    ...adjustments.map((it) => it.by),
  ]
    .filter((measure) => measure?.startsWith("count:"))
    .map((measure) => measure.slice("count:".length)),
];

/** One side may have removed a back that a new rule of the other counts. Then the back stays. */
function withNamedBacks(terms, known) {
  const missing = known.find(
    ({ id }) => backsNamedIn(terms).includes(id) && !terms.backs.some((back) => back.id === id),
  );
  return missing ? withNamedBacks({ ...terms, backs: [...terms.backs, missing] }, known) : terms;
}

/** Two changes to the version `base` as one. Where both change the same thing, `winner`'s holds. */
export function mergeVersions(base, winner, other) {
  const merged = mergeValue(base, winner, other);
  const known = [...winner.terms.backs, ...other.terms.backs];
  return { ...merged, terms: withNamedBacks(merged.terms, known) };
}
