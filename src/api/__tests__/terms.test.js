import { addShift, addShop, addVisit, newPhone, refusal, setNow } from "../../../test/phone";
import { shopInput } from "../../../test/shops";
import { entryApi } from "../../../test/singleRecords";
import { EARLIEST_DATE } from "../../constants/limits";
import { effectsText } from "../../helpers/termsChangeWords";
import { payApi } from "../payApi";
import { shopApi } from "../shopApi";
import { termsApi } from "../termsApi";

const BOTTLE = { id: "bottle", label: "ボトル", rateBp: 1000 };
const WELFARE = { id: "welfare", label: "厚生費", kind: "perShift", yen: 500 };
const RAISE = shopInput({ terms: { time: { baseRate: 3500 } } });
const CLOSING_20 = { type: "monthly", anchor: 20 };
const FLAT_10 = { kind: "withholding", method: "A", rateBp: 1000 };
const MONTHS = ["2027-05-10", "2027-06-10", "2027-07-10"];

let shopId;
const statementOn = (date) => payApi.statement(shopId, date);
const rates = () =>
  Promise.all(MONTHS.map(async (date) => (await statementOn(date)).statement.rate));

const periodOn = async (date) => Object.values((await statementOn(date)).period).join(" ");
const pay = (date, actualPaid) => payApi.savePayslip(shopId, date, { actualPaid });

/** The change that she makes by opening the terms in force and altering them with `alter`. */
async function edit(scope, alter) {
  const { inForce, cutoffMinutes } = await shopApi.get(shopId);
  const input = { ...JSON.parse(JSON.stringify(inForce)), cutoffMinutes };
  alter(input, input.terms);
  return { kind: "edit", startsOn: inForce.startsOn, input: shopInput(input), scope };
}
const save = async (scope, alter, answers) =>
  termsApi.apply(shopId, await edit(scope, alter), answers);
const review = async (scope, alter, answers) =>
  termsApi.review(shopId, await edit(scope, alter), answers);
const rateOf = (yen) => (_, terms) => (terms.time.baseRate = yen);
const cycleOf = (cycle) => (shop) => (shop.cycle = cycle);
const drinkOf = (price) => (_, terms) =>
  Object.assign(
    terms.backs.find(({ id }) => id === "drink"),
    price,
  );
const removal = (startsOn) => ({ kind: "removal", startsOn });
const lossesOf = ({ unpriced }) => unpriced.map(({ id, loss }) => `${id} ${loss}`);

beforeEach(async () => {
  setNow("2027-06-12T12:00");
  await newPhone();
  shopId = await addShop({ terms: { backs: [BOTTLE], deductions: [WELFARE] } });
});

test.each([
  ["thisPeriod", [3000, 3500, 3500]],
  ["nextPeriod", [3000, 3000, 3500]],
  ["correction", [3500, 3500, 3500]],
  ["2027-05-20", [3500, 3500, 3500]],
])("a raise as %s pays May, June and July %j", async (scope, expected) => {
  await termsApi.save(shopId, EARLIEST_DATE, RAISE, scope);
  expect(await rates()).toEqual(expected);
});

test("a version entered by mistake can be removed, but not the first", async () => {
  await termsApi.save(shopId, EARLIEST_DATE, RAISE, "nextPeriod");
  await termsApi.apply(shopId, removal("2027-07-01"));
  expect(await rates()).toEqual([3000, 3000, 3000]);
  await expect(termsApi.apply(shopId, removal(EARLIEST_DATE))).rejects.toEqual(refusal("invalid"));
});

