import { and, desc, eq, isNotNull, sql } from "drizzle-orm";
import { customers } from "../../db/schema";
import { foldForSearch, isSameName, searchTextOf } from "../../domain/customers";
import { LISTED, matching } from "./customers";

// The customers that the visit editor offers.

const MOST_RECENT = 8;
const MOST_MATCHES = 6;

// Through the night of the last visit. The cross join and the + keep SQLite from going through
// all the visits of a regular.
const LAST_DESIGNATION = sql.raw(
  `(select v.designation from shifts s cross join visits v on v.shift_id = s.id
    where s.business_date = customers.last_visit_on and +v.customer_id = customers.id
    order by v.at desc limit 1)`,
);

const readPicks = (db, condition, limit, firstIf = []) =>
  db
    .select({ id: customers.id, name: customers.name, lastDesignation: LAST_DESIGNATION })
    .from(customers)
    .where(condition)
    .orderBy(...[...firstIf, customers.lastVisitOn].map(desc))
    .limit(limit);

export const readRecentCustomers = (db) =>
  readPicks(db, and(LISTED, isNotNull(customers.lastVisitOn)), MOST_RECENT);

/** Those who match a typed `name`, and the one of them, if any, who is `named` that. */
export async function readMatches(db, name) {
  const matches = await readPicks(db, matching(foldForSearch(name)), MOST_MATCHES, [
    eq(customers.name, name),
    sql`instr(${customers.searchText}, ${searchTextOf({ name, memo: "" })}) = 1`,
  ]);
  return { matches, named: matches.find((match) => isSameName(match.name, name)) };
}
