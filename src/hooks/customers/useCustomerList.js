import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { customerApi } from "../../api/customerApi";

const PAGE_SIZE = 30;

/** Customers a page at a time, so that 5,000 open as quickly as 50. */
export default function useCustomerList(filter, { enabled = true } = {}) {
  return useInfiniteQuery({
    queryKey: ["customers", filter],
    queryFn: ({ pageParam }) =>
      customerApi.list({ ...filter, limit: PAGE_SIZE, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (page, _, offset) => (page.length === PAGE_SIZE ? offset + PAGE_SIZE : null),
    select: flatten,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
    enabled,
  });
}

const flatten = ({ pages }) => pages.flat();
