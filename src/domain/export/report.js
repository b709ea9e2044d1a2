import { groupBy } from "../lists.js";
import { nightIn, totalsOf, workedMinutesOf } from "../pay/index.js";
import { comparePayslip } from "../payslip/index.js";
import { lateNightMinutesOf } from "../shifts/lateNight.js";
import { latenessOf } from "../shifts/lateness.js";
import { withLabels } from "./ownLabels.js";

// A fee for the period, or a percentage of it, belongs to no one night.
const isOfNight = ({ entryId, charged, kind }) =>
  entryId || kind === "nightly" || charged === "perShift" || charged === "perUse";

function shiftOf(shift, { period, input }, lateOf) {
  const { businessDate, start, end, breakMinutes, standbyMinutes, rate, visits } = shift;
  const alone = totalsOf({ period, terms: input.terms, shifts: [shift] });
  return {
    businessDate,
    start,
    end,
    breakMinutes,
    standbyMinutes,
    rate,
    workedMinutes: workedMinutesOf(shift),
    lateNightMinutes: lateNightMinutesOf(shift),
    counts: alone.backs
      .filter((line) => line.count > 0)
      .map(({ backId, label, count }) => ({ backId, label, count })),
    sales: alone.sales,
    late: lateOf(shift, shift),
    lateVisits: visits.filter((visit) => lateOf(visit, shift)).length,
  };
}

function nightsOf(view) {
  const { shop, input, statement } = view;
  const shifts = groupBy(input.shifts, (shift) => shift.businessDate);
  const entries = new Map(input.entries.map((entry) => [entry.id, entry]));
  const dates = new Set([...shifts.keys(), ...input.entries.map((entry) => entry.date)]);

  return [...dates].sort().map((date) => {
    const own = shifts.get(date) ?? [];
    const lateOf = (record, shift) =>
      latenessOf(record, { date, cutoffMinutes: shop.cutoffMinutes, shift });
    const amounts = nightIn(statement, date)
      .lines.filter(({ line }) => isOfNight(line))
      .map(({ line, amount }) => ({
        line,
        amount,
        late: line.entryId ? lateOf(entries.get(line.entryId), own.at(-1)) : null,
      }));
    return { date, shifts: own.map((shift) => shiftOf(shift, view, lateOf)), amounts };
  });
}

/**
 * What she can show others of a period. It is built from counts alone, so no customer's name, memo
 * or note is in it to be leaked, and of her own labels it has only the `ticked` ones.
 */
export function reportOf(fullView, ticked) {
  const view = withLabels(ticked, fullView);
  const { shop, period, statement, account, payslip } = view;
  return {
    shopName: shop.name,
    period,
    statement,
    account,
    payments: payslip.payments,
    nights: nightsOf(view),
    comparison: comparePayslip(view),
  };
}
