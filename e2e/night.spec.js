import { nights } from "./support/driver.js";
import { expect, test } from "./support/test.js";

const TERMS = {
  time: { standbyRate: 1000 },
  deductions: [
    { id: "welfare", label: "Welfare", kind: "perShift", yen: 500 },
    { id: "ride", label: "Ride", kind: "perUse", yen: 1000 },
  ],
  fines: [{ id: "late", label: "Late", yen: 500, perMinutes: 15 }],
};
const USES = [{ deductionId: "ride", yen: null }];

async function start(app, time, records) {
  await app.open(time);
  await app.seed({ shop: { terms: TERMS }, ...records });
}

async function clockIn(app) {
  await app.tap("Clock in");
  await expect(app.button("Clock out")).toBeEnabled();
}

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
  await app.openNight("2027-06-03");
  await app.addVisit({ Customer: "Tanaka", Time: "01:30" });

  await page.reload();
  await app.tab("Pay");
  await app.openNight("2027-06-03");
  await expect(app.title("Business day Thu 3 Jun")).toBeVisible();
  await expect(app.field("Start")).toHaveValue("20:00");
  await expect(app.field("End")).toHaveValue("02:00");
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
  await app.openNight("2027-06-03");
  await expect(app.row("Tanaka")).toContainText("05:30");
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
  await app.fill({ End: "25:00", Sales: "1,50" });
  await app.tap("Save");
  await expect(app.text("A comma is in the wrong place")).toBeVisible();
});

test("Today rolls over at the cutoff, and asks for the end of a forgotten shift", async ({
  app,
}) => {
  const shifts = nights("2027-06", [3]).map((shift) => ({ ...shift, uses: USES }));
  await start(app, "2027-06-04T04:00", { shifts });
  await expect(app.text("Business day Thu 3 Jun")).toBeVisible();
  await app.setTime("2027-06-04T04:59:57");
  await expect(app.text("Business day Fri 4 Jun")).toBeVisible();
  await expect(app.row("Last night")).toContainText("¥15,000");

  await app.setTime("2027-06-04T20:00");
  await clockIn(app);
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.row("Gross this period").scrollIntoViewIfNeeded();
  await app.setTime("2027-06-05T11:30");
  await expect(app.button("Just now, at 11:30")).toBeInViewport();
  await expect(app.button("Clock out")).toBeDisabled();
  await app.tap("At 01:00, as usual");
  await expect(app.group("As last time · not saved yet")).toContainText("Ride");
  await app.save();
  await expect(app.row("Gross this period")).toContainText("¥30,000");

  await app.setTime("2027-06-05T20:00");
  await clockIn(app);
  await app.setTime("2027-06-06T19:00");
  await app.tap("Enter the end time");
  await app.fill({ End: "25:00" });
  await app.save();
  await app.row("Gross this period").click();
  await app.expectRows({ Gross: 45_000, Ride: -3000 });
});

test("night: standby, a fine by rule, two advances and a mistaken clock-out", async ({ app }) => {
  await start(app, "2027-06-03T20:00");
  await clockIn(app);
  await app.tap("Start standby");
  await expect(app.button("Stop standby")).toBeVisible();
  await app.setTime("2027-06-03T21:00");
  await app.tap("Stop standby");
  await app.tap("Counts, fees and advances");
  await app.fill({ "Advance received": 30_000 });
  await app.addFine("Late", 20);
  await expect(app.text("By the shop's rule, ¥1,000")).toBeVisible();
  await expect(app.group("What this night pays")).toContainText("−¥1,000");
  await app.save();

  await app.setTime("2027-06-03T23:10");
  await app.button("Clock out").dblclick();
  await expect(app.title("Clocked out")).toBeVisible();
  await app.back();
  await app.tap("Clock in");
  await expect(app.dialog.text("charged Welfare ¥500 again")).toBeVisible();
  await app.dialog.tap("Resume: I never left");
  await expect(app.button("Clock out")).toBeEnabled();

  await app.setTime("2027-06-04T01:00");
  await app.tap("Clock out");
  await expect(app.row("Advance")).toContainText("¥30,000Saved");
  await app.fill({ "Another advance": 5000 });
  await app.save();
  await app.tab("Pay");
  await app.expectRows({ Gross: 13_000, Welfare: -500 });
  await app.openNight("2027-06-03");
  await expect(app.row("Advance")).toHaveCount(2);
  for (const yen of ["¥30,000", "¥5,000"]) {
    await expect(app.row("Advance").filter({ hasText: yen })).toBeVisible();
  }
});

