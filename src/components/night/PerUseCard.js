import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Plus } from "../../assets/icons";
import { layout } from "../../assets/theme";
import { perUseItems } from "../../domain/shop/versions";
import { formatNumber, formatYen } from "../../helpers/format";
import Card from "../common/Card";
import { FormText, FormToggle } from "../common/FormFields";
import Suggested from "./Suggested";

/** A switch for each fee that she pays by use, and a price where that night's differs. */
export default function PerUseCard({ name, terms, isSuggested }) {
  const { t } = useTranslation();
  const items = perUseItems(terms);
  const shown = (useWatch({ name }) ?? [])
    .map(({ deductionId, used }, index) => {
      const item = items.find(({ id }) => id === deductionId);
      return { used, item, path: `${name}.${index}`, label: item?.label ?? t("visit.unknownItem") };
    })
    .filter(({ item, used }) => item || used);
  if (shown.length === 0) return null;

  return (
    <Card title={t("night.fees")}>
      <Suggested caption={isSuggested && t("night.usualFees")}>
        <View style={layout.wrap}>
          {shown.map(({ item, path, label }) => (
            <FormToggle
              key={path}
              icon={Plus}
              name={`${path}.used`}
              label={item ? `${label} ${formatYen(item.yen)}` : label}
            />
          ))}
        </View>
        {shown.map(
          ({ used, item, path, label }) =>
            used && (
              <FormText
                key={path}
                name={`${path}.yen`}
                kind="yen"
                label={t("shift.ownPrice", { name: label })}
                placeholder={item && formatNumber(item.yen)}
              />
            ),
        )}
      </Suggested>
    </Card>
  );
}
