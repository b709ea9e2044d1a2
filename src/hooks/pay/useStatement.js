import { payApi } from "../../api/payApi";
import useRecords from "../common/useRecords";

/** The period that contains `date`, or today's with null. The last stays up while paging. */
export default function useStatement(shopId, date) {
  return useRecords(["statement", shopId, date], () => payApi.statement(shopId, date), {
    placeholderData: (previous) => (previous?.shop.id === shopId ? previous : undefined),
  });
}
