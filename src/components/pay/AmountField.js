import { useTranslation } from "react-i18next";
import TextField from "../common/TextField";

/** `paid` is from useActualPaid. */
export default function AmountField({ paid, ...props }) {
  const { t } = useTranslation();
  return (
    <TextField
      kind="yen"
      label={t("pay.actualPaid")}
      hint={paid.text === "" && t("pay.actualPaidHint")}
      error={paid.error}
      value={paid.text}
      onChange={paid.change}
      {...props}
    />
  );
}
