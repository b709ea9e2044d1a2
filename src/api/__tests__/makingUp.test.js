import { addShift, addShop, newPhone, setNow, setPro } from "../../../test/phone";
import { entryApi } from "../../../test/singleRecords";
import { reportOf } from "../../domain/export/report";
import { isAmountInDoubt, isLikelyMisplaced } from "../../domain/payday/doubts";
import { reasonsFor } from "../../domain/payday/reasons";
import { settling } from "../../domain/payday/settling";
import { comparePayslip, findingsOf, readPayslip } from "../../domain/payslip";
import { formOf, formSchema } from "../../domain/payslip/form";
import { readFor, withNewReading } from "../../domain/payslip/paste";
import { boxesOf, rowsOf } from "../../domain/payslip/rows";
import { shortText } from "../../helpers/reportText";
import { clockApi } from "../clockApi";
import { exportApi } from "../exportApi";
import { payApi } from "../payApi";
import { paymentApi } from "../paymentApi";
import { payslipApi } from "../payslipApi";

// Money that isn't handed over with its own period's payslip. A month is four nights of 15,000,
// which a flat 10% leaves at 54,000.

const [MAY, JUNE, JULY] = ["2027-05-01", "2027-06-01", "2027-07-01"];
let shopId;

async function start({ rateBp = 1000, ...shop } = {}, months = [MAY, JUNE]) {
  setNow("2027-07-12T12:00");
  await newPhone();
  setPro(true);
  const payDays = [{ closingDay: 31, kind: "date", monthsLater: 1, day: 10 }];
  shopId = await addShop({ payDays, terms: { withholding: { method: "A", rateBp } }, ...shop });
  for (const month of months)
    for (const day of [1, 2, 3, 4]) await addShift(shopId, month.replace(/1$/, day));
}

const viewOn = (date) => payApi.statementInFull(shopId, date);
const enter = (date, changes) => payApi.savePayslip(shopId, date, changes);
const addEntry = (date, kind, yen) =>
  entryApi.save({ id: kind, shopId, date, kind, label: "", yen });
const year = () => exportApi.summary(2027, [shopId]);
const found = async (date) =>
  Object.fromEntries(
    findingsOf(comparePayslip(await viewOn(date))).map(({ kind, row, yen }) => [
      row?.key ?? kind,
      yen,
    ]),
  );

async function paste(date, text) {
  const view = await viewOn(date);
  const boxes = boxesOf(rowsOf(view));
  const form = withNewReading(formOf(view, boxes), boxes, null, readFor(view, boxes, text, []));
  await payslipApi.save(shopId, date, formSchema(boxes, false).parse(form));
}

async function addPayment(date, yen) {
  const { payments } = (await viewOn(date)).payslip;
  await paymentApi.savePayments(shopId, date, [...payments, { date: "2027-07-12", yen }]);
}

async function settleFrom(date) {
  const view = await viewOn(date);
  const { parts, accepted } = settling(view.account, reasonsFor(view).settlements[0]);
  await paymentApi.assign(shopId, date, parts, { accepted });
}

test.each([
  ["nothing", {}],
  ["its hours", { figures: { minutes: 19 * 60 } }],
  ["its gross and tax", { figures: { gross: 57_000 }, actualWithheld: 5700 }],
])(
  "a shortfall on the next payslip is income once, with %s typed for the first",
  async (_, may) => {
    await start();
    await enter(MAY, { actualPaid: 51_300, ...may });
    await paste(JUNE, "総支給額 63,000\n源泉 6,300\n差引支給額 56,700");
    await enter(JUNE, { extraLines: [{ label: "前月不足分", kind: "earning", yen: 3000 }] });
    await settleFrom(JUNE);

    expect(await found(JUNE)).toEqual({
      extra: 3000,
      knockOn: -300,
      forEarlier: -2700,
      unexplained: 0,
    });
    const whole = { income: 60_000, tax: 6000, received: 54_000, difference: 0, confirmed: 1 };
    expect((await year()).payers[0].rows).toMatchObject([
      whole,
      { ...whole, taxFrom: "workedOut" },
    ]);
  },
);

test("a later payment is a finding of its own, suggests no new cause, and is income", async () => {
  await start({}, [JUNE]);
  await paste(JUNE, "勤務時間 18h\n総支給額 54,000\n差引支給額 48,600");
  expect((await year()).total).toMatchObject({ income: 54_000, tax: 5400, confirmed: 1 });

  await addPayment(JUNE, 2700);
  expect(await found(JUNE)).toEqual({ timePay: -6000, knockOn: 600, madeUp: 2700, unexplained: 0 });
  const { explanations, explained, beforeTax } = reasonsFor(await viewOn(JUNE));
  expect(explanations.map(({ causes }) => causes.map(({ kind }) => kind))).toEqual([
    ["missingTime"],
  ]);
  expect([explained, beforeTax]).toEqual([-5400, -3000]);
  expect((await year()).total).toMatchObject({ income: 57_000, tax: 5700, difference: 0 });
});

test("a right payslip that is paid in two parts has no findings", async () => {
  await start({}, [JUNE]);
  await enter(JUNE, { actualPaid: 30_000, figures: { gross: 60_000, paid: 54_000 } });
  await addPayment(JUNE, 24_000);
  expect(await found(JUNE)).toEqual({ unexplained: 0 });
  expect((await year()).total).toMatchObject({ income: 60_000, tax: 6000 });
});

