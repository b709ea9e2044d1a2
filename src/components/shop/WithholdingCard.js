import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { USUAL_WITHHOLDING } from "../../domain/pay";
import Card from "../common/Card";
import { FormChoice, FormText } from "../common/FormFields";

export default function WithholdingCard() {
  const { t } = useTranslation();
  const name = useWatch({ name: "withholdingName" });
  return (
    <Card title={t("tax.howWithheld")}>
      <FormChoice
        hideLabel
        name="withholdingName"
        label={t("tax.howWithheld")}
        hint={t(`tax.formulas.${name}`)}
        options={[...Object.keys(USUAL_WITHHOLDING), "other"]}
        labelOf={(each) => t(`tax.names.${each}`)}
      />
      {name === "other" && (
        <>
          <FormText name="terms.withholding.rateBp" kind="percent" label={t("tax.rate")} />
          <FormChoice
            name="terms.withholding.method"
            label={t("tax.base")}
            options={["A", "B", "C"]}
            labelOf={(method) => t(`tax.bases.${method}`)}
          />
        </>
      )}
    </Card>
  );
}
