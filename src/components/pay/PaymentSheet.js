import { useTranslation } from "react-i18next";
import usePaymentForm from "../../hooks/pay/usePaymentForm";
import { FormPicker, FormText } from "../common/FormFields";
import SheetForm from "./SheetForm";

export default function PaymentSheet({ view, index, onClose }) {
  const { t } = useTranslation();
  const editor = usePaymentForm(view, index, onClose);
  return (
    <SheetForm
      title={t(editor.remove ? "payments.edit" : "payments.add")}
      editor={editor}
      onClose={onClose}
    >
      <FormText name="yen" kind="yen" inSheet label={t("common.amount")} />
      <FormPicker name="date" mode="date" clearable label={t("payments.date")} />
    </SheetForm>
  );
}
