import { applyRate } from "../money/index.js";
import { adjustmentRule } from "./adjustments.js";
import { backRecords } from "./backs.js";
import { entryLines } from "./entries.js";
import { dayRecord, entryRecords, shareByBase, shiftRecord } from "./records.js";
import { allowanceOf, withheldFrom } from "./withholding.js";

/** For what is taken from the period's gross as a whole: each day's part, by its gross. */
function dayRecords({ amount }, { days }) {
  if (amount === 0) return [];
  const records = days.map(({ date, gross }) => dayRecord(date, gross));
  return shareByBase(records, amount);
}

const chargedTimes = (timesIn) => ({
  price(line, facts) {
    line.count = timesIn(facts);
    line.amount = line.count * line.yen;
  },
  records: ({ count, yen }, { facts }) =>
    facts.shifts.slice(0, count).map((shift) => shiftRecord(shift, yen)),
});

/** The shop's fees, by their `kind`. `price` fills in a line's figures. */
const FEES = {
  perShift: chargedTimes((facts) => facts.shiftCount),
  perPeriod: chargedTimes((facts) => Math.min(1, facts.shiftCount)),
  perUse: {
    price(line, facts) {
      const { uses, amount } = facts.uses.get(line.deductionId);
      line.count = uses.length;
      line.amount = amount;
      line.hasOwnPrices = amount !== line.count * line.yen;
    },
    records: ({ deductionId }, { facts }) =>
      facts.uses.get(deductionId).uses.map(({ shift, yen }) => shiftRecord(shift, yen)),
  },
  percentOfGross: {
    price(line, facts, gross) {
      line.base = gross;
      line.amount = applyRate(gross, line.rateBp);
    },
    records: dayRecords,
  },
};

function feeLine({ id, key, label, kind, yen, rateBp }, { facts, totals }) {
  const line = {
    kind: "deduction",
    key,
    deductionId: id,
    label,
    charged: kind,
    yen: yen ?? 0,
    rateBp: rateBp ?? 0,
    amount: 0,
  };
  FEES[kind].price(line, facts, totals.gross);
  return line;
}

function nightlyLines({ rules: { backs }, priced, amounts, losers }) {
  const lines = [];
  for (let i = 0; i < backs.length; i++) {
    if (!backs[i].paidNightly) continue;
    const { key, backId, label, count, prices, amount } = priced.backPay[i];
    // It was handed over before anyone knew which side of the period would be the higher.
    const handed = losers.includes("backPay") ? amount : (amounts?.[key] ?? amount);
    lines.push({
      kind: "nightly",
      key: `nightly:${backId}`,
      backId,
      label,
      count,
      prices,
      amount: handed,
    });
  }
  return lines;
}

/**
 * Everything between gross and the amount due, in the order of the statement.
 * @type {Object<string, import("./shapes.js").Rule>}
 */
export const DEDUCTIONS = {
  fees: {
    total: "deductionTotal",
    sign: -1,
    lines: (work) => work.rules.deductions.map((deduction) => feeLine(deduction, work)),
    records: (line, report) => FEES[line.charged].records(line, report),
  },

  tieredFees: { total: "deductionTotal", sign: -1, ...adjustmentRule("deduct", "deduction") },

  charges: {
    total: "deductionTotal",
    sign: -1,
    lines: (work) => entryLines(work, ["fine", "charge"]),
    records: entryRecords,
  },

  withheld: {
    total: "withheld",
    sign: -1,
    lines: ({ rules: { withholding }, facts, totals: { gross } }) => [
      {
        kind: "withholding",
        key: "withholding",
        method: withholding.method,
        rateBp: withholding.rateBp,
        base: gross,
        allowance: allowanceOf(withholding.method, facts),
        amount: withheldFrom(gross, facts, withholding),
      },
    ],
    records: dayRecords,
  },

  advances: {
    total: "advances",
    sign: -1,
    lines: (work) => entryLines(work, ["advance"]).concat(nightlyLines(work)),
    records: (line, report) => (line.kind === "nightly" ? backRecords : entryRecords)(line, report),
  },
};
