import { readFileSync } from "node:fs";
import { join } from "node:path";
import initSqlJs from "sql.js";
import { addShift, addShop, allRows, newPhone, refusal, setNow, setPro } from "../../../test/phone";
import { totalOwed } from "../../domain/payday/account";
import { payApi } from "../payApi";
import { paymentApi } from "../paymentApi";
import { shopApi } from "../shopApi";

const WELFARE = { id: "welfare", label: "厚生費", kind: "perShift", yen: 500 };
const PAY_DAYS = [{ closingDay: 31, kind: "date", monthsLater: 1, day: 10 }];
const DUE = 12_969;
const MAY = { start: "2027-05-01", end: "2027-05-31" };

const fixture = (name) => readFileSync(join(__dirname, "../../../test/fixtures", name));

let shopId;
const viewOn = (date) => payApi.statement(shopId, date);
const enter = (date, actualPaid) => payApi.savePayslip(shopId, date, { actualPaid });

async function workAndEnter(amounts) {
  for (const [month, actualPaid] of Object.entries(amounts)) {
    await addShift(shopId, `${month}-10`);
    await enter(`${month}-10`, actualPaid);
  }
}

beforeEach(async () => {
  setNow("2027-07-12T12:00");
  await newPhone();
  shopId = await addShop({ payDays: PAY_DAYS, terms: { deductions: [WELFARE] } });
});

test("past periods are marked, and a blank amount is not 0", async () => {
  await workAndEnter({
    "2026-12": DUE - 100,
    "2027-02": DUE,
    "2027-03": 10_000,
    "2027-04": 13_000,
    "2027-05": 0,
    "2027-06": null,
    "2027-07": null,
  });
  const { years, periods, owing } = await payApi.history(shopId, 2027);
  expect(periods.map((period) => period.state)).toEqual([
    "waiting",
    "unchecked",
    "unpaid",
    "over",
    "short",
    "matched",
  ]);
  expect([years, totalOwed(owing)]).toEqual([[2027, 2026], DUE + 2969 + 100]);
  expect(allRows().payslips).toHaveLength(5);
});

test("Pay opens on the period to check, until she enters its amount or skips it", async () => {
  const opening = async () => (await payApi.opening(shopId)).period.start;
  expect(await opening()).toBe("2027-07-01");
  await addShift(shopId, "2027-06-10");
  expect(await opening()).toBe("2027-06-01");
  await enter("2027-06-10", 0);
  expect(await opening()).toBe("2027-07-01");
  await enter("2027-06-10", null);
  expect([await opening(), allRows().payslips]).toEqual(["2027-06-01", []]);
  await payApi.savePayslip(shopId, "2027-06-10", { skipped: true });
  expect(await opening()).toBe("2027-07-01");
});

test("the one amount keeps its date, and never overwrites several payments", async () => {
  const payments = async () => (await viewOn(MAY.start)).payslip.payments;
  await enter(MAY.start, 100);
  await enter(MAY.start, 200);
  expect(await payments()).toEqual([{ date: "2027-06-10", yen: 200 }]);

  const two = [...(await payments()), { date: "2027-07-01", yen: 50 }];
  await paymentApi.savePayments(shopId, MAY.start, two);
  await enter(MAY.start, 250);
  await expect(enter(MAY.start, 1)).rejects.toEqual(refusal("severalPayments"));
  await expect(enter(MAY.start, -1)).rejects.toEqual(refusal("negative"));
  expect(await payments()).toEqual(two);
});

test("a part by hand can't pass what is owed or what she received, or go forwards", async () => {
  await workAndEnter({ "2027-04": 5000, "2027-05": 0, "2027-06": 20_000 });
  const assign = (date, yen) => paymentApi.assign(shopId, date, [{ period: MAY, yen }]);
  await expect(assign("2027-06-01", DUE + 1)).rejects.toEqual(refusal("moreThanOwed"));
  await expect(assign("2027-04-01", 1)).rejects.toEqual(refusal("moreThanOwed"));
  await enter("2027-06-01", 10_000);
  await expect(assign("2027-06-01", 10_001)).rejects.toEqual(refusal("moreThanReceived"));

  await Promise.all([assign("2027-06-01", 4000), assign("2027-06-01", 4000)]);
  expect((await viewOn(MAY.start)).account).toMatchObject({ state: "short", owed: DUE - 4000 });
  expect((await viewOn("2027-06-01")).account).toMatchObject({ received: 10_000, paid: 6000 });
  await assign("2027-06-01", 0);
  expect((await viewOn(MAY.start)).account.state).toBe("unpaid");
});

