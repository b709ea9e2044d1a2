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

describe("the next tier is the nearest above her that pays more, in any order", () => {
  // She is at 25,000. A lower tier pays more than hers, and the one just above pays the same.
  const tiersOf = (figure, [lower, hers, better, best]) =>
    [
      [50_000, best],
      [10_000, lower],
      [40_000, better],
      [30_000, hers],
      [20_000, hers],
    ].map(([min, value]) => ({ min, [figure]: value }));
  const rising = (figure) => tiersOf(figure, [3500, 3000, 4000, 5000]);
  const adjustment = (effect, tiers) => ({
    time: { baseRate: 2000 },
    adjustments: [{ id: "a", effect, by: "sales", tiers }],
  });
  const backs = [
    { id: "main", yen: 9000 },
    { id: "drink", tierBy: "sales", tiers: rising("yen") },
  ];

  test.each([
    ["of a slide", { time: { tiers: rising("rate") } }, 5 * 1000],
    ["of a share", { share: { tiers: rising("rateBp") } }, 16_000 - 7500],
    ["of a back", { backs }, 2 * 1000],
    ["of a bonus in yen", adjustment("add", rising("yen")), 1000],
    ["of a bonus on pay", adjustment("add", rising("rateBp")), 4000 - 3000],
    ["of a cut", adjustment("cut", tiersOf("rateBp", [1000, 2000, 500, 0])), 2000 - 500],
  ])("%s", (_, terms, adds) => {
    expect(nextTiers(withVisit(terms, { sales: 25_000, drinks: 2 }))).toMatchObject([
      { gap: 15_000, adds },
    ]);
  });
});

test("a share that she hasn't reached adds the whole of it", () => {
  const share = { tiers: [{ min: 100_000, rateBp: 5000 }] };
  expect(nextTiers(withVisit({ share }, { sales: 60_000 }))).toMatchObject([
    { gap: 40_000, adds: 50_000 },
  ]);
});

test("fixed pay, a step of ¥0 and a ratio's bands have no next tier", () => {
  const times = [
    { baseRate: 3000 },
    { step: { every: 10_000, add: 0 } },
    { baseRate: 3000, slideBy: "salesRatio", tiers: [{ min: 150, rate: 5000 }] },
  ];
  expect(times.map((time) => nextTiers(periodWith({ time })))).toEqual([[], [], []]);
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

  const nextBand = (terms, sales) => ratioOutlook(withVisit(terms, { sales }))[0].next;

  test("exactly on a band's edge is one yen of sales from leaving it", () => {
    expect(nextBand({ time, adjustments: [cut] }, 20_000)).toMatchObject({
      gap: 1,
      value: 99,
      adds: 1000,
    });
  });

  test("counts a fee that the next band saves", () => {
    const fee = { ...cut, effect: "deduct", tiers: [{ min: 100, yen: 3000 }] };
    expect(nextBand({ time, adjustments: [fee] }, 19_000)).toMatchObject({
      gap: 1001,
      adds: 0,
      saves: 3000,
    });
  });

  test("passes over a band that pays no more, though the sales themselves would", () => {
    const level = { ...cut, tiers: cut.tiers.map(({ min }) => ({ min, rateBp: 1000 })) };
    const terms = { time, share: { tiers: [{ min: 0, rateBp: 1000 }] }, adjustments: [level] };
    expect(nextBand(terms, 19_000)).toMatchObject({ gap: 6001, adds: 22_500 - (21_900 - 2190) });
  });

  test("leads to a slide's next step", () => {
    const slide = {
      ...time,
      slideBy: "salesRatio",
      tiers: [{ min: 100, rate: 4500 }],
      step: { every: 20, add: 100 },
    };
    expect(nextBand({ time: slide }, 26_000)).toMatchObject({
      gap: 2000,
      progress: 26 / 28,
      value: 140,
      adds: 500,
    });
  });

  test("promises no band that sales can't reach, or that leaves next period's rate as it is", () => {
    const backs = [{ id: "main", rateBp: 10_000 }];
    expect(nextBand({ time, backs, adjustments: [cut] }, 0)).toBeNull();
    const level = {
      ...time,
      slideBy: "salesRatio",
      slideFrom: "lastPeriod",
      tiers: [{ min: 150, rate: 4000 }],
    };
    expect(nextBand({ time: level }, 19_000)).toBeNull();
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
