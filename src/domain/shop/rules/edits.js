import { completeTerms } from "../../pay/index.js";
import { isSameName } from "../sameNames.js";

export const withTerms = (shop, changes) => ({ ...shop, terms: { ...shop.terms, ...changes } });

export const withTime = (shop, changes) =>
  withTerms(shop, { time: { ...shop.terms.time, ...changes } });

export const DEFAULT_TERMS = completeTerms();

const pick = (object, keys) => Object.fromEntries(keys.map((key) => [key, object[key]]));

/** A rule that is some `keys` of the terms' `time`. */
export const timeRule = (keys) => ({
  read: ({ terms }) => pick(terms.time, keys),
  write: (shop, value) => withTime(shop, pick(value, keys)),
});

/** The same, for a rule that is in force while the first of its keys is set. */
export const optionalTimeRule = (keys) => ({
  ...timeRule(keys),
  isInForce: ({ terms }) => terms.time[keys[0]] !== null,
  remove: (shop) => withTime(shop, pick(DEFAULT_TERMS.time, keys)),
});

export const withItem = (items, item) =>
  items.some(({ id }) => id === item.id)
    ? items.map((each) => (each.id === item.id ? item : each))
    : [...items, item];

/** A rule for each item of the terms' list `name`. A new item starts as `blank`. */
export const itemRule = (name, blank) => ({
  ids: ({ terms }) => terms[name].map(({ id }) => id),
  read: ({ terms }, id) => terms[name].find((item) => item.id === id) ?? { id, ...blank },
  write: (shop, item) => withTerms(shop, { [name]: withItem(shop.terms[name], item) }),
  hasNamesake: ({ terms }, { id, label, kind, effect }) =>
    terms[name].some(
      (other) =>
        other.id !== id &&
        other.kind === kind &&
        other.effect === effect &&
        label !== "" &&
        isSameName(other.label, label),
    ),
  remove: (shop, id) =>
    withTerms(shop, { [name]: shop.terms[name].filter((item) => item.id !== id) }),
});
