import { NO_PAYMENTS } from "../../payday/schema";
import { holdsFigures, movedPayslips } from "../movedPayslips";

const period = (start, end) => ({ start: `2027-${start}`, end: `2027-${end}` });
const APRIL = period("04-01", "04-30");
const EARLY_MAY = period("05-01", "05-15");
const LATE_MAY = period("05-16", "05-31");
const MAY = period("05-01", "05-31");
const JUNE = period("06-01", "06-30");

const payslip = ({ start, end }, more) => ({
  periodStart: start,
  periodEnd: end,
  ...NO_PAYMENTS,
  actualWithheld: null,
  figures: {},
  extraLines: [],
  ...more,
});
const paid = (yen) => ({ date: null, yen });
const repay = ({ start }, yen) => ({ periodStart: start, yen });
const extra = (yen) => ({ label: "雑費", kind: "deduction", yen });
const joined = (early, late) =>
  movedPayslips(
    [payslip(EARLY_MAY, early), payslip(LATE_MAY, late)],
    [EARLY_MAY, LATE_MAY].map((from) => ({ from, to: MAY })),
  );

describe("two payslips that move to one period", () => {
  test("keep every payment and line, and add up their tax", () => {
    expect(
      joined(
        { payments: [paid(90_000)], actualWithheld: 10_000, extraLines: [extra(300)] },
        { payments: [paid(45_000)], actualWithheld: 5000, extraLines: [extra(200)] },
      ),
    ).toEqual([
      payslip(MAY, {
        payments: [paid(90_000), paid(45_000)],
        actualWithheld: 15_000,
        extraLines: [extra(300), extra(200)],
      }),
    ]);
  });

  test("add up only the figures that both give, and never the rate", () => {
    expect(
      joined(
        { figures: { gross: 100_000, rate: 3000, days: 6 } },
        { figures: { gross: 50_000, rate: 3000, sales: 80_000 } },
      ),
    ).toEqual([payslip(MAY, { figures: { gross: 150_000 } })]);
  });

  test("still repay an earlier period but not each other, and lose an accepted difference", () => {
    expect(
      joined(
        { repays: [repay(APRIL, 1000)], accepted: -500 },
        { repays: [repay(EARLY_MAY, 700), repay(APRIL, 2000)] },
      ),
    ).toEqual([payslip(MAY, { repays: [repay(APRIL, 1000), repay(APRIL, 2000)] })]);
  });
});

test("a repayment follows the payslip that it makes up, and goes if that is cleared", () => {
  const june = (...repays) => payslip(JUNE, { payments: [paid(50_000)], repays, accepted: -100 });
  const after = (to) =>
    movedPayslips([payslip(LATE_MAY), june(repay(LATE_MAY, 3000))], [{ from: LATE_MAY, to }]);
  expect(after(MAY)).toEqual([payslip(MAY), june(repay(MAY, 3000))]);
  expect(after(null)).toEqual([june()]);
});

test.each([
  [{ payments: [paid(0)] }, true],
  [{ actualWithheld: 0 }, true],
  [{ figures: { days: 6 } }, true],
  [{ extraLines: [extra(300)] }, true],
  [{ skipped: true }, false],
])("a payslip with only %j would be a loss to drop: %s", (more, holds) => {
  expect(holdsFigures(payslip(MAY, more))).toBe(holds);
});

test("a tax that only one of them gives isn't taken for the whole period's", () => {
  expect(joined({ actualWithheld: 1531 }, {})).toEqual([payslip(MAY)]);
});
