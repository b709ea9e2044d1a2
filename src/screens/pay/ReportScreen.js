import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Copy, Share2 } from "../../assets/icons";
import { layout } from "../../assets/theme";
import Button from "../../components/common/Button";
import Card, { Hint } from "../../components/common/Card";
import Loaded from "../../components/common/Loaded";
import Screen, { Body } from "../../components/common/Screen";
import Txt from "../../components/common/Txt";
import { reportOf } from "../../domain/export/report";
import { reportText } from "../../helpers/reportText";
import usePassText from "../../hooks/common/usePassText";
import useStatementInFull from "../../hooks/pay/useStatementInFull";

function Report({ text }) {
  const { t } = useTranslation();
  const pass = usePassText();
  const footer = (
    <View style={layout.wrap}>
      <Button
        kind="outlined"
        icon={Copy}
        label={t("common.copy")}
        onPress={() => pass.copy(text)}
        style={layout.half}
      />
      <Button
        icon={Share2}
        label={t("common.share")}
        onPress={() => pass.share(text)}
        style={layout.half}
      />
    </View>
  );
  return (
    <Body footer={footer}>
      <Hint>{t("report.hint")}</Hint>
      <Card>
        <Txt selectable variant="small">
          {text}
        </Txt>
      </Card>
    </Body>
  );
}

export default function ReportScreen({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <Screen title={t("report.open")}>
      <Loaded query={useStatementInFull(params)}>
        {(view) => <Report text={reportText(reportOf(view))} />}
      </Loaded>
    </Screen>
  );
}
