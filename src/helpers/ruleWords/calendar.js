import { t } from "../../locales";
import { joinList } from "../format";
import { payDaysSummary } from "../paydayWords";
import { says, timeOf, title } from "./phrases";

export const name = (shop) => [title("name"), shop.name || says("blank"), shop.address];

function closingText({ type, anchor, days }) {
  if (type === "daily") return says("closesDaily");
  if (type === "weekly") return says("closesWeekly", { day: t(`formats.weekdays.${anchor}`) });
  const closings = { monthly: [anchor], twiceMonthly: [15, 31] }[type] ?? days;
  return says("closes", {
    days: joinList(closings.map((day) => says(day === 31 ? "lastDay" : "day", { day }))),
  });
}

export const period = ({ cycle }) => [
  title("period"),
  cycle.type !== "closingDays" && t(`shop.periods.${cycle.type}`),
  closingText(cycle),
];

export const payDay = ({ payDays }) => [t("payDay.title"), payDaysSummary(payDays)];

export const cutoff = (shop) => [
  title("cutoff"),
  says("cutoff", { time: timeOf(shop.cutoffMinutes) }),
];
