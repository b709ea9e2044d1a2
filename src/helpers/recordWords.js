import { backOf, priceNamed } from "../domain/shifts/itemRows";
import { t } from "../locales";
import {
  formatBirthday,
  formatDate,
  formatDuration,
  formatPercent,
  formatSavedAt,
  formatYen,
  joinParts,
} from "./format";

/** The standard four backs have no label of their own. */
export const backName = ({ id, backId = id, label }) => label || t(`backs.${backId}`);

export const entryName = ({ kind, label }) =>
  label ? t("entry.named", { kind: t(`entry.kinds.${kind}`), label }) : t(`entry.kinds.${kind}`);

export function customerNameOf({ customerName }) {
  if (customerName === null) return t("visit.noCustomer");
  return customerName || t("customers.deleted");
}

/** What tells a customer from another of the same name. The memo is too private to show here. */
export const customerMarks = ({ reading, birthday, lastVisitOn, createdAt }) =>
  joinParts([
    reading,
    birthday && t("customers.birthdayOn", { date: formatBirthday(birthday) }),
    lastVisitOn
      ? t("customers.seenOn", { date: formatDate(lastVisitOn, "fullDate") })
      : t("customers.addedOn", { date: formatSavedAt(createdAt) }),
  ]);

/** One of a back's prices, with what it pays. */
export function priceWords({ label, yen, rateBp }) {
  const pays = [(yen > 0 || rateBp === 0) && formatYen(yen), rateBp > 0 && formatPercent(rateBp)];
  return t("visit.withDetail", { name: label, detail: pays.filter(Boolean).join(" + ") }).trim();
}

/** An item by its back, and by the price that it names. */
export function itemName(item, backs) {
  const back = backOf(backs, item);
  if (!back) return t("visit.unknownItem");
  const price = priceNamed(back, item.priceId);
  const name = backName(back);
  return price ? t("visit.withDetail", { name, detail: price.label }) : name;
}

export function visitSummary(visit, backs) {
  const itemText = (item) =>
    [
      itemName(item, backs),
      item.quantity > 0 && `×${item.quantity}`,
      item.amount > 0 && formatYen(item.amount),
    ]
      .filter(Boolean)
      .join(" ");
  return joinParts([
    t(`visit.designations.${visit.designation}`),
    visit.douhan && t("backs.douhan"),
    visit.drinks > 0 && t("units.drinks", { count: visit.drinks }),
    ...visit.items.map(itemText),
  ]);
}

export const shiftNotes = ({ breakMinutes, standbyMinutes, rate }) =>
  joinParts([
    breakMinutes > 0 && t("shift.breakOf", { time: formatDuration(breakMinutes) }),
    standbyMinutes > 0 && t("shift.standbyOf", { time: formatDuration(standbyMinutes) }),
    rate !== null && t("shift.rateOf", { rate: formatYen(rate) }),
  ]);
