export const hasSlide = ({ time }) => time.tiers.length > 0 || time.step !== null;
export const hasShare = ({ share }) => share.tiers.length > 0;
export const shareSystemOf = ({ share }) => (share.threshold > 0 ? "overThreshold" : "split");

/** Which of the four pay systems the terms come to. */
export function paySystemOf(terms) {
  if (hasSlide(terms)) return "slide";
  return hasShare(terms) ? shareSystemOf(terms) : "fixed";
}

/** Whether a slide's first tier starts above nothing, so that the base rate can be paid. */
export const leavesBaseRate = (tiers) => !tiers.some(({ min }) => min === 0);

/** Whether a blank base rate would be a slip, as it isn't for a share of sales alone. */
export const needsBaseRate = (terms) =>
  paySystemOf(terms) !== "split" && leavesBaseRate(terms.time.tiers);

/** The measures that some rule goes by. */
export function measuresIn(terms) {
  const { time, share, backs, adjustments } = terms;
  return new Set([
    ...(hasSlide(terms) ? [time.slideBy] : []),
    ...(share.tiers.some(({ min }) => min > 0) ? [share.tierBy] : []),
    ...backs.filter((back) => back.tiers.length > 0).map((back) => back.tierBy),
    ...adjustments.map((adjustment) => adjustment.by),
  ]);
}

/** Whether another rule's figures are by the hour, the day or the period, as the rate is. */
export const hasFiguresInRateUnit = (terms) =>
  hasSlide(terms) ||
  [terms.time.guaranteedRate, terms.time.standbyRate, terms.time.early].some(
    (set) => set !== null,
  ) ||
  terms.fines.some((fine) => fine.rateBp > 0);
