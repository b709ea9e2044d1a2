import { useTranslation } from "react-i18next";
import { mixUpIn } from "../../domain/payday/doubts";
import { settlementsFor } from "../../domain/payday/settling";
import { formatYen, withSign } from "../../helpers/format";
import { Hint } from "../common/Card";
import Notice from "../common/Notice";
import Causes from "./Causes";
import SettleOffer from "./SettleOffer";

/** What lies behind a difference that is still open. */
export default function Difference({ view, act, go }) {
  const { t } = useTranslation();
  const { account, owing, payslip } = view;
  if (account.balance === 0 || account.isAccepted) return null;

  const settlements = settlementsFor(account, owing);
  if (settlements.length > 0) {
    return settlements.map((earlier) => (
      <SettleOffer key={earlier[0].period.start} earlier={earlier} onSettle={act?.settle} />
    ));
  }

  const mixUp = mixUpIn(view);
  return (
    <>
      {payslip.accepted !== null && (
        <Notice text={t("owed.lapsed", { amount: withSign(payslip.accepted, formatYen) })} />
      )}
      {mixUp && <Notice text={t(`pay.${mixUp}`)} />}
      {account.paid === 0 ? (
        account.state === "unpaid" && <Hint>{t("pay.unpaidHint")}</Hint>
      ) : (
        <Causes view={view} isAnswered={mixUp !== null} readOnly={!act} onAddEntry={go.addEntry} />
      )}
      <Hint>{t("pay.askTheShop")}</Hint>
    </>
  );
}
