import useRecords from "../common/useRecords";
import { statementQuery } from "./queries";

/** The last period stays up while she pages to another. */
export default function useStatement(shopId, date) {
  return useRecords({
    ...statementQuery(shopId, date),
    placeholderData: (previous) => (previous?.shop.id === shopId ? previous : undefined),
  });
}
