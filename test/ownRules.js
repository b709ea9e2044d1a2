import { addDays, addMinutes } from "../src/domain/calendar/index.js";
import { completeTerms } from "../src/domain/pay/index.js";
import { randomPeriod } from "./periods.js";

// Generated periods in shops with rules of their own. Each rule is in force with the chance `often`.

/** A first tier of each measure, of a size that an ordinary month may or may not reach. */
const LEVELS = {
  sales: 200_000,
  points: 12.5,
  mainCount: 6,
  "count:douhan": 2,
  "count:drink": 25,
  days: 5,
  hours: 22.5,
  payRatio: 20,
  salesRatio: 150,
};

const levelsOf = (by) => [1, 2, 3].map((step) => step * LEVELS[by]);

function ownTime({ int, pick }, has, time) {
  const slideBy = has() ? pick(Object.keys(LEVELS)) : time.slideBy;
  const paidBy = pick([...Array(9).fill(time.paidBy), "period"]);
  const baseRate = paidBy === "period" ? int(10, 30) * 10_000 : time.baseRate;
  const guaranteed = has();
  return {
    ...time,
    paidBy,
    baseRate,
    slideBy,
    tiers: levelsOf(slideBy)
      .slice(0, time.tiers.length)
      .map((min, index) => ({ min, rate: baseRate + (index + 1) * 500 })),
    roundingMinutes: pick([time.roundingMinutes, time.roundingMinutes, 20]),
    paidFrom: has() ? pick([1170, 1200, 1207]) : null,
    roundClock: has(),
    early: has()
      ? {
          ...pick([{ minutes: 60 }, { minutes: 200 }, { until: 1260 }]),
          rate: 1300,
          waivedBy: pick([[], ["douhan"], ["douhan", "bottle"]]),
        }
      : null,
    step: has() ? { every: LEVELS[slideBy], add: 100 } : null,
    guaranteedRate: guaranteed ? baseRate + 700 : null,
    guaranteeUntil: guaranteed ? pick([null, addDays("2027-05-20", int(0, 50))]) : null,
  };
}

function ownBacks({ pick }, has, [main, inStore, douhan, drink, bottle, extension]) {
  const tiered = (pay) => {
    const tierBy = pick(Object.keys(LEVELS));
    return { tierBy, tiers: levelsOf(tierBy).map((min, index) => ({ min, ...pay(index) })) };
  };
  const byArrival = [
    { id: "late", label: "22:00まで", until: 1320, yen: 1500, rateBp: 500 },
    { id: "early", label: "20:30まで", until: 1230, yen: 4000, rateBp: 1250 },
    { id: "weekend", label: "週末", yen: 5500 },
  ];
  const sizes = [
    { id: "m", label: "M", yen: 550 },
    { id: "l", label: "L", yen: 1100 },
  ];
  return [
    { ...main, rateBp: has() ? 750 : 0 },
    { ...inStore, ...(has() && tiered((index) => ({ yen: 1100 + index * 200 }))) },
    { ...douhan, prices: has() ? byArrival : [] },
    { ...drink, prices: has() ? sizes : [], paidNightly: has() && has() },
    {
      ...bottle,
      ...(has() && tiered((index) => ({ rateBp: 3000 - index * 700 }))),
      ...(has() && { points: 1.5, pointsEvery: 10_000 }),
      outsideSales: has(),
      paidNightly: has() && has(),
    },
    extension,
  ];
}

function ownAdjustments({ pick }, has) {
  const rule = (id, effect, by, of, pays) =>
    has() && {
      id,
      label: id,
      effect,
      by,
      of,
      tiers: [0, ...levelsOf(by)]
        .slice(-pays.length)
        .map((min, index) => ({ min, ...pays[index] })),
    };
  const rates = (...all) => all.map((rateBp) => ({ rateBp }));
  const yens = (...all) => all.map((yen) => ({ yen }));
  return [
    rule("給率", "cut", "payRatio", "pay", rates(500, 1000, 1500)),
    rule("小計バック", "add", pick(["sales", "salesRatio"]), "sales", rates(0, 300, 550, 800)),
    rule("皆勤賞", "add", pick(["days", "hours"]), "pay", [
      { yen: 5000 },
      { yen: 9999, rateBp: 150 },
    ]),
    rule("ノルマ", "deduct", "count:douhan", "pay", yens(10_000, 5000, 0, 0)),
    rule("共済費", "deduct", "days", pick(["pay", "sales"]), [
      { yen: 700, rateBp: 110 },
      { yen: 3000 },
    ]),
  ].filter(Boolean);
}

function ownTerms(random, has, terms) {
  const tierBy = has() ? random.pick(Object.keys(LEVELS)) : "sales";
  const { tiers, combine } = terms.share;
  return completeTerms({
    ...terms,
    time: ownTime(random, has, terms.time),
    share: {
      ...terms.share,
      tierBy,
      tiers: tiers.map((tier) => ({ ...tier, min: tier.min && 2 * LEVELS[tierBy] })),
      combine: combine === "higher" && has() ? "higherWithBacks" : combine,
    },
    backs: ownBacks(random, has, terms.backs),
    salesPoints: has() ? { every: 30_000, points: 0.7 } : null,
    ratioPay: random.pick(["timeAndBacks", "timeAndBacks", "time"]),
    adjustments: ownAdjustments(random, has),
    fines: [
      { id: "late", label: "遅刻", yen: 100, rateBp: 2550, perMinutes: 15 },
      { id: "absent", label: "当欠", rateBp: 30_000 },
    ],
  });
}

function ownShift({ int, pick, chance }, shift) {
  const bottle = (item) => ({
    ...item,
    cost: pick([0, 0, 12_000]),
    yen: chance(0.15) ? 2500 : null,
  });
  const visits = shift.visits.map((visit) => ({
    ...visit,
    at: addMinutes(shift.start, int(0, 300)),
    priceIds: chance(0.15) ? pick([{ douhan: "weekend" }, { drink: "m" }]) : {},
    items: [
      ...visit.items.map((item) => (item.backId === "bottle" ? bottle(item) : item)),
      ...(chance(0.1) ? [{ backId: "drink", quantity: int(1, 3), amount: 0, priceId: "l" }] : []),
    ],
  }));
  const items = [
    { backId: pick(["main", "douhan", "drink"]), quantity: int(1, 4), amount: 0 },
    { backId: "bottle", quantity: 1, amount: int(10, 60) * 550 },
  ].slice(0, int(0, 2));
  return { ...shift, visits, totals: chance(0.2) ? { sales: int(0, 90) * 1100, items } : null };
}

export function randomOwnPeriod(random, paySystem, { often = 0.4, ...sizes } = {}) {
  const { int, pick, chance, id } = random;
  const input = randomPeriod(random, paySystem, sizes);
  const fines = Array.from({ length: int(0, 2) }, () => ({
    id: id(),
    date: addDays("2027-06-01", int(0, 29)),
    kind: "fine",
    label: "",
    fineId: pick(["late", "late", "absent"]),
    minutes: int(1, 70),
    yen: chance(0.2) ? 1000 : null,
  }));
  return {
    ...input,
    terms: ownTerms(random, () => chance(often), input.terms),
    shifts: input.shifts.map((shift) => ownShift(random, shift)),
    previousShifts: input.previousShifts.map((shift) => ownShift(random, shift)),
    entries: [...input.entries, ...fines],
  };
}
