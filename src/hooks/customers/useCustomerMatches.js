import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { customerApi } from "../../api/customerApi";
import { PAGE_SIZE } from "./useCustomerList";

/** The first customers who match a name that she is typing. Undefined until they are read. */
export default function useCustomerMatches(query, enabled) {
  return useQuery({
    queryKey: ["matches", query],
    queryFn: () => customerApi.list({ query, limit: PAGE_SIZE }),
    placeholderData: keepPreviousData,
    enabled,
    // The only write under an open editor is its own save, which closes it.
    staleTime: "static",
    gcTime: 0,
  }).data;
}
