import { minutesBetween } from "../calendar/index.js";

const MINUTES_APART_ON_SHIFT = 60;
const MINUTES_TO_RETRY_ON_SHIFT = 5;
const MINUTES_TO_REMINDER = 30 * 24 * 60;

/** How long a backup must wait after the last try. Only a shift holds one back. */
export function minutesToWait({ triedAt, failure }, isClockedIn, now) {
  if (!isClockedIn || !triedAt) return 0;
  const apart = failure ? MINUTES_TO_RETRY_ON_SHIFT : MINUTES_APART_ON_SHIFT;
  const passed = minutesBetween(triedAt, now);
  // A try in the future was made under a wrong clock, and must not hold backups off until then.
  return passed < 0 ? 0 : Math.max(0, apart - passed);
}

/**
 * Whether to offer a backup file: once, after 30 days in which she logged something and no backup
 * left the phone. `left` is the last that did, and `since` is when her records began.
 */
export function needsReminder({ left, reminded }, { since, revision }, now) {
  if (reminded || since === null || left?.revision === revision) return false;
  return Math.abs(minutesBetween(left?.at ?? since, now)) >= MINUTES_TO_REMINDER;
}
