import { upTo } from "../lists.js";
import { usesOf } from "./facts.js";
import { paidTimeOf, waivesEarlyRate } from "./paidTime.js";
import { fewerUnits, percentageLeftOff } from "./backMistakes.js";
import { guaranteed } from "./rate.js";
import { combine, tallyVisits } from "./tally.js";
import { ROUNDING_UNITS } from "./terms.js";
import { tierReached } from "./tiers.js";
import { timesheetOf } from "./timesheet.js";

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

/** The facts with one of a shift's visits left out, or counted as `instead`. */
function withoutVisit({ rules, facts }, shift, visit, instead) {
  const { time } = rules;
  let lost = tallyVisits(rules, [visit], shift);
  if (instead) lost = combine(lost, [tallyVisits(rules, [instead], shift)], -1);
  const change = { tally: combine(facts.tally, [lost], -1) };
  if (!waivesEarlyRate(time, lost)) return change;

  const tally = combine(shift.tally, [lost], -1);
  if (waivesEarlyRate(time, tally)) return change;
  const shifts = facts.shifts.map((each) => (each === shift ? { ...shift, tally } : each));
  return { ...change, sheet: timesheetOf(shifts, time, facts.lastDay) };
}

const forEachVisit = ({ facts }, guess) =>
  facts.shifts.flatMap((shift) =>
    shift.visits.flatMap((visit) => (visit.isTotals ? [] : guess(shift, visit))),
  );

/**
 * The slips a shop might make in what it counts. Each kind takes her priced period and lists its
 * guesses as `{ details, change }`, with changed facts, or `{ details, amounts }`, with a line's yen.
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
    return [{ details: { rate: rateOverride }, change: { rateOverride } }];
  },

  rounding: (hers) =>
    unitsFrom(hers.rules.time, hers.rules.time.roundingMinutes + 1).map((roundingMinutes) => ({
      details: { roundingMinutes },
      change: rounded(hers, { roundingMinutes }),
    })),

  clockRounding(hers) {
    const { time } = hers.rules;
    // In a shop that already rounds the clock, a coarser unit is `rounding`.
    if (time.roundClock) return [];
    return unitsFrom(time, Math.max(2, time.roundingMinutes)).map((roundingMinutes) => ({
      details: { roundingMinutes },
      change: rounded(hers, { roundingMinutes, roundClock: true }),
    }));
  },

  missingShift: ({ rules, facts }) =>
    facts.shifts.map((shift) => {
      const shifts = facts.shifts.filter((other) => other !== shift);
      return {
        details: { shiftId: shift.id, date: shift.date },
        change: {
          shiftCount: shifts.length,
          tally: combine(facts.tally, [shift.tally], -1),
          sheet: timesheetOf(shifts, rules.time, facts.lastDay),
          uses: usesOf(rules, shifts),
        },
      };
    }),

  missingBonus: ({ priced }) =>
    priced.bonusPay.map(({ key, entryId, date, label }) => ({
      details: { entryId, date, label },
      amounts: { [key]: 0 },
    })),

  missingBack: (hers, search) => [...fewerUnits(hers), ...percentageLeftOff(hers, search)],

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
      const sheet = timesheetOf(facts.shifts, time, facts.lastDay, corrections);
      return { details: { minutes }, change: { sheet } };
    });
  },

  missingItem: (hers) =>
    hers.facts.shifts.flatMap((shift) =>
      shift.visits.flatMap((visit) =>
        (visit.items ?? []).flatMap(({ backId, amount = 0 }, index, items) => {
          const back = hers.rules.counted.get(backId);
          // A night's totals hold a count of many visits' units, which is not one item.
          if (!back || (visit.isTotals && amount === 0)) return [];
          const instead = {
            ...visit,
            sales: Math.max(0, (visit.sales ?? 0) - amount),
            items: items.filter((item, place) => place !== index),
          };
          return {
            details: {
              visitId: visit.id,
              date: shift.date,
              index,
              backId,
              label: back.label,
              amount,
            },
            change: withoutVisit(hers, shift, visit, instead),
          };
        }),
      ),
    ),

  missingVisit: (hers) =>
    forEachVisit(hers, (shift, visit) => ({
      details: { visitId: visit.id, date: shift.date },
      change: withoutVisit(hers, shift, visit),
    })),
};
