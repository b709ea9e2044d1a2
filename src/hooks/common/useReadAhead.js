import { useNavigation } from "@react-navigation/native";
import { hashKey, useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { whenNotBusy } from "./busy";

const PAUSE_MS = 300;

/**
 * Reads `queries` while she rests on this screen, so that those she opens from it draw in one go.
 * A write drops them from the cache, and they are read again when she next pauses.
 */
export default function useReadAhead(queries) {
  const client = useQueryClient();
  const navigation = useNavigation();
  const keys = hashKey(queries.map((query) => query.queryKey));
  const read = useEffectEvent(() => {
    if (!navigation.isFocused()) return;
    for (const query of queries) client.prefetchQuery({ ...query, staleTime: Infinity });
  });

  useEffect(() => {
    let cancel;
    function readSoon() {
      cancel?.();
      cancel = whenNotBusy(PAUSE_MS, () => read());
    }
    readSoon();
    const stops = [
      navigation.addListener("focus", readSoon),
      client.getQueryCache().subscribe(({ type }) => type === "removed" && readSoon()),
      () => cancel(),
    ];
    return () => stops.forEach((stop) => stop());
  }, [client, navigation, keys]);
}
