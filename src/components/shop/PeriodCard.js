import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { PERIOD_TYPES } from "../../domain/shop/schema";
import Card from "../common/Card";
import { FormChoice, FormText } from "../common/FormFields";
import CutoffField from "./CutoffField";

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export default function PeriodCard() {
  const { t } = useTranslation();
  const type = useWatch({ name: "cycle.type" });
  return (
    <Card title={t("shop.period")}>
      <FormChoice
        hideLabel
        name="cycle.type"
        label={t("shop.period")}
        hint={type === "twiceMonthly" && t("shop.twiceMonthlyHint")}
        options={PERIOD_TYPES}
        labelOf={(each) => t(`shop.periods.${each}`)}
      />
      {type === "monthly" && (
        <FormText
          name="cycle.anchor"
          kind="count"
          label={t("shop.closingDay")}
          hint={t("shop.closingDayHint")}
        />
      )}
      {type === "weekly" && (
        <FormChoice
          name="cycle.weekday"
          label={t("shop.closingDay")}
          options={WEEKDAYS}
          labelOf={(day) => t(`formats.weekdays.${day}`)}
        />
      )}
      <CutoffField />
    </Card>
  );
}
