import {
  allowScreenCaptureAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

const FULL_BLUR = 1;

/** Keeps the app out of the app switcher's picture. A browser has no such thing. */
export const screenGuard = {
  /** iOS blurs the picture alone. Android has one flag for the picture and for screenshots. */
  blocksScreenshots: () => Platform.OS === "android",

  async raise() {
    if (Platform.OS === "ios") await enableAppSwitcherProtectionAsync(FULL_BLUR);
    if (Platform.OS === "android") await preventScreenCaptureAsync();
  },

  async lower() {
    if (Platform.OS === "android") await allowScreenCaptureAsync();
  },
};
