import { database } from "../db/database";
import { addDays } from "../domain/calendar";
import { buildStatement } from "../domain/pay";
import { accountOf, accountsOf, closingYearOf, owingAmong } from "../domain/payday/account";
import { accountToCheck, dueWith, likeliestPaid, nextToBePaid } from "../domain/payday/expecting";
import { paidAlongWith } from "../domain/payday/settling";
import { periodAt } from "../domain/shop/versions";
import { entryOf, readLedger } from "./records/ledger";
import { changePeriodRecord, changeShop } from "./records/periodRecord";
import { readAllAccounts, readPeriodAt } from "./records/periods";
import { readShiftsInFull } from "./records/shifts";
import { nameOn, readShop, todayAt } from "./records/shops";

/** The closed period that an amount typed into a running one may be for, unless it has its own. */
function otherPeriodMeant(shop, accounts, { start }, today) {
  const likeliest = likeliestPaid(
    accounts.filter(({ period }) => period.end < start),
    today,
  );
  if (likeliest) return { period: likeliest.period, hasRecords: true };
  const running = periodAt(shop.versions, start < today ? start : today);
  const period = periodAt(shop.versions, addDays(running.start, -1));
  const account = accountOf(accounts, period);
  return account && account.received !== null ? null : { period, hasRecords: Boolean(account) };
}

async function readView(db, shopId, pickDate, readShifts) {
  const shop = await readShop(db, shopId);
  const today = todayAt(shop);
  const entries = await readLedger(db, shop);
  const accounts = accountsOf(entries, today);
  const toCheck = accountToCheck(accounts, today)?.period ?? null;
  const found = await readPeriodAt(db, shop, pickDate(toCheck) ?? today, readShifts);
  const { period } = found;
  const statement = buildStatement(found.input);

  // A period with no records isn't in the ledger, but advances may be carried through it.
  const emptyAccount = () => {
    const earlier = entries.filter((entry) => entry.period.end < period.start);
    return accountsOf([...earlier, entryOf(shop, found, statement)], today).at(-1);
  };
  const account = accountOf(accounts, period) ?? emptyAccount();
  const { id, cutoffMinutes, payslipLabels } = shop;
  return {
    ...found,
    shop: { id, name: nameOn(shop, period.start), cutoffMinutes, payslipLabels },
    today,
    statement,
    account,
    owing: owingAmong(accounts),
    paidAlong: paidAlongWith(accounts, account, found.payslip),
    isToCheck: toCheck?.start === period.start,
    otherMeant:
      account.isRunning || account.isInDoubt
        ? otherPeriodMeant(shop, accounts, period, today)
        : null,
  };
}

export const payApi = {
  /** The period that contains `date`, or today with none: its records, statement and account. */
  statement: (shopId, date) => database.read((db) => readView(db, shopId, () => date)),

  /** The same, with the input's shifts in full and in time order. */
  statementInFull: (shopId, date) =>
    database.read((db) => readView(db, shopId, () => date, readShiftsInFull)),

  /** The same for the period that Pay opens on: the one to check, or else today's. */
  opening: (shopId) => database.read((db) => readView(db, shopId, (toCheck) => toCheck?.start)),

  /** What is due and when: the pay to check now, the next to come, and what is still owed. */
  outlook: (shopId) =>
    database.read(async (db) => {
      const shop = await readShop(db, shopId);
      const today = todayAt(shop);
      const accounts = await readAllAccounts(db, shop);
      const dueOf = (account) => (account?.toCome > 0 ? dueWith(accounts, account) : null);
      const toCheck = accountToCheck(accounts, today);
      return {
        today,
        // The rest of a part paid ahead is by now among what is owed.
        toCheck: toCheck?.owed > 0 ? null : dueOf(toCheck),
        next: dueOf(nextToBePaid(accounts, today)),
        owing: owingAmong(accounts),
      };
    }),

  /** Latest first: the years with records, the accounts that close in `year`, and all still owed. */
  history: (shopId, year) =>
    database.read(async (db) => {
      const accounts = (await readAllAccounts(db, await readShop(db, shopId))).reverse();
      const periods = accounts.filter(({ period }) => closingYearOf(period) === year);
      const years = [...new Set(accounts.map(({ period }) => closingYearOf(period)))];
      return { year, years, periods, owing: owingAmong(accounts) };
    }),

  /** Changes the given fields of the record of the period that contains `date`. */
  savePayslip: (shopId, date, changes) =>
    changeShop(shopId, (db, shop) => changePeriodRecord(db, shop, date, () => changes)),
};