describe("with a raise waiting", () => {
  beforeEach(async () => {
    await save("nextPeriod", rateOf(4000));
    for (const date of MONTHS) await addShift(shopId, date);
    setNow("2027-06-12T12:00");
  });
  const july = async () => {
    setNow("2027-08-01T12:00");
    return (await statementOn(MONTHS[2])).statement;
  };

  test("another change from the same period holds beside it", async () => {
    await save("nextPeriod", drinkOf({ yen: 300 }));
    expect((await july()).timePay).toBe(20_000);
    expect((await statementOn(MONTHS[2])).input.terms.backs[3]).toMatchObject({ yen: 300 });
  });

  test("a fee added from this period goes on", async () => {
    await save("thisPeriod", (_, terms) => terms.deductions.push({ ...WELFARE, id: "hair" }));
    expect(await july()).toMatchObject({ rate: 4000, deductionTotal: 1000 });
    expect((await statementOn(MONTHS[0])).statement.deductionTotal).toBe(500);
  });

  test("a correction leaves it alone, and she is told so", async () => {
    const { outranked } = await review("correction", rateOf(3200));
    expect(outranked).toMatchObject({
      startsOn: "2027-07-01",
      kept: { terms: { time: { baseRate: 4000 } } },
    });
    await save("correction", rateOf(3200));
    expect(await rates()).toEqual([3200, 3200, 4000]);
  });

  test("pay by the day doesn't turn its hourly rate into a day's", async () => {
    await save("thisPeriod", (_, { time }) =>
      Object.assign(time, { paidBy: "day", baseRate: 18_000 }),
    );
    expect((await statementOn(MONTHS[1])).statement.timePay).toBe(18_000);
    expect((await july()).timePay).toBe(20_000);
  });

  test.each([
    ["2027-06-21", 4000],
    ["2027-07-21", 3000],
  ])("a corrected closing day moves it to %s, and keeps the period whole", async (start, rate) => {
    const { question } = await review("correction", cycleOf(CLOSING_20));
    expect(question).toMatchObject({ kind: "start", options: ["2027-06-21", "2027-07-21"] });
    await expect(save("correction", cycleOf(CLOSING_20))).rejects.toEqual(
      refusal("termsUnsettled"),
    );

    await save("correction", cycleOf(CLOSING_20), { [question.key]: start });
    expect(await periodOn("2027-07-01")).toBe("2027-06-21 2027-07-20");
    expect((await july()).rate).toBe(rate);
    expect((await statementOn("2027-08-01")).statement.rate).toBe(4000);
  });

  test("a closing day corrected after it has begun was wrong before it too", async () => {
    setNow("2027-07-15T12:00");
    await save("correction", cycleOf(CLOSING_20), { "start:2027-07-01": "2027-06-21" });
    expect(await periodOn("2027-07-01")).toBe("2027-06-21 2027-07-20");
  });

  test("the one-tap tax fix reaches it, past a later payslip, and leaves earlier periods", async () => {
    await addShift(shopId, "2027-04-10");
    await pay(MONTHS[0], 13_000);
    await pay(MONTHS[1], 12_969);
    const change = { kind: "cause", date: MONTHS[0], cause: FLAT_10 };
    expect(await termsApi.review(shopId, change)).toMatchObject({
      span: { start: "2027-05-01", end: "2099-12-31" },
      repriced: [{ period: { start: "2027-06-01" }, before: 12_969, after: 13_000 }],
    });
    await termsApi.apply(shopId, change);
    const taxOn = async (date) => (await statementOn(date)).input.terms.withholding.rateBp;
    expect(await Promise.all(["2027-04-10", ...MONTHS].map(taxOn))).toEqual([
      1021, 1000, 1000, 1000,
    ]);
  });
});

test("a waiting change of period outlives another change", async () => {
  await save("nextPeriod", cycleOf(CLOSING_20));
  await save("nextPeriod", drinkOf({ yen: 300 }));
  expect(await periodOn("2027-07-10")).toBe("2027-07-01 2027-07-20");
});

test("a raise from a past period says first which checked periods change", async () => {
  for (const month of ["03", "04", "05"]) {
    await addShift(shopId, `2027-${month}-10`);
    await pay(`2027-${month}-10`, 12_969);
  }
  const { repriced } = await review("2027-04-30", rateOf(4000));
  expect(repriced.map(({ period, before, after }) => [period.start, before, after])).toEqual([
    ["2027-04-01", 12_969, 17_458],
    ["2027-05-01", 12_969, 17_458],
  ]);
});

