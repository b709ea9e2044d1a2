import { t } from "../locales";
import { formatDate, formatShiftTimes, formatTime, formatYen, joinList, joinParts } from "./format";
import { priceFormula, timeQuantity } from "./lineWords";
import { customerNameOf, entryName, shiftNotes, visitSummary } from "./recordWords";

// One record behind a line, in words: what it is, and the figures that gave it its share.

const DESCRIBE = {
  shift: ({ date }, shift) => ({
    title: formatDate(date),
    about: joinParts([formatShiftTimes(shift), shiftNotes(shift)]),
  }),
  totals: ({ date }) => ({ title: t("statement.records.totals"), about: formatDate(date) }),
  visit: ({ date }, visit, { backs, veil }) => ({
    title: visit.customerName === null ? customerNameOf(visit) : veil(customerNameOf(visit)),
    about: joinParts([`${formatDate(date)} ${formatTime(visit.at)}`, visitSummary(visit, backs)]),
  }),
  entry: ({ date }, entry, { title }) => ({
    title: title ?? entryName(entry),
    about: formatDate(date),
  }),
  day: ({ date }) => ({ title: formatDate(date) }),
};

function figuresOf(line, { quantity, count, base, price }) {
  if (line.prices) return priceFormula({ ...line.prices[price], count, base });
  if (typeof quantity === "number")
    return `${timeQuantity(line.unit, quantity)} × ${formatYen(line.rate)}`;
  if (base === undefined || !(line.rateBp > 0)) return null;
  const of = line.kind === "share" ? "sales" : (line.of ?? "gross");
  return t(`statement.lines.of.${of}`, { formula: formatYen(base) });
}

/** A percentage is taken after an item's cost, which the visit's summary doesn't show. */
function costWords({ backId }, { type }, source) {
  const items = { visit: source.items, totals: source.totals?.items }[type] ?? [];
  const costs = items.filter(
    (item) => item.backId === backId && item.cost > 0 && (item.yen ?? null) === null,
  );
  return (
    costs.length > 0 &&
    t("statement.records.cost", { list: joinList(costs.map(({ cost }) => formatYen(cost))) })
  );
}

/** `source` is the shift, visit or entry itself. The slide's records come with no `line`. */
export function shareWords(record, source, { line, title, backs, veil }) {
  const context = { backs, veil, title: line?.entryId ? title : null };
  const described = DESCRIBE[record.type](record, source, context);
  return {
    title: described.title,
    details: [
      described.about,
      line && costWords(line, record, source),
      line && figuresOf(line, record),
    ],
  };
}
