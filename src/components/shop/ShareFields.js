import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { layout } from "../../assets/theme";
import { FormText } from "../common/FormFields";

export default function ShareFields({ withThreshold }) {
  const { t } = useTranslation();
  return (
    <View style={layout.wrap}>
      {withThreshold && (
        <FormText half name="terms.share.threshold" kind="yen" label={t("shop.threshold")} />
      )}
      <FormText half name="terms.share.tiers.0.rateBp" kind="percent" label={t("shop.shareRate")} />
    </View>
  );
}
