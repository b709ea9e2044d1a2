import {
  addShift,
  addShop,
  addVisit,
  allRows,
  newPhone,
  refusal,
  setNow,
  setPro,
} from "../../../test/phone";
import { shopInput } from "../../../test/shops";
import { entryApi, shiftApi } from "../../../test/singleRecords";
import { EARLIEST_DATE } from "../../constants/limits";
import { billing } from "../../services/billing";
import { clockApi } from "../clockApi";
import { cutoffApi } from "../cutoffApi";
import { exportApi } from "../exportApi";
import { payApi } from "../payApi";
import { payslipApi } from "../payslipApi";
import { proApi } from "../proApi";
import { shopApi } from "../shopApi";
import { termsApi } from "../termsApi";
import { visitApi } from "../visitApi";

const readOnly = async () => (await shopApi.list()).map((shop) => shop.readOnly);

beforeEach(async () => {
  setNow("2027-06-03T20:00");
  await newPhone();
});

test("a second shop and the export need Pro, which Buy turns on", async () => {
  const shopId = await addShop();
  await expect(addShop()).rejects.toEqual(refusal("proRequired"));
  await expect(exportApi.summary(2027, [shopId])).rejects.toEqual(refusal("proRequired"));
  expect([await proApi.price(), await proApi.restore(), await proApi.buy()]).toEqual([
    null,
    "cancelled",
    "active",
  ]);
  await addShop();
  expect(await readOnly()).toEqual([false, false]);
});

test.each([
  ["answers with an error", async () => "error"],
  ["throws", () => Promise.reject(new Error("offline"))],
  ["never answers", () => new Promise(() => {})],
])("a store that %s changes nothing", async (_, buy) => {
  jest.useFakeTimers();
  jest.spyOn(billing, "buy").mockImplementationOnce(buy);
  const outcome = proApi.buy().catch((error) => error);
  await jest.runAllTimersAsync();
  jest.useRealTimers();
  expect(await outcome).toEqual(refusal("storeFailed"));
  expect(await proApi.isActive()).toBe(false);
});

test("a lapse keeps the last shop writable, locks the others and loses nothing", async () => {
  setPro(true);
  const [first, second] = [await addShop(), await addShop()];
  const shift = await addShift(first, "2027-06-01");
  const visit = await addVisit({ shiftId: shift.id });
  const entry = { id: "e", shopId: first, date: "2027-06-01", kind: "fine", label: "", yen: 1 };
  await entryApi.save(entry);
  await clockApi.clockIn(second);
  const before = allRows();

  setPro(false);
  expect(await readOnly()).toEqual([true, false]);
  for (const write of [
    () => clockApi.clockIn(first),
    () => clockApi.resume(shift.id),
    () => shiftApi.save({ ...shift, shopId: second }),
    () => shiftApi.remove(shift.id),
    () => visitApi.save({}, visit),
    () => visitApi.addDrink(visit.id),
    () => visitApi.remove(visit.id),
    () => entryApi.save({ ...entry, shopId: second }),
    () => entryApi.remove(entry.id),
    () => payApi.savePayslip(first, "2027-06-01", { actualPaid: 1 }),
    () => payslipApi.save(first, "2027-06-01", { figures: { gross: 1 }, labels: [] }),
    () => cutoffApi.setCutoff(first, 0),
    () => cutoffApi.recomputeBusinessDates(first),
    () => termsApi.save(first, EARLIEST_DATE, shopInput(), "correction"),
  ]) {
    await expect(write()).rejects.toEqual(refusal("shopReadOnly"));
  }
  expect((await payApi.statement(first)).statement.gross).toBe(15_000);

  await shopApi.keepWritable(first);
  expect(await readOnly()).toEqual([false, true]);
  setPro(true);
  expect([await readOnly(), allRows()]).toEqual([[false, false], before]);
});

test("she can clock out of a read-only shop", async () => {
  setPro(true);
  const [first, second] = [await addShop(), await addShop()];
  await clockApi.clockIn(second);
  setPro(false);
  await shopApi.keepWritable(first);
  setNow("2027-06-04T01:00");
  await clockApi.clockOut();
  expect((await payApi.statement(second)).statement.timePay).toBe(15_000);
});

test("the editor ends a read-only shop's open shift, and changes nothing else in it", async () => {
  setPro(true);
  const [first, second] = [await addShop(), await addShop()];
  const open = await addShift(second, "2027-06-03", "20:00-");
  setPro(false);
  await shopApi.keepWritable(first);
  setNow("2027-06-05T12:00");

  const ended = { ...open, endClock: 60 };
  for (const change of [
    { breakMinutes: 30 },
    { standbyMinutes: 30 },
    { rate: 9000 },
    { uses: [{ deductionId: "ride", yen: 1000 }] },
    { startClock: 19 * 60 },
    { businessDate: "2027-06-02" },
    { shopId: first },
  ]) {
    await expect(shiftApi.save({ ...ended, ...change })).rejects.toEqual(refusal("shopReadOnly"));
  }
  await shiftApi.save(ended);
  expect((await payApi.statement(second)).statement.timePay).toBe(15_000);
});
