import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";

/**
 * What the screen is open on. After `reopenOn(params)`, coming back to it starts another `round`,
 * in which it reads its records afresh.
 */
export default function useReopening(first) {
  const navigation = useNavigation();
  const [opened, setOpened] = useState({ round: 0, params: first });
  const waiting = useRef(null);

  useEffect(
    () =>
      navigation.addListener("focus", () => {
        const params = waiting.current;
        waiting.current = null;
        if (params) setOpened(({ round }) => ({ round: round + 1, params }));
      }),
    [navigation],
  );
  return { ...opened, reopenOn: (params) => void (waiting.current = params) };
}
