import { useTranslation } from "react-i18next";
import { FormPicker } from "../common/FormFields";

export default function CutoffField() {
  const { t } = useTranslation();
  return (
    <FormPicker
      mode="time"
      name="cutoffMinutes"
      label={t("shop.cutoff")}
      hint={t("shop.cutoffHint")}
    />
  );
}
