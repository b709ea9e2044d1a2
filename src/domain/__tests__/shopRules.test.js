import cases from "../../../test/cases/shop-rules.json";
import { randomOwnPeriod } from "../../../test/ownRules";
import { seeded } from "../../../test/random";
import { referenceStatement } from "../../../test/referencePay";
import { stored } from "../input/stored";
import { sumOf } from "../lists";
import { backsEarned, buildStatement, linesToShow, nightIn, slideRecords } from "../pay";
import { PAY_SYSTEMS } from "../shop/schema";
import { termsSchema } from "../shop/termsSchema";

const generated = Array.from({ length: 300 }, (_, seed) => {
  const random = seeded(seed);
  const often = [0.2, 0.5, 0.8][seed % 3];
  const input = randomOwnPeriod(random, PAY_SYSTEMS[seed % 4], { often });
  // Now and then a second shift on one date, an open shift, or none at all.
  const [first, second] = input.shifts;
  if (second && seed % 5 === 0) second.businessDate = first.businessDate;
  if (seed % 7 === 0) first.end = null;
  if (seed % 50 === 1) input.shifts = [];
  return { input, statement: buildStatement(input) };
});
const amountOf = (list) => sumOf(list, (each) => each.amount);

test.each(cases)("$name", ({ input, expected }) => {
  expect(buildStatement(input)).toMatchObject(expected);
});

test("generated terms are ones that the app can store", () => {
  const schema = termsSchema(stored);
  for (const { input } of generated) expect(schema.parse(input.terms)).toEqual(input.terms);
});

test("every total agrees with the rules worked the plain way", () => {
  for (const { input, statement } of generated) {
    expect(statement).toMatchObject(referenceStatement(input));
  }
});

test("records add up to their line, lines to what is due, and days to gross", () => {
  for (const { statement } of generated) {
    const { lines, days, due, gross } = statement;
    expect(lines.map((line) => amountOf(line.records))).toEqual(lines.map((line) => line.amount));
    expect(
      lines
        .flatMap((line) => line.records)
        .every((it) => Number.isInteger(it.amount) && it.amount >= 0),
    ).toBe(true);
    expect(sumOf(lines, (line) => line.sign * line.amount)).toBe(due);
    expect(sumOf(linesToShow(statement), (line) => line.sign * line.amount)).toBe(due);
    expect(sumOf(days, (day) => day.gross)).toBe(gross);
    expect(new Set(lines.map((line) => line.key)).size).toBe(lines.length);
  }
});

test("the nights add up to the statement, and the visits to its backs", () => {
  for (const { input, statement } of generated) {
    const dates = [
      ...input.shifts.map((it) => it.businessDate),
      ...input.entries.map((it) => it.date),
    ];
    const nights = [...new Set(dates)].map((date) => nightIn(statement, date));
    for (const total of ["gross", "deductionTotal", "withheld", "advances", "due"]) {
      expect(sumOf(nights, (night) => night[total])).toBe(statement[total]);
    }
    expect(nights.map((it) => it.gross - it.deductionTotal - it.withheld - it.advances)).toEqual(
      nights.map((night) => night.due),
    );
    const ofTotals = statement.lines
      .flatMap((line) => (line.kind === "back" ? line.records : []))
      .filter((record) => record.type === "totals");
    expect(sumOf(Object.values(backsEarned(statement)), (yen) => yen)).toBe(
      statement.backPay - amountOf(ofTotals),
    );
  }
});

test("the records behind a slide add up to its measure", () => {
  const listed = generated.filter(
    ({ statement: { slide } }) => slide?.from === "thisPeriod" && !slide.by.endsWith("Ratio"),
  );
  expect(listed.length).toBeGreaterThan(80);
  for (const { input, statement } of listed) {
    expect(sumOf(slideRecords(input), (it) => it.value)).toBeCloseTo(statement.slide.value, 6);
  }
});

test("the order of records, tiers and prices doesn't matter", () => {
  const { shuffle } = seeded(2);
  const reordered = (rule) => ({ ...rule, tiers: shuffle(rule.tiers) });
  for (const { input, statement } of generated.slice(0, 100)) {
    const { time, share, backs, adjustments } = input.terms;
    const terms = {
      ...input.terms,
      time: reordered(time),
      share: reordered(share),
      backs: backs.map(reordered),
      adjustments: adjustments.map(reordered),
    };
    const shifts = shuffle(input.shifts).map((it) => ({ ...it, visits: shuffle(it.visits) }));
    expect(buildStatement({ ...input, terms, shifts })).toEqual(statement);
    terms.backs = backs.map((back) => ({ ...back, prices: shuffle(back.prices) }));
    expect(buildStatement({ ...input, terms }).days).toEqual(statement.days);
  }
});
