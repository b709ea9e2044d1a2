import { price } from "../price.js";
import { withMore } from "../tally.js";
import { percentageLeftOff, percentageTables } from "./backMistakes.js";
import { narrow } from "./narrow.js";

// A busy month has tens of thousands of pairs of tables, too many to price. So find how many yen
// the back would have to lose, and price only the pairs that lose about that.

const MOST_PRICED = 12;

function lossesThatFit({ rules, facts }, { typedSlot }, most, actualPaid) {
  const losing = (loss) =>
    price(rules, { ...facts, tally: withMore(facts.tally, [typedSlot], 0, -loss) });
  return narrow(most, losing, { actualPaid, methods: [rules.withholding] })
    .filter(([, work]) => work.totals.due === actualPaid)
    .map(([loss]) => loss);
}

function pairsLosing(sorted, loss) {
  const pairs = [];
  let last = sorted.length - 1;
  for (let i = 0; i < last; i++) {
    while (last > i && sorted[i].yen + sorted[last].yen >= loss + 2) last--;
    for (let j = last; j > i && sorted[i].yen + sorted[j].yen > loss - 2; j--) {
      pairs.push({ miss: Math.abs(sorted[i].yen + sorted[j].yen - loss), i, j });
    }
  }
  return pairs;
}

/** The guesses that a percentage was left off two tables which come near the amount paid. */
export const twoTables = (hers, visits, actualPaid) =>
  percentageTables(hers, visits).flatMap((back) => {
    const sorted = [...back.tables].sort((a, b) => a.yen - b.yen);
    if (sorted.length < 2) return [];
    const most = Math.ceil(sorted[sorted.length - 1].yen + sorted[sorted.length - 2].yen) + 1;
    const nearest = lossesThatFit(hers, back, most, actualPaid)
      .flatMap((loss) => pairsLosing(sorted, loss))
      .sort((a, b) => a.miss - b.miss);
    const pairs = new Map(nearest.map(({ i, j }) => [`${i} ${j}`, [sorted[i], sorted[j]]]));

    return [...pairs.values()].slice(0, MOST_PRICED).map((pair) => ({
      ...percentageLeftOff(
        hers,
        back,
        pair.sort((a, b) => (a.date <= b.date ? -1 : 1)),
      ),
      chances: (sorted.length * (sorted.length - 1)) / 2,
    }));
  });
