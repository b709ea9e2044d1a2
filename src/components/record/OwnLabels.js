import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { layout } from "../../assets/theme";
import useVeil from "../../hooks/common/useVeil";
import Card from "../common/Card";
import Chip from "../common/Chip";

/** Her own labels, each left out of what she shares until she ticks it. */
export default function OwnLabels({ labels, ticked, onChange }) {
  const { t } = useTranslation();
  const veil = useVeil();
  if (labels.length === 0) return null;
  const toggled = (label) =>
    ticked.includes(label) ? ticked.filter((other) => other !== label) : [...ticked, label];
  return (
    <Card title={t("report.labels")} hint={t("report.labelsHint")}>
      <View style={layout.wrap}>
        {labels.map((label) => (
          <Chip
            key={label}
            role="checkbox"
            label={veil(label)}
            checked={ticked.includes(label)}
            onPress={() => onChange(toggled(label))}
          />
        ))}
      </View>
    </Card>
  );
}
