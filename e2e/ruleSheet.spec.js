import { readFileSync } from "node:fs";
import { expect, test } from "./support/test.js";

// Published rule sheets, entered and logged through the screens.

const CASES = JSON.parse(readFileSync(new URL("../test/cases/shop-rules.json", import.meta.url)));
const caseNamed = (name) => CASES.find((each) => each.name === name);

/** Saves the shop, then logs the case's shifts. `more[date]` fills in the rest of that night. */
async function logShifts(app, name, more = {}) {
  const { input, expected } = caseNamed(name);
  await app.chooseWithholding(input.terms.withholding.rateBp === 0 ? "none" : "flat10");
  await app.setUpShop(input.terms.time?.baseRate ?? 0);
  await app.tab("Pay");
  for (const { businessDate, start, end } of input.shifts)
    await app.addShift(businessDate, start.slice(11, 16), end.slice(11, 16), more[businessDate]);
  return expected;
}

async function logVisit(app, date, values, more) {
  await app.tab("Today");
  await app.addVisit({}, async () => {
    await app.moveVisitTo(date);
    // The time field is made afresh once that night has been read.
    const night = app.page.getByRole("button", { expanded: true });
    await expect(night).toContainText(` ${Number(date.slice(8))} Jun`);
    await app.fill(values);
    await more?.();
  });
  await app.tab("Pay");
}

test.beforeEach(({ app }) => app.open("2027-06-10T14:00"));

test("rule sheet: pay-cut-by-ratio", async ({ app }) => {
  await app.addRule("usualBacks", { "In-store designation": 500 });
  await app.addRule("ratioCut", {}, () =>
    app.fillRows("tier", [
      { "From ratio": 80, Cut: 10 },
      { "From ratio": "１００％", Cut: 15 },
      { "From ratio": 90, Cut: 12 },
    ]),
  );
  await expect(app.rule("Pay ratio cut")).toContainText(
    "From 80%: 10% of pay cut From 90%: 12% of pay cut From 100%: 15% of pay cut",
  );
  await app.addRule("welfare", { Amount: 1500 });
  const { payRatio, adjustmentPay, gross, due } = await logShifts(app, "pay-cut-by-ratio");
  for (const Sales of [50_000, 56_000])
    await logVisit(app, "2027-06-01", { Time: "22:00", Sales }, () => app.choose("In-store"));

  await app.expectRows({ "Pay ratio cut": adjustmentPay, Gross: gross, Net: due });
  await expect(app.within("Statement").row("Pay ratio cut")).toContainText(`${payRatio}%`);
});

test("rule sheet: douhan-by-arrival", async ({ app }) => {
  await app.openNewRule("douhanByArrival");
  await app.finishRule({}, async () => {
    await app.field("% of its sales").first().fill("5");
    await app.fillRows("price", [
      { "Arrival by": "21:25", "% of its sales": 15 },
      { "Arrival by": "21:00", "% of its sales": 20 },
      { Name: "週末", "% of its sales": 10 },
    ]);
  });
  const { backPay } = await logShifts(app, "douhan-by-arrival");
  const douhan = () => app.toggle("Accompanied arrival");
  await logVisit(app, "2027-06-01", { Time: "21:00", Sales: 50_000 }, douhan);
  await logVisit(app, "2027-06-02", { Time: "21:01", Sales: 40_000 }, douhan);
  await logVisit(app, "2027-06-03", { Time: "00:10", Sales: 20_000 }, douhan);
  await logVisit(app, "2027-06-04", { Time: "21:10", Sales: 60_000 }, async () => {
    await douhan();
    await app.choose("週末 (10%)");
  });
  await app.expectRows({ "Accompanied arrival": backPay, Gross: backPay });
});

test("rule sheet: bottle-cost-and-typed-back", async ({ app }) => {
  await app.addRule("bottle", { "% of the price": 30 });
  const { backPay } = await logShifts(app, "bottle-cost-and-typed-back");
  const table = { Time: "22:00", Sales: 80_000, Bottle: 1, "Bottle: total price": 50_000 };
  await logVisit(app, "2027-06-01", table, async () => {
    await app.tap("Take off a cost");
    await app.fill({ "Bottle: cost taken off the price": 15_000 });
    await app.tap("Bottle: another line");
    await app.fill({ "Bottle #2: total price": 10_000 });
    await app.button("Type a back").last().click();
    await app.fill({ "Bottle #2: total back": 1000 });
  });
  await app.expectRows({ Bottle: backPay, Gross: backPay });
});

test("rule sheet: fines-by-formula", async ({ app }) => {
  await app.addRule("late", { "% of the hourly rate": 25, "For every (minutes)": 15 });
  await app.addRule("absent", { "% of the hourly rate": 300 });
  await expect(app.rule("Lateness")).toContainText("25% of the hourly rate for every 15 min");
  const { deductionTotal, due } = await logShifts(app, "fines-by-formula", {
    "2027-06-01": () => app.addFine("Lateness", 31),
    "2027-06-02": () => app.addFine("Lateness", 60, 1000),
  });
  await app.openNight("2027-06-03");
  await app.tap("Didn't work");
  await app.addFine("Same-day absence");
  await app.save();
  await app.choose("Statement");
  await app.expectRows({ Gross: due + deductionTotal, Net: due });
});

test("rule sheet: early-rate-waived", async ({ app }) => {
  await app.addRule("usualBacks", { "Accompanied arrival": 3000 });
  await app.addRule("firstHour", { "Lower rate": 4000 }, async () => {
    await app.choose("Until a set time");
    await app.fill({ Until: "21:00" });
    await app.toggle("Accompanied arrival");
    await app.toggle("Main designation");
  });
  await expect(app.rule("Lower rate at first")).toContainText("¥4,000 an hour until 21:00");
  const { gross } = await logShifts(app, "early-rate-waived");
  await logVisit(app, "2027-06-03", { Time: "20:00" }, () => app.toggle("Accompanied arrival"));
  await app.expectRows({ "Accompanied arrival": 3000, Gross: gross });
});

test("rule sheet: clock-rounding", async ({ app }) => {
  await app.editRule("Rounding of hours", {}, () => app.toggle("Clock times are rounded too"));
  const { paidMinutes, gross } = await logShifts(app, "clock-rounding");
  await app.expectRows({ "Hourly pay": gross, Gross: gross });
  await expect(app.row("Hourly pay")).toContainText(`${paidMinutes / 60} h ×`);
});
