import { useTranslation } from "react-i18next";
import { formatDate, formatPeriod, formatYen, joinParts, withSign } from "../../helpers/format";
import { STATE_TONES, stateText } from "../../helpers/paydayWords";
import StripedRow from "../common/StripedRow";

/** A period in a list, with where it stands. */
export default function AccountRow({ account, onPress }) {
  const { t } = useTranslation();
  const { period, state, payDay, expected, carriedOn, repaid, balance, isAccepted, isSkipped } =
    account;
  return (
    <StripedRow
      stripe={STATE_TONES[state]}
      tone={STATE_TONES[state]}
      title={formatPeriod(period)}
      figure={stateText(account)}
      details={[
        `${t("pay.due")} ${formatYen(expected)}`,
        joinParts([
          state === "waiting" && payDay && t("payDay.on", { date: formatDate(payDay) }),
          carriedOn > 0 && t("history.carriedOn", { amount: formatYen(carriedOn) }),
          isSkipped && t("history.skipped"),
          repaid > 0 && t("history.repaid", { amount: formatYen(repaid) }),
          isAccepted && t("history.accepted", { amount: withSign(balance, formatYen) }),
        ]),
      ]}
      onPress={onPress}
    />
  );
}
