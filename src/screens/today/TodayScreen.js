import { useTranslation } from "react-i18next";
import Loaded from "../../components/common/Loaded";
import Screen from "../../components/common/Screen";
import TodayView from "../../components/today/TodayView";
import useShops from "../../hooks/shop/useShops";
import useToday from "../../hooks/today/useToday";

export default function TodayScreen() {
  const { t } = useTranslation();
  const { shop, shops } = useShops();
  return (
    <Screen title={t("tabs.Today")}>
      <Loaded query={useToday(shop.id)}>
        {(today) => <TodayView shop={shop} shops={shops} today={today} />}
      </Loaded>
    </Screen>
  );
}
