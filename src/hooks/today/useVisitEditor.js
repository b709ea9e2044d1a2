import { visitApi } from "../../api/visitApi";
import { clockText } from "../../domain/calendar";
import { textOf, textUnlessZero } from "../../domain/input/typed";
import { itemsAsRows, visitFormSchema } from "../../domain/shifts/visitForm";
import { t } from "../../locales";
import useEditor from "../common/useEditor";
import useEditorRecord from "../common/useEditorRecord";
import useNewId from "../common/useNewId";

export const useVisitForEditor = (place) => useEditorRecord(() => visitApi.forEditor(place));

export default function useVisitEditor(place, { saved, customer, backs, clock }) {
  const id = useNewId(saved?.id);
  return useEditor({
    schema: visitFormSchema(backs),
    defaultValues: {
      id,
      customerId: customer?.id ?? null,
      customerName: customer?.name ?? "",
      designation: saved?.designation ?? "none",
      douhan: saved?.douhan ?? false,
      drinks: textOf(saved?.drinks ?? 0),
      sales: textUnlessZero(saved?.sales),
      items: itemsAsRows(backs, saved?.items ?? []),
      clock: clockText(clock),
      note: saved?.note ?? "",
    },
    save: (values) => visitApi.save(place, values),
    remove: saved ? () => visitApi.remove(id) : null,
    removeQuestion: { title: t("visit.deleteTitle") },
  });
}
