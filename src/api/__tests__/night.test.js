import { editNight, openNight, typeTotal } from "../../../test/nights";
import { randomTerms, randomVisit } from "../../../test/periods";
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
import { seeded } from "../../../test/random";
import { device } from "../../../test/standIns/device";
import { entryApi, shiftApi } from "../../../test/singleRecords";
import { completeTerms, STANDARD_BACKS } from "../../domain/pay";
import { backsInUse } from "../../domain/shifts/backsInUse";
import { rangeOf, weeksOf } from "../../domain/shifts/calendarDays";
import { entryRowOf } from "../../domain/shifts/nightForm";
import { previewPay } from "../../domain/shifts/nightPay";
import { newId } from "../../services/random";
import { clockApi } from "../clockApi";
import { cutoffApi } from "../cutoffApi";
import { nightApi } from "../nightApi";
import { payApi } from "../payApi";

const TERMS = {
  backs: [
    { id: "main", yen: 2000 },
    { id: "bottle", label: "ボトル", rateBp: 1000 },
  ],
  deductions: [
    { id: "welfare", label: "厚生費", kind: "perShift", yen: 500 },
    { id: "ride", label: "送り", kind: "perUse", yen: 1000 },
  ],
  fines: [
    { id: "late", label: "遅刻", yen: 500, perMinutes: 15 },
    { id: "absent", label: "当欠", rateBp: 40_000 },
  ],
};
const uses = [{ deductionId: "ride", yen: null }];
let shopId;

const on = (date, more) => ({ shopId, date, ...more });
const statement = async (date, id = shopId) => (await payApi.statement(id, date)).statement;
const addEntry = (date, kind, yen) =>
  entryApi.save({ id: newId(), shopId, date, kind, label: "", yen });
const errorsOf = ({ error }) => error.issues.map(({ path, message }) => [path.at(-1), message]);

beforeEach(async () => {
  setNow("2027-07-10T12:00");
  await newPhone();
  shopId = await addShop({ terms: TERMS });
});

test("a new night suggests her usual times and fees, and never counts or an advance", async () => {
  await addShift(shopId, "2027-07-01", "19:30-00:30");
  await addShift(shopId, "2027-07-02", "19:30-00:30");
  await editNight(on("2027-07-09"), ({ shifts: [shift], advance }) => {
    Object.assign(shift, { startClock: "21:00", endClock: "23:00" });
    shift.uses[0].used = true;
    typeTotal(shift, "main", { quantity: "３" });
    advance.yen = "5,000円";
  });

  const { night, read } = await openNight(on("2027-07-10"));
  expect(night.usual.advance).toBe(5000);
  expect(read().data).toMatchObject({
    shifts: [{ startClock: 1170, endClock: 30, uses, totals: null }],
    entries: [],
  });
  expect((await nightApi.get(on("2027-07-10", { add: "shift" }))).date).toBe("2027-07-08");
});

test("Add shift in a full period offers the latest free day", async () => {
  setPro(true);
  shopId = await addShop({ cycle: { type: "daily", anchor: null } });
  for (const date of ["2027-07-01", "2027-07-09"]) await addShift(shopId, date);
  expect((await nightApi.get(on("2027-07-01", { add: "shift" }))).date).toBe("2027-07-08");
});

test.each([
  [{}, [], []],
  [{}, [{ backId: "drink" }], ["drink"]],
  [{ time: { slideBy: "mainCount", early: { waivedBy: ["douhan"] } } }, [], ["main", "douhan"]],
  [{ adjustments: [{ by: "count:inStore" }] }, [], ["inStore"]],
])("backs that pay nothing have a count only if %j or %j needs it", (rules, items, expected) => {
  const terms = completeTerms({ ...rules, backs: STANDARD_BACKS.map((id) => ({ id })) });
  expect(backsInUse(terms, items).map(({ id }) => id)).toEqual(expected);
});

test("a daily period's calendar is its month, with each day's pay, marks and plans", async () => {
  setPro(true);
  shopId = await addShop({ cycle: { type: "daily", anchor: null } });
  await addShift(shopId, "2027-07-01");
  await addEntry("2027-07-01", "advance", 5000);
  await addEntry("2027-07-02", "fine", 5000);
  await editNight(on("2027-07-31"));
  const range = rangeOf({ start: "2027-07-10", end: "2027-07-10" });
  const { days, shiftDates } = await nightApi.calendar(shopId, range, { withDays: true });
  const weeks = weeksOf(range, days, shiftDates);
  expect(weeks[0].slice(3, 6)).toEqual([
    null,
    { date: "2027-07-01", gross: 15_000, isWorked: true, isPlanned: false, hasAdvance: true },
    { date: "2027-07-02", gross: null, isPlanned: false, hasFine: true },
  ]);
  expect(weeks.at(-1).at(-1)).toEqual({ date: "2027-07-31", gross: null, isPlanned: true });
});

