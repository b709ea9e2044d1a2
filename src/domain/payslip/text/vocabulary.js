import { STANDARD_BACKS } from "../../pay/index.js";
import { LETTER, sticky } from "./figures.js";
import { normalised } from "./tokens.js";
import { BACK_NAMES, DEDUCTION_NAMES, FIGURE_NAMES, SUBTOTAL } from "./usualNames.js";

const NOT_SPELLING = new RegExp(`[^${LETTER}\\d]`, "g");

/** A label in any width, case or spacing is the same label. */
export const spellingOf = (label) => normalised(label).toLowerCase().replace(NOT_SPELLING, "");

const BACK_ENDINGS = ["", "バック", "back", "bk", "料", "手当"];
const FEE_ENDINGS = ["", "代", "費", "料", "金", "fee"];
const COUNT_ENDING = /(?:[本杯回件組]?数|count)$/;
const TOTAL_ENDING = /(?:合計額?|計|total)$/;
// What can stand around a label without changing what it means: "今月の手取りは", "日払い（済）".
const OPENING = /^(?:(?:今[月回週期]|本日|当月)分?[のは]?|分?の|を?引いて|から|そこから|[とで])/;
const CLOSING = /(?:として|[はが]|分|済み?|税込み?|控除|金?額|円|[本杯回日h]|時間)$/;

const stemOf = (spelling, endings) => {
  const ending = endings.find((each) => each && spelling.endsWith(each) && spelling !== each);
  return ending ? spelling.slice(0, -ending.length) : spelling;
};

function namesOf({ id, label }, usual, endings) {
  const stem = stemOf(spellingOf(label ?? ""), endings);
  // An id says what a renamed item is only for the standard backs, whose meaning is fixed.
  const isNamedById = !stem || STANDARD_BACKS.includes(id);
  const groups = Object.entries(usual)
    .filter(([name, group]) => group.includes(stem) || (isNamedById && name === id))
    .flatMap(([, group]) => group);
  return [stem, ...groups].filter(Boolean).flatMap((name) => endings.map((end) => name + end));
}

function patternOf(labels) {
  const spelt = labels.map(spellingOf).filter((name) => /\d/.test(name) && /\D/.test(name));
  if (spelt.length === 0) return null;
  const loosely = (name) => [...name].join(`[^${LETTER}\\d\\t]{0,2}`);
  const names = spelt.sort((a, b) => b.length - a.length).map(loosely);
  return sticky(`(?:${names.join("|")})(?![\\d本杯回円]|[,.]\\d)`);
}

/**
 * What labels mean under her `terms`. A label that she has tied to a line means that line, whatever
 * else it could be; after that her own names and the figures', and last the usual names of her items.
 */
export function vocabularyOf(terms, { lines = [], ties = [] }) {
  const [tied, exact, usual] = [new Map(), new Map(), new Map()];
  const add = (to, name, key) => name && to.set(name, (to.get(name) ?? new Set()).add(key));

  for (const { label, key } of ties) add(tied, spellingOf(label), key);
  for (const { label, key } of lines) add(exact, spellingOf(label), key);
  for (const [key, names] of Object.entries(FIGURE_NAMES)) {
    for (const name of names) add(exact, name, key);
  }
  const lists = [
    ["back", terms?.backs ?? [], BACK_NAMES, BACK_ENDINGS],
    ["deduction", terms?.deductions ?? [], DEDUCTION_NAMES, FEE_ENDINGS],
  ];
  for (const [kind, items, groups, endings] of lists) {
    for (const item of items) {
      const key = `${kind}:${item.id}`;
      add(exact, spellingOf(item.label ?? ""), key);
      // The four standard backs have no label: the app's name for each is her own name for it.
      if (kind === "back" && !item.label) add(exact, BACK_NAMES[item.id]?.[0], key);
      for (const name of namesOf(item, groups, endings)) add(usual, name, key);
    }
  }

  function lookUp(name) {
    const keys = tied.get(name) ?? exact.get(name) ?? usual.get(name);
    if (keys)
      return keys.size === 1
        ? { key: [...keys][0], isTied: tied.has(name) }
        : { isAmbiguous: true };
    return SUBTOTAL.test(name) ? { isSubtotal: true } : null;
  }

  function qualified(name, ending, quality, accepts) {
    const found = ending.test(name) ? lookUp(name.replace(ending, "")) : null;
    return found?.key && accepts.test(found.key) ? { ...found, [quality]: true } : null;
  }

  const meaningOfName = (name) =>
    lookUp(name) ??
    qualified(name, COUNT_ENDING, "isCount", /^(?:back|deduction):/) ??
    qualified(name, /(?:数|count)$/, "isCount", /^(?:back|deduction):/) ??
    qualified(name, TOTAL_ENDING, "isTotal", /./) ??
    qualified(name, /^合計/, "isTotal", /./);

  return {
    ownNames: patternOf(
      [...lists.flatMap((list) => list[1]), ...lines, ...ties].map((it) => it.label ?? ""),
    ),

    /** `{ key }`, `{ isSubtotal }`, `{ isAmbiguous }`, or null for a label that it doesn't know. */
    meaningOf(spelling) {
      const opened = spelling.replace(OPENING, "");
      const closed = opened.replace(CLOSING, "");
      for (const name of new Set([spelling, opened, closed, closed.replace(CLOSING, "")])) {
        const meaning = meaningOfName(name);
        if (meaning) return meaning;
      }
      return null;
    },
  };
}
