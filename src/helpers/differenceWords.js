import { t } from "../locales";
import { formatDate, formatDuration, formatYen, joinList } from "./format";
import { backName, entryName } from "./recordWords";

const MOST_ALTERNATIVES = 3;

function missingBackValues({ backId, label, priceLabel, count, keptTiers, tables }) {
  const back = backName({ backId, label });
  if (tables) {
    const dates = [...new Set(tables.map(({ date }) => formatDate(date)))];
    return {
      words: tables.length > 1 ? "twoTables" : "oneTable",
      name: back,
      date: joinList(dates),
    };
  }
  return {
    words: `${keptTiers ? "unpaid" : "missing"}${backId === "drink" ? "Drinks" : "Back"}`,
    name: priceLabel ? t("causes.atPrice", { name: back, price: priceLabel }) : back,
    count,
  };
}

function missingItemValues({ backId, label, date, amount, offSales }) {
  const name = backName({ backId, label });
  return {
    words: offSales ? "missingSale" : "missingItem",
    name: amount > 0 ? t("causes.withAmount", { name, amount: formatYen(amount) }) : name,
    date: formatDate(date),
  };
}

/** What each cause's phrase is filled with. The phrase is its kind's, unless `words` names another. */
const CAUSE_VALUES = {
  withholding: ({ name }) => ({ method: t(`causes.methods.${name}`) }),
  lowerTier: ({ rate }) => ({ rate: formatYen(rate) }),
  rounding: ({ roundingMinutes }) => ({ minutes: roundingMinutes }),
  missingShift: ({ date }) => ({ date: formatDate(date) }),
  missingBonus: ({ label }) => ({ name: entryName({ kind: "bonus", label }) }),
  missingBack: missingBackValues,
  missingItem: missingItemValues,
  clockRounding: ({ roundingMinutes }) => ({ minutes: roundingMinutes }),
  payRounding: ({ unit }) => ({ unit: formatYen(unit) }),
  extraDeduction: ({ label, count }) => ({ name: label, count }),
  missingTime: ({ minutes }) => ({ time: formatDuration(minutes) }),
  missingVisit: ({ date }) => ({ date: formatDate(date) }),
};

function causePhrase(kind, details) {
  const { words = kind, ...values } = CAUSE_VALUES[kind](details);
  return t(`causes.${words}`, values);
}

export function explanationWords({ causes }, difference) {
  const [first, second] = causes.map((cause) => causePhrase(cause.kind, cause));
  const sentence = t(second ? "causes.pair" : "causes.single", {
    first,
    second,
    amount: formatYen(Math.abs(difference)),
  });

  const others = [
    ...new Set(
      causes.flatMap(({ kind, alternatives }) =>
        alternatives.map((each) => causePhrase(kind, each)),
      ),
    ),
  ].filter((phrase) => phrase !== first && phrase !== second);
  const shown = others.slice(0, MOST_ALTERNATIVES);
  if (others.length > shown.length)
    shown.push(t("causes.more", { count: others.length - shown.length }));
  return {
    sentence: sentence[0].toUpperCase() + sentence.slice(1),
    alternatives: shown.length > 0 ? t("causes.alsoFits", { list: joinList(shown) }) : null,
  };
}
