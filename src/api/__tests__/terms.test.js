import {
  addShift,
  addShop,
  addVisit,
  allRows,
  newPhone,
  refusal,
  setNow,
} from "../../../test/phone";
import { shopInput } from "../../../test/shops";
import { EARLIEST_DATE } from "../../constants/limits";
import { payApi } from "../payApi";
import { termsApi } from "../termsApi";

const BOTTLE = { id: "bottle", label: "ボトル", rateBp: 1000 };
const WELFARE = { id: "welfare", label: "厚生費", kind: "perShift", yen: 500 };
const RAISE = shopInput({ terms: { time: { baseRate: 3500 } } });
const MONTHS = ["2027-05-10", "2027-06-10", "2027-07-10"];

let shopId;
const statementOn = (date) => payApi.statement(shopId, date);
const rates = () =>
  Promise.all(MONTHS.map(async (date) => (await statementOn(date)).statement.rate));

beforeEach(async () => {
  setNow("2027-06-12T12:00");
  await newPhone();
  shopId = await addShop({ terms: { backs: [BOTTLE], deductions: [WELFARE] } });
});

test.each([
  ["thisPeriod", [3000, 3500, 3500]],
  ["nextPeriod", [3000, 3000, 3500]],
  ["correction", [3500, 3500, 3500]],
])("a raise as %s pays May, June and July %j", async (scope, expected) => {
  await termsApi.save(shopId, EARLIEST_DATE, RAISE, scope);
  expect(await rates()).toEqual(expected);
});

test("a version entered by mistake can be removed, but not the first", async () => {
  await termsApi.save(shopId, EARLIEST_DATE, RAISE, "nextPeriod");
  await termsApi.removeVersion(shopId, "2027-07-01");
  expect(await rates()).toEqual([3000, 3000, 3000]);
  await expect(termsApi.removeVersion(shopId, EARLIEST_DATE)).rejects.toEqual(refusal("invalid"));
});

test("removing items warns only for the periods that use them, and earlier ones keep them", async () => {
  const { id } = await addShift(shopId, "2027-05-10");
  await addVisit({ shiftId: id }, { items: [{ backId: "bottle", quantity: 1, amount: 50_000 }] });
  const choices = await termsApi.choicesFor(shopId, EARLIEST_DATE, RAISE);
  expect(choices.map(({ scope, unpriced }) => [scope, unpriced.map((item) => item.label)])).toEqual(
    [
      ["thisPeriod", []],
      ["nextPeriod", []],
      ["correction", ["ボトル", "厚生費"]],
    ],
  );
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
  const { unpriced } = (await termsApi.choicesFor(shopId, EARLIEST_DATE, RAISE)).at(-1);
  expect(unpriced.map((item) => item.label)).toEqual(["厚生費"]);
});

test("a fee that stops being charged by use warns of the uses it drops", async () => {
  const byUse = shopInput({ terms: { deductions: [{ ...WELFARE, kind: "perUse" }] } });
  await termsApi.save(shopId, EARLIEST_DATE, byUse, "correction");
  await addShift(shopId, "2027-06-10", "20:00-01:00", {
    uses: [{ deductionId: "welfare", yen: 900 }],
  });
  const [choice] = await termsApi.choicesFor(
    shopId,
    EARLIEST_DATE,
    shopInput({ terms: { deductions: [WELFARE] } }),
  );
  expect(choice.unpriced).toMatchObject([{ label: "厚生費" }]);
});

test("a new period type leaves a recorded payslip on its dates", async () => {
  await payApi.savePayslip(shopId, "2027-05-10", { actualPaid: 100_000 });
  await termsApi.save(
    shopId,
    EARLIEST_DATE,
    shopInput({ cycle: { type: "weekly", anchor: 0 } }),
    "correction",
  );
  expect(await statementOn("2027-05-10")).toMatchObject({
    period: { start: "2027-05-01", end: "2027-05-31" },
    payslip: { actualPaid: 100_000 },
  });
  expect((await statementOn("2027-06-01")).period).toEqual({
    start: "2027-06-01",
    end: "2027-06-06",
  });

  await payApi.savePayslip(shopId, "2027-06-01", { actualPaid: 1 });
  await expect(termsApi.removeVersion(shopId, "2027-06-01")).rejects.toEqual(
    refusal("payslipsFixPeriods"),
  );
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

test("past periods are marked, and a blank amount is not 0", async () => {
  const paid = { "02": 12_969, "03": 10_000, "04": 13_000, "05": 0, "06": null };
  for (const [month, actualPaid] of Object.entries(paid)) {
    await addShift(shopId, `2027-${month}-10`);
    await payApi.savePayslip(shopId, `2027-${month}-10`, { actualPaid });
  }
  const { periods, shortfall } = await payApi.history(shopId, 2027);
  expect(periods.map((period) => period.status)).toEqual([
    "unchecked",
    "short",
    "over",
    "short",
    "matched",
  ]);
  expect(shortfall).toBe(12_969 + 2969);
  expect(allRows().payslips).toHaveLength(4);
});
