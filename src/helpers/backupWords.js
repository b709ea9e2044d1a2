import { t } from "../locales";
import { formatDate, formatNumber } from "./format";

const ALWAYS_SHOWN = ["shifts", "visits", "customers"];

/** Null for a backup whose counts aren't known. */
export const formatHoldings = (counts) =>
  counts &&
  t("restore.holds", { shifts: formatNumber(counts.shifts), visits: formatNumber(counts.visits) });

function formatPart(part, value) {
  if (part !== "lastNight") return formatNumber(value);
  return value ? formatDate(value, "shortDate") : "—";
}

/** A row for each kind of record that the backup or the phone has. */
export const comparisonRows = ({ summary, phone, shortfalls }) =>
  Object.keys(summary)
    .filter((part) => ALWAYS_SHOWN.includes(part) || summary[part] || phone?.[part])
    .map((part) => ({
      title: t(`restore.counts.${part}`),
      inBackup: formatPart(part, summary[part]),
      onPhone: phone && formatPart(part, phone[part]),
      isLess: shortfalls.includes(part),
    }));
