import { totalsOf } from "../../domain/pay";
import { droppedItems } from "../../domain/shop/droppedItems";
import { changedSpans, mayBeRepriced } from "../../domain/shop/effects";
import { keepsDates } from "../../domain/shop/versions";
import { isItemInUse } from "./itemsInUse";
import { readPeriodAt } from "./periods";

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

async function readRepriced(db, shop, versions, payslips) {
  const touched = payslips
    .filter((it) => mayBeRepriced(shop.versions, versions, it.periodStart))
    .filter((it) => keepsDates(versions, it));
  const dueUnder = async (terms, date) =>
    totalsOf((await readPeriodAt(db, { ...shop, versions: terms }, date)).input).due;

  const repriced = [];
  for (const { periodStart: start, periodEnd: end } of touched.slice(-MOST_PERIODS_TO_PRICE)) {
    const [before, after] = [await dueUnder(shop.versions, start), await dueUnder(versions, start)];
    if (before !== after) repriced.push({ period: { start, end }, before, after });
  }
  return { repriced, earlierChecked: Math.max(0, touched.length - MOST_PERIODS_TO_PRICE) };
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
