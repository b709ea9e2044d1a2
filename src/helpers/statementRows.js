import { linesToShow } from "../domain/pay";
import { t } from "../locales";
import { formatDate, formatYen as yen, joinParts } from "./format";
import { lineWords, tierWords } from "./lineWords";
import { measureName, measureValue } from "./measureWords";

// A statement in words, for the screen and the shared text alike. Nothing here calculates.

const GROSS_PARTS = ["timePay", "salesPay", "backPay", "adjustmentPay", "bonusPay"];
const NET_PARTS = ["deductionTotal", "withheld"];

export const lineTitle = (line) => lineWords(line).title;

function guaranteeNote({ rate, inPlaceOf, until }) {
  const words = `statement.guarantee.${until ? "until" : "always"}${inPlaceOf > 0 ? "Instead" : ""}`;
  return t(words, { rate: yen(rate), own: yen(inPlaceOf), date: until && formatDate(until) });
}

function noteOf({ kind, rate, tier, wouldPay, fineLabel }, { guarantee, lines }) {
  // A single share of all sales has no tier worth naming.
  const namesTier = tier && !(kind === "share" && tier.by === "sales" && tier.min === 0);
  return joinParts([
    kind === "time" && rate === guarantee?.rate && guaranteeNote(guarantee),
    namesTier && tierWords(tier, lines),
    wouldPay > 0 && t("statement.lines.wouldPay", { amount: yen(wouldPay) }),
    fineLabel === null && t("statement.lines.fineGone"),
  ]);
}

const rowOf = (line, statement) => ({
  key: line.key,
  ...lineWords(line),
  note: noteOf(line, statement) || null,
  amount: line.sign * line.amount,
  line,
});

const totalName = (name) => t(name === "adjustmentPay" ? "statement.adjustments" : `pay.${name}`);

function totalRow(statement, key, first, others, sign) {
  const term = (name) => `${totalName(name)} ${yen(Math.abs(statement[name]))}`;
  const terms = others
    .filter((name) => statement[name] !== 0)
    .map((name) => `${sign * statement[name] > 0 ? "+" : "−"} ${term(name)}`);
  const working = [`${totalName(first)} ${yen(statement[first])}`, ...terms].join(" ");
  return { key, title: totalName(key), amount: statement[key], working, isTotal: true };
}

function slideFormula({ slide, lines }) {
  const { by, from, value, min, step, steps } = slide;
  if (steps === 0) return tierWords(slide, lines);
  const stepped = t("statement.slide.steps", {
    count: steps,
    add: yen(step.add),
    every: measureValue(by, step.every),
  });
  const values = { name: measureName(by, lines), value: measureValue(by, value) };
  return min === null
    ? `${t(`statement.tier.${from}`, values)} → ${stepped}`
    : joinParts([tierWords(slide, lines), stepped]);
}

function slideRow(statement) {
  const { paidBy, rate, guarantee } = statement;
  return {
    key: "slide",
    title: t(`statement.slide.${paidBy}`),
    formula: slideFormula(statement),
    note: guarantee?.until === null ? t("statement.slide.guaranteed") : null,
    amount: rate,
    isRate: true,
  };
}

/** Rows of `{ key, title, formula, note, amount }`: a line's, or a total's with its `working`. */
export function statementRows(statement) {
  const lines = linesToShow(statement);
  const rowsOf = (totals) =>
    lines.filter((line) => totals.includes(line.total)).map((line) => rowOf(line, statement));

  return [
    ...(statement.slide ? [slideRow(statement)] : []),
    ...rowsOf(GROSS_PARTS),
    totalRow(statement, "gross", GROSS_PARTS[0], GROSS_PARTS.slice(1), 1),
    ...rowsOf(NET_PARTS),
    totalRow(statement, "net", "gross", NET_PARTS, -1),
    ...rowsOf(["advances"]),
    ...(statement.advances > 0 ? [totalRow(statement, "due", "net", ["advances"], -1)] : []),
  ];
}
