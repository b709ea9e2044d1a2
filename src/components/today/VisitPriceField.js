import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { priceOfUnit } from "../../domain/pay";
import { isPricedByTime, priceNamed } from "../../domain/shifts/itemRows";
import { formatTime } from "../../helpers/format";
import { backName, priceWords } from "../../helpers/recordWords";
import useVisitMoment from "../../hooks/today/useVisitMoment";
import Choice from "../common/Choice";

const BY_THE_RULE = "";

/** Which of a back's prices the visit takes: the one that its time gives, unless she picks. */
export default function VisitPriceField({ back, night }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const { [back.id]: chosen = BY_THE_RULE, ...others } = useWatch({ name: "priceIds" });
  const at = useVisitMoment(night);
  const isTimed = isPricedByTime(back);
  const options = [BY_THE_RULE, ...back.prices.map(({ id }) => id), ...(isTimed ? [back.id] : [])];
  const wordsOf = (price) => (price ? priceWords(price) : t("visit.usualPrice"));
  const byTheRule = isTimed ? t("visit.priceByTime") : t("visit.usualPrice");

  return (
    <Choice
      label={t("visit.priceChoice", { name: backName(back) })}
      hint={
        isTimed &&
        at &&
        t("visit.timeGives", {
          time: formatTime(at),
          price: wordsOf(priceOfUnit(back, null, at, night.date)),
        })
      }
      options={options}
      labelOf={(id) => (id === BY_THE_RULE ? byTheRule : wordsOf(priceNamed(back, id)))}
      value={options.includes(chosen) ? chosen : BY_THE_RULE}
      onChange={(id) =>
        setValue("priceIds", id === BY_THE_RULE ? others : { ...others, [back.id]: id }, {
          shouldDirty: true,
        })
      }
    />
  );
}
