import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { MoonStar, Plus } from "../../assets/icons";
import { formatDate, formatPeriod, formatYen, joinParts } from "../../helpers/format";
import Button from "../common/Button";
import Card from "../common/Card";
import FigureRow from "../common/FigureRow";
import Hero from "../common/Hero";
import { Body } from "../common/Screen";
import NextTiers from "../pay/NextTiers";
import SyncBanner from "../settings/SyncBanner";
import ShopBar from "../shop/ShopBar";
import ClockPanel from "./ClockPanel";
import TonightsVisits from "./TonightsVisits";

export default function TodayView({ shop, shops, today }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { date, estimate, periodSoFar, shifts, backs, nextTiers } = today;

  const footer = !shop.readOnly && (
    <Button
      icon={Plus}
      label={t("visit.add")}
      onPress={() => navigate("VisitEditor", { shopId: shop.id, date })}
    />
  );
  return (
    <Body footer={footer}>
      {shops.length > 1 && <ShopBar shops={shops} shop={shop} />}
      <Hero
        icon={MoonStar}
        above={t("today.businessDay", { date: formatDate(date) })}
        label={t("today.estimate")}
        figure={formatYen(estimate)}
        below={shop.name}
      />
      <ClockPanel shop={shop} shops={shops} today={today} />
      <TonightsVisits shifts={shifts} backs={backs} readOnly={shop.readOnly} />
      <SyncBanner />
      <Card>
        <FigureRow
          title={t("today.periodSoFar")}
          figure={formatYen(periodSoFar.gross)}
          details={[
            formatPeriod(periodSoFar.period),
            joinParts([
              t("units.daysWorked", { count: periodSoFar.daysWorked }),
              `${t("pay.net")} ${formatYen(periodSoFar.net)}`,
            ]),
          ]}
          onPress={() => navigate("Pay", { date: null })}
        />
      </Card>
      <NextTiers tiers={nextTiers} />
    </Body>
  );
}
