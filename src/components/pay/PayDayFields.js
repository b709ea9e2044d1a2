import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { layout } from "../../assets/theme";
import { BLANK_ROW, isOnADate, payDayRows } from "../../domain/payday/payDayForm";
import { Hint } from "../common/Card";
import Choice from "../common/Choice";
import { FormChoice, FormText } from "../common/FormFields";

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** A pay day for each of `cycle`'s closing days, in the `payDays` of the form around it. */
export default function PayDayFields({ cycle }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const saved = useWatch({ name: "payDays" });
  const rows = payDayRows(saved, cycle);

  function labelOf({ closingDay }) {
    if (rows.length === 1 || !closingDay) return t("payDay.title");
    return t(closingDay === 31 ? "payDay.forMonthEnd" : "payDay.forClosing", { day: closingDay });
  }

  return (
    <>
      {rows.map((row, index) => (
        <View key={index} role="group" aria-label={labelOf(row)} style={layout.stack}>
          <Choice
            label={labelOf(row)}
            options={row.choices}
            labelOf={(when) => t(`payDay.when.${when}`)}
            value={row.when}
            onChange={(when) =>
              setValue(
                `payDays.${index}`,
                { ...BLANK_ROW, ...saved[index], when },
                { shouldDirty: true },
              )
            }
          />
          {isOnADate(row) && (
            <FormText
              name={`payDays.${index}.day`}
              kind="count"
              label={t("payDay.day")}
              hint={t("payDay.dayHint")}
            />
          )}
          {row.when === "weekday" && (
            <FormChoice
              name={`payDays.${index}.weekday`}
              label={t("payDay.weekday")}
              options={WEEKDAYS}
              labelOf={(day) => t(`formats.weekdays.${day}`)}
            />
          )}
        </View>
      ))}
      <Hint>{t("payDay.hint")}</Hint>
    </>
  );
}
