import { useTranslation } from "react-i18next";
import { Wallet } from "../../assets/icons";
import { formatDate, formatYen, joinParts } from "../../helpers/format";
import Hero from "../common/Hero";

export default function PeriodHero({ statement, account: { payDay, due, carried } }) {
  const { t } = useTranslation();
  return (
    <Hero
      icon={Wallet}
      above={payDay && t("payDay.on", { date: formatDate(payDay) })}
      label={t(statement.advances + carried > 0 ? "pay.due" : "pay.net")}
      figure={formatYen(due - carried)}
      below={joinParts([
        carried > 0 && t("carry.inHero", { amount: formatYen(carried) }),
        t("units.daysWorked", { count: statement.daysWorked }),
        statement.netPerHour !== null &&
          t("pay.perHour", { amount: formatYen(statement.netPerHour) }),
      ])}
    />
  );
}
