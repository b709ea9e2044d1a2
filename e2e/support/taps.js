/** Counts what her finger does from now on: each press, and each field that she goes into to type. */
export async function countTaps(page) {
  await page.evaluate(() => {
    window.taps = 0;
    window.addEventListener("pointerdown", () => window.taps++, true);
  });
  return {
    total: () => page.evaluate(() => window.taps),
    async type(field, text) {
      await field.click();
      // A count selects its text a task after focus, which would swallow a digit typed before then.
      await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
      await page.keyboard.press("ControlOrMeta+A");
      await page.keyboard.type(String(text));
    },
  };
}
