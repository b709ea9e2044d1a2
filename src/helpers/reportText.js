import { t } from "../locales";
import { comparisonWords, verdictText } from "./differenceWords";
import {
  formatDate,
  formatPeriod,
  formatShiftTimes,
  formatYen,
  joinParts,
  withSign,
} from "./format";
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

function differenceLines({ payslip, verdict, comparison }) {
  const differing = comparison.rows.filter((row) => row.difference).map(comparisonWords);
  const detailed = differing.length + payslip.extraLines.length > 0;
  return [
    payslip.actualPaid !== null && pair(t("pay.actualPaid"), formatYen(payslip.actualPaid)),
    payslip.actualPaid !== null && verdictText(verdict),
    ...differing.map((row) => t("report.differs", row)),
    ...payslip.extraLines.map(({ label, kind, yen }) =>
      t("report.onlyOnPayslip", {
        label,
        amount: withSign(kind === "earning" ? yen : -yen, formatYen),
      }),
    ),
    detailed &&
      comparison.unexplained !== null &&
      pair(t("compare.unexplained"), formatYen(comparison.unexplained)),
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
