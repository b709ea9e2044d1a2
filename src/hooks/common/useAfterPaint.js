import { startTransition, useEffect, useState } from "react";

/**
 * `value`, once the frame that answers her tap has been painted; null at first. What is drawn from
 * it is drawn in slices, between which her next tap gets through.
 */
export default function useAfterPaint(value) {
  const [later, setLater] = useState(null);
  useEffect(() => {
    let timer;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => startTransition(() => setLater(value)));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [value]);
  return later;
}
