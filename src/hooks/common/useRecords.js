import { useNavigation } from "@react-navigation/native";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import dayjs from "dayjs";
import { useEffect, useEffectEvent } from "react";
import useTabMeta from "./useTabMeta";

/**
 * A screen's query. It is also read when she comes back in another minute, since the business day
 * may have turned.
 */
export default function useRecords(options) {
  const navigation = useNavigation();
  const client = useQueryClient();
  const query = useQuery({ ...options, meta: useTabMeta() });
  const readAgain = useEffectEvent(() => {
    const readAt = client.getQueryState(options.queryKey)?.dataUpdatedAt ?? 0;
    if (options.enabled !== false && !dayjs(readAt).isSame(Date.now(), "minute"))
      query.refetch({ cancelRefetch: false });
  });
  useEffect(() => navigation.addListener("focus", () => readAgain()), [navigation]);
  return query;
}
