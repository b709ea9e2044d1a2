import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FileSpreadsheet, Sparkles, Store } from "../../assets/icons";
import useBilling from "../../hooks/settings/useBilling";
import useUpgrade from "../../hooks/settings/useUpgrade";
import Button from "../common/Button";
import { MenuItem } from "../common/Menu";
import Notice from "../common/Notice";
import Sheet from "../common/Sheet";
import Txt from "../common/Txt";

const BENEFITS = { shops: Store, export: FileSpreadsheet, improve: Sparkles };

export default function UpgradeSheet() {
  const { t } = useTranslation();
  const { closeUpgrade } = useUpgrade();
  const { price, problem, isBusy, buy, restore } = useBilling();
  return (
    <Sheet title={t("pro.title")} onClose={closeUpgrade}>
      <View>
        {Object.entries(BENEFITS).map(([key, icon]) => (
          <MenuItem
            key={key}
            icon={icon}
            label={t(`pro.benefits.${key}`)}
            hint={t(`pro.benefitHints.${key}`)}
          />
        ))}
      </View>
      {price === null && <Notice text={t("pro.noStore")} />}
      {price ? (
        <Txt variant="figure" center>
          {price}
        </Txt>
      ) : null}
      {problem && <Notice tone="danger" text={problem} />}
      <Button label={t("pro.buy")} disabled={isBusy} onPress={buy} />
      <Button kind="quiet" label={t("pro.restore")} disabled={isBusy} onPress={restore} />
    </Sheet>
  );
}
