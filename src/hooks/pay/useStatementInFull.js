import { payApi } from "../../api/payApi";
import useRecords from "../common/useRecords";

export default function useStatementInFull({ shopId, date }) {
  return useRecords({
    queryKey: ["statementInFull", shopId, date],
    queryFn: () => payApi.statementInFull(shopId, date),
  });
}
