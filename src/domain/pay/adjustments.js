import { applyRate } from "../money/index.js";
import { dayRecord, shareByBase, shareEvenly, sharesByDate } from "./records.js";
import { tierReached } from "./tiers.js";

/** The totals that make up the `pay` on which an adjustment takes a rate. */
const PAY_TOTALS = ["timePay", "salesPay", "backPay"];

const NONE = [];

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
  lines: (work) =>
    work.rules.adjustmentsBy.get(effect)?.map((it) => adjustmentLine(it, kind, work)) ?? NONE,

  records({ of, yen, amount }, report) {
    if (amount === 0) return [];
    const { facts, lines } = report;
    const bases = new Map(facts.shifts.map(({ date }) => [date, 0]));
    if (of === "sales") {
      for (const { date, tally } of facts.shifts) bases.set(date, bases.get(date) + tally.sales);
    } else {
      report.payByDate ??= sharesByDate(lines.filter(({ total }) => PAY_TOTALS.includes(total)));
    }
    const records = [...bases].map(([date, sales]) =>
      dayRecord(date, of === "sales" ? sales : (report.payByDate[date] ?? 0)),
    );
    return shareEvenly(shareByBase(records, amount - yen), yen);
  },
});
