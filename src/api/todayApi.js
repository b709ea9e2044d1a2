import { database } from "../db/database";
import { addDays, businessDateOf, minutesBetween } from "../domain/calendar";
import { sumOf } from "../domain/lists";
import { buildStatement, workedMinutesOf } from "../domain/pay";
import { isPaidThatNight } from "../domain/payday/payDays";
import { endsToOffer, minutesAway } from "../domain/shifts/habits";
import { nightPayOf, withBacks } from "../domain/shifts/nightPay";
import { endedAt, isForgotten, isPlanned, isUnderWay } from "../domain/shifts/times";
import { now } from "../services/clock";
import { findMisdated, readNight } from "./records/nightView";
import {
  findLastWorked,
  findOpenShift,
  readShiftsAsSaved,
  readUsual,
  thatDay,
} from "./records/shifts";
import { readShop, termsOn } from "./records/shops";

// For this long after a shift, Today still asks what she was handed for it.
const FRESH_MINUTES = 12 * 60;

/** The shift that she forgot to end, at any of her shops, with the ends to offer. */
async function withEnds(db, shift, moment) {
  const usual = await readUsual(db, await readShop(db, shift.shopId), shift.businessDate);
  return { ...shift, ends: endsToOffer(shift, usual, moment) };
}

/** The night of yesterday's `shifts`, if any. It is nearly always in the `current` statement. */
async function readLastNight(db, shop, shifts, current) {
  if (shifts.length === 0) return null;
  const date = shifts[0].businessDate;
  const earlier = date < current.period.start && (await readNight(db, shop, date));
  const statement = earlier ? buildStatement(earlier.input) : current.statement;
  return { date, shifts, terms: termsOn(shop, date), pay: nightPayOf(statement, date) };
}

export const todayApi = {
  get: (shopId) =>
    database.read(async (db) => {
      const moment = now();
      const [shop, open] = await Promise.all([readShop(db, shopId), findOpenShift(db)]);
      const forgotten = open && isForgotten(open, moment) ? await withEnds(db, open, moment) : null;

      // A shift that runs past the cutoff keeps its day on screen, since its visits belong to it.
      const isStillThatNight = open?.shopId === shopId && (!forgotten || forgotten.ends.now);
      const date = isStillThatNight
        ? open.businessDate
        : businessDateOf(moment, shop.cutoffMinutes);
      const [night, last, misdated, yesterdays] = await Promise.all([
        readNight(db, shop, date),
        open ? null : findLastWorked(db, shopId),
        findMisdated(db, shopId, date),
        readShiftsAsSaved(db, shopId, thatDay(addDays(date, -1))),
      ]);
      const { period, input, terms, shifts, entries } = night;
      const running = forgotten ? null : (open ?? shifts.find((each) => isUnderWay(each, moment)));

      const soFarOf = (shift) =>
        shift.id === running?.id ? { ...shift, ...endedAt(running, moment) } : shift;
      const soFar = { ...input, shifts: input.shifts.map(soFarOf) };
      const tonight = soFar.shifts.filter((shift) => shift.businessDate === date);
      const statement = buildStatement(soFar);
      const { gross, net, daysWorked } = statement;
      const pay = nightPayOf(statement, date);
      const away = minutesAway(last, date, moment);
      const isFresh = last && minutesBetween(last.end, moment) <= FRESH_MINUTES;

      return {
        date,
        terms,
        shifts: withBacks(shifts, statement),
        entries,
        pay,
        forgotten,
        running: running ?? null,
        plan: shifts.find((shift) => isPlanned(shift, moment)) ?? null,
        justLeft: away === null ? null : { shiftId: last.id, away },
        paidTonight:
          isFresh && isPaidThatNight(shop.versions, last.businessDate) ? last.businessDate : null,
        workedMinutes: sumOf(tonight, workedMinutesOf),
        standbyMinutes: sumOf(tonight, (shift) => shift.standbyMinutes),
        estimate: pay.gross,
        misdated,
        lastNight: await readLastNight(db, shop, yesterdays, { period, statement }),
        periodSoFar: { period, gross, net, daysWorked },
        input: soFar,
      };
    }),
};
