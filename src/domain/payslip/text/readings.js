import { MAX_YEN } from "../../../constants/limits.js";

// With no unit, a small number is a quantity and a large one is yen: nothing pays or costs ¥40.
const LEAST_BARE_YEN = 100;
// Above this, "時給" heads the pay for the hours as often as the rate.
const HIGHEST_HOURLY_RATE = 30_000;

export const isAmount = ({ unit, value }) =>
  Number.isInteger(value) && (unit === "yen" || (unit === null && value >= LEAST_BARE_YEN));

const isRound = (yen) => yen % 50 === 0;
const isBare = (figure) => figure.unit === null;
const sizeOf = ({ unit, value }) =>
  unit === "minutes" ? value / 60 : unit === "percent" ? value / 100 : value;
const multiply = (a, b, product) => Math.abs(sizeOf(a) * sizeOf(b) - product.value) < 1.01;

/** In "120 300 36,000" and "300 × 120", 120 is a quantity after all: prices are round. */
function largeQuantityIn(figures) {
  const isSum = figures.length === 3 ? multiply(...figures) : figures[1]?.isFactor;
  if (!isSum || !figures.every(isAmount)) return null;
  const small = figures.slice(0, 2).filter((figure) => isBare(figure) && figure.value < 1000);
  const likely = small.length > 1 ? small.filter(({ value }) => !isRound(value)) : small;
  return likely.length === 1 ? likely[0] : null;
}

/** One label's figures as `{ quantities, price, amounts }`: "5本 × 2,000 = 10,000" in any order. */
function partsOf(all) {
  const figures = all.filter(({ unit }) => unit !== "blank" && unit !== "points");
  const counted = largeQuantityIn(figures);
  const money = figures.filter((figure) => isAmount(figure) && figure !== counted);
  const others = figures.filter((figure) => !money.includes(figure));
  const percent = others.find(({ unit }) => unit === "percent");
  const quantities = others.filter((figure) => figure !== percent);

  // A bare 0 is an amount where it comes last: "場内 0 1,000 0".
  const last = figures.at(-1);
  if (last?.value === 0 && isBare(last) && figures.length > 1) money.push(quantities.pop());

  const result = money.findLast((figure) => figure.isResult);
  const factors = money.filter((figure) => figure.isFactor && figure !== result);
  const multipliers = percent ? [...quantities, percent] : quantities;
  let amounts = result ? [result] : money.filter((figure) => !figure.isFactor);
  let price = factors.length === 1 ? factors[0] : null;

  if (amounts.length === 2 && !price) {
    const ways = [amounts, [amounts[1], amounts[0]]];
    const sum = ways.find(([each, total]) => multipliers.some((by) => multiply(by, each, total)));
    if (sum) [price, amounts] = [sum[0], [sum[1]]];
  } else if (amounts.length === 0 && price && multipliers.length === 1) {
    const value = Math.round(sizeOf(multipliers[0]) * price.value * 1e4) / 1e4;
    // A fraction of a yen would need the shop's rounding.
    if (Number.isInteger(value) && value <= MAX_YEN) amounts = [{ value, sign: price.sign }];
  } else if (amounts.length === 0 && factors.length > 1) {
    amounts = factors;
  }
  return { quantities, price: percent ? null : price, amounts };
}

function timeFigures(quantities, bareIs) {
  // In "5時間×11日" the hours are each day's.
  const dayCount = quantities.find(({ unit, isFactor }) => unit === "days" && isFactor)?.value ?? 1;
  return quantities.flatMap(({ unit, value, isFactor }) => {
    const key = unit === "count" ? "days" : (unit ?? bareIs);
    if (key === "minutes")
      return [[key, Math.round(unit ? value : value * 60) * (isFactor ? dayCount : 1)]];
    return key === "days" && Number.isInteger(value) && value <= 31 ? [[key, value]] : [];
  });
}

function readTime({ meaning: { key } }, figures) {
  const isHours = (figure) => isBare(figure) && figure.value <= 31 * 24 && !figure.isFactor;
  if (figures.length === 1 && isHours(figures[0])) return { found: timeFigures(figures, key) };
  const { quantities, price, amounts } = partsOf(figures);
  const found = timeFigures(quantities, key);
  if (found.length === 0) return { found, unsure: amounts };
  if (price) found.push(["rate", price.value]);
  return price ? { found, key: "timePay", amounts } : { found, unsure: amounts };
}

function readPayForTime({ meaning: { key }, spelling }, figures, paidBy) {
  const { quantities, price, amounts } = partsOf(figures);
  const byDay = spelling.includes("日給") || (paidBy === "day" && !spelling.includes("時"));
  const found = timeFigures(quantities, price ? (byDay ? "days" : "minutes") : null);
  if (price) found.push(["rate", price.value]);
  if (key === "timePay" || price) return { found, key: "timePay", amounts };
  const firstTooHigh = byDay ? -1 : amounts.findIndex(({ value }) => value > HIGHEST_HOURLY_RATE);
  if (firstTooHigh === 1 && amounts.length === 2) {
    return { found: [...found, ["rate", amounts[0].value]], key: "timePay", amounts: [amounts[1]] };
  }
  return firstTooHigh < 0 ? { found, key, amounts } : { found, unsure: amounts };
}

function readBack({ meaning: { key, isCount }, spelling }, figures) {
  const countKey = key.replace("back:", "count:");
  const [only] = figures;
  if (figures.length === 1 && isBare(only) && Number.isInteger(only.value)) {
    const saysYen = /バック|back|額|円/.test(spelling);
    if (isCount || (only.value < LEAST_BARE_YEN && !(saysYen && only.value === 0))) {
      return { found: [[countKey, only.value]] };
    }
    // "ドリンク 120" could be glasses or yen.
    if (only.value < 1000 && !isRound(only.value) && !saysYen)
      return { found: [], unsure: figures };
    return { found: [], key, amounts: figures };
  }
  const { quantities, amounts } = partsOf(figures);
  const counts = quantities.filter(
    ({ unit, value }) => Number.isInteger(value) && (unit === "count" || unit === null),
  );
  return { found: counts.map(({ value }) => [countKey, value]), key, amounts };
}

function readAmount({ meaning, needsFigure }, figures) {
  const key = meaning?.key;
  if (meaning?.isCount) return { found: [] };
  const [only] = figures;
  const isTotal = /^(?:gross|taxable|withheld|paid)$/.test(key);
  if (figures.length === 1 && isBare(only) && Number.isInteger(only.value)) {
    // "送り 4" is four rides, but tax can be ¥40.
    if (isTotal || (needsFigure && only.value === 0)) return { found: [], key, amounts: figures };
  }
  const { quantities, amounts } = partsOf(figures);
  // A total has no quantity: "15 475" is one broken number or two.
  if (isTotal && quantities.some(isBare)) return { found: [], unsure: amounts };
  return { found: [], key, amounts };
}

/**
 * What a label's figures say: `found` as `[key, value]`, its `amounts` of yen under `key` (none for
 * a label that isn't hers), and amounts that it is `unsure` of.
 */
export function readingOf(label, all, paidBy) {
  const figures = all.filter(({ unit }) => unit !== "blank");
  const key = label.meaning?.key ?? "";
  const read = /^(?:days|minutes)$/.test(key)
    ? readTime
    : /^(?:rate|timePay)$/.test(key)
      ? readPayForTime
      : key.startsWith("back:")
        ? readBack
        : readAmount;
  const reading = { label, amounts: [], unsure: [], ...read(label, figures, paidBy) };
  if (reading.amounts.length <= 1) return reading;
  return { ...reading, amounts: [], unsure: reading.amounts };
}
