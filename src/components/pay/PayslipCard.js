import { useState } from "react";
import { isAmountInDoubt, isLikelyMisplaced } from "../../domain/payday/doubts";
import Card from "../common/Card";
import AmountField from "./AmountField";
import AssignSheet from "./AssignSheet";
import Difference from "./Difference";
import PaymentChips from "./PaymentChips";
import { PaymentRows, RepaymentRows } from "./PaymentRows";
import PaymentSheet from "./PaymentSheet";
import PeriodLinks from "./PeriodLinks";
import Verdict from "./Verdict";
import WhichPeriod from "./WhichPeriod";

/** What she received for a period, and how it compares. `act` is null in a read-only shop. */
export default function PayslipCard({ view, paid, isTurning, act, go }) {
  const { account, payslip } = view;
  const { payments } = payslip;
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  function open(chosen) {
    paid.reset();
    setSheet(chosen);
  }
  const editPayment = (index) => open({ index });
  const hasVerdict = paid.isSaved && !isLikelyMisplaced(view);

  return (
    <Card>
      {payments.length > 1 ? (
        <PaymentRows payments={payments} received={account.received} onOpen={act && editPayment} />
      ) : (
        <AmountField paid={paid} readOnly={!act || isTurning} />
      )}
      <RepaymentRows account={account} onTakeBack={act?.takeBack} onShow={go.period} />
      {hasVerdict && <Verdict account={account} />}
      {act && paid.isSaved && isAmountInDoubt(view) && <WhichPeriod view={view} act={act} />}
      {hasVerdict && paid.isSettled && <Difference view={view} act={act} go={go} />}
      {act && hasVerdict && (
        <PaymentChips
          view={view}
          act={act}
          onPayment={editPayment}
          onAssign={() => open({ assigns: true })}
        />
      )}
      <PeriodLinks account={account} readOnly={!act} go={go} />
      {sheet?.assigns && <AssignSheet view={view} onClose={close} />}
      {sheet?.index >= 0 && <PaymentSheet view={view} index={sheet.index} onClose={close} />}
    </Card>
  );
}
