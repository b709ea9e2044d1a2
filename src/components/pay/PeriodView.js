import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CalendarPlus, Plus, Wallet } from "../../assets/icons";
import { layout } from "../../assets/theme";
import { formatYen, joinParts } from "../../helpers/format";
import useDestinations from "../../hooks/pay/useDestinations";
import Button from "../common/Button";
import Card from "../common/Card";
import Hero from "../common/Hero";
import Message from "../common/Message";
import Notice from "../common/Notice";
import PayslipCard from "./PayslipCard";
import PeriodDetails from "./PeriodDetails";
import StatementCard from "./StatementCard";

export default function PeriodView({ view, readOnly }) {
  const { t } = useTranslation();
  const { period, input, statement } = view;
  const go = useDestinations(view);
  const isEmpty = input.shifts.length + input.entries.length === 0;

  return (
    <>
      <Hero
        icon={Wallet}
        label={t(statement.advances > 0 ? "pay.due" : "pay.net")}
        figure={formatYen(statement.due)}
        below={joinParts([
          t("units.daysWorked", { count: statement.daysWorked }),
          statement.netPerHour !== null &&
            t("pay.perHour", { amount: formatYen(statement.netPerHour) }),
        ])}
      />
      {statement.provisional && <Notice text={t("pay.provisional")} />}
      {!readOnly && (
        <View style={layout.wrap}>
          <Button
            kind="outlined"
            icon={CalendarPlus}
            label={t("shift.add")}
            onPress={go.addShift}
            style={layout.grow}
          />
          <Button
            kind="outlined"
            icon={Plus}
            label={t("entry.add")}
            onPress={go.addEntry}
            style={layout.grow}
          />
        </View>
      )}
      <PayslipCard key={period.start} view={view} readOnly={readOnly} go={go} />
      {isEmpty ? (
        <Card>
          <Message icon={CalendarPlus} title={t("pay.empty")} text={t("pay.emptyHint")} />
        </Card>
      ) : (
        <StatementCard statement={statement} onOpen={go.line} />
      )}
      {!isEmpty && <PeriodDetails view={view} go={go} />}
    </>
  );
}
