import { useDeferredValue } from "react";

/** The lower part of a long screen, drawn after her tap has been answered. */
export default function BelowTheFold({ children }) {
  return useDeferredValue(true, false) && children;
}
