import { nightFacts } from "./facts.js";
import { backYenAt } from "./price.js";
import { rateAtTier, tierReached } from "./rules.js";
import { ROUNDING_UNITS } from "./terms.js";
import { combine, tallyVisits, withCount } from "./tally.js";
import { timesheetOf } from "./timesheet.js";

const upTo = (most) => Array.from({ length: Math.max(0, most) }, (_, index) => index + 1);

/**
 * The slips a shop might make, other than in withholding. Each kind lists its guesses as
 * `[details, changed facts]`; none of them knows how pay is priced.
 */
export const MISTAKES = {
  lowerTier({ time }, facts, { tier }) {
    if (!tier) return [];
    const below = time.tiers.filter((other) => other.min < tier.min);
    const rate = rateAtTier(time, tierReached(below, Infinity));
    return [[{ rate }, { rateOverride: rate }]];
  },

  rounding: ({ time }, { nights }) =>
    ROUNDING_UNITS.filter((unit) => time.paidBy === "hour" && unit > time.roundingMinutes).map(
      (roundingMinutes) => [
        { roundingMinutes },
        { sheet: timesheetOf(nights, { ...time, roundingMinutes }) },
      ],
    ),

  missingShift: (rules, { nights }) =>
    nights.map((night) => [
      { shiftId: night.id, date: night.date },
      nightFacts(
        rules,
        nights.filter((other) => other !== night),
      ),
    ]),

  missingBonus: (rules, { entries, bonusPay }) =>
    entries
      .filter((entry) => entry.kind === "bonus")
      .map(({ id, date, label, yen }) => [
        { entryId: id, date, label },
        { bonusPay: bonusPay - yen },
      ]),

  missingBack: ({ backs }, { tally }) =>
    backs.flatMap((back) => {
      const counted = tally.counts[back.slot];
      return upTo(backYenAt(back, counted) > 0 ? Math.min(5, counted) : 0).map((count) => [
        { backId: back.id, label: back.label, count },
        { tally: withCount(tally, back.slot, counted - count) },
      ]);
    }),

  extraDeduction: ({ deductions }, { charges }) =>
    deductions
      .filter(({ kind, yen }) => kind !== "percentOfGross" && yen > 0)
      .flatMap(({ id, label, yen }) =>
        upTo(3).map((count) => [
          { deductionId: id, label, count },
          { charges: charges + count * yen },
        ]),
      ),

  missingTime({ time }, { nights, sheet }, { rate }) {
    const line = sheet.at(rate).lines.find((each) => each.kind === "time" && each.rate === rate);
    const quarters = time.paidBy === "hour" && line ? Math.floor(line.quantity / 15) : 0;
    return upTo(Math.min(12, quarters)).map((quarter) => [
      { minutes: quarter * 15 },
      { sheet: timesheetOf(nights, time, -quarter * 15) },
    ]);
  },

  missingVisit: (rules, { nights, tally }) =>
    nights.flatMap(({ date, visits }) =>
      visits.map((visit) => [
        { visitId: visit.id, date },
        { tally: combine(tally, [tallyVisits(rules, [visit])], -1) },
      ]),
    ),
};
