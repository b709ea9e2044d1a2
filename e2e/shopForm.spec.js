import { expect, test } from "./support/test.js";

const suggested = (app, title) => app.rule(title).filter({ hasNotText: "¥" });

test.beforeEach(({ app }) => app.open("2027-06-03T20:00"));

test("another kind of shop replaces the blank rows, and keeps those she filled in", async ({
  app,
}) => {
  await app.choose("Kyabakura");
  await expect(app.rule("Pay period")).toContainText("Twice monthly");
  for (const title of [
    "Slide by points",
    "Bottle",
    "Extension",
    "Welfare fee",
    "Ride home",
    "Hair and make-up",
  ])
    await expect(suggested(app, title)).toBeVisible();
  await app.editRule("Extension", { "Yen each": 500 });
  await app.editRule("Hair and make-up", { Amount: 1500 });

  await app.choose("Girls' bar or snack");
  for (const title of ["Slide by points", "Welfare fee"])
    await expect(app.rule(title)).toHaveCount(0);
  for (const title of ["Bottle", "Ride home"]) await expect(suggested(app, title)).toBeVisible();
  await expect(app.rule("Extension")).toContainText("¥500 each");
  await app.editRule("Ride home", { Amount: 1000 });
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
  await app.openShop();
  await app.choosePaySystem("slide", {}, () =>
    app.fillRows("slideTier", [{ "From sales of": 100_000, Rate: 4000 }]),
  );
  await app.back();
  await app.dialog.tap("Keep editing");
  await app.openRule("Pay system");
  await app.dialog.row("Sales split").click();
  await expect(app.text("This takes the place of: Slide.")).toBeVisible();
  await expect(app.field("Your share")).toHaveValue("50");
  await app.back();

  // Another unit has fields of its own, and her figures are still there when she comes back.
  await app.editRule("Slide", {}, async () => {
    await app.goBy("Points");
    await expect(app.field("From points")).toHaveValue("");
    await app.goBy("Sales");
    await expect(app.field("From sales of")).toHaveValue("100,000");
    await expect(app.field("Rate")).toHaveValue("4,000");
  });
  await app.save();

  await app.tab("Today");
  await app.addVisit({ Sales: 100_000 });
  await app.setTime("2027-06-03T21:00");
  await expect(app.group("Today's estimate")).toContainText("¥4,000");
});

test("an error in a field that the pay system no longer shows can still be put right", async ({
  app,
}) => {
  await app.choosePaySystem("slide", { "Hourly rate": 3000 }, async () => {
    await app.goBy("Points");
    await app.fillRows("slideTier", [{ "From points": 10, Rate: 4000 }]);
  });
  await app.fill({ "Shop name": "Club Ran" });
  await app.tap("Save");
  await expect(app.text("Open the rules marked in red")).toBeVisible();
  await expect(app.text("Nothing earns points yet")).toBeVisible();
  await app.editRule("Points", {}, () => app.within("Drinks").fill({ Points: 1 }));

  await app.choosePaySystem("fixed");
  await app.editRule("Points", {}, async () => {
    await app.within("Drinks").fill({ Points: "0.125" });
    await app.tap("Done");
    await expect(app.text("Use at most two decimal places")).toBeVisible();
    await expect(app.within("Drinks").field("Points")).toHaveValue("0.125");
    await app.within("Drinks").fill({ Points: "0.12" });
  });
  await app.removeRule("Points");
  await expect(app.rule("Points")).toHaveCount(0);
  await app.setUpShop();
});

test("a list that is too long says so", async ({ app }) => {
  const deductions = Array.from({ length: 100 }, (_, index) => ({
    id: `fee${index}`,
    label: `Fee ${index}`,
    kind: "perShift",
    yen: 1,
  }));
  await app.seed({ shop: { terms: { time: { baseRate: 3000 }, deductions } } });
  await app.openShop();
  await app.openNewRule("welfare");
  await app.fill({ Amount: 1 });
  await app.tap("Done");
  await expect(app.text("A list can have at most 100 rows.")).toBeVisible();
});

test("a second shop of the same name is warned of and told apart, and opens read-only without Pro", async ({
  app,
}) => {
  await app.setUpShop();
  await expect(app.title("Today")).toBeVisible();
  await app.setPro(true);
  await app.tab("Settings");
  await app.row("Add shop").click();
  await app.fill({ "Shop name": "ＣＬＵＢ ran" });
  await expect(app.text("You already have a shop with this name")).toBeVisible();
  await app.editRule("Pay period", {}, async () => {
    await app.choose("Other closing days");
    await app.fillRows("closing", [{ "Closing day": 25 }, { "Closing day": 10 }], 2);
  });
  await app.setUpShop(2500);

  await app.setPro(false);
  await app.openShop("Club Ran (2)");
  await expect(app.text("this shop is read-only")).toBeVisible();
  await expect(app.group("Hourly rate")).toContainText("¥2,500 an hour");
  await expect(app.group("Pay period")).toContainText("Closes on day 10, day 25");
  for (const action of ["Save", "Add a rule"]) await expect(app.button(action)).toHaveCount(0);
  await app.tap(app.t("pro.keepThisShop"));
  await expect(app.button("Add a rule")).toBeVisible();
});
