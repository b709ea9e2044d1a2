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
