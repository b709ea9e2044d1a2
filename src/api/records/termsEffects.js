import { totalsOf } from "../../domain/pay";
import { accountsOf } from "../../domain/payday/account";
import { droppedItems } from "../../domain/shop/droppedItems";
import { changedSpans, mayBeRepriced } from "../../domain/shop/effects";
import { keepsDates } from "../../domain/shop/versions";
import { isItemInUse } from "./itemsInUse";
import { readLedger } from "./ledger";
import { readPeriodAt } from "./periods";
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

/** The ledger's entry for the same period under other `versions`. */
async function repricedEntry(db, shop, versions, entry) {
  const { input } = await readPeriodAt(db, { ...shop, versions }, entry.period.start);
  return { ...entry, due: totalsOf(input).due };
}

async function readRepriced(db, shop, versions, payslips) {
  const starts = new Set(
    payslips.filter((it) => keepsDates(versions, it)).map((it) => it.periodStart),
  );
  const isChecked = ({ period }) => starts.has(period.start);
  const entries = await readLedger(db, shop);
  const before = accountsOf(entries, todayAt(shop));
  // An unchecked period matters too, as its advances may carry into a checked one.
  const touched = entries
    .slice(0, entries.findLastIndex(isChecked) + 1)
    .filter(({ period }) => mayBeRepriced(shop.versions, versions, period.start));

  const changed = new Map();
  for (const entry of touched.slice(-MOST_PERIODS_TO_PRICE))
    changed.set(entry, await repricedEntry(db, shop, versions, entry));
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
    ...(await readRepriced(db, shop, versions, payslips)),
  };
}
