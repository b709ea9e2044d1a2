import { sumOf } from "../lists.js";
import { scaleDown } from "../money/index.js";
import { earlyMinutesOf } from "./paidTime.js";
import { rateOn } from "./rate.js";

export const timePayFor = ({ unit, rate }, quantity) =>
  unit === "minute" ? scaleDown(quantity, rate, 60) : quantity * rate;

// Each way of paying for time calls `add(kind, rate, quantity, shift, roundedOff)` for its parts.
const PAID_BY = {
  hour: {
    unit: "minute",
    split(shifts, time, rateOf, add) {
      for (const shift of shifts) {
        const { paid, roundedOff } = shift.paidTime;
        const early = earlyMinutesOf(time, shift.tally, shift.paidTime);
        const standby = time.standbyRate === null ? 0 : Math.min(shift.standby, paid - early);
        add("time", rateOf(shift), paid - early - standby, shift, roundedOff);
        if (early > 0) add("early", time.early.rate, early, shift, 0);
        if (standby > 0) add("standby", time.standbyRate, standby, shift, 0);
      }
    },
  },
  day: {
    unit: "day",
    split(shifts, time, rateOf, add) {
      const bestOfDay = new Map();
      for (const shift of shifts) {
        const best = bestOfDay.get(shift.date);
        if (!best || rateOf(shift) > rateOf(best)) bestOfDay.set(shift.date, shift);
      }
      for (const shift of bestOfDay.values()) add("time", rateOf(shift), 1, shift, 0);
    },
  },
  period: {
    unit: "period",
    split(shifts, time, rateOf, add) {
      if (shifts.length > 0) add("time", null, 1, null, 0);
    },
  },
};

const placeOf = ({ key, kind }) => (key === "time" ? 0 : { time: 1, early: 2, standby: 3 }[kind]);

/** `{ line, parts }` for each distinct rate, and for early and standby time. */
function priceTime(shifts, time, lastDay, corrections, periodRate) {
  const { unit, split } = PAID_BY[time.paidBy];
  const groups = new Map();

  function add(kind, ownRate, quantity, shift, roundedOff) {
    const rate = ownRate ?? periodRate;
    const name = kind === "time" ? rate : kind;
    let group = groups.get(name);
    if (!group) {
      const key = name === periodRate ? "time" : `time:${name}`;
      const line = { kind, key, unit, rate, quantity: 0, roundedOffMinutes: 0, amount: 0 };
      groups.set(name, (group = { line, parts: [] }));
    }
    group.line.quantity += quantity;
    group.line.roundedOffMinutes += roundedOff;
    if (shift) group.parts.push({ shift, quantity });
  }

  split(shifts, time, (shift) => shift.rate ?? rateOn(time, lastDay, periodRate, shift.date), add);
  for (const { kind, rate, quantity } of corrections) add(kind, rate, quantity, null, 0);

  const sorted = [...groups.values()].sort(
    (a, b) => placeOf(a.line) - placeOf(b.line) || b.line.rate - a.line.rate,
  );
  for (const { line } of sorted) {
    line.amount = timePayFor(line, line.quantity);
    line.roundedOffYen = timePayFor(line, line.roundedOffMinutes);
  }
  return { lines: sorted.map(({ line }) => line), groups: sorted };
}

/**
 * The time side of a period. Each of `corrections` adds a `quantity` of a line's unit to the line
 * of that `kind` and `rate` (null for the period's), to try a payslip's time in place of hers.
 */
export function timesheetOf(shifts, time, lastDay, corrections = []) {
  const pricedAt = new Map();
  const corrected = (paidBy) =>
    time.paidBy === paidBy ? sumOf(corrections, ({ quantity }) => quantity) : 0;

  return {
    daysWorked: new Set(shifts.map((shift) => shift.date)).size + corrected("day"),
    paidMinutes: sumOf(shifts, (shift) => shift.paidTime.paid) + corrected("hour"),
    // Hundreds of guesses at a difference share the few rates that a slide has.
    at(rate) {
      if (!pricedAt.has(rate)) {
        pricedAt.set(rate, priceTime(shifts, time, lastDay, corrections, rate));
      }
      return pricedAt.get(rate);
    },
  };
}
