// Picks the details of each cause for a generated period, if it has room for one.

const backLines = ({ lines }) => lines.filter((line) => line.kind === "back");
const visitsOf = ({ shifts }) => shifts.flatMap((shift) => shift.visits);
const coarser = (least, { pick }) => pick([10, 15, 30, 60].filter((unit) => unit >= least));

function plantFewer(keptTiers, { pick, int }, statement) {
  const units = backLines(statement).flatMap(({ backId, prices }) =>
    prices.filter((it) => it.yen > 0 && it.count > 0).map((it) => ({ ...it, backId })),
  );
  const { backId, priceId, count } = pick(units) ?? {};
  return (
    backId && { backId, priceId: priceId ?? backId, count: int(1, Math.min(5, count)), keptTiers }
  );
}

function plantTables(count, { pick, shuffle }, statement) {
  const choices = backLines(statement).map(({ backId, prices, records }) => {
    const rated = records.filter(
      ({ type, base, price }) =>
        type === "visit" &&
        base > 0 &&
        prices[price].rateBp > 0 &&
        prices[price].source !== "typed",
    );
    return {
      backId,
      tables: shuffle(rated)
        .slice(0, count)
        .map(({ id }) => ({ visitId: id })),
    };
  });
  return pick(choices.filter(({ tables }) => tables.length === count));
}

/** The first word of each name is the cause's `kind`. */
export const PLANTS = {
  withholding: (input, { pick }) =>
    pick([
      ...[0, 500, 1000, 1021, 1500, 2000].map((rateBp) => ({ method: "A", rateBp })),
      ...["B", "C"].flatMap((method) => [1000, 1021].map((rateBp) => ({ method, rateBp }))),
    ]),
  lowerTier: ({ terms: { time } }, random, { slide }) => {
    if (slide?.steps > 0) return { rate: slide.rate - time.step.add };
    const index = time.tiers.findIndex((tier) => tier.min === slide?.min);
    return index >= 0 && { rate: time.tiers[index - 1]?.rate ?? time.baseRate };
  },
  rounding: ({ terms: { time } }, random) =>
    time.paidBy === "hour" && {
      roundingMinutes: coarser(Math.max(15, time.roundingMinutes + 1), random),
    },
  clockRounding: ({ terms: { time } }, random) =>
    time.paidBy === "hour" &&
    !time.roundClock && { roundingMinutes: coarser(time.roundingMinutes, random) },
  missingShift: ({ shifts }, { pick }) => ({ shiftId: pick(shifts).id }),
  missingBonus: ({ entries }, { pick }) => ({
    entryId: pick(entries.filter(({ kind }) => kind === "bonus"))?.id,
  }),
  missingBack: (input, ...rest) => plantFewer(false, ...rest),
  "missingBack with her tiers kept": (input, ...rest) => plantFewer(true, ...rest),
  "missingBack of the percentage on one table": (input, ...rest) => plantTables(1, ...rest),
  "missingBack of the percentage on two tables": (input, ...rest) => plantTables(2, ...rest),
  extraDeduction: (input, { pick, int }) => ({
    deductionId: pick(["welfare", "ride", "fund"]),
    count: int(1, 3),
  }),
  missingTime: (input, { int }, { lines }) =>
    lines.some(
      ({ key, unit, quantity }) => key === "time" && unit === "minute" && quantity > 600,
    ) && {
      minutes: int(1, 12) * 15,
    },
  missingItem: (input, { pick, int, chance }) => {
    const visit = pick(visitsOf(input).filter(({ items }) => items.length > 0));
    return (
      visit && { visitId: visit.id, index: int(0, visit.items.length - 1), offSales: chance(0.5) }
    );
  },
  missingVisit: (input, { pick }) => ({ visitId: pick(visitsOf(input))?.id }),
  payRounding: (input, { pick }) => ({ unit: pick([100, 1000]) }),
};
