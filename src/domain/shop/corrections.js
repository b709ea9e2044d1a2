const withTime = (terms, time) => ({ ...terms, time: { ...terms.time, ...time } });

/** The causes of a difference that may be her own setting, and how each is put right. */
const CORRECTIONS = {
  withholding: (terms, { method, rateBp }) => ({ ...terms, withholding: { method, rateBp } }),
  rounding: (terms, { roundingMinutes }) => withTime(terms, { roundingMinutes }),
  clockRounding: (terms, { roundingMinutes }) =>
    withTime(terms, { roundingMinutes, roundClock: true }),
};

export const canAdopt = (cause) => cause.kind in CORRECTIONS;

export const termsAdopting = (terms, cause) => CORRECTIONS[cause.kind](terms, cause);
