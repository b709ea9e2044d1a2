import { nights } from "./support/driver.js";
import { expect, test } from "./support/test.js";

test("a visit takes its 同伴's price by time, a bottle's cost and a typed back", async ({
  app,
}) => {
  const prices = [
    { id: "early", label: "Early", until: 1260, yen: 5000 },
    { id: "late", label: "Late", until: 1285, yen: 3000 },
  ];
  const backs = [
    { id: "main", yen: 2000 },
    { id: "douhan", yen: 1000, prices },
    { id: "drink", yen: 300, prices: [{ id: "l", label: "L", yen: 1000 }] },
    { id: "bottle", label: "Bottle", rateBp: 3000 },
  ];
  await app.open("2027-06-03T21:10");
  await app.seed({ shop: { terms: { backs } } });
  await app.tap("Clock in");
  await app.addVisit({ Customer: "Tanaka", "Drinks (L)": 2, Bottle: 1 }, async () => {
    await app.choose("Main");
    await app.fill({ "Main designation, extra sets": 2 });
    await app.toggle("Accompanied arrival");
    await app.fill({ Time: "21:10" });
    await expect(app.text("Arriving at 21:10 gives: Late (¥3,000)")).toBeVisible();
    await app.tap("Save");
    await expect(app.text("Enter the price")).toBeVisible();
    await app.tap("Take off a cost");
    await app.tap("Type a back");
    await app.tap("Bottle: another line");
    await app.fill({
      "Bottle: total price": "5万",
      "Bottle: cost taken off the price": 15_000,
      "Bottle #2: total back": 1000,
    });
  });
  // 3 main designations, the late 同伴, 2 large drinks, 30% of 35,000, and the typed back.
  await expect(app.row("Tanaka")).toContainText("Back ¥22,500");
  await app.tap("One more drink for Tanaka");
  await expect(app.row("Tanaka")).toContainText("Back ¥23,500");

  await app.row("Tanaka").click();
  await app.choose("No designation");
  await app.choose("Usual back");
  await app.saveVisit();
  await expect(app.row("Tanaka")).toContainText("Back ¥15,500");
});

test("after the cutoff a visit joins last night, asks about its totals, and can be moved", async ({
  app,
}) => {
  const [earlier, last] = nights("2027-06", [1, 3]);
  const totals = { sales: 0, items: [{ backId: "main", quantity: 3, amount: 0 }] };
  await app.open("2027-06-04T05:20");
  await app.seed({
    shop: { terms: { backs: [{ id: "main", yen: 2000 }] } },
    shifts: [earlier, { ...last, totals }],
  });
  const fillIn = async () => {
    await expect(app.row("Night of Thu 3 Jun")).toContainText("20:00 – 01:00 next day");
    await app.choose("Main");
  };
  await app.addVisit({ Customer: "Tanaka", Time: "23:30" }, fillIn, "Already in the totals");
  await expect(app.button("Clock in")).toBeVisible();
  await app.tab("Pay");
  await app.expectRows({ "Main designation": 6000, Gross: 36_000 });

  await app.openNight("2027-06-03");
  await app.row("Tanaka").click();
  await app.moveVisitTo("2027-06-01");
  await app.fill({ Time: "04:00" });
  await app.saveVisit("Save it on this night", "The totals are right already");
  await expect(app.row("Tanaka")).toHaveCount(0);
  await app.page.reload();
  await app.tab("Pay");
  await app.expectRows({ "Main designation": 8000 });
});
