import { shopApi } from "../../api/shopApi";
import { termsApi } from "../../api/termsApi";
import { itemList } from "../../helpers/recordWords";
import { t } from "../../locales";
import useAction from "../common/useAction";
import useConfirm from "../common/useConfirm";
import useRecords from "../common/useRecords";

export default function useVersions(shopId) {
  const confirm = useConfirm();
  const query = useRecords({ queryKey: ["shop", shopId], queryFn: () => shopApi.get(shopId) });

  const remove = useAction(async (startsOn) => {
    const unpriced = await termsApi.unpricedWithout(shopId, startsOn);
    const warning =
      unpriced.length > 0 ? `\n\n${t("versions.unpriced", { items: itemList(unpriced) })}` : "";
    const agreed = await confirm({
      title: t("versions.deleteTitle"),
      message: t("versions.deleteMessage") + warning,
      action: t("common.delete"),
      destructive: true,
    });
    if (agreed) await termsApi.removeVersion(shopId, startsOn);
  });
  return { query, remove };
}
