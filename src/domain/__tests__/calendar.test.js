import * as fc from "fast-check";
import cases from "../../../test/cases/calendar.json";
import { EARLIEST_DATE } from "../../constants/limits";
import { addDays, businessDateOf, datesBetween, periodContaining } from "../calendar";
import { upcomingBirthdays } from "../customers";
import {
  changeTerms,
  correctAround,
  keepsDates,
  periodAt,
  periodsClosingIn,
  versionAt,
} from "../shop/versions";

fc.configureGlobal({ seed: 2027, numRuns: 100 });

const date = fc.integer({ min: 0, max: 800 }).map((days) => addDays("2026-12-01", days));
const cycle = fc.oneof(
  fc.record({ type: fc.constant("monthly"), anchor: fc.integer({ min: 1, max: 31 }) }),
  fc.record({ type: fc.constant("weekly"), anchor: fc.integer({ min: 0, max: 6 }) }),
  fc.record({ type: fc.constantFrom("twiceMonthly", "daily"), anchor: fc.constant(null) }),
);
const firstVersion = (firstCycle) => ({
  startsOn: EARLIEST_DATE,
  paySystem: "fixed",
  cycle: firstCycle,
  terms: 0,
});
const payslipFor = ({ start, end }) => ({ periodStart: start, periodEnd: end });
const MONTH_END = { type: "monthly", anchor: 31 };

function expectOnePeriodEach(periodOf, day) {
  const period = periodOf(day);
  expect(period.start <= day && day <= period.end).toBe(true);
  for (const other of datesBetween(period.start, period.end))
    expect(periodOf(other)).toEqual(period);
  expect(periodOf(addDays(period.end, 1)).start).toBe(addDays(period.end, 1));
}

test.each(cases.businessDates)(
  "$moment, cutoff $cutoffMinutes",
  ({ moment, cutoffMinutes, expected }) => {
    expect(businessDateOf(moment, cutoffMinutes)).toBe(expected);
  },
);

test.each(cases.periods)("$date, $cycle.type $cycle.anchor", (each) => {
  expect(periodContaining(each.date, each.cycle)).toEqual(each.expected);
});

test("every date is in exactly one period", () => {
  fc.assert(
    fc.property(date, cycle, (day, each) =>
      expectOnePeriodEach((d) => periodContaining(d, each), day),
    ),
  );
});

test("changes of terms leave no gap or overlap, keep payslips' dates and spare the past", () => {
  const step = fc.record({ date, cycle, checksPayslip: fc.boolean() });
  fc.assert(
    fc.property(cycle, fc.array(step, { maxLength: 6 }), (firstCycle, steps) => {
      let versions = [firstVersion(firstCycle)];
      const payslips = [];
      steps.forEach((each, index) => {
        const period = periodAt(versions, each.date);
        if (each.checksPayslip) payslips.push(payslipFor(period));
        const dayBefore = addDays(period.start, -1);
        const past = () => [periodAt(versions, dayBefore), versionAt(versions, dayBefore).terms];
        const before = past();
        const change = { paySystem: "fixed", terms: index + 1, cycle: each.cycle };
        try {
          ({ versions } = changeTerms(versions, period.start, change, payslips));
        } catch (error) {
          if (error.code === "payslipsFixPeriods") return;
          throw error;
        }
        expect(past()).toEqual(before);
        expect(versionAt(versions, each.date).terms).toBe(index + 1);
        expect(payslips.every((payslip) => keepsDates(versions, payslip))).toBe(true);
        for (const { startsOn } of versions.slice(1))
          expectOnePeriodEach((d) => periodAt(versions, d), startsOn);
      });
    }),
  );
});

test("a new closing day starts after the last payslip, with a shorter first period", () => {
  const change = { paySystem: "fixed", terms: 0, cycle: { type: "monthly", anchor: 20 } };
  const may = payslipFor({ start: "2027-05-01", end: "2027-05-31" });
  const { versions, cycleFrom } = changeTerms([firstVersion(MONTH_END)], EARLIEST_DATE, change, [
    may,
  ]);
  expect(cycleFrom).toBe("2027-06-01");
  expect(periodAt(versions, "2027-06-05")).toEqual({ start: "2027-06-01", end: "2027-06-20" });
  expect(periodsClosingIn(versions, 2028)[0]).toEqual({ start: "2027-12-21", end: "2028-01-20" });
});

test("a one-tap correction stops at other checked periods", () => {
  const versions = [firstVersion(MONTH_END)];
  const [april, june, august] = ["04", "06", "08"].map((month) =>
    periodAt(versions, `2027-${month}-01`),
  );
  const corrected = correctAround(versions, june, () => 1, [april, june, august].map(payslipFor));
  expect(
    ["04", "05", "06", "07", "08"].map((month) => versionAt(corrected, `2027-${month}-01`).terms),
  ).toEqual([0, 1, 1, 1, 0]);
  expect(correctAround(versions, june, () => 1, [payslipFor(june)])).toMatchObject([{ terms: 1 }]);
});

test("birthdays cross New Year, and 29 February falls on the 28th in other years", () => {
  expect(upcomingBirthdays("2026-12-25").get("01-08")).toBe(14);
  expect(upcomingBirthdays("2026-12-25").has("01-09")).toBe(false);
  expect(upcomingBirthdays("2027-02-28").get("02-29")).toBe(0);
  expect(upcomingBirthdays("2028-02-28").get("02-29")).toBe(1);
});
