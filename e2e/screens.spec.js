import { workingLife } from "../test/history.js";
import { nights } from "./support/driver.js";
import { expect, test } from "./support/test.js";

// Screens stay drawn while they are covered, so each must follow what is written elsewhere.

test.beforeEach(({ app }) => app.open("2027-06-03T20:00"));

const oneNight = { shifts: nights("2027-06", [1]) };

test("a tab shows a write at once, however soon she opens it", async ({ app, page }) => {
  await app.seed(oneNight);
  await app.tab("Pay");
  await app.expectRows({ Gross: 15_000 });
  await app.tab("Today");
  await app.tap("Clock in");
  await expect(app.button("Clock out")).toBeEnabled();
  await app.setTime("2027-06-03T22:00");
  await app.tap("Clock out");
  await expect(app.title(app.t("today.clockedOut"))).toBeVisible();
  await app.back();
  await app.tab("Pay");
  await app.expectRows({ Gross: 21_000 });

  await app.tab("Today");
  await app.tap("Add visit");
  await app.fill({ Customer: "Tanaka" });
  // She never pauses, so only opening the tab can bring it up to date.
  await page.evaluate(() => {
    const real = setTimeout;
    window.setTimeout = (work, ms) => real(work, ms >= 200 ? 60_000 : ms);
  });
  await app.save();
  await app.tab("Customers");
  await expect(page.getByRole("button", { name: "Tanaka" })).toBeVisible();
});

test("a write two screens above Pay reaches it", async ({ app }) => {
  await app.seed(oneNight);
  await app.tab("Pay");
  await app.row("Hourly pay").click();
  await app.row("Tue 1 Jun").click();
  await app.fill({ Break: 60 });
  await app.save();
  await app.back();
  await app.expectRows({ Gross: 12_000 });
});

test("a screen never shows its figures from before a save", async ({ app, page }) => {
  await app.seed(oneNight);
  await app.tab("Pay");
  await app.tap("Past periods");
  await expect(app.text("Due on pay day ¥13,469")).toBeVisible();
  await app.back();
  await app.tap("Advance, fine…");
  await app.choose("Fine");
  await app.fill({ Amount: 1000 });
  await page.evaluate(() => {
    window.staleFrames = 0;
    (function look() {
      if (document.body.innerText.includes("¥13,469")) window.staleFrames++;
      requestAnimationFrame(look);
    })();
  });
  await app.save();
  await app.tap("Past periods");
  await expect(app.text("Due on pay day ¥12,469")).toBeVisible();
  expect(await page.evaluate(() => window.staleFrames)).toBe(0);
});

test("Pay asks her to check the period when she opens it after the closing day", async ({
  app,
  page,
}) => {
  await app.seed(oneNight);
  await app.tab("Pay");
  await app.expectRows({ Gross: 15_000 });
  await expect(app.button("Skip this period")).toHaveCount(0);
  await app.tab("Settings");
  // The app stays in front throughout.
  await page.evaluate(() => (localStorage.clockOffset = +localStorage.clockOffset + 30 * 864e5));
  await app.tab("Pay");
  await expect(app.button("Skip this period")).toBeVisible();
  await app.tap("Next period");
  await expect(app.text("Nothing logged in this period")).toBeVisible();
});

test("the Tab key stays on the screen that she sees", async ({ app, page }) => {
  await app.seed(oneNight);
  for (const open of [() => app.tab("Pay"), () => app.tab("Today"), () => app.tap("Add visit")]) {
    await open();
    for (let presses = 0; presses < 30; presses++) {
      await page.keyboard.press("Tab");
      await expect(page.locator('[aria-hidden="true"] :focus')).toHaveCount(0);
    }
  }
});

test("the customer list draws only a screenful while another screen covers it", async ({
  app,
  page,
}) => {
  await app.seed(workingLife({ lastDate: "2027-06-02", shiftCount: 1, customerCount: 300 }));
  await app.tab("Customers");
  await app.tap("Add customer");
  await app.fill({ "Name or nickname": "Tanaka" });
  await app.save();
  const rows = page.getByRole("button", { name: /No visits yet|Last seen|days?$|today$/ });
  await expect(rows.first()).toBeVisible();
  expect(await rows.count()).toBeLessThan(25);
});

test.describe("in full motion", () => {
  test.use({ contextOptions: { reducedMotion: "no-preference" } });

  test("a sheet can be closed by its backdrop, and one that is sliding away doesn't close the next", async ({
    app,
    page,
  }) => {
    await app.seed(oneNight);
    await app.tab("Settings");
    const sheet = page.getByRole("dialog");
    await app.row("Add shop").click();
    await expect(app.dialog.button("Buy")).toBeInViewport({ ratio: 1 });
    await app.dialog.tap("Close");
    await app.row("Add shop").dispatchEvent("click");
    await page.waitForTimeout(1500);
    await expect(app.dialog.button("Buy")).toBeInViewport({ ratio: 1 });

    await page.mouse.click(195, 100);
    await expect(sheet).toHaveCount(0);
    await app.row("Add shop").click();
    await expect(app.dialog.button("Buy")).toBeInViewport({ ratio: 1 });
  });

  test("a sheet that is closed before it has slid up doesn't stay behind", async ({
    app,
    page,
  }) => {
    await app.setUpShop();
    await app.tab("Settings");
    await app.row("Add shop").evaluate(
      (row) =>
        new Promise((resolve) => {
          new MutationObserver((_, observer) => {
            const close = document.querySelector("[role=dialog] [aria-label=Close]");
            if (!close) return;
            observer.disconnect();
            resolve(close.click());
          }).observe(document, { subtree: true, childList: true });
          row.click();
        }),
    );
    await expect(page.getByRole("dialog")).toHaveCount(0);
    await app.row("Add shop").click();
    await expect(app.dialog.button("Buy")).toBeInViewport({ ratio: 1 });
  });
});
