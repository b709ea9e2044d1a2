import { addDays } from "../calendar/index.js";
import { mergeVersions } from "./merge.js";
import {
  contentOf,
  keepsDates,
  periodAt,
  periodsTouching,
  sameValue,
  versionAt,
} from "./versions.js";

// A change of terms is planned before it is saved. A plan is `{ question }` while there is something
// that only she can decide, and otherwise `{ versions, moves }`. Her `answers` are keyed by each
// question's `key`.

const startingBefore = (versions, date) => versions.filter((version) => version.startsOn < date);

/** The same terms on every date, with a version that starts on `date`. */
function splitAt(versions, date) {
  const current = versionAt(versions, date);
  if (current.startsOn >= date) return versions;
  const later = versions.filter((version) => version.startsOn > date);
  return [...startingBefore(versions, date), { startsOn: date, ...contentOf(current) }, ...later];
}

/**
 * What `edited` changes of `base`, from `from` up to and in the version that she `opened`, and in
 * later ones that hadn't changed it.
 */
function withEdit(versions, { from, opened }, base, edited) {
  if (sameValue(base, edited)) return versions;
  let previous = null;
  return splitAt(versions, from).map((version) => {
    if (version.startsOn < from) return version;
    const was = contentOf(version);
    const now =
      previous && version.startsOn > opened
        ? mergeVersions(previous.was, was, previous.now)
        : mergeVersions(base, edited, was);
    previous = { was, now };
    return { ...version, ...now };
  });
}

/** The period that a version on `date` would cut in two, if any. */
function periodCutAt(versions, date) {
  const before = startingBefore(versions, date);
  const period = before.length > 0 && periodAt(before, date);
  return period && period.start < date ? period : null;
}

/** Moves each version that no longer starts a period to where she says, and drops idle ones. */
function settleStarts(old, changed, answers) {
  let settled = [];
  for (const version of changed) {
    // The version before may have moved on past this one.
    let startsOn = [version.startsOn, settled.at(-1)?.startsOn].filter(Boolean).sort().at(-1);
    const cut = periodCutAt(settled, startsOn);
    const isIdle = (date) => {
      const previous = startingBefore(settled, date).at(-1);
      return previous && sameValue(contentOf(previous), contentOf(version));
    };
    // Version 0.1.1 could save such a cut, and her payslips may stand on its two halves.
    const isOldCut = cut && sameValue(cut, periodCutAt(old, startsOn)) && version.id;

    if (cut && !isOldCut && !isIdle(startsOn)) {
      const key = `start:${version.startsOn}`;
      const options = [cut.start, addDays(cut.end, 1)];
      if (!options.includes(answers[key])) {
        const [previous, period] = [settled.at(-1), cut];
        return { question: { kind: "start", key, previous, version, period, options } };
      }
      startsOn = answers[key];
    }
    const stays = isOldCut || !isIdle(startsOn);
    settled = [...startingBefore(settled, startsOn), ...(stays ? [{ ...version, startsOn }] : [])];
  }
  return { versions: settled };
}

const payslipKey = (payslip) => `payslip:${payslip.periodStart}`;

/**
 * Asks, latest first, about each payslip whose period is no more. She answers "clear", a date in
 * the period that it moves to, or "keep" where `canKeep` allows it.
 */
function placePayslips(versions, payslips, answers, canKeep) {
  const moves = [];
  for (const payslip of payslips.filter((each) => !keepsDates(versions, each)).reverse()) {
    const key = payslipKey(payslip);
    const period = { start: payslip.periodStart, end: payslip.periodEnd };
    const options = periodsTouching(versions, period);
    const to = options.find(({ end }) => end === answers[key]) ?? null;
    if (!to && answers[key] !== "clear") {
      const keptUntil = canKeep(payslip) ? period.end : null;
      const taken = moves.map((move) => move.to?.end);
      return { question: { kind: "payslip", key, payslip, period, options, taken, keptUntil } };
    }
    moves.push({ from: period, to });
  }
  return { versions, moves };
}

function settle(old, changed, payslips, answers, canKeep = () => false) {
  const { question, versions } = settleStarts(old, changed, answers);
  return question ? { question } : placePayslips(versions, payslips, answers, canKeep);
}

/**
 * The versions in a row, around `date`, that share one cycle: `{ start, until }`. Under another name
 * it may be another shop, which only happens to close on the same day.
 */
export function cycleRunAt(versions, date) {
  const { cycle, name } = versionAt(versions, date);
  const differs = (version) => !sameValue(version.cycle, cycle) || version.name !== name;
  const lastOther = versions.findLastIndex((it) => it.startsOn <= date && differs(it));
  const next = versions.find((it) => it.startsOn > date && differs(it));
  return { start: versions[lastOther + 1].startsOn, until: next?.startsOn };
}

/**
 * She opened the version `base` and made it `edited`, from the period that starts on `from`.
 * A closing day that `isCorrection` was wrong from the day it was entered, whatever raises followed.
 */
export function planEdit(versions, edit, payslips, answers = {}) {
  const { base, edited, from, opened = from, isCorrection } = edit;
  if (sameValue(base.cycle, edited.cycle)) {
    return settle(versions, withEdit(versions, { from, opened }, base, edited), payslips, answers);
  }
  const run = cycleRunAt(versions, from);
  const earliest = isCorrection ? run.start : from;
  const dayAfter = (payslip) => addDays(payslip.periodEnd, 1);
  const canKeep = (payslip) =>
    payslip.periodStart >= earliest && (!run.until || dayAfter(payslip) < run.until);
  const kept = payslips.findLast((it) => answers[payslipKey(it)] === "keep" && canKeep(it));

  const oldCycle = { ...edited, cycle: base.cycle, payDays: base.payDays };
  const withTerms = withEdit(versions, { from, opened }, base, oldCycle);
  const reached = isCorrection && run.until ? startingBefore(withTerms, run.until) : withTerms;
  const changed = withEdit(
    reached,
    { from: kept ? dayAfter(kept) : earliest, opened },
    oldCycle,
    edited,
  );
  return settle(
    versions,
    [...changed, ...withTerms.slice(reached.length)],
    payslips,
    answers,
    canKeep,
  );
}

/** Undoes what the version that starts on `startsOn` changed, there and wherever that had carried. */
export function planRemoval(versions, startsOn, payslips, answers = {}) {
  const [own, before] = [0, -1].map((days) =>
    contentOf(versionAt(versions, addDays(startsOn, days))),
  );
  const undone = withEdit(versions, { from: startsOn, opened: startsOn }, own, before);
  const rest = undone.filter((version) => version.startsOn !== startsOn);
  return settle(versions, rest, payslips, answers);
}
