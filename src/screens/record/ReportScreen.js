import { useTranslation } from "react-i18next";
import Loaded from "../../components/common/Loaded";
import Screen from "../../components/common/Screen";
import ReportView from "../../components/record/ReportView";
import useStatementInFull from "../../hooks/pay/useStatementInFull";

export default function ReportScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  return (
    <Screen title={t("report.open")}>
      <Loaded query={useStatementInFull(params)}>
        {(view) => (
          <ReportView view={view} onDocument={() => navigation.navigate("Document", params)} />
        )}
      </Loaded>
    </Screen>
  );
}
