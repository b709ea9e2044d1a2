import { seeded } from "../../../test/random";
import { shopInput } from "../../../test/shops";
import { EARLIEST_DATE } from "../../constants/limits";
import { addDays, periodContaining } from "../calendar";
import { planEdit } from "../shop/changes";
import { mergeVersions } from "../shop/merge";
import { contentOf, keepsDates, periodAt, periodsTouching, versionAt } from "../shop/versions";

const YEAR = { start: "2027-01-01", end: "2027-12-31" };
const FIRST = contentOf(
  shopInput({
    terms: {
      time: { early: { minutes: 60, rate: 1500 } },
      share: {
        tiers: [
          { min: 0, rateBp: 4000 },
          { min: 300_000, rateBp: 5000 },
        ],
      },
      backs: [{ id: "bottle", label: "ボトル", rateBp: 1000 }],
      deductions: [{ id: "welfare", label: "厚生費", kind: "perShift", yen: 500 }],
    },
  }),
);
const CYCLES = [
  { type: "monthly", anchor: 31 },
  { type: "monthly", anchor: 20 },
  { type: "twiceMonthly", anchor: null },
  { type: "weekly", anchor: 3 },
  { type: "closingDays", days: [10, 25] },
];

const at = (holderOf, key) => ({
  read: (version) => holderOf(version)[key],
  write: (version, value) => (holderOf(version)[key] = value),
});
const fee = (id) => ({
  read: ({ terms }) => terms.deductions.find((it) => it.id === id)?.yen,
  write({ terms }, yen) {
    const others = terms.deductions.filter((it) => it.id !== id);
    terms.deductions = [...others, { id, label: id, kind: "perShift", yen }];
  },
});
const THINGS = [
  at((version) => version, "name"),
  at(({ terms }) => terms.time, "baseRate"),
  at(({ terms }) => terms.time, "standbyRate"),
  at(({ terms }) => terms.backs[3], "yen"),
  at(({ terms }) => terms.backs[3], "points"),
  at(({ terms }) => terms.backs[4], "rateBp"),
  at(({ terms }) => terms.time.early, "rate"),
  at(({ terms }) => terms.time.early, "minutes"),
  at(({ terms }) => terms.share.tiers[0], "rateBp"),
  at(({ terms }) => terms.share.tiers[1], "rateBp"),
  at(({ terms }) => terms.share.tiers[1], "min"),
  fee("welfare"),
  fee("hair"),
];

function edited(base, alter) {
  const copy = JSON.parse(JSON.stringify(base));
  alter(copy);
  return copy;
}

/** She opens the version of one day, and starts her edit in the period of another. */
function randomEdit({ int, chance }, versions, alter) {
  const [opened, date] = [0, 1].map(() => addDays(YEAR.start, int(0, 364)));
  const version = versionAt(versions, opened);
  const isCorrection = chance(0.25);
  const from = isCorrection ? version.startsOn : periodAt(versions, date).start;
  const base = contentOf(version);
  return { base, edited: edited(base, alter), from, isCorrection };
}

test("each edit is in force until a later one of the same thing", () => {
  for (let seed = 0; seed < 150; seed++) {
    const random = seeded(seed);
    let versions = [{ startsOn: EARLIEST_DATE, ...FIRST }];
    const edits = [];
    for (let step = 0; step < 10; step++) {
      const [thing, value] = [random.pick(THINGS), 100 + step];
      const edit = randomEdit(random, versions, (version) => thing.write(version, value));
      ({ versions } = planEdit(versions, edit, []));
      edits.push({ thing, value, from: edit.from });
    }

    for (const { start } of periodsTouching(versions, YEAR)) {
      const expected = THINGS.map((thing) => {
        const begun = edits.filter((edit) => edit.thing === thing && edit.from <= start);
        const latest = begun.sort((a, b) => a.from.localeCompare(b.from)).at(-1);
        return latest?.value ?? thing.read(FIRST);
      });
      expect([seed, THINGS.map((thing) => thing.read(versionAt(versions, start)))]).toEqual([
        seed,
        expected,
      ]);
    }
  }
});

test("only a change of cycle shortens a period, and no payslip is left without one", () => {
  const asked = new Set();
  for (let seed = 0; seed < 100; seed++) {
    const random = seeded(seed);
    let versions = [{ startsOn: EARLIEST_DATE, ...FIRST }];
    for (let step = 0; step < 8; step++) {
      const edit = randomEdit(random, versions, (version) => {
        if (random.chance(0.5)) version.cycle = random.pick(CYCLES);
        if (random.chance(0.7)) random.pick(THINGS).write(version, 100 + step);
      });
      const payslips = periodsTouching(versions, YEAR)
        .filter(() => random.chance(0.1))
        .map(({ start, end }) => ({ periodStart: start, periodEnd: end }));

      const answers = {};
      let plan;
      while ((plan = planEdit(versions, edit, payslips, answers)).question) {
        const { kind, key, options, keptUntil } = plan.question;
        const more = kind === "payslip" ? ["clear", ...(keptUntil ? ["keep"] : [])] : [];
        answers[key] = random.pick([...options.map((option) => option.end ?? option), ...more]);
        asked.add(kind);
      }
      ({ versions } = plan);

      const stranded = payslips.filter((payslip) => !keepsDates(versions, payslip));
      expect(plan.moves.map(({ from }) => from.start).sort()).toEqual(
        stranded.map((it) => it.periodStart),
      );
      versions.slice(1).forEach(({ startsOn }, index) => {
        const lastDay = addDays(startsOn, -1);
        expect(startsOn > versions[index].startsOn).toBe(true);
        expect([seed, periodContaining(lastDay, versions[index].cycle).end]).toEqual([
          seed,
          lastDay,
        ]);
      });
    }
  }
  expect([...asked].sort()).toEqual(["payslip", "start"]);
});

