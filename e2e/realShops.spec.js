import { readFileSync } from "node:fs";
import { openProfile } from "./support/browser.js";
import { drive, nights, upTo } from "./support/driver.js";
import { expect, test } from "./support/test.js";

const CASES = JSON.parse(readFileSync(new URL("../test/cases/statements.json", import.meta.url)));
const published = (name) => CASES.find((each) => each.name === name).expected;

async function oneNight(app, end, more) {
  await app.tab("Pay");
  await app.addShift("2027-06-03", "20:00", end, more);
}

async function doubleTap(app, name) {
  await app.button(name).evaluate(async (button) => {
    button.click();
    await new Promise((resolve) => setTimeout(resolve, 50));
    button.click();
  });
}

test.describe(() => {
  test.beforeEach(({ app }) => app.open());

  test("real shop: own-shop-10pct", async ({ app }) => {
    await app.addRule("ownDeduction", { Name: "雑費", Amount: 2000 });
    await app.chooseWithholding("flat10");
    await app.setUpShop(5000);
    await oneNight(app, "01:00");
    const { gross, withheld, net } = published("own-shop-10pct");
    await app.expectRows({ Gross: gross, 雑費: -2000, Withholding: -withheld, Net: net });
  });

  test("real shop: champagne-extension", async ({ app }) => {
    await app.addRule("usualBacks", { "Main designation": 1500 });
    await app.addRule("ownBack", { Name: "延長", "Yen each": 5000 });
    await app.addRule("ownBack", { Name: "ボトル", "% of the price": 50 });
    await app.chooseWithholding("none");
    await app.setUpShop(20_000);
    await oneNight(app, "22:00");

    await app.tab("Today");
    await app.addVisit({}, () => app.choose("Main"));
    await app.addVisit({}, () => app.tap("延長: one more"));
    await app.addVisit({}, async () => {
      await app.tap("ボトル: one more");
      await app.tap("Save");
      await expect(app.text("Enter the price")).toBeVisible();
      await app.fill({ "ボトル: total price": "10万" });
    });
    await app.tab("Pay");
    const { timePay, gross } = published("champagne-extension");
    await app.expectRows({
      "Hourly pay": timePay,
      "Main designation": 1500,
      延長: 5000,
      ボトル: 50_000,
      Gross: gross,
    });
  });

  test("real shop: a drink back that is a percentage follows the drinks' price", async ({
    app,
  }) => {
    await app.addRule(["percentBack", "Drinks"], { "% of the price": 20 });
    await app.setUpShop();
    await app.addVisit({ Customer: "Tanaka" }, async () => {
      await app.tap("Drinks: one more");
      await app.tap("Save");
      await expect(app.text("Enter the price")).toBeVisible();
      await app.fill({ "Drinks: total price": 1500 });
    });
    const estimate = app.group("Today's estimate");
    await expect(estimate).toContainText("¥300");
    await expect(app.button("One more drink for Tanaka")).toHaveCount(0);

    await app.row("Tanaka").click();
    await app.tap("Drinks: one less");
    await app.save();
    await expect(estimate).toContainText("¥0");
  });

  test("real shop: standby-2h", async ({ app }) => {
    await app.addRule("standby", { "Standby rate": 2000 });
    await app.setUpShop(5000);
    await oneNight(app, "26:00", () => app.fill({ Standby: 120 }));
    await app.expectRows({
      "Hourly pay": 20_000,
      "Standby pay": 4000,
      Gross: published("standby-2h").gross,
    });
  });

  test("real shop: point-slide", async ({ app }) => {
    await app.choosePaySystem("slide", { "Hourly rate": 2000 }, async () => {
      await app.goBy("Points");
      await app.fillRows("slideTier", [{ "From points": 21, Rate: 2500 }]);
    });
    await app.editRule("Points", {}, async () => {
      await app.within("Main designation").fill({ Points: 1 });
      await app.within("Accompanied arrival").fill({ Points: 3 });
    });
    await app.setUpShop(2000);
    await oneNight(app, "01:00");

    await app.tab("Today");
    await app.addVisit({ Customer: "Tanaka" }, () => app.choose("Main"));
    // Three taps each: the recent customer brings the main designation along.
    for (const _ of upTo(9)) await app.addVisit({}, () => app.toggle("Tanaka"));
    await app.addVisit({}, () => app.toggle("Accompanied arrival"));
    await app.tab("Pay");
    const { points, rate } = published("point-slide");
    await app.expectRows({ "Slide rate reached": rate });
    await expect(app.row("Slide rate reached")).toContainText(`${points} points`);
  });

  test("real shop: host-daily-guarantee", async ({ app }) => {
    await app.setTime("2027-06-23T12:00");
    await app.choose("Host club");
    await app.fill({ "Shop name": "Club Rose" });
    await app.rule("Sales split").click();
    await app.finishRule({ "Your share": 0, "Daily guarantee (optional)": 5000 }, () =>
      app.fillRows("shareTier", [{ "From sales of": "70万", Share: 50 }], 0),
    );
    await app.rule("Travel fund").click();
    await app.finishRule({ Amount: 10_000 });
    await app.chooseWithholding("flat10");
    await app.save();

    await app.tab("Pay");
    for (const _ of upTo(22)) {
      await app.tap("Add shift");
      await app.save();
    }
    const { gross } = published("host-daily-guarantee");
    await app.expectRows({ "Daily pay": gross, Gross: gross, "Travel fund": -10_000, Net: 89_000 });
  });

  test("real shop: same-day-advance", async ({ app }) => {
    await app.chooseWithholding("none");
    await app.setUpShop();
    await app.setTime("2027-06-03T20:00");
    await app.tap("Clock in");
    await expect(app.row("Start")).toContainText("20:00");
    await app.setTime("2027-06-04T01:00");
    await app.tap("Clock out");
    await app.fill({ "Advance received": "1万" });
    await app.save();
    await app.tab("Pay");
    const { gross, due } = published("same-day-advance");
    await app.expectRows({ Gross: gross, Net: gross, Advance: -10_000, "Due on pay day": due });
  });

  test("real shop: a raise from June leaves May as it was", async ({ app }) => {
    await app.seed({ shifts: [...nights("2027-05", upTo(8)), ...nights("2027-06", [1])] });
    await app.tab("Pay");
    await expect(app.text("1 May – 31 May 2027")).toBeVisible();
    await app.expectRows({ Gross: 120_000 });
    await app.fill({ "Actual paid amount": 107_748 });

    await app.openShop();
    await app.editRule("Hourly rate", { "Hourly rate": 3500 });
    await app.tap("Save");
    await app.dialog.row("From this period").click();
    await app.row("Terms history").click();
    await expect(app.row("From 1 Jun 2027")).toContainText("¥3,500");
    await app.row("Until 31 May 2027").click();
    await expect(app.rule("Hourly rate")).toContainText("¥3,000");
    await app.back();
    await app.back();

    await app.tab("Pay");
    await app.expectRows({ Gross: 120_000 });
    await expect(app.text("Matches to the yen")).toBeVisible();
    await app.tap("Next period");
    await app.expectRows({ Gross: 17_500 });
  });

  test("real shop: an end of 01:30 edited to 01:00, then 23:30", async ({ app }) => {
    await app.setUpShop();
    await app.setTime("2027-06-04T02:00");
    await oneNight(app, "01:30");
    for (const [end, hours] of [
      ["01:00", "5 h ×"],
      ["23:30", "3 h 30 min ×"],
    ]) {
      await app.tab("Today");
      await app.row("End").click();
      await app.fill({ End: end });
      await app.save();
      await app.tab("Pay");
      await expect(app.row("Hourly pay")).toContainText(hours);
    }
    await app.expectRows({ Gross: 10_500 });
  });

  test("real shop: double taps make one shift and one visit", async ({ app }) => {
    await app.setUpShop();
    await doubleTap(app, "Clock in");
    await app.tap("Add visit");
    await app.fill({ Customer: "Tanaka" });
    await doubleTap(app, "Save");
    await app.tap("One more drink for Tanaka");
    await expect(app.row("Tanaka")).toContainText("1 drink");

    await app.tab("Pay");
    await app.openNight("2027-06-03");
    await expect(app.field("Start")).toHaveCount(1);
    await expect(app.row("Tanaka")).toHaveCount(1);
  });

  test("real shop: the ride is offered at clock-out as on her last night, and can be skipped", async ({
    app,
  }) => {
    await app.addRule("ride", { Amount: 1000 });
    await app.setUpShop();
    await app.tab("Pay");
    await app.addShift("2027-06-02", "20:00", "01:00", () => app.toggle("Ride home ¥1,000"));

    await app.tab("Today");
    for (const [day, answer] of [
      ["03", app.save],
      ["04", app.back],
    ]) {
      await app.setTime(`2027-06-${day}T20:00`);
      await app.tap("Clock in");
      await expect(app.button("Clock out")).toBeEnabled();
      await app.setTime(`2027-06-${day}T23:00`);
      await app.tap("Clock out");
      await expect(app.page.getByRole("checkbox", { name: "Ride home" })).toBeChecked();
      await answer();
      await expect(app.title("Today")).toBeVisible();
    }
    await app.tab("Pay");
    await app.expectRows({ "Ride home": -2000 });
  });
});

test("real shop: a Tokyo shift is unchanged in Los Angeles", async ({}, testInfo) => {
  async function inZone(timezoneId, work) {
    const profile = await openProfile(testInfo.outputPath("profile"), { timezoneId });
    const app = drive(await profile.newPage());
    await app.open("2027-07-10T12:00");
    await work(app);
    await profile.close();
  }

  await inZone("Asia/Tokyo", async (app) => {
    await app.setUpShop();
    await app.tab("Pay");
    await app.addShift("2027-07-01", "20:00", "02:00");
  });
  await inZone("America/Los_Angeles", async (app) => {
    await app.tab("Pay");
    await app.openNight("2027-07-01");
    await app.save();
    await app.tab("Settings");
    await app.row("Recompute all").click();
    await expect(app.text("No shift would move")).toBeVisible();
    await app.tab("Pay");
    await app.openNight("2027-07-01");
    await expect(app.field("Start")).toHaveValue("20:00");
    await expect(app.field("End")).toHaveValue("02:00");
    await expect(app.text("Next day, Fri 2 Jul")).toBeVisible();
    await app.back();
    await app.choose("Statement");
    await app.expectRows({ Gross: 18_000 });
  });
});
