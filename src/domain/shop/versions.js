import { addDays, periodContaining } from "../calendar/index.js";
import { Refusal } from "../errors.js";

// A shop's terms are versions `{ startsOn, paySystem, cycle, terms }`, oldest first. A version
// always starts a period, so the periods under any list of versions cover each date exactly once.

export const sameValue = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/** What a version says, without its place in time or in the database. */
export const contentOf = ({ name, address, paySystem, cycle, payDays, terms }) => ({
  name,
  address,
  paySystem,
  cycle,
  payDays,
  terms,
});

const indexAt = (versions, date) =>
  Math.max(
    0,
    versions.findLastIndex((version) => version.startsOn <= date),
  );

export const versionAt = (versions, date) => versions[indexAt(versions, date)];

const nextStartAfter = (versions, date) => versions[indexAt(versions, date) + 1]?.startsOn;

/** The last day of the version in force on `date`, or null if it is the latest. */
export function versionEndAt(versions, date) {
  const nextStart = nextStartAfter(versions, date);
  return nextStart ? addDays(nextStart, -1) : null;
}

export function periodAt(versions, date) {
  const { startsOn, cycle } = versionAt(versions, date);
  const { start, end } = periodContaining(date, cycle);
  const lastDay = versionEndAt(versions, date);
  return {
    start: start < startsOn && startsOn <= date ? startsOn : start,
    end: lastDay !== null && lastDay < end ? lastDay : end,
  };
}

/** A period belongs to the year in which it closes, as her payslips do. */
export function periodsClosingIn(versions, year) {
  const periods = [];
  let period = periodAt(versions, `${year}-01-01`);
  while (period.end <= `${year}-12-31`) {
    periods.push(period);
    period = periodAt(versions, addDays(period.end, 1));
  }
  return periods;
}

/** The same terms on every date, with a version that starts on `date`. */
function splitAt(versions, date) {
  const index = indexAt(versions, date);
  if (versions[index].startsOn >= date) return versions;
  const added = { startsOn: date, ...contentOf(versions[index]) };
  return [...versions.slice(0, index + 1), added, ...versions.slice(index + 1)];
}

const changeBetween = (versions, from, until, change) =>
  splitAt(versions, from).map((version) =>
    version.startsOn >= from && (!until || version.startsOn < until)
      ? { ...version, ...change }
      : version,
  );

/**
 * A new closing day also replaces the old one in later versions, such as a raise already entered.
 * It waits for the day after the last recorded payslip, so that payslip keeps its dates.
 */
function changeCycle(versions, from, cycle, payslips) {
  const old = versionAt(versions, from).cycle;
  if (sameValue(old, cycle)) return { versions, cycleFrom: null };

  const until = versions.find((v) => v.startsOn > from && !sameValue(v.cycle, old))?.startsOn;
  const cycleFrom = payslips
    .filter((payslip) => !until || payslip.periodStart < until)
    .map((payslip) => addDays(payslip.periodEnd, 1))
    .reduce((latest, date) => (date > latest ? date : latest), from);
  if (until && cycleFrom >= until) throw new Refusal("payslipsFixPeriods");
  return { versions: changeBetween(versions, cycleFrom, until, { cycle }), cycleFrom };
}

/** The versions after new terms come into force on `from`, which must start a period. */
export function changeTerms(versions, from, { cycle, ...change }, payslips) {
  const current = versionAt(versions, from);
  const same = Object.keys(change).every((key) => sameValue(current[key], change[key]));
  const until = nextStartAfter(versions, from);
  const changed = same ? versions : changeBetween(versions, from, until, change);
  return changeCycle(changed, from, cycle, payslips);
}

/**
 * Corrects a setting in the version that `period` falls under, stopping short of any other period
 * that she has checked against a payslip: that one may be right as it is.
 */
export function correctAround(versions, period, correct, payslips) {
  const { startsOn, terms } = versionAt(versions, period.start);
  const before = payslips.findLast((payslip) => payslip.periodEnd < period.start);
  const after = payslips.find((payslip) => payslip.periodStart > period.end);
  const nextStart = nextStartAfter(versions, period.start);

  const from = before && before.periodEnd >= startsOn ? addDays(before.periodEnd, 1) : startsOn;
  const stopsEarly = after && (!nextStart || after.periodStart < nextStart);
  const until = stopsEarly ? after.periodStart : nextStart;
  const bounded = until ? splitAt(versions, until) : versions;
  return changeBetween(bounded, from, until, { terms: correct(terms) });
}

export const keepsDates = (versions, { periodStart, periodEnd }) =>
  sameValue(periodAt(versions, periodStart), { start: periodStart, end: periodEnd });

export const perUseItems = (terms) => terms.deductions.filter((item) => item.kind === "perUse");
