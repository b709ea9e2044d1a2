import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Cloud, CloudOff } from "../../assets/icons";
import useSyncStatus from "../../hooks/settings/useSyncStatus";
import FigureRow from "../common/FigureRow";
import Icon from "../common/Icon";
import BackupReminder from "./BackupReminder";

/** One quiet line, leading to the backup settings, and the offer of a backup file when it is due. */
export default function SyncBanner() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { phoneOnly, offer, moved, remind } = useSyncStatus() ?? {};
  if (!phoneOnly && !offer) return null;
  const news = (offer && "backup.offerBanner") || (moved && "backup.movedBanner");
  return (
    <>
      <FigureRow
        lead={<Icon glyph={news ? Cloud : CloudOff} />}
        title={t(news || "backup.phoneOnly")}
        onPress={() => navigate("Backup")}
      />
      {remind && !news && <BackupReminder />}
    </>
  );
}
