import { periodWith, shiftOn } from "../../../test/payInputs";
import { buildStatement, entryAmount, linesToShow } from "../pay";

const statementOf = (...input) => buildStatement(periodWith(...input));
const oneVisit = (visit) => [shiftOn(1, { visits: [visit] })];
const HALF = [{ min: 0, rateBp: 5000 }];

describe("time", () => {
  test("standby is capped at the paid minutes, and comes out of what early time leaves", () => {
    const time = { baseRate: 3000, standbyRate: 1200 };
    const shifts = [shiftOn(1, { to: "22:10", standbyMinutes: 500 })];
    expect(statementOf({ time }, shifts).timePay).toBe(2400);
    const early = { minutes: 30, rate: 2000 };
    expect(statementOf({ time: { ...time, early } }, shifts).timePay).toBe(1000 + 1800);
  });

  test("standby is a line of its own, rounded down by itself, even at her usual rate", () => {
    const time = { baseRate: 1000, standbyRate: 1000 };
    expect(statementOf({ time }, [shiftOn(1, { standbyMinutes: 10 })]).timePay).toBe(4833 + 166);
  });

  test("a shift's length is rounded, and not its clock, unless the terms say so", () => {
    const shifts = [shiftOn(1, { from: "20:10", to: "25:10" })];
    expect(statementOf({ time: { baseRate: 3000 } }, shifts).timePay).toBe(15_000);
    expect(statementOf({ time: { baseRate: 3000, roundClock: true } }, shifts).timePay).toBe(
      14_250,
    );
  });

  test.each([
    [18_000, null],
    [null, 18_000],
  ])("a day of shifts at %s and then %s pays the higher rate", (first, second) => {
    const shifts = [
      shiftOn(1, { to: "21:00", rate: first }),
      shiftOn(1, { from: "22:00", rate: second }),
    ];
    expect(statementOf({ time: { paidBy: "day", baseRate: 15_000 } }, shifts).timePay).toBe(18_000);
  });

  test("net by the hour counts unpaid minutes too, and waits for every shift to end", () => {
    const terms = { time: { baseRate: 3000 }, withholding: { method: "A", rateBp: 1000 } };
    const ended = shiftOn(1, { to: "25:10" });
    // ¥13,500 for 310 minutes.
    expect(statementOf(terms, [ended])).toMatchObject({ netPerHour: 2612, provisional: false });
    expect(statementOf(terms, [ended, shiftOn(2, { to: null })])).toMatchObject({
      netPerHour: null,
      provisional: true,
    });
    expect(statementOf(terms, [])).toMatchObject({ netPerHour: null, provisional: false });
  });

  test("early time runs from the rounded start, and only in an hourly shop", () => {
    const time = {
      baseRate: 6000,
      paidFrom: 1205,
      roundClock: true,
      early: { until: 1260, rate: 600 },
    };
    const shifts = [
      shiftOn(1, { from: "19:00", to: "22:14" }),
      shiftOn(2, { from: "21:30", to: "22:00" }),
    ];
    expect(statementOf({ time }, shifts)).toMatchObject({ paidMinutes: 135, timePay: 450 + 9000 });
    expect(statementOf({ time: { ...time, paidBy: "day" } }, shifts).timePay).toBe(12_000);
  });

  test("a shift that ends before paid time starts pays nothing, and is still a day worked", () => {
    const time = { baseRate: 3000, paidFrom: 1260, roundClock: true };
    expect(statementOf({ time }, [shiftOn(1, { to: "20:50" })])).toMatchObject({
      daysWorked: 1,
      paidMinutes: 0,
      days: [{ date: "2027-06-01", gross: 0 }],
    });
  });

  test("a shift across time zones is paid for the time that passed", () => {
    const shift = { ...shiftOn(1, { from: "19:52" }), end: "2027-06-02T00:08+08:00" };
    expect(statementOf({ time: { roundClock: true } }, [shift]).paidMinutes).toBe(300);
  });

  test("pay for the period needs a shift, and takes no shift's own rate", () => {
    const time = {
      paidBy: "period",
      baseRate: 100_000,
      guaranteedRate: 150_000,
      guaranteeUntil: "2027-06-14",
    };
    expect(statementOf({ time }, []).timePay).toBe(0);
    expect(statementOf({ time }, [shiftOn(1, { rate: 5 })]).timePay).toBe(100_000);
  });

  test("the statement says when a guarantee lifts the rate, and until when", () => {
    const guaranteeOf = (guaranteedRate, guaranteeUntil) =>
      statementOf({ time: { baseRate: 3500, guaranteedRate, guaranteeUntil } }).guarantee;
    const lifted = { rate: 5000, inPlaceOf: 3500 };
    expect(guaranteeOf(5000, "2027-06-15")).toEqual({ ...lifted, until: null });
    expect(guaranteeOf(5000, "2027-06-01")).toEqual({ ...lifted, until: "2027-06-01" });
    expect([guaranteeOf(5000, "2027-05-31"), guaranteeOf(3500, null)]).toEqual([null, null]);
  });

  test("steps of points are whole despite binary fractions", () => {
    const terms = {
      time: {
        slideBy: "points",
        tiers: [{ min: 0.1, rate: 3000 }],
        step: { every: 0.1, add: 100 },
      },
      backs: [{ id: "drink", points: 0.1 }],
    };
    expect(statementOf(terms, oneVisit({ drinks: 3 })).rate).toBe(3200);
  });
});

