import { useNavigation, useRoute } from "@react-navigation/native";

/** A query's `meta`, by which `readAllAgain` knows when its screen is a tab that is set aside. */
export default function useTabMeta() {
  const navigation = useNavigation();
  const { key } = useRoute();
  return {
    isAside() {
      const { type, routes, index } = navigation.getState();
      return type === "tab" && routes[index].key !== key;
    },
  };
}