test("clock-out adds its advance to the night's others, and takes no bonus for one", async () => {
  setNow("2027-07-10T20:00");
  await clockApi.clockIn(shopId);
  await addEntry("2027-07-10", "bonus", 7000);
  await addEntry("2027-07-10", "advance", 30_000);
  setNow("2027-07-11T01:00");
  const { shiftId } = await clockApi.clockOut();
  const { form, save } = await openNight({ shiftId, justEndedId: shiftId });
  await save();
  expect(await statement("2027-07-10")).toMatchObject({ bonusPay: 7000, advances: 30_000 });

  form.advance.yen = "5000";
  await Promise.all([save(), save()]);
  expect(await statement("2027-07-10")).toMatchObject({ bonusPay: 7000, advances: 35_000 });
  expect((await nightApi.get(on("2027-07-11"))).usual.advance).not.toBe(7000);
});

test("a fine follows its rule or her amount, and needs no shift", async () => {
  const { night, form, read, save } = await openNight(on("2027-07-01"));
  const fine = (fineId) => entryRowOf(night, { id: newId(), kind: "fine", fineId });
  Object.assign(form, { shifts: [], entries: [fine("absent"), fine("late"), fine(null)] });
  expect(errorsOf(read())).toEqual([
    ["minutes", "required"],
    ["yen", "required"],
  ]);

  form.entries[1].minutes = "20";
  Object.assign(form.entries[2], { fineId: "late", yen: "300" });
  expect(previewPay(night, read().data).deductionTotal).toBe(13_300);
  await save();
  expect(await statement("2027-07-01")).toMatchObject({ daysWorked: 0, deductionTotal: 13_300 });
});

test("totals can't be less than her visits, and another bottle needs its price", async () => {
  const { id } = await addShift(shopId, "2027-07-01");
  const items = [{ backId: "bottle", quantity: 1, amount: 30_000 }];
  await addVisit({ shiftId: id }, { sales: 50_000, items });
  const { form, read } = await openNight(on("2027-07-01"));
  const [shift] = form.shifts;
  shift.totals.sales = "4万";
  typeTotal(shift, "main", { quantity: "" });
  typeTotal(shift, "bottle", { quantity: 2 });
  expect(errorsOf(read())).toEqual([
    ["sales", "belowVisits:50000"],
    ["quantity", "belowVisits:1"],
    ["amount", "onlyVisitsPriced"],
  ]);
});

test("any night gives one statement as visits, as totals and as a mixture", async () => {
  setPro(true);
  const random = seeded(15);
  const totalsOf = ({ lines, days, slide, ...figures }) => figures;
  for (let round = 0; round < 25; round++) {
    const terms = randomTerms(random, random.pick(["fixed", "slide", "split", "overThreshold"]));
    terms.backs[0].rateBp = random.pick([0, 1000]);
    terms.backs[2].prices = [{ id: "early", label: "〜21:00", yen: 5000, until: 21 * 60 }];
    shopId = await addShop({ terms });
    const visits = Array.from({ length: random.int(1, 6) }, () => {
      const { id, ...visit } = randomVisit(random);
      return {
        ...visit,
        sales: visit.sales + 1,
        douhan: random.chance(0.4),
        clock: random.pick([1230, 1320]),
      };
    });
    const log = async (date, some, answers) => {
      for (const visit of some) await addVisit(on(date), visit, answers);
    };
    const dates = ["2027-01-05", "2027-03-05", "2027-05-05", "2027-07-05"];
    for (const date of dates) await addShift(shopId, date);

    await log(dates[0], visits);
    const { totals } = (await openNight(on(dates[0]))).form.shifts[0];
    const type = (date) => editNight(on(date), (form) => (form.shifts[0].totals = totals));
    const some = visits.slice(0, random.int(1, visits.length));
    await type(dates[1]);
    await log(dates[2], some);
    await type(dates[2]);
    await type(dates[3]);
    await log(dates[3], some, { joins: "keepTotals" });

    const expected = totalsOf(await statement(dates[0]));
    for (const date of dates) expect(totalsOf(await statement(date))).toEqual(expected);
  }
});

test("a second shift asks before it repeats a fee, and only once", async () => {
  await addShift(shopId, "2027-07-01", "13:00-17:00", { uses });
  const { form, save } = await openNight(on("2027-07-01"));
  const [first] = form.shifts;
  form.shifts.push({ ...first, id: newId(), startClock: "20:00", endClock: "01:00" });
  const before = allRows();
  expect(await save()).toMatchObject({
    warnings: [{ kind: "repeatedFees", names: ["厚生費", "送り"] }],
  });
  expect(allRows()).toEqual(before);

  await save({ accepted: true });
  form.shifts[1].breakMinutes = "10";
  expect(await save()).toEqual({ place: on("2027-07-01") });
  form.shifts[1].startClock = "16:00";
  await expect(save()).rejects.toMatchObject({ field: "shifts.1.startClock" });
});

