import { useState } from "react";
import { useTranslation } from "react-i18next";
import Loaded from "../../components/common/Loaded";
import Screen from "../../components/common/Screen";
import HistoryList from "../../components/pay/HistoryList";
import useHistory from "../../hooks/pay/useHistory";
import useOpenOnPay from "../../hooks/pay/useOpenOnPay";

export default function HistoryScreen({ route: { params } }) {
  const { t } = useTranslation();
  const [year, setYear] = useState(params.year);
  const query = useHistory(params.shopId, year);
  const openOnPay = useOpenOnPay();

  return (
    <Screen title={t("history.title")}>
      <Loaded query={query}>
        {(history) => <HistoryList history={history} onYear={setYear} onOpen={openOnPay} />}
      </Loaded>
    </Screen>
  );
}
