import { upTo } from "../../lists.js";
import { usesOf } from "../facts.js";
import { paidTimeOf } from "../paidTime.js";
import { guaranteed } from "../rate.js";
import { combine } from "../tally.js";
import { ROUNDING_UNITS } from "../terms.js";
import { tierReached } from "../tiers.js";
import { timesheetOf } from "../timesheet.js";
import { fewerUnits, percentageLeftOff, percentageTables } from "./backMistakes.js";
import { missingItem, missingVisit } from "./visitMistakes.js";

function rounded({ rules, facts }, change) {
  const time = { ...rules.time, ...change };
  const shifts = facts.shifts.map((shift) => ({
    ...shift,
    paidTime: paidTimeOf(shift.record, time, shift.workedMinutes),
  }));
  return { sheet: timesheetOf(shifts, time, facts.lastDay) };
}

const unitsFrom = ({ paidBy }, least) =>
  ROUNDING_UNITS.filter((unit) => paidBy === "hour" && unit >= least);

/**
 * The slips a shop might make in what it counts. Each kind takes her priced period and its
 * tallied visits, and lists its guesses. None of them knows how pay is priced.
 * @type {Object<string, (hers: object, visits: object[]) => import("../shapes.js").Guess[]>}
 */
export const MISTAKES = {
  lowerTier({ rules: { time }, facts, slide: { tier, steps, rate } }) {
    if (!tier && steps === 0) return [];
    const below = tierReached(
      time.tiers.filter((other) => other.min < tier?.min),
      Infinity,
    );
    const lower = steps > 0 ? rate - time.step.add : (below?.rate ?? time.baseRate);
    const rateOverride = guaranteed(time, lower, facts.lastDay);
    return [{ details: { rate: rateOverride }, change: () => ({ rateOverride }) }];
  },

  rounding: (hers) =>
    unitsFrom(hers.rules.time, hers.rules.time.roundingMinutes + 1).map((roundingMinutes) => ({
      details: { roundingMinutes },
      change: () => rounded(hers, { roundingMinutes }),
    })),

  clockRounding(hers) {
    const { time } = hers.rules;
    // In a shop that already rounds the clock, a coarser unit is `rounding`.
    if (time.roundClock) return [];
    return unitsFrom(time, Math.max(2, time.roundingMinutes)).map((roundingMinutes) => ({
      details: { roundingMinutes },
      change: () => rounded(hers, { roundingMinutes, roundClock: true }),
    }));
  },

  missingShift: ({ rules, facts }) =>
    facts.shifts.map((shift) => {
      const shifts = facts.shifts.filter((other) => other !== shift);
      return {
        details: { shiftId: shift.id, date: shift.date },
        change: () => ({
          shiftCount: shifts.length,
          tally: combine(facts.tally, [shift.tally], -1),
          sheet: timesheetOf(shifts, rules.time, facts.lastDay),
          uses: usesOf(rules, shifts),
        }),
      };
    }),

  missingBonus: ({ priced }) =>
    priced.bonusPay.map(({ key, entryId, date, label }) => ({
      details: { entryId, date, label },
      amounts: { [key]: 0 },
    })),

  missingBack: (hers, visits) => [
    ...fewerUnits(hers),
    ...percentageTables(hers, visits).flatMap((back) =>
      back.tables.map((table) => percentageLeftOff(hers, back, [table])),
    ),
  ],

  extraDeduction: ({ priced }) =>
    priced.fees
      .filter(({ charged, yen }) => charged !== "percentOfGross" && yen > 0)
      .flatMap(({ key, deductionId, label, yen, amount }) =>
        upTo(3).map((count) => ({
          details: { deductionId, label, count },
          amounts: { [key]: amount + count * yen },
        })),
      ),

  missingTime({ rules: { time }, facts, priced }) {
    const line = priced.timePay.find(({ key, unit }) => key === "time" && unit === "minute");
    return upTo(Math.min(12, Math.floor((line?.quantity ?? 0) / 15))).map((quarters) => {
      const minutes = quarters * 15;
      const corrections = [{ kind: "time", rate: null, quantity: -minutes }];
      return {
        details: { minutes },
        change: () => ({ sheet: timesheetOf(facts.shifts, time, facts.lastDay, corrections) }),
        series: "time",
        size: minutes,
      };
    });
  },

  missingItem,

  missingVisit,

  payRounding: () => [100, 1000].map((unit) => ({ details: { unit }, roundsTo: unit })),
};
