import { clockText } from "../../domain/calendar";
import { t } from "../../locales";
import { formatPercent, formatYen } from "../format";
import { measureName, measureValue } from "../measureWords";
import { backName } from "../recordWords";

export const says = (key, values) => t(`rules.says.${key}`, values);
export const title = (kind) => t(`rules.titles.${kind}`);
export const pair = (name, value) => t("formats.pair", { name, value });
export const timeOf = (clock) => clockText(clock % (24 * 60));

export const rateText = ({ time }, yen) => says(`per.${time.paidBy}`, { yen: formatYen(yen) });

export const nameOfBack = ({ backs }, id) =>
  backName(backs.find((back) => back.id === id) ?? { id });

export const goesBy = (by, { backs }, key = "goesBy") =>
  says(key, { name: measureName(by, backs) });

export const tierLines = (by, tiers, payOf) =>
  tiers.map((tier) => says("tier", { from: measureValue(by, tier.min), pay: payOf(tier) }));

/** So much yen, a percentage, or both; "" if neither. `ofWhat` and `yenKey` are keys of words. */
export const yenAndRate = ({ yen, rateBp }, ofWhat, yenKey) =>
  [
    yen > 0 && (yenKey ? t(yenKey, { yen: formatYen(yen) }) : formatYen(yen)),
    rateBp > 0 && t(ofWhat, { rate: formatPercent(rateBp) }),
  ]
    .filter(Boolean)
    .join(says("plus"));

const OPTION_NAMES = {
  measure: (by, { backs }) => (by === "own" ? t("rules.ownCount") : measureName(by, backs)),
  back: (id, terms) => nameOfBack(terms, id),
  minutes: (minutes) => t("units.minutes", { minutes }),
};

/** What an option of a form's choice is called. */
export const optionName = ({ of, words }, option, terms) =>
  of ? OPTION_NAMES[of](option, terms) : t(`${words}.${option}`);
