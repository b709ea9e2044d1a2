import Papa from "papaparse";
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
import { device } from "../../../test/standIns/device";
import { EARLIEST_DATE } from "../../constants/limits";
import { billing } from "../../services/billing";
import { shareFile } from "../../services/files";
import { clockApi } from "../clockApi";
import { entryApi } from "../entryApi";
import { exportApi } from "../exportApi";
import { payApi } from "../payApi";
import { proApi } from "../proApi";
import { shiftApi } from "../shiftApi";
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
    () => clockApi.saveExtras(shift.id, { uses: [], advance: 1 }),
    () => shiftApi.save({ ...shift, shopId: second }),
    () => shiftApi.remove(shift.id),
    () => visitApi.save({}, visit),
    () => visitApi.addDrink(visit.id),
    () => visitApi.remove(visit.id),
    () => entryApi.save({ ...entry, shopId: second }),
    () => entryApi.remove(entry.id),
    () => payApi.savePayslip(first, "2027-06-01", { actualPaid: 1 }),
    () => shopApi.setCutoff(first, 0),
    () => shopApi.recomputeBusinessDates(first),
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

describe("the year export", () => {
  beforeEach(() => setPro(true));

  async function csvOf(year, shopIds) {
    await exportApi.shareCsv(year, shopIds, (key) => key.split(".").at(-1));
    return shareFile.mock.calls.at(-1)[1];
  }

  test("keeps her text as text and numbers as numbers, for Japanese Excel", async () => {
    const deductions = ["=1+1", "-a\nb", "＠c"].map((label, index) => ({
      id: label,
      label,
      kind: "perShift",
      yen: index ? 1 : 4498,
    }));
    const shopId = await addShop({
      name: 'クラブ"蘭",銀座',
      terms: { deductions, withholding: { rateBp: 0 } },
    });
    await addShift(shopId, "2027-06-01", "20:00-21:00");
    const csv = await csvOf(2027, [shopId]);

    expect(csv).toMatch(/^\uFEFFshop,/);
    expect(csv).toContain(
      '\r\n"クラブ""蘭"",銀座",periodRow,2027-06-01,2027-06-30,3000,4498,1,1,0,0,0,,306,0,0,-1500\r\n',
    );
    expect(Papa.parse(csv).data[0].slice(5, 8)).toEqual(["'=1+1", "'-a\nb", "'＠c"]);
  });

  test("follows closing dates, and an advance is neither income nor expense", async () => {
    const deductions = [{ id: "w", label: "厚生費", kind: "perShift", yen: 500 }];
    const shopIds = [
      await addShop({ cycle: { type: "monthly", anchor: 20 }, terms: { deductions } }),
      await addShop({ terms: { deductions } }),
    ];
    for (const date of ["2026-12-20", "2026-12-21", "2027-12-20", "2027-12-21"])
      await addShift(shopIds[0], date);
    await addShift(shopIds[1], "2027-03-01");
    await entryApi.save({
      id: "a",
      shopId: shopIds[1],
      date: "2027-03-01",
      kind: "advance",
      label: "",
      yen: 9000,
    });
    await payApi.savePayslip(shopIds[1], "2027-03-01", { actualWithheld: 1500 });

    const { total } = await exportApi.summary(2027, shopIds);
    expect(total).toMatchObject({
      gross: 45_000,
      advances: 9000,
      A: 1531 * 3,
      net: (14_500 - 1531) * 3,
    });
    expect(total).toMatchObject({ actualWithheld: 1500, periods: 3, periodsWithoutWithheld: 2 });
    expect([...total.deductions]).toEqual([["厚生費", 1500]]);
    const rows = Papa.parse(await csvOf(2027, shopIds), {
      header: true,
      skipEmptyLines: true,
    }).data;
    expect(rows.map((row) => `${row.row} ${row.gross}`)).toEqual([
      ...["periodRow 15000", "periodRow 15000", "shopTotal 30000"],
      ...["periodRow 15000", "shopTotal 15000", "grandTotal 45000"],
    ]);
  });

  test("makes no query per period", async () => {
    const shopId = await addShop({ cycle: { type: "daily", anchor: null } });
    for (let day = 10; day < 30; day++) await addShift(shopId, `2027-03-${day}`);
    device.queries = 0;
    expect((await exportApi.summary(2027, [shopId])).total.periods).toBe(20);
    expect(device.queries).toBe(4);
  });
});
