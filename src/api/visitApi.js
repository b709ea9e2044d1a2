import { database } from "../db/database";
import { customers, shifts, visits } from "../db/schema";
import { addDays, clockOf, minutesBetween } from "../domain/calendar";
import { Refusal } from "../domain/errors";
import { check, stored } from "../domain/input/stored";
import { standbyStoppedAt } from "../domain/shifts/times";
import { withOneMoreDrink } from "../domain/shifts/visitItems";
import { visitSchema } from "../domain/shifts/visitSchema";
import { now } from "../services/clock";
import { requireWritable } from "./records/access";
import { customerNamed, readMatches, readRecentCustomers } from "./records/customerPicks";
import { noteVisitOn, refreshLastVisits } from "./records/customers";
import { deleteRecord, readRecord, saveRecord } from "./records/save";
import { saveTotals } from "./records/shifts";
import { readShop, termsOn } from "./records/shops";
import { readLikelyClock, releaseNight } from "./records/visitNights";
import { planVisit, readPlace, shiftFor } from "./records/visitPlan";
import { totalsQuestion } from "./records/visitTotals";

const COUNTS = visitSchema(stored).pick({ drinks: true, items: true });

const PLAIN_ANSWERS = {
  outside: "save",
  ahead: "save",
  joins: "changeTotals",
  changes: "changeTotals",
  leaves: "changeTotals",
};

/**
 * Runs `write` and gives null once her `answers` settle all the `questions`. Until then it changes
 * nothing, and gives the next one to ask: `{ kind, shift }`.
 */
async function onceAnswered(db, questions, answers, write) {
  const open = questions.find(({ kind }) => !answers[kind]);
  if (open) return open;
  for (const { kind, shift, rest } of questions) {
    if (answers[kind] === "keepTotals") await saveTotals(db, shift, rest);
  }
  await write();
  return null;
}

async function readWritable(db, visitId) {
  const saved = await readRecord(db, visits, visitId);
  const home = await readRecord(db, shifts, saved.shiftId);
  await requireWritable(db, home.shopId);
  return { saved, home, shop: await readShop(db, home.shopId) };
}

/** At a table she is no longer waiting for one. A table from before she began to wait says nothing. */
async function stopStandbyAt(db, shift, at) {
  if (!shift.standbySince || minutesBetween(shift.standbySince, at) <= 0) return;
  await saveRecord(
    db,
    shifts,
    shift,
    standbyStoppedAt(shift, minutesBetween(at, now()) < 0 ? now() : at),
  );
}

async function savePlan(db, plan) {
  const { saved, visit, customerName } = plan;
  const shift = await shiftFor(db, plan);
  const { id: shiftId, businessDate } = shift;
  if (!saved) await stopStandbyAt(db, shift, visit.at);
  const customerId =
    visit.customerId ?? (customerName ? await customerNamed(db, customerName) : null);
  await saveRecord(db, visits, saved, { ...visit, shiftId, customerId });

  const hasMoved = saved && saved.shiftId !== shiftId;
  if (hasMoved) await releaseNight(db, saved.shiftId);
  if (!hasMoved && customerId === saved?.customerId) return;
  await refreshLastVisits(db, [saved?.customerId]);
  if (customerId) await noteVisitOn(db, customerId, businessDate);
}

export const visitApi = {
  forEditor: ({ visitId, ...place }) =>
    database.readFirst(async (db) => {
      const saved = visitId ? await readRecord(db, visits, visitId) : null;
      const home = saved && (await readRecord(db, shifts, saved.shiftId));
      const { shop, night, named } = await readPlace(db, place, home);
      const [clock, recentCustomers] = await Promise.all([
        saved ? clockOf(saved.at) : readLikelyClock(db, shop, night, named),
        readRecentCustomers(db),
      ]);
      return {
        saved,
        shopId: shop.id,
        night,
        nearDates: [...new Set([night.date, addDays(night.today, -1), night.today])].sort(),
        clock,
        customer: saved?.customerId ? await readRecord(db, customers, saved.customerId) : null,
        recentCustomers,
      };
    }),

  /** Another night that she picks in the editor, and the time that a new visit would have on it. */
  night: (shopId, date) =>
    database.read(async (db) => {
      const { shop, night } = await readPlace(db, { shopId, date });
      return { night, clock: await readLikelyClock(db, shop, night) };
    }),

  customersFor: (typedName) => database.read((db) => readMatches(db, typedName)),

  /** The editor chooses the id, so a second tap on Save finds the visit already there. */
  save: (place, input, answers = PLAIN_ANSWERS) =>
    database.write(async (db) => {
      const plan = await planVisit(db, place, input);
      return onceAnswered(db, plan.questions, answers, () => savePlan(db, plan));
    }),

  addDrink: (visitId, answers = PLAIN_ANSWERS) =>
    database.write(async (db) => {
      const { saved, home, shop } = await readWritable(db, visitId);
      const visit = withOneMoreDrink(saved, termsOn(shop, home.businessDate).backs);
      if (!visit) throw new Refusal("whichDrink");
      return onceAnswered(db, totalsQuestion("changes", shop, home, saved, visit), answers, () =>
        saveRecord(db, visits, saved, check(COUNTS, visit)),
      );
    }),

  remove: (visitId, answers = PLAIN_ANSWERS) =>
    database.write(async (db) => {
      const { saved, home, shop } = await readWritable(db, visitId);
      const questions = totalsQuestion("leaves", shop, home, saved, null);
      return onceAnswered(db, questions, answers, async () => {
        await deleteRecord(db, visits, visitId);
        await releaseNight(db, home.id);
        await refreshLastVisits(db, [saved.customerId]);
      });
    }),
};
