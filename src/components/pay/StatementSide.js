import { useTranslation } from "react-i18next";
import { CalendarPlus } from "../../assets/icons";
import useActualPaid from "../../hooks/pay/useActualPaid";
import usePeriodActions from "../../hooks/pay/usePeriodActions";
import BelowTheFold from "../common/BelowTheFold";
import Card from "../common/Card";
import Message from "../common/Message";
import Notice from "../common/Notice";
import AddButtons from "./AddButtons";
import CarryCard from "./CarryCard";
import PayslipCard from "./PayslipCard";
import PeriodDetails from "./PeriodDetails";
import PeriodHero from "./PeriodHero";
import StatementCard from "./StatementCard";
import UntimedNights from "./UntimedNights";

/** The pay check leads once a period has closed. Until then it follows the statement. */
export default function StatementSide({ view, readOnly, isTurning, go }) {
  const { t } = useTranslation();
  const { input, statement, account, payslip } = view;
  const paid = useActualPaid(view);
  const actions = usePeriodActions(view, { onAct: paid.reset, show: go.period });
  const act = readOnly ? null : actions;
  const isEmpty = input.shifts.length + input.entries.length === 0;
  const check = <PayslipCard view={view} paid={paid} isTurning={isTurning} act={act} go={go} />;

  return (
    <>
      <PeriodHero statement={statement} account={account} />
      {statement.provisional && <Notice text={t("pay.provisional")} />}
      <UntimedNights input={input} />
      {!account.isRunning && check}
      {!readOnly && <AddButtons go={go} />}
      {isEmpty ? (
        <Card>
          <Message icon={CalendarPlus} title={t("pay.empty")} text={t("pay.emptyHint")} />
        </Card>
      ) : (
        <StatementCard statement={statement} onOpen={go.line} />
      )}
      <CarryCard account={account} takesCarry={payslip.takesCarry} onChange={act?.setCarry} />
      {account.isRunning && check}
      <BelowTheFold>{!isEmpty && <PeriodDetails view={view} />}</BelowTheFold>
    </>
  );
}
