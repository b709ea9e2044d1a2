import { restAfter } from "../../domain/shifts/totals";
import { sameValue } from "../../domain/shop/versions";
import { termsOn } from "./shops";

// A night's totals include its visits, so only she knows whether a visit that comes, changes or
// goes also changes them.

/**
 * What she must be asked when visit `before` becomes `after` (either may be null) in `shift`, as a
 * list of none or one. It is empty when both answers would give the same night.
 */
export function totalsQuestion(kind, shop, shift, before, after) {
  if (!shift?.totals) return [];
  const night = { terms: termsOn(shop, shift.businessDate), date: shift.businessDate };
  const rest = restAfter(shift.totals, before, after, night);
  if (sameValue(rest, restAfter(shift.totals, before, before, night))) return [];
  return [{ kind, shift, rest }];
}
