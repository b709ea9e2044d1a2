import { editNight, openNight, typeTotal } from "../../../test/nights";
import {
  addShift,
  addShop,
  addVisit,
  newPhone,
  refusal,
  setNow,
  setPro,
  visitInput,
} from "../../../test/phone";
import { entryApi } from "../../../test/singleRecords";
import { clockApi } from "../clockApi";
import { cutoffApi } from "../cutoffApi";
import { payApi } from "../payApi";
import { visitApi } from "../visitApi";

// Slips in logging a night, none of which may lose a record or put one on the wrong day.

const BACKS = [
  { id: "main", yen: 2000 },
  { id: "drink", yen: 500 },
];
let shopId;

const on = (date, more) => ({ shopId, date, ...more });
const june = async () => (await payApi.statement(shopId, "2027-06-01")).statement;
const addAdvance = (date, yen) =>
  entryApi.save({ id: date, shopId, date, kind: "advance", label: "", yen });

async function addShiftOn(date) {
  const opened = await openNight(on("2027-06-01", { add: "shift" }));
  opened.form.shifts[0].businessDate = date;
  return opened;
}

beforeEach(async () => {
  setNow("2027-06-20T12:00");
  await newPhone();
  shopId = await addShop({ terms: { backs: BACKS } });
});

test("an end rounded up past the present makes no plan of a worked shift", async () => {
  setNow("2027-06-20T20:00");
  await clockApi.clockIn(shopId);
  setNow("2027-06-21T00:50");
  await clockApi.clockOut();
  await editNight(on("2027-06-20"), (form) => (form.shifts[0].endClock = "01:00"));
  setNow("2027-06-21T00:55");
  await expect(clockApi.clockIn(shopId)).rejects.toEqual(refusal("shiftsOverlap"));
  expect(await june()).toMatchObject({ timePay: 15_000, provisional: false });
});

test("a stray clock in and out leaves the plan's own rate", async () => {
  await editNight(on("2027-06-20"), (form) => (form.shifts[0].rate = "5000"));
  setNow("2027-06-20T15:00");
  await clockApi.clockIn(shopId);
  const { shiftId } = await clockApi.clockOut();
  await editNight({ shiftId, justEndedId: shiftId });
  expect((await june()).daysWorked).toBe(0);
  setNow("2027-06-21T12:00");
  expect((await june()).timePay).toBe(25_000);
});

test("a back typed for units that are all on visits is refused, not dropped", async () => {
  await addVisit(on("2027-06-03"), { drinks: 2 });
  const { form, read } = await openNight(on("2027-06-03"));
  typeTotal(form.shifts[0], "drink", { yen: 3000 });
  expect(read().error.issues).toMatchObject([{ message: "allOnVisits" }]);
});

test("Add shift holds no record of the day that it guessed, and asks before it repeats one", async () => {
  await addAdvance("2027-06-19", 30_000);
  await addAdvance("2027-06-10", 10_000);
  const { form, save } = await addShiftOn("2027-06-10");
  expect(form.entries).toEqual([]);
  form.advance.yen = "10000";
  expect((await save()).warnings).toEqual([{ kind: "repeatedEntry", names: ["Advance"] }]);
  form.advance.yen = "";
  await save();
  expect(await june()).toMatchObject({ timePay: 15_000, advances: 40_000 });
});

test("Add shift gives its times to a night that has only visits, and its counts include them", async () => {
  await addVisit(on("2027-06-03"));
  const { form, save } = await addShiftOn("2027-06-03");
  typeTotal(form.shifts[0], "main", { quantity: 2 });
  await save();
  expect(await june()).toMatchObject({ timePay: 15_000, backPay: 4000 });
  expect((await openNight(on("2027-06-03"))).night.shifts).toHaveLength(1);
});

test("a table hours from now is asked about", async () => {
  const table = visitInput({ clock: 23 * 60 + 30 });
  expect(await visitApi.save({ shopId }, table, {})).toMatchObject({ kind: "ahead" });
  expect((await june()).gross).toBe(0);
});

test("a night with visits can't move to a day to come, or silently to a shop without its backs", async () => {
  setPro(true);
  const other = await addShop({ name: "Other" });
  await addVisit(on("2027-06-03"), { drinks: 2 });
  const { form, save } = await openNight(on("2027-06-03"));
  form.shifts[0].businessDate = "2027-07-03";
  await expect(save()).rejects.toEqual(refusal("nightToCome"));
  Object.assign(form.shifts[0], { businessDate: "2027-06-03", shopId: other });
  expect((await save()).warnings).toEqual([
    { kind: "unpriced", names: ["Main designation", "Drinks"] },
  ]);
});

test("a table ends the standby that was running, unless it came before", async () => {
  setNow("2027-06-20T20:00");
  await clockApi.clockIn(shopId);
  setNow("2027-06-20T21:00");
  await clockApi.setStandby(null, true);
  setNow("2027-06-20T21:40");
  for (const clock of [20 * 60, 21 * 60 + 30]) await addVisit(on("2027-06-20"), { clock });
  setNow("2027-06-21T01:00");
  await clockApi.clockOut();
  expect((await openNight(on("2027-06-20"))).night.shifts[0].standbyMinutes).toBe(30);
});

test("a clock-in that she takes back after a few minutes is no day worked", async () => {
  await clockApi.clockIn(shopId);
  setNow("2027-06-20T12:04");
  expect([await clockApi.clockOut(), (await june()).daysWorked]).toEqual([
    { isCancelled: true },
    0,
  ]);
});

test("under daily pay, what she received follows a night that moves or is recomputed", async () => {
  await newPhone();
  shopId = await addShop({ cycle: { type: "daily", anchor: null } });
  const states = async () =>
    (await payApi.history(shopId, 2027)).periods.map(
      ({ period, state }) => `${period.start} ${state}`,
    );
  for (const date of ["2027-06-01", "2027-06-03"]) {
    await addShift(shopId, date, "04:30-09:30");
    await payApi.savePayslip(shopId, date, { actualPaid: 13_469 });
  }
  await editNight(on("2027-06-03"), (form) => (form.shifts[0].businessDate = "2027-06-02"));
  expect(await states()).toEqual(["2027-06-02 matched", "2027-06-01 matched"]);
  await cutoffApi.setCutoff(shopId, 240);
  await cutoffApi.recomputeBusinessDates(shopId);
  expect(await states()).toEqual(["2027-06-03 matched", "2027-06-02 matched"]);
  expect((await payApi.statement(shopId, "2027-06-03")).payslip.payments).toEqual([
    { date: "2027-06-03", yen: 13_469 },
  ]);
});
