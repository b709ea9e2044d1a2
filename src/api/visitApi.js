import { and, eq } from "drizzle-orm";
import { database } from "../db/database";
import { customers, shifts, visits } from "../db/schema";
import { clockOf } from "../domain/calendar";
import { check, stored } from "../domain/input/stored";
import { visitSchema } from "../domain/shifts/visitSchema";
import { byStart, momentOnBusinessDay, visitMomentIn } from "../domain/shifts/times";
import { now } from "../services/clock";
import { newId } from "../services/random";
import { requireWritable } from "./records/access";
import { readMatches, readRecentCustomers } from "./records/customerPicks";
import { noteVisitOn, refreshLastVisits, saveCustomer } from "./records/customers";
import { deleteRecord, findRecord, readRecord, saveRecord } from "./records/save";
import { openShift } from "./records/shifts";
import { readShop, termsOn, todayAt } from "./records/shops";

const VISIT = visitSchema(stored);
const DRINKS = VISIT.pick({ drinks: true });

/** A visit's place is a shift (`shiftId`), or a business day (`shopId`, `date`) that may have none. */
async function findShift(db, { shiftId, shopId, date }) {
  if (shiftId) return readRecord(db, shifts, shiftId);
  const thatDay = await db
    .select()
    .from(shifts)
    .where(and(eq(shifts.shopId, shopId), eq(shifts.businessDate, date)));
  return thatDay.find((shift) => shift.end === null) ?? thatDay.sort(byStart).at(-1);
}

async function openShiftAt(db, { shopId, date }, clock) {
  const { cutoffMinutes } = await readShop(db, shopId);
  return (await openShift(db, shopId, date, momentOnBusinessDay(date, clock, cutoffMinutes))).shift;
}

/** A name typed but not picked means the customer of that name, or else a new one. */
async function customerNamed(db, name) {
  const { named } = await readMatches(db, name);
  if (named) return named.id;
  const id = newId();
  await saveCustomer(db, null, { id, name, birthday: null, memo: "" });
  return id;
}

const changeVisit = (visitId, work) =>
  database.write(async (db) => {
    const visit = await readRecord(db, visits, visitId);
    await requireWritable(db, (await readRecord(db, shifts, visit.shiftId)).shopId);
    await work(db, visit);
  });

export const visitApi = {
  forEditor: ({ visitId, ...place }) =>
    database.read(async (db) => {
      const saved = visitId ? await readRecord(db, visits, visitId) : null;
      const shift = await findShift(db, saved ?? place);
      const shop = await readShop(db, shift?.shopId ?? place.shopId);
      const date = shift?.businessDate ?? place.date;
      const isTonight = shift?.end === null || date === todayAt(shop);
      return {
        saved,
        date,
        opensShift: !shift,
        backs: termsOn(shop, date).backs,
        clock: clockOf(saved?.at ?? (isTonight || !shift ? now() : shift.start)),
        customer: saved?.customerId ? await readRecord(db, customers, saved.customerId) : null,
        recentCustomers: await readRecentCustomers(db),
      };
    }),

  customersFor: (typedName) => database.read((db) => readMatches(db, typedName)),

  /** The editor chooses the id, so a second tap on Save finds the visit already there. */
  save: (place, input) =>
    database.write(async (db) => {
      const { clock, customerName, ...visit } = check(VISIT, input);
      const saved = await findRecord(db, visits, visit.id);
      const found = await findShift(db, saved ?? place);
      await requireWritable(db, found?.shopId ?? place.shopId);
      const shift = found ?? (await openShiftAt(db, place, clock));

      const customerId =
        visit.customerId ?? (customerName ? await customerNamed(db, customerName) : null);
      await saveRecord(db, visits, saved, {
        ...visit,
        shiftId: shift.id,
        customerId,
        items: visit.items.filter((item) => item.quantity + item.amount > 0),
        at: saved && clockOf(saved.at) === clock ? saved.at : visitMomentIn(shift, clock),
      });
      if (customerId === saved?.customerId) return;
      await refreshLastVisits(db, [saved?.customerId]);
      if (customerId) await noteVisitOn(db, customerId, shift.businessDate);
    }),

  addDrink: (visitId) =>
    changeVisit(visitId, (db, visit) =>
      saveRecord(db, visits, visit, check(DRINKS, { drinks: visit.drinks + 1 })),
    ),

  remove: (visitId) =>
    changeVisit(visitId, async (db, visit) => {
      await deleteRecord(db, visits, visitId);
      await refreshLastVisits(db, [visit.customerId]);
    }),
};
