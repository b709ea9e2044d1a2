import Papa from "papaparse";
import { addShift, addShop, newPhone, setNow, setPro } from "../../../test/phone";
import { shopInput } from "../../../test/shops";
import { device } from "../../../test/standIns/device";
import { entryApi } from "../../../test/singleRecords";
import { EARLIEST_DATE } from "../../constants/limits";
import { sumOf } from "../../domain/lists";
import { i18n } from "../../locales";
import { shareFile } from "../../services/files";
import { exportApi } from "../exportApi";
import { payApi } from "../payApi";
import { termsApi } from "../termsApi";

beforeEach(async () => {
  setNow("2028-02-01T12:00");
  await newPhone();
  setPro(true);
});

async function csvOf(year, shopIds, t = (key) => key.split(".").at(-1)) {
  await exportApi.shareCsv(year, shopIds, t);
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
    '\r\n"クラブ""蘭"",銀座",periodRow,2027-06-01,2027-06-30,3000,4498,1,1,0,0,0,,306,0,0,-1500,0,',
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
  async function queriesFor(periods) {
    const shopId = await addShop({ cycle: { type: "daily", anchor: null } });
    for (let day = 10; day < 10 + periods; day++) await addShift(shopId, `2027-03-${day}`);
    device.queries = 0;
    expect((await exportApi.summary(2027, [shopId])).total.periods).toBe(periods);
    return device.queries;
  }
  expect(await queriesFor(20)).toBe(await queriesFor(2));
});

const rowsOf = async (shopId) =>
  Papa.parse(await csvOf(2027, [shopId]), {
    header: true,
    skipEmptyLines: true,
    dynamicTyping: true,
  }).data;

const addEntry = (shopId, date, kind, yen) =>
  entryApi.save({ id: date + kind, shopId, date, kind, label: "", yen });

test("keeps a period that has only entries, and one that has only an amount", async () => {
  const shopId = await addShop();
  await addEntry(shopId, "2027-02-01", "bonus", 5000);
  await payApi.savePayslip(shopId, "2027-03-01", { actualPaid: 700 });
  expect((await rowsOf(shopId)).slice(0, 2)).toMatchObject([
    { start: "2027-02-01", gross: 5000, income: 5000, received: null, notEntered: 4490 },
    { start: "2027-03-01", gross: 0, received: 700, difference: 700 },
  ]);
});

test("uses the payslip where it is typed, says so, and adds up in every row", async () => {
  const terms = {
    deductions: [{ id: "w", label: "厚生費", kind: "perShift", yen: 500 }],
    withholding: { method: "A", rateBp: 1000 },
  };
  const shopId = await addShop({ terms });
  for (const month of [1, 2, 3, 4, 5, 6, 7]) await addShift(shopId, `2027-0${month}-05`);
  await addEntry(shopId, "2027-05-05", "advance", 20_000);
  await addEntry(shopId, "2027-03-05", "fine", 1000);
  const extraLines = [
    { label: "名刺代", kind: "deduction", yen: 300 },
    { label: "手当", kind: "earning", yen: 2000 },
  ];
  const payslips = {
    1: { actualPaid: 13_000 },
    2: { actualPaid: 11_800, actualWithheld: 1400, figures: { gross: 14_000, "deduction:w": 800 } },
    3: { actualPaid: 9000, figures: { timePay: 12_000 }, extraLines },
    4: { actualPaid: 12_000 },
    5: { actualPaid: 0 },
    6: { actualPaid: 7000, repays: [{ periodStart: "2027-04-01", yen: 1000 }] },
  };
  for (const [month, payslip] of Object.entries(payslips)) {
    await payApi.savePayslip(shopId, `2027-0${month}-05`, payslip);
  }

  const rows = await rowsOf(shopId);
  const columns = ["income", "incomeFrom", "tax", "taxFrom", "received", "confirmed"];
  expect(rows.map((row) => columns.map((column) => row[column]))).toEqual([
    [15_000, "matched", 1500, "matched", 13_000, 1],
    [14_000, "payslip", 1400, "payslip", 11_800, 1],
    [14_000, "partly", 1500, "statement", 9000, 0],
    [15_000, "matched", 1500, "matched", 13_000, 1],
    [15_000, "matched", 1500, "matched", 0, 1],
    [15_000, "matched", 1500, "matched", 6000, 1],
    [15_000, "statement", 1500, "statement", null, 0],
    [103_000, null, 10_400, null, 52_800, 5],
    [103_000, null, 10_400, null, 52_800, 5],
  ]);
  expect(rows[1]).toMatchObject({ gross: 15_000, 厚生費: 500, 厚生費usedMark: 800 });
  expect(rows.at(-1)).toMatchObject({ actualWithheld: 1400, periodsWithWithheld: 1, periods: 7 });

  for (const row of rows) {
    const total = (...names) => sumOf(names, (name) => row[name] ?? 0);
    const taken = ["厚生費usedMark", "usedFines", "usedCharges", "extraTaken", "tax"];
    expect(row.gross - total("厚生費", "fines", "charges", "statementTax")).toBe(row.net);
    expect(row.income - total(...taken, "usedAdvances", "carried")).toBe(row.due);
    expect(total("due", "difference") - total("notEntered")).toBe(total("received"));
  }
});

