import Papa from "papaparse";
import { drive, nights, upTo } from "./support/driver.js";
import { expect, test } from "./support/test.js";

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

test("acceptance 2: a shift from 20:00 to 02:00 and its visit are under 3 June", async ({
  app,
  page,
}) => {
  await app.open("2027-06-05T12:00");
  await app.setUpShop();
  await app.tab("Pay");
  await app.addShift("2027-06-03", "20:00", "02:00", () =>
    expect(app.text("Next day, Fri 4 Jun")).toBeVisible(),
  );
  await app.row("Thu 3 Jun").click();
  await app.addVisit({ Customer: "Tanaka", Time: "01:30" });

  await page.reload();
  await app.tab("Pay");
  await app.row("Thu 3 Jun").click();
  await expect(app.text("Business day Thu 3 Jun")).toBeVisible();
  await expect(app.row("Shift")).toContainText("20:00 – 02:00 next day");
  await expect(app.row("Tanaka")).toContainText("01:30");
});

test("acceptance 3: with the cutoff at 06:00, a visit at 05:30 on 4 June is under 3 June", async ({
  app,
}) => {
  await app.open("2027-06-04T05:30");
  await app.setUpShop();
  await expect(app.text("Business day Fri 4 Jun")).toBeVisible();
  await app.tab("Settings");
  await app.row("Cutoff time").click();
  await app.fill({ "Cutoff time": "06:00" });
  await app.save();

  await app.tab("Today");
  await expect(app.text("Business day Thu 3 Jun")).toBeVisible();
  await app.addVisit({ Customer: "Tanaka", Time: "05:30" });
  await app.tab("Pay");
  await expect(app.row("Thu 3 Jun")).toContainText("1 visit");
});

test("acceptance 4: sales of 350,000 reach the slide rate of 4,000", async ({ app }) => {
  await app.open();
  await app.choose("Slide");
  await app.within("Slide tier 1").fill({ "From sales of": "30万", Rate: 4000 });
  await app.tap("Add: Slide tier");
  await app.within("Slide tier 2").fill({ "From sales of": 0, Rate: 3000 });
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
  await app.choose("Over threshold");
  await app.fill({ "Sales threshold": 100_000, "Your share": 40 });
  await app.setUpShop();
  await app.addVisit({ Sales: 150_000 });
  await app.tab("Pay");
  await app.expectRows({ Commission: 20_000 });
});

test("acceptance 6: ten nights of a half month show all three estimates", async ({ app }) => {
  await app.open("2027-06-11T12:00");
  await app.choose("Twice monthly");
  await app.setUpShop(4000);
  await app.tab("Pay");
  // Three taps a night: her usual times are already filled in.
  for (const day of upTo(10)) {
    await app.tap("Add shift");
    await app.page.getByRole("radio", { name: new RegExp(` ${day} Jun`) }).click();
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

test("acceptance 8: a customer last seen 40 days ago is under Not seen", async ({ app }) => {
  await app.open("2027-04-24T21:00");
  await app.setUpShop();
  await app.addVisit({ Customer: "Tanaka" });
  await app.tab("Customers");
  await expect(app.row("T Tanaka")).toHaveCount(1);

  await app.setTime("2027-06-03T21:00");
  await expect(app.text("Not seen in 30 days")).toBeVisible();
  await expect(app.row("T Tanaka")).toHaveText([/Last seen 40 days ago/, /Last seen 40 days ago/]);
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

test("acceptance 10: Improve with no connection leaves the draft unchanged", async ({
  app,
  context,
}) => {
  await app.open();
  await app.seed({ customers: [{ id: "c", name: "Tanaka" }] });
  await app.setPro(true);
  await app.tab("Customers");
  await app.row("T Tanaka").click();
  await context.setOffline(true);
  await app.tap("Draft message");
  await app.fill({ Draft: "My own words", "Your line": "golf was fun" });
  await app.tap("Improve");
  await expect(app.text("Needs connection; your draft is unchanged")).toBeVisible();
  await expect(app.field("Draft")).toHaveValue("My own words");
});

test("acceptance 11: a Pro user exports 2024 as a CSV file", async ({ app }) => {
  await app.open();
  const deductions = [{ id: "w", label: "厚生費", kind: "perShift", yen: 1000 }];
  const shifts = [
    ...nights("2024-03", upTo(2)),
    ...nights("2024-12", [5]),
    ...nights("2025-01", [5]),
  ];
  await app.seed({ shop: { terms: { deductions } }, shifts });
  await app.tab("Settings");
  await app.row("Year export").click();
  await app.dialog.tap("Buy");
  await app.row("Year export").click();
  for (const _ of upTo(3)) await app.tap("Previous year");
  await expect(app.group("Gross")).toContainText("¥45,000");
  await expect(app.text("Not entered for 2 periods")).toBeVisible();

  const { name, bytes } = await app.download(() => app.tap("Export CSV"));
  expect([name, ...bytes.subarray(0, 3)]).toEqual(["pay-2024.csv", 0xef, 0xbb, 0xbf]);
  const rows = Papa.parse(bytes.toString(), {
    header: true,
    skipEmptyLines: true,
    newline: "\r\n",
  }).data;
  expect(
    rows.map((row) => [
      row.Row,
      row.Gross,
      row["厚生費"],
      row["Withholding estimate A"],
      row["Withholding estimate B"],
    ]),
  ).toEqual([
    ["Period", "30000", "2000", "3063", "2042"],
    ["Period", "15000", "1000", "1531", "1021"],
    ["Shop total", "45000", "3000", "4594", "3063"],
    ["Grand total", "45000", "3000", "4594", "3063"],
  ]);
});

test("acceptance 12: a backup restored on a new phone gives the same records", async ({
  app,
  browser,
}) => {
  async function openDraft(phone) {
    await phone.tab("Customers");
    await phone.row("T Tanaka").click();
    await expect(phone.group("Total sales")).toContainText("¥50,000");
    await phone.tap("Draft message");
  }
  async function statementOf(phone) {
    await phone.tab("Pay");
    await phone.tap("Show the shop");
    await phone.tap("Copy");
    await expect(phone.text("Copied")).toBeVisible();
    await phone.back();
    return phone.clipboard();
  }

  await app.open();
  await app.fill({ "Main designation": 2000 });
  await app.setUpShop();
  await app.tab("Pay");
  await app.addShift("2027-06-03", "20:00", "01:00");
  await app.fill({ "Actual paid amount": 15_000 });
  await app.tab("Today");
  await app.addVisit({ Customer: "Tanaka", Sales: 50_000 }, () => app.choose("Main"));
  await openDraft(app);
  await app.fill({ Draft: "See you Friday" });
  await app.back();
  await app.back();
  const statement = await statementOf(app);
  expect(statement).toContain("Gross: ¥17,000");

  await app.tab("Today");
  await app.row("Saved on this phone only").click();
  await app.row("Save backup file").click();
  const code = await app.dialog.group("Recovery code").innerText();
  const { bytes } = await app.download(() => app.dialog.tap("I have saved it"));

  const fresh = drive(await (await browser.newContext()).newPage());
  await fresh.open();
  await fresh.openBackup(bytes, code.toLowerCase().replace("\n", " "));
  await expect(fresh.text("Saved 3 Jun 2027")).toBeVisible();
  await expect(fresh.group("Visits")).toHaveText("Visits1");
  await fresh.tap("Restore these records");
  expect(await statementOf(fresh)).toBe(statement);
  await openDraft(fresh);
  await expect(fresh.field("Draft")).toHaveValue("See you Friday");
  await fresh.page.context().close();
});
