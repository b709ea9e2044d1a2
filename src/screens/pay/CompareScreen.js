import { useTranslation } from "react-i18next";
import Loaded from "../../components/common/Loaded";
import Screen from "../../components/common/Screen";
import CompareForm from "../../components/compare/CompareForm";
import { useStatementForEditor } from "../../hooks/pay/useComparison";

export default function CompareScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const openPeriod = (date) => navigation.replace("Compare", { ...params, date });
  return (
    <Screen title={t("compare.open")}>
      <Loaded query={useStatementForEditor(params)}>
        {(view) => (
          <CompareForm
            view={view}
            startsWithPaste={Boolean(params.paste)}
            onOpenPeriod={openPeriod}
          />
        )}
      </Loaded>
    </Screen>
  );
}