const FINE = [{ label: "罰金", kind: "deduction", yen: 1800 }];
test.each([
  ["a fine", [15_000, 1500, FINE], [11_700, 1800], [15_000, 1500, 0]],
  ["part of a fine", [15_000, 1500, FINE], [11_700, 1000], [15_000, 1500, 800]],
  ["tax", [15_000, 3000, []], [12_000, 1500], [15_000, 1500, 0]],
  ["a fine but not the pay", [12_000, 1200, FINE], [9000, 1800], [12_000, 1200, 0]],
  ["pay but not the fine", [12_000, 1200, FINE], [9000, 2700], [15_000, 1500, 1800]],
  ["both, with the fine not typed", [12_000, 1200, []], [9000, 4500], [15_000, 1500, 0]],
  ["a fine beside an allowance", [16_000, 1600, FINE], [12_600, 1800], [16_000, 1600, 0]],
  ["pay, with only the tax typed", [null, 1200, []], [10_800, 2700], [15_000, 1500, 0]],
  ["both", [12_000, 1200, FINE], [9000, 4500], [15_000, 1500, 0]],
])("a later payment for %s adds only pay to her income", async (_, slip, paid, expected) => {
  const [gross, actualWithheld, extraLines] = slip;
  const shopId = await addShop({ terms: { withholding: { method: "A", rateBp: 1000 } } });
  await addShift(shopId, "2027-05-05");
  await payApi.savePayslip(shopId, "2027-05-05", {
    figures: gross ? { gross } : {},
    actualWithheld,
    extraLines,
    payments: paid.map((yen, nth) => ({ date: `2027-06-1${nth}`, yen })),
  });
  const [{ income, tax, extraTaken, difference }] = await rowsOf(shopId);
  expect([income, tax, extraTaken, difference]).toEqual([...expected, 0]);
});

test("a new name or address is another payer, but an address typed later is not", async () => {
  const shopId = await addShop();
  for (const month of [1, 2, 3, 4]) await addShift(shopId, `2027-0${month}-05`);
  const changes = [
    [EARLIEST_DATE, "2027-02-01", { address: "銀座8-1" }],
    ["2027-02-01", "2027-03-01", { name: "007", address: "銀座8-1" }],
    ["2027-03-01", "2027-04-01", { name: "007", address: "1-2-3" }],
  ];
  for (const [startsOn, from, shop] of changes) {
    await termsApi.save(shopId, startsOn, shopInput(shop), from);
  }
  const totals = (await rowsOf(shopId)).filter(({ row }) => row === "shopTotal");
  expect(totals.map(({ shop, address, income }) => [shop, address, income])).toEqual([
    ["Club Ran", "銀座8-1", 30_000],
    ["'007", "銀座8-1", 15_000],
    ["'007", "'1-2-3", 15_000],
  ]);
});

test.each(["ja", "en"])("no two columns share a heading, in %s", async (language) => {
  const labels = [
    "罰金",
    "罰金（引かれもの）",
    "罰金（集計用）",
    "住所",
    "fines",
    "Gross",
    "Fines (fee)",
  ];
  const deductions = labels.map((label) => ({ id: label, label, kind: "perShift", yen: 100 }));
  const shopId = await addShop({ terms: { deductions } });
  await addShift(shopId, "2027-06-01");
  const t = i18n.getFixedT(language);
  const [headings, row] = Papa.parse(await csvOf(2027, [shopId], t)).data;
  expect(new Set(headings.map((heading) => heading.toLowerCase())).size).toBe(headings.length);
  expect(row[headings.indexOf(t("export.columns.fines"))]).toBe("0");
});
