import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { layout } from "../../assets/theme";
import { FormStepper, FormText } from "../common/FormFields";

/** One item of a form: its count, and whichever of `fields` (amount, cost, yen) go with it. */
export default function ItemRow({ path, name, fields, isTable }) {
  const { t } = useTranslation();
  const labels = { amount: isTable ? "salesOf" : "priceOf", cost: "costOf", yen: "backOf" };
  return (
    <View style={layout.tight}>
      <FormStepper name={`${path}.quantity`} label={name} />
      {fields.map((field) => (
        <FormText
          key={field}
          name={`${path}.${field}`}
          kind="yen"
          label={t(`visit.${labels[field]}`, { name })}
          placeholder={field === "yen" ? t("visit.byTheRule") : undefined}
        />
      ))}
    </View>
  );
}
