import { payApi } from "../../api/payApi";
import useRecords from "../common/useRecords";

export default function useHistory(shopId, year) {
  return useRecords(["history", shopId, year], () => payApi.history(shopId, year));
}
