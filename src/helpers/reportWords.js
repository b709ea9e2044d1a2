import { t } from "../locales";
import { findingLines, formatEffect, grossCheckText } from "./comparisonWords";
import { formatDate, formatPeriod, formatYen, joinParts } from "./format";
import { backName } from "./recordWords";
import { lineTitle } from "./statementRows";

// The parts of a report that its texts and the printed document word alike.

export const pair = (name, value) => t("formats.pair", { name, value });
export const mark = (text) => (text ? t("report.mark", { text }) : "");

export const lateText = ({ late, lateVisits = 0 }) =>
  joinParts([
    late && t(`report.${late}Late`),
    lateVisits > 0 && t("report.lateVisits", { count: lateVisits }),
  ]);

export const countTexts = ({ counts }) => counts.map((back) => `${backName(back)} ×${back.count}`);

/** A night's fee, fine, bonus or advance. */
export const amountText = (item) =>
  `${lineTitle(item.line)} ${formatYen(item.amount)}${mark(lateText(item))}`;

/** The lines that differ from the payslip, once she has typed any of it. */
export function findingTexts(comparison) {
  if (!comparison.isTyped) return [];
  const lines = findingLines(comparison)
    .filter(({ kind, amount }) => kind !== "unexplained" || amount !== 0)
    .map(({ title, detail, amount }) => pair(title, formatEffect(amount)) + mark(detail));
  return [...lines, grossCheckText(comparison)].filter(Boolean);
}

/** From what is due to what is still owed, as `{ title, figure }`. */
export function accountRows({ account, payments }) {
  const { due, carried, carriedOn, expected, repays, repaidBy, owed } = account;
  const row = (title, yen) => ({ title, figure: formatYen(yen) });
  const ofPeriod = (key, { period }) =>
    t(`report.account.${key}`, { period: formatPeriod(period) });
  return [
    row(t("pay.due"), due),
    carried > 0 && row(t("report.account.carried"), -carried),
    carriedOn > 0 && row(t("report.account.carriedOn"), carriedOn),
    expected !== due && row(t("report.account.expected"), expected),
    ...payments.map(({ date, yen }) =>
      row(t("pay.actualPaid") + mark(date && formatDate(date, "fullDate")), yen),
    ),
    ...repays.map((part) => row(ofPeriod("repays", part), -part.yen)),
    ...repaidBy.map((part) => row(ofPeriod("repaidBy", part), part.yen)),
    owed > 0 && row(t("document.owed"), owed),
  ].filter(Boolean);
}
