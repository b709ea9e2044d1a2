import { sumOf } from "../lists.js";
import { isRunning } from "./payDays.js";
import { isInDoubt, laterPayments, receivedOf } from "./payments.js";

// An *entry* is what one period's own records say: `{ period, payDay, due }` and its payment
// fields. An *account* is where that leaves her, given the periods around it. Nothing of an
// account is saved, so a later change to a record or to the terms can never leave one wrong.

const lastDateOf = (payments) =>
  payments.reduce((last, { date }) => (date !== null && date > (last ?? "") ? date : last), null);

/**
 * Hands the parts of a period's payments to the earlier periods that she named. Each takes no more
 * than it is short now, and the rest stays with the period that received it.
 */
function repayEarlier({ period, payments, repays }, received, shortOnes) {
  let left = received ?? 0;
  return repays.flatMap(({ periodStart, yen: wanted }) => {
    const earlier = shortOnes.get(periodStart);
    const yen = earlier ? Math.min(wanted, left, -(earlier.difference + earlier.repaid)) : 0;
    if (yen === 0) return [];
    left -= yen;
    earlier.repaid += yen;
    earlier.repaidBy.push({ period, yen, date: lastDateOf(payments) });
    return { period: earlier.period, yen };
  });
}

function open(entry, before, shortOnes) {
  const { period, payDay, due, takesCarry } = entry;
  const received = receivedOf(entry);
  const repays = repayEarlier(entry, received, shortOnes);
  const paid = received === null ? null : received - sumOf(repays, (part) => part.yen);

  const carryWaiting = before?.carriedOn ?? 0;
  const carried = takesCarry ? carryWaiting : 0;
  // A shop that paid her something for this period has carried nothing over from it.
  const carriedOn = takesCarry && !paid ? Math.max(0, carried - due) : 0;
  const expected = due - carried + carriedOn;
  return {
    period,
    payDay,
    due,
    carryWaiting,
    carriedFrom: carryWaiting > 0 ? before.period : null,
    carried,
    carriedOn,
    expected,
    received,
    repays,
    paid,
    difference: paid === null ? 0 : paid - expected,
    repaidBy: [],
    repaid: 0,
  };
}

function stateOf({ paid, repaid, balance, isAccepted, isDue }, entry) {
  if (paid === null) return isDue ? "unchecked" : "waiting";
  if (isAccepted) return "settled";
  if (balance > 0) return "over";
  if (balance < 0) return paid + repaid === 0 ? "unpaid" : "short";
  const wasMadeUp = repaid > 0 || laterPayments(entry).length > 0;
  return wasMadeUp ? "settled" : "matched";
}

/** Its amount is nearer to the pay of the period `before`, for which she has entered none. */
const suitsEarlier = ({ received, expected }, before) =>
  before?.received === null &&
  !before.isSkipped &&
  Math.abs(received - before.expected) < Math.abs(received - expected);

/** All that she has entered came before the pay day, which may bring the rest. */
const wasPaidAhead = ({ payments, payDay }) =>
  payments.every(({ date }) => date !== null && date < payDay);

/** Completes an account, once every later period has repaid what it does. */
function close(account, entry, before, today) {
  const balance = account.difference + account.repaid;
  account.balance = balance;
  // She accepted one figure. If her records now give another, that is a new question.
  account.isAccepted = balance !== 0 && entry.accepted === balance;
  account.isRunning = isRunning(entry, today);
  account.isDue = !account.isRunning && (entry.payDay ?? today) <= today;
  account.isSkipped = entry.skipped;
  account.isInDoubt = isInDoubt(entry, today);
  account.isMisplaced = account.isInDoubt && suitsEarlier(account, before);

  const hasAmount = account.paid !== null && !account.isMisplaced;
  const short = hasAmount && !account.isAccepted ? Math.max(0, -balance) : 0;
  account.owed = account.isDue ? short : 0;
  // Null once she has entered what its pay day brought.
  account.toCome = hasAmount ? (short > 0 && wasPaidAhead(entry) ? short : null) : account.expected;
  account.state = stateOf(account, entry);
  return account;
}

/** The accounts of one shop's entries, which are all its periods with any record, oldest first. */
export function accountsOf(entries, today) {
  const accounts = [];
  const shortOnes = new Map();
  for (const entry of entries) {
    const account = open(entry, accounts.at(-1), shortOnes);
    if (account.difference < 0) shortOnes.set(entry.period.start, account);
    accounts.push(account);
  }
  return accounts.map((account, index) =>
    close(account, entries[index], accounts[index - 1], today),
  );
}

export const accountOf = (accounts, period) =>
  accounts.findLast((account) => account.period.start === period.start);

export const owingAmong = (accounts) => accounts.filter((account) => account.owed > 0);

/** What counts as paid for a period: its own payments, and what later ones made up. */
export const paidInAll = ({ paid, repaid }) => (paid === null ? null : paid + repaid);

export const spanOf = (some) => ({ start: some[0].period.start, end: some.at(-1).period.end });

export const totalExpected = (accounts) => sumOf(accounts, (account) => account.expected);

export const totalOwed = (accounts) => sumOf(accounts, (account) => account.owed);

/** A period belongs to the year in which it closes, as her payslips do. */
export const closingYearOf = (period) => Number(period.end.slice(0, 4));
