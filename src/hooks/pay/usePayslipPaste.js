import { useState } from "react";
import { Refusal } from "../../domain/errors";
import { formOf } from "../../domain/payslip/form";
import {
  hasLabel,
  readFor,
  withLinePlaced,
  withNewReading,
  withReading,
  withTie,
  withoutTie,
} from "../../domain/payslip/paste";
import { sameValue } from "../../domain/shop/versions";
import { refusalText } from "../../helpers/errorText";
import { readCopiedText } from "../../services/copiedText";
import useAction from "../common/useAction";

/** Fills `form` from a payslip's text. Nothing is saved, and the text itself is never kept. */
export default function usePayslipPaste(view, boxes, form) {
  const [pasted, setPasted] = useState(null);
  const [error, setError] = useState(null);
  const show = (values) => form.reset(values, { keepDefaultValues: true });

  const paste = useAction(
    async (typedText) => {
      const text = typedText ?? (await readCopiedText());
      const before = form.getValues();
      const reading = readFor(view, boxes, text, before.labels);
      if (Object.keys(reading.figures).length + reading.others.length === 0) {
        throw new Refusal("noFiguresFound");
      }
      show(withNewReading(before, boxes, pasted?.reading, reading));
      setPasted({ text, reading, before });
      setError(null);
      return true;
    },
    { failure: "noFiguresFound", onRefusal: (refusal) => setError(refusalText(refusal)) },
  );

  function relabel(change) {
    const values = form.getValues();
    const labels = change(values.labels);
    if (!pasted) return show({ ...values, labels });
    const reading = readFor(view, boxes, pasted.text, labels);
    show(withReading({ ...values, labels }, boxes, pasted.reading, reading));
    setPasted({ ...pasted, reading });
    return reading;
  }

  function tie(index, key) {
    const line = form.getValues(`extraLines.${index}`);
    const reading = relabel((labels) => withTie(labels, line.label, key));
    // Of a label's several amounts the reader can't pick one, and she just has.
    if (hasLabel(reading.others, line)) show(withLinePlaced(form.getValues(), boxes, index, key));
  }

  return {
    reading: pasted?.reading ?? null,
    text: pasted?.text,
    /** Whether the last text is all that she has put into the form. */
    isAll: () =>
      pasted !== null &&
      sameValue(form.getValues(), withNewReading(formOf(view, boxes), boxes, null, pasted.reading)),
    error,
    clearError: () => setError(null),
    /** Reads `text`, or the clipboard without it. Resolves to true once the form is filled. */
    paste,
    undo() {
      show(pasted?.before);
      setPasted(null);
    },
    clear() {
      const { actualPaid, labels } = form.getValues();
      show({ actualPaid, labels, figures: boxes.map(() => ""), extraLines: [] });
      setPasted(null);
    },
    tie,
    untie: (label) => relabel((labels) => withoutTie(labels, label)),
  };
}
