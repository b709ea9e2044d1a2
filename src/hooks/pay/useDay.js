import { payApi } from "../../api/payApi";
import useRecords from "../common/useRecords";

export default function useDay({ shopId, date }) {
  return useRecords({ queryKey: ["day", shopId, date], queryFn: () => payApi.day(shopId, date) });
}
