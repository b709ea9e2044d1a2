import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";

/** A screen's records. A hidden screen sits out each write, and reads again when she returns. */
export default function useRecords(queryKey, queryFn, options) {
  return useQuery({ queryKey, queryFn, subscribed: useIsFocused(), ...options });
}
