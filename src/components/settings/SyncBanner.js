import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Cloud, CloudOff } from "../../assets/icons";
import useSyncStatus from "../../hooks/settings/useSyncStatus";
import FigureRow from "../common/FigureRow";
import Icon from "../common/Icon";

/** One quiet line, leading to the backup settings. */
export default function SyncBanner() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const status = useSyncStatus();
  if (!status?.phoneOnly && !status?.offer) return null;
  return (
    <FigureRow
      lead={<Icon glyph={status.offer ? Cloud : CloudOff} />}
      title={t(status.offer ? "backup.offerBanner" : "backup.phoneOnly")}
      onPress={() => navigate("Backup")}
    />
  );
}
