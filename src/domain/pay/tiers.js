/** The tier with the highest minimum that is at most `value`, in whatever order they come. */
export function tierReached(tiers, value) {
  let reached = null;
  for (let i = 0; i < tiers.length; i++) {
    if (tiers[i].min <= value && (reached === null || tiers[i].min > reached.min)) {
      reached = tiers[i];
    }
  }
  return reached;
}

export const topTier = (tiers) => tierReached(tiers, Infinity);

// Points come in hundredths and hours in sixtieths, so every measure is whole in 300ths.
const GRAIN = 300;
const grainsOf = (value) => Math.round(value * GRAIN);

/** `a − b` for two values of a measure, free of binary fractions. */
export const gapBetween = (a, b) => (grainsOf(a) - grainsOf(b)) / GRAIN;

export const wholeStepsIn = (distance, every) =>
  every > 0 && distance > 0 ? Math.floor(grainsOf(distance) / grainsOf(every)) : 0;
