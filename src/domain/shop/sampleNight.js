import { addMinutes } from "../calendar/index.js";
import { buildStatement } from "../pay/index.js";
import { needsBaseRate } from "./paySystem.js";

export const SAMPLE_NIGHT = { hours: 5, drinks: 2, sales: 30_000 };

const USUAL_START = 20 * 60;

/** What is settled for a whole period would swamp one night. */
function nightlyPart(terms) {
  const { time, deductions } = terms;
  return {
    ...terms,
    time: time.paidBy === "period" ? { baseRate: 0 } : time,
    deductions: deductions.filter(({ kind }) => kind !== "perPeriod"),
    adjustments: [],
  };
}

/**
 * What one night on `date` would pay, or null while the rate is still to come. It `isPartial` if
 * the terms have rules for a whole period, which it leaves out.
 */
export function sampleNightOf(terms, date) {
  if (terms.time.baseRate === null && needsBaseRate(terms)) return null;
  const { hours, drinks, sales } = SAMPLE_NIGHT;
  const opening = Math.ceil((terms.time.paidFrom ?? USUAL_START) / 60) * 60;
  const start = addMinutes(`${date}T00:00+09:00`, opening);
  const visits = [{ id: "sample", designation: "main", drinks, sales }];
  const shift = {
    id: "sample",
    businessDate: date,
    start,
    end: addMinutes(start, hours * 60),
    visits,
  };
  const nightly = nightlyPart(terms);
  const { gross, net } = buildStatement({
    period: { start: date, end: date },
    terms: nightly,
    shifts: [shift],
  });
  const isPartial =
    terms.time !== nightly.time ||
    terms.adjustments.length > 0 ||
    terms.deductions.length > nightly.deductions.length;
  return { gross, net, isPartial };
}
