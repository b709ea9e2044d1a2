import { useTranslation } from "react-i18next";
import { History } from "../../assets/icons";
import Loaded from "../../components/common/Loaded";
import Pager from "../../components/common/Pager";
import Screen, { Body } from "../../components/common/Screen";
import PeriodView from "../../components/pay/PeriodView";
import ShopBar from "../../components/shop/ShopBar";
import { EARLIEST_DATE, LATEST_DATE } from "../../constants/limits";
import { addDays } from "../../domain/calendar";
import { formatPeriod } from "../../helpers/format";
import { statementQuery } from "../../hooks/pay/queries";
import { closingYearOf } from "../../hooks/pay/useDestinations";
import useStatement from "../../hooks/pay/useStatement";
import useShops from "../../hooks/shop/useShops";

export default function PayScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { shop, shops } = useShops();
  const shown = route.params?.date ?? null;
  const query = useStatement(shop.id, shown);
  const to = (date) =>
    date >= EARLIEST_DATE && date <= LATEST_DATE ? () => navigation.setParams({ date }) : null;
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
        {shops.length > 1 && (
          <ShopBar shops={shops} shop={shop} queryFor={(id) => statementQuery(id, shown)} />
        )}
        <Loaded query={query}>
          {(view) => (
            <>
              <Pager
                unit="period"
                label={formatPeriod(view.period)}
                onPrevious={to(addDays(view.period.start, -1))}
                onNext={to(addDays(view.period.end, 1))}
              />
              <PeriodView key={shop.id} view={view} readOnly={shop.readOnly} />
            </>
          )}
        </Loaded>
      </Body>
    </Screen>
  );
}
