import { useState } from "react";
import { visitApi } from "../../api/visitApi";
import { clockText } from "../../domain/calendar";
import { date as dateSchema } from "../../domain/input/stored";
import { withRowsFor } from "../../domain/shifts/itemRows";
import { visitAsForm, visitFormSchema } from "../../domain/shifts/visitForm";
import { formatDate } from "../../helpers/format";
import { toast } from "../../helpers/toast";
import { t } from "../../locales";
import useAction from "../common/useAction";
import useEditor from "../common/useEditor";
import useEditorRecord from "../common/useEditorRecord";
import useNewId from "../common/useNewId";
import useShowOnPay from "../night/useShowOnPay";
import useVisitQuestions from "./useVisitQuestions";

export const useVisitForEditor = (place) => useEditorRecord(() => visitApi.forEditor(place));

export default function useVisitEditor(record) {
  const { saved, shopId } = record;
  const id = useNewId(saved?.id);
  const asking = useVisitQuestions();
  const showOnPay = useShowOnPay();
  const [shown, setShown] = useState(record);
  const { night } = shown;

  const editor = useEditor({
    schema: visitFormSchema(night.terms.backs),
    defaultValues: { id, ...visitAsForm(record) },
    async save({ date, ...visit }) {
      const isSaved = await asking((answers) => visitApi.save({ shopId, date }, visit, answers));
      // On another night, it is gone from the screen that she goes back to.
      if (isSaved && date !== record.night.date) {
        toast(t("visit.savedOn", { date: formatDate(date) }));
        showOnPay(date);
      }
      return isSaved;
    },
    remove: saved ? () => asking((answers) => visitApi.remove(id, answers)) : null,
    removeQuestion: { title: t("visit.deleteTitle") },
  });

  // Another night may be under other terms, with other backs to count. A time that she hasn't
  // chosen follows the night.
  const showNight = useAction(async (date) => {
    if (!dateSchema.safeParse(date).success) return;
    const next = await visitApi.night(shopId, date);
    const { getValues, setValue } = editor.form;
    setValue("items", withRowsFor(next.night.terms.backs, getValues("items"), true));
    if (!saved && getValues("clock") === clockText(shown.clock))
      setValue("clock", clockText(next.clock));
    setShown(next);
  });

  return { ...editor, night, showNight };
}
