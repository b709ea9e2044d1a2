import { nights, upTo } from "./support/driver.js";
import { expect, test } from "./support/test.js";

// A night is 5 hours at 3,000 with no tax, and each month is paid on the 10th of the next.
const SHOP = {
  payDays: [{ closingDay: 31, kind: "date", monthsLater: 1, day: 10 }],
  terms: { withholding: { method: "A", rateBp: 0 } },
};
const MAY = "1 May – 31 May 2027";
const JUNE = "1 Jun – 30 Jun 2027";
const JULY = "1 Jul – 31 Jul 2027";

const fourNightsIn = (...months) => months.flatMap((month) => nights(month, upTo(4)));
const heading = (app, name) => app.page.getByRole("heading", { name, exact: true });

async function start(app, time, records) {
  await app.open(time);
  await app.seed({ shop: SHOP, ...records });
}

test("acceptance 6: ten nights of a half month show all three estimates", async ({ app }) => {
  await app.open("2027-06-11T12:00");
  await app.editRule("Pay period", {}, () => app.choose("Twice monthly"));
  await app.setUpShop(4000);
  await app.tab("Pay");
  // Two taps a night: the day and her usual times are already filled in.
  for (let night = 0; night < 10; night++) {
    await app.tap("Add shift");
    await app.save();
  }
  await app.expectRows({ Gross: 200_000 });
  await expect(app.group("Method A")).toContainText("¥20,420Your shop");
  await expect(app.group("Method B")).toContainText("¥15,315");
  await expect(app.group("Method C")).toContainText("¥12,762");
  await expect(app.text("Tax figures are only estimates")).toBeVisible();
});

test("acceptance 7: being paid less shows the difference in red, with words", async ({
  app,
  page,
}) => {
  await app.open();
  await app.setUpShop();
  await app.tab("Pay");
  await app.addShift("2027-06-01", "20:00", "01:00");
  await app.fill({ "Actual paid amount": "12,000" });
  await expect(app.text("−¥1,469: paid less than calculated")).toHaveCSS(
    "color",
    "rgb(185, 28, 28)",
  );
  await expect(app.group("Possible causes")).toBeVisible();

  await page.reload();
  await app.tab("Pay");
  await expect(app.field("Actual paid amount")).toHaveValue("12,000");
  await app.tap("Past periods");
  await expect(app.row("1 Jun – 30 Jun 2027")).toContainText("Short −¥1,469");
});

test("pay day: from opening the app to a verdict in 2 taps and the amount", async ({
  app,
  page,
}) => {
  await start(app, "2027-07-09T18:00", { shifts: fourNightsIn("2027-06", "2027-07") });
  await expect(app.row("Pay day is tomorrow")).toContainText("¥60,000");
  await app.tab("Pay");
  await expect(heading(app, JULY)).toBeVisible();

  await app.setTime("2027-07-10T18:00");
  await page.reload();
  await expect(app.row("Today is pay day")).toContainText(JUNE);
  await app.tab("Pay");
  await app.field("Actual paid amount").click();
  await page.keyboard.type("60000");
  await expect(app.text("Matches to the yen")).toBeVisible();
  await expect(heading(app, JUNE)).toBeVisible();
  await expect(app.button("Paid on Sat 10 Jul")).toBeVisible();

  // Left open until the next pay day, Pay moves on by itself. A skipped period lets go of it.
  await app.setTime("2027-08-10T18:00");
  await expect(heading(app, JULY)).toBeVisible();
  await app.tap("Skip this period");
  await expect(heading(app, "1 Aug – 31 Aug 2027")).toBeVisible();
});

