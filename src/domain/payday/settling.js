import { Refusal } from "../errors.js";
import { accountOf, totalOwed } from "./account.js";

const MOST_OFFERS = 3;

const assignedTo = (account, period) =>
  account.repays.find((part) => part.period.start === period.start)?.yen ?? 0;

/** The periods that a part of `account`'s pay could make up, of those that are still `owing`. */
export const repayableBy = (account, owing) =>
  account.paid > 0 ? owing.filter(({ period }) => period.end < account.period.start) : [];

/** What she received beyond the period's own pay. */
export const extraOf = (account) =>
  account.state === "over" ? Math.min(account.balance, account.paid) : 0;

/** Each list of earlier periods whose shortfall the extra amount equals, the latest first. */
export function settlementsFor(account, owing) {
  const extra = extraOf(account);
  const earlier = repayableBy(account, owing);
  const alone = earlier.filter(({ owed }) => owed === extra).map((each) => [each]);
  if (alone.length > 0) return alone.reverse().slice(0, MOST_OFFERS);
  return extra > 0 && totalOwed(earlier) === extra ? [earlier] : [];
}

/** The part that gives `earlier` another `yen` of `account`'s pay. */
export const partFor = (account, { period }, yen) => ({
  period,
  yen: assignedTo(account, period) + yen,
});

/**
 * A record's `repays` once each of `parts` is what its period gets; 0 takes a part back. They are
 * totals and not additions, so the second tap of a double tap changes nothing.
 */
export function repaysWith(accounts, account, parts) {
  const repays = new Map(account.repays.map(({ period, yen }) => [period.start, yen]));
  let left = account.paid ?? 0;
  for (const { period, yen } of parts) {
    const more = yen - assignedTo(account, period);
    const owed = period.end < account.period.start ? (accountOf(accounts, period)?.owed ?? 0) : 0;
    if (more > owed) throw new Refusal("moreThanOwed", { field: "yen" });
    if (more > left) throw new Refusal("moreThanReceived", { field: "yen" });
    left -= more;
    repays.set(period.start, yen);
  }
  return [...repays]
    .filter(([, yen]) => yen > 0)
    .map(([periodStart, yen]) => ({ periodStart, yen }));
}
