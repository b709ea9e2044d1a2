import { useDeferredValue } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { shopSoFar } from "../../domain/shop/form";
import { SAMPLE_NIGHT, sampleNightOf } from "../../domain/shop/sampleNight";
import { formatYen, joinParts } from "../../helpers/format";
import { Hint } from "../common/Card";
import Txt from "../common/Txt";

/** What a night would pay under the page as it stands, and whether that is still to be saved. */
export default function SampleNight({ date, isSaved }) {
  const { t } = useTranslation();
  const { isDirty } = useFormState();
  const night = sampleNightOf(shopSoFar(useDeferredValue(useWatch())).terms, date);
  if (!night) return <Hint center>{t("shop.sampleWaiting")}</Hint>;
  return (
    <Hint center role="status">
      {joinParts([
        t("shop.sample", { ...SAMPLE_NIGHT, sales: formatYen(SAMPLE_NIGHT.sales) }),
        night.isPartial && t("shop.samplePartial"),
      ])}
      {"\n"}
      <Txt variant="strong">
        {t("shop.samplePay", { gross: formatYen(night.gross), net: formatYen(night.net) })}
      </Txt>
      {isSaved && isDirty && <Txt variant="label" tone="accent">{`\n${t("shop.unsaved")}`}</Txt>}
    </Hint>
  );
}
