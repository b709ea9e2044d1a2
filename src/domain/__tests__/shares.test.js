import { periodWith, shiftOn } from "../../../test/payInputs";
import { backsEarned, buildStatement, entryAmount, nightIn } from "../pay";

const statementOf = (...input) => buildStatement(periodWith(...input));
const byNight = (statement, total) =>
  statement.days.map(({ date }) => nightIn(statement, date)[total]);
const bonusOn = (date) => ({ entries: [{ id: "bonus", date, kind: "bonus", yen: 7000 }] });

describe("two nights that pay ¥15,000 and ¥5,000, on sales of ¥10,000 and ¥40,000", () => {
  const shifts = [
    shiftOn(2, { rate: 3000, visits: [{ sales: 10_000 }] }),
    shiftOn(3, { rate: 1000, visits: [{ sales: 40_000 }] }),
  ];
  const adding = (of, tier) => ({
    adjustments: [{ id: "more", effect: "add", by: "days", of, tiers: [{ min: 0, ...tier }] }],
  });

  test("share a rate of sales by their sales, and a fixed sum evenly", () => {
    const statement = statementOf(adding("sales", { rateBp: 1000, yen: 600 }), shifts);
    expect(byNight(statement, "gross")).toEqual([15_000 + 1000 + 300, 5000 + 4000 + 300]);
  });

  test("share a rate of pay by their pay, which a bonus is no part of", () => {
    const statement = statementOf(adding("pay", { rateBp: 1000 }), shifts, bonusOn("2027-06-03"));
    expect(byNight(statement, "gross")).toEqual([15_000 + 1500, 5000 + 500 + 7000]);
  });

  test("share a fee on pay in the same way", () => {
    const adjustments = [
      { id: "fee", effect: "deduct", by: "days", tiers: [{ min: 0, rateBp: 1000 }] },
    ];
    const statement = statementOf({ adjustments }, shifts, bonusOn("2027-06-03"));
    expect(byNight(statement, "deductionTotal")).toEqual([1500, 500]);
  });

  test("share the tax by gross, after an earlier day that has only a bonus", () => {
    const withholding = { method: "A", rateBp: 1000 };
    const statement = statementOf({ withholding }, shifts, bonusOn("2027-06-01"));
    expect(byNight(statement, "withheld")).toEqual([700, 1500, 500]);
  });
});

test.each([
  [1005, { b: 100, a: 101 }],
  [1004, { b: 100, a: 100 }],
])(
  "a back on three bottles of ¥%i runs by time, with the night's totals last",
  (amount, earned) => {
    const items = [{ backId: "bottle", amount }];
    const visits = [
      { id: "a", at: "23:00", items },
      { id: "b", at: "21:00", items },
    ];
    const statement = statementOf({ backs: [{ id: "bottle", rateBp: 1000 }] }, [
      shiftOn(1, { visits, totals: { sales: 0, items } }),
    ]);
    expect([statement.backPay, backsEarned(statement)]).toEqual([301, earned]);
  },
);

test("an entry of another period comes to nothing in this one", () => {
  const statement = statementOf({}, [], bonusOn("2027-06-01"));
  expect(["bonus", "other"].map((id) => entryAmount(statement, id))).toEqual([7000, 0]);
});
