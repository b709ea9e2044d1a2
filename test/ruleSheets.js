import {
  countMeasureOf,
  MEASURES,
  ratiosUsed,
  ROUNDING_UNITS,
  STANDARD_BACKS,
  TERM_CHOICES,
  unitOfMeasure,
  USUAL_WITHHOLDING,
} from "../src/domain/pay/index.js";
import { paySystemOf } from "../src/domain/shop/paySystem.js";
import { shopInput } from "./shops.js";

const STEPS = { yen: 150_000, points: 2.25, count: 3, hours: 12.5, percent: 15 };

/** A shop that may use every key of the terms, in any combination that can be meant. */
export function randomShop({ int, pick, chance, id }) {
  const maybe = (make, otherwise = null) => (chance(0.5) ? make() : otherwise);
  const some = (make, least = 0) => Array.from({ length: int(least, 3) }, (_, n) => make(n));
  const yen = () => int(1, 9000);
  const rateBp = () => int(1, 10_000);
  const backIds = [...STANDARD_BACKS, ...some(id)];
  const measure = (except) =>
    pick([
      ...Object.keys(MEASURES),
      ...backIds.filter((each) => each !== "main" && each !== except).map(countMeasureOf),
    ]);
  const tiers = (by, pay, least = 0, first = int(0, 1)) =>
    some((n) => ({ min: (n + first) * STEPS[unitOfMeasure(by)], ...pay(n) }), least);
  const yenOrRate = () =>
    pick([{ yen: yen() }, { rateBp: rateBp() }, { yen: yen(), rateBp: rateBp() }]);
  const nightClock = (n = 0) => 1140 + n * 150 + int(0, 149);
  const paidBy = pick(["hour", ...TERM_CHOICES.paidBy]);

  function slide() {
    const slideBy = measure();
    const step = maybe(() => ({ every: STEPS[unitOfMeasure(slideBy)], add: yen() }));
    const rise = MEASURES[slideBy]?.isRatio ? 0 : 9000;
    const rows = tiers(slideBy, (n) => ({ rate: yen() + (n + 1) * rise }), step ? 0 : 1);
    return { slideBy, slideFrom: pick(TERM_CHOICES.slideFrom), tiers: rows, step };
  }

  const hours = () => ({
    roundingMinutes: pick(ROUNDING_UNITS),
    roundClock: chance(0.5),
    paidFrom: maybe(nightClock),
    standbyRate: maybe(() => pick([0, yen()])),
    early: maybe(() => ({
      ...pick([{ minutes: int(1, 120) }, { until: nightClock(2) }]),
      rate: yen(),
      waivedBy: backIds.filter(() => chance(0.3)),
    })),
  });

  function share() {
    const tierBy = measure();
    const above = tiers(tierBy, () => ({ rateBp: rateBp() }), 0, 1);
    const first =
      above.length === 0 || chance(0.7) ? [{ min: 0, rateBp: pick([0, rateBp()]) }] : [];
    return {
      tiers: [...first, ...above],
      tierBy: above.length > 0 ? tierBy : "sales",
      threshold: maybe(yen, 0),
      combine: pick(TERM_CHOICES.combine),
    };
  }

  function back(backId) {
    const tierBy = maybe(() => measure(backId));
    const rows = tiers(tierBy ?? countMeasureOf(backId), () => pick([yenOrRate(), { yen: 0 }]));
    return {
      id: backId,
      label: STANDARD_BACKS.includes(backId) ? "" : `バック${backId.slice(0, 3)}`,
      ...maybe(yenOrRate),
      tiers: rows,
      tierBy: rows.length > 0 ? tierBy : null,
      prices: some((n) => ({
        id: id(),
        label: `P${n}`,
        ...yenOrRate(),
        until: maybe(() => nightClock(n)),
      })),
      ...((backId === "main" || chance(0.5)) && {
        points: int(1, 999) / 100,
        pointsEvery: maybe(yen),
      }),
      outsideSales: chance(0.2),
      paidNightly: chance(0.2),
    };
  }

  function adjustment(n) {
    const [effect, by] = [pick(TERM_CHOICES.effect), measure()];
    const named = { id: id(), label: `調整${n}`, effect, by };
    if (effect === "cut") return { ...named, tiers: tiers(by, () => ({ rateBp: rateBp() }), 1) };
    if (effect === "deduct" && chance(0.5))
      return { ...named, tiers: [{ min: 0, yen: yen() }, { min: STEPS[unitOfMeasure(by)] }] };
    return { ...named, of: pick(TERM_CHOICES.of), tiers: tiers(by, yenOrRate, 1) };
  }

  function deduction(n) {
    const kind = pick(TERM_CHOICES.deductionKind);
    return {
      id: id(),
      label: `費${n}`,
      kind,
      ...(kind === "percentOfGross" ? { rateBp: rateBp() } : { yen: yen() }),
    };
  }

  const slides = maybe(slide);
  const guarantee = () => ({
    guaranteedRate: yen(),
    guaranteeUntil: slides && chance(0.5) ? null : "2027-08-31",
  });
  const cycle = pick([
    { type: "monthly", anchor: int(1, 31) },
    { type: "closingDays", days: [int(1, 10), int(11, 31)] },
    { type: "weekly", anchor: int(0, 6) },
    { type: pick(["twiceMonthly", "daily"]), anchor: null },
  ]);
  const closingDay =
    cycle.days?.[1] ?? { monthly: cycle.anchor, twiceMonthly: 15 }[cycle.type] ?? null;
  const shop = shopInput({
    name: "蘭",
    address: maybe(() => "港区六本木1-2-3", ""),
    cutoffMinutes: int(0, 720),
    cycle,
    payDays: maybe(
      () => [
        closingDay
          ? { closingDay, kind: "date", monthsLater: 1, day: int(1, 31) }
          : { closingDay, kind: "sameNight" },
      ],
      [],
    ),
    terms: {
      time: {
        paidBy,
        baseRate: pick([0, yen(), yen()]),
        ...slides,
        ...maybe(guarantee),
        ...(paidBy === "hour" && hours()),
      },
      share: maybe(share),
      salesCounted: pick(TERM_CHOICES.salesCounted),
      backs: backIds.map(back),
      deductions: some(deduction),
      withholding: pick([
        ...Object.values(USUAL_WITHHOLDING),
        { method: pick(TERM_CHOICES.method), rateBp: rateBp() },
      ]),
      salesPoints: maybe(() => ({ every: yen(), points: int(1, 500) / 100 })),
      adjustments: some(adjustment),
      fines: some((n) => ({
        id: id(),
        label: `罰${n}`,
        yen: yen(),
        rateBp: int(0, 40_000),
        perMinutes: maybe(() => int(1, 60)),
      })),
    },
  });
  if (ratiosUsed(shop.terms).length > 0) shop.terms.ratioPay = pick(TERM_CHOICES.ratioPay);
  return { ...shop, paySystem: paySystemOf(shop.terms) };
}
