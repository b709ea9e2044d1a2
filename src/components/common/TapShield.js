import { useLayoutEffect, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { onSecondTapVoided } from "../../hooks/common/doubleTap";

const RADIUS = 24;

/**
 * Takes the second tap of a double tap, once the first has put something else under her finger.
 * It covers only that spot, so a tap anywhere else, or on a control that stayed, goes through.
 */
export default function TapShield() {
  const [tap, setTap] = useState(null);
  useLayoutEffect(() => onSecondTapVoided(setTap), []);
  useLayoutEffect(() => {
    const timer = tap && setTimeout(() => setTap(null), tap.until - performance.now());
    return () => clearTimeout(timer);
  }, [tap]);
  if (!tap) return null;

  // Without a gesture of its own, Android would offer the tap to a sheet's backdrop beneath.
  return (
    <GestureDetector gesture={Gesture.Tap()}>
      <View
        collapsable={false}
        style={[styles.shield, { left: tap.x - RADIUS, top: tap.y - RADIUS }]}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // In a wide browser the app doesn't start at the page's left edge.
  shield: {
    position: Platform.OS === "web" ? "fixed" : "absolute",
    width: 2 * RADIUS,
    height: 2 * RADIUS,
  },
});
