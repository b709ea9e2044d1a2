import { MAX_DOCUMENT_YEARS } from "../../constants/limits.js";
import { daysBetween } from "../calendar/index.js";
import { Refusal } from "../errors.js";
import { groupBy, sumOf } from "../lists.js";
import { paidInAll, spanOf, totalExpected, totalOwed } from "../payday/account.js";
import { periodAt, versionAt } from "../shop/versions.js";
import { reportOf } from "./report.js";

/** From the start of the period of one date to the end of another's. */
export function documentRangeOf(versions, from, to) {
  const range = { start: periodAt(versions, from).start, end: periodAt(versions, to).end };
  if (daysBetween(from, to) > MAX_DOCUMENT_YEARS * 366) {
    throw new Refusal("documentTooLong", { limit: MAX_DOCUMENT_YEARS });
  }
  return range;
}

export const totalsOf = (accounts) => ({
  expected: totalExpected(accounts),
  paid: sumOf(accounts, (account) => paidInAll(account) ?? 0),
  owed: totalOwed(accounts),
  withoutAmount: accounts.filter((account) => account.paid === null).length,
});

export function nightTotalsOf(nights) {
  const shifts = nights.flatMap((night) => night.shifts);
  const keys = ["breakMinutes", "workedMinutes", "lateNightMinutes", "sales"];
  return Object.fromEntries(keys.map((key) => [key, sumOf(shifts, (shift) => shift[key])]));
}

/** The reports of some periods' `views`, with the terms that each run of them was under. */
export function documentOf(shop, views, ticked) {
  const versionOf = ({ period }) => versionAt(shop.versions, period.start);
  return {
    span: spanOf(views),
    terms: [...groupBy(views, versionOf)].map(([version, under]) => ({
      version,
      span: spanOf(under),
    })),
    reports: views.map((view) =>
      reportOf({ ...view, shop: { ...shop, name: versionOf(view).name } }, ticked),
    ),
    totals: totalsOf(views.map((view) => view.account)),
  };
}
