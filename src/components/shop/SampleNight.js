import { useDeferredValue } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { SAMPLE_NIGHT, sampleNightOf } from "../../domain/shop/sampleNight";
import { formatYen } from "../../helpers/format";
import { Hint } from "../common/Card";
import Txt from "../common/Txt";

export default function SampleNight() {
  const { t } = useTranslation();
  const form = useDeferredValue(useWatch());
  const night = sampleNightOf(form);
  if (!night) return <Hint center>{t("shop.sampleWaiting")}</Hint>;
  return (
    <Hint center role="status">
      {t("shop.sample", { ...SAMPLE_NIGHT, sales: formatYen(SAMPLE_NIGHT.sales) })}
      {"\n"}
      <Txt variant="strong">
        {t("shop.samplePay", { gross: formatYen(night.gross), net: formatYen(night.net) })}
      </Txt>
    </Hint>
  );
}
