import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Lock } from "../../assets/icons";
import { layout } from "../../assets/theme";
import useUpgrade from "../../hooks/settings/useUpgrade";
import useShopChoice from "../../hooks/shop/useShopChoice";
import Button from "../common/Button";
import Notice from "../common/Notice";

/** Says why a shop is read-only, with the two ways to write to it again. */
export default function ReadOnlyNotice({ shopId }) {
  const { t } = useTranslation();
  const { keepWritable } = useShopChoice();
  const { offerUpgrade } = useUpgrade();
  return (
    <Notice icon={Lock} text={t("errors.shopReadOnly")}>
      <View style={layout.wrap}>
        <Button
          kind="outlined"
          style={layout.grow}
          label={t("pro.keepThisShop")}
          onPress={() => keepWritable(shopId)}
        />
        <Button kind="outlined" style={layout.grow} label={t("pro.get")} onPress={offerUpgrade} />
      </View>
    </Notice>
  );
}
