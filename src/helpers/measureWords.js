import { backCountedBy, unitOfMeasure } from "../domain/pay";
import { t } from "../locales";
import { formatDuration, formatNumber, formatYen } from "./format";
import { backName } from "./recordWords";

const UNIT_FORMATS = {
  yen: formatYen,
  hours: (hours) => formatDuration(Math.round(hours * 60)),
  percent: (percent) => `${formatNumber(percent)}%`,
};

// Drinks are counted in glasses (杯), and every other back in 本.
const countWords = (backId) => (backId === "drink" ? "measures.drinks" : "measures.count");

const nameOfBack = (backId, backs) =>
  backName(backs.find((back) => (back.backId ?? back.id) === backId) ?? { backId });

/** `backs` are the shop's backs, or a statement's lines. */
export function measureName(key, backs = []) {
  const backId = backCountedBy(key);
  if (backId === null) return t(`measures.${key}.name`);
  return t(`${countWords(backId)}.name`, { name: nameOfBack(backId, backs) });
}

/** A value of a measure, in its own unit. */
export function measureValue(key, value) {
  const backId = backCountedBy(key);
  const words = backId === null ? `measures.${key}` : countWords(backId);
  return UNIT_FORMATS[unitOfMeasure(key)]?.(value) ?? t(`${words}.value`, { count: value });
}

/** A value that stands alone, so that a count says which back it is of. */
export function measureAmount(key, value, backs) {
  const backId = backCountedBy(key);
  const amount = measureValue(key, value);
  return backId === null
    ? amount
    : t("measures.ofBack", { amount, name: nameOfBack(backId, backs) });
}