test("pay day: a shortfall is repaid in two parts and settled", async ({ app }) => {
  await start(app, "2027-06-10T18:00", {
    shifts: [...fourNightsIn("2027-05"), ...nights("2027-06", [1])],
  });
  await app.tab("Pay");
  await app.fill({ "Actual paid amount": 53_000 });
  await expect(app.text("−¥7,000: paid less than calculated")).toBeVisible();
  await expect(app.button("Where to ask")).toBeVisible();

  await app.setTime("2027-06-15T18:00");
  await expect(heading(app, JUNE)).toBeVisible();
  await app.tap("Previous period");
  await app.tap("Add a payment");
  await app.dialog.fill({ Amount: 3000 });
  await app.save();
  await expect(app.group("Payments")).toContainText("Tue 15 Jun 2027¥3,000");
  await expect(app.text("−¥4,000: paid less than calculated")).toBeVisible();

  await app.setTime("2027-07-10T18:00");
  await expect(heading(app, JUNE)).toBeVisible();
  await app.fill({ "Actual paid amount": 19_000 });
  await expect(app.text(`The extra ¥4,000 is what ${MAY} was short.`)).toBeVisible();
  await app.tap(`Settle ${MAY}`);
  await expect(app.text("Matches to the yen")).toBeVisible();

  // Retyping the amount undoes nothing.
  await app.field("Actual paid amount").clear();
  await expect(app.text("Matches to the yen")).toHaveCount(0);
  await app.field("Actual paid amount").pressSequentially("19000");
  await expect(app.text("Matches to the yen")).toBeVisible();

  await app.tap("Past periods");
  await expect(app.group("Still owed")).toContainText("¥0");
  await expect(app.row(MAY)).toContainText("Settled");
  await expect(app.row(JUNE)).toContainText("Matched");
});

test("pay day: an unpaid month stays owed into the next year, until it is made up or let go", async ({
  app,
}) => {
  const november = "1 Nov – 30 Nov 2027";
  await start(app, "2028-02-10T18:00", {
    shifts: fourNightsIn("2027-11", "2028-01"),
    payslips: [{ id: "p", periodStart: "2027-11-01", periodEnd: "2027-11-30", actualPaid: 0 }],
  });
  await app.tab("Pay");
  await app.fill({ "Actual paid amount": 110_000 });
  await app.tap("Put part towards an earlier period");
  await app.dialog.fill({ Amount: 60_001 });
  await app.tap("Save");
  await expect(app.text("That is more than this period is still owed.")).toBeVisible();
  await app.dialog.fill({ Amount: "５万" });
  await app.save();
  await expect(app.text("Matches to the yen")).toBeVisible();
  await app.tap(`Take back ¥50,000 from ${november}`);
  await expect(app.text("+¥50,000: paid more than calculated")).toBeVisible();

  await app.tap("Past periods");
  await expect(app.group("Still owed")).toContainText("¥60,000");
  await app.row(november).click();
  await expect(app.text("−¥60,000: nothing has been paid")).toBeVisible();
  await expect(app.group("Possible causes")).toHaveCount(0);
  await app.tap("Accept this difference");
  await expect(app.text("Settled: you accepted a difference of −¥60,000")).toBeVisible();
});

test("pay day: an amount typed into a running period asks which she means", async ({ app }) => {
  await start(app, "2027-07-08T18:00", { shifts: fourNightsIn("2027-06", "2027-07") });
  await app.tab("Pay");
  await app.fill({ "Actual paid amount": 70_000 });
  await app.tap("An advance");
  await expect(app.field("Actual paid amount")).toHaveValue("");
  await expect(app.text("¥10,000 more than the pay. That comes off the next period")).toBeVisible();

  await app.fill({ "Actual paid amount": 60_000 });
  await expect(app.text("This period runs until Sat 31 Jul")).toBeVisible();
  await expect(app.text("than calculated")).toHaveCount(0);
  await app.tap(`Pay for ${JUNE}`);
  await expect(heading(app, JUNE)).toBeVisible();
  await expect(app.text("Matches to the yen")).toBeVisible();
});

test("pay day: nothing is said of the shop's tax before a payslip, and a gross is noticed", async ({
  app,
}) => {
  await start(app, "2027-07-03T18:00", { shop: {}, shifts: fourNightsIn("2027-06") });
  await app.tab("Pay");
  await expect(app.group("Method C")).toBeVisible();
  await expect(app.text("more than method C")).toHaveCount(0);
  await app.fill({ "Actual paid amount": 60_000 });
  await expect(app.text("That is your gross, before deductions.")).toBeVisible();
});

