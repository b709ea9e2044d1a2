import { groupBy } from "../lists.js";

// A figure that only one payslip gives would pass for the whole period's, and a rate doesn't add.
const sumOrNull = (a, b) => (a === null || b === null ? null : a + b);

function sumFigures(a, b) {
  const keys = Object.keys({ ...a, ...b });
  return Object.fromEntries(
    keys
      .filter((key) => key !== "rate" && key in a && key in b)
      .map((key) => [key, a[key] + b[key]]),
  );
}

const joined = (a, b) => ({
  ...a,
  payments: [...a.payments, ...b.payments],
  repays: [...a.repays, ...b.repays],
  actualWithheld: sumOrNull(a.actualWithheld, b.actualWithheld),
  figures: sumFigures(a.figures, b.figures),
  extraLines: [...a.extraLines, ...b.extraLines],
});

export const isTypedIn = ({ actualWithheld, figures, extraLines }) =>
  Object.keys(figures).length + extraLines.length > 0 || actualWithheld !== null;

/** Whether she has entered anything for this period that would be a loss to drop. */
export const holdsFigures = (record) => record.payments.length > 0 || isTypedIn(record);

// A difference that she accepted was another period's.
const inAnotherPeriod = () => ({ accepted: null });

/** What changes when a night's record goes with the night: pay handed over on it takes its new date. */
export const withItsNight = ({ periodStart, payments }, { start }) => ({
  payments: payments.map((payment) =>
    payment.date === periodStart || payment.date < start ? { ...payment, date: start } : payment,
  ),
});

/** A shop's period records after `moves`, each `{ from, to }` with a null `to` to clear it. */
export function movedPayslips(payslips, moves, changesOf = inAnotherPeriod) {
  const targets = new Map(moves.map(({ from, to }) => [from.start, to]));
  const startAfter = (start) => (targets.has(start) ? targets.get(start)?.start : start);

  const moved = payslips
    .filter(({ periodStart }) => startAfter(periodStart))
    .map((payslip) => {
      const to = targets.get(payslip.periodStart);
      const periodStart = startAfter(payslip.periodStart);
      return {
        ...payslip,
        ...(to && { periodStart, periodEnd: to.end, ...changesOf(payslip, to) }),
        repays: payslip.repays
          .map((repay) => ({ ...repay, periodStart: startAfter(repay.periodStart) }))
          .filter((repay) => repay.periodStart < periodStart),
      };
    });
  const byPeriod = groupBy(moved, ({ periodStart, periodEnd }) => periodStart + periodEnd);
  return [...byPeriod.values()].map((together) => together.reduce(joined));
}
