import useRecords from "../common/useRecords";
import { historyQuery } from "./queries";

export default function useHistory(shopId, year) {
  return useRecords(historyQuery(shopId, year));
}
