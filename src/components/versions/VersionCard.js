import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Trash2 } from "../../assets/icons";
import { layout } from "../../assets/theme";
import { formatSpan } from "../../helpers/format";
import { changesBetween } from "../../helpers/termsChangeWords";
import Card from "../common/Card";
import FigureRow from "../common/FigureRow";
import IconButton from "../common/IconButton";

/** One version of the terms, as what it changed of the `previous` one. */
export default function VersionCard({ version, previous, until, isInForce, onOpen, onRemove }) {
  const { t } = useTranslation();
  const changes = previous ? changesBetween(previous, version) : [t("versions.first")];
  return (
    <Card>
      <View style={layout.row}>
        <FigureRow
          style={layout.fill}
          title={formatSpan(version.startsOn, until)}
          figure={isInForce && t("versions.inForce")}
          tone="accent"
          details={changes.length > 0 ? changes : [t("versions.changes.none")]}
          onPress={onOpen}
        />
        {previous && onRemove && (
          <IconButton
            icon={Trash2}
            size={20}
            tone="danger"
            label={t("versions.delete")}
            onPress={() => onRemove(version.startsOn)}
          />
        )}
      </View>
    </Card>
  );
}
