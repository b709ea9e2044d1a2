import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RotateCcw } from "../../assets/icons";
import { layout } from "../../assets/theme";
import Chip from "../../components/common/Chip";
import Screen from "../../components/common/Screen";
import Txt from "../../components/common/Txt";
import ShopForm from "../../components/shop/ShopForm";

export default function FirstRunScreen({ navigation }) {
  const { t } = useTranslation();
  const intro = (
    <View style={layout.tight}>
      <Txt>{t("shop.welcome")}</Txt>
      <Chip
        icon={RotateCcw}
        label={t("restore.firstRun")}
        onPress={() => navigation.navigate("Restore")}
      />
    </View>
  );
  return (
    <Screen title={t("shop.setUp")}>
      <ShopForm intro={intro} />
    </Screen>
  );
}
