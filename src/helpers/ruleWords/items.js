import { countMeasureOf, withholdingNameOf } from "../../domain/pay";
import { backSortOf } from "../../domain/shop/rules/backs";
import { t } from "../../locales";
import { formatDuration, formatPercent, formatYen, joinParts } from "../format";
import { measureName, measureValue } from "../measureWords";
import { backName } from "../recordWords";
import { goesBy, pair, says, tierLines, timeOf, title, yenAndRate } from "./phrases";

const ofItem =
  (list, wordsOf) =>
  ({ terms }, id) =>
    wordsOf(
      terms[list].find((item) => item.id === id),
      terms,
    );

function backPay(id, figures) {
  const words = `rules.backs.${backSortOf(id)}`;
  return yenAndRate(figures, `${words}.ofPrice`, `${words}.each`) || says("nothing");
}

function priceLine(id, price) {
  const time = price.until !== null && timeOf(price.until);
  const isNamedByTime = time && price.label.includes(time);
  const name = joinParts([!isNamedByTime && price.label, time && says("arrivalBy", { time })]);
  return pair(name, backPay(id, price));
}

export const back = ofItem("backs", (own, terms) => {
  const by = own.tierBy ?? countMeasureOf(own.id);
  const payAt = (tier) =>
    backPay(own.id, { yen: tier.yen ?? own.yen, rateBp: tier.rateBp ?? own.rateBp });
  const hasPrices = own.prices.length > 0;
  const isUnpriced = own.yen + own.rateBp + own.tiers.length === 0;
  const usual = hasPrices ? says("otherwise", { pay: backPay(own.id, own) }) : backPay(own.id, own);
  return [
    backName(own),
    own.prices.map((price) => priceLine(own.id, price)),
    isUnpriced && !hasPrices ? says("noBack") : usual,
    own.tiers.length > 0 && goesBy(by, terms),
    tierLines(by, own.tiers, payAt),
    own.outsideSales && t("rules.fields.outsideSales"),
    own.paidNightly && t("rules.fields.paidNightly"),
  ];
});

function pointsText(count, every) {
  const earned = measureValue("points", count);
  return every ? says("pointsEvery", { points: earned, yen: formatYen(every) }) : earned;
}

export function points({ terms: { backs, salesPoints } }) {
  const lines = backs
    .filter((each) => each.points > 0)
    .map((each) => pair(backName(each), pointsText(each.points, each.pointsEvery)));
  if (salesPoints)
    lines.push(
      pair(measureName("sales", backs), pointsText(salesPoints.points, salesPoints.every)),
    );
  return [title("points"), lines.length > 0 ? lines : says("blank")];
}

export const bonusOrCut = ofItem("adjustments", ({ label, effect, by, of, tiers }, terms) => {
  function payOf(tier) {
    const pay =
      effect === "cut"
        ? yenAndRate({ rateBp: tier.rateBp }, "rules.says.of.pay")
        : yenAndRate(tier, `rules.says.of.${of}`);
    return pay ? says(`effects.${effect}`, { pay }) : says("nothing");
  }
  return [label, goesBy(by, terms), tierLines(by, tiers, payOf)];
});

export const tieredFee = bonusOrCut;

export const quota = ofItem("adjustments", ({ label, by, tiers: [short, met] }, terms) => [
  label,
  goesBy(by, terms),
  says("quota", { quota: measureValue(by, met.min), yen: formatYen(short.yen) }),
]);

export const deduction = ofItem("deductions", ({ label, kind, yen, rateBp }) => [
  label,
  says(`charged.${kind}`, {
    amount: kind === "percentOfGross" ? formatPercent(rateBp) : formatYen(yen),
  }),
]);

export const fine = ofItem("fines", (own, { time }) => {
  const pay = yenAndRate(own, `rules.says.ofRate.${time.paidBy}`) || formatYen(0);
  return [
    own.label,
    own.perMinutes
      ? says("fineEvery", { pay, time: formatDuration(own.perMinutes) })
      : says("fineEach", { pay }),
  ];
});

export function withholding({ terms }) {
  const { method, rateBp } = terms.withholding;
  const name = withholdingNameOf(terms.withholding);
  const tax =
    rateBp === 0
      ? t("rules.withholding.none")
      : says(`tax.${method}`, { rate: formatPercent(rateBp) });
  return [title("withholding"), name === method ? says("method", { tax, name }) : tax];
}
