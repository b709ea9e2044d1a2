import { useQuery } from "@tanstack/react-query";
import { useSelector } from "react-redux";
import { shopApi } from "../../api/shopApi";

/** Her shops, and the one that Today, Pay and Settings are showing. */
export default function useShops() {
  const query = useQuery({ queryKey: ["shops"], queryFn: shopApi.list, refetchOnMount: false });
  const currentId = useSelector((state) => state.session.currentShopId);
  const shops = query.data ?? [];
  const shop = shops.find(({ id }) => id === currentId) ?? shops.find((each) => !each.readOnly);
  const isReadOnly = (shopId) => shops.some(({ id, readOnly }) => id === shopId && readOnly);
  return { query, shops, shop, isReadOnly };
}
