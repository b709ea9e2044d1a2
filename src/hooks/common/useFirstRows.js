import useAfterPaint from "./useAfterPaint";

/** The `count` rows that she can see at first, and all of `rows` once those have been painted. */
export default function useFirstRows(rows, count) {
  return useAfterPaint(true) ? rows : rows.slice(0, count);
}
