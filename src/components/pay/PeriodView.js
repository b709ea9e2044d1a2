import { memo, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CalendarPlus, Plus, Wallet } from "../../assets/icons";
import { layout } from "../../assets/theme";
import { comparePayslip, nextTiers } from "../../domain/pay";
import { formatYen, joinParts } from "../../helpers/format";
import useAfterPaint from "../../hooks/common/useAfterPaint";
import useDestinations from "../../hooks/pay/useDestinations";
import Button from "../common/Button";
import Card from "../common/Card";
import Hero from "../common/Hero";
import Message from "../common/Message";
import Notice from "../common/Notice";
import DayList from "./DayList";
import DaysChart from "./DaysChart";
import NextTiers from "./NextTiers";
import PayslipCard from "./PayslipCard";
import StatementCard from "./StatementCard";
import TaxCard from "./TaxCard";

/** Below the fold, so it is drawn after the tap has been answered. */
const Details = memo(function Details({ view, go }) {
  const { period, input, statement, payslip, today } = view;
  const tiers = useMemo(
    () => (period.end >= today ? nextTiers(input) : []),
    [input, period, today],
  );
  const { aboveStatutory } = useMemo(
    () => comparePayslip(input, statement, payslip),
    [input, statement, payslip],
  );
  return (
    <>
      <NextTiers tiers={tiers} />
      <TaxCard
        statement={statement}
        withholding={input.terms.withholding}
        aboveStatutory={aboveStatutory}
      />
      {statement.days.length > 0 && period.start !== period.end && (
        <DaysChart period={period} days={statement.days} />
      )}
      <DayList input={input} days={statement.days} onOpen={go.day} />
    </>
  );
});

export default memo(function PeriodView({ view, readOnly }) {
  const { t } = useTranslation();
  const { period, input, statement } = view;
  const go = useDestinations(view);
  const later = useAfterPaint(view);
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
      {later?.period.start === period.start && !isEmpty && <Details view={later} go={go} />}
    </>
  );
});
