import { randomOwnPeriod } from "../../../test/ownRules";
import { periodWith, shiftOn } from "../../../test/payInputs";
import { seeded } from "../../../test/random";
import { buildStatement, repricer } from "../pay";
import { PAY_SYSTEMS } from "../shop/schema";

test("her own figures, typed back in any way, change nothing", () => {
  for (let seed = 0; seed < 150; seed++) {
    const input = randomOwnPeriod(seeded(seed), PAY_SYSTEMS[seed % 4]);
    const { lines, gross, due, sales, rate, paidMinutes, daysWorked } = buildStatement(input);
    const byKey = (total, key, figure) =>
      Object.fromEntries(
        lines.filter((it) => it.total === (total ?? it.total)).map((it) => [it[key], it[figure]]),
      );
    const reprice = repricer(input);
    const typed = [
      {},
      { sales, rate, minutes: paidMinutes, days: daysWorked },
      {
        counts: byKey("backPay", "backId", "count"),
        quantities: byKey("timePay", "key", "quantity"),
      },
      { amounts: byKey(null, "key", "amount") },
    ];
    for (const changes of typed) expect(reprice(changes)).toMatchObject({ gross, due });
  }
});

describe("a payslip's figure in place of hers", () => {
  const bottles = [30_000, 10_000].map((amount) => ({ backId: "bottle", amount }));
  const terms = {
    time: { baseRate: 3000 },
    backs: [
      { id: "drink", yen: 300, prices: [{ id: "l", yen: 1000 }] },
      { id: "bottle", rateBp: 1000, paidNightly: true },
    ],
    adjustments: [{ id: "cut", effect: "cut", by: "days", tiers: [{ min: 0, rateBp: 1000 }] }],
    deductions: [
      { id: "welfare", kind: "perShift", yen: 1000 },
      { id: "sundries", kind: "percentOfGross", rateBp: 500 },
    ],
    withholding: { method: "B", rateBp: 1000 },
  };
  const visits = [{ drinks: 2, items: [...bottles, { backId: "drink", priceId: "l" }] }];
  const reprice = repricer(periodWith(terms, [shiftOn(1, { visits }), shiftOn(2, { rate: 5000 })]));

  test.each([
    [{}, { gross: 41_040, deductionTotal: 4052, withheld: 3104, advances: 4000, statutoryTax: 0 }],
    [{ minutes: 540 }, { timePay: 37_000 }],
    [{ quantities: { "time:5000": 240 } }, { timePay: 35_000, paidMinutes: 540 }],
    [{ quantities: { "time:5000": 240 }, minutes: 480, rate: 2000 }, { timePay: 28_000 }],
    [
      { quantities: { time: 240 }, rate: 2000 },
      { timePay: 8000 + 25_000, daysWorked: 2 },
    ],
    [{ days: 1 }, { gross: 41_040, deductionTotal: 3052, withheld: 3604 }],
    [{ counts: { bottle: 1 } }, { backPay: 3600, advances: 2000 }],
    [{ counts: { drink: 0 } }, { backPay: 4000 }],
    [{ counts: { drink: 5 } }, { backPay: 6200 }],
    [
      { amounts: { "back:bottle": 1000 } },
      { gross: 38_340, deductionTotal: 3917, withheld: 2834, advances: 1000 },
    ],
    [{ amounts: { timePay: 30_000, withheld: 0 } }, { gross: 32_040, due: 24_438 }],
    [
      {
        extraLines: [
          { kind: "earning", yen: 1000 },
          { kind: "deduction", yen: 300 },
        ],
      },
      { gross: 42_040, deductionTotal: 4402 },
    ],
  ])("%j", (changes, expected) => expect(reprice(changes)).toMatchObject(expected));

  test("a typed count is paid though she logged none, at the tier that it reaches", () => {
    const backs = [{ id: "main", yen: 1000, tiers: [{ min: 3, yen: 2000 }] }];
    const withNone = repricer(periodWith({ backs }));
    expect([2, 3].map((main) => withNone({ counts: { main } }).backPay)).toEqual([2000, 6000]);
  });

  test("typed bottles move a slide by the points of their average price", () => {
    const byPoints = {
      time: { baseRate: 3000, slideBy: "points", step: { every: 1, add: 100 } },
      backs: ["bottle", "food"].map((id) => ({ id, points: 1, pointsEvery: 10_000 })),
    };
    const withTwo = repricer(periodWith(byPoints, [shiftOn(1, { visits: [{ items: bottles }] })]));
    expect([1, 2, 3].map((bottle) => withTwo({ counts: { bottle } }).rate)).toEqual([
      3200, 3400, 3600,
    ]);
  });

  test("typed days are paid for in a shop that pays by the day", () => {
    const daily = repricer(periodWith({ time: { paidBy: "day", baseRate: 20_000 } }));
    expect(daily({ days: 3 }).timePay).toBe(60_000);
    expect(daily({ quantities: { time: 2 } })).toMatchObject({ timePay: 40_000, daysWorked: 2 });
  });
});
