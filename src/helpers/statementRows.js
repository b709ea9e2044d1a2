import { t } from "../locales";
import {
  formatDate,
  formatDuration,
  formatMeasure,
  formatPercent,
  formatYen as yen,
} from "./format";
import { backName, entryName } from "./recordWords";

// A statement in words, for the screen and the shared text alike. Nothing here calculates.

const TAKEN_OFF = ["deduction", "fine", "charge", "withholding"];

const lessThenRate = (base, less, rateBp) =>
  `${less > 0 ? `(${yen(base)} − ${yen(less)})` : yen(base)} × ${formatPercent(rateBp)}`;

const timeWords = (line) => ({
  title: t(`statement.lines.${line.unit === "day" ? "dayPay" : line.kind}`),
  sum: `${line.unit === "day" ? t("units.days", { count: line.quantity }) : formatDuration(line.quantity)} × ${yen(line.rate)}`,
});
const entryWords = (line) => ({ title: entryName(line), sum: formatDate(line.date) });

function deductionSum({ charged, count, yen: price, base, rateBp, amount }) {
  if (charged === "percentOfGross") return lessThenRate(base, 0, rateBp);
  const times = t("units.times", { count });
  return count * price === amount
    ? `${times} × ${yen(price)}`
    : t("statement.lines.ownPrices", { times });
}

const WORDS = {
  time: timeWords,
  standby: timeWords,
  share: ({ sales, threshold, rateBp }) => ({
    title: t(threshold > 0 ? "statement.lines.commission" : "statement.lines.split"),
    sum: lessThenRate(sales, threshold, rateBp),
  }),
  back: (line) => ({
    title: backName(line),
    sum: [
      (line.yen > 0 || line.rateBp === 0) && `${line.count} × ${yen(line.yen)}`,
      line.rateBp > 0 && lessThenRate(line.base, 0, line.rateBp),
    ]
      .filter(Boolean)
      .join(" + "),
  }),
  deduction: (line) => ({ title: line.label, sum: deductionSum(line) }),
  withholding: ({ base, allowance, rateBp }) => ({
    title: t("statement.lines.withholding"),
    sum: lessThenRate(base, allowance, rateBp),
  }),
  bonus: entryWords,
  fine: entryWords,
  charge: entryWords,
  advance: entryWords,
};

export const lineTitle = (line) => WORDS[line.kind](line).title;

function rowOf(line) {
  const subtracts = TAKEN_OFF.includes(line.kind) || line.kind === "advance";
  const note =
    line.wouldPay > 0 ? t("statement.lines.outdone", { amount: yen(line.wouldPay) }) : null;
  return {
    key: line.key,
    ...WORDS[line.kind](line),
    note,
    amount: subtracts ? -line.amount : line.amount,
    line,
  };
}

function totalRow(key, amount, parts, operator) {
  const working = parts
    .filter(([, value], index) => index === 0 || value !== 0)
    .map(([name, value]) => `${t(`pay.${name}`)} ${yen(value)}`)
    .join(` ${operator} `);
  return { key, title: t(`pay.${key}`), amount, working, isTotal: true };
}

function slideRow({ slide, rate, guarantee }) {
  const measure = t(`statement.slide.${slide.from}`, {
    name: t(`shop.slideBy.${slide.by}`),
    measure: formatMeasure(slide.by, slide.value),
  });
  const tier =
    slide.min === null
      ? t("statement.slide.base")
      : t("statement.slide.tier", { min: formatMeasure(slide.by, slide.min) });
  const sum = `${measure} → ${guarantee ? t("shop.guaranteedRate") : tier}`;
  const line = {};
  return { key: "slide", title: t("statement.slide.title"), sum, amount: rate, isRate: true, line };
}

/** Rows of `{ key, title, sum, amount }`: a line's, or a total's with its `working`. */
export function statementRows(statement) {
  const { timePay, salesPay, backPay, bonusPay, gross, deductionTotal, withheld, net, advances } =
    statement;
  const rowsOf = (...kinds) =>
    statement.lines
      .filter((line) => kinds.includes(line.kind))
      // A back or a fee that she didn't use this period would only be noise.
      .filter(
        (line) =>
          line.amount > 0 ||
          (line.kind === "back" ? line.count * line.points > 0 : line.count !== 0),
      )
      .map(rowOf);

  return [
    ...(statement.slide ? [slideRow(statement)] : []),
    ...rowsOf("time", "standby", "share", "back", "bonus"),
    totalRow("gross", gross, Object.entries({ timePay, salesPay, backPay, bonusPay }), "+"),
    ...rowsOf(...TAKEN_OFF),
    totalRow("net", net, Object.entries({ gross, deductionTotal, withheld }), "−"),
    ...rowsOf("advance"),
    ...(advances > 0
      ? [totalRow("due", statement.due, Object.entries({ net, advances }), "−")]
      : []),
  ];
}
