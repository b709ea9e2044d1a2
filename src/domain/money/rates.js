/** ⌊amount × numerator ÷ denominator⌋, split so that no product leaves the exact integers. */
export function scaleDown(amount, numerator, denominator) {
  const whole = Math.floor(amount / denominator);
  return whole * numerator + Math.floor(((amount - whole * denominator) * numerator) / denominator);
}

export const applyRate = (yen, rateBp) => scaleDown(yen, rateBp, 10_000);
