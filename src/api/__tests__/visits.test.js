import cases from "../../../test/cases/shop-rules.json";
import {
  addShift,
  addShop,
  addVisit,
  allRows,
  newPhone,
  refusal,
  setNow,
  setPro,
  visitInput,
} from "../../../test/phone";
import { device } from "../../../test/standIns/device";
import { database } from "../../db/database";
import { clockOf } from "../../domain/calendar";
import { buildStatement } from "../../domain/pay";
import { visitAsForm, visitFormSchema } from "../../domain/shifts/visitForm";
import { clockApi } from "../clockApi";
import { customerApi } from "../customerApi";
import { payApi } from "../payApi";
import { readShiftsAsSaved, saveTotals } from "../records/shifts";
import { visitApi } from "../visitApi";

const BACKS = [
  { id: "main", yen: 2000 },
  { id: "douhan", yen: 3000 },
  { id: "drink", yen: 200 },
];
let shopId;
const on = (date) => ({ shopId, date });
const shiftsOn = (date) =>
  database.read((db) => readShiftsAsSaved(db, shopId, { start: date, end: date }));
const statement = async (date = "2027-06-01") => (await payApi.statement(shopId, date)).statement;

async function startWith(terms) {
  await newPhone();
  shopId = await addShop({ terms });
}

beforeEach(() => {
  setNow("2027-06-03T20:00");
  return startWith({ backs: BACKS });
});

test("double taps make one visit and one customer", async () => {
  const visit = visitInput({ customerName: "田中", clock: 20 * 60 });
  await Promise.all([1, 2].map(() => visitApi.save({ shopId }, visit)));
  await Promise.all([visitApi.addDrink(visit.id), visitApi.addDrink(visit.id)]);
  expect(await shiftsOn("2027-06-03")).toMatchObject([
    { visits: [{ drinks: 2, customerName: "田中" }] },
  ]);
  expect(allRows().customers).toHaveLength(1);
});

test("a write that fails at any step changes nothing", async () => {
  const before = allRows();
  for (let failing = 1; ; failing++) {
    let steps = 0;
    device.failWhen = () => ++steps === failing && new Error("disk I/O error");
    const saved = await addVisit({ shopId }, { customerName: "田中" }).catch(() => null);
    if (saved) return expect(failing).toBeGreaterThan(8);
    expect(allRows()).toEqual(before);
  }
});

