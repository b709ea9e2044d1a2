import { readNumeral, tidy } from "./numerals.js";

// Each parser answers as `parseYen` does: `{ value }`, with `null` for a blank, or `{ error }`.
const parser = (unit, read) => (text) => {
  const typed = tidy(text);
  return typed === "" ? { value: null } : read(typed.replace(unit, "").trim());
};

export const parseCount = parser(/(本|杯|回|組|月|日|分|days?|min(ute)?s?)$/, (text) =>
  readNumeral(text, 0),
);

/** A percentage, as whole basis points. */
export const parsePercent = parser(/%$/, (text) => readNumeral(text, 2));

/** 給率 or 達成率, as a whole percentage. */
export const parseRatio = parser(/%$/, (text) => readNumeral(text, 0));

function readDecimal(text) {
  const read = readNumeral(text, 2);
  return read.error ? read : { value: read.value / 100 };
}

export const parsePoints = parser(/(pts?|p|点|ポイント)$/, readDecimal);
export const parseHourCount = parser(/(時間|h|hours?)$/, readDecimal);

const CLOCK = /^(\d{1,2})(?:\s*[:.時]\s*(\d{1,2}|半)?|(\d{2}))?$/;

/** A time of day, as minutes after midnight. Night work writes 01:30 as 25:30. */
export const parseClock = parser(/分$/, (text) => {
  const half = /^(午前|午後)|(am|pm)$/.exec(text)?.[0];
  const match = CLOCK.exec(text.replace(half ?? "", "").trim());
  if (!match) return { error: "notATime" };

  const hour = Number(match[1]);
  const minute = match[2] === "半" ? 30 : Number(match[2] ?? match[3] ?? 0);
  // "20.5" could be five past or half past.
  if (minute > 59 || hour > (half ? 12 : 35) || /[.:]\s*\d(?!\d)/.test(text))
    return { error: "notATime" };
  const afternoon = half === "pm" || half === "午後" ? 12 : 0;
  return { value: (half ? (hour % 12) + afternoon : hour % 24) * 60 + minute };
});

/** Hours as a payslip writes them (40.5, 40:30, 40時間30分), as minutes. */
export const parseHours = parser(/(時間|h|hours?)$/, (text) => {
  const split = /^(\d+)\s*(?::|時間|h)\s*([0-5]?\d)\s*(分|m|min)?$/.exec(text);
  if (split) return { value: Number(split[1]) * 60 + Number(split[2]) };
  if (/(分|min)$/.test(text)) return parseCount(text);
  const read = readNumeral(text, 2);
  return read.error ? read : { value: Math.round((read.value * 60) / 100) };
});
