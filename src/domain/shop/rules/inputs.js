import { z } from "zod";
import { clockText } from "../../calendar/index.js";
import { date, label, name } from "../../input/stored.js";
import { textOf, typed } from "../../input/typed.js";
import { payDaysFormOf, shownPayDays } from "../../payday/payDayForm.js";
import { payDaysSchema } from "../../payday/schema.js";
import { cycleOf } from "./calendar.js";

// A rule's form holds its figures as they were, and beside each the text of its field. So what has
// no field, such as an id, comes back as it was.

const DAY_MINUTES = 24 * 60;
const RATES = ["percent", "multiple"];

const DATE_OR_BLANK = z.preprocess((text) => text || null, date.nullable());
const IDS = z.array(z.string());
const SWITCH = z.boolean();

const isTyped = ({ type }) => ["number", "clock", "date"].includes(type);

/** The name of a field's input in the form. */
export const inputName = (field) =>
  isTyped(field) ? `${field.key}_${field.per ?? "text"}` : field.key;

function numberText({ kind, blank }, value) {
  if (value === null || value === blank) return "";
  if (kind === "cutoff") return clockText(value);
  return textOf(RATES.includes(kind) ? value / 100 : value);
}

const clockShown = (clock) => (clock === null ? "" : clockText(clock % DAY_MINUTES));

/** The period's closing days as she has typed them so far. */
export const typedCycleOf = (form) =>
  cycleOf({
    ...form,
    anchor: form.anchor_text ?? form.anchor,
    days: form.days.map((row) => ({ day: row.day_text ?? "" })),
  });

const plainText = {
  show: (_, value) => value ?? "",
  schema: ({ blank }) => (blank === undefined ? name : label),
};

/** For each type of field: what its input starts with, and the schema that reads it. */
const TYPES = {
  text: plainText,
  shopName: plainText,
  number: {
    show: numberText,
    schema({ kind, blank, least }) {
      const number = typed(kind, blank);
      return least ? number.refine((value) => value <= 1 || value >= least, "salesInYen") : number;
    },
  },
  clock: {
    show: (_, value) => clockShown(value),
    // The small hours belong to the night before. A time that she hasn't changed stays as it was.
    schema: ({ key, blank }, form, { cutoffMinutes }) =>
      typed("clock", blank).transform((clock) => {
        if (clock === null) return null;
        if (clockShown(clock) === clockShown(form[key] ?? null)) return form[key];
        return clock < cutoffMinutes ? clock + DAY_MINUTES : clock;
      }),
  },
  date: {
    show: plainText.show,
    schema: () => DATE_OR_BLANK,
  },
  choice: { schema: ({ options }) => z.literal(options, "backGone") },
  several: { schema: () => IDS },
  toggle: { schema: () => SWITCH },
  list: { show: ({ fields }, rows) => rows.map((row) => formOf(fields, row)) },
  payDays: {
    show: (_, payDays, figures) => payDaysFormOf(payDays, cycleOf(figures)),
    schema: (_, form) =>
      z.preprocess((rows) => shownPayDays(rows, typedCycleOf(form)), payDaysSchema(typed)),
  },
};

export function formOf(fields, figures) {
  const form = { ...figures };
  for (const field of fields) {
    const { show } = TYPES[field.type];
    if (show) form[inputName(field)] = show(field, figures[field.key] ?? null, figures);
  }
  return form;
}

const under = (step, issues) =>
  issues.map(({ path, message }) => ({ path: [step, ...path], message }));

/** A check's refusal as an issue at the input that it stands beside. */
export function issuesFrom(refusal, fields) {
  if (!refusal) return [];
  const { code, index, inRow } = refusal;
  const field = fields.find(({ key }) => key === refusal.key);
  const issues = inRow
    ? under(index, issuesFrom(inRow, field.fields))
    : [{ path: [], message: code }];
  return under(inputName(field), issues);
}

function readRows({ fields, check, unique: [key, code] = [] }, rows, shop) {
  const seen = new Set();
  const read = rows.map((row) => {
    const { figures, issues } = readForm(fields, row, shop);
    if (issues.length > 0) return { figures, issues };
    const repeats = key && figures[key] !== null && seen.has(figures[key]);
    seen.add(figures[key]);
    return { figures, issues: issuesFrom(repeats ? { key, code } : check?.(figures), fields) };
  });
  return {
    value: read.map(({ figures }) => figures),
    issues: read.flatMap(({ issues }, index) => under(index, issues)),
  };
}

function readField(field, form, shop) {
  const input = form[inputName(field)] ?? "";
  if (field.type === "list") return readRows(field, input, shop);
  const { data, error } = TYPES[field.type].schema(field, form, shop).safeParse(input);
  return { value: data, issues: error?.issues ?? [] };
}

/** The `figures` that a form's `fields` come to, which mean nothing if there are `issues`. */
export function readForm(fields, form, shop) {
  const figures = Object.fromEntries(Object.entries(form).filter(([key]) => !key.includes("_")));
  const issues = fields.flatMap((field) => {
    const read = readField(field, form, shop);
    figures[field.key] = read.value;
    return under(inputName(field), read.issues);
  });
  return { figures, issues };
}
