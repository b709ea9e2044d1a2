import { useTranslation } from "react-i18next";
import { HandCoins } from "../../assets/icons";
import { totalOwed } from "../../domain/payday/account";
import { formatPeriod, formatYen } from "../../helpers/format";
import Button from "../common/Button";
import Notice from "../common/Notice";
import Txt from "../common/Txt";

/** Names the `earlier` periods whose shortfall her extra amount equals. */
export default function SettleOffer({ earlier, extra, onSettle }) {
  const { t } = useTranslation();
  const isOne = earlier.length === 1;
  const rounding = Math.abs(extra - totalOwed(earlier));
  const values = {
    amount: formatYen(extra),
    period: formatPeriod(earlier[0].period),
    count: earlier.length,
  };
  return (
    <Notice icon={HandCoins} text={t(isOne ? "owed.equals" : "owed.equalsAll", values)}>
      {rounding > 0 && (
        <Txt variant="small">{t("owed.rounding", { amount: formatYen(rounding) })}</Txt>
      )}
      {onSettle && (
        <Button
          label={t(isOne ? "owed.settle" : "owed.settleAll", values)}
          onPress={() => onSettle(earlier)}
        />
      )}
    </Notice>
  );
}
