import { graphemeSegments } from "unicode-segmenter/grapheme";
import { z } from "zod";
import { addDays, datesBetween, isDate } from "../calendar/index.js";
import { id, label, longText, name } from "../input/stored.js";
import { typed } from "../input/typed.js";

export const BIRTHDAY_WINDOW_DAYS = 14;

/** `MM-DD`, checked in a leap year so that 29 February is one. */
export const birthday = z
  .string()
  .refine((monthDay) => isDate(`2000-${monthDay}`), "notABirthday")
  .nullable();

export const customerSchema = z.object({
  id,
  name,
  reading: label.default(""),
  draftsUseReading: z.boolean().default(false),
  birthday,
  memo: longText,
});

/** No phone has a month-and-day picker, so a birthday is typed as two numbers. */
export const customerFormSchema = customerSchema
  .omit({ birthday: true })
  .extend({ month: typed("total", null), day: typed("total", null) })
  .transform(({ month, day, ...customer }, context) => {
    const parts = [month, day].map((part) => String(part).padStart(2, "0"));
    const monthDay = month === null && day === null ? null : parts.join("-");
    if (!birthday.safeParse(monthDay).success) {
      const path = [month >= 1 && month <= 12 ? "day" : "month"];
      context.addIssue({ code: "custom", message: "notABirthday", path });
    }
    return { ...customer, birthday: monthDay };
  });

/** One width, lower case and no spaces. */
const fold = (text) => text.normalize("NFKC").toLowerCase().replace(/\s+/g, "");

// たかし isn't タカシ: she may use the two spellings to tell two customers apart.
export const isSameName = (a, b) => fold(a) === fold(b);

export const foldForSearch = (text) =>
  fold(text).replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - 0x60));

// A folded query has no line break, so it can't match across two of the three.
export const searchTextOf = ({ name, reading, memo }) =>
  [name, ...(reading ? [reading] : []), memo].map(foldForSearch).join("\n");

/** Each birthday that falls in the window from `today`, with the days until it. */
export function upcomingBirthdays(today) {
  const daysUntil = new Map();
  datesBetween(today, addDays(today, BIRTHDAY_WINDOW_DAYS)).forEach((date, days) => {
    daysUntil.set(date.slice(5), days);
    if (date.endsWith("02-28") && addDays(date, 1).endsWith("03-01")) daysUntil.set("02-29", days);
  });
  return daysUntil;
}

export const initialOf = (text) => graphemeSegments(text).next().value.segment;
