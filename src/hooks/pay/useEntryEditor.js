import { entryApi } from "../../api/entryApi";
import { textOf, typed } from "../../domain/input/typed";
import { entrySchema } from "../../domain/shifts/schema";
import { t } from "../../locales";
import useEditor from "../common/useEditor";
import useEditorRecord from "../common/useEditorRecord";
import useNewId from "../common/useNewId";

const SCHEMA = entrySchema(typed);

export const useEntryForEditor = (entryId) =>
  useEditorRecord(() => (entryId ? entryApi.get(entryId) : null));

export default function useEntryEditor(saved, { shopId, date }) {
  const id = useNewId(saved?.id);
  return useEditor({
    schema: SCHEMA,
    defaultValues: {
      id,
      shopId,
      date,
      kind: "advance",
      label: "",
      ...saved,
      yen: textOf(saved?.yen),
    },
    save: entryApi.save,
    remove: saved ? () => entryApi.remove(id) : null,
    removeQuestion: { title: t("entry.deleteTitle") },
  });
}
