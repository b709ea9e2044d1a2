import { workingLife } from "../test/history.js";
import { expect, test } from "./support/test.js";

// What the common parts promise on every screen.

// A second tap may land while something is still sliding in.
test.use({ contextOptions: { reducedMotion: "no-preference" } });

test.beforeEach(({ app }) => app.open("2027-06-03T20:00"));

const aMonth = () => workingLife({ lastDate: "2027-06-02", shiftCount: 40, customerCount: 8 });
const TABS = ["Today", "Pay", "Customers", "Settings"];

/** Taps `control`, and the same spot again as soon as `opened` is on the page. */
async function doubleTap(control, opened) {
  const page = control.page();
  await control.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await control.boundingBox();
  const spot = [x + width * 0.6, y + height / 2];
  // However slow this machine is, the two taps are 0 ms apart by the app's clock.
  await page.evaluate(() => {
    const [stopped, later] = [performance.now(), setTimeout];
    performance.now = () => stopped;
    const held = [];
    window.setTimeout = (work, ms) => (ms > 300 ? held.push(work) : later(work, ms));
    window.resume = () => {
      delete performance.now;
      window.setTimeout = later;
      held.forEach((work) => work());
    };
  });
  await page.mouse.click(...spot);
  await opened();
  await page.mouse.click(...spot);
  await page.evaluate(() => window.resume());
}

test("the second tap of a double tap does nothing to what the first opened", async ({
  app,
  page,
}) => {
  await app.seed({});
  // Save lies where Add visit was, and a tab where Save was.
  await doubleTap(app.button("Add visit"), () => app.field("Sales").waitFor());
  await app.fill({ Sales: 30_000 });
  await doubleTap(app.button("Save"), () => app.title("Today").waitFor());
  await expect(page.getByRole("tab", { name: "Today" })).toHaveAttribute("aria-selected", "true");

  await app.setTime("2027-06-03T23:00");
  await doubleTap(app.button("Clock out"), () => app.button("Save").waitFor());
  await app.save();

  await app.tab("Settings");
  await doubleTap(app.row("Add shop"), () => expect(app.dialog.button("Buy")).toBeInViewport());
  await app.dialog.tap("Buy");
  // Buying goes on to what she was doing.
  await expect(app.button("Save")).toBeVisible();
});

test("a count is typed or stepped, and quick taps on one control all count", async ({ app }) => {
  await app.seed({});
  await app.tap("Add visit");
  await app.button("Drinks: one more").click({ clickCount: 3 });
  await expect(app.field("Drinks")).toHaveValue("3");
  await app.fill({ Drinks: "１２" });
  await app.tap("Drinks: one less");
  await expect(app.field("Drinks")).toHaveValue("11");
  await app.fill({ Drinks: "a few" });
  await app.tap("Save");
  await expect(app.field("Drinks")).toHaveAttribute("aria-invalid", "true");
  await expect(app.field("Drinks")).toHaveValue("a few");
});

test("one tap hides amounts and names on every tab, also after a restart", async ({
  app,
  page,
}) => {
  await app.seed(aMonth());
  await app.tab("Customers");
  const names = app.text(/高橋|鈴木|渡辺|中村|佐藤/);
  await expect(names.first()).toBeVisible();
  await app.tab("Today");
  await app.tap("Hide amounts and names");
  await expect(app.text("¥••••").first()).toBeVisible();
  await page.reload();
  for (const tab of TABS) {
    await app.tab(tab);
    await expect(app.title(tab)).toBeVisible();
    await expect(app.text(/¥\d/)).toHaveCount(0);
    await expect(names).toHaveCount(0);
  }
  await app.tab("Today");
  await app.tap("Show amounts and names");
  await expect(app.text("••••")).toHaveCount(0);
});

test("while hidden, a question keeps its amounts back until she asks for them", async ({ app }) => {
  const charge = { id: "e", date: "2027-05-03", kind: "charge", label: "田中さん", yen: 80_000 };
  await app.seed({ entries: [charge] });
  await app.tap("Hide amounts and names");
  await app.tap("Add visit");
  await app.fill({ Customer: "新井社長", Sales: 1 });
  await expect(app.text("will be added")).not.toContainText("新井");
  await app.back();
  await app.dialog.tap("Discard changes");

  await app.tab("Pay");
  await app.openNight(charge.date);
  await app.tap("Delete");
  await expect(app.dialog.text("¥••••")).not.toContainText("田中");
  await app.dialog.tap("Show amounts and names");
  await expect(app.dialog.text("¥80,000")).toBeVisible();
});

test("a change of language rewords every tab, and the tabs keep their place", async ({
  app,
  page,
}) => {
  await app.seed(aMonth());
  await app.tab("Pay");
  await app.tap("Previous period");
  await expect(app.text("30 Apr 2027")).toBeVisible();
  await app.tab("Customers");
  await app.fill({ [app.t("customers.search")]: "a" });
  await app.tab("Settings");
  await app.choose("日本語");
  await expect(page.getByRole("radio", { name: "日本語" })).toBeInViewport();
  const allText = () => page.locator("#root").textContent();
  await expect.poll(allText).toContain("2027年4月");
  const changed = await allText();
  expect(changed).not.toMatch(/Apr|May|Jun|days?\b|\d h\b|Gross/);
  await page.getByRole("tab").nth(2).click();
  await expect(page.getByRole("searchbox")).toHaveValue("a");
});
