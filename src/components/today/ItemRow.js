import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { layout, themedStyles } from "../../assets/theme";
import { FormStepper, FormText } from "../common/FormFields";

/** One item of a form: its count, and whichever of `fields` (amount, cost, yen) go with it. */
export default function ItemRow({ path, name, fields, isTable, isOnVisits }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clearErrors } = useFormContext();
  const labels = {
    amount: isTable ? "salesOf" : "priceOf",
    cost: "costOf",
    yen: isOnVisits ? "restBackOf" : "backOf",
  };
  return (
    <View style={layout.tight}>
      <FormStepper name={`${path}.quantity`} label={name} />
      {fields.length > 0 && (
        <View style={[layout.tight, styles.fields]}>
          {fields.map((field) => (
            <FormText
              key={field}
              name={`${path}.${field}`}
              kind="yen"
              label={t(`visit.${labels[field]}`, { name })}
              placeholder={field === "yen" ? t("visit.byTheRule") : undefined}
              // A typed back needs no price.
              onChange={() => field === "yen" && clearErrors(`${path}.amount`)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  fields: { paddingLeft: 12, borderLeftWidth: 2, borderColor: colors.tint },
}));
