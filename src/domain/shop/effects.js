import { LATEST_DATE } from "../../constants/limits.js";
import { addDays } from "../calendar/index.js";
import { mergeVersions } from "./merge.js";
import { contentOf, periodAt, sameValue, versionAt } from "./versions.js";

// What a planned change of terms would touch, so that she can be told first.

/** Each run of dates on which `old` and `changed` differ, with what each says there. */
export function changedSpans(old, changed) {
  const starts = [...new Set([...old, ...changed].map((version) => version.startsOn))].sort();
  return starts
    .map((start, index) => ({
      start,
      end: starts[index + 1] ? addDays(starts[index + 1], -1) : LATEST_DATE,
      before: contentOf(versionAt(old, start)),
      after: contentOf(versionAt(changed, start)),
    }))
    .filter(({ before, after }) => !sameValue(before, after));
}

/** The `entries` whose period has other terms, or another last period for its slide. */
export function repricedAmong(entries, old, changed, spans) {
  // Terms are compared once for each of `changedSpans`, since daily pay has thousands of periods.
  const otherTerms = spans.filter(({ before, after }) => !sameValue(before.terms, after.terms));
  return entries.filter(({ period: { start } }) => {
    const [was, now] = [old, changed].map((versions) => versionAt(versions, start).terms);
    if (otherTerms.some(({ before, after }) => before.terms === was && after.terms === now))
      return true;
    const lastPeriodIn = (versions) => periodAt(versions, addDays(start, -1));
    const looksBack = now.time.slideFrom === "lastPeriod";
    return looksBack && !sameValue(lastPeriodIn(old), lastPeriodIn(changed));
  });
}

/** The first version after `from` that keeps its own figure where she has typed another. */
export function outrankingVersion(versions, { base, edited, from }) {
  return versions
    .filter(({ startsOn }) => startsOn > from)
    .map((version) => ({
      startsOn: version.startsOn,
      wanted: mergeVersions(base, edited, contentOf(version)),
      kept: contentOf(version),
    }))
    .find(({ wanted, kept }) => !sameValue(wanted, kept));
}

/** The versions that an edit is laid over, though she didn't open them. */
export function unseenVersions(versions, { from, opened = from }) {
  const [first, seen] = [from, opened].map((date) => versionAt(versions, date));
  const isReached = (version) =>
    version === first || (version.startsOn > from && version.startsOn < opened);
  return versions.filter((version) => version !== seen && isReached(version));
}

/** Such a version as it would be if its own changes held, and as it will be. */
export const replacedIn = (version, { base, edited }) => ({
  startsOn: version.startsOn,
  wanted: mergeVersions(base, contentOf(version), edited),
  kept: mergeVersions(base, edited, contentOf(version)),
});
