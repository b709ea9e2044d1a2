import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { payApi } from "../../api/payApi";
import { parseYen } from "../../domain/money";
import { refusalText } from "../../helpers/errorText";
import { formatNumber } from "../../helpers/format";
import { t } from "../../locales";
import useAction from "../common/useAction";
import useAutosave from "../common/useAutosave";
import useSettled from "../common/useSettled";

const PAUSE_MS = 300;

/** The amount paid, saved as she types. `settled` waits for a pause, for what is slow or fussy. */
export default function useActualPaid(shopId, date, saved) {
  const navigation = useNavigation();
  const [edit, setEdit] = useState(null);
  const [saveError, setSaveError] = useState(null);
  const write = useAction((actualPaid) => payApi.savePayslip(shopId, date, { actualPaid }), {
    onRefusal: (refusal) => setSaveError(refusalText(refusal)),
  });

  const save = useAutosave(write);

  // Another screen can change the amount, so on leaving, the field goes back to showing the record.
  useEffect(() => navigation.addListener("blur", () => setEdit(null)), [navigation]);

  const text = edit?.text ?? (saved === null ? "" : formatNumber(saved));
  const { value = null, error } = parseYen(text);
  const isSettled = useSettled(edit, PAUSE_MS) === edit;

  function change(newText) {
    const before = edit ? edit.before : saved;
    const typed = parseYen(newText);
    setEdit({ text: newText, before });
    setSaveError(null);
    // "15" on the way to a mistyped "15,00" must not stay on record.
    save("actualPaid", typed.error ? before : typed.value);
  }

  return {
    text,
    change,
    value,
    isSettled,
    error: saveError ?? (error && isSettled ? t(`errors.${error}`) : null),
  };
}
