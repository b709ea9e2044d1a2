import { nights, upTo } from "./support/driver.js";
import { expect, test } from "./support/test.js";

// Four nights of 5 hours at 3,000, each with a main designation at 2,000, less a flat 10%: 61,200.
const RECORDS = {
  shop: {
    terms: { backs: [{ id: "main", yen: 2000 }], withholding: { method: "A", rateBp: 1000 } },
  },
  shifts: nights("2027-06", upTo(4)).map((shift) => ({
    ...shift,
    visits: [{ id: shift.id, designation: "main", sales: 30_000 }],
  })),
};

async function start(app) {
  await app.open("2027-07-05T12:00");
  await app.seed(RECORDS);
}

const copy = (page, text) => page.evaluate((it) => navigator.clipboard.writeText(it), text);

test("pay day: a pasted payslip is checked in 5 taps", async ({ app, page }) => {
  await start(app);
  await copy(
    page,
    "6月分です\n勤務時間 20h\n時給 3,000円\n本指名 3本 6,000円\n総支給額 66,000円\n名刺代 -3,000円\n源泉 -6,600円\n差引支給額 56,400円",
  );
  await page.evaluate(() => {
    window.taps = 0;
    document.addEventListener("pointerdown", () => (window.taps += 1), true);
  });
  const sent = [];
  page.on("request", (request) => request.method() !== "GET" && sent.push(request.url()));

  await app.tab("Pay");
  await app.tap("Paste the payslip");
  await app.tap("Paste what I copied");
  await expect(app.field("Actual paid amount")).toHaveValue("56,400");
  await expect(app.field("Main designation: Count on the payslip")).toHaveValue("3");
  await app.save();

  await expect(app.text("−¥4,800: paid less than calculated")).toBeVisible();
  const findings = app.within("What the difference is made of");
  await expect(findings.group("Main designation")).toContainText("−¥2,000");
  await expect(findings.group("名刺代")).toContainText("−¥3,000");
  await expect(findings.group("Knock-on in tax, fees and tiers")).toContainText("+¥200");
  await expect(findings.group("Still unexplained")).toContainText("¥0");
  expect(await page.evaluate(() => window.taps)).toBeLessThanOrEqual(5);
  expect(sent).toEqual([]);
});

test("payslip: a label is tied to her line, remembered, and forgotten", async ({ app, page }) => {
  await start(app);
  await app.tab("Pay");
  await app.tap("Paste the payslip");
  const read = async (text) => {
    await app.fill({ "The payslip's text": text });
    await app.tap("Read this text");
  };
  await read("あ".repeat(10_001));
  await expect(app.text("over 10,000 characters")).toBeVisible();
  await read("明日20時からお願いします");
  await expect(app.text("No figures were found")).toBeVisible();

  const back = app.field("Main designation on the payslip");
  await read("指名バック 4本 8,000\n手取り 61,200");
  await app.tap("It is one of my lines");
  await app.dialog.tap("Main designation");
  await expect(back).toHaveValue("8,000");
  await expect(app.field("Main designation: Count on the payslip")).toHaveValue("4");
  await expect(app.group("Payslip line 1")).toHaveCount(0);
  await app.save();

  await page.reload();
  await app.tab("Pay");
  await app.tap("Previous period");
  await expect(app.field("Actual paid amount")).toHaveValue("61,200");
  await app.tap("Paste the payslip");
  await expect(back).toHaveValue("8,000");
  await read("指名ﾊﾞｯｸ 5,000");
  await expect(back).toHaveValue("5,000");
  await app.tap("Forget “指名バック”");
  await expect(back).toHaveValue("");
  await expect(app.within("Payslip line 1").field("Amount")).toHaveValue("5,000");
  await app.tap("Undo the paste");
  await expect(app.group("Payslip line 1")).toHaveCount(0);
  await expect(back).toHaveValue("8,000");
});

test("difference: line by line", async ({ app }) => {
  await start(app);
  await app.tab("Pay");
  await app.fill({ "Actual paid amount": 55_000 });
  await expect(app.text("−¥6,200: paid less than calculated")).toBeVisible();
  await app.tap("Line by line");
  const left = app.group("Still unexplained").last();
  await expect(left).toContainText("−¥6,200");

  await app.fill({ "Gross on the payslip": 58_000 });
  await expect(app.group("Gross")).toContainText("¥10,000 less than the lines");
  await expect(left).toContainText("−¥6,200");

  await app.fill({
    "Gross on the payslip": 65_000,
    "Hours on the payslip": "19時間",
    "Rate on the payslip": 3000,
    "Tax withheld on the payslip": 6500,
  });
  const time = app.group("Hourly pay").first();
  await expect(time).toContainText("Payslip: 1 h less");
  await expect(time).toContainText("Matches");
  await expect(app.text("¥6,500 more than method C")).toBeVisible();
  await expect(left).toContainText("−¥3,500");

  await app.tap("Add a line");
  await app.within("Payslip line 1").fill({ Amount: 3500 });
  await app.tap("Save");
  await expect(app.text(app.t("common.checkFields"))).toBeVisible();
  await expect(left).toHaveText("Still unexplained¥0");
  await app.within("Payslip line 1").fill({ Name: "Cards" });
  await app.save();

  await app.tap("Line by line");
  await expect(app.field("Hours on the payslip")).toHaveValue("19:00");
  await expect(left).toHaveText("Still unexplained¥0");
});

test("payslip: pasted into the running period, it goes to its own and loses no amount unasked", async ({
  app,
}) => {
  await start(app);
  await app.tab("Pay");
  await app.tap("Next period");
  await expect(app.text("Nothing logged in this period")).toBeVisible();
  await app.tap("Paste the payslip");
  await app.fill({ "The payslip's text": "本指名 120 8,000\n当欠 3,000\n手取り 58,200" });
  await app.tap("Read this text");
  await app.tap("Go to that period");
  await app.tap("Read this text");

  await app.within("Payslip line 2").tap("It is one of my lines");
  await app.dialog.tap("Main designation");
  await expect(app.field("Main designation on the payslip")).toHaveValue("8,000");
  await app.tap("Save");
  await expect(app.dialog.text("Leave out 1 pasted amount?")).toBeVisible();
  await app.dialog.tap("Cancel");
  await app.within("Payslip line 1").choose("Taken off");
  await app.save();
  await expect(app.group("Still unexplained")).toContainText("¥0");
  await expect(app.group("Possible causes")).toHaveCount(0);

  await app.tap("Line by line");
  await app.tap("Clear the payslip's figures");
  await expect(app.group("Payslip line 1")).toHaveCount(0);
  await expect(app.field("Main designation on the payslip")).toHaveValue("");
});