test("night: it moves and goes with its advance, and a fine alone adds no shift unasked", async ({
  app,
}) => {
  await start(app, "2027-06-20T12:00");
  await app.tab("Pay");
  await app.openNight("2027-06-01");
  await app.fill({ "Advance received": 8000 });
  await app.tap("Save");
  await expect(app.dialog.text(app.t("night.workedTitle"))).toBeVisible();
  await app.dialog.tap("Cancel");
  await app.fill({ Sales: 1 });
  await app.button("Save and next day").dblclick();
  await expect(app.title("Business day Wed 2 Jun")).toBeVisible();
  await expect(app.field("Advance received")).toHaveValue("");
  await app.back();
  await expect(app.day("2027-06-01")).toContainText("15,000");
  await expect(app.day("2027-06-02")).not.toContainText("15,000");

  await app.day("2027-06-01").click();
  await app.tap("Move to another day");
  await app.fill({ "Business day": "2027-05-31" });
  await app.save();
  await expect(app.day("2027-05-31")).toHaveAccessibleName("Mon 31 May · ¥15,000 · Advance");
  await app.day("2027-05-31").click();
  await app.tap("Delete");
  await expect(app.dialog.text("Advance ¥8,000")).toBeVisible();
  await app.dialog.tap("Delete");
  await expect(app.day("2027-05-31")).toHaveAccessibleName("Mon 31 May");

  await app.day("2027-05-31").click();
  await app.addFine("Late", 15);
  await app.tap("Save");
  await app.dialog.tap("No: save it with no shift");
  await expect(app.day("2027-05-31")).toHaveAccessibleName("Mon 31 May · Fine or charge");
});

test("night: standby that ran until a late clock-out follows the corrected end", async ({
  app,
}) => {
  await start(app, "2027-06-03T20:00");
  await clockIn(app);
  await app.setTime("2027-06-04T00:30");
  await app.tap("Start standby");
  await expect(app.button("Stop standby")).toBeVisible();
  await app.setTime("2027-06-04T03:00");
  await app.tap("Clock out");
  await expect(app.field("Standby")).toHaveValue("150");
  await app.fill({ End: "01:00" });
  await expect(app.field("Standby")).toHaveValue("30");
  await app.fill({ Standby: 20, End: "01:30" });
  await app.save();
  await expect(app.row("Shift")).toContainText("Standby 20 min");
});

test("night: a fine takes the day that she picked, in place of the blank advance", async ({
  app,
}) => {
  await start(app, "2027-06-20T12:00");
  await app.tab("Pay");
  await app.tap("Advance, fine…");
  await app.fill({ "Business day": "2027-06-06" });
  await app.addFine("Late", 20);
  await app.save();
  await app.showCalendar();
  await expect(app.day("2027-06-06")).toHaveAccessibleName(/Fine/);
});

test("night: a calendar that spans two months says where the second starts", async ({ app }) => {
  await app.open("2027-07-03T12:00");
  await app.seed({ shop: { cycle: { type: "monthly", anchor: 20 } } });
  await app.tab("Pay");
  await app.showCalendar();
  await expect(app.day("2027-06-30")).toHaveText("30");
  await expect(app.day("2027-07-01")).toHaveText("1 Jul");
});

test("night: leaving while it saves asks nothing, and ends on the calendar", async ({
  app,
  page,
}) => {
  await start(app, "2027-06-10T12:00", { shifts: nights("2027-06", [3]) });
  await app.tab("Pay");
  await app.openNight("2027-06-03");
  await app.fill({ Break: 60 });
  await app.button("Save").evaluate(async (save) => {
    save.click();
    await new Promise((resolve) => setTimeout(resolve));
    document.querySelector('[aria-label="Skip to the next day"]')?.click();
  });
  await expect(app.field("Break")).toHaveCount(0);
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(app.day("2027-06-03")).toHaveAccessibleName(/¥12,000/);
});
