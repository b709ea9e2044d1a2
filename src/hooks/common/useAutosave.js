import { useRef } from "react";

/**
 * `save(field, value)` for each keystroke. It writes at once, and of the values typed meanwhile
 * only each field's last, so the record is never more than one write behind her.
 */
export default function useAutosave(write) {
  const queue = useRef({ waiting: new Map(), isWriting: false });

  return async (field, value) => {
    const state = queue.current;
    state.waiting.set(field, value);
    if (state.isWriting) return;
    state.isWriting = true;
    for (const [key, latest] of state.waiting) {
      state.waiting.delete(key);
      await write(latest);
    }
    state.isWriting = false;
  };
}
