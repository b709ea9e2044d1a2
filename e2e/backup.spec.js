import { readFileSync } from "node:fs";
import { RECOVERY_CODE } from "../test/history.js";
import { drive, nights } from "./support/driver.js";
import { expect, test } from "./support/test.js";

const fixture = (name) => readFileSync(new URL(`../test/fixtures/${name}`, import.meta.url));

async function openRestore(app) {
  await app.row("Saved on this phone only").click();
  await app.row("Restore").click();
}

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
  async function expectStatement(phone) {
    await phone.tab("Pay");
    await phone.expectRows({ Gross: 17_000 });
    await expect(phone.field("Actual paid amount")).toHaveValue("15,000");
  }

  await app.open("2027-06-04T03:00");
  await app.seed({
    shop: { terms: { backs: [{ id: "main", yen: 2000 }] } },
    shifts: nights("2027-06", [3]),
    payslips: [{ id: "p", periodStart: "2027-06-01", periodEnd: "2027-06-30", actualPaid: 15_000 }],
  });
  await app.addVisit({ Customer: "Tanaka", Sales: 50_000, Time: "21:00" }, () =>
    app.choose("Main"),
  );
  await openDraft(app);
  await app.fill({ Draft: "See you Friday" });
  await app.back();
  await app.back();
  await expectStatement(app);

  await app.tab("Today");
  await app.row("Saved on this phone only").click();
  const code = await app.group("Recovery code").last().innerText();
  const { bytes } = await app.download(() => app.row("Save backup file").click());

  const fresh = drive(await (await browser.newContext()).newPage());
  await fresh.open("2027-06-04T03:00");
  await fresh.openBackup(bytes, code.toLowerCase().replace("\n", " "));
  await expect(fresh.text("Saved 4 Jun 2027")).toBeVisible();
  await expect(fresh.group("Visits")).toHaveText("Visits1");
  await fresh.tap("Restore these records");
  await expectStatement(fresh);
  await openDraft(fresh);
  await expect(fresh.field("Draft")).toHaveValue("See you Friday");
  await fresh.page.context().close();
});

test("a wrong file or code changes nothing, and a restore can be undone and its copy erased", async ({
  app,
}) => {
  await app.open();
  await app.setUpShop(3000, "Mine");
  await openRestore(app);
  await app.pickBackup(Buffer.from("shop,gross"));
  await expect(app.text("isn't a Pay Note backup")).toBeVisible();

  await app.pickBackup(fixture("format-1.paynote"));
  await app.fill({ "Recovery code": "1234" });
  await app.tap("Open backup");
  await expect(app.text("typing mistake")).toBeVisible();
  await app.fill({ "Recovery code": RECOVERY_CODE });
  await app.tap("Open backup");
  await app.tap("Restore these records");
  await expect(app.group("Today's estimate")).toContainText("クラブ 蘭");

  await openRestore(app);
  await app.row("Put back this safety copy").click();
  await expect(app.text("lacks some of what this phone holds: Shifts, Visits")).toBeVisible();
  await expect(app.group("Last night worked")).toHaveText("Last night worked—31 May 2027");
  await app.tap("Restore these records");
  await expect(app.group("Today's estimate")).toContainText("Mine");

  await openRestore(app);
  await expect(app.row("Put back this safety copy")).toHaveText([
    /Shifts 6 · Visits 60/,
    /Shifts 0/,
  ]);
  await app.row("Erase the safety copy").last().click();
  await app.dialog.tap("Erase");
  await expect(app.row("Put back this safety copy")).toHaveText([/Shifts 6/]);
});

test("after 30 days Today offers a backup file once, under the code that she first saw", async ({
  app,
  page,
}) => {
  const shownCode = () => app.dialog.group("Recovery code").innerText();
  await app.open();
  await app.setUpShop();
  await expect(app.row("Saved on this phone only")).toBeVisible();
  await expect(app.button("Save backup file")).toHaveCount(0);

  await app.setTime("2027-07-04T20:00");
  await app.tap("Save backup file");
  const code = await shownCode();
  await app.dialog.tap("Close");
  await page.reload();
  await app.tap("Save backup file");
  expect(await shownCode()).toBe(code);
  const { name } = await app.download(() => app.dialog.tap("I have saved it"));
  expect(name).toMatch(/^paynote-20270704T\d{4}Z\.paynote$/);
  await expect(app.button("Save backup file")).toHaveCount(0);
});
