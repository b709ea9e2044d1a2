import { nights, upTo } from "./support/driver.js";
import { expect, test } from "./support/test.js";

// Four nights of 5 hours at 3,000, each with one main designation at 2,000: a gross of 68,000.
const recordsUnder = (withholding) => ({
  shop: { terms: { backs: [{ id: "main", yen: 2000 }], withholding } },
  customers: [{ id: "c", name: "Tanaka", memo: "stingy" }],
  shifts: nights("2027-06", upTo(4)).map((shift) => ({
    ...shift,
    end: shift.end.replace("01:00", "01:10"),
    visits: [{ id: shift.id, customerId: "c", designation: "main", sales: 30_000, note: "secret" }],
  })),
});

async function openPay(app, withholding = { method: "A", rateBp: 1000 }) {
  await app.open("2027-06-20T12:00");
  await app.seed(recordsUnder(withholding));
  await app.tab("Pay");
}

test("difference: a missing back", async ({ app }) => {
  await openPay(app);
  await app.fill({ "Actual paid amount": 61_200 - 3600 });
  await expect(
    app.text("2 × Main designation not counted would explain exactly ¥3,600."),
  ).toBeVisible();
});

test("difference: a wrong tax method is put right in one tap", async ({ app }) => {
  await openPay(app, { method: "A", rateBp: 1021 });
  await app.fill({ "Actual paid amount": 61_200 });
  await app.tap("Set my shop to a flat 10% tax");
  await expect(app.text("Matches to the yen")).toBeVisible();
  await app.expectRows({ Withholding: -6800 });
});

test("difference: line by line", async ({ app }) => {
  await openPay(app);
  await app.fill({ "Actual paid amount": 55_000 });
  await expect(app.text("No usual cause fits")).toBeVisible();
  await app.tap("Line by line");
  const left = app.group("Still unexplained");
  await expect(left).toContainText("−¥6,200");

  await app.fill({
    "Hours on the payslip": "19時間",
    "Rate on the payslip": 3000,
    "Tax withheld on the payslip": 6500,
  });
  await expect(app.group("Hours")).toContainText("Payslip −1 h");
  await expect(app.group("Rate")).toContainText("Matches");
  await expect(app.text("¥6,500 more than method C")).toBeVisible();
  await expect(left).toContainText("−¥3,500");
  await app.tap("Add a line");
  await app.within("Payslip line 1").fill({ Name: "Cards", Amount: 3500 });
  await expect(left).toHaveText("Still unexplained¥0");
  await app.save();

  await app.tap("Line by line");
  await expect(app.field("Hours on the payslip")).toHaveValue("19:00");
  await expect(left).toHaveText("Still unexplained¥0");
});

test("difference: the shared statement holds no customer's name, and marks late records", async ({
  app,
}) => {
  await openPay(app);
  await app.addShift("2027-06-10", "20:00", "21:00");
  await app.fill({ "Actual paid amount": 60_000 });
  await app.tap("Show the shop");
  await app.tap("Copy");
  await expect(app.text("Copied")).toBeVisible();

  const text = await app.clipboard();
  expect(text).toContain("Hourly pay: ¥63,000 (21 h × ¥3,000)");
  expect(text).toContain("−¥3,900: paid less than calculated");
  expect(text).toContain(
    "Tue 1 Jun\n  20:00 – 01:10 next day · Main designation ×1 · Sales ¥30,000\n",
  );
  expect(text).toContain("Thu 10 Jun\n  20:00 – 21:00 (entered later)");
  expect(text).not.toMatch(/Tanaka|stingy|secret/);
});

test("difference: a line shows its arithmetic and opens the records behind it", async ({ app }) => {
  await openPay(app);
  await app.row("Hourly pay").click();
  await expect(app.group("Hourly pay")).toContainText("20 h × ¥3,000");
  await expect(app.text("40 min, worth ¥2,000")).toBeVisible();
  await app.row("Wed 2 Jun").click();
  await app.fill({ End: "01:15" });
  await app.save();
  await expect(app.group("Hourly pay")).toContainText("¥60,750");
  await app.back();

  await app.row("Main designation").click();
  await app.row("Tanaka").first().click();
  await app.tap("Delete");
  await app.dialog.tap("Delete");
  await expect(app.row("Tanaka")).toHaveCount(3);
});

test("difference: a mistyped amount says why, and the last good one stays on record", async ({
  app,
  page,
}) => {
  await openPay(app);
  await app.fill({ "Actual paid amount": 61_200 });
  await app.tab("Today");
  await app.tab("Pay");
  await expect(app.field("Actual paid amount")).toHaveValue("61,200");
  await app.field("Actual paid amount").clear();
  await app.field("Actual paid amount").pressSequentially("61,20");
  await expect(app.text("A comma is in the wrong place")).toBeVisible();
  await app.tab("Today");
  await app.tab("Pay");
  await expect(app.field("Actual paid amount")).toHaveValue("61,200");
  await page.reload();
  await app.tab("Pay");
  await expect(app.field("Actual paid amount")).toHaveValue("61,200");
});
