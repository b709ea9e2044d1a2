import { allowanceOf, withheldFrom } from "../withholding.js";

// Slips that differ only in size, such as the same table with other sales, form a series. While no
// tier changes, what is due moves one way along it, so most of a series need never be priced.

function inSameBands(a, b) {
  if (a.rate !== b.rate || a.losers[0] !== b.losers[0]) return false;
  for (const name in a.priced) {
    const [lines, others] = [a.priced[name], b.priced[name]];
    for (let i = 0; i < lines.length; i++) {
      if (lines[i].tier?.min !== others[i].tier?.min) return false;
    }
  }
  return true;
}

export const dueUnder = ({ facts, totals }, withholding) =>
  totals.due + totals.withheld - withheldFrom(totals.gross, facts, withholding);

/** `dueUnder` to within a yen, and quicker. */
export function roughlyDue({ facts, totals }, { method, rateBp }) {
  const taxed = totals.gross - allowanceOf(method, facts);
  return totals.due + totals.withheld - (taxed > 0 ? (taxed * rateBp) / 10_000 : 0);
}

/**
 * Prices the steps 0 to `last` of a series with `priceAt`, but for stretches where none can leave
 * `actualPaid` under any of `methods`. Gives `[step, work]` for those priced, in order.
 */
export function narrow(last, priceAt, { actualPaid, methods }) {
  const first = priceAt(0);
  // Each percentage rounds down on its own, so what is due can step back by a yen for each.
  const slack = 2 + first.rules.deductions.length + first.rules.adjustments.length;
  const brackets = (a, b) =>
    methods.some((method) => {
      const [from, to] = [roughlyDue(a, method) - actualPaid, roughlyDue(b, method) - actualPaid];
      if ((from > slack && to > slack) || (from < -slack && to < -slack)) return false;
      const isLevel = from === to && a.totals.gross === b.totals.gross;
      return !isLevel || dueUnder(a, method) === actualPaid;
    });

  const found = [[0, first]];
  function search(low, lowWork, high, highWork) {
    if (high - low > 1 && (brackets(lowWork, highWork) || !inSameBands(lowWork, highWork))) {
      const middle = Math.floor((low + high) / 2);
      const work = priceAt(middle);
      search(low, lowWork, middle, work);
      search(middle, work, high, highWork);
    } else {
      found.push([high, highWork]);
    }
  }
  if (last > 0) search(0, first, last, priceAt(last));
  return found;
}
