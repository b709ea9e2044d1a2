import useReadAhead from "../common/useReadAhead";
import useRecords from "../common/useRecords";
import { historyQuery } from "./queries";

export default function useHistory(shopId, year) {
  useReadAhead([historyQuery(shopId, year - 1)]);
  return useRecords(historyQuery(shopId, year));
}
