import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CalendarCheck, Check, HandCoins, Plus, Undo2 } from "../../assets/icons";
import { layout } from "../../assets/theme";
import { isAmountInDoubt } from "../../domain/payday/doubts";
import { repayableBy } from "../../domain/payday/settling";
import { formatDate } from "../../helpers/format";
import Chip from "../common/Chip";

/** What she can do about a period's payments, as far as it applies now. */
export default function PaymentChips({ view, act, onPayment, onAssign }) {
  const { t } = useTranslation();
  const { account, owing, payslip, isToCheck } = view;
  const { payments } = payslip;
  const isOpen = account.balance !== 0 && !account.isAccepted;
  const date = payments[0]?.date;

  const chips = [
    payments.length === 1 &&
      account.received > 0 && {
        icon: CalendarCheck,
        label: date ? t("payments.paidOn", { date: formatDate(date) }) : t("payments.addDate"),
        onPress: () => onPayment(0),
      },
    (account.balance < 0 || payments.length > 1) && {
      icon: Plus,
      label: t("payments.add"),
      onPress: () => onPayment(payments.length),
    },
    isOpen &&
      !isAmountInDoubt(view) &&
      repayableBy(account, owing).length > 0 && {
        icon: HandCoins,
        label: t("owed.assign"),
        onPress: onAssign,
      },
    isOpen && !account.isRunning && { icon: Check, label: t("owed.accept"), onPress: act.accept },
    account.isAccepted && { icon: Undo2, label: t("owed.unaccept"), onPress: act.reopen },
    isToCheck && { label: t("pay.skip"), onPress: act.skip },
  ].filter(Boolean);
  if (chips.length === 0) return null;

  return (
    <View style={layout.wrap}>
      {chips.map((chip) => (
        <Chip key={chip.label} {...chip} />
      ))}
    </View>
  );
}
