import { randomOwnPeriod } from "../../../test/ownRules";
import { periodWith, shiftOn } from "../../../test/payInputs";
import { seeded } from "../../../test/random";
import { buildStatement, nextTiers, ratioOutlook, ratiosUsed } from "../pay";
import { PAY_SYSTEMS } from "../shop/schema";

const withVisit = (terms, visit) => periodWith(terms, [shiftOn(1, { visits: [visit] })]);

test("a slide goes on in steps, and the next is the first that beats a guarantee", () => {
  const time = { tiers: [{ min: 50_000, rate: 3000 }], step: { every: 100_000, add: 200 } };
  const next = (more) => nextTiers(withVisit({ time: { ...time, ...more } }, { sales: 170_000 }));
  expect(next({})).toMatchObject([{ kind: "slide", gap: 80_000, rate: 3400, adds: 1000 }]);
  expect(next({ guaranteedRate: 3600 })).toMatchObject([{ gap: 280_000, rate: 3800, adds: 1000 }]);
});

test("a quota, a bonus by days and a back by hours each say what is left and what it brings", () => {
  const terms = {
    backs: [
      { id: "douhan", yen: 3000 },
      {
        id: "main",
        yen: 1000,
        tierBy: "hours",
        tiers: [
          { min: 6, yen: 900 },
          { min: 7.5, rateBp: 1000 },
        ],
      },
    ],
    adjustments: [
      {
        id: "quota",
        effect: "deduct",
        by: "count:douhan",
        tiers: [{ min: 0, yen: 10_000 }, { min: 3 }],
      },
      { id: "perfect", effect: "add", by: "days", tiers: [{ min: 12, yen: 20_000 }] },
      {
        id: "welfare",
        effect: "deduct",
        by: "days",
        tiers: [
          { min: 0, yen: 500 },
          { min: 5, yen: 900 },
        ],
      },
    ],
  };
  expect(
    nextTiers(withVisit(terms, { designation: "main", douhan: true, sales: 8000 })),
  ).toMatchObject([
    { kind: "back", by: "hours", gap: 2.5, yen: 1000, rateBp: 1000, adds: 800 },
    { kind: "deduct", by: "count:douhan", gap: 2, adds: 6000, saves: 10_000 },
    { kind: "add", by: "days", gap: 11, progress: 1 / 12, adds: 20_000, saves: -400 },
  ]);
});

describe("her pay ratio", () => {
  const cut = {
    id: "cut",
    effect: "cut",
    by: "payRatio",
    tiers: [
      { min: 80, rateBp: 1000 },
      { min: 100, rateBp: 1500 },
    ],
  };
  const time = { baseRate: 4000 };

  test("is shown only where the shop pays by it", () => {
    expect(ratiosUsed({ time, share: { tierBy: "payRatio" } })).toEqual([]);
    expect(ratioOutlook(periodWith({ time }))).toEqual([]);
    expect(ratiosUsed({ time, adjustments: [cut] })).toEqual(["payRatio"]);
  });

  test("names the least sales that leave a band, and nothing in the best one", () => {
    const outlook = (sales) => ratioOutlook(withVisit({ time, adjustments: [cut] }, { sales }));
    expect(outlook(19_000)).toMatchObject([
      {
        by: "payRatio",
        value: 105,
        pay: 20_000,
        sales: 19_000,
        next: { gap: 1001, value: 99, adds: 1000 },
      },
    ]);
    expect(outlook(25_001)).toMatchObject([{ value: 79, next: null }]);
  });

  test("allows for the pay that those sales themselves bring", () => {
    const terms = { time: { ...time, tiers: [{ min: 20_000, rate: 5000 }] }, adjustments: [cut] };
    expect(ratioOutlook(withVisit(terms, { sales: 19_000 }))[0].next).toMatchObject({
      gap: 6001,
      value: 99,
    });
  });

  test("a sales ratio that sets next period's rate adds nothing to this one", () => {
    const slide = {
      ...time,
      slideBy: "salesRatio",
      slideFrom: "lastPeriod",
      tiers: [{ min: 150, rate: 5000 }],
    };
    expect(ratioOutlook(withVisit({ time: slide }, { sales: 19_000 }))).toMatchObject([
      { by: "salesRatio", value: 95, next: { gap: 11_000, value: 150, adds: null } },
    ]);
  });

  test("logging the sales that it asks for gives the ratio and the pay that it promised", () => {
    let checked = 0;
    for (let seed = 0; seed < 200; seed++) {
      const input = randomOwnPeriod(seeded(seed), PAY_SYSTEMS[seed % 4]);
      for (const { by, next } of ratioOutlook(input).filter((it) => it.next?.adds > 0)) {
        const table = {
          id: "more",
          designation: "main",
          sales: next.gap,
          items: [{ backId: "main", quantity: -1 }],
        };
        const [first, ...others] = input.shifts;
        const after = {
          ...input,
          shifts: [{ ...first, visits: [...first.visits, table] }, ...others],
        };
        expect(ratioOutlook(after).find((it) => it.by === by).value).toBe(next.value);
        expect(buildStatement(after).gross - buildStatement(input).gross).toBe(next.adds);
        checked += 1;
      }
    }
    expect(checked).toBeGreaterThan(50);
  });
});
