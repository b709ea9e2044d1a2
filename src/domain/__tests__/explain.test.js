import { statementAfter } from "../../../test/commitCauses";
import { randomOwnPeriod } from "../../../test/ownRules";
import { randomPeriod } from "../../../test/periods";
import { PLANTS } from "../../../test/plantedCauses";
import { seeded } from "../../../test/random";
import { buildStatement, differenceBeforeTax, explainDifference } from "../pay";
import { PAY_SYSTEMS } from "../shop/schema";

function expectExact(input, explanations, paid) {
  expect(explanations.length).toBeLessThanOrEqual(5);
  for (const { causes } of explanations) {
    causes.forEach(({ kind, alternatives }, index) => {
      for (const details of [causes[index], ...alternatives]) {
        expect(statementAfter(input, causes.with(index, { kind, ...details })).due).toBe(paid);
      }
    });
  }
}

describe.each([
  ["usual terms", randomPeriod, 240],
  ["a shop's own rules", randomOwnPeriod, 120],
])("under %s", (terms, generate, mostPlanted) => {
  const made = new Map();
  function* periods(count, firstSeed) {
    for (let seed = firstSeed; seed < firstSeed + count; seed++) {
      if (!made.has(seed)) {
        const input = generate(seeded(seed), PAY_SYSTEMS[seed % 4]);
        made.set(seed, { input, statement: buildStatement(input) });
      }
      yield { random: seeded(seed + 100_000), ...made.get(seed) };
    }
  }

  test.each(Object.keys(PLANTS))(
    "a planted %s is among the first three 98%% of the time",
    (name) => {
      const [kind] = name.split(" ");
      let [planted, found] = [0, 0];
      for (const { random, input, statement } of periods(1000, 1000)) {
        const details = PLANTS[name](input, random, statement);
        const paid = details ? statementAfter(input, [{ kind, ...details }]).due : statement.due;
        if (paid === statement.due) continue;

        const explanations = explainDifference(input, paid);
        expectExact(input, explanations, paid);
        expect(explanations.every(({ causes }) => causes.length === 1)).toBe(true);
        if (explanations.slice(0, 3).some(({ causes }) => causes[0].kind === kind)) found += 1;
        if (++planted === mostPlanted) break;
      }
      expect(planted).toBeGreaterThanOrEqual(120);
      expect(found / planted).toBeGreaterThanOrEqual(0.98);
    },
  );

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

  test("a real 15% tax is that alone, and no pair", () => {
    expect(explainDifference(input, 180_000 - 27_000)).toEqual([
      {
        causes: [
          { kind: "withholding", name: "flat15", method: "A", rateBp: 1500, alternatives: [] },
        ],
        beforeTax: 0,
      },
    ]);
  });

  test("the payslip's figures rule causes out, but not those that move no money", () => {
    const paid = 177_000 - 18_071;
    const kindsWith = (figures, withheld = null) =>
      explainDifference(input, paid, { figures, withheld }).map(({ causes }) => causes[0].kind);
    expect(kindsWith({})).toEqual(["missingTime"]);
    expect(kindsWith({ minutes: 59 * 60, timePay: 177_000, sales: 5000 }, 18_071)).toEqual([
      "missingTime",
    ]);
    expect(kindsWith({ minutes: 60 * 60 })).toEqual([]);
    expect(kindsWith({ rate: 2950 })).toEqual([]);
    expect(kindsWith({ time: 180_000 })).toEqual([]);
    expect(kindsWith({}, 18_378)).toEqual([]);
  });

  test("the difference before tax, with a cause, with the payslip's tax, and with neither", () => {
    const paid = 177_000 - 18_071;
    expect(explainDifference(input, paid)[0].beforeTax).toBe(-3000);
    expect(differenceBeforeTax(input, paid, 18_378)).toBe(-2693);
    expect(differenceBeforeTax(input, paid)).toBe(-3000);
    expect(differenceBeforeTax(input, 190_000 - 19_399)).toBe(10_000);
  });

  test("no difference, or no amount, has no explanation", () => {
    expect(explainDifference(input, 180_000 - 18_378)).toEqual([]);
    expect(explainDifference(input, null)).toEqual([]);
  });
});
