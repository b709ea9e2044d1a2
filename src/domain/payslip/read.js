import { MAX_TEXT_LENGTH } from "../../constants/limits.js";
import { Refusal } from "../errors.js";
import { groupBy, sumOf } from "../lists.js";
import { stretchesOf } from "./text/labels.js";
import { readingsOf } from "./text/pairing.js";
import { linesOf } from "./text/tokens.js";
import { FEE_ENDING } from "./text/usualNames.js";
import { vocabularyOf } from "./text/vocabulary.js";

// A payslip may say these twice. Two advances or fees of one amount are two payments.
const SAID_ONCE = /^(?:days|minutes|rate|sales|gross|taxable|withheld|paid)$/;
const NEVER_NEGATIVE = /^(?:rate|sales|timePay|gross|taxable)$/;
const EARNED = /^(?:back:|salesPay$)/;

/** An amount with the sign that its key keeps, or null where the sign leaves a doubt. */
function signer(readings) {
  const plain = readings.filter(({ key, amounts }) => NEVER_NEGATIVE.test(key) && amounts[0]);
  // Where gross has a dash before it too, a dash only parts a label from its figure.
  const parting = new Set(plain.map(({ amounts }) => amounts[0].sign));
  parting.delete("minus");

  return (key, { value, sign, inBrackets, unit }) => {
    const isNegative = sign !== undefined && !parting.has(sign);
    if (EARNED.test(key)) return isNegative && sign !== "looseDash" ? null : value;
    if (key !== "paid" || value === 0) return value;
    // Accountants write a minus as (1,531), and other people an aside.
    if (inBrackets && unit === null && !isNegative) return null;
    if (isNegative && sign === "looseDash" && plain.length === 0) return null;
    return isNegative ? -value : value;
  };
}

/** The one value that a key's claims agree on. A total stands for the parts that add up to it. */
function agreedValue(key, claims) {
  if (claims.length === 1) return claims[0].value;
  if (SAID_ONCE.test(key) && claims.every(({ value }) => value === claims[0].value)) {
    return claims[0].value;
  }
  // She has said that these labels all belong on one line.
  if (!SAID_ONCE.test(key) && claims.some(({ label }) => label.meaning.isTied)) {
    if (!claims.some(({ label }) => label.meaning.isTotal)) return sumOf(claims, (it) => it.value);
  }
  const total = claims.find(({ label }) => label.meaning.isTotal);
  return total && sumOf(claims, ({ value }) => value) === 2 * total.value ? total.value : null;
}

/**
 * `readPayslip`, for the app. `known` has further `lines` of hers and the `ties` that she has made,
 * each as `{ label, key }`. Each of `others` also says whether it is plainly a fee.
 */
export function readPayslipWith(text, terms, known) {
  if (text.length > MAX_TEXT_LENGTH) throw new Refusal("payslipTooLong");
  const vocabulary = vocabularyOf(terms, known);
  const lines = linesOf(text, vocabulary.ownNames).map((line) => stretchesOf(line, vocabulary));
  const readings = readingsOf(lines, vocabulary, terms?.time?.paidBy).filter(
    ({ label }) => !label.isNotMoney && !label.meaning?.isSubtotal,
  );

  const signed = signer(readings);
  const claims = readings.flatMap(({ label, found, key, amounts, unsure }) => [
    ...found.map(([name, value]) => ({ label, key: name, value })),
    ...amounts.map((amount) => {
      const value = key ? signed(key, amount) : null;
      return { label, key: value === null ? null : key, value, amount };
    }),
    ...unsure.map((amount) => ({ label, key: null, amount })),
  ]);

  const byKey = groupBy(claims, ({ key }) => key);
  const figures = {};
  const settled = new Set();
  // Beside a taxable total, 総支給額 is only a subtotal.
  if (byKey.has("taxable")) settled.add("gross");
  for (const [key, ofKey] of byKey) {
    const value = key === null || settled.has(key) ? null : agreedValue(key, ofKey);
    if (value === null) continue;
    figures[key === "taxable" ? "gross" : key] = value;
    settled.add(key);
  }

  const others = claims
    .filter(({ key, amount }) => amount && !settled.has(key))
    .map(({ label, amount }) => ({
      label: label.text,
      yen: amount.value,
      isFee:
        !label.meaning && (/^(?:minus|dash)$/.test(amount.sign) || FEE_ENDING.test(label.spelling)),
    }));
  return { figures, others };
}

/**
 * The `figures` in a payslip's text, by key, and the `others`: labelled amounts that are nothing
 * of hers, or that could be read in two ways.
 */
export function readPayslip(text, terms) {
  const { figures, others } = readPayslipWith(text, terms, {});
  return { figures, others: others.map(({ label, yen }) => ({ label, yen })) };
}
