import { useState } from "react";
import { visitApi } from "../../api/visitApi";
import { date as dateSchema } from "../../domain/input/stored";
import { withRowsFor } from "../../domain/shifts/itemRows";
import { visitAsForm, visitFormSchema } from "../../domain/shifts/visitForm";
import { t } from "../../locales";
import useAction from "../common/useAction";
import useEditor from "../common/useEditor";
import useEditorRecord from "../common/useEditorRecord";
import useNewId from "../common/useNewId";
import useVisitQuestions from "./useVisitQuestions";

export const useVisitForEditor = (place) => useEditorRecord(() => visitApi.forEditor(place));

export default function useVisitEditor(record) {
  const { saved, shopId } = record;
  const id = useNewId(saved?.id);
  const asking = useVisitQuestions();
  const [night, setNight] = useState(record.night);

  const editor = useEditor({
    schema: visitFormSchema(night.terms.backs),
    defaultValues: { id, ...visitAsForm(record) },
    save: ({ date, ...visit }) =>
      asking((answers) => visitApi.save({ shopId, date }, visit, answers)),
    remove: saved ? () => asking((answers) => visitApi.remove(id, answers)) : null,
    removeQuestion: { title: t("visit.deleteTitle") },
  });

  // Another night may be under other terms, with other backs to count.
  const showNight = useAction(async (date) => {
    if (!dateSchema.safeParse(date).success) return;
    const next = await visitApi.night(shopId, date);
    const { getValues, setValue } = editor.form;
    setValue("items", withRowsFor(next.terms.backs, getValues("items"), true));
    setNight(next);
  });

  return { ...editor, night, showNight };
}
