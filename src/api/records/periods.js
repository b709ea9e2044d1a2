import { addDays } from "../../domain/calendar";
import { buildStatement } from "../../domain/pay";
import { accountsOf } from "../../domain/payday/account";
import { periodAt } from "../../domain/shop/versions";
import { readLedger } from "./ledger";
import { readRecordedPeriods } from "./periodInputs";
import { todayAt } from "./shops";

export { readPeriodAt, readPeriods } from "./periodInputs";

/** The account of every period that has any record, oldest first. */
export const readAllAccounts = async (db, shop) =>
  accountsOf(await readLedger(db, shop), todayAt(shop));

/** Each period that closes in `range` and has any record, with its statement and its account. */
export async function readAccounts(db, shop, range, readShifts) {
  const whole = {
    start: periodAt(shop.versions, range.start).start,
    end: addDays(periodAt(shop.versions, addDays(range.end, 1)).start, -1),
  };
  const found = await readRecordedPeriods(db, shop, whole, readShifts);
  const accounts = new Map((await readAllAccounts(db, shop)).map((it) => [it.period.start, it]));
  return found.flatMap((each) => {
    const account = accounts.get(each.period.start);
    // `readShifts` may give shifts to come, and a period that holds only those has no account yet.
    return account ? { ...each, statement: buildStatement(each.input), account } : [];
  });
}

export const readYear = (db, shop, year) =>
  readAccounts(db, shop, { start: `${year}-01-01`, end: `${year}-12-31` });
