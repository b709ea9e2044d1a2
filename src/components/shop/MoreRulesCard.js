import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ROUNDING_UNITS } from "../../domain/pay";
import { hasShare } from "../../domain/shop/form";
import Card from "../common/Card";
import Fold from "../common/Fold";
import { FormChoice, FormText, FormToggle } from "../common/FormFields";
import ShareFields from "./ShareFields";
import TierList from "./TierList";

const FIELDS = ["terms.time.guaranteedRate", "terms.time.standbyRate", "terms.share"];

export default function MoreRulesCard() {
  const { t } = useTranslation();
  const [paySystem, shareOnTop, paidBy] = useWatch({
    name: ["paySystem", "shareOnTop", "terms.time.paidBy"],
  });
  const shareIsOptional = !hasShare({ paySystem });
  const choice = (name, key, options) => (
    <FormChoice
      name={name}
      label={t(`shop.${key}.label`)}
      options={options}
      labelOf={(option) => t(`shop.${key}.${option}`)}
    />
  );

  return (
    <Card>
      <Fold label={t("shop.moreRules")} fields={FIELDS}>
        {choice("terms.time.paidBy", "paidBy", ["hour", "day"])}
        {paidBy === "hour" && (
          <>
            <FormChoice
              name="terms.time.roundingMinutes"
              label={t("shop.rounding")}
              options={ROUNDING_UNITS}
              labelOf={(minutes) => t("units.minutes", { minutes })}
            />
            <FormText
              name="terms.time.standbyRate"
              kind="yen"
              label={t("shop.standbyRate")}
              hint={t("shop.standbyHint")}
            />
          </>
        )}
        <FormText
          name="terms.time.guaranteedRate"
          kind="yen"
          label={t("shop.guaranteedRate")}
          hint={t("shop.guaranteedRateHint")}
        />
        {paySystem === "slide" &&
          choice("terms.time.slideFrom", "slideFrom", ["thisPeriod", "lastPeriod"])}
        {choice("terms.salesCounted", "salesCounted", ["all", "mainOnly"])}

        {shareIsOptional && <FormToggle name="shareOnTop" label={t("shop.shareOnTop")} />}
        {shareIsOptional && shareOnTop && <ShareFields withThreshold />}
        {hasShare({ paySystem, shareOnTop }) && (
          <>
            <TierList
              name="terms.share.tiers"
              skip={1}
              title={t("shop.shareTier")}
              from={{ kind: "yen", label: t("shop.from.sales") }}
              pay={{ key: "rateBp", kind: "percent", label: t("shop.tierShare") }}
            />
            {choice("terms.share.combine", "combine", ["add", "higher"])}
          </>
        )}
      </Fold>
    </Card>
  );
}
