import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CalendarCheck, HandCoins, Plus } from "../../assets/icons";
import { layout } from "../../assets/theme";
import { isAmountInDoubt, isLikelyMisplaced } from "../../domain/payday/doubts";
import { repayableBy } from "../../domain/payday/settling";
import { formatDate } from "../../helpers/format";
import Card from "../common/Card";
import Chip from "../common/Chip";
import AmountField from "./AmountField";
import AssignSheet from "./AssignSheet";
import Difference from "./Difference";
import { PaymentRows, RepaymentRows } from "./PaymentRows";
import PaymentSheet from "./PaymentSheet";
import PeriodLinks from "./PeriodLinks";
import Verdict from "./Verdict";
import WhichPeriod from "./WhichPeriod";

/** What she received for a period, and how it compares. `act` is null in a read-only shop. */
export default function PayslipCard({ view, paid, act, go }) {
  const { t } = useTranslation();
  const { account, owing, payslip } = view;
  const { payments } = payslip;
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  function open(chosen) {
    paid.reset();
    setSheet(chosen);
  }
  const editPayment = (index) => open({ index });
  const hasVerdict = paid.isSaved && !isLikelyMisplaced(view);
  const onlyDate = payments[0]?.date;

  return (
    <Card>
      {payments.length > 1 ? (
        <PaymentRows payments={payments} received={account.received} onOpen={act && editPayment} />
      ) : (
        <AmountField paid={paid} readOnly={!act} />
      )}
      <RepaymentRows account={account} onTakeBack={act?.takeBack} onShow={go.period} />
      {hasVerdict && <Verdict account={account} />}
      {act && paid.isSaved && isAmountInDoubt(view) && <WhichPeriod view={view} act={act} />}
      {hasVerdict && paid.isSettled && <Difference view={view} act={act} go={go} />}
      {act && hasVerdict && payments.length > 0 && (
        <View style={layout.wrap}>
          {payments.length === 1 && account.received > 0 && (
            <Chip
              icon={CalendarCheck}
              label={
                onlyDate
                  ? t("payments.paidOn", { date: formatDate(onlyDate) })
                  : t("payments.addDate")
              }
              onPress={() => editPayment(0)}
            />
          )}
          {(account.balance < 0 || payments.length > 1) && (
            <Chip
              icon={Plus}
              label={t("payments.add")}
              onPress={() => editPayment(payments.length)}
            />
          )}
          {repayableBy(account, owing).length > 0 && account.balance !== 0 && (
            <Chip
              icon={HandCoins}
              label={t("owed.assign")}
              onPress={() => open({ assigns: true })}
            />
          )}
        </View>
      )}
      <PeriodLinks view={view} act={act} go={go} />
      {sheet?.assigns && <AssignSheet view={view} onClose={close} />}
      {sheet?.index >= 0 && <PaymentSheet view={view} index={sheet.index} onClose={close} />}
    </Card>
  );
}
