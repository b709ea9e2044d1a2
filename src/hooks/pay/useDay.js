import { payApi } from "../../api/payApi";
import useRecords from "../common/useRecords";

export default function useDay({ shopId, date }) {
  return useRecords(["day", shopId, date], () => payApi.day(shopId, date));
}
