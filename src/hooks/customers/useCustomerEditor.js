import { customerApi } from "../../api/customerApi";
import { customerFormSchema, isSameName } from "../../domain/customers";
import { customerMarks } from "../../helpers/recordWords";
import { t } from "../../locales";
import useConfirm from "../common/useConfirm";
import useEditor from "../common/useEditor";
import useEditorRecord from "../common/useEditorRecord";
import useNewId from "../common/useNewId";

export const useCustomerForEditor = (id) =>
  useEditorRecord(() => (id ? customerApi.get(id) : null));

export default function useCustomerEditor(saved) {
  const id = useNewId(saved?.id);
  const [month = "", day = ""] =
    saved?.birthday?.split("-").map((part) => String(Number(part))) ?? [];
  const confirm = useConfirm();

  async function mayUseName(customer) {
    if (saved && isSameName(saved.name, customer.name)) return true;
    const [other] = await customerApi.namesakesOf(customer);
    if (!other) return true;
    return confirm({
      title: t("customers.sameNameTitle", { name: other.name }),
      message: t("customers.sameNameMessage", { marks: customerMarks(other) }),
      action: t("customers.sameNameAction"),
      cancel: t("common.keepEditing"),
    });
  }

  return useEditor({
    schema: customerFormSchema,
    defaultValues: {
      id,
      name: saved?.name ?? "",
      reading: saved?.reading ?? "",
      draftsUseReading: saved?.draftsUseReading ?? false,
      month,
      day,
      memo: saved?.memo ?? "",
    },
    save: async (customer) => (await mayUseName(customer)) && customerApi.save(customer),
  });
}
