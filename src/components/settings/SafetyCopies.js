import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Trash2 } from "../../assets/icons";
import { layout } from "../../assets/theme";
import { formatHoldings } from "../../helpers/backupWords";
import { formatSavedAt } from "../../helpers/format";
import useSafetyCopies from "../../hooks/settings/useSafetyCopies";
import FigureRow from "../common/FigureRow";
import IconButton from "../common/IconButton";
import { MenuGroup } from "../common/Menu";

export default function SafetyCopies({ onOpen }) {
  const { t } = useTranslation();
  const { copies, erase } = useSafetyCopies();
  if (copies.length === 0) return null;
  return (
    <MenuGroup title={t("restore.safetyCopies")}>
      {copies.map(({ id, savedAt, summary }) => (
        <View key={id} style={layout.row}>
          <FigureRow
            title={t("restore.putBack")}
            details={[formatSavedAt(savedAt), formatHoldings(summary)]}
            style={layout.fill}
            onPress={() => onOpen(id)}
          />
          <IconButton
            icon={Trash2}
            size={20}
            tone="danger"
            label={t("restore.eraseCopy", { date: formatSavedAt(savedAt) })}
            onPress={() => erase(id)}
          />
        </View>
      ))}
    </MenuGroup>
  );
}
