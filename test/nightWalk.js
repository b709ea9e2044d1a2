import { clockApi } from "../src/api/clockApi";
import { cutoffApi } from "../src/api/cutoffApi";
import { todayApi } from "../src/api/todayApi";
import {
  addDays,
  addMinutes,
  businessDateOf,
  clockOf,
  daysBetween,
  minutesBetween,
  momentAt,
} from "../src/domain/calendar";
import { editNight, typeTotal } from "./nights";
import { shiftInput } from "./phone";
import { entryApi, shiftApi } from "./singleRecords";

// What she can do to her nights, each done to the app and to a model of plain lists. All moments
// have one offset, so they compare as text.

const SLIP_MINUTES = 5;
const RIDE = { deductionId: "ride", yen: null };
const BLANK = { breakMinutes: 0, standbyMinutes: 0, since: null, uses: [], totals: null };

const isPlan = (shift, now) => shift.end > now && shift.savedAt < shift.start;

/** The model's shifts with their visits, as they count at `now`. */
export const earnedIn = (model, now) =>
  model.shifts
    .map((shift) => ({ ...shift, visits: model.visits.filter((v) => v.shiftId === shift.id) }))
    .filter((shift) => shift.start <= now || shift.visits.length > 0 || shift.totals)
    .map((shift) => (isPlan(shift, now) ? { ...shift, end: null } : shift));

