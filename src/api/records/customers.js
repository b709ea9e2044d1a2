import { and, eq, inArray, isNull, lt, or, sql } from "drizzle-orm";
import { customers } from "../../db/schema";
import { searchTextOf } from "../../domain/customers";
import { Refusal } from "../../domain/errors";
import { readRecord, saveRecord } from "./save";

const LAST_VISIT = sql.raw(
  `(select max(s.business_date) from visits v join shifts s on s.id = v.shift_id
    where v.customer_id = customers.id)`,
);

export const LISTED = eq(customers.deleted, false);

// `instr` has no wildcards, so % and _ are ordinary characters. Unlike LISTED, this `not` keeps
// SQLite off the index: reading the table straight through takes a third of the time.
export const matching = (folded) =>
  sql`not ${customers.deleted} and instr(${customers.searchText}, ${folded}) > 0`;

const HAS_NAMESAKE = sql
  .raw(
    `exists (select 1 from customers other indexed by customers_by_name
      where other.name = customers.name and other.id <> customers.id)`,
  )
  .mapWith(Boolean);

/** What a list shows of a customer, with all that tells two of one name apart. */
export const CUSTOMER_ROW = {
  id: customers.id,
  name: customers.name,
  reading: customers.reading,
  birthday: customers.birthday,
  lastVisitOn: customers.lastVisitOn,
  createdAt: customers.createdAt,
  hasNamesake: HAS_NAMESAKE,
};

export async function readCustomer(db, customerId) {
  const customer = await readRecord(db, customers, customerId);
  if (customer.deleted) throw new Refusal("gone");
  return customer;
}

export const saveCustomer = (db, saved, customer) =>
  saveRecord(db, customers, saved, {
    deleted: false,
    ...customer,
    searchText: searchTextOf(customer),
  });

export const refreshEveryLastVisit = (db) => db.update(customers).set({ lastVisitOn: LAST_VISIT });

/** Call after giving a customer a visit. Unlike a refresh, it doesn't read all their others. */
export const noteVisitOn = (db, customerId, date) =>
  db
    .update(customers)
    .set({ lastVisitOn: date })
    .where(
      and(
        eq(customers.id, customerId),
        or(isNull(customers.lastVisitOn), lt(customers.lastVisitOn, date)),
      ),
    );

/** Call after any write that removes or moves a visit of these customers. */
export async function refreshLastVisits(db, customerIds) {
  const ids = [...new Set(customerIds.filter(Boolean))];
  if (ids.length > 0) await refreshEveryLastVisit(db).where(inArray(customers.id, ids));
}
