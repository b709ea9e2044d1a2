import { and, count, desc, eq, inArray, lte, sql } from "drizzle-orm";
import { database } from "../db/database";
import { customers, shops, visits } from "../db/schema";
import { addDays, dateOf } from "../domain/calendar";
import { customerSchema, foldForSearch, upcomingBirthdays } from "../domain/customers";
import { Refusal } from "../domain/errors";
import { check } from "../domain/input/stored";
import { now } from "../services/clock";
import { eraseMentions, renameInDrafts } from "./records/customerMentions";
import { readMatches } from "./records/customerPicks";
import { CUSTOMER_ROW, LISTED, matching, readCustomer, saveCustomer } from "./records/customers";
import { findRecord, readRecord } from "./records/save";
import { readSettings } from "./records/settings";
import { todayAt } from "./records/shops";

const readRows = (db, condition, limit, offset = 0) =>
  db
    .select(CUSTOMER_ROW)
    .from(customers)
    .where(condition)
    .orderBy(desc(customers.lastVisitOn), desc(sql`rowid`))
    .limit(limit)
    .offset(offset);

const unseenSince = (since) => and(LISTED, lte(customers.lastVisitOn, since));

export const customerApi = {
  /** A page of those who match `query`, or else were last seen by `notSeenSince`, latest visit first. */
  list: ({ query = "", notSeenSince = null, limit, offset }) =>
    database.read((db) => {
      const folded = foldForSearch(query);
      const unsearched = notSeenSince ? unseenSince(notSeenSince) : LISTED;
      return readRows(db, folded ? matching(folded) : unsearched, limit, offset);
    }),

  /** The two automatic sections. Visits count by the business day, and birthdays by the calendar. */
  reminders: (shopId, limit) =>
    database.read(async (db) => {
      const today = todayAt(await readRecord(db, shops, shopId));
      const { dormantDays } = await readSettings(db);
      const notSeenSince = addDays(today, -dormantDays);
      const dormant = unseenSince(notSeenSince);
      const daysUntil = upcomingBirthdays(dateOf(now()));
      const [{ total }, notSeen, soon] = await Promise.all([
        db.select({ total: count() }).from(customers).where(dormant).get(),
        readRows(db, dormant, limit),
        db
          .select(CUSTOMER_ROW)
          .from(customers)
          .where(inArray(customers.birthday, [...daysUntil.keys()])),
      ]);
      return {
        today,
        dormantDays,
        notSeenSince,
        notSeenCount: total,
        notSeen,
        birthdays: soon
          .map((customer) => ({ ...customer, daysUntil: daysUntil.get(customer.birthday) }))
          .sort((a, b) => a.daysUntil - b.daysUntil),
      };
    }),

  get: (customerId) =>
    database.read(async (db) => {
      const customer = await readCustomer(db, customerId);
      const totals = await db
        .select({
          visitCount: count(),
          totalSales: sql`coalesce(sum(${visits.sales}), 0)`.mapWith(Number),
        })
        .from(visits)
        .where(eq(visits.customerId, customerId))
        .get();
      return { ...customer, ...totals };
    }),

  /** The other customers who already have this name. */
  namesakesOf: ({ id, name }) =>
    database.read(async (db) =>
      (await readMatches(db, name)).namesakes.filter((other) => other.id !== id),
    ),

  save: (input) =>
    database.write(async (db) => {
      const customer = check(customerSchema, input);
      const saved = await findRecord(db, customers, customer.id);
      if (saved?.deleted) throw new Refusal("gone");
      await saveCustomer(db, saved, customer);
      if (saved) await renameInDrafts(db, saved, customer);
    }),

  /** Erases all that identifies them. Their visits stay, so no statement changes. */
  remove: (customerId) =>
    database.write(async (db) => {
      const saved = await readRecord(db, customers, customerId);
      if (saved.deleted) return;
      const blank = { name: "", reading: "", draftsUseReading: false, birthday: null, memo: "" };
      await saveCustomer(db, saved, { ...blank, deleted: true });
      await eraseMentions(db, saved);
    }),
};
