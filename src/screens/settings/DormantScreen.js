import { useTranslation } from "react-i18next";
import Card from "../../components/common/Card";
import EditorBody from "../../components/common/EditorBody";
import { FormText } from "../../components/common/FormFields";
import Screen from "../../components/common/Screen";
import useDormantEditor from "../../hooks/settings/useDormantEditor";

export default function DormantScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("settings.dormant")}>
      <EditorBody editor={useDormantEditor()}>
        <Card>
          <FormText
            name="dormantDays"
            kind="count"
            label={t("settings.dormantDays")}
            hint={t("settings.dormantHint")}
          />
        </Card>
      </EditorBody>
    </Screen>
  );
}
