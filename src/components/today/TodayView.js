import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { MoonStar, Plus } from "../../assets/icons";
import { formatDate, formatPeriod, formatYen, joinParts } from "../../helpers/format";
import useClock from "../../hooks/today/useClock";
import BelowTheFold from "../common/BelowTheFold";
import Button from "../common/Button";
import Card from "../common/Card";
import FigureRow from "../common/FigureRow";
import Hero from "../common/Hero";
import Notice from "../common/Notice";
import { Body } from "../common/Screen";
import DueCard from "../pay/DueCard";
import NextTiers from "../pay/NextTiers";
import NightlyPay from "../pay/NightlyPay";
import SyncBanner from "../settings/SyncBanner";
import ShopBar from "../shop/ShopBar";
import ClockPanel from "./ClockPanel";
import ForgottenNotice from "./ForgottenNotice";
import { LastNightCard, TonightCard } from "./NightCards";
import TonightsVisits from "./TonightsVisits";

export default function TodayView({ shop, shops, today }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { date, estimate, periodSoFar, shifts, terms, forgotten, lastNight, misdated } = today;
  const clock = useClock(shop.id, today);
  const openNight = (day) => navigate("Night", { shopId: shop.id, date: day });

  // On the floor her tables come first, and afterwards what was saved.
  const tonight = (
    <TonightCard today={today} readOnly={shop.readOnly} onOpen={() => openNight(date)} />
  );
  const footer = !shop.readOnly && (
    <Button
      icon={Plus}
      label={t("visit.add")}
      onPress={() => navigate("VisitEditor", { shopId: shop.id })}
    />
  );
  return (
    // The question about a forgotten shift is at the top, so the page starts there again.
    <Body key={forgotten?.id} footer={footer}>
      {shops.length > 1 && <ShopBar shops={shops} shop={shop} />}
      {forgotten && <ForgottenNotice shift={forgotten} today={date} onEnd={clock.clockOut} />}
      {misdated && misdated !== forgotten?.businessDate && (
        <Notice text={t("today.misdated", { date: formatDate(misdated, "fullDate") })}>
          <Button kind="outlined" label={t("today.fixDate")} onPress={() => openNight(misdated)} />
        </Notice>
      )}
      <Hero
        icon={MoonStar}
        above={t("today.businessDay", { date: formatDate(date) })}
        label={t("today.estimate")}
        figure={formatYen(estimate)}
        below={shop.name}
      />
      <ClockPanel
        shop={shop}
        shops={shops}
        today={today}
        clock={clock}
        onOpen={() => openNight(date)}
      />
      {today.paidTonight && !shop.readOnly && (
        <NightlyPay shopId={shop.id} date={today.paidTonight} />
      )}
      {!today.running && tonight}
      {lastNight && !today.running && (
        <LastNightCard night={lastNight} onOpen={() => openNight(lastNight?.date)} />
      )}
      <TonightsVisits shifts={shifts} backs={terms.backs} readOnly={shop.readOnly} />
      {today.running && tonight}
      <DueCard shopId={shop.id} />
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
          onPress={() => navigate("Pay", { date, side: "statement" })}
        />
      </Card>
      <BelowTheFold>
        <NextTiers input={today.input} />
      </BelowTheFold>
    </Body>
  );
}
