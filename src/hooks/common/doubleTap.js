import { createSignal } from "../../services/signal";

// Android's limit for a double tap is 300 ms from one lift to the next touch.
const DOUBLE_TAP_MS = 350;

const shields = createSignal();
let lastTap = null;

/** Remembers where `control` was tapped. A key or a screen reader presses with no place. */
export function noteTap(control, { pageX: x, pageY: y } = {}) {
  lastTap = x || y ? { control, x, y, until: performance.now() + DOUBLE_TAP_MS } : null;
}

/** Says that something else now lies under her finger, so the second half of a double tap is void. */
export function voidSecondTap() {
  if (lastTap && performance.now() < lastTap.until) shields.announce(lastTap);
}

export const noteGone = (control) => lastTap?.control === control && voidSecondTap();

export const onSecondTapVoided = shields.subscribe;
