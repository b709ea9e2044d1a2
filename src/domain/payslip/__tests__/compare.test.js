import shopRules from "../../../../test/cases/shop-rules.json";
import statements from "../../../../test/cases/statements.json";
import { randomPeriod } from "../../../../test/periods.js";
import { seeded } from "../../../../test/random.js";
import { sumOf } from "../../lists.js";
import { buildStatement } from "../../pay/index.js";
import { comparePayslip, findingsOf } from "../index.js";
import { boxesOf, everyRow, rowsOf } from "../rows.js";

const PAY_SYSTEMS = ["fixed", "slide", "split", "overThreshold"];
const inputs = [
  ...Array.from({ length: 300 }, (_, seed) => randomPeriod(seeded(seed), PAY_SYSTEMS[seed % 4])),
  ...[...statements, ...shopRules].map(({ input }) => input),
];

function viewOf(input, paid, { withheld = null, ...figures } = {}, extraLines = [], account = {}) {
  return {
    input,
    statement: buildStatement(input),
    payslip: { figures, actualWithheld: withheld, extraLines, payments: [] },
    account: {
      paid,
      received: paid,
      repaid: 0,
      repaidBy: [],
      carried: 0,
      carriedOn: 0,
      ...account,
    },
  };
}
const compare = (...args) => comparePayslip(viewOf(...args));
const found = (comparison) =>
  Object.fromEntries(
    findingsOf(comparison).map(({ kind, row, line, yen }) => [
      row?.key ?? line?.label ?? kind,
      yen,
    ]),
  );
const expectToAddUp = (comparison) =>
  expect(sumOf(findingsOf(comparison), ({ yen }) => yen)).toBe(comparison.difference);

/** The box of each line: its own, or that of a total with just the one line. */
function boxOf(line, { lines }) {
  const isAlone = lines.filter(({ total }) => total === line.total).length === 1;
  const totals = ["timePay", "salesPay", "withheld", "advances"];
  return isAlone && totals.includes(line.total) ? line.total : line.key;
}

/** The shop's payslip, worked out apart from the app: her lines with `errors` added by key. */
function payslipWith(statement, errors, extraLines) {
  const amounts = new Map();
  const percent = (base, rateBp) => Math.floor((Math.max(0, base) * rateBp) / 10_000);
  const total = (...names) =>
    sumOf(statement.lines, (it) => (names.includes(it.total) ? it.sign * amounts.get(it) : 0));
  const extra = (kind) => sumOf(extraLines, (line) => (line.kind === kind ? line.yen : 0));
  const pay = () => total("timePay", "salesPay", "backPay");
  const gross = () => pay() + total("adjustmentPay", "bonusPay") + extra("earning");

  for (const line of statement.lines) {
    let fair = line.amount;
    if (line.of === "pay") fair = line.yen + percent(pay(), line.rateBp);
    if (line.charged === "percentOfGross") fair = percent(gross(), line.rateBp);
    if (line.kind === "withholding") fair = percent(gross() - line.allowance, line.rateBp);
    amounts.set(line, fair + (errors[boxOf(line, statement)] ?? 0));
  }
  return {
    figures: Object.fromEntries([...amounts].map(([line, yen]) => [boxOf(line, statement), yen])),
    gross: gross(),
    paid: gross() + total("deductionTotal", "withheld", "advances") - extra("deduction"),
  };
}

function plantErrors(statement, { int, pick, chance, shuffle }) {
  const errors = {};
  const effects = {};
  const extraLines = [];
  for (const line of shuffle(statement.lines).slice(0, int(1, 4))) {
    const yen = int(101, 9000);
    if (chance(0.15)) {
      const extra = { label: `extra ${line.key}`, kind: pick(["earning", "deduction"]), yen };
      extraLines.push(extra);
      effects[extra.label] = extra.kind === "earning" ? yen : -yen;
    } else {
      const key = boxOf(line, statement);
      errors[key] = line.amount > 3 * yen && chance(0.7) ? -yen : yen;
      effects[key] = line.sign * errors[key];
    }
  }
  return { errors, effects, extraLines };
}

const planted = inputs.flatMap((input, seed) => {
  const statement = buildStatement(input);
  const { errors, effects, extraLines } = plantErrors(statement, seeded(seed + 1000));
  const payslip = payslipWith(statement, errors, extraLines);
  return payslip.paid > 0 ? [{ input, statement, errors, effects, extraLines, ...payslip }] : [];
});