describe("a night with a visit, a ride, a fine and advances", () => {
  let shift;
  const WHOLE = { gross: 14_000, deductionTotal: 2000, advances: 13_000 };
  const NOTHING = { gross: 0, deductionTotal: 0, advances: 0 };
  const move = (place) =>
    editNight(on("2027-06-30"), (form) => Object.assign(form.shifts[0], place));

  beforeEach(async () => {
    shift = await addShift(shopId, "2027-06-30", "04:00-08:00", { uses });
    await addVisit({ shiftId: shift.id }, { clock: 300 });
    await addEntry("2027-06-30", "advance", 8000);
    await editNight(on("2027-06-30"), (form, night) => {
      form.advance.yen = "5000";
      form.entries.push(
        entryRowOf(night, { id: newId(), kind: "fine", fineId: "late", minutes: 5 }),
      );
    });
  });

  test("moves whole to another day", async () => {
    expect(await move({ businessDate: "2027-07-02" })).toEqual({ place: on("2027-07-02") });
    expect(await statement("2027-06-30")).toMatchObject(NOTHING);
    expect(await statement("2027-07-02")).toMatchObject(WHOLE);
    expect((await nightApi.get(on("2027-07-02"))).shifts).toMatchObject([
      { visits: [{ at: "2027-07-03T05:00+09:00", back: 2000 }] },
    ]);
  });

  test("moves to another shop under its cutoff and terms, after a warning", async () => {
    setPro(true);
    const other = await addShop({ name: "Bar", cutoffMinutes: 180 });
    const { form, save } = await openNight(on("2027-06-30"));
    form.shifts[0].shopId = other;
    expect((await save()).warnings).toEqual([
      { kind: "unpriced", names: ["Main designation", "送り", "遅刻"] },
    ]);
    await save({ accepted: true });
    expect(await statement("2027-06-30")).toMatchObject(NOTHING);
    expect(await statement("2027-07-01", other)).toMatchObject({ gross: 12_000, advances: 13_000 });

    const overlapping = await openNight(on("2027-07-01"));
    Object.assign(overlapping.form.shifts[0], { startClock: "07:00", endClock: "09:00" });
    expect((await overlapping.save()).warnings).toEqual([{ kind: "overlapsShop", names: ["Bar"] }]);
  });

  test("is moved whole by Recompute all, which leaves other shops alone", async () => {
    setPro(true);
    const other = await addShop({ name: "Bar" });
    await addShift(other, "2027-05-31", "04:00-08:00");
    await cutoffApi.setCutoff(shopId, 180);
    expect(await cutoffApi.countShiftsToMove(shopId)).toBe(1);
    await cutoffApi.recomputeBusinessDates(shopId);
    expect(await statement("2027-06-30")).toMatchObject(NOTHING);
    expect(await statement("2027-07-01")).toMatchObject(WHOLE);
    expect((await statement("2027-05-31", other)).gross).toBe(12_000);
  });

  test("goes whole, but leaves what belongs to the day with another shift", async () => {
    const other = await addShift(shopId, "2027-06-30", "13:00-14:00");
    await shiftApi.remove(shift.id);
    expect(await statement("2027-06-30")).toMatchObject({ gross: 3000, advances: 8000 });
    await shiftApi.remove(other.id);
    expect(allRows()).toMatchObject({ shifts: [], visits: [], entries: [] });
  });

  test("lets one entry move by itself", async () => {
    const { place } = await editNight(on("2027-06-30"), ({ entries }) => {
      entries.find(({ yen }) => yen === "5,000").date = "2027-07-03";
    });
    await shiftApi.remove(shift.id);
    expect((await statement(place.date)).advances).toBe(5000);
  });

  test("is unchanged by saving it untouched, or by a save that fails at any step", async () => {
    setNow("2027-07-11T12:00");
    const before = allRows("ledger_rows");
    await editNight(on("2027-06-30"));
    const { form, save } = await openNight(on("2027-06-30"));
    form.shifts[0].businessDate = "2027-07-02";
    let failing = 0;
    for (let saved = null; !saved && failing < 200; failing++) {
      expect(allRows("ledger_rows")).toEqual(before);
      let steps = 0;
      device.failWhen = () => steps++ === failing && new Error("disk I/O error");
      saved = await save().catch(() => null);
    }
    device.failWhen = null;
    expect(failing).toBeGreaterThan(10);
    expect(await statement("2027-07-02")).toMatchObject(WHOLE);
  });

  test("can't be changed in a read-only shop", async () => {
    setPro(true);
    await addShift(await addShop({ name: "Bar" }), "2027-07-05");
    setPro(false);
    const { night, form, save } = await openNight(on("2027-06-30"));
    form.advance.yen = "1";
    await expect(save()).rejects.toEqual(refusal("shopReadOnly"));
    const records = { shopId, shiftIds: [night.shifts[0].id], entryIds: [] };
    await expect(nightApi.remove(records)).rejects.toEqual(refusal("shopReadOnly"));
  });
});
