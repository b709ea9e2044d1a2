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
import { device } from "../../../test/standIns/device";
import { polishService, SUFFIX } from "../../../test/standIns/polish";
import { customerApi } from "../customerApi";
import { draftApi } from "../draftApi";
import { payApi } from "../payApi";
import { settingsApi } from "../settingsApi";
import { visitApi } from "../visitApi";

let shopId;
const addCustomer = (id, more) =>
  customerApi.save({ id, name: id, birthday: null, memo: "", ...more });
const visitOn = async (date, customerId) =>
  addVisit({ shiftId: (await addShift(shopId, date)).id }, { customerId, sales: 30_000 });
const names = (rows) => rows.map((row) => row.name);

beforeEach(async () => {
  // Before the cutoff, so the business day is still 31 December.
  setNow("2027-01-01T02:00");
  await newPhone();
  shopId = await addShop();
});

test.each([
  ["ﾀﾅｶ", ["タナカ 太郎"]],
  ["たなか太郎", ["タナカ 太郎"]],
  ["ヤマモト", ["山本"]],
  ["ＧＯＬＦ", ["タナカ 太郎"]],
  ["%", ["100%"]],
  ["_", []],
  ["'; drop table customers; --", []],
])("searching for %s finds %j", async (query, expected) => {
  await addCustomer("タナカ 太郎", { memo: "Golf" });
  await addCustomer("100%");
  await addCustomer("山本", { reading: "やまもと" });
  expect(names(await customerApi.list({ query, limit: 10 }))).toEqual(expected);
});

test("visits count from the business day and birthdays from the calendar, across New Year", async () => {
  await addCustomer("30 days", { birthday: "01-15" });
  await addCustomer("29 days", { birthday: "01-01" });
  await addCustomer("never came", { birthday: "01-16" });
  await addCustomer("yesterday", { birthday: "12-31" });
  await visitOn("2026-12-01", "30 days");
  await visitOn("2026-12-02", "29 days");

  const { notSeen, birthdays } = await customerApi.reminders(shopId, 5);
  expect(names(notSeen)).toEqual(["30 days"]);
  expect(birthdays).toMatchObject([
    { name: "29 days", daysUntil: 0 },
    { name: "30 days", daysUntil: 14 },
  ]);
  await settingsApi.change({ dormantDays: 29 });
  expect((await customerApi.reminders(shopId, 5)).notSeenCount).toBe(2);
});

test("deleting a customer erases them from the file and changes no statement", async () => {
  await addCustomer("c", { name: "Tanaka", reading: "tanakka", memo: "stingy", birthday: "01-02" });
  await draftApi.save({ customerId: "c", template: "thanks", text: "Dear Tanaka" });
  const shiftId = (await addShift(shopId, "2026-12-01")).id;
  await addVisit({ shiftId }, { customerId: "c", sales: 30_000, note: "stingy again" });
  const other = await addVisit({ shiftId }, { note: "Came with TANAKA" });
  expect(await customerApi.get("c")).toMatchObject({
    visitCount: 1,
    totalSales: 30_000,
    lastVisitOn: "2026-12-01",
  });
  const before = await payApi.statement(shopId);

  setNow("2027-01-01T02:30");
  await customerApi.remove("c");
  const { saved } = await visitApi.forEditor({ visitId: other.id });
  expect(saved).toMatchObject({ note: "Came with …", updatedAt: saved.createdAt });
  expect(await payApi.statement(shopId)).toEqual(before);
  expect(await customerApi.reminders(shopId, 5)).toMatchObject({ notSeen: [], birthdays: [] });
  expect(allRows().visits).toHaveLength(2);
  expect(Buffer.from(device.sqlite.export()).toString("latin1")).not.toMatch(/tanak+a|stingy/i);
});

test("two customers of one name are marked, and a typed name never picks between them", async () => {
  await addCustomer("a", { name: "田中" });
  expect(await customerApi.namesakesOf({ id: "a", name: "田中" })).toEqual([]);
  expect(await customerApi.namesakesOf({ id: "b", name: "田 中" })).toMatchObject([{ id: "a" }]);
  await addCustomer("b", { name: "田中" });
  const { matches, named } = await visitApi.customersFor("田中");
  expect([matches.map((match) => match.hasNamesake), named]).toEqual([[true, true], undefined]);
  const place = { shopId, date: "2026-12-30" };
  await expect(addVisit(place, { customerName: "田中" })).rejects.toEqual(refusal("whichCustomer"));

  const { id } = await addVisit(place, { customerId: "b", note: "田中と" });
  await customerApi.remove("a");
  expect((await visitApi.forEditor({ visitId: id })).saved.note).toBe("田中と");
});

