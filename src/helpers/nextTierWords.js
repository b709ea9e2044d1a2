import { countMeasureOf } from "../domain/pay";
import { t } from "../locales";
import { formatPercent, formatYen } from "./format";
import { measureAmount, measureName, measureValue } from "./measureWords";
import { backName } from "./recordWords";

const yenAndRate = ({ yen, rateBp }, yenWords = formatYen(yen)) =>
  [yen > 0 && yenWords, rateBp > 0 && formatPercent(rateBp)].filter(Boolean).join(" + ");

const lessened = (tier) => ({
  words: yenAndRate(tier) ? "lessened" : "lifted",
  name: tier.label,
  rate: yenAndRate(tier),
});

const TARGETS = {
  slide: ({ rate }) => ({ words: "slide", rate: formatYen(rate) }),
  share: ({ rateBp }) => ({ words: "share", rate: formatPercent(rateBp) }),
  back: (tier) => ({
    words: "back",
    name: backName(tier),
    rate: yenAndRate(
      tier,
      t(tier.backId === "drink" ? "tiers.eachDrink" : "tiers.each", { yen: formatYen(tier.yen) }),
    ),
  }),
  add: (tier) => ({ words: "add", name: tier.label, rate: yenAndRate(tier) }),
  cut: (tier) => lessened({ ...tier, yen: 0 }),
  deduct: lessened,
};

const sentences = (parts) => parts.filter(Boolean).join("\n");

function gainWords({ adds, saves }) {
  if (adds === null) return t("tiers.nextPeriod");
  return sentences([
    adds > 0 && t("tiers.adds", { amount: formatYen(adds) }),
    saves > 0 && t("tiers.saves", { amount: formatYen(saves) }),
  ]);
}

export function nextTierWords(tier, backs) {
  const { words, ...values } = TARGETS[tier.kind](tier);
  const countsItself = tier.kind === "back" && tier.by === countMeasureOf(tier.backId);
  const gap = (countsItself ? measureValue : measureAmount)(tier.by, tier.gap, backs);
  return { target: t(`tiers.${words}`, { gap, ...values }), gain: gainWords(tier) };
}

export function ratioWords({ by, value, pay, sales, leavesTiersOut, needsMain, next }) {
  const amounts = { pay: formatYen(pay), sales: formatYen(sales) };
  // With nothing to divide by, the figure is only the cap that picks the top band.
  const isDefined = (by === "payRatio" ? sales : pay) > 0;
  return {
    title: measureName(by),
    figure: isDefined ? measureValue(by, value) : "—",
    working: sentences([
      t(`ratio.${isDefined ? "working" : "undefined"}.${by}`, amounts),
      leavesTiersOut && t("ratio.beforeTiers"),
    ]),
    target:
      next && t("ratio.next", { gap: formatYen(next.gap), value: measureValue(by, next.value) }),
    gain:
      next && sentences([gainWords(next), needsMain && t("ratio.asMain"), t("ratio.sameHours")]),
  };
}
