import { LATEST_DATE } from "../constants/limits";
import { groupBy } from "../domain/lists";
import { t } from "../locales";
import { formatDate, formatPeriod, formatSpan, formatYen, joinList, joinParts } from "./format";
import { backName } from "./recordWords";
import { ruleSheet } from "./ruleSheet";

export const spanText = ({ start, end }) => formatSpan(start, end === LATEST_DATE ? null : end);

const rowsOf = (version) => new Map(ruleSheet(version).map((row) => [row.key, row]));

/** What a rule's row says that the `other` doesn't, where they match line for line. */
function textNotIn(row, other) {
  const [own, others] = [row, other].map((each) => each?.text.split("\n") ?? []);
  const differing = own.filter((line) => !others.includes(line));
  return joinParts(differing.length > 0 && own.length === others.length ? differing : own);
}

/** A line for each rule that differs between two versions of the terms. */
export function changesBetween(earlier, later) {
  const [before, after] = [rowsOf(earlier), rowsOf(later)];
  return [...new Set([...after.keys(), ...before.keys()])].flatMap((key) => {
    const [was, now] = [before.get(key), after.get(key)];
    if (was?.text === now?.text && was?.title === now?.title) return [];
    const shape = !was ? "added" : !now ? "removed" : was.text === now.text ? "renamed" : "changed";
    const { title } = now ?? was;
    return t(`versions.changes.${shape}`, {
      title,
      old: was?.title,
      was: textNotIn(was, now),
      now: textNotIn(now, was),
    });
  });
}

const bulleted = (heading, lines) => [heading, ...lines.map((line) => `• ${line}`)].join("\n");

/** What the `next` version will change of this one. */
export const waitingText = (version, next) =>
  bulleted(
    t("versions.waiting", { date: formatDate(next.startsOn, "fullDate") }),
    changesBetween(version, next),
  );

function repricedText({ repriced, earlierChecked }) {
  const lines = repriced.map(
    ({ period, before, after }) =>
      `${formatPeriod(period)}: ${formatYen(before)} → ${formatYen(after)}`,
  );
  return [
    lines.length > 0 && bulleted(t("versions.review.repriced"), lines),
    earlierChecked > 0 && t("versions.review.earlierChecked", { count: earlierChecked }),
  ];
}

const unpricedText = ({ unpriced }) =>
  [...groupBy(unpriced, (item) => item.loss)].map(([loss, items]) =>
    t(`versions.losses.${loss}`, { items: joinList(items.map(backName)) }),
  );

/** Where her edit and another change meet, and only one can hold. */
function clashText(key, clash) {
  const lines = clash ? changesBetween(clash.wanted, clash.kept) : [];
  if (lines.length === 0) return null;
  const date = formatDate(clash.startsOn, "fullDate");
  return bulleted(t(`versions.review.${key}`, { date }), lines);
}

/** What she should know before a change of terms is saved, or "" if there is nothing. */
export const effectsText = (review) =>
  [
    ...repricedText(review),
    ...unpricedText(review),
    clashText("replaced", review.replaced),
    clashText("outranked", review.outranked),
    review.movesCutoff && t("versions.review.cutoff"),
  ]
    .filter(Boolean)
    .join("\n\n");
