import { keepPreviousData } from "@tanstack/react-query";
import { customerApi } from "../../api/customerApi";
import useRecords from "../common/useRecords";
import { PAGE_SIZE } from "./useCustomerList";

/** The first customers who match a name that she is typing. Undefined until they are read. */
export default function useCustomerMatches(query, enabled) {
  return useRecords(["matches", query], () => customerApi.list({ query, limit: PAGE_SIZE }), {
    placeholderData: keepPreviousData,
    enabled,
  }).data;
}
