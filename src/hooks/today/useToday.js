import { todayApi } from "../../api/todayApi";
import useRecords from "../common/useRecords";

const MINUTE_MS = 60_000;

/** Read again on each new minute, which runs the estimate and rolls over at the cutoff. */
export default function useToday(shopId) {
  return useRecords({
    queryKey: ["today", shopId],
    queryFn: () => todayApi.get(shopId),
    refetchInterval: () => MINUTE_MS - (Date.now() % MINUTE_MS),
  });
}
