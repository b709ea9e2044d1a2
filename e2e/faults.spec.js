import { readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { RECOVERY_CODE } from "../test/history.js";
import { seeded } from "../test/random.js";
import { openProfile } from "./support/browser.js";
import { drive } from "./support/driver.js";
import { expect, test } from "./support/test.js";

const KILLS = 50;

async function launch(folder) {
  const profile = await openProfile(folder);
  const app = drive(profile.pages()[0]);
  await app.open();
  return { profile, app };
}

/** Kills the browser that this test started, and its storage and page processes with it. */
async function killer(profile) {
  const session = await profile.browser().newBrowserCDPSession();
  const { processInfo } = await session.send("SystemInfo.getProcessInfo");
  return async () => {
    const closed = profile.waitForEvent("close");
    for (const { id } of processInfo.reverse()) {
      try {
        process.kill(id, "SIGKILL");
      } catch (error) {
        if (error.code !== "ESRCH") throw error;
      }
    }
    await closed;
  };
}

/** Runs in the page: logs visits without a pause. Each writes a new customer and a visit together. */
async function logWithoutEnd(round) {
  const until = async (find) => {
    while (!find()) await new Promise((resolve) => setTimeout(resolve));
    return find();
  };
  const button = (text) =>
    [...document.querySelectorAll("button")].find(
      (each) => each.textContent === text && each.checkVisibility(),
    );
  for (let count = 0; ; count++) {
    const name = `g${round}-${count}`;
    (await until(() => button("Add visit"))).click();
    (await until(() => document.querySelector('input[aria-label="Customer"]'))).focus();
    document.execCommand("insertText", false, name);
    console.info("saving");
    button("Save").click();
    await until(() => !button("Save"));
    console.info(`saved ${name}`);
  }
}

test(`killed during writes ${KILLS} times, each confirmed record is there and none is half written`, async ({}, testInfo) => {
  test.setTimeout(900_000);
  const folder = testInfo.outputPath("profile");
  const random = seeded(50);
  const confirmed = [];

  const first = await launch(folder);
  await first.app.setUpShop();
  await first.profile.close();

  for (let round = 0; round < KILLS; round++) {
    const { profile, app } = await launch(folder);
    await expect(app.button("Add visit")).toBeVisible();
    const kill = await killer(profile);
    let saves = 0;
    const secondSave = new Promise((reached) =>
      app.page.on("console", (message) => {
        const [word, name] = message.text().split(" ");
        if (word === "saved") confirmed.push(name);
        if (word === "saving" && ++saves === 2) reached();
      }),
    );
    app.page.evaluate(logWithoutEnd, round).catch(() => {});
    await secondSave;
    await new Promise((resolve) => setTimeout(resolve, random.int(0, 60)));
    await kill();
  }

  const { profile, app } = await launch(folder);
  await expect(app.row("g0-0")).toBeVisible();
  const visits = (await app.group("Visits").innerText()).match(/g\d+-\d+/g);
  expect(confirmed.length).toBeGreaterThanOrEqual(KILLS);
  expect(visits).toEqual(expect.arrayContaining(confirmed));

  // Saving a file and opening it again checks every record and every link between them.
  await app.row("Saved on this phone only").click();
  await app.row("Save backup file").click();
  const { bytes } = await app.download(() => app.dialog.tap("I have saved it"));
  await app.row("Restore").click();
  await app.pickBackup(bytes);
  await expect(app.group("Visits")).toHaveText(`Visits${visits.length}`);
  await expect(app.group("Customers")).toHaveText(`Customers${visits.length}`);
  await profile.close();
});

test("a database that won't open shows an error, and is never reset", async ({}, testInfo) => {
  const folder = testInfo.outputPath("profile");
  async function inApp(work) {
    const { profile, app } = await launch(folder);
    await work(app);
    await profile.close();
  }
  await inApp((app) => app.setUpShop());

  const storage = join(folder, "Default", "File System");
  const path = readdirSync(storage, { recursive: true })
    .map((name) => join(storage, name))
    .find((each) => statSync(each).isFile() && readFileSync(each).includes("SQLite format 3"));
  const good = readFileSync(path);
  const damaged = Buffer.from(good);
  damaged.write("not a database!", good.indexOf("SQLite format 3"));
  writeFileSync(path, damaged);

  await inApp((app) => expect(app.text("Your records couldn't be opened")).toBeVisible());
  expect(readFileSync(path).equals(damaged)).toBe(true);
  writeFileSync(path, good);
  await inApp((app) => expect(app.text("Club Ran")).toBeVisible());
});

test("a second tab says why it waits, and opens when the first closes", async ({
  app,
  page,
  context,
}) => {
  await app.open();
  await app.setUpShop();
  const second = drive(await context.newPage());
  await second.open();
  await expect(second.text("open in another tab")).toBeVisible();
  await page.close();
  await expect(second.text("Club Ran")).toBeVisible();
});

test("a bad field says why and keeps her text, and leaving with changes asks first", async ({
  app,
}) => {
  await app.open();
  await app.setUpShop();
  await app.tap("Add visit");
  await app.fill({ Sales: "1,50", Note: "keep me" });
  await app.tap("Save");
  await expect(app.text("A comma is in the wrong place")).toBeVisible();
  await app.back();
  await app.dialog.tap("Keep editing");
  await expect(app.field("Sales")).toHaveValue("1,50");
  await expect(app.field("Note")).toHaveValue("keep me");
  await app.back();
  await app.dialog.tap("Discard changes");

  await app.tab("Pay");
  await app.tap("Add shift");
  await app.fill({ End: "19:00" });
  await app.tap("Save");
  await expect(app.text("The end is before the start")).toBeVisible();
});

test("an error in a field that the pay system no longer shows can still be put right", async ({
  app,
}) => {
  await app.open();
  await app.choose("Slide");
  await app.choose("Points");
  await app.fill({ "Drinks points": "0.125" });
  await app.choose("Fixed hourly");
  await app.tap("Save");
  await expect(app.text("Use at most two decimal places")).toBeVisible();
  await app.fill({ "Drinks points": "" });
  await app.setUpShop();
});

test("Today rolls over at the cutoff, and asks for the end of a forgotten shift", async ({
  app,
}) => {
  await app.open("2027-06-04T04:00");
  await app.setUpShop();
  await expect(app.text("Business day Thu 3 Jun")).toBeVisible();
  await app.setTime("2027-06-04T04:59:57");
  await expect(app.text("Business day Fri 4 Jun")).toBeVisible();

  await app.setTime("2027-06-04T20:00");
  await app.tap("Clock in");
  await expect(app.button("Clock out")).toBeEnabled();
  await app.setTime("2027-06-05T19:00");
  await app.tap("Enter the end time");
  await app.fill({ End: "25:00" });
  await app.save();
  await expect(app.row("Gross this period")).toContainText("¥15,000");
});

test("a wrong file or code changes nothing, and a restore can be undone", async ({ app }) => {
  await app.open();
  await app.setUpShop(3000, "Mine");
  await app.row("Saved on this phone only").click();
  await app.row("Restore").click();
  await app.pickBackup(Buffer.from("shop,gross"));
  await expect(app.text("isn't a Pay Note backup")).toBeVisible();

  await app.pickBackup(readFileSync(new URL("../test/fixtures/format-1.paynote", import.meta.url)));
  await app.fill({ "Recovery code": "1234" });
  await app.tap("Open backup");
  await expect(app.text("typing mistake")).toBeVisible();
  await app.fill({ "Recovery code": RECOVERY_CODE });
  await app.tap("Open backup");
  await app.tap("Restore these records");
  await expect(app.group("Today's estimate")).toContainText("クラブ 蘭");

  await app.row("Saved on this phone only").click();
  await app.row("Restore").click();
  await app.row("Put back this safety copy").click();
  await app.tap("Restore these records");
  await expect(app.group("Today's estimate")).toContainText("Mine");
});