test("one to four planted errors are each found on their own line, and nothing is unexplained", () => {
  expect(planted.length).toBeGreaterThan(300);
  for (const { input, effects, extraLines, figures, gross, paid } of planted) {
    const comparison = compare(input, paid, { ...figures, gross }, extraLines);
    const { knockOn, ...findings } = found(comparison);
    expect(findings).toEqual({ ...effects, unexplained: 0 });
    expect(comparison.gross.gap).toBe(0);
    expectToAddUp(comparison);
  }
});

test("an error that is left untyped is unexplained by exactly its amount", () => {
  let tried = 0;
  for (const { input, statement, errors, effects, extraLines, figures, paid } of planted) {
    const lineOf = (key) => statement.lines.find((line) => boxOf(line, statement) === key);
    for (const key of Object.keys(effects)) {
      const { [key]: _, ...typed } = figures;
      const others = extraLines.filter(({ label }) => label !== key);
      const comparison = compare(input, paid, typed, others);
      // An untyped nightly advance follows its back, so with both wrong it isn't one error.
      if (lineOf(key)?.kind === "nightly" && `back:${lineOf(key).backId}` in errors) continue;
      expect([key, comparison.unexplained]).toEqual([key, effects[key]]);
      expectToAddUp(comparison);
      tried += 1;
    }
  }
  expect(tried).toBeGreaterThan(700);
});

test("a payslip made from other records, typed in full, leaves nothing unexplained", () => {
  inputs.slice(0, 300).forEach((input, seed) => {
    const { pick, int } = seeded(seed);
    const lost = pick(input.shifts);
    const change = pick([
      { shifts: input.shifts.filter((shift) => shift !== lost) },
      { shifts: input.shifts.map((it) => (it === lost ? { ...it, visits: [] } : it)) },
      { shifts: input.shifts.map((it) => (it === lost ? { ...it, breakMinutes: 90 } : it)) },
      { terms: { ...input.terms, time: { ...input.terms.time, baseRate: int(10, 30) * 100 } } },
    ]);
    const theirs = viewOf({ ...input, ...change }, null);
    const { earnings, deductions } = rowsOf(theirs);
    const figures = Object.fromEntries(
      [...earnings, ...deductions]
        .flatMap((row) => [row, ...row.quantities])
        .filter(({ mine }) => mine !== null)
        .map(({ key, mine }) => [key, mine]),
    );
    const comparison = compare(input, null, { ...figures, paid: theirs.statement.due });
    expect(comparison.unexplained).toBe(0);
    expectToAddUp(comparison);
  });
});

test("whatever is typed, the findings add up, and gross never moves what is unexplained", () => {
  inputs.forEach((input, seed) => {
    const { chance, int } = seeded(seed);
    const most = { yen: 90_000, signedYen: 90_000, minutes: 6000, days: 25, count: 30 };
    const { gross, ...figures } = Object.fromEntries(
      boxesOf(rowsOf(viewOf(input, null)))
        .filter(() => chance(0.3))
        .map(({ key, unit }) => [key, int(0, most[unit])]),
    );
    const args = [[{ label: "x", kind: "earning", yen: 700 }], { carried: chance(0.3) ? 4000 : 0 }];
    const comparison = compare(input, 50_000, figures, ...args);
    const withGross = compare(input, 50_000, { ...figures, gross: 123_456 }, ...args);
    expectToAddUp(comparison);
    expectToAddUp(withGross);
    expect(withGross.unexplained).toBe(comparison.unexplained);
  });
});

test("her own figures typed back leave nothing to explain, and every line has a box", () => {
  for (const input of inputs) {
    const view = viewOf(input, null);
    const figures = Object.fromEntries(
      everyRow(rowsOf(view))
        .flatMap((row) => [row, ...row.quantities])
        .filter(({ mine }) => mine !== null)
        .map(({ key, mine }) => [key, mine]),
    );
    expect(found(compare(input, null, figures))).toEqual({ unexplained: 0 });
    for (const line of view.statement.lines) {
      expect(figures[boxOf(line, view.statement)]).toBe(line.amount);
    }
  }
});

