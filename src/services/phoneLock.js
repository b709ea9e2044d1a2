import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import { Platform } from "react-native";

// The phone has nothing left to ask her for. Every other error leaves her free to try again.
const CANNOT_ASK = ["not_enrolled", "passcode_not_set", "not_available"];

/** The phone's own face, fingerprint or passcode check. */
export const phoneLock = {
  isSupported: Platform.OS !== "web",

  /** "passed", "refused", or "unavailable" on a phone that has no screen lock. */
  async ask(words) {
    const level = await getEnrolledLevelAsync().catch(() => SecurityLevel.NONE);
    if (level === SecurityLevel.NONE) return "unavailable";
    const { success, error } = await authenticateAsync(words);
    if (success) return "passed";
    return CANNOT_ASK.includes(error) ? "unavailable" : "refused";
  },
};
