import { createContext, useContext } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { DARK, LIGHT } from "./palettes";

export const TOUCH_SIZE = 44;
export const GUTTER = 16;

const PaletteContext = createContext(LIGHT);

export function PaletteProvider({ children }) {
  return (
    <PaletteContext value={useColorScheme() === "dark" ? DARK : LIGHT}>{children}</PaletteContext>
  );
}

export const useColors = () => useContext(PaletteContext);

/**
 * A hook that gives a style sheet for the current palette. Both are built at launch: in a browser,
 * a rule added during a tap restyles the whole page.
 */
export function themedStyles(build) {
  const [light, dark] = [LIGHT, DARK].map((colors) => StyleSheet.create(build(colors)));
  return function useStyles() {
    return useColors() === DARK ? dark : light;
  };
}

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row", alignItems: "center", gap: 10 },
  wrap: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  stack: { gap: 12 },
  tight: { gap: 6 },
  // Shares a wrapping row, and takes a line of its own when the text is large.
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 104 },
  grow: { flexGrow: 1, flexShrink: 1 },
  page: { padding: GUTTER, paddingBottom: 28 },
});
