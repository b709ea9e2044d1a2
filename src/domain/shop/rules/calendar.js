import { PERIOD_TYPES } from "../schema.js";
import { choice, list, number, refuse, text } from "./fields.js";

// The rules that aren't terms of pay: the shop's name, its periods and its business day.

export const name = {
  read: (shop) => ({ name: shop.name, address: shop.address }),
  write: (shop, value) => ({ ...shop, ...value }),
  fields: () => [
    text("name", "shop.name", { type: "shopName" }),
    text("address", "rules.fields.address", { blank: "", hint: "rules.hints.address" }),
  ],
};

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** The cycle that the period's form comes to, from her numbers or her text. */
export function cycleOf({ type, anchor, weekday, days }) {
  if (type === "closingDays") return { type, days: days.map(({ day }) => day) };
  return { type, anchor: { monthly: anchor, weekly: weekday }[type] ?? null };
}

const closingDay = (key, more) => number(key, "dayOfMonth", "rules.fields.closingDay", more);
const LAST_DAY = { hint: "rules.hints.closingDay" };

export const period = {
  read: ({ cycle, payDays }) => ({
    type: cycle.type,
    anchor: cycle.type === "monthly" ? cycle.anchor : 31,
    weekday: cycle.type === "weekly" ? cycle.anchor : 0,
    days: (cycle.days ?? [null, null]).map((day) => ({ day })),
    payDays,
  }),
  write(shop, value) {
    const days = [...value.days].sort((a, b) => a.day - b.day);
    return { ...shop, cycle: cycleOf({ ...value, days }), payDays: value.payDays };
  },
  fields: ({ type }) => [
    choice("type", PERIOD_TYPES, "rules.titles.period", {
      words: "shop.periods",
      hint: type === "twiceMonthly" && "rules.hints.twiceMonthly",
    }),
    type === "monthly" && closingDay("anchor", { ...LAST_DAY, startsAs: "31" }),
    type === "weekly" &&
      choice("weekday", WEEKDAYS, "rules.fields.closingDay", { words: "formats.weekdays" }),
    type === "closingDays" &&
      list("days", "rules.lists.closing", [closingDay("day")], {
        ...LAST_DAY,
        unique: ["day", "duplicateDay"],
      }),
    { type: "payDays", key: "payDays" },
  ],
  check: ({ type, days }) =>
    type === "closingDays" && days.length === 0 && refuse("days", "noClosingDay"),
};

/** A pay day belongs to a closing day, so the two share a form. */
export const payDay = {
  ...period,
  isInForce: (shop) => shop.payDays.length > 0,
  remove: (shop) => ({ ...shop, payDays: [] }),
};

/** The shop's own, and so no part of a version of its terms. */
export const cutoff = {
  isInForce: (shop) => shop.cutoffMinutes !== undefined,
  read: ({ cutoffMinutes }) => ({ cutoffMinutes }),
  write: name.write,
  fields: () => [number("cutoffMinutes", "cutoff", "shop.cutoff", { hint: "shop.cutoffHint" })],
};
