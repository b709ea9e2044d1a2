import { periodWith, shiftOn } from "../../../test/payInputs";
import { explainDifference } from "../pay";

const causesOf = (...args) => explainDifference(...args).flatMap(({ causes }) => causes);

test("the tier below a step is the step before it", () => {
  const time = { baseRate: 3000, step: { every: 10_000, add: 70 } };
  const input = periodWith({ time }, [shiftOn(1, { visits: [{ sales: 20_000 }] })]);
  expect(causesOf(input, 5 * 3070)).toMatchObject([{ kind: "lowerTier", rate: 3070 }]);
});

test("a missing 同伴 visit brings on the early rate for its own night only", () => {
  const terms = {
    time: { baseRate: 3000, early: { minutes: 60, rate: 1900, waivedBy: ["douhan"] } },
    backs: [{ id: "douhan", yen: 2000 }],
  };
  const shifts = [1, 2, 3].map((day) => shiftOn(day, { visits: [{ douhan: true }] }));
  expect(causesOf(periodWith(terms, shifts), 51_000 - 2000 - 1100)).toMatchObject([
    { kind: "missingVisit" },
  ]);
});

test("a missing visit is found where a larger one would have spared her a fee", () => {
  const terms = {
    backs: [{ id: "main", rateBp: 1000 }],
    adjustments: [
      { id: "fee", effect: "deduct", by: "sales", tiers: [{ min: 35_000, yen: 1500 }] },
    ],
  };
  const visits = [10_000, 20_000, 30_000].map((sales) => ({ designation: "main", sales }));
  expect(causesOf(periodWith(terms, [shiftOn(1, { visits })]), 4000 - 1500)).toContainEqual(
    expect.objectContaining({ kind: "missingVisit", visitId: "2027-06-01/1" }),
  );
});

test("drinks paid short are told from drinks counted short by the payslip's count", () => {
  const backs = [
    { id: "main", yen: 2000 },
    { id: "drink", yen: 100, tiers: [{ min: 4, yen: 330 }] },
  ];
  const visits = [{ designation: "main", drinks: 4, items: [{ backId: "gone" }] }];
  const causesWith = (count) =>
    causesOf(periodWith({ backs }, [shiftOn(1, { visits })]), 2000 + 3 * 330, {
      figures: { "count:drink": count, "back:drink": 3 * 330 },
    });
  expect(causesWith(4)).toMatchObject([
    { kind: "missingBack", backId: "drink", count: 1, keptTiers: true },
  ]);
  expect(causesWith(3)).toEqual([]);
});

test("no cause takes away more than she logged, or minutes from pay by the day", () => {
  const entries = [{ id: "bonus", date: "2027-06-01", kind: "bonus", yen: 9001 }];
  const terms = { time: { baseRate: 3000 }, backs: [{ id: "drink", yen: 330 }] };
  const short = periodWith(terms, [shiftOn(1, { to: "21:00", visits: [{ drinks: 1 }] })], {
    entries,
  });
  expect([2 * 330, 2 * 3000].map((less) => causesOf(short, 12_331 - less))).toEqual([[], []]);

  const everyDay = Array.from({ length: 15 }, (_, day) => shiftOn(day + 1));
  const daily = periodWith({ time: { paidBy: "day", baseRate: 20_000 } }, everyDay, { entries });
  expect(causesOf(daily, 9001)).toEqual([]);
});
