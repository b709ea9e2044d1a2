import { readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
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
  for (const name of ["Visits", "Customers"])
    await expect(app.group(name)).toHaveText(`${name}${visits.length}${visits.length}`);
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
