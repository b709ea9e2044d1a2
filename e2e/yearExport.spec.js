import Papa from "papaparse";
import { backupOf, recordsOf } from "../test/history.js";
import { nights, upTo } from "./support/driver.js";
import { expect, test } from "./support/test.js";

const rowsIn = (bytes) =>
  Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true, newline: "\r\n" }).data;

test("acceptance 11: a Pro user exports 2024 as a CSV file", async ({ app }) => {
  await app.open();
  const deductions = [{ id: "w", label: "厚生費", kind: "perShift", yen: 1000 }];
  const shifts = [
    ...nights("2024-03", upTo(2)),
    ...nights("2024-12", [5]),
    ...nights("2025-01", [5]),
  ];
  await app.seed({ shop: { terms: { deductions } }, shifts });
  await app.tab("Settings");
  await app.row("Year export").click();
  await app.dialog.tap("Buy");
  for (const _ of upTo(3)) await app.tap("Previous year");
  await expect(app.group("Gross")).toContainText("¥45,000");
  await expect(app.text("Not entered for 2 periods")).toBeVisible();

  const { name, bytes } = await app.download(() => app.tap("Export CSV"));
  expect([name, ...bytes.subarray(0, 3)]).toEqual(["pay-2024.csv", 0xef, 0xbb, 0xbf]);
  const rows = rowsIn(bytes);
  expect(
    rows.map((row) => [
      row.Row,
      row.Gross,
      row["厚生費"],
      row["Withholding estimate A"],
      row["Withholding estimate B"],
    ]),
  ).toEqual([
    ["Period", "30000", "2000", "3063", "2042"],
    ["Period", "15000", "1000", "1531", "1021"],
    ["Shop total", "45000", "3000", "4594", "3063"],
    ["Grand total", "45000", "3000", "4594", "3063"],
  ]);
});

test("record: a year with a flat 10%, a renamed shop and a payslip that differs reconciles", async ({
  app,
}) => {
  // Each month has two nights: 30,000, less 2,000 of fees and 3,000 of tax.
  const month = (number, end, more) => ({
    id: `slip-${number}`,
    periodStart: `2026-${number}-01`,
    periodEnd: `2026-${number}-${end}`,
    ...more,
  });
  const records = recordsOf({
    shop: {
      address: "銀座8-1",
      terms: {
        deductions: [{ id: "w", label: "Fines", kind: "perShift", yen: 1000 }],
        withholding: { method: "A", rateBp: 1000 },
      },
    },
    shifts: ["03", "04", "09"].flatMap((number) => nights(`2026-${number}`, upTo(2))),
    payslips: [
      month("03", 31, { actualPaid: 25_000 }),
      month("04", 30, {
        actualPaid: 21_300,
        actualWithheld: 2700,
        figures: { gross: 27_000, "deduction:w": 2500 },
        extraLines: [{ label: "名刺代", kind: "deduction", yen: 500 }],
      }),
    ],
  });
  const [first] = records.termsVersions;
  records.termsVersions.push({ ...first, id: "new", startsOn: "2026-07-01", name: "=Club Yuri" });
  await app.open();
  await app.openBackup(await backupOf(records));
  await app.tap(app.t("restore.confirm"));
  await expect(app.button("Clock in")).toBeVisible();
  await app.setPro(true);
  await app.tab("Settings");
  await app.row("Year export").click();
  await app.tap("Previous year");

  await expect(app.group("Income for the return")).toContainText(
    "¥87,0002 of 3 pay periods confirmed",
  );
  await expect(app.group("Club Ran")).toHaveText(
    "Club Ran銀座8-1Income¥57,000Tax withheld¥5,7002 of 2 pay periods confirmed",
  );
  await expect(app.group("=Club Yuri")).toContainText("Income¥30,000Tax withheld¥3,0000 of 1");
  await expect(app.group("Amount received")).toContainText("¥46,300");

  const rows = rowsIn((await app.download(() => app.tap("Export CSV"))).bytes);
  const figures = ["Income for the return", "Tax withheld for the return", "Amount received"];
  expect(rows.map((row) => [row.Shop, row.Row, ...figures.map((name) => row[name])])).toEqual([
    ["Club Ran", "Period", "30000", "3000", "25000"],
    ["Club Ran", "Period", "27000", "2700", "21300"],
    ["Club Ran", "Shop total", "57000", "5700", "46300"],
    ["'=Club Yuri", "Period", "30000", "3000", ""],
    ["'=Club Yuri", "Shop total", "30000", "3000", ""],
    ["", "Grand total", "87000", "8700", "46300"],
  ]);
  for (const row of rows) {
    const less = (from, ...names) => names.reduce((yen, name) => yen - row[name], row[from]);
    expect(less("Gross", "Fines (fee)", "Fines", "Tax on my statement", "Net (calculated)")).toBe(
      0,
    );
    expect(
      less(
        "Income for the return",
        "Fines (used) (fee)",
        "Deductions only on the payslip",
        "Tax withheld for the return",
        "Due with no amount entered",
        "Amount received",
      ),
    ).toBe(0);
  }
});
