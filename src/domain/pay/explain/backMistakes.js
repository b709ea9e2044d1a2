import { upTo } from "../../lists.js";
import { withMore } from "../tally.js";

const MOST_MISSING = 5;

/** Fewer units paid at one yen price, with or without the tiers and points that they earned. */
export const fewerUnits = ({ rules, facts: { tally }, priced }) =>
  priced.backPay.flatMap(({ backId, label, prices }, index) =>
    prices.flatMap(({ slot, priceId, label: priceLabel, yen, count: counted }) =>
      upTo(yen > 0 ? Math.min(MOST_MISSING, counted) : 0).flatMap((count) => {
        const details = { backId, label, count, ...(priceId && { priceId, priceLabel }) };
        const less =
          (...slots) =>
          () => ({ tally: withMore(tally, slots, -count) });
        const uncounted = {
          details,
          change: less(slot, rules.backs[index].slot),
          series: `uncounted:${slot}`,
          size: count,
        };
        const unpaid = {
          details: { ...details, keptTiers: true },
          change: less(slot),
          series: `unpaid:${slot}`,
          size: count,
          unless: uncounted,
        };
        return [uncounted, unpaid];
      }),
    ),
  );

/** For each back with a percentage, the tables that earned it and roughly the `yen` of each. */
export const percentageTables = ({ rules, priced }, visits) =>
  priced.backPay.flatMap(({ backId, label, prices }, index) => {
    const rated = prices.filter(({ source, rateBp }) => source !== "typed" && rateBp > 0);
    if (rated.length === 0) return [];
    const tables = [];
    for (const { shift, visit, tally } of visits) {
      let yen = 0;
      for (const { slot, rateBp } of rated) yen += (tally.amounts[slot] * rateBp) / 10_000;
      if (yen > 0 && !visit.isTotals) tables.push({ id: visit.id, date: shift.date, tally, yen });
    }
    const { typedSlot, paidNightly } = rules.backs[index];
    return { backId, label, rated, typedSlot, paidNightly, tables };
  });

export const percentageLeftOff = ({ facts }, { backId, label, rated }, tables) => ({
  details: { backId, label, tables: tables.map(({ id, date }) => ({ visitId: id, date })) },
  change() {
    const amounts = facts.tally.amounts.slice();
    for (const { tally } of tables)
      for (const { slot } of rated) amounts[slot] -= tally.amounts[slot];
    return { tally: { ...facts.tally, amounts } };
  },
  series: tables.length === 1 ? `tables:${backId}` : null,
  size: tables[0].yen,
});
