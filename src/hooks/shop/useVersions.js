import { shopApi } from "../../api/shopApi";
import useAction from "../common/useAction";
import useRecords from "../common/useRecords";
import useShops from "./useShops";
import useTermsChange from "./useTermsChange";

export default function useVersions(shopId) {
  const query = useRecords({ queryKey: ["shop", shopId], queryFn: () => shopApi.get(shopId) });
  const readOnly = useShops().isReadOnly(shopId);
  const change = useTermsChange(shopId);
  const remove = useAction(change.remove);
  return { query, remove: readOnly ? null : remove, question: change.question };
}
