import { useTranslation } from "react-i18next";
import { reasonsFor } from "../../domain/payday/reasons";
import { comparePayslip } from "../../domain/payslip";
import { formatEffect } from "../../helpers/comparisonWords";
import { Hint } from "../common/Card";
import Notice from "../common/Notice";
import Findings from "../compare/Findings";
import Causes from "./Causes";
import SettleOffer from "./SettleOffer";
import ShareOutOffer from "./ShareOutOffer";

/** What lies behind a difference: first what she has found, and only then guesses. */
export default function Difference({ view, act, go }) {
  const { t } = useTranslation();
  const { account, payslip, paidAlong } = view;
  if (account.state === "settled") return null;
  const comparison = comparePayslip(view);
  const findings = comparison.isTyped && <Findings comparison={comparison} />;
  if (account.balance === 0) return findings;

  const { settlements, mixUp, explanations, explained, beforeTax } = reasonsFor(view);
  // That no guess fits goes without saying after these.
  const isAnswered = mixUp !== null || comparison.isTyped || payslip.payments.length > 1;
  return (
    <>
      {mixUp && <Notice text={t(`pay.${mixUp}`)} />}
      {!mixUp && account.state !== "unpaid" && (
        <Hint>
          {t(beforeTax === 0 ? "pay.onlyTax" : "pay.beforeTax", {
            amount: formatEffect(beforeTax),
          })}
        </Hint>
      )}
      {payslip.accepted !== null && (
        <Notice text={t("owed.lapsed", { amount: formatEffect(payslip.accepted) })} />
      )}
      {settlements.map((earlier) => (
        <SettleOffer
          key={earlier[0].period.start}
          earlier={earlier}
          extra={account.balance}
          onSettle={act?.settle}
        />
      ))}
      {act && paidAlong.length > 0 && <ShareOutOffer others={paidAlong} onAccept={act.shareOut} />}
      {findings}
      {account.state === "unpaid" && account.isDue && <Hint>{t("pay.unpaidHint")}</Hint>}
      {explanations && (explanations.length > 0 || !isAnswered) && (
        <Causes
          view={view}
          explanations={explanations}
          difference={explained}
          beforeTax={beforeTax}
          readOnly={!act}
          onAddEntry={go.addEntry}
        />
      )}
      {settlements.length === 0 && <Hint>{t("pay.askTheShop")}</Hint>}
    </>
  );
}