export function nightActions({ int, pick, chance, id }, { shopId, model, now, recentDay }) {
  const sameNight = (shift) => model().shifts.filter((s) => s.businessDate === shift.businessDate);
  const openShift = () => model().shifts.find((shift) => !shift.end);
  const minutesIn = (shift) => minutesBetween(shift.start, now());
  const isForgotten = (shift) => minutesIn(shift) > Math.min(960, 600 + shift.breakMinutes);
  const endOf = (shift) =>
    shift.end ?? addMinutes(shift.start, isForgotten(shift) ? 1 : Math.max(1, minutesIn(shift)));
  const pickEnded = () =>
    pick(
      model()
        .shifts.slice(-12)
        .filter((shift) => sameNight(shift).every((each) => each.end)),
    );
  const entriesOf = (shift) =>
    model().entries.filter((entry) =>
      entry.shiftId
        ? entry.shiftId === shift.id
        : entry.date === shift.businessDate && sameNight(shift).length === 1,
    );
  const carry = (own, { id: shiftId, businessDate: date }) =>
    own.forEach((entry) => Object.assign(entry, { shiftId, date }));
  const editRow = (shift, type) =>
    editNight({ shiftId: shift.id }, (form) =>
      type(
        form.shifts.find((row) => row.id === shift.id),
        form,
      ),
    );

  /** Does `work`, which must be refused exactly when `shift` would overlap another. */
  async function unlessOverlapping(shift, work) {
    const clashes = model().shifts.some(
      (other) => other.id !== shift.id && other.start < endOf(shift) && shift.start < endOf(other),
    );
    const code = await work().then(
      () => null,
      (error) => error.code ?? error,
    );
    expect(code).toBe(clashes ? "shiftsOverlap" : null);
    if (!clashes) model().shifts = [...model().shifts.filter((s) => s.id !== shift.id), shift];
    return !clashes;
  }

  function stopStandby(shift, at) {
    const running = shift.since ? Math.max(0, minutesBetween(shift.since, at)) : 0;
    const room = minutesBetween(shift.start, at) - shift.breakMinutes;
    Object.assign(shift, {
      since: null,
      standbyMinutes: Math.min(shift.standbyMinutes + running, room),
    });
  }

  async function clockOut(shift) {
    // That would leave a night with no times, which the model doesn't have.
    if (shift.wasPlan && minutesIn(shift) <= SLIP_MINUTES) return;
    const isLate = isForgotten(shift);
    const end = isLate ? addMinutes(shift.start, Math.min(960, shift.breakMinutes + 300)) : now();
    if (isLate) await expect(clockApi.clockOut()).rejects.toThrow("endTimeNeeded");
    await (isLate ? clockApi.clockOutAt(shift.id, end) : clockApi.clockOut());
    stopStandby(shift, end);
    shift.end = end;

    const holdsSome = [...model().visits, ...model().entries].some((r) => r.shiftId === shift.id);
    if (
      minutesBetween(shift.start, end) > SLIP_MINUTES ||
      holdsSome ||
      shift.totals ||
      shift.uses[0]
    )
      return;
    model().shifts = model().shifts.filter((each) => each !== shift);
  }

  function clockIn() {
    const businessDate = businessDateOf(now(), model().cutoff);
    const tonight = sameNight({ businessDate }).sort((a, b) => minutesBetween(b.start, a.start));
    const left = tonight.findLast((shift) => shift.end <= now() && minutesIn(shift) <= 960);
    if (left && chance(0.6)) {
      const away = chance(0.5) ? minutesBetween(left.end, now()) : 0;
      const resumed = { ...left, end: null, breakMinutes: left.breakMinutes + away };
      return unlessOverlapping(resumed, () => clockApi.resume(left.id, { asBreak: away > 0 }));
    }
    const plan = tonight.find((shift) => isPlan(shift, now()));
    const shift = {
      ...BLANK,
      id: null,
      ...plan,
      wasPlan: Boolean(plan),
      businessDate,
      start: now(),
      end: null,
    };
    return unlessOverlapping(shift, async () => {
      await clockApi.clockIn(shopId, { isAnother: true });
      shift.id = plan?.id ?? (await todayApi.get(shopId)).running.id;
    });
  }

  return {
    clock: () => (openShift() ? clockOut(openShift()) : clockIn()),

    async standby(shift = openShift()) {
      if (!shift || isForgotten(shift)) return;
      await clockApi.setStandby(shift.id, !shift.since);
      if (shift.since) stopStandby(shift, now());
      else shift.since = now();
    },

    logShift() {
      const businessDate = chance(0.3) ? now().slice(0, 10) : recentDay();
      const startClock = pick([240, 330, 1140, 1200]);
      const date = addDays(businessDate, startClock < model().cutoff ? 1 : 0);
      const start = momentAt(date, startClock, "+09:00");
      const worked = { id: id(), breakMinutes: int(0, 50), uses: chance(0.5) ? [RIDE] : [] };
      const shift = {
        ...BLANK,
        ...worked,
        businessDate,
        start,
        end: addMinutes(start, int(60, 330)),
        savedAt: now(),
      };
      // A plan's break could outlast the shift that takes it over.
      if (shift.end > now()) worked.breakMinutes = shift.breakMinutes = 0;
      const clocks = { startClock, endClock: clockOf(shift.end) };
      const input = shiftInput(shopId, businessDate, "0-0", { ...worked, ...clocks });
      return unlessOverlapping(shift, () => shiftApi.save(input));
    },

    async typeTotals(shift = pickEnded()) {
      if (!shift) return;
      const [sales, drinks, yen] = [int(1, 900) * 100, int(1, 9), int(0, 2) * 5000];
      const plus = (text, more) => String(Number(text.replaceAll(",", "")) + more);
      await editRow(shift, (row, form) => {
        const shown = row.totals.items.find((item) => item.backId === "drink").quantity;
        typeTotal(row, "drink", { quantity: plus(shown, drinks) });
        row.totals.sales = plus(row.totals.sales, sales);
        form.advance.yen = String(yen);
        const advance = { id: form.advance.id, kind: "advance", label: "", yen };
        const place = { date: shift.businessDate, shiftId: form.shifts.at(-1).id };
        if (yen > 0) model().entries.push({ ...advance, ...place });
      });
      const quantity = (shift.totals?.items[0].quantity ?? 0) + drinks;
      shift.savedAt = now();
      shift.totals = {
        sales: (shift.totals?.sales ?? 0) + sales,
        items: [{ backId: "drink", quantity }],
      };
    },

    async moveShift(shift = pickEnded(), businessDate = recentDay()) {
      if (!shift || businessDate === shift.businessDate) return;
      const by = (moment) =>
        addMinutes(moment, daysBetween(shift.businessDate, businessDate) * 1440);
      const moved = { ...shift, businessDate, start: by(shift.start), end: by(shift.end) };
      if (moved.end > now()) return;
      const own = entriesOf(shift);
      const move = () => editRow(shift, (row) => (row.businessDate = businessDate));
      if (!(await unlessOverlapping(moved, move))) return;
      carry(own, moved);
      for (const visit of model().visits) if (visit.shiftId === shift.id) visit.at = by(visit.at);
    },

    async deleteShift(shift = pick(model().shifts)) {
      if (!shift) return;
      await shiftApi.remove(shift.id);
      const own = entriesOf(shift);
      model().entries = model().entries.filter((entry) => !own.includes(entry));
      model().shifts = model().shifts.filter((each) => each !== shift);
      model().visits = model().visits.filter((visit) => visit.shiftId !== shift.id);
    },

    logEntry() {
      const kind = pick(["advance", "bonus", "fine", "charge"]);
      const entry = { id: id(), shopId, date: recentDay(), kind, label: "", yen: int(0, 9999) };
      model().entries.push(entry);
      return entryApi.save(entry);
    },

    changeCutoff: () => cutoffApi.setCutoff(shopId, (model().cutoff = pick([180, 300, 360]))),

    async recompute() {
      await cutoffApi.recomputeBusinessDates(shopId);
      const dayOf = (shift) => businessDateOf(shift.start, model().cutoff);
      const moving = model().shifts.filter((shift) => dayOf(shift) !== shift.businessDate);
      for (const [shift, own] of moving.map((shift) => [shift, entriesOf(shift)])) {
        Object.assign(shift, { businessDate: dayOf(shift), savedAt: now() });
        carry(own, shift);
      }
    },
  };
}
