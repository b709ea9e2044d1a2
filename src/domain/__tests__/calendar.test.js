import * as fc from "fast-check";
import cases from "../../../test/cases/calendar.json";
import { addDays, businessDateOf, datesBetween, periodContaining } from "../calendar";
import { upcomingBirthdays } from "../customers";

fc.configureGlobal({ seed: 2027, numRuns: 100 });

const date = fc.integer({ min: 0, max: 800 }).map((days) => addDays("2026-12-01", days));
const cycle = fc.oneof(
  fc.record({ type: fc.constant("monthly"), anchor: fc.integer({ min: 1, max: 31 }) }),
  fc.record({ type: fc.constant("weekly"), anchor: fc.integer({ min: 0, max: 6 }) }),
  fc.record({
    type: fc.constant("closingDays"),
    days: fc.uniqueArray(fc.integer({ min: 1, max: 31 }), { minLength: 1, maxLength: 4 }),
  }),
  fc.record({ type: fc.constantFrom("twiceMonthly", "daily"), anchor: fc.constant(null) }),
);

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

test.each([
  ["2027-06-10", [10, 25], "2027-05-26", "2027-06-10"],
  ["2027-06-11", [25, 10], "2027-06-11", "2027-06-25"],
  ["2027-12-26", [10, 25], "2027-12-26", "2028-01-10"],
  ["2027-02-28", [10, 30, 31], "2027-02-11", "2027-02-28"],
  ["2027-03-01", [10, 30, 31], "2027-03-01", "2027-03-10"],
  ["2027-03-31", [10, 30, 31], "2027-03-31", "2027-03-31"],
])("%s, closing on days %j", (day, days, start, end) => {
  expect(periodContaining(day, { type: "closingDays", days })).toEqual({ start, end });
});

test("birthdays cross New Year, and 29 February falls on the 28th in other years", () => {
  expect(upcomingBirthdays("2026-12-25").get("01-08")).toBe(14);
  expect(upcomingBirthdays("2026-12-25").has("01-09")).toBe(false);
  expect(upcomingBirthdays("2027-02-28").get("02-29")).toBe(0);
  expect(upcomingBirthdays("2028-02-28").get("02-29")).toBe(1);
});
