import { useTranslation } from "react-i18next";
import Card, { Hint } from "../../components/common/Card";
import EditorBody from "../../components/common/EditorBody";
import Screen from "../../components/common/Screen";
import CutoffField from "../../components/shop/CutoffField";
import useCutoffEditor from "../../hooks/settings/useCutoffEditor";
import useShops from "../../hooks/shop/useShops";

export default function CutoffScreen() {
  const { t } = useTranslation();
  const { shop } = useShops();
  return (
    <Screen title={t("shop.cutoff")}>
      <EditorBody editor={useCutoffEditor(shop)}>
        <Card title={shop.name}>
          <CutoffField />
          <Hint>{t("settings.cutoffKeeps")}</Hint>
        </Card>
      </EditorBody>
    </Screen>
  );
}
