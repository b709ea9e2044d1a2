import { nights } from "./support/driver.js";
import { countTaps } from "./support/taps.js";
import { expect, test } from "./support/test.js";

const TERMS = {
  backs: [
    { id: "main", yen: 2000 },
    { id: "inStore", yen: 1000 },
    { id: "drink", yen: 300 },
    { id: "bottle", label: "Bottle", rateBp: 1000 },
  ],
  deductions: [{ id: "ride", label: "Ride", kind: "perUse", yen: 1000 }],
};
const RIDE = "Ride ¥1,000";

async function start(app, time, records) {
  await app.open(time);
  await app.seed({ shop: { terms: TERMS }, ...records });
}

test("night: five past nights take at most 35 taps from opening Pay", async ({ app, page }) => {
  await start(app, "2027-06-10T12:00");
  await app.tab("Pay");
  const taps = await countTaps(page);
  await app.openNight("2027-06-01");
  for (const day of [1, 2, 3, 4, 5]) {
    await expect(page.getByRole("heading", { level: 1 })).toContainText(` ${day} Jun`);
    await expect(app.field("Drinks")).toHaveValue("0");
    await taps.type(app.field("Sales"), 40_000);
    await taps.type(app.field("Main designation"), 2);
    await taps.type(app.field("In-store designation"), 3);
    await taps.type(app.field("Drinks"), 24);
    if (day === 1) await app.toggle(RIDE);
    await app.tap(day < 5 ? "Save and next day" : "Save");
  }
  await expect(app.day("2027-06-05")).toContainText("29,200");
  expect(await taps.total()).toBeLessThanOrEqual(35);

  await app.choose("Statement");
  await app.expectRows({ "Main designation": 20_000, Drinks: 36_000, Ride: -5000, Gross: 146_000 });
});

test("night: a busy night as totals takes at most 12 taps after Clock out", async ({
  app,
  page,
}) => {
  await start(app, "2027-06-03T20:00");
  await app.tap("Clock in");
  await expect(app.button("Clock out")).toBeEnabled();
  await app.setTime("2027-06-04T01:05");
  await app.tap("Clock out");
  const taps = await countTaps(page);
  await taps.type(app.field("Sales"), 180_000);
  await taps.type(app.field("Main designation"), 3);
  await taps.type(app.field("In-store designation"), 5);
  await taps.type(app.field("Drinks"), 15);
  await app.tap("Bottle: one more");
  await taps.type(app.field("Bottle: total price"), 50_000);
  await app.toggle(RIDE);
  await taps.type(app.field("Advance received"), 5000);
  await app.save();
  expect(await taps.total()).toBeLessThanOrEqual(12);

  await expect(app.group("Today's estimate")).toContainText("¥35,500");
  await expect(app.group("Saved for this night")).toContainText(
    /Drinks ×15.*Sales ¥180,000.*Ride−¥1,000.*Advance.*−¥5,000/,
  );
});

test("night: as visits, as totals and as a mixture it gives the same statement", async ({
  app,
}) => {
  await start(app, "2027-06-04T12:00", {
    shop: { terms: TERMS, cycle: { type: "daily", anchor: null } },
    shifts: nights("2027-06", [1, 2, 3]),
  });
  const bottle = { Bottle: 1, "Bottle: total price": 30_000 };
  const first = (...answers) =>
    app.addVisit({ Sales: 50_000, Drinks: 4, ...bottle }, () => app.choose("Main"), ...answers);
  const second = () => app.addVisit({ Sales: 9000, Drinks: 2 }, () => app.choose("In-store"));
  const counts = { "Main designation": 1, "In-store designation": 1, Drinks: 6 };
  const totals = () => app.fill({ Sales: 59_000, ...counts, ...bottle });
  const ways = {
    "2027-06-03": () => first().then(second),
    "2027-06-02": totals,
    "2027-06-01": () => totals().then(() => first("Already in the totals")),
  };

  await app.tab("Pay");
  await expect(app.page.getByRole("heading", { name: "Thu 3 Jun 2027" })).toBeVisible();
  const statements = [];
  for (const [date, enter] of Object.entries(ways)) {
    await app.openNight(date);
    await enter();
    await expect(app.field("Drinks")).toHaveValue("6");
    await app.save();
    await app.choose("Statement");
    await app.expectRows({ Gross: 22_800 });
    statements.push(await app.group("Statement").innerText());
    await app.tap("Previous period");
  }
  expect(new Set(statements).size).toBe(1);
});

test("night: a recent customer's visit takes 3 taps, and one more drink 1", async ({
  app,
  page,
}) => {
  await start(app, "2027-06-03T20:00");
  await app.tap("Clock in");
  await app.addVisit({ Customer: "Tanaka" }, () => app.choose("Main"));
  const taps = await countTaps(page);
  await app.addVisit({}, () => app.toggle("Tanaka"));
  await expect(app.group("Today's estimate")).toContainText("¥4,000");
  expect(await taps.total()).toBe(3);

  await app
    .button(app.t("visit.oneMoreDrink", { name: "Tanaka" }))
    .first()
    .click();
  await expect(app.group("Today's estimate")).toContainText("¥4,300");
  expect(await taps.total()).toBe(4);
});
