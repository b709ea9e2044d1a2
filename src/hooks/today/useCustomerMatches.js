import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { visitApi } from "../../api/visitApi";

/** `{ matches, named }` for a name that she is typing. Undefined until it is read. */
export default function useCustomerMatches(query, enabled) {
  return useQuery({
    queryKey: ["matches", query],
    queryFn: () => visitApi.customersFor(query),
    placeholderData: keepPreviousData,
    enabled,
    // The only write under an open editor is its own save, which closes it.
    staleTime: "static",
    gcTime: 0,
  }).data;
}
