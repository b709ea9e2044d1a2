import cases from "../../../test/cases/statements.json";
import { randomPeriod } from "../../../test/periods";
import { seeded } from "../../../test/random";
import { sumOf } from "../lists";
import { applyRate } from "../money";
import { buildStatement, nextTiers } from "../pay";
import { PAY_SYSTEMS } from "../shop/schema";

const caseNamed = (name) => cases.find((each) => each.name.startsWith(name)).input;
const generated = Array.from({ length: 400 }, (_, seed) =>
  randomPeriod(seeded(seed), PAY_SYSTEMS[seed % 4]),
);

test.each(cases)("$name", ({ input, expected }) => {
  expect(buildStatement(input)).toMatchObject(expected);
});

test("lines and days add up to the totals", () => {
  for (const input of generated) {
    const statement = buildStatement(input);
    const total = (...kinds) =>
      sumOf(statement.lines, (line) => (kinds.includes(line.kind) ? line.amount : 0));
    expect(statement).toMatchObject({
      timePay: total("time", "standby"),
      salesPay: total("share"),
      backPay: total("back"),
      bonusPay: total("bonus"),
      gross: total("time", "standby", "share", "back", "bonus"),
      deductionTotal: total("deduction", "fine", "charge"),
      withheld: total("withholding"),
      advances: total("advance"),
      due: statement.gross - total("deduction", "fine", "charge", "withholding", "advance"),
    });
    expect(sumOf(statement.days, (day) => day.gross)).toBe(statement.gross);
    expect(statement.days.every((day) => Number.isInteger(day.gross) && day.gross >= 0)).toBe(true);
    expect(new Set(statement.lines.map((line) => line.key)).size).toBe(statement.lines.length);
  }
});

test("the order of records and tiers doesn't matter", () => {
  const { shuffle } = seeded(1);
  for (const input of generated) {
    const shuffled = {
      ...input,
      terms: {
        ...input.terms,
        time: { ...input.terms.time, tiers: shuffle(input.terms.time.tiers) },
      },
      shifts: shuffle(input.shifts).map((shift) => ({ ...shift, visits: shuffle(shift.visits) })),
      entries: shuffle(input.entries),
    };
    expect(buildStatement(shuffled)).toEqual(buildStatement(input));
  }
});

test("a rate is exact on totals past 2^53 ÷ 10,000", () => {
  const yen = 99_999_999 * 90_001;
  expect(applyRate(yen, 9999)).toBe(Number((BigInt(yen) * 9999n) / 10_000n));
});

test("a line carries its figures, its records and the minutes lost to rounding", () => {
  expect(buildStatement(caseNamed("each shift is floored")).lines[0]).toMatchObject({
    kind: "time",
    quantity: 600,
    rate: 3000,
    roundedOffMinutes: 28,
    roundedOffYen: 1400,
    records: [
      { type: "shift", id: "2027-06-01", quantity: 300, amount: 15_000 },
      { type: "shift", id: "2027-06-02", quantity: 300, amount: 15_000 },
    ],
  });
  const { lines } = buildStatement(caseNamed("a back tier prices"));
  expect(lines.find((line) => line.kind === "back")).toMatchObject({
    count: 3,
    yen: 2000,
    records: [{ type: "visit", id: "2027-06-01/1", count: 3, amount: 6000 }],
  });
});

test("paid by the day, two shifts on a date pay once at the higher rate", () => {
  const input = caseNamed("two shifts on one day");
  const shifts = [{ ...input.shifts[0], rate: 18_000 }, input.shifts[1]];
  const terms = { time: { paidBy: "day", baseRate: 15_000 } };
  expect(buildStatement({ ...input, terms, shifts }).timePay).toBe(18_000);
});

test("the next tier says how far it is and what it adds", () => {
  expect(nextTiers(caseNamed("point-slide"))).toMatchObject([
    { kind: "slide", gap: 8, rate: 2500, adds: 2500 },
  ]);
  expect(nextTiers(caseNamed("host-daily"))).toMatchObject([
    { kind: "share", gap: 700_000, adds: 240_000 },
  ]);
  expect(nextTiers(caseNamed("last period's sales"))).toMatchObject([{ gap: 299_000, adds: null }]);
  expect(nextTiers(caseNamed("acceptance 4"))).toEqual([]);
});
