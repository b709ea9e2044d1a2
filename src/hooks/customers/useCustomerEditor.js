import { customerApi } from "../../api/customerApi";
import { customerFormSchema } from "../../domain/customers";
import useEditor from "../common/useEditor";
import useEditorRecord from "../common/useEditorRecord";
import useNewId from "../common/useNewId";

export const useCustomerForEditor = (id) =>
  useEditorRecord(() => (id ? customerApi.get(id) : null));

export default function useCustomerEditor(saved) {
  const id = useNewId(saved?.id);
  const [month = "", day = ""] =
    saved?.birthday?.split("-").map((part) => String(Number(part))) ?? [];
  return useEditor({
    schema: customerFormSchema,
    defaultValues: { id, name: saved?.name ?? "", month, day, memo: saved?.memo ?? "" },
    save: customerApi.save,
  });
}
