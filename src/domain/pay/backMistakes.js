import { upTo } from "../lists.js";
import { price } from "./price.js";
import { withMore } from "./tally.js";

const MOST_MISSING = 5;

/** Fewer units paid at one yen price, with or without the tiers and points that they earned. */
export const fewerUnits = ({ rules, facts, priced }) =>
  priced.backPay.flatMap(({ backId, label, prices }, index) =>
    prices.flatMap(({ slot, priceId, label: priceLabel, yen, count: counted }) =>
      upTo(yen > 0 ? Math.min(MOST_MISSING, counted) : 0).flatMap((count) => {
        const details = { backId, label, count, ...(priceId && { priceId, priceLabel }) };
        const less = (...slots) => ({ tally: withMore(facts.tally, slots, -count) });
        const dueAfter = (change) => price(rules, { ...facts, ...change }).totals.due;
        const uncounted = { details, change: less(slot, rules.backs[index].slot) };
        const unpaid = { details: { ...details, keptTiers: true }, change: less(slot) };
        return dueAfter(uncounted.change) === dueAfter(unpaid.change)
          ? uncounted
          : [uncounted, unpaid];
      }),
    ),
  );

export const percentageLeftOff = () => [];
