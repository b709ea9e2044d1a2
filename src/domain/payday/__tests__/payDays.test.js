import { seeded } from "../../../../test/random.js";
import { addDays } from "../../calendar/index.js";
import { stored } from "../../input/stored.js";
import { typed } from "../../input/typed.js";
import { periodAt } from "../../shop/versions.js";
import { payDaysFormOf, shownPayDays } from "../payDayForm.js";
import { closingDaysOf, isPaidThatNight, likelyPaidOn, payDayOf } from "../payDays.js";
import { payDaysSchema } from "../schema.js";

const MONTH_END = { type: "monthly", anchor: 31 };
const TWICE = { type: "twiceMonthly", anchor: null };
const WEEKLY = { type: "weekly", anchor: 0 };
const DAILY = { type: "daily", anchor: null };

const onDay = (closingDay, monthsLater, day) => ({ closingDay, kind: "date", monthsLater, day });
const onWeekday = (closingDay, weekday) => ({ closingDay, kind: "weekday", weekday });
const sameNight = (closingDay) => ({ closingDay, kind: "sameNight" });
const version = (cycle, payDays, startsOn = "2000-01-01") => ({ startsOn, cycle, payDays });
const paidOn = (versions, date) => payDayOf(versions, periodAt(versions, date));
const parse = (rows, cycle) => payDaysSchema(typed).safeParse(shownPayDays(rows, cycle));

test.each([
  [MONTH_END, [onDay(31, 1, 10)], "2027-12-05", "2028-01-10"],
  [MONTH_END, [onDay(31, 1, 31)], "2027-01-05", "2027-02-28"],
  [MONTH_END, [onDay(31, 2, 30)], "2027-02-05", "2027-04-30"],
  [MONTH_END, [onWeekday(31, 5)], "2027-04-05", "2027-05-07"],
  [{ type: "monthly", anchor: 20 }, [onDay(20, 0, 25)], "2027-06-21", "2027-07-25"],
  [TWICE, [onDay(15, 0, 25), onDay(31, 1, 10)], "2027-02-15", "2027-02-25"],
  [TWICE, [onDay(15, 0, 25), onDay(31, 1, 10)], "2027-02-16", "2027-03-10"],
  [TWICE, [onDay(15, 0, 25)], "2027-02-16", null],
  [{ type: "closingDays", days: [10, 30] }, [sameNight(30)], "2027-02-11", "2027-02-28"],
  [{ type: "closingDays", days: [30, 31] }, [onDay(31, 1, 5)], "2027-02-11", "2027-03-05"],
  [WEEKLY, [onWeekday(null, 0)], "2027-06-01", "2027-06-13"],
  [WEEKLY, [sameNight(null)], "2027-06-01", "2027-06-06"],
  [DAILY, [onWeekday(null, 1)], "2027-06-01", "2027-06-07"],
  [DAILY, [], "2027-06-01", null],
  // Pay days left from another cycle say nothing about this one.
  [WEEKLY, [onDay(31, 1, 10)], "2027-10-31", null],
  [MONTH_END, [sameNight(null)], "2027-06-01", null],
  [{ type: "monthly", anchor: 30 }, [onDay(31, 1, 10)], "2027-06-01", null],
])("%j with %j pays %s on %s", (cycle, payDays, date, expected) => {
  expect(paidOn([version(cycle, payDays)], date)).toBe(expected);
});

test("each side of a change of cycle keeps its own pay day", () => {
  const versions = [
    version(MONTH_END, [onDay(31, 1, 10)]),
    version({ type: "monthly", anchor: 20 }, [onDay(20, 0, 25)], "2027-06-11"),
  ];
  expect(["2027-06-10", "2027-06-11"].map((date) => paidOn(versions, date))).toEqual([
    "2027-07-10",
    "2027-06-25",
  ]);
});

test("a night is paid that night with daily pay, or on a closing night that she has named", () => {
  const isPaid = (cycle, payDays, date) => isPaidThatNight([version(cycle, payDays)], date);
  expect(isPaid(DAILY, [], "2027-06-01")).toBe(true);
  expect(isPaid(DAILY, [onWeekday(null, 1)], "2027-06-01")).toBe(false);
  expect(isPaid(WEEKLY, [sameNight(null)], "2027-06-06")).toBe(true);
  expect(isPaid(WEEKLY, [sameNight(null)], "2027-06-05")).toBe(false);
  expect(isPaid(WEEKLY, [], "2027-06-06")).toBe(false);
});

test.each([
  ["2027-07-10", "2027-07-08", "2027-07-08"],
  ["2027-07-10", "2027-09-01", "2027-07-10"],
  [null, "2027-07-15", "2027-07-15"],
  [null, "2027-07-16", null],
])("June's pay, due on %s and entered on %s, is dated %s", (payDay, today, expected) => {
  const period = { start: "2027-06-01", end: "2027-06-30" };
  expect(likelyPaidOn({ period, payDay }, today)).toBe(expected);
});

test("any pay days come back from the form untouched, and never fall before the closing", () => {
  for (let seed = 0; seed < 300; seed++) {
    const random = seeded(seed);
    const cycle = random.pick([
      { type: "monthly", anchor: random.int(1, 31) },
      { type: "closingDays", days: [random.int(1, 27), random.int(28, 31)] },
      TWICE,
      WEEKLY,
      DAILY,
    ]);
    const payDays = closingDaysOf(cycle).flatMap((day) =>
      random.pick([
        [],
        sameNight(day),
        onWeekday(day, random.int(0, 6)),
        day ? onDay(day, 0, random.int(day, 31)) : [],
        day ? onDay(day, random.int(1, 2), random.int(1, 31)) : [],
      ]),
    );
    const saved = JSON.stringify(payDaysSchema(stored).parse(payDays));
    expect(JSON.stringify(parse(payDaysFormOf(payDays, cycle), cycle).data)).toBe(saved);

    const versions = [version(cycle, payDays)];
    const period = periodAt(versions, addDays("2027-01-01", random.int(0, 500)));
    expect((payDayOf(versions, period) ?? period.end) >= period.end).toBe(true);
  }
});

test("the form reads her typing, names a bad day's own row, and drops what the cycle lacks", () => {
  const row = (when, day) => ({ when, day, weekday: 5 });
  expect(parse([row(1, "１０日")], { type: "monthly", anchor: "２０" }).data).toEqual([
    onDay(20, 1, 10),
  ]);
  expect(parse([row(1, "10")], WEEKLY).data).toEqual([]);

  const cycle = { type: "closingDays", days: ["10", "25"] };
  const errors = { "": "required", 32: "notAClosingDay", 24: "payDayBeforeClosing" };
  for (const [day, message] of Object.entries(errors)) {
    expect(parse([row("none", ""), row(0, day)], cycle).error.issues[0]).toMatchObject({
      message,
      path: [1, "day"],
    });
  }
});
