import { parseCount } from "../input/parsers.js";
import { textOf } from "../input/typed.js";
import { closingDaysOf } from "./payDays.js";
import { MOST_MONTHS_LATER } from "./schema.js";

// The form has a row for each closing day, by position, so a pay day stays while she retypes its
// closing day. A row's `when` is a number of months later, or another kind of pay day.

export const BLANK_ROW = { when: "none", day: "", weekday: 5 };

const MONTHS_LATER = Array.from({ length: MOST_MONTHS_LATER + 1 }, (_, months) => months);

export const isOnADate = (row) => MONTHS_LATER.includes(row.when);

function choicesFor(closingDay) {
  // Nothing follows the month's end in the same month.
  const months = closingDay === null ? [] : MONTHS_LATER.slice(closingDay === 31 ? 1 : 0);
  return ["none", ...months, "weekday", "sameNight"];
}

/** A closing day that she is still typing is undefined. */
function dayOf(typed) {
  if (typeof typed !== "string") return typed;
  const { value } = parseCount(typed);
  return value >= 1 && value <= 31 ? value : undefined;
}

/** The rows that `cycle` has, each with its closing day and what she can choose for it. */
export const payDayRows = (rows, cycle) =>
  closingDaysOf(cycle).map((typed, index) => {
    const closingDay = dayOf(typed);
    const choices = choicesFor(closingDay);
    const row = { ...BLANK_ROW, ...rows[index] };
    // Paid on the 31st for the 31st can only have been saved as "the same month".
    if (row.when === 0 && closingDay === 31) choices.splice(1, 0, 0);
    return { ...row, when: choices.includes(row.when) ? row.when : "none", closingDay, choices };
  });

export const payDaysFormOf = (payDays, cycle) =>
  closingDaysOf(cycle).map((closingDay) => {
    const rule = payDays.find((each) => each.closingDay === closingDay);
    if (!rule) return { ...BLANK_ROW };
    return {
      when: rule.kind === "date" ? rule.monthsLater : rule.kind,
      day: textOf(rule.day),
      weekday: rule.weekday ?? BLANK_ROW.weekday,
    };
  });

/** What the rows that she can see say, for `payDaysSchema(typed)`. */
export const shownPayDays = (rows, cycle) =>
  payDayRows(rows, cycle).map((row) => {
    const { closingDay, when, day, weekday } = row;
    if (closingDay === undefined) return { kind: "none" };
    return isOnADate(row)
      ? { closingDay, kind: "date", monthsLater: when, day }
      : { closingDay, kind: when, weekday };
  });
