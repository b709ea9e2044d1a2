import { MAX_YEN } from "../../../constants/limits.js";
import { parseYen } from "../../money/index.js";

// A figure is `{ value, unit }`. Its unit is "yen", "count", "days", "minutes", "percent", "points",
// null where the text gives none, or "blank" for one that holds a place in a table but can't be
// read. Every pattern is sticky and bounded, so a line is read in one pass.

export const LETTER = "a-zà-öø-ɏぁ-ゖァ-ヺー々〆\\u3400-\\u9fff\\uf900-\\ufaff가-힣";

export const sticky = (source) => new RegExp(source, "iy");

export function matchAt(pattern, line, index) {
  pattern.lastIndex = index;
  return pattern.exec(line);
}

const SIGN = sticky("[¥\\\\]? ?(?:([-ー])( ?)|(?:[▲△▼]|マイナス) ?)(?=[¥\\\\]? ?\\d)");
const YEN_MARK = sticky("(?:[¥\\\\]|jpy) {0,8}(?=\\d)");
const SPOKEN = sticky(
  "(?:\\d{1,4}(?:\\.\\d{1,3})?万(?:\\d?千)?|\\d{1,3}千)(?:\\d,?\\d{3}|\\d{1,3})?円?",
);
const HOURS = sticky(
  "(\\d{1,3}(?:\\.\\d{1,3})?)(?: ?(?:時間(?! ?[報給外])|h(?:ours?|rs?)?(?![a-z]))" +
    "(?: ?([0-5]?\\d) ?(?:分|m(?:ins?)?)|(半)|([0-5]\\d)(?![\\d,]))?|:([0-5]\\d)(?::00)?(?![\\d,]))",
);
// Text from a photo has full stops and stray spaces for commas. Yen have no thousandths.
const GROUPED = sticky(
  "[1-9]\\d{0,2}(?:(?:, ?|[.、']|\\.? (?=0))\\d{3}(?!\\d))+(?:\\.00?(?!\\d))?",
);
const PLAIN = sticky("\\d+(?:\\.\\d+)?");
const SMUDGE = sticky("(?:[oil]{1,3}(?![a-z])|[,.]\\d|[,.]o)[\\doil,.]*");
const SMUDGE_IN_CSV = sticky("(?:[oil]{1,3}(?![a-z])|\\.\\d)[\\doil.]*");

const unit = (words) => sticky(`(?:${words})| (?:${words})(?![${LETTER}])`);
const UNITS = [
  ["yen", sticky(" ?(?:円也?|yen|jpy)(?:-(?![\\d¥]))?|\\.?-(?! ?[\\d¥])")],
  ["percent", sticky(" ?%")],
  ["points", unit("ポイント|点|p(?:ts?)?(?![a-z])")],
  ["minutes", unit("分|min(?:ute)?s?")],
];
const SMALL_UNITS = [
  ["count", unit("(?:本(?! ?指)|名(?! ?刺)|[杯回組件人個卓枚]|セット(?![代料]))分?")],
  ["days", unit("日(?! ?[払給当])[間分]?|days?")],
];
const PER_UNIT = sticky(`/1?(?:時間?|[日本杯回]|h(?:our|r)?|day)(?! ?[指払給間]|(?!x)[${LETTER}])`);

function numeralAt(line, index, isCsv) {
  const spoken = matchAt(SPOKEN, line, index);
  if (spoken) {
    const { value } = parseYen(spoken[0]);
    return { value, unit: value === undefined ? "blank" : "yen", end: SPOKEN.lastIndex };
  }
  const hours = matchAt(HOURS, line, index);
  if (hours) {
    const minutes = hours[3] ? 30 : Number(hours[2] ?? hours[4] ?? hours[5] ?? 0);
    return { value: Math.round(hours[1] * 60) + minutes, unit: "minutes", end: HOURS.lastIndex };
  }

  const grouped = matchAt(GROUPED, line, index);
  const digits = (grouped ?? matchAt(PLAIN, line, index))?.[0];
  if (!digits) return null;
  const end = index + digits.length;
  const smudge = matchAt(isCsv ? SMUDGE_IN_CSV : SMUDGE, line, end);
  const value = Number(grouped ? digits.replace(/\.00?$|\D/g, "") : digits);
  if (smudge || value > MAX_YEN || /^0\d\d/.test(digits)) {
    return {
      unit: "blank",
      isRemnant: /^0\d\d$/.test(digits),
      end: end + (smudge?.[0].length ?? 0),
    };
  }
  for (const [name, pattern] of value < 1000 ? [...UNITS, ...SMALL_UNITS] : UNITS) {
    if (matchAt(pattern, line, end)) return { value, unit: name, end: pattern.lastIndex };
  }
  return { value, unit: null, end };
}

/**
 * The figure that starts at `index`, with its `end`. Its `sign` is "minus" (▲), "dash" (-1), or
 * "looseDash" (- 1), which may only be parting the label from the figure.
 */
export function figureAt(line, index, isCsv) {
  const signed = matchAt(SIGN, line, index);
  const afterSign = index + (signed?.[0].length ?? 0);
  const mark = matchAt(YEN_MARK, line, afterSign)?.[0] ?? "";
  const figure = numeralAt(line, afterSign + mark.length, isCsv);
  if (!figure) return null;

  if (signed) figure.sign = !signed[1] ? "minus" : signed[2] ? "looseDash" : "dash";
  const isMarked = mark !== "" || (signed && /[¥\\]/.test(signed[0]));
  if (figure.unit === null && isMarked) figure.unit = "yen";
  if (matchAt(PER_UNIT, line, figure.end)) {
    return { ...figure, isFactor: true, end: PER_UNIT.lastIndex };
  }
  return figure;
}
