import { useTranslation } from "react-i18next";
import { Cloud, CloudOff } from "../../assets/icons";
import { formatSavedAt } from "../../helpers/format";
import Button from "../common/Button";
import Card from "../common/Card";
import FigureRow from "../common/FigureRow";
import Notice from "../common/Notice";

export default function SyncCard({ status, backup }) {
  const { t } = useTranslation();
  const { location, enabled, last, failure, folderIsOnPhone, phoneOnly } = status;
  const button = (kind, label, onPress) => (
    <Button kind={kind} label={t(label)} disabled={backup.isBusy} onPress={onPress} />
  );

  return (
    <Card title={t("backup.sync")} hint={t(`backup.locations.${location ?? "none"}`)}>
      {phoneOnly ? (
        <Notice icon={CloudOff} text={t("backup.phoneOnly")} />
      ) : (
        <Notice icon={Cloud} tone="success" text={t(`backup.${status.state}`)} />
      )}
      {failure && <Notice tone="danger" text={t(`errors.${failure}`, status.failureDetails)} />}
      {folderIsOnPhone && <Notice tone="danger" text={t("backup.folderIsOnPhone")} />}
      {last && (
        <FigureRow
          title={t("backup.lastSynced")}
          figure={formatSavedAt(last.savedAt)}
          details={[last.fileName]}
        />
      )}
      {location && !enabled && button("filled", "backup.turnOn", backup.turnOn)}
      {enabled && button("filled", "backup.now", backup.backUpNow)}
      {enabled && location === "folder" && button("outlined", "backup.changeFolder", backup.turnOn)}
      {enabled && button("quiet", "backup.turnOff", backup.turnOff)}
    </Card>
  );
}
