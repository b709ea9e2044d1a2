import { mergeValue, putsBackUnit } from "./mergeValues.js";

/** The backs that other rules are measured or waived by. */
const backsNamedIn = ({ time, share, backs, adjustments }) => [
  ...(time.early?.waivedBy ?? []),
  ...[
    time.slideBy,
    share.tierBy,
    ...backs.map((it) => it.tierBy),
    ...adjustments.map((it) => it.by),
  ]
    .filter((measure) => measure?.startsWith("count:"))
    .map((measure) => measure.slice("count:".length)),
];

/** One side may have removed a back that a new rule of the other counts. Then the back stays. */
function withNamedBacks(terms, known) {
  const missing = known.find(
    ({ id }) => backsNamedIn(terms).includes(id) && !terms.backs.some((back) => back.id === id),
  );
  return missing ? withNamedBacks({ ...terms, backs: [...terms.backs, missing] }, known) : terms;
}

/** A fine's percentage is of the rate, so it is merged among the figures in the rate's unit. */
function withFineRatesInTime(version) {
  const { time, fines } = version.terms;
  const rated = fines.filter(({ rateBp }) => rateBp > 0).map(({ id, rateBp }) => [id, rateBp]);
  const terms = { ...version.terms, time: { ...time, fineRates: Object.fromEntries(rated) } };
  return { ...version, terms };
}

function withFineRatesBack(terms) {
  const { fineRates, ...time } = terms.time;
  const fines = terms.fines
    .map((fine) => ({ ...fine, rateBp: fineRates[fine.id] ?? 0 }))
    .filter(({ yen, rateBp }) => yen + rateBp > 0);
  return { ...terms, time, fines };
}

/** `mergeValue` for whole versions, whose rules refer to one another. */
export function mergeVersions(base, winner, other) {
  const merged = mergeValue(...[base, winner, other].map(withFineRatesInTime));
  const known = [...winner.terms.backs, ...other.terms.backs];
  return { ...merged, terms: withNamedBacks(withFineRatesBack(merged.terms), known) };
}

/** Whether `winner` has new figures in a unit that `other` has left, so that both can't hold. */
export const clashesInUnit = (base, winner, other) =>
  putsBackUnit(base, winner, other, mergeVersions(base, winner, other));
