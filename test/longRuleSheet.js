import { addDays, addMinutes } from "../src/domain/calendar/index.js";
import { seeded } from "./random.js";

// A kyabakura with a long rule sheet, and nights at it as they are really logged: some as visits,
// some as totals, with advances and fines.

export const LONG_TERMS = {
  time: {
    baseRate: 3500,
    roundingMinutes: 15,
    roundClock: true,
    standbyRate: 2000,
    tiers: [1, 2, 4].map((step) => ({ min: step * 500_000, rate: 3500 + step * 500 })),
    step: { every: 1_000_000, add: 500 },
    early: { minutes: 60, rate: 2500, waivedBy: ["douhan"] },
  },
  backs: [
    { id: "main", yen: 2000, tiers: [{ min: 30, yen: 2500 }] },
    { id: "inStore", yen: 1000 },
    {
      id: "douhan",
      yen: 2000,
      prices: [{ id: "soon", label: "〜20:30", yen: 4000, until: 20 * 60 + 30 }],
    },
    { id: "drink", yen: 300 },
    {
      id: "bottle",
      label: "ボトル",
      rateBp: 2000,
      tierBy: "payRatio",
      tiers: [{ min: 30, rateBp: 1000 }],
    },
  ],
  deductions: [
    { id: "welfare", label: "厚生費", kind: "perShift", yen: 1000 },
    { id: "ride", label: "送り", kind: "perUse", yen: 1000 },
    { id: "hair", label: "ヘアメ", kind: "perUse", yen: 1500 },
  ],
  adjustments: [
    {
      id: "quota",
      label: "同伴ノルマ",
      effect: "deduct",
      by: "count:douhan",
      tiers: [{ min: 0, yen: 10_000 }, { min: 3 }],
    },
    { id: "every", label: "皆勤賞", effect: "add", by: "days", tiers: [{ min: 12, yen: 10_000 }] },
  ],
  fines: [{ id: "late", label: "遅刻", yen: 500, perMinutes: 15 }],
  withholding: { method: "A", rateBp: 1021 },
};

function tableOf(random, at) {
  const bottle = random.int(1, 8) === 1 ? random.int(15, 60) * 1000 : 0;
  return {
    id: random.id(),
    at,
    designation: random.pick(["main", "inStore", "none"]),
    douhan: random.int(1, 10) === 1,
    drinks: random.int(0, 4),
    sales: random.int(12, 40) * 1000 + bottle,
    items: bottle ? [{ backId: "bottle", quantity: 1, amount: bottle, cost: 5000 }] : [],
  };
}

/** `{ shift, entries }` of one night. */
export function nightAtLongSheet(seed, date, visitCount) {
  const random = seeded(seed);
  const shift = {
    id: random.id(),
    businessDate: date,
    start: addMinutes(`${date}T20:00+09:00`, random.int(-10, 0)),
    end: addMinutes(`${addDays(date, 1)}T01:00+09:00`, random.int(0, 40)),
    standbyMinutes: random.pick([0, 0, 30]),
    uses: [{ deductionId: "ride", yen: null }],
    visits: Array.from({ length: visitCount }, (_, nth) =>
      tableOf(random, addMinutes(`${date}T20:00+09:00`, nth * 25)),
    ),
    totals: random.pick([
      null,
      { sales: 20_000, items: [{ backId: "drink", quantity: 3, amount: 0 }] },
    ]),
  };
  const entry = (fields) => ({ id: random.id(), date, shiftId: shift.id, label: "", ...fields });
  const entries = [
    random.int(1, 4) === 1 && entry({ kind: "advance", yen: 5000 }),
    random.int(1, 12) === 1 && entry({ kind: "fine", yen: null, fineId: "late", minutes: 20 }),
  ];
  return { shift, entries: entries.filter(Boolean) };
}
