import { useTranslation } from "react-i18next";
import { Cloud, History } from "../../assets/icons";
import { formatHoldings } from "../../helpers/backupWords";
import { formatSavedAt, joinParts } from "../../helpers/format";
import { Hint } from "../common/Card";
import { MenuGroup, MenuItem } from "../common/Menu";

export default function CloudFiles({ latest, earlier, isICloud, onOpen }) {
  const { t } = useTranslation();
  const item = (icon, file) => (
    <MenuItem
      key={file.name}
      icon={icon}
      label={formatSavedAt(file.savedAt)}
      hint={joinParts([file === latest[0] && t("restore.suggested"), formatHoldings(file.counts)])}
      onPress={() => onOpen(file.name)}
    />
  );

  return (
    <>
      <MenuGroup title={t("restore.inCloud")}>
        {latest.length === 0 && <Hint>{t("restore.noneYet")}</Hint>}
        {latest.map((file) => item(Cloud, file))}
        {isICloud && <Hint>{t("restore.noneInICloud")}</Hint>}
      </MenuGroup>
      {earlier.length > 0 && (
        <MenuGroup title={t("restore.earlier")}>
          {earlier.map((file) => item(History, file))}
        </MenuGroup>
      )}
    </>
  );
}
