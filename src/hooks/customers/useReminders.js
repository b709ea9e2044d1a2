import { customerApi } from "../../api/customerApi";
import useRecords from "../common/useRecords";

export const SHOWN_PER_SECTION = 5;

export default function useReminders(shopId) {
  return useRecords({
    queryKey: ["reminders", shopId],
    queryFn: () => customerApi.reminders(shopId, SHOWN_PER_SECTION),
  });
}
