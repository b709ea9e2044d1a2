import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { BASE_URL, PHONE, PORT } from "./e2e/support/browser.js";
import { launchOptions } from "./scripts/find-browser.js";

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  workers: Math.min(4, availableParallelism()),
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    ...PHONE,
    actionTimeout: 15_000,
    // With no GPU, slides and springs take a fifth of a test's time.
    contextOptions: { reducedMotion: "reduce" },
    // A test's page is gone before V8's top compiler would repay its work.
    launchOptions: launchOptions("--js-flags=--max-opt=2 --min-semi-space-size=32"),
    screenshot: "only-on-failure",
  },
  webServer: {
    command: "node server/index.js",
    url: BASE_URL,
    env: { PORT, HOST: "", POLISH_MODEL_URL: "" },
  },
});