describe("sales pay against time pay", () => {
  const shifts = oneVisit({ designation: "main", sales: 30_000 });
  const backs = [{ id: "main", yen: 5000, paidNightly: true }];
  const under = (combine, baseRate) =>
    statementOf({ time: { baseRate }, share: { tiers: HALF, combine }, backs }, shifts);

  test("time wins a tie", () => {
    expect(under("higher", 3000)).toMatchObject({ timePay: 15_000, salesPay: 0 });
    expect(under("higherWithBacks", 2000)).toMatchObject({
      timePay: 10_000,
      salesPay: 0,
      backPay: 5000,
    });
  });

  test("sales below the first tier earn no share", () => {
    const salesPayFrom = (min) =>
      statementOf({ share: { tiers: [{ min, rateBp: 5000 }] } }, shifts).salesPay;
    expect([30_000, 30_001].map(salesPayFrom)).toEqual([15_000, 0]);
  });

  test("a back paid that night is an advance even when backs lose", () => {
    expect(under("higherWithBacks", 1999)).toMatchObject({
      gross: 15_000,
      backPay: 0,
      advances: 5000,
    });
  });
});

describe("backs", () => {
  const prices = [
    { id: "early", yen: 5000, until: 1260 },
    { id: "small", yen: 100 },
  ];
  const backPayOf = (visit) =>
    statementOf({ backs: [{ id: "douhan", yen: 1000, rateBp: 1000, prices }] }, oneVisit(visit))
      .backPay;

  test.each([
    ["no time takes the back's own", { douhan: true }, 1000],
    [
      "a price that is gone falls to the time's",
      { douhan: true, at: "20:00", priceIds: { douhan: "x" } },
      5000,
    ],
    [
      "the back's id names its own price",
      { douhan: true, at: "20:00", priceIds: { douhan: "douhan" } },
      1000,
    ],
    [
      "an item goes by its visit's time, not its priceIds",
      { at: "20:00", priceIds: { douhan: "small" }, items: [{ backId: "douhan" }] },
      5000,
    ],
    ["a typed ¥0 pays nothing", { items: [{ backId: "douhan", amount: 9000, yen: 0 }] }, 0],
    [
      "a typed yen is for the whole item",
      { items: [{ backId: "douhan", quantity: 3, yen: 700 }] },
      700,
    ],
    [
      "a cost above the amount takes from no other item",
      {
        items: [
          { backId: "douhan", amount: 1000, cost: 5000 },
          { backId: "douhan", amount: 8000 },
        ],
      },
      2800,
    ],
  ])("%s", (name, visit, yen) => expect(backPayOf(visit)).toBe(yen));

  test.each([
    ["00:00", 5000],
    ["21:00", 5000],
    ["21:01", 3000],
    ["22:01", 1000],
  ])("a visit at %s takes the earliest price that it is in time for, in any order", (at, yen) => {
    const listed = [...prices, { id: "later", yen: 3000, until: 1320 }];
    for (const order of [listed, [...listed].reverse()]) {
      const backs = [{ id: "douhan", yen: 1000, prices: order }];
      expect(statementOf({ backs }, oneVisit({ douhan: true, at })).backPay).toBe(yen);
    }
  });

  test("an amount in a night's totals is paid at its price, even with no further unit", () => {
    const backs = [{ id: "bottle", prices: [{ id: "champagne", rateBp: 2000 }] }];
    const items = [{ backId: "bottle", priceId: "champagne", quantity: 0, amount: 5000 }];
    expect(statementOf({ backs }, [shiftOn(1, { totals: { sales: 0, items } })]).backPay).toBe(
      1000,
    );
  });

  test("a bottle that pays no back still gives points for its whole price", () => {
    const terms = {
      time: { baseRate: 3000, slideBy: "points", tiers: [{ min: 3, rate: 4000 }] },
      backs: [{ id: "bottle", rateBp: 1000, points: 1, pointsEvery: 10_000 }],
    };
    const items = [{ backId: "bottle", amount: 30_000, cost: 30_000 }];
    expect(statementOf(terms, oneVisit({ items }))).toMatchObject({ backPay: 0, timePay: 20_000 });
  });

  test("only an item outside sales comes off them, and one whose back is gone pays nothing", () => {
    const backs = [
      { id: "bottle", rateBp: 1000, outsideSales: true },
      { id: "food", rateBp: 1000 },
    ];
    const items = [
      { backId: "bottle", amount: 20_000 },
      { backId: "food", amount: 4000 },
      { backId: "gone", amount: 1000, yen: 500 },
    ];
    expect(
      statementOf({ share: { tiers: HALF }, backs }, oneVisit({ sales: 50_000, items })),
    ).toMatchObject({ salesPay: 15_000, backPay: 2400 });
  });

  test("a tier keeps the figure that it leaves out, and may set one to 0", () => {
    const payAt = (tier) =>
      statementOf(
        { backs: [{ id: "main", yen: 1000, rateBp: 1000, tiers: [{ min: 1, ...tier }] }] },
        oneVisit({ designation: "main", sales: 5000 }),
      ).backPay;
    expect([{ yen: 2000 }, { rateBp: 2000 }, { yen: 0 }].map(payAt)).toEqual([2500, 2000, 500]);
  });
});