describe("ten nights of five hours at ¥4,000", () => {
  const { input } = statements.find(({ name }) => name.startsWith("acceptance 6"));

  test("an hour less explains its pay and its tax, also when gross is typed too", () => {
    const paid = 196_000 - 20_011;
    const hourLess = { timePay: -4000, knockOn: 409, unexplained: 0 };
    expect(found(compare(input, paid))).toEqual({ unexplained: -3591 });
    expect(found(compare(input, paid, { minutes: 49 * 60 }))).toEqual(hourLess);
    const all = compare(input, paid, { minutes: 49 * 60, gross: 196_000, withheld: 20_011 });
    expect([found(all), all.gross.gap]).toEqual([hourLess, 0]);
  });

  test("a gross below the lines explains nothing, and its tax isn't blamed", () => {
    const paid = 190_000 - 19_399;
    const grossOnly = compare(input, paid, { gross: 190_000 });
    expect([found(grossOnly), grossOnly.gross.gap]).toEqual([{ unexplained: -8979 }, -10_000]);
    expect(found(compare(input, paid, { gross: 190_000, withheld: 19_399 }))).toEqual({
      knockOn: 1021,
      unexplained: -10_000,
    });
  });

  test("a line only the payslip has, and tax above method C once it is typed", () => {
    const extraLines = [{ label: "名刺", kind: "deduction", yen: 3000 }];
    const comparison = compare(input, 176_500, { withheld: 20_000 }, extraLines);
    expect(found(comparison)).toEqual({ withheld: 420, 名刺: -3000, unexplained: -500 });
    expect(comparison.aboveStatutory).toBe(20_000 - 12_762);
    expect(compare(input, 176_500).aboveStatutory).toBe(0);
  });

  test("an advance that only the payslip has stands in a row of its own", () => {
    expect(found(compare(input, 169_580, { advances: 10_000 }))).toEqual({
      advances: -10_000,
      unexplained: 0,
    });
  });

  test("typed days reach method B's tax", () => {
    const terms = { ...input.terms, withholding: { method: "B", rateBp: 1021 } };
    expect(found(compare({ ...input, terms }, 200_000 - 15_825, { days: 9 }))).toEqual({
      days: 0,
      knockOn: -510,
      unexplained: 0,
    });
  });

  test("a missing hour is priced at the rate of the shift that lost it", () => {
    const shifts = input.shifts.map((it, at) => (at === 0 ? { ...it, rate: 5000 } : it));
    const trial = { ...input, shifts, terms: { ...input.terms, withholding: { rateBp: 0 } } };
    const timeRow = (comparison) => comparison.earnings.find(({ key }) => key === "timePay");

    expect(found(compare(trial, 200_000, { "quantity:time:5000": 240 }))).toEqual({
      "time:5000": -5000,
      unexplained: 0,
    });
    const byTotal = compare(trial, 200_000, { minutes: 49 * 60 });
    expect(found(byTotal)).toEqual({ timePay: -5000, unexplained: 0 });
    expect(timeRow(byTotal).isEstimate).toBe(false);
    expect(timeRow(compare(trial, 199_000, { minutes: 49 * 60 })).isEstimate).toBe(true);
  });

  test("a percentage back's count moves money, and its wrong price can be typed", () => {
    const bottle = (at) => ({
      id: `${at}`,
      items: [{ backId: "bottle", amount: [20_000, 80_000][at] }],
    });
    const bottles = {
      ...input,
      terms: {
        ...input.terms,
        backs: [{ id: "bottle", rateBp: 1000 }],
        withholding: { rateBp: 0 },
      },
      shifts: input.shifts.map((it, at) => ({ ...it, visits: at < 2 ? [bottle(at)] : [] })),
    };
    expect(found(compare(bottles, 202_000, { "count:bottle": 1 }))).toEqual({
      "back:bottle": -8000,
      unexplained: 0,
    });
    expect(compare(bottles, 201_000, { "count:bottle": 1 }).differing).toMatchObject([
      { key: "back:bottle", difference: -5000, isEstimate: true },
    ]);
    expect(found(compare(bottles, 206_500, { "count:bottle": 2, "back:bottle": 6500 }))).toEqual({
      "back:bottle": -3500,
      unexplained: 0,
    });
  });

  test("the payslip's bottom line is checked against what she received, or stands in for it", () => {
    expect(found(compare(input, 170_000, { paid: 179_580 }))).toEqual({
      paidGap: -9580,
      unexplained: 0,
    });
    const owesShop = [[], { carried: 180_000, carriedOn: 420 }];
    expect(compare(input, 0, {}, ...owesShop).unexplained).toBeNull();
    expect(found(compare(input, 0, { paid: -1420, advances: 1000 }, ...owesShop))).toEqual({
      advances: -1000,
      unexplained: 0,
    });
  });
});
