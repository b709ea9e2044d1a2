import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

// The headless shell comes first, since it opens a page for a fraction of the work.
const NAMES = [
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
  "google-chrome-stable",
];
const APPS = [
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe",
];

export function findBrowser() {
  const folders = (process.env.PATH ?? "").split(delimiter);
  const onPath = NAMES.flatMap((name) => folders.map((folder) => join(folder, name)));
  return [process.env.CHROME_PATH, ...onPath, ...APPS].find((path) => path && existsSync(path));
}

export const launchOptions = (...flags) => ({
  executablePath: findBrowser(),
  args: ["--disable-gpu", "--disable-quic", ...flags],
});
