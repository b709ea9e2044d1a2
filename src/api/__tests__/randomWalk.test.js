import { restoreNewest, turnSyncOn } from "../../../test/backups";
import { earnedIn, nightActions } from "../../../test/nightWalk";
import { randomTerms, randomVisit } from "../../../test/periods";
import { addShop, newPhone, setNow, visitInput } from "../../../test/phone";
import { seeded } from "../../../test/random";
import { shopInput } from "../../../test/shops";
import { EARLIEST_DATE } from "../../constants/limits";
import {
  addDays,
  addMinutes,
  businessDateOf,
  clockOf,
  periodContaining,
} from "../../domain/calendar";
import { buildStatement } from "../../domain/pay";
import { syncApi } from "../backup/syncApi";
import { customerApi } from "../customerApi";
import { payApi } from "../payApi";
import { shopApi } from "../shopApi";
import { termsApi } from "../termsApi";
import { visitApi } from "../visitApi";

jest.setTimeout(300_000);

const OPERATIONS = 2000;
const FIRST_DAY = "2027-01-01";
const CUSTOMERS = ["a", "b", "c"];
const CYCLES = [
  { type: "monthly", anchor: 31 },
  { type: "monthly", anchor: 20 },
  { type: "twiceMonthly", anchor: null },
  { type: "weekly", anchor: 0 },
];

// The model is plain lists. Its terms are a list of changes, each at the start of a period.
const termsIn = (model, date) => model.changes.findLast((change) => change.from <= date);
function periodIn(model, date) {
  const { from, cycle } = termsIn(model, date);
  const { start, end } = periodContaining(date, cycle);
  const next = model.changes.find((change) => change.from > date)?.from;
  return { start: start < from ? from : start, end: next && next <= end ? addDays(next, -1) : end };
}
function inputIn(model, date, now) {
  const within =
    (key, { start, end }) =>
    (record) =>
      record[key] >= start && record[key] <= end;
  const shiftsOf = (period) => earnedIn(model, now).filter(within("businessDate", period));
  const period = periodIn(model, date);
  return {
    period,
    terms: termsIn(model, date).terms,
    shifts: shiftsOf(period),
    previousShifts: shiftsOf(periodIn(model, addDays(period.start, -1))),
    entries: model.entries.filter(within("date", period)),
  };
}

