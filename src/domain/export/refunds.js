import { sumOf } from "../lists.js";

/**
 * Which of a payslip's `overcharges`, each `{ yen }`, a later payment of `madeUp` gave back, when
 * the payslip was `gap` short in all. What is given back is no income. Unless the payment equals one
 * of them, it goes to missing pay first.
 */
export function refundsAmong(overcharges, madeUp, gap) {
  const missingPay = Math.max(0, gap - sumOf(overcharges, ({ yen }) => yen));
  const equal = madeUp !== missingPay && overcharges.find(({ yen }) => yen === madeUp);
  if (equal) return [equal];

  let left = madeUp - missingPay;
  return overcharges.map((overcharge) => {
    const yen = Math.max(0, Math.min(left, overcharge.yen));
    left -= yen;
    return { ...overcharge, yen };
  });
}
