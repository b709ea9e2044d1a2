import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { customerApi } from "../../api/customerApi";
import useTabMeta from "../common/useTabMeta";

const PAGE_SIZE = 30;

const flatten = ({ pages }) => ({
  shows: pages[0].shows,
  search: pages[0].search,
  customers: pages.flatMap((page) => page.customers),
});

/**
 * Customers a page at a time, so that 5,000 open as quickly as 50. `shows` comes back with them:
 * the list then changes once, when they arrive, and never pairs one view's rows with another's.
 */
export default function useCustomerList(shows, filter) {
  return useInfiniteQuery({
    queryKey: ["customers", shows, filter],
    queryFn: async ({ pageParam }) => ({
      shows,
      search: filter.query,
      customers: await customerApi.list({ ...filter, limit: PAGE_SIZE, offset: pageParam }),
    }),
    initialPageParam: 0,
    getNextPageParam: ({ customers }, _, offset) =>
      customers.length === PAGE_SIZE ? offset + PAGE_SIZE : null,
    meta: useTabMeta(),
    select: flatten,
    placeholderData: keepPreviousData,
  });
}
