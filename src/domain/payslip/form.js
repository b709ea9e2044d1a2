import { z } from "zod";
import { MAX_NAME_LENGTH } from "../../constants/limits.js";
import { tidy } from "../input/numerals.js";
import { textOf, typed } from "../input/typed.js";
import { payslipFields, payslipLabelsSchema } from "./schema.js";
import { figuresOf } from "./rows.js";

// The form keeps its figures in a list, in the order of `boxes`, since a key may hold a full stop.

/** The kinds of an amount that isn't counted: by her choice, or as she has yet to say what it is. */
export const LEFT_OUT = "leftOut";
export const UNPLACED = "unplaced";

export const unplacedAmong = (lines) => lines.filter(({ kind }) => kind === UNPLACED);

const MINUS = /^([¥\\]?)\s*[-▲△]/;
const signedYen = z
  .string()
  .max(MAX_NAME_LENGTH, `tooLong:${MAX_NAME_LENGTH}`)
  .transform((text, context) => {
    const { data, error } = typed("yen", null).safeParse(tidy(text).replace(MINUS, "$1"));
    if (error) context.addIssue({ code: "custom", message: error.issues[0].message });
    return data && MINUS.test(tidy(text)) ? -data : data;
  });

const FIELDS = {
  yen: typed("yen", null),
  signedYen,
  minutes: typed("hours", null),
  days: typed("count", null),
  count: typed("total", null),
};

export function figureText(unit, value = null) {
  if (unit !== "minutes" || value === null) return textOf(value);
  return `${Math.floor(value / 60)}:${String(value % 60).padStart(2, "0")}`;
}

export function formOf({ shop, payslip }, boxes) {
  const figures = figuresOf(payslip);
  return {
    actualPaid: textOf(payslip.actualPaid),
    figures: boxes.map(({ key, unit }) => figureText(unit, figures[key])),
    extraLines: payslip.extraLines.map((line) => ({ ...line, yen: textOf(line.yen) })),
    labels: shop.payslipLabels,
  };
}

/** `lenient` reads a field that is still being typed as blank, for the running comparison. */
export function formSchema(boxes, lenient) {
  const field = (schema) => (lenient ? schema.catch(null) : schema);
  const line = payslipFields(typed).extraLines.element;
  const counted = lenient ? line.extend({ label: z.string() }) : line;
  const leftOut = z.object({ kind: z.literal([LEFT_OUT, UNPLACED]) });

  return z
    .object({
      actualPaid: field(FIELDS.yen),
      figures: z.tuple(boxes.map(({ unit }) => field(FIELDS[unit]))),
      extraLines: z.array(field(z.discriminatedUnion("kind", [counted, leftOut]))),
      labels: lenient ? z.any() : payslipLabelsSchema,
    })
    .transform((form) => {
      const entered = boxes
        .map(({ key }, index) => [key, form.figures[index]])
        .filter(([, value]) => value !== null);
      const { withheld = null, ...figures } = Object.fromEntries(entered);
      const extraLines = form.extraLines.filter((each) => each && "yen" in each);
      return { ...form, actualWithheld: withheld, figures, extraLines };
    });
}

/** Her account as it would be with `received` in place of the saved amount. */
export function accountWith(account, received) {
  const forEarlier = account.received === null ? 0 : account.received - account.paid;
  const paid = received === null ? null : Math.max(0, received - forEarlier);
  return { ...account, received, paid };
}
