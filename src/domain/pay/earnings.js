import { applyRate } from "../money/index.js";
import { adjustmentRule } from "./adjustments.js";
import { backLine, backRecords } from "./backs.js";
import { entryLines } from "./entries.js";
import { entryRecords, shareByRunningTotal, shareEvenly, shiftRecord } from "./records.js";
import { tierReached } from "./tiers.js";
import { timePayFor } from "./timesheet.js";

const sharePayFor = ({ threshold, rateBp }, sales) =>
  applyRate(Math.max(0, sales - threshold), rateBp);

/**
 * Everything in gross, in the order of the statement. A rule may read the totals of those above it.
 * @type {Object<string, import("./shapes.js").Rule>}
 */
export const EARNINGS = {
  timePay: {
    total: "timePay",
    sign: 1,
    lines: ({ facts, rate }) => facts.sheet.at(rate).lines,
    records(line, { facts, rate }) {
      if (line.unit === "period") {
        return shareEvenly(
          facts.shifts.map((shift) => shiftRecord(shift)),
          line.amount,
        );
      }
      const { parts } = facts.sheet.at(rate).groups.find((group) => group.line.key === line.key);
      const records = parts.map(({ shift, quantity }) => shiftRecord(shift, 0, quantity));
      return shareByRunningTotal(records, "quantity", (total) => timePayFor(line, total));
    },
  },

  salesPay: {
    total: "salesPay",
    sign: 1,
    lines({ rules: { share }, facts: { tally }, measure }) {
      if (share.tiers.length === 0) return [];
      const value = measure(share.measure);
      const tier = tierReached(share.tiers, value);
      const line = {
        kind: "share",
        key: "share",
        sales: tally.sales,
        threshold: share.threshold,
        rateBp: tier?.rateBp ?? 0,
        tier: { by: share.tierBy, value, min: tier?.min ?? null },
        amount: 0,
      };
      line.amount = sharePayFor(line, tally.sales);
      return [line];
    },
    records: (line, { trail }) =>
      shareByRunningTotal(trail.sales(), "base", (sales) => sharePayFor(line, sales)),
  },

  backPay: {
    total: "backPay",
    sign: 1,
    lines: ({ rules, facts, measure }) =>
      rules.backs.map((back) => backLine(back, facts.tally, measure)),
    records: backRecords,
  },

  additions: { total: "adjustmentPay", sign: 1, ...adjustmentRule("add", "addition") },

  cuts: { total: "adjustmentPay", sign: -1, ...adjustmentRule("cut", "cut") },

  bonusPay: {
    total: "bonusPay",
    sign: 1,
    lines: (work) => entryLines(work, ["bonus"]),
    records: entryRecords,
  },
};

/** The earnings that sales pay is set against, by `share.combine`. They win a tie. */
export const RIVALS_OF_SALES_PAY = {
  add: [],
  higher: ["timePay"],
  higherWithBacks: ["timePay", "backPay"],
};

/** The earnings that are the pay in a ratio, by `ratioPay`. */
export const PAY_IN_RATIO = { time: ["timePay"], timeAndBacks: ["timePay", "backPay"] };
