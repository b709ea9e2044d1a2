import { useNavigation, useRoute } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";

/** A screen is near if she sees it, or will on going back once. The rest are far. */
export function useScreenMeta() {
  const navigation = useNavigation();
  const { key } = useRoute();
  return {
    isFar() {
      const { type, routes, index } = navigation.getState();
      if (type === "stack") return routes.slice(-2).every((route) => route.key !== key);
      return routes[index].key !== key || navigation.getParent().getState().routes.length > 2;
    },
  };
}

/** A screen's records, kept up to date through every write. */
export default function useRecords(query) {
  return useQuery({ ...query, meta: useScreenMeta() });
}
