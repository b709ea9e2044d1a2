import { payApi } from "../../api/payApi";
import useRecords from "../common/useRecords";

export default function useStatementInFull({ shopId, date }) {
  // Never from the cache: this is what she copies and shows to the shop.
  return useRecords(["statementInFull", shopId, date], () => payApi.statementInFull(shopId, date), {
    gcTime: 0,
  });
}
