import { database } from "../db/database";
import { businessDateOf } from "../domain/calendar";
import { sumOf } from "../domain/lists";
import { buildStatement, grossOn, nextTiers, workedMinutesOf } from "../domain/pay";
import { isForgotten } from "../domain/shifts/times";
import { now } from "../services/clock";
import { readPeriodAt } from "./records/periods";
import { findOpenShift, readShiftsInFull } from "./records/shifts";
import { readShop } from "./records/shops";

export const todayApi = {
  get: (shopId) =>
    database.read(async (db) => {
      const moment = now();
      const [shop, open] = await Promise.all([readShop(db, shopId), findOpenShift(db)]);
      const forgotten = open && isForgotten(open, moment) ? open : null;
      const running = open && !forgotten ? open : null;
      const runningHere = running?.shopId === shopId;

      // A shift that runs past the cutoff keeps its day on screen, since its visits belong to it.
      const date = runningHere ? running.businessDate : businessDateOf(moment, shop.cutoffMinutes);
      const [{ period, input }, shifts] = await Promise.all([
        readPeriodAt(db, shop, date),
        readShiftsInFull(db, shopId, { start: date, end: date }),
      ]);
      const endedNow = (shift) => (shift.id === running?.id ? { ...shift, end: moment } : shift);
      const soFar = { ...input, shifts: input.shifts.map(endedNow) };
      const statement = buildStatement(soFar);
      const { gross, net, daysWorked } = statement;

      return {
        date,
        running,
        forgotten,
        shifts,
        backs: input.terms.backs,
        workedMinutes: sumOf(shifts.map(endedNow), workedMinutesOf),
        estimate: grossOn(statement, date),
        periodSoFar: { period, gross, net, daysWorked },
        nextTiers: nextTiers(soFar),
      };
    }),
};
