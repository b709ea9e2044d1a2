import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useColors } from "../assets/theme";
import FullPageMessage from "../components/common/FullPageMessage";
import { Outcome } from "../components/common/Loaded";
import UpgradeSheet from "../components/settings/UpgradeSheet";
import useLaunch from "../hooks/common/useLaunch";
import useShops from "../hooks/shop/useShops";
import AppStack from "./stack/AppStack";

function Upgrade() {
  return useSelector((state) => state.session.upgradeOpen) && <UpgradeSheet />;
}

function Navigation() {
  const { t } = useTranslation();
  const { page, scheme } = useColors();
  const theme = {
    ...DefaultTheme,
    dark: scheme === "dark",
    colors: { ...DefaultTheme.colors, background: page },
  };
  return (
    <Outcome query={useShops().query}>
      {(shops) => (
        <NavigationContainer theme={theme} documentTitle={{ formatter: () => t("app.name") }}>
          <AppStack hasShop={shops.length > 0} />
          <Upgrade />
        </NavigationContainer>
      )}
    </Outcome>
  );
}

export default function AppRoot() {
  const { t } = useTranslation();
  const { phase, failure, loads, retry } = useLaunch();

  if (phase === "waiting")
    return <FullPageMessage title={t("app.otherTab")} text={t("app.otherTabHint")} />;
  if (phase === "failed") {
    return (
      <FullPageMessage
        title={t(`errors.${failure}`)}
        text={t("app.recordsUntouched")}
        action={{ label: t("common.retry"), onPress: retry }}
      />
    );
  }
  // A restore loads the session again, and no screen from before it may stay open.
  return phase === "ready" && <Navigation key={loads} />;
}
