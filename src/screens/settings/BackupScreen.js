import { useTranslation } from "react-i18next";
import { Cloud, Download, RotateCcw } from "../../assets/icons";
import Button from "../../components/common/Button";
import Card from "../../components/common/Card";
import { MenuGroup, MenuItem } from "../../components/common/Menu";
import Notice from "../../components/common/Notice";
import Screen, { Body } from "../../components/common/Screen";
import CodeSheet from "../../components/settings/CodeSheet";
import RecoveryCode from "../../components/settings/RecoveryCode";
import SyncCard from "../../components/settings/SyncCard";
import { formatSavedAt } from "../../helpers/format";
import useBackup from "../../hooks/settings/useBackup";
import useFreshSyncStatus from "../../hooks/settings/useFreshSyncStatus";

export default function BackupScreen({ navigation: { navigate } }) {
  const { t } = useTranslation();
  const status = useFreshSyncStatus();
  const backup = useBackup();
  const { code, codeQuestion } = backup;
  const offer = status?.offer;

  return (
    <Screen title={t("backup.title")}>
      <Body>
        {offer && (
          <Notice icon={Cloud} text={t("backup.offer", { date: formatSavedAt(offer.savedAt) })}>
            <Button
              label={t("backup.review")}
              onPress={() => navigate("Restore", { fileName: offer.name })}
            />
            <Button
              kind="outlined"
              label={t("backup.decline")}
              onPress={() => backup.decline(offer)}
            />
          </Notice>
        )}
        {status?.moved && !offer && (
          <Notice icon={Cloud} text={t("backup.moved")}>
            <Button
              label={t("restore.fromCloud")}
              onPress={() => navigate("Restore", { searchCloud: true })}
            />
            <Button kind="outlined" label={t("backup.decline")} onPress={backup.turnOff} />
          </Notice>
        )}
        {status && <SyncCard status={status} backup={backup} />}
        <MenuGroup>
          <MenuItem
            icon={Download}
            label={t("backup.saveFile")}
            hint={t("backup.saveFileHint")}
            onPress={backup.saveFile}
          />
          <MenuItem
            icon={RotateCcw}
            label={t("restore.title")}
            hint={t("restore.hint")}
            onPress={() => navigate("Restore")}
          />
        </MenuGroup>
        {code ? (
          <Card title={t("backup.code")}>
            <RecoveryCode code={code} />
          </Card>
        ) : null}
      </Body>
      {codeQuestion && <CodeSheet {...codeQuestion} />}
    </Screen>
  );
}
