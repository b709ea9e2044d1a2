import { useTranslation } from "react-i18next";
import { HandCoins } from "../../assets/icons";
import { spanOf, totalExpected } from "../../domain/payday/account";
import { formatPeriod, formatYen } from "../../helpers/format";
import Button from "../common/Button";
import Notice from "../common/Notice";

/** Asks whether her amount also pays the `others`, which have none of their own. */
export default function ShareOutOffer({ others, onAccept }) {
  const { t } = useTranslation();
  const values = { period: formatPeriod(spanOf(others)), amount: formatYen(totalExpected(others)) };
  return (
    <Notice icon={HandCoins} text={t("owed.paidAlong", values)}>
      <Button label={t("owed.shareOut")} onPress={onAccept} />
    </Notice>
  );
}
