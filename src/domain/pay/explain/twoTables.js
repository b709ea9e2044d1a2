import { groupBy } from "../../lists.js";
import { price } from "../price.js";
import { withMore } from "../tally.js";
import { percentageLeftOff, percentageTables } from "./backMistakes.js";
import { narrow } from "./narrow.js";

// A busy month has tens of thousands of pairs of tables, too many to price. So find how many yen
// the back would have to lose, and price only the pairs that lose about that.

const MOST_PRICED = 12;

/** The yen that any one of `backs` could lose to leave the amount paid. Their tables are sorted. */
function lossesThatFit({ rules, facts }, backs, actualPaid) {
  const dearest = backs.map(({ tables }) => tables.at(-1).yen + tables.at(-2).yen);
  const losing = (loss) =>
    price(rules, { ...facts, tally: withMore(facts.tally, [backs[0].typedSlot], 0, -loss) });
  const most = Math.ceil(Math.max(...dearest)) + 1;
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

function guessesLosing(hers, back, losses) {
  const { tables } = back;
  const nearest = losses
    .flatMap((loss) => pairsLosing(tables, loss))
    .sort((a, b) => a.miss - b.miss);
  const pairs = new Map(nearest.map(({ i, j }) => [`${i} ${j}`, [tables[i], tables[j]]]));

  return [...pairs.values()].slice(0, MOST_PRICED).map((pair) => ({
    ...percentageLeftOff(
      hers,
      back,
      pair.sort((a, b) => (a.date <= b.date ? -1 : 1)),
    ),
    chances: (tables.length * (tables.length - 1)) / 2,
  }));
}

/** The guesses that a percentage was left off two tables which come near the amount paid. */
export function twoTables(hers, visits, actualPaid) {
  const backs = percentageTables(hers, visits).filter(({ tables }) => tables.length >= 2);
  for (const { tables } of backs) tables.sort((a, b) => a.yen - b.yen);
  // A yen is the same whichever back loses it, unless that back was handed over on the night.
  return [...groupBy(backs, (back) => back.paidNightly).values()].flatMap((alike) => {
    const losses = lossesThatFit(hers, alike, actualPaid);
    return alike.flatMap((back) => guessesLosing(hers, back, losses));
  });
}