test("a new name is dated with the terms", async () => {
  await save("nextPeriod", (shop) => (shop.name = "Bar Two"));
  const nameOn = async (date) => (await statementOn(date)).shop.name;
  expect(await Promise.all(MONTHS.map(nameOn))).toEqual(["Club Ran", "Club Ran", "Bar Two"]);
  expect((await shopApi.list())[0].name).toBe("Club Ran");
  setNow("2027-07-02T12:00");
  expect((await shopApi.list())[0].name).toBe("Bar Two");
});

describe("records that would lose pay", () => {
  test("removing items warns only for the periods that use them, and earlier ones keep them", async () => {
    const { id } = await addShift(shopId, "2027-05-10");
    await addVisit({ shiftId: id }, { items: [{ backId: "bottle", quantity: 1, amount: 50_000 }] });
    const lossesFrom = async (scope) =>
      lossesOf(
        await termsApi.review(shopId, {
          kind: "edit",
          startsOn: EARLIEST_DATE,
          input: RAISE,
          scope,
        }),
      );
    expect(await Promise.all(["thisPeriod", "nextPeriod", "correction"].map(lossesFrom))).toEqual([
      [],
      [],
      ["bottle removed", "welfare removed"],
    ]);
    await termsApi.save(shopId, EARLIEST_DATE, RAISE, "thisPeriod");
    expect((await statementOn("2027-05-10")).statement).toMatchObject({
      backPay: 5000,
      deductionTotal: 500,
    });
  });

  test("an item that she never logged is dropped with no warning", async () => {
    const { id } = await addShift(shopId, "2027-05-10", "20:00-01:00", {
      uses: [{ deductionId: "bottle-keep", yen: null }],
    });
    await addVisit({ shiftId: id }, { items: [{ backId: "main", quantity: 1, amount: 0 }] });
    const dropAll = (_, terms) => Object.assign(terms, { backs: [], deductions: [] });
    expect(lossesOf(await review("correction", dropAll))).toEqual(["welfare removed"]);
  });

  test.each([
    [null, []],
    [900, ["welfare ownPrices"]],
  ])("a fee used at %s that becomes one for each shift warns of %j", async (yen, losses) => {
    const kindOf = (kind) => (_, terms) => (terms.deductions[0].kind = kind);
    await save("correction", kindOf("perUse"));
    await addShift(shopId, "2027-06-10", "20:00-01:00", {
      uses: [{ deductionId: "welfare", yen }],
    });
    expect(lossesOf(await review("correction", kindOf("perShift")))).toEqual(losses);
  });

  test("drinks logged with no price warn when their back becomes a percentage", async () => {
    await save("correction", drinkOf({ yen: 300 }));
    const { id } = await addShift(shopId, "2027-06-10");
    const toPercent = drinkOf({ yen: 0, rateBp: 2000 });
    expect(lossesOf(await review("correction", toPercent))).toEqual([]);
    await addVisit({ shiftId: id }, { drinks: 2 });
    expect(lossesOf(await review("correction", toPercent))).toEqual(["drink needsPrice"]);
  });

  test("a price and a fine that records name warn when they go", async () => {
    await save("correction", (shop, terms) => {
      drinkOf({ yen: 300, prices: [{ id: "large", label: "L", yen: 1000 }] })(shop, terms);
      terms.fines = [{ id: "absent", label: "当欠", yen: 5000 }];
    });
    const { id } = await addShift(shopId, "2027-06-10");
    await addVisit({ shiftId: id }, { drinks: 1, priceIds: { drink: "large" } });
    await entryApi.save({
      id: "fine",
      shopId,
      date: "2027-06-09",
      kind: "fine",
      label: "",
      fineId: "absent",
      minutes: 0,
      yen: null,
      shiftId: null,
    });
    const found = await review("correction", (shop, terms) => {
      drinkOf({ prices: [] })(shop, terms);
      terms.fines = [];
    });
    expect(lossesOf(found)).toEqual(["large priceRemoved", "absent removed"]);
  });
});

