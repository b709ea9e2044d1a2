import { nights, upTo } from "./support/driver.js";
import { expect, test } from "./support/test.js";

const terms = {
  time: { baseRate: 3500, guaranteedRate: 5000, guaranteeUntil: "2027-06-01", standbyRate: 2000 },
  backs: [{ id: "bottle", label: "Bottle", rateBp: 1000 }],
  adjustments: [
    {
      id: "cut",
      label: "High ratio",
      effect: "cut",
      by: "payRatio",
      tiers: [{ min: 60, rateBp: 1000 }],
    },
  ],
};
const table = {
  id: "v",
  sales: 80_000,
  items: [{ backId: "bottle", quantity: 1, amount: 33_330 }],
};
const shifts = nights("2027-06", upTo(3)).map((shift, index) => ({
  ...shift,
  standbyMinutes: index > 0 ? 60 : 0,
  visits: index === 0 ? [table] : [],
}));
const entries = shifts.map(({ businessDate: date }) => ({
  id: date,
  date,
  kind: "advance",
  label: "",
  yen: 5000,
}));

test("statement: a shop's own rules are spelt out, and each record shows its share", async ({
  app,
}) => {
  await app.open("2027-06-20T12:00");
  await app.seed({ shop: { terms }, shifts, entries });
  await expect(app.group("Pay ratio")).toContainText("75%Pay ¥60,333 ÷ sales ¥80,000");
  await expect(app.group("Pay ratio")).toContainText("¥20,556 more in sales brings it to 59%");

  await app.tab("Pay");
  await app.expectRows({ "High ratio": -6033, Advances: -15_000 });
  await expect(app.text("Guaranteed ¥5,000 until Tue 1 Jun, in place of ¥3,500")).toBeVisible();

  await app.row("Standby pay").click();
  await expect(app.group("Standby pay")).toContainText("2 h × ¥2,000");
  await expect(app.text("1 h × ¥2,000")).toHaveCount(2);
  await app.back();

  await app.row("Bottle").click();
  await expect(app.row("No name").getByText("¥3,333", { exact: true })).toBeVisible();
  await app.back();

  await app.row("Advances").click();
  await expect(app.text("−¥5,000")).toHaveCount(3);
});