test("an amount in the running period moves once, and never over another", async () => {
  await workAndEnter({ "2027-05": 1, "2027-06": null, "2027-07": DUE });
  const move = (to) => paymentApi.moveAmount(shopId, "2027-07-01", to);
  expect((await viewOn()).otherMeant.period.start).toBe("2027-06-01");
  await expect(move(MAY.start)).rejects.toEqual(refusal("alreadyHasAmount"));

  await Promise.all([move("2027-06-01"), move("2027-06-01")]);
  expect((await viewOn("2027-06-01")).account.state).toBe("matched");
  expect(await viewOn()).toMatchObject({ account: { received: null }, otherMeant: null });
});

test("an amount that was an advance is logged once, and carries over a month off", async () => {
  await workAndEnter({ "2027-07": DUE + 5000 });
  await Promise.all([1, 2].map(() => paymentApi.keepAsAdvance(shopId, "2027-07-01")));
  expect((await viewOn()).input.entries).toMatchObject([{ date: "2027-07-12", kind: "advance" }]);

  setNow("2027-10-12T12:00");
  await workAndEnter({ "2027-09": DUE - 5000 });
  expect((await viewOn("2027-08-01")).account).toMatchObject({ carried: 5000, carriedOn: 5000 });
  expect((await viewOn("2027-09-01")).account).toMatchObject({ carried: 5000, state: "matched" });
});

test("a read-only shop takes no payment, and still shows what is owed", async () => {
  await workAndEnter({ "2027-05": 0 });
  setPro(true);
  await addShift(await addShop({ name: "Other" }), "2027-07-01");
  setPro(false);
  for (const write of [
    () => paymentApi.savePayments(shopId, MAY.start, []),
    () => paymentApi.assign(shopId, MAY.start, []),
    () => paymentApi.moveAmount(shopId, MAY.start, "2027-06-01"),
    () => paymentApi.keepAsAdvance(shopId, MAY.start),
  ]) {
    await expect(write()).rejects.toEqual(refusal("shopReadOnly"));
  }
  expect(totalOwed((await payApi.outlook(shopId)).owing)).toBe(DUE);
});

test("amounts saved by 0.1.1 come through as payments, with the same verdicts", async () => {
  const old = new (await initSqlJs()).Database(fixture("format-1.db"));
  // Its May is 112,524 short. February and March hold only advances, which 0.1.1 never carried.
  const at = "'2027-04-01T12:00+09:00'";
  old.exec(`
    insert into entries values ('a', 'shop', '2027-02-10', 'advance', '', 5000, ${at}, ${at});
    insert into payslips values
      ('feb', 'shop', '2027-02-01', '2027-02-28', 0, null, '{}', '[]', ${at}, ${at});
    insert into entries values ('b', 'shop', '2027-03-10', 'advance', '', 700, ${at}, ${at});
    insert into payslips values
      ('apr', 'shop', '2027-04-01', '2027-04-30', 0, null, '{}', '[]', ${at}, ${at});`);
  await newPhone(old.export());

  const { periods } = await payApi.history("shop", 2027);
  expect(periods.map(({ state, difference }) => [state, difference])).toEqual([
    ["short", -112_524],
    ["matched", 0],
    ["unchecked", 0],
    ["over", 5000],
  ]);
  const { payslip } = await payApi.statement("shop", MAY.end);
  expect(payslip.payments).toEqual([{ date: null, yen: 200_000 }]);
});

test("a payslip saved under a wrong clock can be reached and cleared", async () => {
  await newPhone(fixture("format-1-wrong-clock.db"));
  const [{ id }] = await shopApi.list();
  const { years } = await payApi.history(id, 2027);
  expect(years).toEqual(expect.arrayContaining([2100, 1970]));

  for (const year of [1970, 2100]) {
    const { periods } = await payApi.history(id, year);
    for (const { period } of periods)
      await payApi.savePayslip(id, period.start, { actualPaid: null });
  }
  expect(allRows().payslips.filter((row) => /^(1970|2100)/.test(row[2]))).toEqual([]);
});

test("pay typed over an amount that was left in doubt is that period's own", async () => {
  for (const date of ["2027-06-10", "2027-07-10", "2027-07-11"]) await addShift(shopId, date);
  await enter("2027-07-10", DUE);
  setNow("2027-08-10T12:00");
  await enter("2027-07-10", DUE + 1000);
  expect((await viewOn("2027-07-10")).account).toMatchObject({
    isInDoubt: false,
    owed: 25_937 - 13_969,
  });
});

test("a short payment on the day before pay day is on Today once", async () => {
  setNow("2027-07-09T12:00");
  await workAndEnter({ "2027-06": DUE - 3000 });
  expect(await payApi.outlook(shopId)).toMatchObject({ next: { expected: 3000 }, owing: [] });
  setNow("2027-07-10T12:00");
  expect(await payApi.outlook(shopId)).toMatchObject({ toCheck: null, owing: [{ owed: 3000 }] });
});
