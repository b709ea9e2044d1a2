import { useNavigation } from "@react-navigation/native";
import { customerApi } from "../../api/customerApi";
import { t } from "../../locales";
import useAction from "../common/useAction";
import useConfirm from "../common/useConfirm";
import useRecords from "../common/useRecords";

export default function useCustomer(customerId) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const query = useRecords({
    queryKey: ["customer", customerId],
    queryFn: () => customerApi.get(customerId),
  });

  const remove = useAction(async () => {
    const agreed = await confirm({
      title: t("customers.deleteTitle"),
      message: t("customers.deleteMessage"),
      action: t("common.delete"),
      destructive: true,
    });
    if (!agreed) return;
    await customerApi.remove(customerId);
    if (navigation.isFocused()) navigation.goBack();
  });
  return { query, remove };
}
