import { clockText } from "../../domain/calendar";
import { nightTotalsOf } from "../../domain/export/document";
import { paidInAll } from "../../domain/payday/account";
import { t } from "../../locales";
import { formatDate, formatPeriod, formatYen, joinList, joinParts } from "../format";
import { timesText } from "../nightWords";
import { stateText, verdictText } from "../paydayWords";
import { shiftNotes } from "../recordWords";
import { accountRows, amountText, countTexts, findingTexts, lateText, mark } from "../reportWords";
import { ruleSheet } from "../ruleSheet";
import { sideBySide } from "../sideBySide";

/** A table for the template. `columns` gives each one's style, by its key under `document.columns`. */
function table({ caption = "", kind = "whole", hasHead = true, columns, rows, notes = [] }) {
  const styles = Object.values(columns);
  const cellsOf = (texts) => styles.map((style, index) => ({ style, text: texts[index] || "" }));
  return {
    caption,
    kind,
    hasHead,
    head: cellsOf(Object.keys(columns).map((key) => t(`document.columns.${key}`))),
    rows: rows.map(({ style, texts }) => ({ rowStyle: style, cells: cellsOf(texts) })),
    notes: notes.filter(Boolean),
  };
}

const plain = (rows) => rows.map((texts) => ({ style: "", texts }));
const withTotal = (rows, total) => [
  ...plain(rows),
  { style: "total", texts: [t("document.total"), ...total] },
];

const lines = (texts) => texts.filter(Boolean).join("\n");
const hours = (minutes) => minutes > 0 && clockText(minutes).replace(/^0/, "");
const yenUnlessZero = (yen) => yen > 0 && formatYen(yen);

export const summaryTable = ({ reports, totals }) =>
  table({
    kind: "",
    columns: { period: "", state: "", expected: "figure", paid: "figure", owed: "figure" },
    rows: withTotal(
      reports.map(({ period, account }) => [
        formatPeriod(period),
        stateText(account),
        formatYen(account.expected),
        account.paid === null ? t("document.notEntered") : formatYen(paidInAll(account)),
        formatYen(account.owed),
      ]),
      ["", ...[totals.expected, totals.paid, totals.owed].map(formatYen)],
    ),
    notes: [
      totals.withoutAmount > 0 && t("document.withoutAmount", { count: totals.withoutAmount }),
    ],
  });

export const termsTable = ({ version, span }) =>
  table({
    caption: spanOf(span),
    hasHead: false,
    columns: { item: "term", rule: "" },
    rows: plain(ruleSheet(version).map(({ title, text }) => [title, joinParts(text.split("\n"))])),
  });

export const spanOf = ({ start, end }) =>
  t("formats.range", { from: formatDate(start, "fullDate"), to: formatDate(end, "fullDate") });

const isAdvance = ({ line }) => line.total === "advances";

/** A row for each shift, with the night's amounts on its first. */
function nightRows({ date, shifts, amounts }) {
  const amountCells = [amounts.filter((it) => !isAdvance(it)), amounts.filter(isAdvance)];
  return (shifts.length > 0 ? shifts : [null]).map((shift, index) => [
    formatDate(date),
    shift &&
      lines([
        timesText(shift),
        shiftNotes({ ...shift, breakMinutes: 0 }),
        mark(lateText(shift)).trim(),
      ]),
    ...["breakMinutes", "workedMinutes", "lateNightMinutes"].map((key) => hours(shift?.[key])),
    shift && joinList(countTexts(shift)),
    yenUnlessZero(shift?.sales),
    ...amountCells.map((items) => index === 0 && lines(items.map(amountText))),
  ]);
}

function nightsTable({ nights, statement }) {
  const { breakMinutes, workedMinutes, lateNightMinutes, sales } = nightTotalsOf(nights);
  return table({
    caption: t("report.nights"),
    kind: "nights",
    columns: {
      date: "tight",
      times: "times",
      break: "figure",
      hours: "figure",
      lateNight: "figure",
      counts: "",
      sales: "figure",
      fees: "",
      advances: "",
    },
    rows: withTotal(nights.flatMap(nightRows), [
      "",
      ...[breakMinutes, workedMinutes, lateNightMinutes].map(hours),
      "",
      yenUnlessZero(sales),
      "",
      yenUnlessZero(statement.advances),
    ]),
    notes: [statement.provisional && t("document.provisional")],
  });
}

const statementTable = ({ statement, comparison }) =>
  table({
    caption: t("document.statement"),
    columns: { item: "term", working: "", mine: "figure", theirs: "figure blank" },
    rows: sideBySide(statement, comparison),
    notes: findingTexts(comparison),
  });

const paymentsTable = (report) =>
  table({
    caption: t("document.payments"),
    hasHead: false,
    columns: { item: "", mine: "figure" },
    rows: plain(accountRows(report).map(({ title, figure }) => [title, figure])),
    notes: [verdictText(report.account) ?? t("document.noPayment")],
  });

export const periodTables = (report) =>
  [
    ...(report.nights.length > 0 ? [nightsTable(report)] : []),
    statementTable(report),
    paymentsTable(report),
  ].map((each) => ({ ...each, caption: each.caption + mark(formatPeriod(report.period)) }));