describe("a visit's night", () => {
  const likely = async () => (await visitApi.forEditor({ shopId })).night.date;

  test("is the one she last worked for 12 hours, whatever the cutoff", async () => {
    await addShift(shopId, "2027-06-03", "20:00-01:00");
    setNow("2027-06-04T05:20");
    await addVisit({ shopId }, { clock: 23 * 60 + 30 });
    expect(await shiftsOn("2027-06-03")).toMatchObject([
      { visits: [{ at: "2027-06-03T23:30+09:00" }] },
    ]);
    expect(await shiftsOn("2027-06-04")).toEqual([]);
    setNow("2027-06-04T13:00");
    expect(await likely()).toBe("2027-06-03");
    setNow("2027-06-04T13:01");
    expect(await likely()).toBe("2027-06-04");
  });

  test("takes it in the shift nearest to its time", async () => {
    await addShift(shopId, "2027-06-02", "12:00-14:00");
    await addShift(shopId, "2027-06-02", "20:00-01:00");
    for (const clock of [30, 13 * 60, 18 * 60]) await addVisit(on("2027-06-02"), { clock });
    expect(await shiftsOn("2027-06-02")).toMatchObject([
      { visits: [{ at: "2027-06-02T13:00+09:00" }] },
      { visits: [{ at: "2027-06-02T18:00+09:00" }, { at: "2027-06-03T00:30+09:00" }] },
    ]);
  });

  test("starts with a table, when she hasn't clocked in", async () => {
    await addVisit({ shopId }, { clock: 19 * 60 });
    expect(await shiftsOn("2027-06-03")).toMatchObject([
      { start: "2027-06-03T19:00+09:00", end: null },
    ]);
  });

  test.each([
    ["a 同伴", { douhan: true, clock: 18 * 60 + 30 }],
    ["a time to come", { clock: 23 * 60 + 30, clocksIn: true }],
    ["a table for which she declines", { clock: 19 * 60, clocksIn: false }],
  ])("isn't started by %s, which stays when she clocks in", async (_, visit) => {
    const { id } = await addVisit({ shopId }, visit);
    setNow("2027-06-03T20:30");
    await clockApi.clockIn(shopId);
    setNow("2027-06-04T00:30");
    await clockApi.clockOut();
    expect(await shiftsOn("2027-06-03")).toMatchObject([{ visits: [{ id }] }]);
    expect(await statement()).toMatchObject({ paidMinutes: 240, daysWorked: 1 });
  });

  test("can be saved while a shift is forgotten, on that night or tonight", async () => {
    await clockApi.clockIn(shopId);
    setNow("2027-06-04T11:30");
    await addVisit({ shopId });
    setNow("2027-06-04T21:30");
    await addVisit({ shopId });
    expect([await shiftsOn("2027-06-03"), await shiftsOn("2027-06-04")]).toMatchObject([
      [{ end: null, visits: [{ at: "2027-06-03T21:00+09:00" }] }],
      [{ visits: [{ at: "2027-06-04T21:00+09:00" }] }],
    ]);
  });

  test("can be changed, and one that only held it is then no day worked", async () => {
    await addShift(shopId, "2027-05-31");
    const visit = await addVisit(on("2027-06-02"), { customerName: "Ken", clock: 30 });
    expect(await statement()).toMatchObject({ gross: 2000, paidMinutes: 0 });

    await visitApi.save(on("2027-05-31"), visit);
    expect(await statement()).toMatchObject({ gross: 0, daysWorked: 0 });
    expect(await shiftsOn("2027-05-31")).toMatchObject([
      { visits: [{ at: "2027-06-01T00:30+09:00" }] },
    ]);
    expect(await customerApi.list({ limit: 9 })).toMatchObject([{ lastVisitOn: "2027-05-31" }]);

    await visitApi.save(on("2027-06-01"), visit);
    await visitApi.remove(visit.id);
    expect(allRows().shifts).toHaveLength(1);
  });

  test("can't be one to come, nor in or from a read-only shop", async () => {
    await expect(addVisit(on("2027-06-04"))).rejects.toEqual(refusal("nightToCome"));
    const visit = await addVisit(on("2027-06-01"));
    setPro(true);
    const other = await addShop({ name: "Bar" });
    const { id } = await addShift(other, "2027-06-02");
    setPro(false);
    await expect(addVisit(on("2027-06-01"))).rejects.toEqual(refusal("shopReadOnly"));
    await expect(visitApi.save({ shiftId: id }, visit)).rejects.toEqual(refusal("shopReadOnly"));
  });

  test.each([
    [{ clock: 15 * 60 }, "2027-06-01T15:00+09:00"],
    [{ clock: 3 * 60 }, "2027-06-02T03:00+09:00"],
    [{ clock: 18 * 60 }, "2027-06-01T18:00+09:00"],
    [{ clock: 18 * 60, douhan: true }, null],
    [{ clock: 90 }, null],
  ])("of 20:00–01:00 asks about %j at %s, and only once", async (more, at) => {
    await addShift(shopId, "2027-06-01");
    const visit = visitInput(more);
    const question = await visitApi.save(on("2027-06-01"), visit, {});
    expect(question).toEqual(at && expect.objectContaining({ kind: "outside", at }));
    expect(allRows().visits).toHaveLength(at ? 0 : 1);
    await visitApi.save(on("2027-06-01"), visit, { outside: "save" });
    expect(await visitApi.save(on("2027-06-01"), { ...visit, drinks: 1 }, {})).toBeNull();
  });
});

