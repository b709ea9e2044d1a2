import { useNavigationState, useRoute } from "@react-navigation/native";

/** Whether this is the screen that its own navigator shows, whatever lies over that navigator. */
export default function useIsCurrent() {
  const { key } = useRoute();
  return useNavigationState(({ routes, index }) => routes[index].key === key);
}
