import { applyRate } from "../money/index.js";
import { shareByBase, shareEvenly, sharesBy, shiftRecord } from "./records.js";
import { tierReached } from "./tiers.js";

/** The totals that make up the `pay` on which an adjustment takes a rate. */
const PAY_TOTALS = ["timePay", "salesPay", "backPay"];

function adjustmentLine(adjustment, kind, { facts, measure, totals }) {
  const value = measure(adjustment.measure);
  const tier = facts.shiftCount > 0 ? tierReached(adjustment.tiers, value) : null;
  const isCut = adjustment.effect === "cut";
  const of = isCut ? "pay" : adjustment.of;
  const base =
    of === "sales" ? facts.tally.sales : totals.timePay + totals.salesPay + totals.backPay;
  const yen = tier && !isCut ? tier.yen : 0;
  const rateBp = tier ? tier.rateBp : 0;
  return {
    kind,
    key: adjustment.key,
    adjustmentId: adjustment.id,
    label: adjustment.label,
    tier: { by: adjustment.by, value, min: tier?.min ?? null },
    of,
    yen,
    base,
    rateBp,
    amount: yen + applyRate(base, rateBp),
  };
}

/** The formula and the records of the adjustments with one `effect`, as lines of one `kind`. */
export const adjustmentRule = (effect, kind) => ({
  lines(work) {
    const lines = [];
    const { adjustments } = work.rules;
    for (let i = 0; i < adjustments.length; i++) {
      if (adjustments[i].effect === effect) lines.push(adjustmentLine(adjustments[i], kind, work));
    }
    return lines;
  },

  records({ of, yen, amount }, { facts, lines }) {
    if (amount === 0) return [];
    const payLines = of === "pay" ? lines.filter((line) => PAY_TOTALS.includes(line.total)) : [];
    const pay = sharesBy("shiftId", amount === yen ? [] : payLines);
    const records = facts.shifts.map((shift) =>
      shiftRecord(shift, { base: of === "sales" ? shift.tally.sales : (pay.get(shift.id) ?? 0) }),
    );
    return shareEvenly(shareByBase(records, amount - yen), yen);
  },
});
