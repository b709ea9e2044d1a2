import { readFileSync } from "node:fs";
import { editNight } from "../../../test/nights";
import {
  addShift,
  addShop,
  addVisit,
  allRows,
  newPhone,
  refusal,
  setNow,
  shiftInput,
} from "../../../test/phone";
import { device } from "../../../test/standIns/device";
import { shiftApi } from "../../../test/singleRecords";
import { latenessOf } from "../../domain/shifts/lateness";
import { clockApi } from "../clockApi";
import { cutoffApi } from "../cutoffApi";
import { nightApi } from "../nightApi";
import { payApi } from "../payApi";
import { shopApi } from "../shopApi";
import { todayApi } from "../todayApi";

const WELFARE = { id: "welfare", label: "厚生費", kind: "perShift", yen: 500 };
let shopId;
const shiftsOn = async (date) => (await nightApi.get({ shopId, date })).shifts;
const statement = async () => (await payApi.statement(shopId, "2027-06-03")).statement;
const at = (time, work) => {
  setNow(`2027-06-${time}`);
  return work();
};
const clockInAt = (time, options) => at(time, () => clockApi.clockIn(shopId, options));
const clockOutAt = (time) => at(time, clockApi.clockOut);
const todayAt = (time) => at(time, () => todayApi.get(shopId));

beforeEach(async () => {
  setNow("2027-06-03T20:00");
  await newPhone();
  shopId = await addShop({
    terms: {
      time: { standbyRate: 1000 },
      backs: [{ id: "main", yen: 2000 }],
      deductions: [WELFARE],
    },
  });
});

test("today's estimate runs with the clock and keeps its day past the cutoff", async () => {
  await clockApi.clockIn(shopId);
  await addVisit({ shopId, date: "2027-06-03" });
  setNow("2027-06-03T22:20");
  expect(await todayApi.get(shopId)).toMatchObject({ estimate: 6750 + 2000, workedMinutes: 140 });

  setNow("2027-06-04T05:30");
  expect((await todayApi.get(shopId)).date).toBe("2027-06-03");
  await clockApi.clockOut();
  expect(await todayApi.get(shopId)).toMatchObject({
    date: "2027-06-04",
    estimate: 0,
    lastNight: { date: "2027-06-03", pay: { gross: 30_500 } },
  });
});

