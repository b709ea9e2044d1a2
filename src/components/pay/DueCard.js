import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Banknote, CalendarClock, HandCoins } from "../../assets/icons";
import { closingYearOf, totalOwed } from "../../domain/payday/account";
import { formatPeriod, formatYen, joinParts } from "../../helpers/format";
import { payDayText } from "../../helpers/paydayWords";
import useOpenOnPay from "../../hooks/pay/useOpenOnPay";
import useOutlook from "../../hooks/pay/useOutlook";
import { MenuGroup, MenuItem } from "../common/Menu";

/** What is due and when, and what is still owed. It draws nothing if there is neither. */
export default function DueCard({ shopId }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const openOnPay = useOpenOnPay();
  const { today, toCheck, next, owing = [] } = useOutlook(shopId).data ?? {};
  if (!toCheck && !next && owing.length === 0) return null;

  const item = (account, icon, note) => (
    <MenuItem
      icon={icon}
      label={payDayText(account, today)}
      hint={joinParts([formatPeriod(account.span), note])}
      value={formatYen(account.expected)}
      onPress={() => openOnPay(account.period)}
    />
  );
  return (
    <MenuGroup>
      {toCheck && item(toCheck, Banknote, t("payDay.check"))}
      {next && item(next, CalendarClock, next.isRunning && t("payDay.soFar"))}
      {owing.length > 0 && (
        <MenuItem
          icon={HandCoins}
          label={t("owed.title")}
          hint={
            owing.length === 1
              ? formatPeriod(owing[0].period)
              : t("units.periods", { count: owing.length })
          }
          value={formatYen(totalOwed(owing))}
          onPress={() => navigate("History", { shopId, year: closingYearOf(owing.at(-1).period) })}
        />
      )}
    </MenuGroup>
  );
}