test("pay that she puts towards an earlier period stays the income of its own payslip", async () => {
  await start();
  await enter(MAY, { actualPaid: 0 });
  await enter(JUNE, { actualPaid: 54_000, actualWithheld: 6000, figures: { gross: 60_000 } });
  await paymentApi.assign(shopId, JUNE, [{ period: (await viewOn(MAY)).period, yen: 4000 }]);
  expect((await year()).total).toMatchObject({ income: 120_000, tax: 12_000, received: 54_000 });
});

test("an hour made up next month settles, though its tax rounds a yen apart", async () => {
  await start({ rateBp: 1021 });
  await enter(MAY, { actualPaid: 51_181 });
  await enter(JUNE, { actualPaid: 56_568 });
  await settleFrom(JUNE);
  const { periods, owing } = await payApi.history(shopId, 2027);
  expect([periods.map(({ state }) => state), owing]).toEqual([["settled", "settled"], []]);
});

test("a payslip pasted into the running period moves whole to the one that she meant", async () => {
  await start({}, [JUNE, JULY]);
  await paste(JULY, "勤務時間 19h\n源泉 5,700\n差引支給額 51,300");
  await paymentApi.moveAmount(shopId, JULY, JUNE);
  expect(await found(JUNE)).toEqual({ timePay: -3000, knockOn: 300, unexplained: 0 });
  expect(comparePayslip(await viewOn(JULY)).isTyped).toBe(false);
});

test("a make-up typed into the running period becomes a dated payment, once", async () => {
  await start({}, [JUNE, JULY]);
  await enter(JUNE, { actualPaid: 47_000 });
  await enter(JULY, { actualPaid: 7000 });
  expect(isLikelyMisplaced(await viewOn(JULY))).toBe(true);
  await Promise.all([1, 2].map(() => paymentApi.moveAsMakeUp(shopId, JULY, JUNE)));
  const { periods } = await payApi.history(shopId, 2027);
  expect(periods.map(({ state }) => state)).toEqual(["waiting", "settled"]);
  expect((await viewOn(JUNE)).payslip.payments[1]).toEqual({ date: "2027-07-12", yen: 7000 });
});

test("nights that share a pay day are due together, and one amount pays them", async () => {
  const payDays = [{ closingDay: null, kind: "weekday", weekday: 1 }];
  await start({ rateBp: 0, cycle: { type: "daily", anchor: null }, payDays }, [JULY]);
  const { toCheck } = await payApi.outlook(shopId);
  expect(toCheck).toMatchObject({ expected: 60_000, span: { start: JULY, end: "2027-07-04" } });

  await enter(toCheck.period.start, { actualPaid: 59_000 });
  await Promise.all([1, 2].map(() => paymentApi.shareOut(shopId, toCheck.period.start)));
  const { periods } = await payApi.history(shopId, 2027);
  expect(periods.map(({ received }) => received)).toEqual([14_000, 15_000, 15_000, 15_000]);
});

test("an unchecked month is paid along with the next only if the extra equals it", async () => {
  await start();
  await enter(JUNE, { actualPaid: 107_000 });
  expect((await viewOn(JUNE)).paidAlong).toEqual([]);
  await enter(JUNE, { actualPaid: 108_000 });
  expect((await viewOn(JUNE)).paidAlong).toMatchObject([{ period: { start: MAY } }]);
});

test("with advances above net, a payslip may end in 0 or in what it carries on", async () => {
  await start();
  await addEntry(MAY, "advance", 70_000);
  await paste(MAY, "勤務時間 20h\n差引支給額 0");
  expect(await found(MAY)).toEqual({ unexplained: 0 });

  await paste(MAY, "勤務時間 18h\n差引支給額 -21,400");
  expect(shortText(reportOf(await viewOn(MAY), []))).toMatch(/please check[^]*Hourly pay: −¥6,000/);
  await paste(JUNE, "前月繰越 -21,400\n差引支給額 32,600");
  expect(await found(JUNE)).toEqual({ carried: -5400, unexplained: 0 });
});

test("a charge that she logs after the payslip showed it counts once", async () => {
  await start({}, [JUNE]);
  await paste(JUNE, "名刺代 -3,000\n差引支給額 51,000");
  await addEntry(JUNE, "charge", 3000);
  expect(await found(JUNE)).toEqual({ unexplained: 0 });
  expect((await year()).total).toMatchObject({ taken: 3000, due: 51_000 });
});

test("a payslip that comes before pay day is not yet money received", async () => {
  await start({}, [JUNE]);
  setNow("2027-07-03T12:00");
  await paste(JUNE, "勤務時間 18h\n差引支給額 48,600");
  expect((await viewOn(JUNE)).account).toMatchObject({ state: "waiting", received: null });
  expect(await found(JUNE)).toEqual({ timePay: -6000, knockOn: 600, unexplained: 0 });
});

test("with daily pay, an amount typed while she is clocked in is asked about", async () => {
  await start({ cycle: { type: "daily", anchor: null }, payDays: [] }, []);
  await clockApi.clockIn(shopId);
  await enter("2027-07-12", { actualPaid: 5000 });
  expect(isAmountInDoubt(await viewOn("2027-07-12"))).toBe(true);
});

test.each([
  ["今月は手取り98000円です", 98_000],
  ["差引支給額 120. 000", 120_000],
])("%s is the amount paid", (text, paid) => {
  expect(readPayslip(text, {})).toEqual({ figures: { paid }, others: [] });
});
