import { addDays, addMinutes } from "../src/domain/calendar/index.js";
import { completeTerms, USUAL_WITHHOLDING } from "../src/domain/pay/index.js";

// Generated shops and nights, shared by the property tests and the benchmarks.

export function randomTerms(random, paySystem) {
  const { int, pick, chance } = random;
  const paidBy = chance(0.15) ? "day" : "hour";
  const baseRate = int(15, 60) * (paidBy === "day" ? 500 : 100);
  const slideBy = pick(["sales", "points", "mainCount"]);
  const step = { sales: 150_000, points: 12.5, mainCount: 8 }[slideBy];
  const shares = {
    split: {
      tiers: [
        { min: 0, rateBp: 4500 },
        { min: 600_000, rateBp: 5500 },
      ],
      combine: "higher",
    },
    overThreshold: {
      tiers: [{ min: 0, rateBp: int(10, 40) * 100 }],
      threshold: int(1, 30) * 10_000,
    },
  };
  return completeTerms({
    time: {
      paidBy,
      baseRate: paySystem === "split" && chance(0.5) ? 0 : baseRate,
      roundingMinutes: pick([1, 10, 15, 15, 30]),
      tiers:
        paySystem === "slide"
          ? [1, 2, 3, 4].map((n) => ({ min: n * step, rate: baseRate + n * 500 }))
          : [],
      slideBy,
      slideFrom: paySystem === "slide" && chance(0.25) ? "lastPeriod" : "thisPeriod",
      guaranteedRate: chance(0.1) ? baseRate + 500 : null,
      standbyRate: paidBy === "hour" && chance(0.2) ? 1200 : null,
    },
    share: shares[paySystem],
    salesCounted: chance(0.3) ? "mainOnly" : "all",
    backs: [
      {
        id: "main",
        yen: int(10, 30) * 100,
        points: 1,
        tiers: chance(0.3) ? [{ min: 10, yen: 3500 }] : [],
      },
      { id: "inStore", yen: int(5, 10) * 100, points: 0.5 },
      { id: "douhan", yen: int(4, 10) * 500, points: 2 },
      { id: "drink", yen: int(2, 8) * 50, points: 0.1 },
      { id: "bottle", label: "ボトル", rateBp: int(5, 35) * 100 },
      { id: "extension", label: "延長", yen: int(3, 12) * 100 },
    ],
    deductions: [
      { id: "welfare", label: "厚生費", kind: "perShift", yen: int(5, 20) * 100 },
      { id: "ride", label: "送り", kind: "perUse", yen: int(2, 6) * 500 },
      { id: "fund", label: "旅行積立", kind: "perPeriod", yen: 5000 },
      { id: "sundries", label: "雑費", kind: "percentOfGross", rateBp: pick([0, 0, 300, 550]) },
    ],
    withholding: pick(Object.values(USUAL_WITHHOLDING)),
  });
}

export function randomVisit({ int, pick, chance, id }) {
  const items = [];
  if (chance(0.12)) items.push({ backId: "bottle", quantity: 1, amount: int(80, 900) * 110 });
  if (chance(0.15)) items.push({ backId: "extension", quantity: int(1, 2), amount: 0 });
  return {
    id: id(),
    designation: pick(["main", "main", "inStore", "none"]),
    douhan: chance(0.1),
    drinks: int(0, 5),
    sales: int(0, 450) * 110,
    items,
  };
}

export function randomShift(random, businessDate, visitCount) {
  const { int, pick, chance, id } = random;
  const start = addMinutes(`${businessDate}T19:00+09:00`, int(0, 120));
  return {
    id: id(),
    businessDate,
    start,
    end: addMinutes(start, int(180, 400)),
    breakMinutes: pick([0, 0, 15, 20]),
    standbyMinutes: pick([0, 0, 0, 45]),
    rate: chance(0.04) ? 5500 : null,
    uses: chance(0.6) ? [{ deductionId: "ride", yen: chance(0.1) ? 4200 : null }] : [],
    visits: Array.from({ length: visitCount }, () => randomVisit(random)),
  };
}

export function randomPeriod(random, paySystem, { shiftCount, visitCount } = {}) {
  const { int, pick, id, shuffle } = random;
  const nights = (first, count) =>
    shuffle([...Array(30).keys()])
      .slice(0, count)
      .sort((a, b) => a - b)
      .map((day, index) => {
        const evenly = Math.floor((visitCount + index) / count);
        return randomShift(random, addDays(first, day), visitCount ? evenly : int(0, 6));
      });
  const terms = randomTerms(random, paySystem);
  const count = shiftCount ?? int(1, 22);
  return {
    period: { start: "2027-06-01", end: "2027-06-30" },
    terms,
    shifts: nights("2027-06-01", count),
    entries: Array.from({ length: int(0, 4) }, () => ({
      id: id(),
      date: addDays("2027-06-01", int(0, 29)),
      kind: pick(["bonus", "bonus", "fine", "charge", "advance"]),
      label: "",
      yen: int(2, 40) * 500,
    })),
    previousShifts: terms.time.slideFrom === "lastPeriod" ? nights("2027-05-01", count) : [],
  };
}
