import { periodWith, shiftOn } from "../../../../test/payInputs";
import { buildStatement, explainDifference } from "../../pay";
import { canAdopt, termsAdopting } from "../corrections";

// 5 h 20 min, which her terms pay as 5 h 15 min: ¥15,750.
const input = periodWith({ time: { baseRate: 3000 } }, [
  shiftOn(1, { from: "19:50", to: "25:10" }),
]);

test.each([
  [{ kind: "withholding", method: "B", rateBp: 1000 }, 15_750 - 1075],
  [{ kind: "rounding", roundingMinutes: 30 }, 15_000],
  [{ kind: "clockRounding", roundingMinutes: 15 }, 15_000],
])("terms that adopt %j come to the amount paid", (cause, paid) => {
  const terms = termsAdopting(input.terms, cause);
  expect([canAdopt(cause), buildStatement({ ...input, terms }).due]).toEqual([true, paid]);
});

test("a slip of the shop's is no setting to adopt", () => {
  const [{ causes }] = explainDifference(input, 15_750 - 6000);
  expect(causes.map((cause) => [cause.kind, canAdopt(cause)])).toEqual([["missingTime", false]]);
});
