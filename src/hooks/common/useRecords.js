import { useNavigationState, useRoute } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";

/**
 * A screen's records. Other tabs sit out each write, and read again when she returns. The tab
 * beneath an editor doesn't, so it is already up to date when the editor closes.
 */
export default function useRecords(queryKey, queryFn, options) {
  const { key } = useRoute();
  const subscribed = useNavigationState(({ routes, index }) => routes[index].key === key);
  return useQuery({ queryKey, queryFn, subscribed, ...options });
}
