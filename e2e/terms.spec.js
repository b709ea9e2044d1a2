import { nights } from "./support/driver.js";
import { expect, test } from "./support/test.js";

test("terms: a waiting raise outlives another change, and a past raise says what it reprices", async ({
  app,
}) => {
  await app.open("2027-06-20T12:00");
  await app.seed({
    shop: { terms: { withholding: { method: "A", rateBp: 0 } } },
    shifts: [...nights("2027-05", [3]), ...nights("2027-06", [3])],
    payslips: [{ id: "p", periodStart: "2027-05-01", periodEnd: "2027-05-31", actualPaid: 17_500 }],
  });
  async function raise(rate, scope) {
    await app.editRule("Hourly rate", { "Hourly rate": rate });
    await app.tap("Save");
    await app.dialog.row(scope).click();
  }
  await app.openShop();
  await raise(4000, "From the next period");
  await app.openShop();
  await expect(app.text("Already entered, from 1 Jul 2027")).toContainText("¥4,000 an hour");
  await raise(3500, "From another period");
  await app.dialog.tap("Start with this period");
  await expect(app.dialog.text("¥15,000 → ¥17,500")).toContainText("still holds");
  await app.dialog.tap("Change the terms");

  await app.row("Terms history").click();
  await expect(app.row("From 1 Jul 2027")).toContainText("¥3,500 an hour → ¥4,000 an hour");
  await app.back();
  await app.tab("Pay");
  await app.expectRows({ Gross: 17_500 });
  await app.tap("Previous period");
  await expect(app.text("Matches to the yen")).toBeVisible();
});

test("terms: an amount typed under the wrong period type moves to the day that she picks", async ({
  app,
}) => {
  await app.open("2027-06-02T12:00");
  await app.seed({
    shifts: nights("2027-05", [30]),
    payslips: [{ id: "p", periodStart: "2027-05-01", periodEnd: "2027-05-31", actualPaid: 13_469 }],
  });
  await app.openShop();
  await app.editRule("Pay period", {}, () => app.choose("Daily"));
  await app.tap("Save");
  await app.dialog.row("Correct a mistake").click();
  await expect(app.dialog.row("Move it to")).toHaveText("Move it to Mon 31 May 2027");
  await app.dialog.tap("Previous period");
  await app.dialog.row("Move it to Sun 30 May 2027").click();

  await app.tab("Pay");
  await app.tap("Past periods");
  await app.row("Sun 30 May 2027").click();
  await expect(app.text("Matches to the yen")).toBeVisible();
});

test("terms: a raise past a slide tier is saved only once the tier follows", async ({ app }) => {
  await app.open("2027-06-10T12:00");
  const visits = [{ id: "visit", sales: 150_000 }];
  await app.seed({
    shop: { paySystem: "slide", terms: { time: { tiers: [{ min: 100_000, rate: 3500 }] } } },
    shifts: nights("2027-06", [1]).map((night) => ({ ...night, visits })),
  });
  await app.openShop();
  await app.editRule("Hourly rate", { "Hourly rate": 4000 });
  await app.tap("Save");
  await expect(app.text("Open the rules marked in red")).toBeVisible();
  await expect(app.text("A tier pays less than the rate before it")).toBeVisible();

  await app.openRule("Slide");
  await app.fill({ Rate: 450 });
  await app.tap("Done");
  await expect(app.field("Rate")).toHaveAttribute("aria-invalid", "true");
  await app.finishRule({ Rate: 4500 });
  await app.tap("Save");
  await app.dialog.row("From this period").click();
  await app.tab("Pay");
  await app.expectRows({ Gross: 22_500 });
});
