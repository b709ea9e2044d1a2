import {
  addShift,
  addShop,
  addVisit,
  allRows,
  newPhone,
  refusal,
  setNow,
  setPro,
  shiftInput,
  visitInput,
} from "../../../test/phone";
import { device } from "../../../test/standIns/device";
import { latenessOf } from "../../domain/shifts/lateness";
import { clockApi } from "../clockApi";
import { payApi } from "../payApi";
import { shiftApi } from "../shiftApi";
import { shopApi } from "../shopApi";
import { todayApi } from "../todayApi";
import { visitApi } from "../visitApi";

const RIDE = { id: "ride", label: "送り", kind: "perUse", yen: 1000 };
let shopId;
const shiftsOn = async (date) => (await payApi.day(shopId, date)).shifts;

beforeEach(async () => {
  setNow("2027-06-03T20:00");
  await newPhone();
  shopId = await addShop({ terms: { backs: [{ id: "main", yen: 2000 }], deductions: [RIDE] } });
});

test("today's estimate runs with the clock and keeps its day past the cutoff", async () => {
  await clockApi.clockIn(shopId);
  await addVisit({ shopId, date: "2027-06-03" });
  setNow("2027-06-03T22:20");
  expect(await todayApi.get(shopId)).toMatchObject({ estimate: 6750 + 2000, workedMinutes: 140 });

  setNow("2027-06-04T05:30");
  expect((await todayApi.get(shopId)).date).toBe("2027-06-03");
  await clockApi.clockOut();
  expect(await todayApi.get(shopId)).toMatchObject({ date: "2027-06-04", estimate: 0 });
});

test("double taps make one record", async () => {
  await Promise.all([clockApi.clockIn(shopId), clockApi.clockIn(shopId)]);
  const visit = visitInput({ customerName: "田中" });
  const place = { shopId, date: "2027-06-03" };
  await Promise.all([visitApi.save(place, visit), visitApi.save(place, visit)]);
  await Promise.all([visitApi.addDrink(visit.id), visitApi.addDrink(visit.id)]);
  expect(await Promise.all([clockApi.clockOut(), clockApi.clockOut()])).toEqual([
    expect.anything(),
    null,
  ]);

  expect(await shiftsOn("2027-06-03")).toMatchObject([
    { visits: [{ drinks: 2, customerName: "田中" }] },
  ]);
  expect(allRows().customers).toHaveLength(1);
});

test("the database itself allows one open shift", async () => {
  await addShift(shopId, "2027-06-01");
  await clockApi.clockIn(shopId);
  expect(() => device.sqlite.exec("update shifts set ended_at = null")).toThrow("UNIQUE");
});

test("a visit while not clocked in joins that day's latest shift, or opens one", async () => {
  await addShift(shopId, "2027-06-02", "12:00-14:00");
  await addShift(shopId, "2027-06-02", "20:00-01:00");
  await addVisit({ shopId, date: "2027-06-02" }, { clock: 30 });
  expect(await shiftsOn("2027-06-02")).toMatchObject([
    { visits: [] },
    { visits: [{ at: "2027-06-03T00:30+09:00" }] },
  ]);

  await addVisit({ shopId, date: "2027-06-03" }, { clock: 19 * 60 });
  expect(await shiftsOn("2027-06-03")).toMatchObject([
    { start: "2027-06-03T19:00+09:00", end: null },
  ]);
});

test("after 16 hours the estimate stops and the end is asked for, never guessed", async () => {
  await clockApi.clockIn(shopId);
  setNow("2027-06-04T12:01");
  const today = await todayApi.get(shopId);
  expect(today).toMatchObject({ date: "2027-06-04", running: null, periodSoFar: { gross: 0 } });
  await expect(clockApi.clockOut()).rejects.toEqual(refusal("endTimeNeeded"));
  await expect(clockApi.clockIn(shopId)).rejects.toEqual(refusal("shiftStillOpen"));

  await addShift(shopId, "2027-06-03", "20:00-01:00", { id: today.forgotten.id });
  expect((await todayApi.get(shopId)).periodSoFar.gross).toBe(15_000);
});

test.each([
  ["20:00-12:01", {}, "endBeforeStart"],
  ["20:00-20:00", {}, "endBeforeStart"],
  ["20:00-21:00", { breakMinutes: 60 }, "breakTooLong"],
  ["20:00-21:00", { breakMinutes: 30, standbyMinutes: 45 }, "standbyTooLong"],
  ["20:00-21:00", { rate: 100_000_000 }, "amountTooLarge"],
  ["13:59-18:00", {}, "shiftsOverlap"],
])("a shift of %s with %j is refused: %s", async (times, more, code) => {
  await addShift(shopId, "2027-06-01", "12:00-14:00");
  const before = allRows();
  await expect(addShift(shopId, "2027-06-01", times, more)).rejects.toEqual(refusal(code));
  expect(allRows()).toEqual(before);
});

