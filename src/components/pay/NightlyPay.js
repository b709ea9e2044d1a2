import { useTranslation } from "react-i18next";
import { Check } from "../../assets/icons";
import { textOf } from "../../domain/input/typed";
import { formatPeriod, formatYen } from "../../helpers/format";
import useActualPaid from "../../hooks/pay/useActualPaid";
import useOpenOnPay from "../../hooks/pay/useOpenOnPay";
import useStatement from "../../hooks/pay/useStatement";
import Button from "../common/Button";
import Card from "../common/Card";
import FigureRow from "../common/FigureRow";
import Loaded from "../common/Loaded";
import AmountField from "./AmountField";
import Verdict from "./Verdict";

function Receipt({ view }) {
  const { t } = useTranslation();
  const { period, account, payslip } = view;
  const paid = useActualPaid(view);
  const openOnPay = useOpenOnPay();
  const amount = formatYen(account.expected);

  return (
    <Card>
      <FigureRow
        title={t("payDay.tonight")}
        figure={amount}
        details={[
          formatPeriod(period),
          account.carried > 0 && t("carry.inHero", { amount: formatYen(account.carried) }),
          account.carriedOn > 0 && t("carry.on", { amount: formatYen(account.carriedOn) }),
        ]}
      />
      {payslip.payments.length <= 1 && <AmountField paid={paid} hint={null} />}
      {paid.isSaved && <Verdict account={account} />}
      {account.received === null && paid.text === "" && account.expected >= 0 && (
        <Button
          icon={Check}
          label={t("payDay.received", { amount })}
          onPress={() => paid.change(textOf(account.expected))}
        />
      )}
      {account.balance !== 0 && (
        <Button kind="outlined" label={t("payDay.seeWhy")} onPress={() => openOnPay(period)} />
      )}
    </Card>
  );
}

/** For a night that is paid that night: what its saved records make due, and what she received. */
export default function NightlyPay({ shopId, date }) {
  return (
    <Loaded query={useStatement(shopId, date)}>
      {(view) => <Receipt view={view} key={view.period.start} />}
    </Loaded>
  );
}
