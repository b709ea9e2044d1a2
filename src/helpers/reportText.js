import { paidInAll } from "../domain/payday/account";
import { groupBy } from "../domain/lists";
import { t } from "../locales";
import { formatDate, formatPeriod, formatYen, joinList, joinParts, withSign } from "./format";
import { timesText } from "./nightWords";
import { verdictText } from "./paydayWords";
import { shiftNotes } from "./recordWords";
import {
  accountRows,
  amountText,
  countTexts,
  findingTexts,
  lateText,
  mark,
  pair,
} from "./reportWords";
import { statementRows } from "./statementRows";

const section = (title, lines) =>
  lines.length > 0 ? ["", t("report.heading", { title }), ...lines] : [];

const rowLine = ({ title, formula, note, amount }) =>
  [pair(title, formatYen(amount)), mark(formula), mark(note)].filter(Boolean).join("");

function shiftLine(shift) {
  const sales = shift.sales > 0 && `${t("visit.sales")} ${formatYen(shift.sales)}`;
  const parts = [timesText(shift), shiftNotes(shift), ...countTexts(shift), sales];
  return joinParts(parts) + mark(lateText(shift));
}

const nightLines = ({ date, shifts, amounts }) => [
  formatDate(date),
  ...[...shifts.map(shiftLine), ...amounts.filter(({ line }) => line.entryId).map(amountText)].map(
    (line) => `  ${line}`,
  ),
];

function feeLines(nights) {
  const uses = nights.flatMap(({ date, amounts }) =>
    amounts.filter(({ line }) => line.charged === "perUse").map((use) => ({ ...use, date })),
  );
  const night = ({ date, amount }) => `${formatDate(date, "monthDay")} ${formatYen(amount)}`;
  return [...groupBy(uses, ({ line }) => line)].map(([{ label }, used]) =>
    pair(label, joinList(used.map(night))),
  );
}

const addsNothing = ({ account, comparison }) =>
  account.paid === null && !comparison.isTyped && account.expected === account.due;

const differenceLines = (report) =>
  addsNothing(report)
    ? []
    : [
        ...accountRows(report).map(({ title, figure }) => pair(title, figure)),
        verdictText(report.account),
        ...findingTexts(report.comparison),
      ].filter(Boolean);

export function fullText(report) {
  const { shopName, period, statement, nights } = report;
  return [
    shopName,
    formatPeriod(period),
    ...(statement.provisional ? [t("pay.provisional")] : []),
    ...section(t("report.statement"), statementRows(statement).map(rowLine)),
    ...section(t("report.differences"), differenceLines(report)),
    ...section(t("report.fees"), feeLines(nights)),
    ...section(t("report.nights"), nights.flatMap(nightLines)),
    "",
    t("report.footer"),
  ].join("\n");
}

function toneOf({ paid, balance, state }, { difference }) {
  if (paid === null) return "check";
  // With nothing to hand over, the payslip may still carry on another amount than hers.
  if (balance === 0 && !difference) return "agrees";
  return state === "unpaid" ? "unpaid" : "differs";
}

/** A few polite lines that she can send as they are. */
export function shortText({ period, statement, account, comparison }) {
  const tone = toneOf(account, comparison);
  const findings = tone === "agrees" ? [] : findingTexts(comparison);
  return [
    t(`report.short.opening.${tone}`, { period: formatPeriod(period) }),
    "",
    pair(t("report.short.mine"), formatYen(account.expected - account.carriedOn)) +
      mark(statement.provisional && t("report.short.provisional")),
    ...(account.paid === null ? [] : [pair(t("report.short.paid"), formatYen(paidInAll(account)))]),
    ...(account.balance === 0
      ? []
      : [pair(t("report.short.difference"), withSign(account.balance, formatYen))]),
    ...section(t("report.short.lines"), findings),
    "",
    t(`report.short.closing.${tone}`),
  ].join("\n");
}
