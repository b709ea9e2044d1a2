import { countMeasureOf, MEASURES } from "../domain/pay";
import { t } from "../locales";
import { formatDate, formatDuration, formatPercent, formatYen as yen, joinParts } from "./format";
import { measureName, measureValue } from "./measureWords";
import { backName, entryName } from "./recordWords";

// A line's title, and its formula from the figures that it carries. Nothing here calculates.

const plus = (parts) => parts.filter(Boolean).join(" + ");

const lessThenRate = (base, less, rateBp) =>
  `${less > 0 ? `(${yen(base)} − ${yen(less)})` : yen(base)} × ${formatPercent(rateBp)}`;

export const timeQuantity = (unit, quantity) =>
  unit === "day" ? t("units.days", { count: quantity }) : formatDuration(quantity);

const timeWords = ({ kind, unit, quantity, rate }) => ({
  title: t(`statement.lines.${kind === "time" ? unit : kind}`),
  formula:
    unit === "period"
      ? t("statement.lines.oncePerPeriod", { rate: yen(rate) })
      : `${timeQuantity(unit, quantity)} × ${yen(rate)}`,
});

/** Some units at one of a back's prices. */
export function priceFormula({ source, label, count, yen: each, base, rateBp }) {
  if (source === "typed") return t("statement.lines.typed", { amount: yen(base) });
  const formula = plus([
    (each > 0 || rateBp === 0) && `${count} × ${yen(each)}`,
    rateBp > 0 && lessThenRate(base, 0, rateBp),
  ]);
  return label ? t("statement.lines.atPrice", { label, formula }) : formula;
}

function backFormula({ prices }) {
  const used = prices.filter(({ count, base }) => count > 0 || base > 0);
  return plus((used.length > 0 ? used : prices).map(priceFormula));
}

function adjustmentWords({ label, of, yen: fixed, base, rateBp }) {
  const ofBase = t(`statement.lines.of.${of}`, { formula: lessThenRate(base, 0, rateBp) });
  return { title: label, formula: rateBp > 0 ? plus([fixed > 0 && yen(fixed), ofBase]) : null };
}

function feeFormula({ charged, count, yen: each, base, rateBp, hasOwnPrices }) {
  if (charged === "percentOfGross") return lessThenRate(base, 0, rateBp);
  const times = t("units.times", { count });
  return hasOwnPrices ? t("statement.lines.ownPrices", { times }) : `${times} × ${yen(each)}`;
}

function fineFormula({ blocks, minutes, perMinutes, yen: fixed, rate, rateBp }) {
  const each = plus([
    (fixed > 0 || rateBp === 0) && yen(fixed),
    rateBp > 0 && lessThenRate(rate, 0, rateBp),
  ]);
  if (perMinutes === null) return each;
  const [time, block] = [minutes, perMinutes].map(formatDuration);
  const isSum = fixed > 0 && rateBp > 0;
  return t("statement.lines.fineBlocks", { time, block, blocks, each: isSum ? `(${each})` : each });
}

const entryWords = (line) => ({ title: entryName(line), formula: formatDate(line.date) });

const WORDS = {
  time: timeWords,
  early: timeWords,
  standby: timeWords,
  share: ({ sales, threshold, rateBp }) => ({
    title: t(threshold > 0 ? "statement.lines.commission" : "statement.lines.split"),
    formula: lessThenRate(sales, threshold, rateBp),
  }),
  back: (line) => ({ title: backName(line), formula: backFormula(line) }),
  addition: adjustmentWords,
  cut: adjustmentWords,
  bonus: entryWords,
  deduction: (line) =>
    line.charged ? { title: line.label, formula: feeFormula(line) } : adjustmentWords(line),
  fine: ({ kind, label, fineLabel, date, formula }) => ({
    title: entryName({ kind, label: label || fineLabel }),
    formula: joinParts([formatDate(date), formula && fineFormula(formula)]),
  }),
  charge: entryWords,
  withholding: ({ base, allowance, rateBp }) => ({
    title: t("statement.lines.withholding"),
    formula: lessThenRate(base, allowance, rateBp),
  }),
  advance: entryWords,
  advances: ({ count }) => ({
    title: t("statement.lines.advances"),
    formula: t("units.times", { count }),
  }),
  nightly: (line) => ({
    title: t("statement.lines.nightly", { name: backName(line) }),
    formula: backFormula(line),
  }),
};

export const lineWords = (line) => WORDS[line.kind](line);

/** The label that she gave an entry may hold a name. */
export const veiledTitle = (line, veil) =>
  lineWords(line.entryId ? { ...line, label: veil(line.label) } : line).title;

/** Which tier a measure's `value` reached. `backs` name a count. */
export function tierWords({ by: measure, from = "thisPeriod", value, min }, backs) {
  // The measure is named here, so a count needs no noun of its own.
  const backId = MEASURES[measure]?.backId;
  const by = backId ? countMeasureOf(backId) : measure;
  const measured = t(`statement.tier.${from}`, {
    name: measureName(by, backs),
    value: measureValue(by, value),
  });
  const reached = min === null ? "statement.tier.base" : "statement.tier.from";
  return `${measured} → ${t(reached, { min: min !== null && measureValue(by, min) })}`;
}
