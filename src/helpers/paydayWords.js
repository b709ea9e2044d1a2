import { daysBetween } from "../domain/calendar";
import { t } from "../locales";
import { formatDate, formatYen, joinList, withSign } from "./format";

export const STATE_TONES = {
  waiting: "muted",
  unchecked: "muted",
  matched: "success",
  short: "danger",
  unpaid: "danger",
  over: "accent",
  settled: "success",
};

export function stateText({ state, balance }) {
  const name = t(`pay.states.${state}`);
  if (balance === 0 || state === "settled") return name;
  return t("pay.stateWithAmount", { state: name, amount: withSign(balance, formatYen) });
}

/** Null until she has entered an amount. */
export function verdictText({ state, paid, balance, isAccepted, carriedOn }) {
  if (paid === null) return null;
  if (carriedOn > 0) return t("pay.verdicts.carriedOn", { amount: formatYen(carriedOn) });
  if (isAccepted) return t("pay.verdicts.accepted", { amount: withSign(balance, formatYen) });
  return t(`pay.verdicts.${state}`, { amount: formatYen(Math.abs(balance)) });
}

/** When a period is paid, as seen from `today`. */
export function payDayText({ payDay }, today) {
  if (payDay === null) return t("payDay.closed");
  const days = daysBetween(today, payDay);
  const key = days < 0 ? "was" : (["today", "tomorrow"][days] ?? "on");
  return t(`payDay.${key}`, { date: formatDate(payDay) });
}

function ruleText({ kind, monthsLater, day, weekday }) {
  if (kind === "sameNight") return t("payDay.rules.sameNight");
  if (kind === "weekday")
    return t("payDay.rules.weekday", { weekday: t(`formats.weekdays.${weekday}`) });
  const month = t(`payDay.when.${monthsLater}`);
  return t(day === 31 ? "payDay.rules.monthEnd" : "payDay.rules.date", { month, day });
}

export const payDaysSummary = (payDays) =>
  payDays.length === 0 ? t("payDay.when.none") : joinList(payDays.map(ruleText));