test("a renamed customer's drafts take the new name", async () => {
  await addCustomer("c", { name: "山本" });
  await draftApi.save({ customerId: "c", template: "thanks", text: "山本さん\nまたね" });
  await addCustomer("c", { name: "山本", reading: "やまちゃん", draftsUseReading: true });
  expect((await draftApi.forCustomer("c")).texts).toEqual({ thanks: "やまちゃん\nまたね" });
});

describe("Improve", () => {
  beforeEach(() => {
    setPro(true);
    Object.assign(polishService, { isSetUp: true, force: "none", sent: [] });
  });
  afterEach(() => jest.useRealTimers());

  test("sends the one line, and cuts a long reply", async () => {
    expect(await draftApi.improve(" golf was fun ")).toMatchObject({
      text: `golf was fun${SUFFIX}`,
      isCut: false,
    });
    expect(polishService.sent).toEqual(["golf was fun"]);
    for (const force of ["long", "cut"]) {
      polishService.force = force;
      expect(await draftApi.improve("golf")).toMatchObject({ text: "あ".repeat(200), isCut: true });
    }
  });

  test.each(["timeout", "offline", "forbidden", "malformed"])(
    "needs a connection when %s",
    async (force) => {
      jest.useFakeTimers();
      polishService.force = force;
      const outcome = draftApi.improve("golf").catch((error) => error);
      await jest.advanceTimersByTimeAsync(15_000);
      expect(await outcome).toEqual(refusal("needsConnection"));
    },
  );

  test("sends nothing without Pro, without an address or with a bad line", async () => {
    await expect(draftApi.improve("　")).rejects.toEqual(refusal("required"));
    await expect(draftApi.improve("あ".repeat(501))).rejects.toEqual(refusal("tooLong"));
    polishService.isSetUp = false;
    await expect(draftApi.improve("golf")).rejects.toEqual(refusal("polishNotSetUp"));
    setPro(false);
    await expect(draftApi.improve("golf")).rejects.toEqual(refusal("proRequired"));
    expect(polishService.sent).toEqual([]);
  });
});

describe("a name typed in the visit editor", () => {
  test.each([
    ["田中　太郎", "田中 太郎"],
    ["田中太郎", "田中 太郎"],
    ["ｋｅｎ", "Ken"],
    ["ﾀｶｼ", "タカシ"],
  ])("%s is the customer %s", async (typed, name) => {
    await addCustomer("known", { name });
    expect((await visitApi.customersFor(typed)).named.id).toBe("known");
    await addVisit({ shopId, date: "2026-12-31" }, { customerName: typed });
    expect(await customerApi.list({ limit: 9 })).toMatchObject([
      { name, lastVisitOn: "2026-12-31" },
    ]);
  });

  test("in other kana is offered as a match, and else is a new customer", async () => {
    await addCustomer("タカシ");
    const { matches, named } = await visitApi.customersFor("たかし");
    expect([names(matches), named]).toEqual([["タカシ"], undefined]);
  });

  test("finds its own customer first, however many others were seen since", async () => {
    await addCustomer("KEN");
    await addCustomer("Ken");
    const { id } = await addShift(shopId, "2026-12-30");
    for (let n = 0; n < 40; n++) await addVisit({ shiftId: id }, { customerName: `Kenji ${n}` });
    const { matches, named } = await visitApi.customersFor("Ken");
    expect([names(matches.slice(0, 2)), named.id]).toEqual([["Ken", "KEN"], "Ken"]);
  });

  test("brings the last designation, as a recent customer does", async () => {
    await addCustomer("Ken");
    const [early, late] = [
      await addShift(shopId, "2026-12-01"),
      await addShift(shopId, "2026-12-30"),
    ];
    await addVisit({ shiftId: late.id }, { customerId: "Ken", designation: "main", clock: 30 });
    await addVisit({ shiftId: late.id }, { customerId: "Ken", designation: "inStore" });
    await addVisit({ shiftId: late.id }, { designation: "none", clock: 45 });
    await addVisit({ shiftId: early.id }, { customerId: "Ken", designation: "none" });
    const expected = [{ id: "Ken", name: "Ken", lastDesignation: "main" }];
    expect((await visitApi.customersFor("ke")).matches).toMatchObject(expected);
    expect((await visitApi.forEditor({ shiftId: late.id })).recentCustomers).toMatchObject(
      expected,
    );
  });
});
