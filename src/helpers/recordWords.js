import { t } from "../locales";
import { formatDuration, formatYen, joinList, joinParts } from "./format";

/** The standard four backs have no label of their own. */
export const backName = ({ id, backId = id, label }) => label || t(`backs.${backId}`);

export const entryName = ({ kind, label }) =>
  label ? t("entry.named", { kind: t(`entry.kinds.${kind}`), label }) : t(`entry.kinds.${kind}`);

export function customerNameOf({ customerName }) {
  if (customerName === null) return t("visit.noCustomer");
  return customerName || t("customers.deleted");
}

export function visitSummary(visit, backs) {
  const itemText = ({ backId, quantity, amount }) => {
    const back = backs.find(({ id }) => id === backId);
    const parts = [back ? backName(back) : t("visit.unknownItem"), quantity > 0 && `×${quantity}`];
    return [...parts, amount > 0 && formatYen(amount)].filter(Boolean).join(" ");
  };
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

export const itemList = (items) => joinList(items.map((item) => item.label));
