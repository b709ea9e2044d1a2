import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { payApi } from "../../api/payApi";
import { textOf } from "../../domain/input/typed";
import { parseYen } from "../../domain/money";
import { refusalText } from "../../helpers/errorText";
import { t } from "../../locales";
import useAction from "../common/useAction";
import useAutosave from "../common/useAutosave";
import useSettled from "../common/useSettled";

const PAUSE_MS = 300;

/**
 * A period's one payment, saved as she types. `isSettled` waits for a pause, for what is slow or
 * fussy. Call `reset` when anything else changes the period's record.
 */
export default function useActualPaid({ shop, period, payslip }) {
  const navigation = useNavigation();
  const [edit, setEdit] = useState(null);
  const [saveError, setSaveError] = useState(null);
  const write = useAction((changes) => payApi.savePayslip(shop.id, period.start, changes), {
    onRefusal: (refusal) => setSaveError(refusalText(refusal)),
  });
  const save = useAutosave(write);

  // Another screen can change the amount, so on leaving, the field goes back to showing the record.
  useEffect(() => navigation.addListener("blur", () => setEdit(null)), [navigation]);

  const text = edit?.text ?? textOf(payslip.actualPaid);
  const { error } = parseYen(text);
  const isSettled = useSettled(edit, PAUSE_MS) === edit;

  function change(newText) {
    const before = edit?.before ?? payslip;
    const { payments, repays, accepted, skipped, takesCarry } = before;
    const typed = parseYen(newText);
    setEdit({ text: newText, before });
    setSaveError(null);
    // Each keystroke starts from the record as she found it, so emptying the field to retype it
    // loses no date or settlement, and "15" on the way to a mistyped "15,00" doesn't stay.
    const actualPaid = typed.error ? before.actualPaid : typed.value;
    save("actualPaid", { payments, repays, accepted, skipped, takesCarry, actualPaid });
  }

  return {
    text,
    change,
    reset: () => setEdit(null),
    isSettled,
    isSaved: !error && !saveError,
    error: saveError ?? (error && isSettled ? t(`errors.${error}`) : null),
  };
}
