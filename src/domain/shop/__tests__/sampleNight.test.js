import { completeTerms } from "../../pay";
import { sampleNightOf } from "../sampleNight";

// Five hours and one 本指名 table with two drinks and ¥30,000: ¥15,000 for time and ¥6,000 of backs.
const TERMS = {
  time: { baseRate: 3000 },
  backs: [
    { id: "main", yen: 2000, rateBp: 1000 },
    { id: "drink", yen: 500 },
  ],
  withholding: { method: "C", rateBp: 1000 },
};
const fee = (kind) => ({ deductions: [{ id: "fee", kind, yen: 1000 }] });
const bonus = { id: "bonus", effect: "add", by: "days", tiers: [{ min: 1, yen: 9000 }] };
const early = { until: 21 * 60, rate: 1000 };

test.each([
  ["takes a fee for the shift", fee("perShift"), [21_000, 18_400, false]],
  ["starts at 20:00", { time: { baseRate: 3000, early } }, [19_000, 17_600, false]],
  [
    "starts no earlier than paid time",
    { time: { baseRate: 3000, paidFrom: 1290 } },
    [21_000, 19_400, false],
  ],
  ["leaves out a fee for the period", fee("perPeriod"), [21_000, 19_400, true]],
  ["leaves out a bonus for the period", { adjustments: [bonus] }, [21_000, 19_400, true]],
  [
    "leaves out pay for the period",
    { time: { paidBy: "period", baseRate: 180_000 } },
    [6000, 5900, true],
  ],
])("the sample night %s", (_, more, [gross, net, isPartial]) => {
  expect(sampleNightOf(completeTerms({ ...TERMS, ...more }), "2027-06-01")).toEqual({
    gross,
    net,
    isPartial,
  });
});
