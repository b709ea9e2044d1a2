import { useTranslation } from "react-i18next";
import { History } from "../../assets/icons";
import Loaded from "../../components/common/Loaded";
import Screen, { Body } from "../../components/common/Screen";
import PeriodPager from "../../components/pay/PeriodPager";
import PeriodView from "../../components/pay/PeriodView";
import ShopBar from "../../components/shop/ShopBar";
import { closingYearOf } from "../../domain/payday/account";
import useStatement from "../../hooks/pay/useStatement";
import useShops from "../../hooks/shop/useShops";

export default function PayScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { shop, shops } = useShops();
  const shown = route.params?.date ?? null;
  const query = useStatement(shop.id, shown);
  const history = query.data && {
    icon: History,
    label: t("history.title"),
    onPress: () =>
      navigation.navigate("History", {
        shopId: shop.id,
        year: closingYearOf(query.data.period),
      }),
  };

  return (
    <Screen title={t("tabs.Pay")} action={history}>
      <Body>
        {shops.length > 1 && <ShopBar shops={shops} shop={shop} />}
        <Loaded query={query}>
          {(view) => (
            <>
              <PeriodPager
                period={view.period}
                onChange={(date) => navigation.setParams({ date })}
              />
              <PeriodView key={shop.id} view={view} readOnly={shop.readOnly} />
            </>
          )}
        </Loaded>
      </Body>
    </Screen>
  );
}
