import { randomPeriod } from "../../../test/periods";
import { seeded } from "../../../test/random";
import { buildStatement, explainDifference, USUAL_WITHHOLDING } from "../pay";
import { PAY_SYSTEMS } from "../shop/schema";

const withTerms = (input, terms) => ({ ...input, terms: { ...input.terms, ...terms } });
const withTime = (input, time) => withTerms(input, { time: { ...input.terms.time, ...time } });
const withExtra = (input, shiftOf) => ({
  ...input,
  shifts: input.shifts.map((shift, index) => (index === 0 ? shiftOf(shift) : shift)),
});

// Each mistake made the slow way: by changing the records and building the whole statement again.
const COMMIT = {
  withholding: (input, { method, rateBp }) => withTerms(input, { withholding: { method, rateBp } }),
  lowerTier: (input, { rate }) => withTime(input, { tiers: [], baseRate: rate }),
  rounding: (input, { roundingMinutes }) => withTime(input, { roundingMinutes }),
  missingShift: (input, { shiftId }) => ({
    ...input,
    shifts: input.shifts.filter((s) => s.id !== shiftId),
  }),
  missingBonus: (input, { entryId }) => ({
    ...input,
    entries: input.entries.filter((e) => e.id !== entryId),
  }),
  missingBack: (input, { backId, count }) =>
    withExtra(input, (shift) => ({
      ...shift,
      visits: [...shift.visits, { id: "fewer", items: [{ backId, quantity: -count }] }],
    })),
  extraDeduction(input, { deductionId, count }) {
    const { yen } = input.terms.deductions.find((item) => item.id === deductionId);
    return {
      ...input,
      entries: [
        ...input.entries,
        { id: "extra", date: "2027-06-01", kind: "charge", yen: yen * count },
      ],
    };
  },
  missingTime(input, { minutes }) {
    let left = minutes;
    const shifts = input.shifts.map((shift) => {
      const { paidMinutes, lines } = buildStatement({ ...input, shifts: [shift] });
      const taken =
        shift.rate === null || shift.rate === buildStatement(input).rate
          ? Math.min(left, lines[0].quantity)
          : 0;
      left -= taken;
      const length = (Date.parse(shift.end) - Date.parse(shift.start)) / 60_000;
      return { ...shift, breakMinutes: length - paidMinutes + taken };
    });
    return withTime({ ...input, shifts }, { roundingMinutes: 1 });
  },
  missingVisit: (input, { visitId }) => ({
    ...input,
    shifts: input.shifts.map((s) => ({ ...s, visits: s.visits.filter((v) => v.id !== visitId) })),
  }),
};

const PLANT = {
  withholding: (input, { pick }) => pick(Object.values(USUAL_WITHHOLDING)),
  lowerTier({ terms: { time } }, random, { slide }) {
    const index = time.tiers.findIndex((tier) => tier.min === slide?.min);
    return index >= 0 && { rate: time.tiers[index - 1]?.rate ?? time.baseRate };
  },
  rounding: ({ terms }, { pick }) => ({
    roundingMinutes: pick([15, 30, 60].filter((u) => u > terms.time.roundingMinutes)),
  }),
  missingShift: ({ shifts }, { pick }) => ({ shiftId: pick(shifts).id }),
  missingBonus: ({ entries }, { pick }) => ({
    entryId: pick(entries.filter((e) => e.kind === "bonus"))?.id,
  }),
  missingBack(input, { pick, int }, { lines }) {
    const line = pick(
      lines.filter((each) => each.kind === "back" && each.yen > 0 && each.count > 0),
    );
    return line && { backId: line.backId, count: int(1, Math.min(5, line.count)) };
  },
  extraDeduction: (input, { pick, int }) => ({
    deductionId: pick(["welfare", "ride", "fund"]),
    count: int(1, 3),
  }),
  missingTime: ({ terms }, { int }, { paidMinutes }) =>
    terms.time.paidBy === "hour" && paidMinutes > 600 && { minutes: int(1, 12) * 15 },
  missingVisit: ({ shifts }, { pick }) => ({
    visitId: pick(shifts.flatMap((shift) => shift.visits))?.id,
  }),
};

const dueAfter = (input, causes) =>
  buildStatement(causes.reduce((changed, cause) => COMMIT[cause.kind](changed, cause), input)).due;

function expectExact(input, explanations, paid) {
  expect(explanations.length).toBeLessThanOrEqual(5);
  for (const { causes } of explanations) {
    causes.forEach(({ kind, alternatives }, index) => {
      for (const details of [causes[index], ...alternatives]) {
        expect(dueAfter(input, causes.with(index, { kind, ...details }))).toBe(paid);
      }
    });
  }
}

function* periods(count, firstSeed) {
  for (let seed = firstSeed; seed < firstSeed + count; seed++) {
    const random = seeded(seed);
    const input = randomPeriod(random, PAY_SYSTEMS[seed % 4]);
    yield { random, input, statement: buildStatement(input) };
  }
}

test.each(Object.keys(PLANT))("a planted %s is among the first three 98%% of the time", (kind) => {
  let [planted, found] = [0, 0];
  for (const { random, input, statement } of periods(kind === "lowerTier" ? 800 : 240, 1000)) {
    const details = PLANT[kind](input, random, statement);
    const paid = details ? dueAfter(input, [{ kind, ...details }]) : statement.due;
    if (paid === statement.due) continue;

    const explanations = explainDifference(input, paid);
    expectExact(input, explanations, paid);
    planted += 1;
    if (explanations.slice(0, 3).some(({ causes }) => causes[0].kind === kind)) found += 1;
  }
  expect(planted).toBeGreaterThan(80);
  expect(found / planted).toBeGreaterThanOrEqual(0.98);
});

test("an arbitrary difference has no explanation 95% of the time", () => {
  let empty = 0;
  for (const { random, input, statement } of periods(500, 5000)) {
    const paid = statement.due + random.pick([-1, -1, 1]) * random.int(1, 30_000);
    const explanations = explainDifference(input, paid);
    expectExact(input, explanations, paid);
    if (explanations.length === 0) empty += 1;
  }
  expect(empty / 500).toBeGreaterThanOrEqual(0.95);
});

describe("twelve identical shifts", () => {
  const shifts = Array.from({ length: 12 }, (_, index) => {
    const date = `2027-06-${10 + index}`;
    return {
      id: date,
      businessDate: date,
      start: `${date}T18:00+09:00`,
      end: `${date}T23:00+09:00`,
    };
  });
  const input = {
    period: { start: "2027-06-01", end: "2027-06-30" },
    terms: { time: { baseRate: 3000 } },
    shifts,
  };

  test("make one explanation", () => {
    const [only, ...others] = explainDifference(input, 165_000 - 16_846);
    expect(others).toEqual([]);
    expect(only.causes).toMatchObject([{ kind: "missingShift", shiftId: "2027-06-10" }]);
    expect(only.causes[0].alternatives).toHaveLength(11);
  });

  test("the tax method pairs with one other cause when nothing fits alone", () => {
    expect(explainDifference(input, 177_000 - 17_700)).toMatchObject([
      {
        causes: [
          { kind: "withholding", name: "flat10" },
          { kind: "missingTime", minutes: 60 },
        ],
      },
    ]);
  });

  test("no difference, or no amount, has no explanation", () => {
    expect(explainDifference(input, 180_000 - 18_378)).toEqual([]);
    expect(explainDifference(input, null)).toEqual([]);
  });
});