describe("an amount entered under another period type", () => {
  const WEEKLY = cycleOf({ type: "weekly", anchor: 0 });
  const HALVES = cycleOf({ type: "twiceMonthly", anchor: null });
  const paidOn = async (date) => (await statementOn(date)).payslip.actualPaid;
  beforeEach(() => pay("2027-05-10", 100_000));

  test("can keep its dates", async () => {
    const { question } = await review("correction", WEEKLY);
    expect(question).toMatchObject({ kind: "payslip", keptUntil: "2027-05-31" });
    await save("correction", WEEKLY, { [question.key]: "keep" });
    expect([await periodOn("2027-05-10"), await paidOn("2027-05-10")]).toEqual([
      "2027-05-01 2027-05-31",
      100_000,
    ]);
    expect(await periodOn("2027-06-01")).toBe("2027-06-01 2027-06-06");

    await pay("2027-06-01", 1);
    await expect(termsApi.apply(shopId, removal("2027-06-01"))).rejects.toEqual(
      refusal("termsUnsettled"),
    );
  });

  test.each([
    ["2027-05-15", [100_000, null]],
    ["2027-05-31", [null, 100_000]],
    ["clear", [null, null]],
  ])("can go to %s", async (answer, halves) => {
    await save("correction", HALVES, { "payslip:2027-05-01": answer });
    expect(await periodOn("2027-05-10")).toBe("2027-05-01 2027-05-15");
    expect([await paidOn("2027-05-10"), await paidOn("2027-05-20")]).toEqual(halves);
  });

  test("is added to another that moves to the same period", async () => {
    await save("correction", HALVES, { "payslip:2027-05-01": "2027-05-15" });
    await pay("2027-05-20", 50_000);
    const answers = { "payslip:2027-05-01": "2027-05-31", "payslip:2027-05-16": "2027-05-31" };
    await save("correction", cycleOf({ type: "monthly", anchor: 31 }), answers);
    expect(await paidOn("2027-05-10")).toBe(150_000);
  });
});

test("deleting May's terms says that a last-period slide reprices a checked June", async () => {
  const slide = { slideFrom: "lastPeriod", tiers: [{ min: 100_000, rate: 5000 }] };
  await save("correction", (_, terms) => Object.assign(terms.time, slide));
  await save("2027-05-01", cycleOf({ type: "twiceMonthly", anchor: null }));
  await save("thisPeriod", cycleOf({ type: "monthly", anchor: 31 }));
  await addVisit({ shiftId: (await addShift(shopId, "2027-05-10")).id }, { sales: 100_000 });
  await addShift(shopId, "2027-06-10");
  await pay("2027-06-10", 12_969);
  expect((await termsApi.review(shopId, removal("2027-05-01"))).repriced).toEqual([
    { period: { start: "2027-06-01", end: "2027-06-30" }, before: 12_969, after: 21_948 },
  ]);
});

test("last period's sales are read across a change of terms and a new year", async () => {
  const time = { slideFrom: "lastPeriod", tiers: [{ min: 100_000, rate: 5000 }] };
  await termsApi.save(
    shopId,
    EARLIEST_DATE,
    shopInput({ paySystem: "slide", terms: { time } }),
    "thisPeriod",
  );
  for (const date of ["2027-05-31", "2027-12-31"]) {
    await addVisit({ shiftId: (await addShift(shopId, date)).id }, { sales: 100_000 });
  }
  await addShift(shopId, "2028-01-05");
  expect(await rates()).toEqual([3000, 5000, 3000]);
  expect((await payApi.history(shopId, 2028)).periods).toMatchObject([{ due: 25_000 - 2552 }]);
});

test.each(["always", "2027-05-10"])(
  "an edit from %s reaches the terms that she opened",
  async (scope) => {
    await addShift(shopId, "2027-06-10");
    await save("thisPeriod", rateOf(4000));
    await save("nextPeriod", rateOf(5000));
    await save(scope, rateOf(4500));
    expect(await rates()).toEqual([4500, 4500, 5000]);
  },
);

