import { z } from "zod";
import {
  EARLIEST_DATE,
  LATEST_DATE,
  MAX_COUNT,
  MAX_CUTOFF_MINUTES,
  MAX_DORMANT_DAYS,
  MAX_LIST_LENGTH,
  MAX_NAME_LENGTH,
  MAX_POINTS,
  MAX_SHIFT_MINUTES,
  MAX_TEXT_LENGTH,
  MAX_YEN,
} from "../../constants/limits.js";
import { isDate, isMoment } from "../calendar/index.js";
import { Refusal } from "../errors.js";

// The limits on every kind of value, for forms, writes and restores alike. A message is a key
// under `errors`, with its limit after a colon.

const whole = (max, tooLarge = `tooLarge:${max}`) =>
  z.int("notWhole").min(0, "negative").max(max, tooLarge);

// SQLite's bindings end a text at its first NUL, which would silently drop the rest.
const text = (max) =>
  z
    .string()
    .max(max, `tooLong:${max}`)
    .overwrite((value) => value.replaceAll("\0", ""));

export const label = text(MAX_NAME_LENGTH).trim();
export const name = label.min(1, "required");
export const longText = text(MAX_TEXT_LENGTH);
export const id = z.string().min(1).max(64);
export const moment = z.string().refine(isMoment, "notATime");
export const date = z
  .string()
  .refine((value) => isDate(value) && value >= EARLIEST_DATE && value <= LATEST_DATE, "notADate");
export const listOf = (item) => z.array(item).max(MAX_LIST_LENGTH, `tooMany:${MAX_LIST_LENGTH}`);

const hundredths = (max) =>
  z
    .number()
    .min(0, "negative")
    .max(max, `tooLarge:${max}`)
    .refine((value) => Math.round(value * 100) / 100 === value, "twoDecimals");

const NUMBERS = {
  yen: whole(MAX_YEN, "amountTooLarge"),
  percent: whole(10_000, "rateOutOfRange"),
  count: whole(MAX_COUNT),
  total: whole(MAX_YEN),
  minutes: whole(MAX_SHIFT_MINUTES),
  hours: whole(31 * 24 * 60, "tooLarge:744"),
  clock: whole(24 * 60 - 1, "notATime"),
  cutoff: whole(MAX_CUTOFF_MINUTES, "cutoffTooLate"),
  dormantDays: whole(MAX_DORMANT_DAYS).min(1, "atLeastOne"),
  points: hundredths(MAX_POINTS),
  hourCount: hundredths(31 * 24),
  ratio: whole(9999),
  dayOfMonth: whole(31, "notAClosingDay").min(1, "notAClosingDay"),
  /** Where a tier starts, in whichever unit it goes by. */
  level: hundredths(MAX_YEN),
  /** A rate that may pass 100%: a fine of up to a hundred hours' pay. */
  multiple: whole(100 * 10_000, "tooLarge:10000"),
  /** Minutes from the business date's midnight, so 25:30 is 1530. */
  nightClock: whole(24 * 60 + MAX_CUTOFF_MINUTES, "notATime"),
};

/**
 * A record's schema is written once, as a function of `number(kind, blank)`. This is that
 * function for saved values; `typed` is the one for what she types.
 */
export const stored = (kind, blank) => (blank === null ? NUMBERS[kind].nullable() : NUMBERS[kind]);

export function check(schema, value) {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [{ message, path }] = result.error.issues;
  const [code, limit] = /^\w+(:\d+)?$/.test(message) ? message.split(":") : ["invalid"];
  throw new Refusal(code, { field: path.join("."), limit, cause: result.error });
}
