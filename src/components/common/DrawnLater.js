import useAfterPaint from "../../hooks/common/useAfterPaint";

/** What she needn't see first, such as the cards below the fold: drawn after the rest. */
export default function DrawnLater({ children }) {
  return useAfterPaint(true) && children;
}
