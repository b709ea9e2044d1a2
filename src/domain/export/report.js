import { compareText, groupBy } from "../lists.js";
import { buildStatement } from "../pay/index.js";
import { comparePayslip } from "../payslip/index.js";
import { latenessOf } from "../shifts/lateness.js";

/**
 * What she can show the shop. It is built from counts alone, so no customer's name, memo or note
 * is in it to be leaked.
 */
export function reportOf(view) {
  const { period, input, statement, account } = view;
  const { name, cutoffMinutes } = view.shop;
  const lateOn = (date, record, shift) => latenessOf(record, { date, cutoffMinutes, shift });

  const nights = input.shifts.map((shift) => {
    const { businessDate, start, end, breakMinutes, standbyMinutes, rate, visits } = shift;
    const alone = buildStatement({ period, terms: input.terms, shifts: [shift] });
    return {
      date: businessDate,
      shift: { businessDate, start, end, breakMinutes, standbyMinutes, rate },
      counts: alone.lines
        .filter((line) => line.kind === "back" && line.count > 0)
        .map(({ backId, label, count }) => ({ backId, label, count })),
      sales: alone.sales,
      late: lateOn(businessDate, shift, shift),
      lateVisits: visits.filter((visit) => lateOn(businessDate, visit, shift)).length,
    };
  });
  const entries = input.entries.map((entry) => ({
    date: entry.date,
    entry,
    late: lateOn(entry.date, entry),
  }));
  const days = groupBy(
    [...nights, ...entries].sort((a, b) => compareText(a.date, b.date)),
    (record) => record.date,
  );

  return {
    shopName: name,
    period,
    statement,
    account,
    days: [...days].map(([date, records]) => ({ date, records })),
    comparison: comparePayslip(view),
  };
}
