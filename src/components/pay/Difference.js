import { useTranslation } from "react-i18next";
import { differenceBeforeTax } from "../../domain/pay";
import { amountToExplain, mixUpIn } from "../../domain/payday/doubts";
import { settlementsFor } from "../../domain/payday/settling";
import { comparePayslip } from "../../domain/payslip";
import { formatYen, withSign } from "../../helpers/format";
import { Hint } from "../common/Card";
import Notice from "../common/Notice";
import Findings from "../compare/Findings";
import Causes from "./Causes";
import SettleOffer from "./SettleOffer";

function BeforeTax({ view: { input, account, payslip } }) {
  const { t } = useTranslation();
  const yen = differenceBeforeTax(input, amountToExplain(account), payslip.actualWithheld);
  const [after, before] = [account.difference, yen].map((each) =>
    each === 0 ? formatYen(0) : withSign(each, formatYen),
  );
  return <Hint>{t("pay.beforeTax", { after, before })}</Hint>;
}

/** What lies behind a difference: first what she has found, and only then guesses. */
export default function Difference({ view, act, go }) {
  const { t } = useTranslation();
  const { account, owing, payslip } = view;
  if (account.state === "settled") return null;
  const comparison = comparePayslip(view);
  const findings = comparison.isTyped && <Findings comparison={comparison} />;
  if (account.balance === 0) return findings;

  const settlements = settlementsFor(account, owing);
  const mixUp = mixUpIn(view);
  const isAccountedFor = settlements.length > 0 || account.paid === 0;
  return (
    <>
      {payslip.accepted !== null && (
        <Notice text={t("owed.lapsed", { amount: withSign(payslip.accepted, formatYen) })} />
      )}
      {settlements.map((earlier) => (
        <SettleOffer key={earlier[0].period.start} earlier={earlier} onSettle={act?.settle} />
      ))}
      {mixUp ? <Notice text={t(`pay.${mixUp}`)} /> : <BeforeTax view={view} />}
      {findings}
      {account.state === "unpaid" && <Hint>{t("pay.unpaidHint")}</Hint>}
      {!isAccountedFor && (
        <Causes
          view={view}
          // Once part of a shortfall has been made up, no cause could fit the rest.
          isAnswered={mixUp !== null || comparison.isTyped || payslip.payments.length > 1}
          readOnly={!act}
          onAddEntry={go.addEntry}
        />
      )}
      {settlements.length === 0 && <Hint>{t("pay.askTheShop")}</Hint>}
    </>
  );
}