describe("on a night with totals of 3 main designations, 10 drinks and ¥90,000", () => {
  const night = () => on("2027-06-01");
  const table = { drinks: 4, sales: 30_000 };
  const figures = async () => {
    const { sales, backPay } = await statement();
    return [sales, backPay];
  };

  beforeEach(async () => {
    await addShift(shopId, "2027-06-01");
    const items = [
      { backId: "main", quantity: 3, amount: 0 },
      { backId: "drink", quantity: 10, amount: 0 },
    ];
    const [shift] = await shiftsOn("2027-06-01");
    await database.write((db) => saveTotals(db, shift, { sales: 90_000, items }));
  });

  test.each([
    ["keepTotals", [90_000, 8000]],
    ["changeTotals", [120_000, 10_800]],
  ])("a new visit waits for her answer: %s", async (joins, expected) => {
    const [visit, before] = [visitInput(table), allRows()];
    expect(await visitApi.save(night(), visit, {})).toMatchObject({ kind: "joins" });
    expect(allRows()).toEqual(before);
    await Promise.all([1, 2].map(() => visitApi.save(night(), visit, { joins })));
    expect(await figures()).toEqual(expected);
  });

  test.each([
    ["edit", "changes", [80_000, 7600]],
    ["drink", "changes", [90_000, 8200]],
    ["move", "leaves", [60_000, 5200]],
    ["delete", "leaves", [60_000, 5200]],
  ])("%s asks %s, and changes the totals only if she says so", async (action, kind, changed) => {
    const visit = visitInput(table);
    const act = {
      edit: (answers) => visitApi.save(night(), { ...visit, drinks: 2, sales: 20_000 }, answers),
      drink: (answers) => visitApi.addDrink(visit.id, answers),
      move: (answers) => visitApi.save(on("2027-05-31"), visit, answers),
      delete: (answers) => visitApi.remove(visit.id, answers),
    }[action];

    await visitApi.save(night(), visit, { joins: "keepTotals" });
    expect(await act({})).toMatchObject({ kind });
    await act({ [kind]: "keepTotals" });
    expect(await figures()).toEqual([90_000, 8000]);

    await visitApi.save(night(), visit, { joins: "keepTotals", changes: "keepTotals" });
    await act({ [kind]: "changeTotals" });
    expect(await figures()).toEqual(changed);
  });

  test("a new note asks nothing", async () => {
    const visit = await addVisit(night(), table);
    expect(await visitApi.save(night(), { ...visit, note: "golf" }, {})).toBeNull();
  });
});

describe("items", () => {
  test("extra sets go with their designation, and a price with its 同伴", async () => {
    const items = [{ backId: "main", quantity: 2, amount: 0 }];
    const more = { items, douhan: true, priceIds: { douhan: "douhan" } };
    const visit = await addVisit(on("2027-06-01"), more);
    expect((await statement()).backPay).toBe(9000);
    await visitApi.save({}, { ...visit, designation: "none", douhan: false });
    expect((await statement()).backPay).toBe(0);
    expect((await visitApi.forEditor({ visitId: visit.id })).saved.priceIds).toEqual({});
  });

  test("one more drink is of the kind that she is having, and is never a guess", async () => {
    await startWith({
      backs: [{ id: "drink", yen: 300, prices: [{ id: "l", label: "L", yen: 1000 }] }],
    });
    const items = [{ backId: "drink", priceId: "l", quantity: 1, amount: 0 }];
    const visit = await addVisit(on("2027-06-01"), { items });
    await visitApi.addDrink(visit.id);
    expect((await statement()).backPay).toBe(2000);
    await visitApi.save({}, { ...visit, drinks: 1 });
    await expect(visitApi.addDrink(visit.id)).rejects.toEqual(refusal("whichDrink"));
  });

  const withBacks = cases.filter(
    ({ input }) => input.terms.backs && input.shifts.every((shift) => !shift.totals),
  );

  test.each(withBacks)("$name is entered through the form", async ({ input }) => {
    setNow("2027-07-01T12:00");
    await startWith(input.terms);
    for (const { businessDate, start, end, visits = [] } of input.shifts) {
      await addShift(shopId, businessDate, `${start.slice(11, 16)}-${end.slice(11, 16)}`);
      for (const { at = start, sales = 0, ...visit } of visits) {
        const { night } = await visitApi.forEditor(on(businessDate));
        const items = (visit.items ?? []).map((item) => ({ quantity: 1, ...item }));
        const saved = {
          ...visitInput({ designation: "none", priceIds: {} }),
          ...visit,
          sales,
          items,
        };
        const form = {
          id: saved.id + businessDate,
          ...visitAsForm({ saved, night, clock: clockOf(at) }),
        };
        await visitApi.save(on(businessDate), visitFormSchema(night.terms.backs).parse(form));
      }
    }
    const { backPay, sales } = buildStatement(input);
    expect(await statement()).toMatchObject({ backPay, sales });
  });
});