describe("ratios", () => {
  test("0 ÷ 0 is 0, and a ratio stops at 9,999", () => {
    expect(statementOf({}).payRatio).toBe(0);
    expect(statementOf({ time: { baseRate: 3000 } }, oneVisit({ sales: 100 })).payRatio).toBe(9999);
  });

  test("last period's ratio counts a guarantee that ended with that period", () => {
    const time = {
      paidBy: "period",
      baseRate: 100_000,
      guaranteedRate: 200_000,
      guaranteeUntil: "2027-05-31",
      slideBy: "salesRatio",
      slideFrom: "lastPeriod",
      tiers: [
        { min: 150, rate: 120_000 },
        { min: 300, rate: 150_000 },
      ],
    };
    const previousShifts = [shiftOn(-3, { visits: [{ sales: 300_000 }] })];
    expect(statementOf({ time }, [shiftOn(1)], { previousShifts })).toMatchObject({
      slide: { value: 150, min: 150 },
      timePay: 120_000,
    });
  });

  test("a slide by last period's ratio measures both periods at the base rate", () => {
    const time = {
      baseRate: 2000,
      slideBy: "salesRatio",
      slideFrom: "lastPeriod",
      tiers: [{ min: 300, rate: 4000 }],
    };
    const previousShifts = [shiftOn(-3, { visits: [{ sales: 30_000 }] })];
    expect(statementOf({ time }, oneVisit({ sales: 20_000 }), { previousShifts })).toMatchObject({
      rate: 4000,
      payRatio: 50,
    });
  });
});

