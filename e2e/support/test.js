import { test as base, expect } from "@playwright/test";
import { drive } from "./driver.js";

export { expect };

export const test = base.extend({
  /** The app on a fresh phone. An unexpected error fails the test, unless the test takes it. */
  app: async ({ page, locale }, use) => {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("console", (message) => {
      if (message.text().startsWith("Unexpected error")) errors.push(message.text());
    });
    const takeErrors = () => errors.splice(0);
    await use(Object.assign(drive(page, locale.slice(0, 2)), { takeErrors }));
    expect(errors).toEqual([]);
  },
});
