import { extractText } from "unpdf";
import { nights, upTo } from "./support/driver.js";
import { expect, test } from "./support/test.js";

const NAMES = /Tanaka|田中|stingy|secret/;
const RIDE = { id: "ride", label: "Ride <b>home</b>", kind: "perUse", yen: 1000 };
const SHOP = {
  terms: {
    backs: [{ id: "main", yen: 2000 }],
    deductions: [RIDE],
    withholding: { method: "A", rateBp: 1000 },
  },
};
const CUSTOMERS = [{ id: "tanaka", name: "Tanaka", memo: "stingy" }];
const VISIT = { customerId: "tanaka", designation: "main", sales: 30_000, note: "secret" };
const CHARGE = { id: "tab", kind: "charge", label: "田中さん 売掛", yen: 5000 };

/** Nights of five hours, the first with a visit and a ride. */
const month = (name, days) =>
  nights(name, days).map((night, index) =>
    index > 0
      ? night
      : { ...night, uses: [{ deductionId: "ride", yen: null }], visits: [{ id: name, ...VISIT }] },
  );
const payslip = (name, lastDay, actualPaid, more) => ({
  id: name,
  periodStart: `${name}-01`,
  periodEnd: `${name}-${lastDay}`,
  actualPaid,
  ...more,
});

async function copied(app) {
  await app.tap("Copy");
  await expect(app.text("Copied")).toBeVisible();
  return app.clipboard();
}

test("difference: the shared statement holds no customer's name, and marks late records", async ({
  app,
}) => {
  await app.open("2027-07-20T12:00");
  await app.seed({
    shop: SHOP,
    customers: CUSTOMERS,
    shifts: month("2027-06", upTo(4)),
    entries: [{ ...CHARGE, date: "2027-06-02" }],
    payslips: [payslip("2027-06", 30, 48_600, { figures: { minutes: 20 * 60 } })],
  });
  await app.tab("Pay");
  await app.tap("Previous period");
  await app.addShift("2027-06-10", "20:00", "21:00");
  await app.row("Show the shop").click();

  const short = await copied(app);
  expect(short).toContain("Could you please check my pay for 1 Jun – 30 Jun 2027?");
  expect(short).toContain("By my records: ¥52,500\nReceived: ¥48,600\nDifference: −¥3,900");
  expect(short).toMatch(/Hourly pay: −¥3,000/);
  expect(short.split("\n").length).toBeLessThan(15);

  await app.choose("Full text");
  const text = await copied(app);
  expect(text).toContain("Hourly pay: ¥63,000 (21 h × ¥3,000)");
  expect(text).toContain("−¥3,900: paid less than calculated");
  expect(text).toContain(
    "Tue 1 Jun\n  20:00 – 01:00 next day · Main designation ×1 · Sales ¥30,000\n",
  );
  expect(text).toContain("Thu 10 Jun\n  20:00 – 21:00 (entered later)");
  expect(text).toContain("Ride <b>home</b>: 1 Jun ¥1,000");
  expect(short + text).not.toMatch(NAMES);

  await app.toggle(CHARGE.label);
  await expect.poll(() => copied(app)).toContain(CHARGE.label);
});

test("record: three periods with an unpaid month, read back from the PDF", async ({
  app,
  page,
  context,
}, testInfo) => {
  await app.open("2027-07-20T12:00");
  await app.seed({
    shop: SHOP,
    customers: CUSTOMERS,
    shifts: [
      ...month("2027-04", upTo(10)),
      ...month("2027-05", upTo(29)),
      ...month("2027-06", upTo(4)),
    ],
    entries: [
      { ...CHARGE, date: "2027-05-02" },
      { id: "advance", kind: "advance", label: "", yen: 10_000, date: "2027-06-02" },
    ],
    payslips: [
      payslip("2027-04", 30, 135_800),
      payslip("2027-05", 31, 384_600, { figures: { minutes: 144 * 60 } }),
      payslip("2027-06", 30, 0),
    ],
  });
  await app.tab("Pay");
  const dues = [];
  for (let back = 0; back < 3; back++) {
    await app.tap("Previous period");
    await expect(
      page.getByRole("heading", { name: ["30 Jun", "31 May", "30 Apr"][back] }),
    ).toBeVisible();
    dues.unshift(
      await page
        .getByRole("group", { name: /^(Net|Due on pay day)$/ })
        .first()
        .innerText(),
    );
  }
  expect(dues.map((text) => text.match(/¥[\d,]+/)[0])).toEqual(["¥135,800", "¥387,300", "¥44,800"]);

  for (const end of ["31 May", "30 Jun"]) {
    await app.tap("Next period");
    await expect(page.getByRole("heading", { name: end })).toBeVisible();
  }
  await app.row("Where to ask").click();
  await expect(app.row("労働条件相談ほっとライン")).toContainText("0120-811-610");
  await app.row("Printable record").click();
  await app.tap("All of 2027");
  await expect(app.group("With records")).toContainText("3 pay periods");
  await app.fill({ "Your name": "<i>Rin</i> & co" });
  await app.tap("Make the PDF");

  const printed = await context.newPage();
  await printed.setContent(await page.locator("iframe").getAttribute("srcdoc"));
  const pdf = await printed.pdf({
    preferCSSPageSize: true,
    path: testInfo.outputPath("record.pdf"),
  });
  const { text: pages } = await extractText(new Uint8Array(pdf));
  const text = pages.join(" ").replace(/\s+/g, " ");

  expect(text).toContain("Name: <i>Rin</i> & co");
  expect(text).toContain("Ride <b>home</b>");
  expect(text).toContain("1 Apr – 30 Apr 2027 Matched ¥135,800 ¥135,800 ¥0");
  expect(text).toContain("1 May – 31 May 2027 Short −¥2,700 ¥387,300 ¥384,600 ¥2,700");
  expect(text).toContain("1 Jun – 30 Jun 2027 Unpaid −¥44,800 ¥44,800 ¥0 ¥44,800");
  expect(text).toContain("Total ¥567,900 ¥520,400 ¥47,500");
  expect(text).toContain("Total 145:00 87:00 ¥30,000");
  expect(text).not.toMatch(NAMES);
  const withNights = pages.filter((each) => each.includes("20:00 – 01:00"));
  expect(withNights.length).toBeGreaterThan(1);
  for (const each of withNights) expect(each).toContain("Clock times");
});
