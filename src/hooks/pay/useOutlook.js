import { payApi } from "../../api/payApi";
import useRecords from "../common/useRecords";

export default function useOutlook(shopId) {
  return useRecords({ queryKey: ["outlook", shopId], queryFn: () => payApi.outlook(shopId) });
}
