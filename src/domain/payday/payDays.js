import dayjs from "dayjs";
import { addDays, daysBetween, periodContaining } from "../calendar/index.js";
import { periodAt, versionAt } from "../shop/versions.js";

const DAYS_TO_EXPECT_PAY = 15;

const CLOSING_DAYS = {
  monthly: ({ anchor }) => [anchor],
  twiceMonthly: () => [15, 31],
  closingDays: ({ days }) => days,
};

/** Each can have its own pay day. A weekly or daily cycle has one, which is no day of a month. */
export const closingDaysOf = (cycle) => CLOSING_DAYS[cycle.type]?.(cycle) ?? [null];

const dayInMonthOf = (date, monthsLater, anchor) =>
  periodContaining(dayjs(date).date(1).add(monthsLater, "month").format("YYYY-MM-DD"), {
    type: "monthly",
    anchor,
  }).end;

const PAY_DAYS = {
  date: (closing, { monthsLater, day }) => dayInMonthOf(closing, monthsLater, day),
  weekday: (closing, { weekday }) =>
    periodContaining(addDays(closing, 1), { type: "weekly", anchor: weekday }).end,
};

/** The date on which a period is paid, or null if she has set none for its closing day. */
export function payDayOf(versions, period) {
  const { cycle, payDays } = versionAt(versions, period.start);
  if (payDays.length === 0) return null;
  // A period that a change of cycle cut short is paid when the whole of it would have been.
  const closing = periodContaining(period.start, cycle).end;
  const rule = payDays.find(
    ({ closingDay }) =>
      closingDaysOf(cycle).includes(closingDay) &&
      (closingDay === null || dayInMonthOf(closing, 0, closingDay) === closing),
  );
  if (!rule) return null;
  return rule.kind === "sameNight" ? period.end : PAY_DAYS[rule.kind](closing, rule);
}

/** Daily pay is handed over that night, unless she has set another day. */
const isPaidOnNight = ({ period, payDay }, date) =>
  date === period.end && (payDay ?? period.start) === date;

export function isPaidThatNight(versions, date) {
  const period = periodAt(versions, date);
  return isPaidOnNight({ period, payDay: payDayOf(versions, period) }, date);
}

/** Whether its pay can still grow, with none of it yet to be handed over. */
export const isRunning = (entry, today) =>
  today <= entry.period.end && !isPaidOnNight(entry, today);

export const hasPayDayCome = ({ period, payDay }, today) =>
  payDay === null ? period.end < today : payDay <= today;

/** Whether she would have its pay in her hand about now, if she hasn't entered it yet. */
export const isPayExpected = (entry, today) =>
  hasPayDayCome(entry, today) &&
  (entry.payDay !== null || daysBetween(entry.period.end, today) <= DAYS_TO_EXPECT_PAY);

/** The date offered for a first payment. Long afterwards, with no pay day, there is no telling. */
export function likelyPaidOn(entry, today) {
  const { period, payDay } = entry;
  if (isPaidOnNight(entry, period.end) && period.end < today) return period.end;
  if (!hasPayDayCome(entry, today)) return today;
  return payDay ?? (isPayExpected(entry, today) ? today : null);
}
