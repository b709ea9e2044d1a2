import { useTranslation } from "react-i18next";
import Loaded from "../../components/common/Loaded";
import Screen from "../../components/common/Screen";
import CompareForm from "../../components/pay/CompareForm";
import { useStatementForEditor } from "../../hooks/pay/useComparison";

export default function CompareScreen({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <Screen title={t("compare.open")}>
      <Loaded query={useStatementForEditor(params)}>{(view) => <CompareForm view={view} />}</Loaded>
    </Screen>
  );
}
