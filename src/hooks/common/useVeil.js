import { createContext, useContext } from "react";

export const MASK = "••••";
export const VeilContext = createContext(false);

/** Whether she has hidden amounts and names. */
export const useIsVeiled = () => useContext(VeilContext);

/** `veil(text)` is a mask while she hides things. `Txt` masks amounts with a yen sign by itself. */
export default function useVeil() {
  const isVeiled = useIsVeiled();
  return (text) => (isVeiled && text ? MASK : text);
}
