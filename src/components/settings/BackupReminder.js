import { useTranslation } from "react-i18next";
import { CloudOff } from "../../assets/icons";
import useBackup from "../../hooks/settings/useBackup";
import Button from "../common/Button";
import Notice from "../common/Notice";
import CodeSheet from "./CodeSheet";

export default function BackupReminder() {
  const { t } = useTranslation();
  const { codeQuestion, isBusy, saveFile, dismissReminder } = useBackup();
  return (
    <Notice icon={CloudOff} text={t("backup.reminder")}>
      <Button kind="outlined" label={t("backup.saveFile")} disabled={isBusy} onPress={saveFile} />
      <Button kind="quiet" label={t("backup.noThanks")} onPress={dismissReminder} />
      {codeQuestion && <CodeSheet {...codeQuestion} />}
    </Notice>
  );
}
