import { sumOf } from "../lists.js";

/**
 * A payslip's amount may have come in parts, been made up later, or held an earlier period's pay.
 * This splits all that counts as paid for its period into what was `handed` over for a payslip of
 * `amount` (the reading nearest to it), what was `madeUp` after that, and what of it was `forEarlier`
 * periods, so that `handed + madeUp - forEarlier` is the whole.
 */
export function splitAround(amount, { received, paid, repaidBy }, payments) {
  const own = payments.length > 1 ? payments : [{ yen: received }];
  const parts = [...own, ...repaidBy].map(({ yen }) => yen);
  const [whole, passedOn] = [sumOf(parts, (yen) => yen), received - paid];
  let soFar = 0;
  const readings = parts.flatMap((yen) => {
    soFar += yen;
    return [
      { handed: soFar - passedOn, madeUp: whole - soFar, forEarlier: 0 },
      { handed: soFar, madeUp: whole - soFar, forEarlier: passedOn },
    ];
  });
  const gapOf = ({ handed }) => Math.abs(handed - amount);
  return readings.reduce((nearest, each) => (gapOf(each) < gapOf(nearest) ? each : nearest));
}
