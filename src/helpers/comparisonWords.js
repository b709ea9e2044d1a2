import { findingsOf } from "../domain/payslip";
import { t } from "../locales";
import { formatDate, formatDuration, formatYen, joinList, joinParts, withSign } from "./format";
import { backName } from "./recordWords";
import { lineWords } from "./lineWords";

// A payslip beside her statement, in words. Nothing here calculates.

const countUnitOf = (row) => (row?.line?.backId === "drink" ? "drinks" : "count");

/** A figure of `row` in its `unit`: "5本", "12杯", "40時間30分", "¥3,500". */
export function formatFigure(unit, value, row) {
  if (unit === "minutes") return formatDuration(value);
  if (unit === "days") return t("units.days", { count: value });
  return unit === "count" ? t(`compare.units.${countUnitOf(row)}`, { value }) : formatYen(value);
}

/** A change in the amount paid, with its sign. */
export const formatEffect = (yen) => (yen === 0 ? formatYen(0) : withSign(yen, formatYen));

export function rowTitle({ key, line, paidBy }) {
  if (key === "timePay") return t(`compare.timePay.${paidBy}`);
  if (!line) return t(`compare.rows.${key}`);
  const { title } = lineWords(line);
  if (line.entryId) return joinParts([title, formatDate(line.date)]);
  const isOneRate = line.total === "timePay";
  return isOneRate ? t("compare.qualified", { title, detail: formatYen(line.rate) }) : title;
}

/** What a quantity is called beside its row (`short`) and by itself (`full`). */
export function quantityNames({ key, unit }, row) {
  if (unit === "count") {
    const short = t(`compare.counts.${countUnitOf(row)}`);
    return { short, full: t("compare.countOf", { name: backName(row.line), unit: short }) };
  }
  const name = key === "rate" ? `rates.${row.paidBy}` : `rows.${key === "sales" ? key : unit}`;
  const short = t(`compare.${name}`);
  const isOfPart = row.line?.total === "timePay";
  return { short, full: isOfPart ? t("compare.of", { title: rowTitle(row), name: short }) : short };
}

const bothSides = (unit, mine, theirs, row) =>
  t("compare.bothSides", {
    mine: formatFigure(unit, mine, row),
    theirs: formatFigure(unit, theirs, row),
  });

function rowDetail(row) {
  const { mine, theirs, quantities, knockOn, difference, isEstimate } = row;
  return joinParts([
    ...quantities
      .filter((each) => each.theirs !== null && each.theirs !== each.mine)
      .map((each) =>
        t("formats.pair", {
          name: quantityNames(each, row).short,
          value: bothSides(each.unit, each.mine, each.theirs, row),
        }),
      ),
    theirs !== null && theirs !== mine && bothSides("yen", mine, theirs),
    theirs !== null &&
      knockOn !== 0 &&
      t("compare.fairWouldBe", { amount: formatYen(theirs - difference) }),
    isEstimate && t("compare.estimate"),
  ]);
}

export const extraLineTitle = (line) => line.label || t(`compare.kinds.${line.kind}`);

const FINDING_WORDS = {
  row: ({ row }) => ({ title: rowTitle(row), detail: rowDetail(row) }),
  extra: ({ line }) => ({ title: extraLineTitle(line), detail: t("compare.extraLines") }),
  knockOn: ({ rows }) => ({
    title: t("compare.knockOn"),
    detail: joinList(rows.map(rowTitle)),
  }),
  paidGap: () => ({ title: t("compare.paidGap"), detail: "" }),
  madeUp: () => ({ title: t("owed.repaidBy"), detail: "" }),
  forEarlier: () => ({ title: t("owed.repays"), detail: "" }),
  unexplained: () => ({ title: t("compare.unexplained"), detail: "" }),
};

/**
 * What the difference is made of, as `{ key, kind, title, detail, amount }`. Each `amount` is the
 * signed effect on what was paid, and they add up to the whole difference.
 */
export const findingLines = (comparison) =>
  findingsOf(comparison).map((finding, index) => ({
    key: finding.row?.key ?? `${finding.kind}-${index}`,
    kind: finding.kind,
    amount: finding.yen,
    ...FINDING_WORDS[finding.kind](finding),
  }));

/** Says that the payslip's gross isn't what the lines come to, or null if it is or isn't typed. */
export const grossCheckText = ({ gross: { gap, priced, theirs } }) =>
  gap === 0
    ? null
    : t(`compare.gross.${gap < 0 ? "below" : "above"}`, {
        theirs: formatYen(theirs),
        amount: formatYen(Math.abs(gap)),
        lines: formatYen(priced),
      });
