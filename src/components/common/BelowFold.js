import useAfterPaint from "../../hooks/common/useAfterPaint";

/** What she must scroll to see, drawn after the rest of its screen. */
export default function BelowFold({ children }) {
  return useAfterPaint(true) && children;
}