test("pay day: once Line by line is saved, Pay leads with what it found", async ({ app }) => {
  const terms = { backs: [{ id: "main", yen: 3000 }], withholding: { method: "A", rateBp: 1000 } };
  const shifts = fourNightsIn("2027-06").map((shift) => ({
    ...shift,
    visits: [{ id: shift.id, designation: "main" }],
  }));
  await start(app, "2027-07-10T18:00", { shop: { ...SHOP, terms }, shifts });
  await app.tab("Pay");
  await app.fill({ "Actual paid amount": 64_800 - 2700 });
  await expect(app.text("Before tax, the difference is about −¥3,000.")).toBeVisible();
  await expect(app.group("Possible causes")).toContainText("Main designation not counted");

  await app.tap("Line by line");
  await app.fill({ "Hours on the payslip": 19 });
  await app.save();
  await expect(app.group(app.t("compare.findings"))).toContainText("−¥3,000");
  await expect(app.group("Possible causes")).toContainText("1 h not counted");
  await expect(app.group("Possible causes")).not.toContainText("Main designation");
});

test("pay day: with daily pay, clock-out shows what is due and asks what she received", async ({
  app,
}) => {
  const cycle = { type: "daily", anchor: null };
  await start(app, "2027-07-01T20:00", { shop: { ...SHOP, cycle, payDays: [] } });
  await app.tap("Clock in");
  await expect(app.button("Clock out")).toBeEnabled();
  await app.setTime("2027-07-02T01:05");
  await app.tap("Clock out");
  await app.save();
  await app.tap("I received ¥15,000");
  await expect(app.text("Matches to the yen")).toBeVisible();
});

test("pay day: it is set for each closing day in the shop's terms", async ({ app }) => {
  const cycle = { type: "twiceMonthly", anchor: null };
  await start(app, "2027-07-20T18:00", {
    shop: { ...SHOP, cycle, payDays: [] },
    shifts: fourNightsIn("2027-07"),
  });
  await app.openShop();
  await app.editRule("Pay period", {}, async () => {
    const first = app.within("Pay day for the period closing on day 15");
    await first.choose("Same month");
    await first.fill({ "Paid on day": 25 });
    await app.within("Pay day for the period closing at month end").choose("A weekday");
  });
  await app.tap("Save");
  await app.dialog.row("Correct a mistake").click();
  await app.tab("Today");
  await expect(app.row("Pay day: Sun 25 Jul")).toContainText("¥60,000");
});

test("pay day: one envelope pays two months, and the rest comes mid-month", async ({ app }) => {
  await start(app, "2027-07-10T18:00", { shifts: fourNightsIn("2027-05", "2027-06", "2027-07") });
  await app.tab("Pay");
  await app.fill({ "Actual paid amount": 120_000 });
  await expect(app.text(`Does this also pay for ${MAY}?`)).toBeVisible();
  await app.tap("Yes, it pays for that too");
  await expect(app.field("Actual paid amount")).toHaveValue("60,000");

  await app.fill({ "Actual paid amount": 53_000 });
  await expect(app.text("−¥7,000: paid less than calculated")).toBeVisible();
  await app.setTime("2027-07-20T18:00");
  await expect(heading(app, JULY)).toBeVisible();
  await app.fill({ "Actual paid amount": 7000 });
  await app.tap(`What was still owed for ${JUNE}`);
  await expect(app.text("Settled: paid in full")).toBeVisible();
  await app.tap("Past periods");
  await expect(app.row(MAY)).toContainText("Matched");
  await expect(app.row(JULY)).toContainText("Waiting");
});

test("pay day: a night with a visit and no times is pointed out until it has them", async ({
  app,
}) => {
  const at = "2027-06-10T18:30+09:00";
  const dinner = { id: "d", businessDate: "2027-06-10", start: at, end: at, visits: [{ id: "v" }] };
  await start(app, "2027-07-10T18:00", { shifts: [...fourNightsIn("2027-06"), dinner] });
  await app.tab("Pay");
  await expect(app.text("visits but no times")).toBeVisible();
  await app.tap("Thu 10 Jun");
  await app.save();
  await app.expectRows({ Gross: 75_000 });
  await expect(app.text("visits but no times")).toHaveCount(0);
});
