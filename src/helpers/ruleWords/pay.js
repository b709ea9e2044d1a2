import { hasSlide, leavesBaseRate, paySystemOf, shareSystemOf } from "../../domain/shop/paySystem";
import { t } from "../../locales";
import { formatDate, formatDuration, formatPercent, formatYen, joinList } from "../format";
import { measureValue } from "../measureWords";
import { goesBy, nameOfBack, rateText, says, tierLines, timeOf, title } from "./phrases";

/** A pay system's name, which speaks of an hourly rate only where there is one. */
export function systemName(system, { time: { paidBy } }) {
  const other = { fixed: "fixedBy", overThreshold: "overBy" }[system];
  return t(other && paidBy !== "hour" ? `rules.${other}.${paidBy}` : `shop.systems.${system}`);
}

export const paySystem = ({ terms }) => [title("paySystem"), systemName(paySystemOf(terms), terms)];

export function rate({ terms }) {
  const { paidBy, baseRate } = terms.time;
  const name = t(`shop.rate.${paidBy}`);
  if (!leavesBaseRate(terms.time.tiers))
    return [name, baseRate > 0 && rateText(terms, baseRate), says("bySlide")];
  if (baseRate === null) return [name, says("blank")];
  return [
    name,
    baseRate === 0 ? says("noTimePay") : rateText(terms, baseRate),
    hasSlide(terms) && says("belowTiers"),
  ];
}

export function slide({ terms }) {
  const { slideBy, slideFrom, tiers, step } = terms.time;
  return [
    title("slide"),
    goesBy(slideBy, terms, slideFrom === "lastPeriod" ? "goesByLast" : "goesBy"),
    tierLines(slideBy, tiers, (tier) => rateText(terms, tier.rate)),
    step && says("step", { every: measureValue(slideBy, step.every), add: formatYen(step.add) }),
  ];
}

export function guarantee({ terms }) {
  const { paidBy, baseRate, guaranteedRate, guaranteeUntil } = terms.time;
  const overrides = !hasSlide(terms) && baseRate > 0 && guaranteedRate > baseRate;
  const figures = { rate: rateText(terms, guaranteedRate), base: formatYen(baseRate) };
  return [
    t(`rules.guaranteed.${paidBy}`),
    says(overrides ? "insteadOf" : "atLeast", figures),
    guaranteeUntil
      ? says("until", { date: formatDate(guaranteeUntil, "fullDate") })
      : says("noEnd"),
  ];
}

export function share({ terms }) {
  const { tiers, tierBy, threshold, combine } = terms.share;
  const payOf = (tier) => says("shareOf", { rate: formatPercent(tier.rateBp) });
  const isTiered = tiers.some(({ min }) => min > 0);
  return [
    t(`rules.picks.${shareSystemOf(terms)}`),
    isTiered ? [goesBy(tierBy, terms), ...tierLines(tierBy, tiers, payOf)] : payOf(tiers[0]),
    threshold > 0 && says("above", { yen: formatYen(threshold) }),
    says(`combine.${combine}`),
  ];
}

const setting =
  (key) =>
  ({ terms }) => [title(key), t(`rules.${key}.${terms[key]}`)];
export const salesCounted = setting("salesCounted");
export const ratioPay = setting("ratioPay");

export function rounding({ terms: { time } }) {
  const unit = t("units.minutes", { minutes: time.roundingMinutes });
  return [
    title("rounding"),
    time.roundingMinutes === 1 ? says("byTheMinute") : says("roundedDown", { unit }),
    time.roundClock && says("roundClock"),
  ];
}

export const paidFrom = ({ terms }) => [
  title("paidFrom"),
  says("paidFrom", { time: timeOf(terms.time.paidFrom) }),
];

const hourly = (yen) => says("per.hour", { yen: formatYen(yen) });

export function early({ terms }) {
  const { minutes, until, rate: lower, waivedBy } = terms.time.early;
  const backs = joinList(waivedBy.map((id) => nameOfBack(terms, id)));
  return [
    title("early"),
    minutes === null
      ? says("earlyUntil", { rate: hourly(lower), time: timeOf(until) })
      : says("earlyMinutes", { rate: hourly(lower), time: formatDuration(minutes) }),
    backs && says("waivedBy", { backs }),
  ];
}

export const standby = ({ terms }) => [
  title("standby"),
  says("standby", { rate: hourly(terms.time.standbyRate) }),
];