test(`${OPERATIONS} random operations agree with a simple model`, async () => {
  const random = seeded(2027);
  const { int, pick } = random;
  let [today, now] = [FIRST_DAY, `${FIRST_DAY}T15:00+09:00`];
  setNow(now.slice(0, 16));
  await newPhone();
  const first = shopInput();
  const shopId = await addShop(first);
  for (const id of CUSTOMERS) await customerApi.save({ id, name: id, birthday: null, memo: "" });
  const code = await turnSyncOn();

  const changes = [{ from: EARLIEST_DATE, ...first }];
  let model = { cutoff: 300, changes, shifts: [], visits: [], entries: [], paid: {} };
  let backedUp = JSON.stringify(model);
  const recentDay = () => addDays(today, -int(0, 40));
  const without = (list, id) => list.filter((record) => record.id !== id);

  async function changeTerms(change) {
    const scope = pick(["thisPeriod", "nextPeriod"]);
    const { start, end } = periodIn(model, today);
    const from = scope === "thisPeriod" ? start : addDays(end, 1);
    const inForce = termsIn(model, today);
    // The model leaves changes under a later version or a payslip to terms.test.js.
    if (model.changes.at(-1) !== inForce || Object.keys(model.paid).some((date) => date >= from))
      return;
    const next = { ...inForce, cutoffMinutes: model.cutoff, ...change, from };
    if (JSON.stringify([next.cycle, next.terms]) === JSON.stringify([inForce.cycle, inForce.terms]))
      return;
    await termsApi.save(shopId, (await shopApi.get(shopId)).inForce.startsOn, next, scope);
    model.changes = [...model.changes.filter((each) => each.from !== from), next];
  }

  const operations = {
    ...nightActions(random, { shopId, model: () => model, now: () => now, recentDay }),
    async logVisit(shiftId = pick(model.shifts.slice(-8))?.id, id = random.id()) {
      if (!shiftId) return;
      const at = model.shifts.find((shift) => shift.id === shiftId).start;
      const visit = { ...randomVisit(random), id, at, customerId: pick(CUSTOMERS) };
      await visitApi.save({ shiftId }, visitInput({ ...visit, clock: clockOf(at) }));
      model.visits = [...without(model.visits, id), { ...visit, shiftId }];
    },
    editVisit: (visit = pick(model.visits)) =>
      visit && operations.logVisit(visit.shiftId, visit.id),
    async addDrink(visit = pick(model.visits)) {
      if (visit) await visitApi.addDrink(visit.id).then(() => (visit.drinks += 1));
    },
    async deleteVisit(visit = pick(model.visits)) {
      if (visit)
        await visitApi
          .remove(visit.id)
          .then(() => (model.visits = without(model.visits, visit.id)));
    },
    async checkPayslip() {
      const { start } = periodIn(model, addDays(recentDay(), -20));
      model.paid[start] = int(0, 300_000);
      await payApi.savePayslip(shopId, start, { actualPaid: model.paid[start] });
    },
    changeRates: (paySystem = pick(["fixed", "slide", "split", "overThreshold"])) =>
      changeTerms({ paySystem, terms: randomTerms(random, paySystem) }),
    changePeriod: () => changeTerms({ cycle: pick(CYCLES) }),
    backUp: () => syncApi.backUpNow().then(() => (backedUp = JSON.stringify(model))),
    restore: () => restoreNewest(code).then(() => (model = JSON.parse(backedUp))),
  };
  const weights = {
    logShift: 4,
    clock: 12,
    standby: 3,
    logVisit: 10,
    typeTotals: 3,
    moveShift: 2,
    editVisit: 2,
    addDrink: 2,
    changeRates: 4,
    changePeriod: 2,
    backUp: 2,
  };
  const deck = Object.keys(operations).flatMap((name) => Array(weights[name] ?? 1).fill(name));

  async function expectAgreement(date) {
    const input = inputIn(model, date, now);
    const { period, statement, payslip } = await payApi.statement(shopId, date);
    expect({ period, statement, paid: payslip.actualPaid }).toEqual({
      period: input.period,
      statement: buildStatement(input),
      paid: model.paid[period.start] ?? null,
    });
    return period;
  }

  for (let done = 0; done < OPERATIONS; done++) {
    now = addMinutes(now, pick([1, 1, int(2, 30), int(30, 200), int(200, 700)]));
    setNow(now.slice(0, 16));
    today = businessDateOf(now, model.cutoff);
    await operations[pick(deck)]();
    today = businessDateOf(now, model.cutoff);
    await expectAgreement(pick([today, recentDay()]));

    const customerId = pick(CUSTOMERS);
    const visited = new Set(
      model.visits.filter((v) => v.customerId === customerId).map((v) => v.shiftId),
    );
    const dates = model.shifts
      .filter((shift) => visited.has(shift.id))
      .map((shift) => shift.businessDate);
    expect((await customerApi.get(customerId)).lastVisitOn).toBe(dates.sort().at(-1) ?? null);
  }

  for (let date = "2026-10-01"; date <= today;)
    date = addDays((await expectAgreement(date)).end, 1);
  expect(model.visits.length).toBeGreaterThan(100);
  expect(model.shifts.filter((shift) => shift.totals).length).toBeGreaterThan(20);
  expect(model.shifts.filter((shift) => shift.standbyMinutes > 0).length).toBeGreaterThan(3);
  expect(model.changes.length).toBeGreaterThan(5);
});