test("a fee added for next period and again for this one is charged once in each", async () => {
  for (const scope of ["nextPeriod", "thisPeriod"]) {
    await save(scope, (_, terms) =>
      terms.deductions.push({ ...WELFARE, id: scope, label: "Locker" }),
    );
  }
  for (const date of MONTHS.slice(1)) {
    const { deductions } = (await statementOn(date)).input.terms;
    expect(deductions.map(({ label }) => label)).toEqual(["厚生費", "Locker"]);
  }
});

test.each([
  [{ yen: 0 }, "drink removed"],
  [{ yen: 0, prices: [{ id: "large", label: "L", yen: 800 }] }, "drink needsKind"],
])("a standard back that stops paying is warned of: %j", async (price, loss) => {
  await save("correction", drinkOf({ yen: 500 }));
  await addVisit({ shopId, date: "2027-06-10" }, { drinks: 10 });
  expect(lossesOf(await review("thisPeriod", drinkOf(price)))).toEqual([loss]);
  expect(lossesOf(await review("nextPeriod", drinkOf(price)))).toEqual([]);
});

describe("a second change to a rule that already has one waiting", () => {
  const timeOf =
    (changes) =>
    (_, { time }) =>
      Object.assign(time, changes);
  const tier =
    (at, changes) =>
    (_, { time }) =>
      Object.assign(time.tiers[at], changes);
  const newTier = (_, { time }) => time.tiers.push({ min: 500_000, rate: 6000 });
  const early =
    (changes) =>
    (_, { time }) =>
      Object.assign(time.early, changes);
  const inJuly = async () => (await statementOn(MONTHS[2])).input.terms;
  const DAILY = timeOf({ paidBy: "day", baseRate: 25_000 });
  const absent = (_, { fines }) => fines.push({ id: "absent", label: "当欠", rateBp: 30_000 });

  test.each([
    ["another tier's rate", "nextPeriod", tier(1, { rate: 5000 }), "100000:4000 300000:5000"],
    ["its threshold", "nextPeriod", tier(0, { min: 150_000 }), "150000:4000 300000:4500"],
    ["a new tier", "thisPeriod", newTier, "100000:4000 300000:4500 500000:6000"],
  ])("a tier's raise holds beside %s", async (_, scope, alter, expected) => {
    const tiers = [
      { min: 100_000, rate: 3500 },
      { min: 300_000, rate: 4500 },
    ];
    await save("correction", timeOf({ tiers }));
    await save("nextPeriod", tier(0, { rate: 4000 }));
    await save(scope, alter);
    expect((await inJuly()).time.tiers.map(({ min, rate }) => `${min}:${rate}`).join(" ")).toBe(
      expected,
    );
  });

  test("a first hour's new rate holds beside its new end and waiver", async () => {
    await save("correction", timeOf({ early: { minutes: 60, rate: 1500 } }));
    await save("nextPeriod", early({ rate: 2000 }));
    await save("nextPeriod", early({ minutes: null, until: 1260, waivedBy: ["douhan"] }));
    expect((await inJuly()).time.early).toEqual({
      minutes: null,
      until: 1260,
      rate: 2000,
      waivedBy: ["douhan"],
    });
  });

  test("she is told first when it replaces that one, and only then", async () => {
    await save("nextPeriod", rateOf(4000));
    expect(effectsText(await review("nextPeriod", rateOf(4500)))).toBe(
      "This replaces a change that you entered from 1 Jul 2027:\n• Hourly rate: ¥4,000 an hour → ¥4,500 an hour",
    );
    expect(effectsText(await review("nextPeriod", drinkOf({ yen: 300 })))).toBe("");
  });

  test.each([
    ["standby", timeOf({ standbyRate: 1500 })],
    ["a guarantee", timeOf({ guaranteedRate: 30_000 })],
    ["a fine of hours", absent],
  ])("%s by the hour is refused where daily pay is waiting", async (_, alter) => {
    await save("nextPeriod", DAILY);
    await expect(save("nextPeriod", alter)).rejects.toEqual(refusal("termsInOtherUnit"));
    expect((await inJuly()).time).toMatchObject({ paidBy: "day", baseRate: 25_000 });
  });

  test("a fee's new amount is refused where it is waiting to become a percentage", async () => {
    await save(
      "nextPeriod",
      (_, terms) => (terms.deductions = [{ ...WELFARE, kind: "percentOfGross", rateBp: 500 }]),
    );
    await expect(save("nextPeriod", (_, terms) => (terms.deductions[0].yen = 800))).rejects.toEqual(
      refusal("termsInOtherUnit"),
    );
  });

  test("a fine of three hours never becomes three days, and she is told where it ends", async () => {
    await save("nextPeriod", DAILY);
    expect(effectsText(await review("thisPeriod", absent))).toContain("Removed 当欠");
    await save("thisPeriod", absent);
    expect((await statementOn(MONTHS[1])).input.terms.fines).toMatchObject([{ rateBp: 30_000 }]);
    expect((await inJuly()).fines).toEqual([]);
  });
});

