import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import useIsCurrent from "../hooks/common/useIsCurrent";

// By default the stack covers a screen with `display: none`. That loses its layout, and a list
// whose rows then measure 0 draws hundreds of them. This presentation leaves covering to `Cover`.
export const STACK_OPTIONS = { presentation: "transparentModal" };

/** A covered screen or tab keeps its layout, but isn't painted, and the Tab key passes it by. */
export function Cover({ children }) {
  const isCovered = !useIsCurrent();
  // A caret left in a covered or closed screen is searched for again on every frame.
  useEffect(() => () => getSelection().removeAllRanges(), [isCovered]);
  return <View style={[styles.frame, isCovered && styles.covered]}>{children}</View>;
}

const styles = StyleSheet.create({
  // The tabs switch `pointer-events` above this, which would otherwise restyle all that is below.
  frame: { flex: 1, pointerEvents: "auto" },
  covered: { visibility: "hidden" },
});
