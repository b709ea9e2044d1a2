import { useTranslation } from "react-i18next";
import Loaded from "../../components/common/Loaded";
import Screen from "../../components/common/Screen";
import CompareForm from "../../components/compare/CompareForm";
import ReadOnlyComparison from "../../components/compare/ReadOnlyComparison";
import useShowOnPay from "../../hooks/night/useShowOnPay";
import { useStatementForEditor } from "../../hooks/pay/useComparison";
import useShops from "../../hooks/shop/useShops";

export default function CompareScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const readOnly = useShops().isReadOnly(params.shopId);
  const showOnPay = useShowOnPay();

  function openPeriod(date, pasted) {
    showOnPay(date);
    navigation.replace("Compare", { ...params, date, pasted });
  }
  return (
    <Screen title={t("compare.open")}>
      <Loaded query={useStatementForEditor(params)}>
        {(view) =>
          readOnly ? (
            <ReadOnlyComparison view={view} />
          ) : (
            <CompareForm view={view} pastedText={params.pasted} onOpenPeriod={openPeriod} />
          )
        }
      </Loaded>
    </Screen>
  );
}