test("deleting a mistaken version undoes it in later ones, which keep their own changes", async () => {
  await save("nextPeriod", drinkOf({ yen: 300 }));
  await save("thisPeriod", rateOf(35_000));
  await termsApi.apply(shopId, removal("2027-06-01"));
  expect(await rates()).toEqual([3000, 3000, 3000]);
  expect((await statementOn(MONTHS[2])).input.terms.backs[3]).toMatchObject({ yen: 300 });
});

test("a corrected closing day stops at the shop that she left", async () => {
  await save("thisPeriod", (shop) => (shop.name = "Yuri"));
  await save("correction", cycleOf(CLOSING_20));
  expect(await Promise.all(MONTHS.slice(0, 2).map(periodOn))).toEqual([
    "2027-05-01 2027-05-31",
    "2027-06-01 2027-06-20",
  ]);
});

test("a checked period that changes only through carried advances is named first", async () => {
  await save("2027-04-01", rateOf(3500));
  await save("2027-05-01", rateOf(4000));
  for (const date of ["2027-04-10", MONTHS[0]]) await addShift(shopId, date);
  await entryApi.save({
    id: "a",
    shopId,
    date: "2027-04-10",
    kind: "advance",
    label: "",
    yen: 20_000,
  });
  // May's net is ¥17,458, and April's ¥15,214 at ¥3,500 or ¥12,969 at ¥3,000.
  await pay(MONTHS[0], 12_672);
  expect((await termsApi.review(shopId, removal("2027-04-01"))).repriced).toEqual([
    { period: { start: "2027-05-01", end: "2027-05-31" }, before: 12_672, after: 10_427 },
  ]);
});

test.each([
  [
    "share",
    { tiers: [{ min: 0, rateBp: 4000 }], threshold: 80_000, combine: "higher" },
    { tiers: [{ min: 0, rateBp: 4500 }] },
  ],
  ["time", { guaranteedRate: 5000, guaranteeUntil: "2027-07-31" }, { guaranteedRate: 4500 }],
  [
    "time",
    { tiers: [{ min: 1, rate: 4000 }], slideFrom: "lastPeriod" },
    { tiers: [{ min: 1, rate: 4500 }] },
  ],
])(
  "a rule that she changed later stays whole when its first version goes (%#)",
  async (part, rule, change) => {
    await save("2027-05-01", (_, terms) => Object.assign(terms[part], rule));
    await save("thisPeriod", (_, terms) => Object.assign(terms[part], change));
    await termsApi.apply(shopId, removal("2027-05-01"));
    expect((await statementOn(MONTHS[1])).input.terms[part]).toMatchObject({ ...rule, ...change });
  },
);

test("a fine of hours that has always been so is refused where pay was once by the day", async () => {
  const paid = (paidBy, baseRate) => (_, terms) => Object.assign(terms.time, { paidBy, baseRate });
  await save("correction", paid("day", 25_000));
  await save("thisPeriod", paid("hour", 3000));
  const late = (_, terms) => terms.fines.push({ id: "late", label: "遅刻", rateBp: 2500 });
  await expect(save("always", late)).rejects.toEqual(refusal("termsInOtherUnit"));
});
