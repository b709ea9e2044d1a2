import { t } from "../locales";
import { findingLines, formatEffect, grossCheckText } from "./comparisonWords";
import { formatDate, formatPeriod, formatShiftTimes, formatYen, joinParts } from "./format";
import { verdictText } from "./paydayWords";
import { backName, entryName, shiftNotes } from "./recordWords";
import { statementRows } from "./statementRows";

const pair = (name, value) => t("formats.pair", { name, value });
const section = (title, lines) =>
  lines.length > 0 ? ["", t("report.heading", { title }), ...lines] : [];
const mark = (text) => text && t("report.mark", { text });

const rowLine = ({ title, formula, note, amount }) =>
  [pair(title, formatYen(amount)), mark(formula), mark(note)].filter(Boolean).join("");

function recordLine({ entry, shift, counts, sales, late, lateVisits }) {
  const parts = entry
    ? [`${entryName(entry)} ${formatYen(entry.yen)}`]
    : [
        formatShiftTimes(shift),
        shiftNotes(shift),
        ...counts.map((back) => `${backName(back)} ×${back.count}`),
        sales > 0 && `${t("visit.sales")} ${formatYen(sales)}`,
      ];
  const marks = [
    late && t(`report.${late}Late`),
    lateVisits > 0 && t("report.lateVisits", { count: lateVisits }),
  ];
  return `  ${joinParts(parts)}${mark(joinParts(marks))}`;
}

function differenceLines({ account, comparison }) {
  const findings = comparison.isTyped ? findingLines(comparison) : [];
  return [
    account.paid !== null && pair(t("pay.actualPaid"), formatYen(account.paid)),
    verdictText(account),
    ...findings.map(
      ({ title, detail, amount }) => pair(title, formatEffect(amount)) + mark(detail),
    ),
    grossCheckText(comparison),
  ].filter(Boolean);
}

export function reportText(report) {
  const { shopName, period, statement, days } = report;
  return [
    shopName,
    formatPeriod(period),
    ...(statement.provisional ? [t("pay.provisional")] : []),
    ...section(t("report.statement"), statementRows(statement).map(rowLine)),
    ...section(t("report.differences"), differenceLines(report)),
    ...section(
      t("pay.days"),
      days.flatMap(({ date, records }) => [formatDate(date), ...records.map(recordLine)]),
    ),
    "",
    t("report.footer"),
  ].join("\n");
}
