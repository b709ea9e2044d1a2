import { test as base, expect } from "@playwright/test";
import { drive } from "./driver.js";

export { expect };

export const test = base.extend({
  /** The app on a fresh phone. An uncaught error fails the test. */
  app: async ({ page, locale }, use) => {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    await use(drive(page, locale.slice(0, 2)));
    expect(errors).toEqual([]);
  },
});
