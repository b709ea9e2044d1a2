import { MAX_LIST_LENGTH, MAX_NAME_LENGTH } from "../../constants/limits.js";
import { textOf } from "../input/typed.js";
import { figureText, UNPLACED } from "./form.js";
import { readPayslipWith } from "./read.js";
import { spellingOf } from "./text/vocabulary.js";

const KIND_NAMES = { bonus: ["ボーナス", "bonus"], fine: ["罰金", "fine"] };
const CARRY_NAMES = ["繰越", "繰り越し", "繰越金"].flatMap((name) =>
  ["", "前月", "前回"].map((opening) => ({ label: opening + name, key: "carried" })),
);

const isSameLabel = (a, b) => spellingOf(a) === spellingOf(b);

/** Reads `text` with the names of this period's own lines too, and the labels that she has tied. */
export function readFor({ input, statement, account, today }, boxes, text, labels) {
  const hasBox = ({ key }) => boxes.some((box) => box.key === key);
  const lines = statement.lines
    .filter((line) => line.total !== "advances" && (line.entryId || line.adjustmentId))
    .flatMap(({ key, kind, label, fineLabel }) =>
      [label, fineLabel, ...(KIND_NAMES[kind] ?? [])].map((name) => ({ label: name ?? "", key })),
    );
  const known = {
    lines: account.carried > 0 ? [...lines, ...CARRY_NAMES] : lines,
    ties: labels.filter(hasBox),
  };
  const { figures, others } = readPayslipWith(text, input.terms, known);
  return {
    figures,
    // A shop may send the payslip days before the money.
    isUnpaid: !account.isRunning && account.payDay > today,
    others: others
      .filter(({ yen }) => yen > 0)
      .slice(0, MAX_LIST_LENGTH)
      .map((other) => ({ ...other, label: other.label.slice(0, MAX_NAME_LENGTH) })),
  };
}

export const hasLabel = (lines, { label }) => lines.some((line) => isSameLabel(line.label, label));

/**
 * The form's values once a text that was read as `before` is read as `after`. Only what differs
 * between the two is touched, so whatever else she has typed stays.
 */
export function withReading(form, boxes, before, after) {
  const figures = boxes.map(({ key, unit }, index) =>
    before.figures[key] === after.figures[key]
      ? form.figures[index]
      : figureText(unit, after.figures[key]),
  );

  const added = after.others.filter((other) => !hasLabel(before.others, other));
  const gone = before.others.filter((other) => !hasLabel(after.others, other));
  const extraLines = [
    ...form.extraLines.filter((line) => !hasLabel(added, line) && !hasLabel(gone, line)),
    ...added.map(({ label, yen, isFee }) => ({
      label,
      kind: isFee ? "deduction" : UNPLACED,
      yen: textOf(yen),
    })),
  ];

  // An amount that she typed is what she was handed, and a negative one is never a payment.
  const paidText = ({ figures: { paid } }) => (paid >= 0 && !after.isUnpaid ? textOf(paid) : "");
  const actualPaid = form.actualPaid === paidText(before) ? paidText(after) : form.actualPaid;
  return { ...form, actualPaid, figures, extraLines };
}

/**
 * A new text adds to what is there, as a payslip may come in two parts. Where it has an amount
 * paid, that also replaces one that only the `last` text filled in.
 */
export function withNewReading(form, boxes, last, reading) {
  const paid = reading.figures.paid === undefined ? undefined : last?.figures.paid;
  return withReading(form, boxes, { figures: { paid }, others: [] }, reading);
}

/** The form with the extra line at `index` as the figure of `key`, and its label's other amounts gone. */
export function withLinePlaced(form, boxes, index, key) {
  const line = form.extraLines[index];
  return {
    ...form,
    figures: boxes.map((box, at) => (box.key === key ? line.yen : form.figures[at])),
    extraLines: form.extraLines.filter((other) => !hasLabel([line], other)),
  };
}

export const withoutTie = (labels, label) => labels.filter((it) => !isSameLabel(it.label, label));

export const withTie = (labels, label, key) => [...withoutTie(labels, label), { label, key }];

/** A bonus or a fine is one period's own, so a label tied to it is no use to the next. */
export const lastingTies = (labels) => labels.filter(({ key }) => !key.startsWith("entry:"));
