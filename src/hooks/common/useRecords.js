import { useNavigation, useRoute } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";

/** Tells a reread whether this screen can wait. Only another tab can: the rest lie in her way back. */
export function useScreenMeta() {
  const navigation = useNavigation();
  const { key } = useRoute();
  return {
    isHidden() {
      const { type, routes, index } = navigation.getState();
      return type === "tab" && routes[index].key !== key;
    },
  };
}

/** A screen's records, kept up to date through every write. */
export default function useRecords(queryKey, queryFn, options) {
  return useQuery({ queryKey, queryFn, meta: useScreenMeta(), ...options });
}