test("a new cutoff leaves old shifts, even when they are edited, until all are recomputed", async () => {
  const shift = await addShift(shopId, "2027-05-31", "04:00-08:00");
  await shopApi.setCutoff(shopId, 180);
  await shiftApi.save({ ...shift, startClock: 4 * 60 + 15 });
  expect(await shiftsOn("2027-05-31")).toMatchObject([{ start: "2027-06-01T04:15+09:00" }]);

  expect(await shopApi.countShiftsToMove(shopId)).toBe(1);
  await shopApi.recomputeBusinessDates(shopId);
  expect(await shiftsOn("2027-06-01")).toHaveLength(1);
  expect(await shopApi.countShiftsToMove(shopId)).toBe(0);
});

test("a shift moved to another day takes its visits, and deleting it deletes them", async () => {
  const shift = await addShift(shopId, "2027-06-01");
  await addVisit({ shiftId: shift.id }, { clock: 30 });
  await shiftApi.save({ ...shift, businessDate: "2027-05-30" });
  expect(await shiftsOn("2027-05-30")).toMatchObject([
    { visits: [{ at: "2027-05-31T00:30+09:00" }] },
  ]);
  await shiftApi.remove(shift.id);
  expect(allRows().visits).toEqual([]);
});

test("a shift moved to another shop takes that shop's cutoff and terms, with warnings", async () => {
  setPro(true);
  const other = await addShop({
    name: "Bar",
    cutoffMinutes: 180,
    terms: { time: { baseRate: 4000 } },
  });
  const shift = await addShift(shopId, "2027-06-30", "04:00-08:00", {
    uses: [{ deductionId: "ride", yen: null }],
  });
  const gross = async (id, date) => (await payApi.statement(id, date)).statement.gross;
  expect(await gross(shopId, "2027-06-30")).toBe(12_000);
  const before = allRows("revision");
  expect(
    (await shiftApi.saveUnlessWarned(shiftInput(other, "2027-07-01", "07:00-09:00")))
      .overlappedShops,
  ).toEqual(["Club Ran"]);

  const moved = { ...shift, shopId: other };
  expect((await shiftApi.saveUnlessWarned(moved)).unpriced).toMatchObject([{ label: "送り" }]);
  expect(allRows("revision")).toEqual(before);
  await shiftApi.save(moved);
  expect([await gross(shopId, "2027-06-30"), await gross(other, "2027-07-01")]).toEqual([
    0, 16_000,
  ]);
});

test("a new shift is offered her usual times and the latest unlogged night", async () => {
  await addShift(shopId, "2027-05-28", "19:30-00:30");
  await addShift(shopId, "2027-05-29", "19:30-00:30");
  await addShift(shopId, "2027-06-02", "21:00-23:00");
  expect(await shiftApi.forEditor({ shopId, date: "2027-06-01" })).toMatchObject({
    unlogged: ["2027-06-03", "2027-06-01"],
    likeliest: "2027-06-01",
    usual: { startClock: 1170, endClock: 30 },
  });
});

test("clocking out offers her last night's ride and advance, and saves them once", async () => {
  const uses = [{ deductionId: "ride", yen: 1500 }];
  await clockApi.saveExtras((await addShift(shopId, "2027-06-02")).id, { uses, advance: 5000 });
  await clockApi.clockIn(shopId);
  setNow("2027-06-04T01:00");
  const offer = await clockApi.clockOut();
  expect(offer).toMatchObject({ uses, advance: 5000 });
  expect((await payApi.statement(shopId)).statement).toMatchObject({
    deductionTotal: 1500,
    advances: 5000,
  });

  await Promise.all([
    clockApi.saveExtras(offer.shiftId, offer),
    clockApi.saveExtras(offer.shiftId, offer),
  ]);
  expect((await payApi.statement(shopId)).statement).toMatchObject({
    deductionTotal: 3000,
    advances: 10_000,
  });
});

test("only records written after their business day are marked late", async () => {
  const lateness = async (date) => {
    const [shift] = await shiftsOn(date);
    return latenessOf(shift, { date, cutoffMinutes: 300, shift });
  };
  await clockApi.clockIn(shopId);
  setNow("2027-06-04T05:30");
  const { shiftId } = await clockApi.clockOut();
  setNow("2027-06-05T12:00");
  await addShift(shopId, "2027-06-03", "20:00-05:30", { id: shiftId });
  expect(await lateness("2027-06-03")).toBeNull();

  await addShift(shopId, "2027-06-03", "19:00-05:30", { id: shiftId });
  await addShift(shopId, "2027-06-01");
  expect([await lateness("2027-06-03"), await lateness("2027-06-01")]).toEqual([
    "changed",
    "entered",
  ]);
});

test("a write that fails at any step changes nothing", async () => {
  const before = allRows();
  for (let failing = 1; ; failing++) {
    let steps = 0;
    device.failWhen = () => ++steps === failing && new Error("disk I/O error");
    const saved = await addVisit({ shopId, date: "2027-06-03" }, { customerName: "田中" }).catch(
      () => null,
    );
    if (saved) return expect(failing).toBeGreaterThan(8);
    expect(allRows()).toEqual(before);
  }
});
