import { sumOf } from "../domain/lists";
import { isUntimed } from "../domain/shifts/times";
import { nightTotals } from "../domain/shifts/totals";
import { t } from "../locales";
import { formatNumber, formatShiftTimes, formatYen, joinList, joinParts } from "./format";
import { entryName, itemName } from "./recordWords";

export const timesText = (shift) =>
  isUntimed(shift) ? t("shift.untimed") : formatShiftTimes(shift);

/** "Main designation ×3 · Drinks ×12 · Sales ¥80,000", with the visits included. */
export function totalsText(shift, night) {
  const { sales, items } = nightTotals(shift, night);
  return joinParts([
    ...items.map((item) => `${itemName(item, night.terms.backs)} ×${item.quantity}`),
    sales > 0 && `${t("night.sales")} ${formatYen(sales)}`,
  ]);
}

export const warningsQuestion = (warnings) => ({
  title: t("shift.saveAnyway"),
  message: warnings
    .map(({ kind, names }) => t(`shift.warnings.${kind}`, { names: joinList(names) }))
    .join("\n\n"),
  action: t("common.save"),
});

export const workedQuestion = ({ startClock, endClock }) => ({
  title: t("night.workedTitle"),
  choices: [
    { value: "worked", label: t("night.worked", { from: startClock, to: endClock }) },
    { value: "absent", label: t("night.absent") },
  ],
});

/** Names everything that goes with a "night" or a "shift". `amounts` are its entries', by id. */
export function deleteQuestion(what, shifts, entries, amounts) {
  const count = sumOf(shifts, (shift) => shift.visits.length);
  const parts = [
    ...shifts.map(timesText),
    count > 0 && t("units.visits", { count }),
    shifts.some((shift) => shift.totals) && t("night.totals"),
    ...entries.map(
      ({ id, kind, yen }) => `${entryName({ kind })} ${formatYen(amounts[id] ?? yen ?? 0)}`,
    ),
  ];
  return {
    title: t(`${what}.deleteTitle`),
    message: t("night.deletes", { records: joinList(parts.filter(Boolean)) }),
    action: t("common.delete"),
    destructive: true,
  };
}

const SHORT_FROM = 100_000;

/** An amount that fits a calendar's day: whole up to five digits, and then in 万 or thousands. */
export function shortYen(yen) {
  if (Math.abs(yen) < SHORT_FROM) return formatNumber(yen);
  const unit = Number(t("calendar.largeUnit"));
  const places = Math.abs(yen) < 100 * unit ? 10 : 1;
  return t("calendar.large", { amount: Math.trunc((yen * places) / unit) / places });
}