test("the database itself allows one open shift", async () => {
  await addShift(shopId, "2027-06-01");
  await clockApi.clockIn(shopId);
  expect(() => device.sqlite.exec("update shifts set ended_at = null")).toThrow("UNIQUE");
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
  await cutoffApi.setCutoff(shopId, 180);
  await shiftApi.save({ ...shift, startClock: 4 * 60 + 15 });
  expect(await shiftsOn("2027-05-31")).toMatchObject([{ start: "2027-06-01T04:15+09:00" }]);

  expect(await cutoffApi.countShiftsToMove(shopId)).toBe(1);
  await cutoffApi.recomputeBusinessDates(shopId);
  expect(await shiftsOn("2027-06-01")).toHaveLength(1);
  expect(await cutoffApi.countShiftsToMove(shopId)).toBe(0);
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

test("double taps make one record", async () => {
  await Promise.all([clockApi.clockIn(shopId), clockApi.clockIn(shopId)]);
  setNow("2027-06-04T01:00");
  const ended = await Promise.all([clockApi.clockOut(), clockApi.clockOut()]);
  expect(ended).toEqual([{ shiftId: expect.any(String) }, null]);
  expect(allRows().shifts).toHaveLength(1);
});

test("after 10 hours the estimate stops and the end is asked for, never guessed", async () => {
  await addShift(shopId, "2027-06-01", "20:00-00:30");
  await clockApi.clockIn(shopId);
  expect(await todayAt("04T06:00")).toMatchObject({ forgotten: null, estimate: 30_000 });
  const { forgotten, ...today } = await todayAt("04T11:30");
  expect(today).toMatchObject({ date: "2027-06-03", running: null, estimate: 0 });
  expect(forgotten.ends).toEqual({
    usual: "2027-06-04T00:30+09:00",
    now: "2027-06-04T11:30+09:00",
  });
  await expect(clockApi.clockOut()).rejects.toEqual(refusal("endTimeNeeded"));
  await expect(clockApi.clockIn(shopId)).rejects.toEqual(refusal("shiftStillOpen"));

  expect((await todayAt("04T12:01")).forgotten.ends.now).toBeNull();
  await clockApi.clockOutAt(forgotten.id, forgotten.ends.usual);
  expect((await statement()).gross).toBe(27_000);
});

test("in and out within a minute leaves nothing, unless she logged something", async () => {
  await clockApi.clockIn(shopId);
  expect(await clockOutAt("03T20:01")).toEqual({ isCancelled: true });
  expect(await statement()).toMatchObject({ daysWorked: 0, deductionTotal: 0 });

  await clockApi.clockIn(shopId);
  await addVisit({ shopId }, { clock: 20 * 60 + 1 });
  await clockOutAt("03T20:02");
  expect(allRows().visits).toHaveLength(1);
  const { usual } = await at("05T12:00", () => nightApi.get({ shopId, date: "2027-06-04" }));
  expect(usual).toMatchObject({ startClock: 1200, endClock: 60 });
});

test.each([
  ["never left", (id) => clockApi.resume(id), { gross: 15_000, deductionTotal: 500 }],
  [
    "a break",
    (id) => clockApi.resume(id, { asBreak: true }),
    { gross: 14_250, deductionTotal: 500 },
  ],
  ["another", () => clockApi.clockIn(shopId, { isAnother: true }), { deductionTotal: 1000 }],
])("clocking in again that night asks first: %s", async (_, answer, expected) => {
  await clockApi.clockIn(shopId);
  await clockOutAt("03T22:10");
  const { earlier } = await clockInAt("03T22:20");
  expect(earlier).toMatchObject({ away: 10, fees: [{ label: "厚生費" }] });
  expect((await todayApi.get(shopId)).running).toBeNull();
  await answer(earlier.shiftId);
  await clockOutAt("04T01:00");
  expect(await statement()).toMatchObject(expected);
});

test("standby runs from start to stop, and ends with the shift", async () => {
  await clockApi.clockIn(shopId);
  const standby = (time, isOn) => at(time, () => clockApi.setStandby(null, isOn));
  await standby("03T20:00", true);
  await standby("03T20:10", true);
  await standby("03T20:30", false);
  await standby("04T00:00", true);
  expect(await todayAt("04T00:30")).toMatchObject({ standbyMinutes: 60, estimate: 11_500 });
  await clockOutAt("04T01:00");
  expect(await shiftsOn("2027-06-03")).toMatchObject([{ standbyMinutes: 90, standbySince: null }]);
});

describe("a shift entered ahead", () => {
  beforeEach(() => at("03T12:00", () => shiftApi.save(shiftInput(shopId, "2027-06-03"))));

  test("earns nothing until it starts, and its hours only once it ends", async () => {
    expect(await statement()).toMatchObject({ daysWorked: 0, gross: 0, deductionTotal: 0 });
    expect((await todayAt("03T22:00")).estimate).toBe(6000);
    expect(await statement()).toMatchObject({ gross: 0, provisional: true });
    expect(await at("04T01:00", statement)).toMatchObject({ gross: 15_000, provisional: false });
  });

  test.each(["03T19:30", "03T20:30"])("is taken over by clocking in at %s", async (time) => {
    await clockInAt(time);
    await clockOutAt("04T00:30");
    expect(await shiftsOn("2027-06-03")).toMatchObject([
      { start: `2027-06-${time}+09:00`, end: "2027-06-04T00:30+09:00" },
    ]);
  });

  test("can be clocked out of early, and can't be left open", async () => {
    const open = shiftInput(shopId, "2027-06-04", "20:00-");
    await expect(shiftApi.save(open)).rejects.toEqual(refusal("startsLater"));
    await clockApi.clockOut((await todayAt("03T23:00")).running.id);
    expect((await statement()).gross).toBe(9000);
  });
});

test("a dinner logged before clocking in doesn't start her hours, and joins her shift", async () => {
  await at("03T18:40", () => addVisit({ shopId }, { douhan: true, clock: 18 * 60 + 30 }));
  await clockInAt("03T20:00");
  await clockOutAt("04T01:00");
  expect(await statement()).toMatchObject({ gross: 17_000, deductionTotal: 500 });
});

describe("under a wrong clock", () => {
  test.each(["1970-01-01T09:00", "2100-06-01T20:00"])("%s can't clock in", async (time) => {
    setNow(time);
    expect((await todayApi.get(shopId)).estimate).toBe(0);
    await expect(clockApi.clockIn(shopId)).rejects.toEqual(refusal("phoneDateWrong"));
  });

  test.each(["1970-01-01", "2027-06-04", "2100-06-01"])(
    "a shift left open on %s is asked about, and can be put right",
    async (date) => {
      await clockApi.clockIn(shopId);
      device.sqlite.exec(
        `update shifts set business_date = '${date}', started_at = '${date}T20:00+09:00'`,
      );
      const { forgotten } = await todayApi.get(shopId);
      expect((await nightApi.get({ shiftId: forgotten.id })).date).toBe(date);
      await addShift(shopId, "2027-06-01", "20:00-01:00", { id: forgotten.id });
      await clockApi.clockIn(shopId);
      expect(await todayApi.get(shopId)).toMatchObject({ periodSoFar: { gross: 15_000 } });
    },
  );

  test("Today leads to each night that 0.1.1 misdated, until none is left", async () => {
    await newPhone(readFileSync("test/fixtures/format-1-wrong-clock.db"));
    [{ id: shopId }] = await shopApi.list();
    const found = [];
    for (const day of ["2026-03-01", "2026-03-02"]) {
      const { misdated } = await todayApi.get(shopId);
      found.push(misdated);
      await editNight({ shopId, date: misdated }, ({ shifts: [shift] }) =>
        Object.assign(shift, { businessDate: day, startClock: "20:00", endClock: "01:00" }),
      );
      expect((await nightApi.get({ shopId, date: day })).pay.advances).toBeGreaterThan(0);
    }
    expect(found).toEqual(["1969-12-31", "2100-06-01"]);
    expect((await todayApi.get(shopId)).misdated).toBeNull();
  });
});
