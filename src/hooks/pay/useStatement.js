import { payApi } from "../../api/payApi";
import useRecords from "../common/useRecords";

export default function useStatement(shopId, date) {
  return useRecords({
    queryKey: ["statement", shopId, date],
    queryFn: () => payApi.statement(shopId, date),
  });
}
