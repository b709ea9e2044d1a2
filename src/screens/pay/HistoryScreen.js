import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { History } from "../../assets/icons";
import { layout } from "../../assets/theme";
import Hero from "../../components/common/Hero";
import List from "../../components/common/List";
import Loaded from "../../components/common/Loaded";
import { Caption } from "../../components/common/Menu";
import Message from "../../components/common/Message";
import Screen from "../../components/common/Screen";
import StripedRow from "../../components/common/StripedRow";
import YearPager from "../../components/common/YearPager";
import { formatPeriod, formatYen, withSign } from "../../helpers/format";
import useHistory from "../../hooks/pay/useHistory";

const TONES = { matched: "success", short: "danger", over: "accent", unchecked: "muted" };

export default function HistoryScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const [year, setYear] = useState(params.year);

  const renderItem = ({ item: { period, due, status, difference } }) => (
    <StripedRow
      stripe={TONES[status]}
      tone={TONES[status]}
      title={formatPeriod(period)}
      figure={t(`history.statuses.${status}`, { amount: withSign(difference, formatYen) })}
      details={[`${t("pay.due")} ${formatYen(due)}`]}
      onPress={() => navigation.popTo("Tabs", { screen: "Pay", params: { date: period.start } })}
    />
  );

  return (
    <Screen title={t("history.title")}>
      <YearPager year={year} onChange={setYear} />
      <Loaded query={useHistory(params.shopId, year)}>
        {({ periods, shortfall }) => (
          <List
            data={periods}
            keyExtractor={(item) => item.period.start}
            renderItem={renderItem}
            ListHeaderComponent={
              <View style={layout.stack}>
                <Hero
                  icon={History}
                  label={t("history.shortfall")}
                  figure={formatYen(shortfall)}
                  below={t("history.shortfallHint")}
                />
                <Caption>{t("history.periods")}</Caption>
              </View>
            }
            ListEmptyComponent={
              <Message icon={History} title={t("export.empty")} text={t("history.emptyHint")} />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
