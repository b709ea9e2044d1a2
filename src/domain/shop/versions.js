import { addDays, periodContaining } from "../calendar/index.js";

// A shop's terms are versions, oldest first, each with the date that it `startsOn`. A version always
// starts a period, so the periods under any list of versions cover each date exactly once.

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

/** The periods that hold any date from `start` to `end`. */
export function periodsTouching(versions, { start, end }) {
  const periods = [periodAt(versions, start)];
  while (periods.at(-1).end < end) periods.push(periodAt(versions, addDays(periods.at(-1).end, 1)));
  return periods;
}

export const keepsDates = (versions, { periodStart, periodEnd }) =>
  sameValue(periodAt(versions, periodStart), { start: periodStart, end: periodEnd });

export const perUseItems = (terms) => terms.deductions.filter((item) => item.kind === "perUse");
