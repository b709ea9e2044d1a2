import { totalsOf } from "../../domain/pay";
import { accountsOf } from "../../domain/payday/account";
import { droppedItems } from "../../domain/shop/droppedItems";
import { changedSpans, repricedAmong } from "../../domain/shop/effects";
import { keepsDates, periodAt } from "../../domain/shop/versions";
import { isItemInUse } from "./itemsInUse";
import { readLedger } from "./ledger";
import { readPeriods } from "./periods";
import { todayAt } from "./shops";

// A correction can reach ten years of periods, and she couldn't read a list of them all.
const MOST_PERIODS_TO_PRICE = 12;

async function readUnpriced(db, shopId, spans) {
  const found = new Map();
  for (const span of spans) {
    for (const item of droppedItems(span.before.terms, span.after.terms)) {
      const key = `${item.loss} ${item.id}`;
      if (!found.has(key) && (await isItemInUse(db, shopId, span, item))) found.set(key, item);
    }
  }
  return [...found.values()];
}

/** Maps each of the ledger's `entries` to what it would be under other `versions`. */
async function repriceEntries(db, shop, versions, entries) {
  const periods = entries.map(({ period }) => periodAt(versions, period.start));
  const found = await readPeriods(db, { ...shop, versions }, periods);
  return new Map(
    entries.map((entry, at) => [entry, { ...entry, due: totalsOf(found[at].input).due }]),
  );
}

async function readRepriced(db, shop, versions, payslips, spans) {
  const starts = new Set(
    payslips.filter((it) => keepsDates(versions, it)).map((it) => it.periodStart),
  );
  const isChecked = ({ period }) => starts.has(period.start);
  const entries = await readLedger(db, shop);
  const before = accountsOf(entries, todayAt(shop));
  // An unchecked period matters too, as its advances may carry into a checked one.
  const upToLastChecked = entries.slice(0, entries.findLastIndex(isChecked) + 1);
  const touched = repricedAmong(upToLastChecked, shop.versions, versions, spans);

  const changed = await repriceEntries(db, shop, versions, touched.slice(-MOST_PERIODS_TO_PRICE));
  const after = accountsOf(
    entries.map((entry) => changed.get(entry) ?? entry),
    todayAt(shop),
  );
  const dueOf = ({ due, carried }) => due - carried;
  return {
    repriced: before
      .map((account, at) => ({
        period: account.period,
        before: dueOf(account),
        after: dueOf(after[at]),
      }))
      .filter((it) => isChecked(it) && it.before !== it.after),
    earlierChecked: touched.filter((entry) => isChecked(entry) && !changed.has(entry)).length,
  };
}

/** What giving the shop these `versions` would do to her records and her checked `payslips`. */
export async function readEffects(db, shop, versions, payslips) {
  const spans = changedSpans(shop.versions, versions);
  return {
    span: spans.length > 0 ? { start: spans[0].start, end: spans.at(-1).end } : null,
    unpriced: await readUnpriced(db, shop.id, spans),
    ...(await readRepriced(db, shop, versions, payslips, spans)),
  };
}
