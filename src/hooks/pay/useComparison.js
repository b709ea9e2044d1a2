import { z } from "zod";
import { payApi } from "../../api/payApi";
import { textOf, typed } from "../../domain/input/typed";
import { comparePayslip } from "../../domain/pay";
import { payslipFields } from "../../domain/payslip/schema";
import useEditor from "../common/useEditor";
import useEditorRecord from "../common/useEditorRecord";

const NUMBER_KINDS = { yen: "yen", minutes: "hours", count: "total" };
const actualPaid = typed("yen", null);
const { extraLines } = payslipFields(typed);

const figureText = ({ unit, theirs }) =>
  unit === "minutes" && theirs !== null
    ? `${Math.floor(theirs / 60)}:${String(theirs % 60).padStart(2, "0")}`
    : textOf(theirs);

/** `lenient` reads a field that is still being typed as blank, for the running comparison. */
function schemaFor(rows, lenient) {
  const field = (schema) => (lenient ? schema.catch(null) : schema);
  const lines = lenient ? z.array(field(extraLines.element)) : extraLines;
  const figures = z.tuple(rows.map((row) => field(typed(NUMBER_KINDS[row.unit], null))));

  return z
    .object({ actualPaid: field(actualPaid), figures, extraLines: lines })
    .transform((form) => {
      const entered = rows
        .map((row, index) => [row.key, form.figures[index]])
        .filter(([, value]) => value !== null);
      const { withheld = null, ...others } = Object.fromEntries(entered);
      return {
        ...form,
        actualWithheld: withheld,
        figures: others,
        extraLines: form.extraLines.filter(Boolean),
      };
    });
}

export const useStatementForEditor = ({ shopId, date }) =>
  useEditorRecord(() => payApi.statement(shopId, date));

export default function useComparison({ shop, period, input, statement, payslip }) {
  const { rows } = comparePayslip(input, statement, payslip);
  const [strict, lenient] = [schemaFor(rows, false), schemaFor(rows, true)];

  const editor = useEditor({
    schema: strict,
    defaultValues: {
      actualPaid: textOf(payslip.actualPaid),
      figures: rows.map(figureText),
      extraLines: payslip.extraLines.map((line) => ({ ...line, yen: textOf(line.yen) })),
    },
    save: (values) => payApi.savePayslip(shop.id, period.start, values),
  });
  return {
    ...editor,
    compare: (values) => comparePayslip(input, statement, lenient.parse(values)),
  };
}