test("an edit spares the past, and leaves no gap or overlap between periods", () => {
  for (let seed = 0; seed < 40; seed++) {
    const random = seeded(seed);
    let versions = [{ startsOn: EARLIEST_DATE, ...FIRST }];
    for (let from = YEAR.start; from < YEAR.end;) {
      const dayBefore = addDays(from, -1);
      const past = () => [periodAt(versions, dayBefore), versionAt(versions, dayBefore)];
      const [before, base] = [past(), contentOf(versions.at(-1))];
      const change = { ...base, name: from, cycle: random.pick(CYCLES) };
      ({ versions } = planEdit(versions, { base, edited: change, from }, []));
      expect([past(), versionAt(versions, from).name]).toEqual([before, from]);
      from = addDays(periodAt(versions, addDays(from, random.int(0, 90))).end, 1);
    }
    for (const period of periodsTouching(versions, YEAR)) {
      expect([period.start, period.end].map((day) => periodAt(versions, day))).toEqual([
        period,
        period,
      ]);
    }
  }
});

test("a new closing day can start after the last payslip, with a shorter first period", () => {
  const edit = { base: FIRST, edited: { ...FIRST, cycle: CYCLES[1] }, from: EARLIEST_DATE };
  const may = { periodStart: "2027-05-01", periodEnd: "2027-05-31" };
  const first = { startsOn: EARLIEST_DATE, ...FIRST };
  const { versions } = planEdit([first], edit, [may], { "payslip:2027-05-01": "keep" });
  expect(versions[1].startsOn).toBe("2027-06-01");
  expect(periodAt(versions, "2027-06-05")).toEqual({ start: "2027-06-01", end: "2027-06-20" });
  expect(periodAt(versions, "2028-01-01")).toEqual({ start: "2027-12-21", end: "2028-01-20" });
});

test("a back stays in a later version whose own rule counts it", () => {
  const quota = {
    id: "quota",
    label: "本数",
    effect: "add",
    by: "count:bottle",
    of: "pay",
    tiers: [],
  };
  const later = edited(FIRST, ({ terms }) => terms.adjustments.push(quota));
  const without = edited(FIRST, ({ terms }) => terms.backs.pop());
  expect(mergeVersions(FIRST, later, without)).toEqual(later);
});

test("a slide's tiers never take another measure's unit", () => {
  const slide =
    (slideBy, min) =>
    ({ terms }) =>
      Object.assign(terms.time, { slideBy, tiers: [{ min, rate: 4000 }] });
  const base = edited(FIRST, slide("points", 10));
  const later = edited(base, slide("points", 12));
  const bySales = edited(base, slide("sales", 300_000));
  expect(mergeVersions(base, later, bySales)).toEqual(later);
});

test("a back stays in a later version whose other back has tiers by its count", () => {
  const later = edited(FIRST, ({ terms }) =>
    Object.assign(terms.backs[0], { tierBy: "count:bottle", tiers: [{ min: 3, yen: 2000 }] }),
  );
  const without = edited(FIRST, ({ terms }) => terms.backs.pop());
  expect(mergeVersions(FIRST, later, without)).toEqual(later);
});

test("a removed fee goes from a later version that had added another", () => {
  const later = edited(FIRST, (version) => fee("hair").write(version, 1000));
  const without = edited(FIRST, ({ terms }) => terms.deductions.pop());
  expect(mergeVersions(FIRST, later, without).terms.deductions).toStrictEqual([
    later.terms.deductions[1],
  ]);
});

test("one version's tax method never takes another's rate", () => {
  const taxed = (method, rateBp) =>
    edited(FIRST, ({ terms }) => (terms.withholding = { method, rateBp }));
  expect(mergeVersions(FIRST, taxed("C", 1021), taxed("A", 1000))).toEqual(taxed("C", 1021));
});

const sliding = (...mins) =>
  edited(FIRST, ({ terms }) => (terms.time.tiers = mins.map((min) => ({ min, rate: min / 25 }))));

test("a later version keeps every tier of its slide when an earlier one gains another", () => {
  const later = sliding(100_000, 200_000);
  expect(mergeVersions(FIRST, later, sliding(150_000))).toEqual(later);
});

test("a tier added to an old slide stays out of a wholly new one", () => {
  const later = sliding(60_000, 150_000, 300_000);
  expect(mergeVersions(sliding(50_000), later, sliding(50_000, 100_000))).toEqual(later);
});

test("a closing day corrected at the shop that she left doesn't reach the next", () => {
  const versions = [
    { startsOn: EARLIEST_DATE, ...FIRST },
    { startsOn: "2027-05-01", ...FIRST, name: "Lounge B" },
  ];
  const edit = {
    base: FIRST,
    edited: { ...FIRST, cycle: CYCLES[2] },
    from: EARLIEST_DATE,
    isCorrection: true,
  };
  expect(planEdit(versions, edit, []).versions.map(({ cycle }) => cycle)).toEqual([
    CYCLES[2],
    CYCLES[0],
  ]);
});
