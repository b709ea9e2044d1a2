import { useTranslation } from "react-i18next";
import { History } from "../../assets/icons";
import Loaded from "../../components/common/Loaded";
import Screen, { Body } from "../../components/common/Screen";
import PeriodView from "../../components/pay/PeriodView";
import ShopBar from "../../components/shop/ShopBar";
import { closingYearOf } from "../../domain/payday/account";
import usePayTab from "../../hooks/pay/usePayTab";
import useShops from "../../hooks/shop/useShops";

export default function PayScreen({ navigation }) {
  const { t } = useTranslation();
  const { shop, shops } = useShops();
  const tab = usePayTab(shop.id);
  const period = tab.query.data?.period;
  const history = period && {
    icon: History,
    label: t("history.title"),
    onPress: () => navigation.navigate("History", { shopId: shop.id, year: closingYearOf(period) }),
  };

  return (
    <Screen title={t("tabs.Pay")} action={history}>
      <Body>
        {shops.length > 1 && <ShopBar shops={shops} shop={shop} />}
        <Loaded query={tab.query}>
          {(view) => <PeriodView key={shop.id} view={view} tab={tab} readOnly={shop.readOnly} />}
        </Loaded>
      </Body>
    </Screen>
  );
}
