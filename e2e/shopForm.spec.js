import { expect, test } from "./support/test.js";

const checked = (app, name) => app.page.getByRole("radio", { name, exact: true, checked: true });
const names = (app) => app.field("Name").evaluateAll((all) => all.map((each) => each.value));

test.beforeEach(({ app }) => app.open("2027-06-03T20:00"));

test("another kind of shop replaces the blank rows, and keeps those she filled in", async ({
  app,
}) => {
  await app.tap("Start from a kind of shop");
  await app.choose("Kyabakura");
  for (const name of ["Slide", "Points", "Twice monthly"])
    await expect(checked(app, name)).toBeVisible();
  await expect
    .poll(() => names(app))
    .toEqual(["Bottle", "Extension", "Welfare fee", "Ride home", "Hair and make-up"]);
  await app.within("Own back 2").fill({ "Yen each": 500 });
  await app.within("Deduction 3").fill({ Amount: 1500 });

  await app.choose("Girls' bar or snack");
  await expect
    .poll(() => names(app))
    .toEqual(["Extension", "Bottle", "Hair and make-up", "Ride home"]);
  await expect(app.within("Own back 1").field("Yen each")).toHaveValue("500");
  await expect(app.within("Own back 2").field("Yen each")).toHaveValue("");
  await expect(app.within("Deduction 2").field("Amount")).toHaveValue("");
  await app.within("Deduction 2").fill({ Amount: 1000 });
  await app.setUpShop(2000);

  await app.tab("Pay");
  await app.addShift("2027-06-02", "20:00", "01:00", async () => {
    await app.toggle("Hair and make-up ¥1,500");
    await app.toggle("Ride home ¥1,000");
  });
  await app.expectRows({ "Hourly pay": 10_000, "Hair and make-up": -1500, "Ride home": -1000 });
});

test("trying other pay systems keeps her figures, and counts as a change", async ({ app }) => {
  await app.setUpShop();
  await app.tab("Settings");
  await app.row("Club Ran").click();
  await app.choose("Slide");
  await app.back();
  await app.dialog.tap("Keep editing");
  await app.within("Slide tier 1").fill({ "From sales of": 100_000, Rate: 4000 });
  await app.choose("Sales split");
  await expect(app.field("Your share")).toHaveValue("50");
  await app.choose("Slide");
  await expect(app.within("Slide tier 1").field("Rate")).toHaveValue("4000");
  await app.save();

  await app.tab("Today");
  await app.addVisit({ Sales: 100_000 });
  await app.setTime("2027-06-03T21:00");
  await expect(app.group("Today's estimate")).toContainText("¥4,000");
});

test("a list that is too long says so", async ({ app }) => {
  const deductions = Array.from({ length: 100 }, (_, index) => ({
    id: `fee${index}`,
    label: `Fee ${index}`,
    kind: "perShift",
    yen: 1,
  }));
  await app.seed({ shop: { terms: { time: { baseRate: 3000 }, deductions } } });
  await app.tab("Settings");
  await app.row("Club Ran").click();
  await app.tap("Welfare fee");
  await app.within("Deduction 101").fill({ Amount: 1 });
  await app.tap("Save");
  await expect(app.text("A list can have at most 100 rows.")).toBeVisible();
});
