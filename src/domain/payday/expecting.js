import { sumOf } from "../lists.js";
import { spanOf } from "./account.js";
import { hasPayDayCome, isPayExpected } from "./payDays.js";

const isAwaited = (account) => account.toCome !== null && !account.isSkipped;

/** The last period to reach its pay day, while she has neither entered its amount nor skipped it. */
export function accountToCheck(accounts, today) {
  const last = accounts.findLast((account) => hasPayDayCome(account, today));
  return last && isAwaited(last) && isPayExpected(last, today) ? last : null;
}

/** The period whose pay day comes next, of those that have anything to pay. */
export const nextToBePaid = (accounts, today) =>
  accounts.find(({ payDay, toCome }) => payDay > today && toCome > 0) ?? null;

/** All that is to be paid on `account`'s pay day: several nights or weeks can share one. */
export function dueWith(accounts, account) {
  const { period, payDay } = account;
  const together =
    payDay === null
      ? [account]
      : accounts.filter((each) => each.payDay === payDay && each.toCome !== null);
  return {
    period,
    span: spanOf(together),
    payDay,
    isRunning: together.at(-1).isRunning,
    expected: sumOf(together, ({ toCome }) => toCome),
  };
}

/** The closed period that an amount typed into a running one is likeliest to be for, if any. */
export const likeliestPaid = (accounts, today) =>
  [accountToCheck(accounts, today), ...accounts.filter(({ state }) => state === "waiting")].find(
    (account) => account?.received === null && !account.isRunning && !account.isSkipped,
  ) ?? null;
