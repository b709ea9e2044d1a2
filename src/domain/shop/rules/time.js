import { ROUNDING_UNITS } from "../../pay/index.js";
import { measuresIn } from "../paySystem.js";
import { optionalTimeRule, timeRule, withTime } from "./edits.js";
import { choice, clock, number, refuse, several, toggle, yen } from "./fields.js";

export const countsTime = ({ terms }) =>
  terms.time.paidBy === "hour" || measuresIn(terms).has("hours");

export const rounding = {
  ...timeRule(["roundingMinutes", "roundClock"]),
  isInForce: countsTime,
  fields: () => [
    choice("roundingMinutes", ROUNDING_UNITS, "rules.fields.roundingMinutes", { of: "minutes" }),
    toggle("roundClock", "rules.fields.roundClock", { hint: "rules.hints.roundClock" }),
  ],
};

export const paidFrom = {
  ...optionalTimeRule(["paidFrom"]),
  fields: () => [clock("paidFrom", "rules.fields.paidFrom")],
};

export const standby = {
  ...optionalTimeRule(["standbyRate"]),
  fields: () => [yen("standbyRate", "rules.fields.standbyRate", { hint: "rules.hints.standby" })],
};

const BLANK_EARLY = { minutes: 60, until: null, rate: null, waivedBy: [] };

export const early = {
  ...optionalTimeRule(["early"]),
  read({ terms }) {
    const saved = terms.time.early ?? BLANK_EARLY;
    return { ...saved, lasts: saved.minutes === null ? "until" : "minutes" };
  },
  write: (shop, { lasts, ...value }) =>
    withTime(shop, { early: { ...value, minutes: null, until: null, [lasts]: value[lasts] } }),
  fields: ({ lasts }, { terms }) => [
    choice("lasts", ["minutes", "until"], "rules.fields.lasts", { words: "rules.lasts" }),
    lasts === "minutes"
      ? number("minutes", "minutes", "rules.fields.firstMinutes")
      : clock("until", "rules.fields.earlyUntil"),
    yen("rate", "rules.fields.earlyRate"),
    several(
      "waivedBy",
      terms.backs.map(({ id }) => id),
      "rules.fields.waivedBy",
      { of: "back" },
    ),
  ],
  check: ({ lasts, minutes }) =>
    lasts === "minutes" && minutes === 0 && refuse("minutes", "aboveZero"),
};
