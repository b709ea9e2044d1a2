import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import useTabMeta from "./useTabMeta";

/** A screen's query. It is also read when she comes back, since the business day may have turned. */
export default function useRecords(options) {
  const navigation = useNavigation();
  const query = useQuery({ ...options, meta: useTabMeta() });
  const readAgain = useEffectEvent(() => {
    if (options.enabled !== false) query.refetch({ cancelRefetch: false });
  });
  useEffect(() => navigation.addListener("focus", () => readAgain()), [navigation]);
  return query;
}
