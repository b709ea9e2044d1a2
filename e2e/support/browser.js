import { chromium } from "@playwright/test";
import { launchOptions } from "../../scripts/find-browser.js";

// Not the port of `npm start`, so that both can run at once.
export const PORT = process.env.TEST_PORT ?? "8418";
export const BASE_URL = `http://127.0.0.1:${PORT}`;

export const PHONE = {
  baseURL: BASE_URL,
  viewport: { width: 390, height: 844 },
  locale: "en-GB",
  timezoneId: "Asia/Tokyo",
  permissions: ["clipboard-read", "clipboard-write"],
};

/** A browser whose storage is on disk in `folder`, as hers is, and so outlives it. */
export const openProfile = (folder, options) =>
  chromium.launchPersistentContext(folder, { ...PHONE, ...launchOptions(), ...options });
