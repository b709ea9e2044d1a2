import { and, desc, eq, isNotNull, sql } from "drizzle-orm";
import { customers } from "../../db/schema";
import { foldForSearch, isSameName, searchTextOf } from "../../domain/customers";
import { Refusal } from "../../domain/errors";
import { newId } from "../../services/random";
import { CUSTOMER_ROW, LISTED, matching, saveCustomer } from "./customers";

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
    .select({ ...CUSTOMER_ROW, lastDesignation: LAST_DESIGNATION })
    .from(customers)
    .where(condition)
    .orderBy(...[...firstIf, customers.lastVisitOn].map(desc))
    .limit(limit);

export const readRecentCustomers = (db) =>
  readPicks(db, and(LISTED, isNotNull(customers.lastVisitOn)), MOST_RECENT);

/**
 * Those who match a typed `name`, the `namesakes` among them who are called that, and the one whom
 * it means, if that is clear: `named`.
 */
export async function readMatches(db, name) {
  const matches = await readPicks(db, matching(foldForSearch(name)), MOST_MATCHES, [
    eq(customers.name, name),
    sql`instr(${customers.searchText}, ${searchTextOf({ name, memo: "" })}) = 1`,
  ]);
  const namesakes = matches.filter((match) => isSameName(match.name, name));
  const exact = namesakes.filter((match) => match.name === name);
  const meant = exact.length > 0 ? exact : namesakes;
  return { matches, namesakes, named: meant.length === 1 ? meant[0] : undefined };
}

/** A name typed but not picked means the customer of that name, or else a new one. */
export async function customerNamed(db, name) {
  const { named, namesakes } = await readMatches(db, name);
  if (named) return named.id;
  if (namesakes.length > 0) throw new Refusal("whichCustomer", { field: "customerName" });
  const id = newId();
  await saveCustomer(db, null, { id, name, birthday: null, memo: "" });
  return id;
}
