import { z } from "zod";
import { MAX_NAME_LENGTH } from "../../constants/limits.js";
import { parseYen } from "../money/index.js";
import { formatNumber } from "./numerals.js";
import {
  parseClock,
  parseCount,
  parseHourCount,
  parseHours,
  parsePercent,
  parsePoints,
  parseRatio,
} from "./parsers.js";
import { stored } from "./stored.js";

const PARSERS = {
  yen: parseYen,
  percent: parsePercent,
  multiple: parsePercent,
  points: parsePoints,
  hourCount: parseHourCount,
  ratio: parseRatio,
  hours: parseHours,
  clock: parseClock,
  cutoff: parseClock,
};

const schemaFor = (kind, blank) =>
  z
    .string()
    .max(MAX_NAME_LENGTH, `tooLong:${MAX_NAME_LENGTH}`)
    .transform((text, context) => {
      const { value, error } = (PARSERS[kind] ?? parseCount)(text);
      const message = error ?? (value === null && blank === undefined ? "required" : null);
      if (message) context.addIssue({ code: "custom", message });
      return message ? z.NEVER : (value ?? blank);
    })
    .pipe(stored(kind, blank));

// A schema takes far longer to build than to run, and a shop's page reads every rule's fields.
const built = new Map();

/** A text field that becomes a number. Left blank it is `blank`, or an error if none is given. */
export function typed(kind, blank) {
  const key = `${kind}:${blank}`;
  if (!built.has(key)) built.set(key, schemaFor(kind, blank));
  return built.get(key);
}

/** A saved number as the text of its field, where 0 is usually better left blank. */
export const textOf = (value) => formatNumber(value ?? "");
export const textUnlessZero = (value) => textOf(value || null);
