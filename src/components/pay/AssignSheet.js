import { useTranslation } from "react-i18next";
import { formatPeriod, formatYen } from "../../helpers/format";
import useAssignForm from "../../hooks/pay/useAssignForm";
import { FormChoice, FormText } from "../common/FormFields";
import SheetForm from "./SheetForm";

export default function AssignSheet({ view, onClose }) {
  const { t } = useTranslation();
  const editor = useAssignForm(view, onClose);
  const labelOf = (index) => {
    const { period, owed } = editor.earlier[index];
    return t("owed.choice", { period: formatPeriod(period), amount: formatYen(owed) });
  };
  return (
    <SheetForm title={t("owed.assign")} editor={editor} onClose={onClose}>
      <FormChoice
        name="index"
        label={t("owed.assignTo")}
        options={[...editor.earlier.keys()]}
        labelOf={labelOf}
      />
      <FormText name="yen" kind="yen" inSheet label={t("common.amount")} />
    </SheetForm>
  );
}
