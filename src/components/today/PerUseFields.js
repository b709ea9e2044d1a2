import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Plus } from "../../assets/icons";
import { layout } from "../../assets/theme";
import { formatNumber, formatYen } from "../../helpers/format";
import { FormText, FormToggle } from "../common/FormFields";

/** The form's `uses`: a switch for each of `items`, and a price where tonight's differs. */
export default function PerUseFields({ items, inSheet }) {
  const { t } = useTranslation();
  const rows = useWatch({ name: "uses" });

  return rows.map(({ deductionId, used }, index) => {
    const item = items.find(({ id }) => id === deductionId);
    if (!item && !used) return null;
    const name = item?.label ?? t("visit.unknownItem");
    return (
      <View key={deductionId} style={layout.tight}>
        <FormToggle
          icon={Plus}
          name={`uses.${index}.used`}
          label={item ? `${name} ${formatYen(item.yen)}` : name}
        />
        {used && (
          <FormText
            name={`uses.${index}.yen`}
            kind="yen"
            inSheet={inSheet}
            label={t("shift.ownPrice", { name })}
            placeholder={item && formatNumber(item.yen)}
          />
        )}
      </View>
    );
  });
}
