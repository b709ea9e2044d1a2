import { Refusal } from "../errors.js";
import { accountOf, totalExpected, totalOwed } from "./account.js";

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
  // Tax is rounded once a period, so pay that moves to another can come out a yen different.
  const fits = (some) => extra > 0 && Math.abs(totalOwed(some) - extra) <= some.length;
  const alone = earlier.map((each) => [each]).filter(fits);
  if (alone.length > 0) return alone.reverse().slice(0, MOST_OFFERS);
  return fits(earlier) ? [earlier] : [];
}

/** What settles `earlier` from `account`'s pay: the `parts`, and the rounding left to be `accepted`. */
export const settling = (account, earlier) => ({
  parts: earlier.map((each) => partFor(account, each, each.owed)),
  accepted: account.balance - totalOwed(earlier) || null,
});

/**
 * The periods just before `account`'s, with no amount entered, that its one payment also pays: those
 * of the same pay day, or else as many as the extra amount equals.
 */
export function paidAlongWith(accounts, account, { payments }) {
  if (account.state !== "over" || payments.length > 1 || account.repays.length > 0) return [];
  const before = accounts.filter(({ period }) => period.end < account.period.start);
  const open = before
    .slice(before.findLastIndex(({ received }) => received !== null) + 1)
    .filter(({ expected }) => expected > 0);
  const sameDay = open.filter(({ payDay }) => payDay !== null && payDay === account.payDay);
  if (sameDay.length > 0 && totalExpected(sameDay) <= account.paid) return sameDay;
  let left = account.balance;
  const first = open.findLastIndex(({ expected }) => (left -= expected) === 0);
  return first < 0 ? [] : open.slice(first);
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
