import { shopInput } from "../../../../test/shops";
import { EARLIEST_DATE } from "../../../constants/limits";
import { planEdit, planRemoval } from "../changes";
import { contentOf, periodsTouching, versionAt } from "../versions";

const content = (anchor, baseRate) =>
  contentOf(shopInput({ cycle: { type: "monthly", anchor }, terms: { time: { baseRate } } }));

// A version is written here as its first date, its closing day and its rate.
const saved = (...rows) =>
  rows.map(([startsOn, ...rest]) => ({ id: startsOn, startsOn, ...content(...rest) }));
const rowsOf = ({ versions }) =>
  versions.map(({ startsOn, cycle, terms }) => [startsOn, cycle.anchor, terms.time.baseRate]);

const FIRST = [EARLIEST_DATE, 31, 3000];
const APRIL = { periodStart: "2027-04-01", periodEnd: "2027-04-30" };
const MAY = { periodStart: "2027-05-01", periodEnd: "2027-05-31" };

function closeOn20th(versions, from, { isCorrection, payslips = [], answers } = {}) {
  const base = contentOf(versionAt(versions, from));
  const edited = { ...base, cycle: { type: "monthly", anchor: 20 } };
  return planEdit(versions, { base, edited, from, isCorrection }, payslips, answers);
}

test("a corrected closing day goes back past a raise, but not past another closing day", () => {
  const versions = saved(
    [EARLIEST_DATE, 15, 3000],
    ["2027-02-16", 31, 3000],
    ["2027-06-01", 31, 3500],
  );
  const answers = { "start:2027-06-01": "2027-06-21" };
  expect(rowsOf(closeOn20th(versions, "2027-06-01", { isCorrection: true, answers }))).toEqual([
    [EARLIEST_DATE, 15, 3000],
    ["2027-02-16", 20, 3000],
    ["2027-06-21", 20, 3500],
  ]);
});

test("of two raises that she moves to one period, the later holds", () => {
  const versions = saved(
    FIRST,
    ["2027-02-01", 31, 3200],
    ["2027-05-01", 5, 3200],
    ["2027-06-06", 10, 3500],
    ["2027-06-11", 10, 4000],
  );
  const plan = planRemoval(versions, "2027-05-01", [], { "start:2027-06-06": "2027-07-01" });
  expect(rowsOf(plan)).toEqual([FIRST, ["2027-02-01", 31, 3200], ["2027-07-01", 10, 4000]]);
});

test("a raise that no longer starts a period is asked about beside the terms just before it", () => {
  const versions = saved(FIRST, ["2027-02-01", 31, 3200], ["2027-06-01", 31, 3500]);
  expect(closeOn20th(versions, "2027-04-01").question).toMatchObject({
    previous: { startsOn: "2027-04-01" },
    period: { start: "2027-05-21", end: "2027-06-20" },
    options: ["2027-05-21", "2027-06-21"],
  });
});

test("a removed version's dates go to the one before, with those of a next that says the same", () => {
  const raise = ["2027-02-01", 31, 3200];
  const second = ["2027-03-01", 31, 3400];
  const versions = saved(FIRST, raise, second, ["2027-05-01", 20, 3400], ["2027-06-21", 31, 3400]);
  expect(rowsOf(planRemoval(versions, "2027-05-01", []))).toEqual([FIRST, raise, second]);
});

test("a period that was saved cut in two keeps its halves through a later raise", () => {
  const versions = saved(FIRST, ["2027-05-16", 31, 3500]);
  const edit = { base: content(31, 3500), edited: content(31, 4000), from: "2027-07-01" };
  const plan = planEdit(versions, edit, []);
  expect(periodsTouching(plan.versions, { start: "2027-05-01", end: "2027-05-31" })).toEqual([
    { start: "2027-05-01", end: "2027-05-15" },
    { start: "2027-05-16", end: "2027-05-31" },
  ]);
});

describe("payslips whose periods a new closing day ends", () => {
  const planWith = (answers) =>
    closeOn20th(saved(FIRST), EARLIEST_DATE, { payslips: [APRIL, MAY], answers });

  test("are asked about latest first, since keeping that one keeps those before", () => {
    expect(planWith({}).question).toMatchObject({ payslip: MAY, keptUntil: "2027-05-31" });
    const plan = planWith({ "payslip:2027-05-01": "keep" });
    expect([rowsOf(plan), plan.moves]).toEqual([[FIRST, ["2027-06-01", 20, 3000]], []]);
  });

  test("move to the period that she picks, or are cleared", () => {
    const plan = planWith({ "payslip:2027-05-01": "2027-06-20", "payslip:2027-04-01": "clear" });
    expect(rowsOf(plan)).toEqual([[EARLIEST_DATE, 20, 3000]]);
    expect(plan.moves).toMatchObject([
      { from: { start: "2027-05-01" }, to: { start: "2027-05-21", end: "2027-06-20" } },
      { from: { start: "2027-04-01" }, to: null },
    ]);
  });

  test.each([
    ["a raise follows at once", ["2027-06-01", 31, 3500], "2027-05-31"],
    ["another closing day follows later", ["2027-08-01", 10, 3000], "2027-05-31"],
    ["another closing day follows at once", ["2027-06-01", 10, 3000], null],
  ])("can be kept only if the new day still gets a period: %s", (_, next, keptUntil) => {
    const versions = saved([EARLIEST_DATE, 15, 3000], ["2027-02-16", 31, 3000], next);
    const answers = { "start:2027-06-01": "2027-06-21", "start:2027-08-01": "2027-08-21" };
    const { question } = closeOn20th(versions, "2027-05-01", { payslips: [MAY], answers });
    expect(question).toMatchObject({ payslip: MAY, keptUntil });
  });

  test("can't be kept when the version that gave them their dates is removed", () => {
    const versions = saved([EARLIEST_DATE, 15, 3000], ["2027-02-16", 31, 3000]);
    expect(planRemoval(versions, "2027-02-16", [MAY]).question).toMatchObject({
      payslip: MAY,
      keptUntil: null,
    });
  });
});
