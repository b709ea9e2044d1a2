import { expect, test } from "./support/test.js";

// The spec's acceptance checks that set up a shop.

test("acceptance 1: an empty app asks for a shop, and a name and a rate lead to Today", async ({
  app,
  page,
}) => {
  await app.open();
  await expect(app.title("Set up your shop")).toBeVisible();
  await expect(page.getByRole("tab")).toHaveCount(0);
  await app.fill({ "Shop name": "Club Ran", "Hourly rate": "３，０００円" });
  await expect(app.text("Gross ¥15,000")).toBeVisible();
  await app.save();
  await expect(app.title("Today")).toBeVisible();

  await page.reload();
  await expect(app.group("Today's estimate")).toContainText("Club Ran");
});

test("acceptance 4: sales of 350,000 reach the slide rate of 4,000", async ({ app }) => {
  await app.open();
  await app.choosePaySystem("slide", {}, () =>
    app.fillRows("slideTier", [
      { "From sales of": "30万", Rate: 4000 },
      { "From sales of": 0, Rate: 3000 },
    ]),
  );
  await app.setUpShop("");
  await app.tab("Pay");
  await app.addShift("2027-06-03", "20:00", "01:00");

  await app.tab("Today");
  await app.addVisit({ Sales: "100,000" });
  await expect(app.group("Next tier")).toContainText("¥200,000 to go for a rate of ¥4,000");
  await expect(app.group("Next tier")).toContainText("adds ¥5,000");
  await app.addVisit({ Sales: "250,000" });
  await app.tab("Pay");
  await app.expectRows({ "Slide rate reached": 4000, "Hourly pay": 20_000 });
});

test("acceptance 5: 40% of the sales above 100,000 is a commission of 20,000", async ({ app }) => {
  await app.open();
  await app.choosePaySystem("overThreshold", {
    "Sales threshold": 100_000,
    "Your share": 40,
    "Hourly rate": 3000,
  });
  await app.setUpShop();
  await app.addVisit({ Sales: 150_000 });
  await app.tab("Pay");
  await app.expectRows({ Commission: 20_000 });
});

test("acceptance 9: a free user adding a second shop sees the upgrade sheet, and no shop", async ({
  app,
}) => {
  await app.open();
  await app.setUpShop();
  await app.tab("Settings");
  await app.row("Add shop").click();
  await expect(app.dialog.text("No store is connected, and nothing is charged.")).toBeVisible();
  await app.dialog.tap("Restore");
  await expect(app.dialog.text("No purchase was restored.")).toBeVisible();
  await app.dialog.tap("Close");
  await expect(app.page.getByRole("dialog")).toHaveCount(0);
  await expect(app.text("Pay, backs, deductions and period")).toHaveCount(1);

  await app.row("Year export").click();
  await expect(app.dialog.button("Buy")).toBeVisible();
});
