import { useTranslation } from "react-i18next";
import Loaded from "../../components/common/Loaded";
import Screen from "../../components/common/Screen";
import LineDetail from "../../components/pay/LineDetail";
import useStatementInFull from "../../hooks/pay/useStatementInFull";

export default function StatementLineScreen({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <Screen title={t("statement.howWorkedOut")}>
      <Loaded query={useStatementInFull(params)}>
        {(view) => <LineDetail view={view} rowKey={params.rowKey} />}
      </Loaded>
    </Screen>
  );
}
