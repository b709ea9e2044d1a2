import { useWatch } from "react-hook-form";
import { payApi } from "../../api/payApi";
import { payslipApi } from "../../api/payslipApi";
import { comparer } from "../../domain/payslip/compare";
import { accountWith, formOf, formSchema, unplacedAmong } from "../../domain/payslip/form";
import { boxesOf, rowsOf } from "../../domain/payslip/rows";
import { t } from "../../locales";
import useConfirm from "../common/useConfirm";
import useEditor from "../common/useEditor";
import useEditorRecord from "../common/useEditorRecord";
import useVeiledView from "./useVeiledView";

export const useStatementForEditor = ({ shopId, date }) =>
  useEditorRecord(() => payApi.statement(shopId, date));

const leaveOutQuestion = ({ length: count }) => ({
  title: t("compare.pasting.leaveOutTitle", { count }),
  message: t("compare.pasting.leaveOutMessage"),
  action: t("compare.pasting.leaveOut"),
});

/** The payslip's form, with its `rows` and the `boxes` that its figures are listed by. */
export default function useComparison(view) {
  const confirm = useConfirm();
  const rows = rowsOf(useVeiledView(view));
  const boxes = boxesOf(rows);
  const editor = useEditor({
    schema: formSchema(boxes, false),
    defaultValues: formOf(view, boxes),
    async save({ actualPaid, ...values }) {
      const unplaced = unplacedAmong(editor.form.getValues("extraLines"));
      if (unplaced.length > 0 && !(await confirm(leaveOutQuestion(unplaced)))) return false;
      // Pay may still have been saving the amount when this opened, so only a changed one is sent.
      return payslipApi.save(view.shop.id, view.period.start, {
        ...values,
        ...(actualPaid !== view.payslip.actualPaid && { actualPaid }),
      });
    },
  });
  return { editor, rows, boxes };
}

/** The comparison with whatever is in the form now. */
export function useRunningComparison(view, boxes, control) {
  const compare = comparer(useVeiledView(view));
  const lenient = formSchema(boxes, true);
  const { payslip } = useVeiledView({ ...view, payslip: lenient.parse(useWatch({ control })) });
  return compare(payslip, accountWith(view.account, payslip.actualPaid));
}