describe("what comes off", () => {
  test("a ride typed as ¥0 is free, and one left blank takes the shop's price", () => {
    const deductions = [{ id: "ride", label: "送り", kind: "perUse", yen: 1500 }];
    const shifts = [0, null].map((yen, day) =>
      shiftOn(day + 1, { uses: [{ deductionId: "ride", yen }] }),
    );
    expect(statementOf({ deductions }, shifts).deductionTotal).toBe(1500);
  });

  test("a fee's line says when its uses don't come to count × the shop's price", () => {
    const deductions = [{ id: "ride", kind: "perUse", yen: 1500 }];
    const lineWith = (yen) => {
      const uses = [{ deductionId: "ride" }, { deductionId: "ride", yen }];
      return statementOf({ deductions }, [shiftOn(1, { uses })]).lines.find((it) => it.charged);
    };
    expect(lineWith(null)).toMatchObject({ amount: 3000, hasOwnPrices: false });
    expect(lineWith(500)).toMatchObject({ amount: 2000, hasOwnPrices: true });
  });

  test("the use of a fee that is gone costs nothing", () => {
    const uses = [{ deductionId: "gone", yen: 1500 }];
    expect(statementOf({}, [shiftOn(1, { uses })]).deductionTotal).toBe(0);
  });

  test("a cut takes only a rate of pay, and no adjustment applies without a shift", () => {
    const tiers = [{ min: 0, yen: 700, rateBp: 1000 }];
    const adjustments = ["cut", "deduct"].map((effect) => ({
      id: effect,
      effect,
      by: "days",
      of: "sales",
      tiers,
    }));
    const terms = { time: { baseRate: 2000 }, adjustments };
    expect(statementOf(terms, oneVisit({ sales: 50_000 }))).toMatchObject({
      adjustmentPay: -1000,
      deductionTotal: 5700,
    });
    expect(statementOf(terms, [])).toMatchObject({ gross: 0, deductionTotal: 0 });
  });

  test("a fine takes its date's rate, unless she typed its amount or its rule is gone", () => {
    const terms = {
      time: { baseRate: 3000, guaranteedRate: 4000, guaranteeUntil: "2027-06-01" },
      fines: [{ id: "late", yen: 1, rateBp: 5000, perMinutes: 30 }],
    };
    const entries = [
      { date: "2027-06-01", minutes: 30 },
      { date: "2027-06-02", minutes: 31 },
      { date: "2027-06-02" },
      { date: "2027-06-02", minutes: 31, yen: 0 },
      { date: "2027-06-02", minutes: 31, fineId: "gone" },
    ].map((entry, id) => ({ id: `${id}`, kind: "fine", fineId: "late", ...entry }));
    const statement = statementOf(terms, [shiftOn(1, { rate: 9000 })], { entries });
    expect(entries.map(({ id }) => entryAmount(statement, id))).toEqual([2001, 3002, 0, 0, 0]);
  });

  test("three advances or more are shown as one line", () => {
    const shown = (count) => {
      const entries = [1000, 2000, 4000]
        .slice(0, count)
        .map((yen) => ({ id: `${yen}`, date: "2027-06-01", kind: "advance", yen }));
      return linesToShow(statementOf({}, [], { entries })).filter(
        (line) => line.total === "advances",
      );
    };
    expect(shown(2)).toMatchObject([{ amount: 1000 }, { amount: 2000 }]);
    expect(shown(3)).toMatchObject([{ amount: 7000, count: 3, records: { length: 3 } }]);
  });
});

test.each([
  { time: { slideBy: "drinks" } },
  { time: { slideBy: "toString" } },
  { time: { paidBy: "week" } },
  { time: { slideFrom: "next" } },
  { share: { combine: "lower" } },
  { share: { tierBy: "count:" } },
  { salesCounted: "some" },
  { ratioPay: "backs" },
  { backs: [{ id: "main", tierBy: "x" }] },
  { deductions: [{ id: "a", kind: "perHour" }] },
  { adjustments: [{ id: "a", effect: "halve", by: "days" }] },
  { adjustments: [{ id: "a", effect: "add", by: "days", of: "net" }] },
  { adjustments: [{ id: "a", effect: "add" }] },
  { withholding: { method: "D" } },
])("an unknown key is an error: %j", (terms) => {
  expect(() => statementOf(terms)).toThrow(/^Unknown /);
});

test("an unknown kind of entry is an error", () => {
  const entries = [{ id: "a", date: "2027-06-01", kind: "tip", yen: 1 }];
  expect(() => statementOf({}, [], { entries })).toThrow("Unknown entry kind: tip");
});
