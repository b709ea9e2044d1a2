import dayjs from "dayjs";
import { EARLIEST_DATE } from "../constants/limits";
import { formatNumber } from "../domain/input/numerals";
import { i18n, t } from "../locales";

export { formatNumber };

export const formatYen = (yen) => `${yen < 0 ? "−" : ""}¥${formatNumber(Math.abs(yen))}`;

export const withSign = (value, format) => `${value < 0 ? "−" : "+"}${format(Math.abs(value))}`;

export const formatPercent = (rateBp) => `${rateBp / 100}%`;

export function formatDuration(total) {
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  const unit = minutes === 0 ? "hours" : hours === 0 ? "minutes" : "hoursMinutes";
  return t(`units.${unit}`, { hours, minutes });
}

/** `pattern` names one of the locale's `formats`. */
export const formatDate = (date, pattern = "day") =>
  dayjs(date)
    .locale(i18n.language)
    .format(t(`formats.${pattern}`));

export const formatBirthday = (monthDay) => formatDate(`2000-${monthDay}`, "monthDay");

export const formatPeriod = ({ start, end }) =>
  start === end
    ? formatDate(start, "fullDay")
    : t("formats.range", {
        from: formatDate(start, "rangeStart"),
        to: formatDate(end, "rangeEnd"),
      });

/** The dates of a version of the terms. The first has no start, and the latest no end. */
export function formatSpan(from, until) {
  const shape = from === EARLIEST_DATE ? (until ? "until" : "always") : until ? "range" : "from";
  const dates = { from: formatDate(from, "fullDate"), to: until && formatDate(until, "fullDate") };
  return t(`formats.${shape}`, dates);
}

/** A moment's own wall clock, whatever time zone the phone is in now. */
export const formatTime = (moment) => moment.slice(11, 16);

export function formatShiftTimes({ businessDate, start, end }) {
  const time = (moment) =>
    moment.startsWith(businessDate)
      ? formatTime(moment)
      : t("formats.nextDay", { time: formatTime(moment) });
  return t("formats.range", { from: time(start), to: end ? time(end) : t("shift.stillIn") });
}

export const joinList = (names) => names.join(t("formats.listSeparator"));

export const joinParts = (parts) => parts.filter(Boolean).join(t("formats.separator"));

/** When something was saved, in the phone's own time zone. */
export const formatSavedAt = (moment) => formatDate(moment, "dateTime");
