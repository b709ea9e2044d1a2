import { countMeasureOf, MEASURES, unitOfMeasure } from "../../pay/index.js";

// What a rule's form is made of. A `label`, a `hint` and `words` are keys of the locales.
// A field that may be left blank has `blank`, the value that it then takes.

const field = (type) => (key, label, more) => ({ type, key, label, ...more });

export const text = field("text");
export const clock = field("clock");
export const day = field("date");
export const toggle = field("toggle");

/**
 * `kind` is one of `typed`'s. With `per`, her text is kept apart for each unit, so that choosing
 * another unit never turns 10 points into ¥10.
 */
export const number = (key, kind, label, more) => field("number")(key, label, { kind, ...more });
export const yen = (key, label, more) => number(key, "yen", label, more);
export const percent = (key, label, more) => number(key, "percent", label, more);

/** An option is named by `<words>.<option>`, or else by what it is `of`: a measure, a back… */
export const choice = (key, options, label, more) => ({
  ...field("choice")(key, label, more),
  options,
});
export const several = (...same) => ({ ...choice(...same), type: "several" });

/** Rows of `fields`, of which no two may share the value of `unique`. */
export const list = (key, label, fields, more) => field("list")(key, label, { fields, ...more });

export const OPTIONAL = { blank: null };
export const OR_ZERO = { blank: 0 };

export const itemName = text("label", "rules.fields.name");

const KINDS_OF_UNITS = {
  yen: "yen",
  points: "points",
  count: "total",
  hours: "hourCount",
  percent: "ratio",
};

// Rule sheets give sales in 万, so a level of ¥30 is a slip. One of ¥1 means any sales at all.
const LEAST_SALES = 1000;

/** A figure in the unit of the measure `by`. */
export function level(key, by, words, more) {
  const unit = unitOfMeasure(by);
  return number(key, KINDS_OF_UNITS[unit], `${words}.${unit}`, {
    per: unit,
    least: unit === "yen" ? LEAST_SALES : 0,
    ...more,
  });
}

export const tiers = (by, label, pay, more) =>
  list("tiers", label, [level("min", by, "rules.from"), ...pay], {
    unique: ["min", "duplicateTier"],
    ...more,
  });

/** The choice of what a rule goes by. One that counts a back since removed is no longer offered. */
export function goesBy(key, { terms }, form, more = {}) {
  const counts = terms.backs
    .map(({ id }) => countMeasureOf(id))
    .filter(
      (count) => count === form[key] || ![countMeasureOf("main"), more.except].includes(count),
    );
  const options = [...(more.first ?? []), ...Object.keys(MEASURES), ...counts];
  return choice(key, options, more.label ?? "rules.fields.goesBy", { of: "measure" });
}

/** Why a rule can't be meant, and the key of the field that the reason stands beside. */
export const refuse = (key, code) => ({ key, code });

/** A `refusal` of one row of the list `key`. */
export const refuseInRow = (key, index, refusal) => ({ key, index, inRow: refusal });

/** Two fields that mean nothing without each other. */
export function bothOrNeither(value, first, second) {
  if ((value[first] === null) === (value[second] === null)) return null;
  return refuse(value[first] === null ? first : second, "required");
}
