import { tidy } from "../input/numerals.js";
import { hasShare, hasSlide } from "./paySystem.js";
import { sameValue } from "./versions.js";

/** Values that mean nothing by halves. */
const WHOLE = ["cycle", "withholding", "step", "salesPoints"];

/**
 * The keys that give other figures their unit. Where one changes, its figures go with it, so that
 * a raise by the hour never becomes a day's pay, or 10 points ¥10 of sales.
 */
const UNITS = {
  paidBy: [
    "baseRate",
    "slideBy",
    "tiers",
    "step",
    "guaranteedRate",
    "standbyRate",
    "early",
    "fineRates",
  ],
  slideBy: ["tiers", "step"],
  tierBy: ["tiers"],
  kind: ["yen", "rateBp"],
  by: ["effect", "of", "tiers"],
  effect: ["by", "of", "tiers"],
  // A cheaper start lasts some minutes or until a time, never both.
  minutes: ["until"],
};

/** Rules that are several keys. Where one side has no such rule, a change to it takes all of them. */
const SPREAD = [
  { keys: ["guaranteedRate", "guaranteeUntil"], isOn: (time) => time.guaranteedRate !== null },
  { keys: ["tiers", "step", "slideBy", "slideFrom"], isOn: (time) => hasSlide({ time }) },
  { keys: ["tiers", "threshold", "combine", "tierBy"], isOn: (share) => hasShare({ share }) },
];

const isObject = (value) => value?.constructor === Object;
const isItemList = (value) => Array.isArray(value) && value.every((item) => item?.id);
const isTierList = (value) => Array.isArray(value) && value[0]?.min !== undefined;
const byId = (items) => new Map(items.map((item) => [item.id, item]));

const mergeMaps = (base, winner, other) =>
  [...new Set([...other.keys(), ...winner.keys()])]
    .map((key) => mergeValue(base.get(key), winner.get(key), other.get(key)))
    .filter(Boolean);

function mergeItems(...lists) {
  const [base, winner, other] = lists.map(byId);
  // An item that both sides add under one name is one item, and mustn't be charged twice.
  const added = (items, rival) => items.filter(({ id }) => !base.has(id) && !rival.has(id));
  const names = added(lists[1], other).map(({ label }) => tidy(label));
  for (const { id, label } of added(lists[2], winner)) {
    if (names.includes(tidy(label))) other.delete(id);
  }
  return mergeMaps(base, winner, other);
}

/** Tiers have no ids. Each goes by its threshold in `base`, or by the one whose place it has taken. */
function byOldThreshold(tiers, base) {
  const has = (list, tier) => list.some(({ min }) => min === tier.min);
  const isMoved = (tier, old) =>
    tiers.length === base.length && !has(base, tier) && !has(tiers, old);
  return new Map(tiers.map((tier, at) => [(isMoved(tier, base[at]) ? base[at] : tier).min, tier]));
}

const isNewTable = (tiers, base) =>
  !tiers.some((tier) =>
    base.some((old) => old.min === tier.min || sameValue(old, { ...tier, min: old.min })),
  );

function mergeTiers(...lists) {
  const [base, winner] = lists;
  const merged = mergeMaps(...lists.map((tiers) => byOldThreshold(tiers, base)));
  const clashes = new Set(merged.map(({ min }) => min)).size < merged.length;
  return clashes || lists.some((tiers) => isNewTable(tiers, base))
    ? winner
    : merged.sort((a, b) => a.min - b.min);
}

function mergeFields(base, winner, other) {
  const changes = (side, key) => !sameValue(side[key], base[key]);
  const groups = Object.keys(UNITS)
    .filter((unit) => changes(winner, unit) || changes(other, unit))
    .map((unit) => [unit, ...UNITS[unit]]);
  for (const { keys, isOn } of SPREAD) {
    if (keys.every((key) => key in base) && ![base, winner, other].every(isOn)) groups.push(keys);
  }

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

/** Two changes to `base` as one. Where both change the same thing, `winner`'s holds. */
export function mergeValue(...sides) {
  const [base, winner, other] = sides;
  if (sameValue(winner, base)) return other;
  if (sameValue(other, base)) return winner;
  if (sides.every(isObject)) return mergeFields(...sides);
  if (sides.every(isTierList)) return mergeTiers(...sides);
  return sides.every(isItemList) ? mergeItems(...sides) : winner;
}

/** Whether `merged` has lost a unit that only `other` had changed. */
export function putsBackUnit(base, winner, other, merged) {
  if (![base, winner, other, merged].every((side) => side && typeof side === "object"))
    return false;
  const partOf = (side, key) =>
    isItemList(side) ? side.find(({ id }) => id === other[key]?.id) : side[key];
  return Object.keys(other).some((key) =>
    key in UNITS
      ? winner[key] === base[key] && merged[key] !== other[key]
      : putsBackUnit(...[base, winner, other, merged].map((side) => partOf(side, key))),
  );
}
