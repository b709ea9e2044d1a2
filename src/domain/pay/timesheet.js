import { sumOf } from "../lists.js";
import { scaleDown } from "../money/index.js";

export const timePayFor = ({ unit, rate }, quantity) =>
  unit === "day" ? quantity * rate : scaleDown(quantity, rate, 60);

export const paidMinutesOf = (workedMinutes, roundingMinutes) =>
  workedMinutes - (workedMinutes % roundingMinutes);

function hourlyParts(nights, time, rate, add) {
  for (const night of nights) {
    const paid = paidMinutesOf(night.workedMinutes, time.roundingMinutes);
    const standby = time.standbyRate === null ? 0 : Math.min(night.standbyMinutes, paid);
    add("time", night.rate ?? rate, paid - standby, night, night.workedMinutes - paid);
    if (standby > 0) add("standby", time.standbyRate, standby, night, 0);
  }
}

function dailyParts(nights, time, rate, add) {
  const bestOfDay = new Map();
  for (const night of nights) {
    const best = bestOfDay.get(night.date);
    if (!best || (night.rate ?? rate) > (best.rate ?? rate)) bestOfDay.set(night.date, night);
  }
  for (const night of bestOfDay.values()) add("time", night.rate ?? rate, 1, night, 0);
}

/**
 * The time side of a period. `adjustment` adds minutes (or days) at the period's rate, to try a
 * payslip's hours in place of hers.
 */
export function timesheetOf(nights, time, adjustment = 0) {
  const byDay = time.paidBy === "day";
  const pricedAt = new Map();

  function price(periodRate) {
    const lines = new Map();
    const add = (kind, rate, quantity, night, roundedOff) => {
      const key = kind === "time" ? rate : kind;
      let line = lines.get(key);
      if (!line) {
        const unit = byDay ? "day" : "minute";
        line = { kind, key: `time:${key}`, unit, rate, quantity: 0, roundedOff: 0, parts: [] };
        lines.set(key, line);
      }
      line.quantity += quantity;
      line.roundedOff += roundedOff;
      if (night) line.parts.push({ night, quantity });
    };
    (byDay ? dailyParts : hourlyParts)(nights, time, periodRate, add);
    if (adjustment !== 0) add("time", periodRate, adjustment, null, 0);

    const list = [...lines.values()];
    for (const line of list) line.amount = timePayFor(line, line.quantity);
    return { lines: list, total: sumOf(list, (line) => line.amount) };
  }

  return {
    daysWorked: new Set(nights.map((night) => night.date)).size,
    paidMinutes: sumOf(nights, (night) => paidMinutesOf(night.workedMinutes, time.roundingMinutes)),
    // Hundreds of guesses at a difference share the few rates that a slide has.
    at(rate) {
      if (!pricedAt.has(rate)) pricedAt.set(rate, price(rate));
      return pricedAt.get(rate);
    },
  };
}
