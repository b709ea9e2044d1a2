import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { withPaySystem } from "../../domain/shop/form";
import { PAY_SYSTEMS, SLIDE_UNITS } from "../../domain/shop/schema";
import useReshape from "../../hooks/shop/useReshape";
import Card from "../common/Card";
import Choice from "../common/Choice";
import { FormChoice, FormText } from "../common/FormFields";
import ShareFields from "./ShareFields";
import TierList from "./TierList";

const INPUT_KINDS = { sales: "yen", points: "decimal", mainCount: "count" };

export default function PaySystemCard() {
  const { t } = useTranslation();
  const reshape = useReshape();
  const [paySystem, paidBy, slideBy] = useWatch({
    name: ["paySystem", "terms.time.paidBy", "terms.time.slideBy"],
  });
  const rateLabel = t(`shop.rate.${paidBy}`);
  const isSplit = paySystem === "split";

  return (
    <Card>
      <FormText name="name" label={t("shop.name")} />
      <Choice
        label={t("shop.paySystem")}
        hint={t(`shop.systemHints.${paySystem}`)}
        options={PAY_SYSTEMS}
        labelOf={(system) => t(`shop.systems.${system}`)}
        value={paySystem}
        onChange={(system) =>
          system !== paySystem && reshape((form) => withPaySystem(form, system))
        }
      />
      {isSplit && <ShareFields />}
      <FormText
        name="terms.time.baseRate"
        kind="yen"
        label={isSplit ? t(`shop.guarantee.${paidBy}`) : rateLabel}
        hint={
          (isSplit && t("shop.guaranteeHint")) || (paySystem === "slide" && t("shop.baseRateHint"))
        }
      />
      {paySystem === "overThreshold" && <ShareFields withThreshold />}
      {paySystem === "slide" && (
        <>
          <FormChoice
            name="terms.time.slideBy"
            label={t("shop.slideByLabel")}
            options={Object.keys(SLIDE_UNITS)}
            labelOf={(unit) => t(`shop.slideBy.${unit}`)}
          />

          <TierList
            name="terms.time.tiers"
            title={t("shop.slideTier")}
            from={{ kind: INPUT_KINDS[slideBy], label: t(`shop.from.${slideBy}`) }}
            pay={{ key: "rate", kind: "yen", label: t("shop.tierRate") }}
          />
        </>
      )}
    </Card>
  );
}
