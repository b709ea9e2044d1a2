import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Wine } from "../../assets/icons";
import { layout, themedStyles } from "../../assets/theme";
import { formatTime, formatYen, joinParts } from "../../helpers/format";
import { customerNameOf, visitSummary } from "../../helpers/recordWords";
import FigureRow from "../common/FigureRow";
import Icon from "../common/Icon";
import Touch from "../common/Touch";
import Txt from "../common/Txt";

export const visitRowProps = (visit, backs, when = formatTime(visit.at)) => ({
  title: customerNameOf(visit),
  figure: formatYen(visit.sales),
  details: [joinParts([when, visitSummary(visit, backs)]), visit.note],
});

export default function VisitRow({ visit, backs, onOpen, onDrink }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const row = visitRowProps(visit, backs);
  return (
    <View style={layout.row}>
      <FigureRow {...row} onPress={() => onOpen(visit.id)} style={layout.fill} />
      {onDrink && (
        <Touch
          aria-label={t("visit.oneMoreDrink", { name: row.title })}
          onPress={() => onDrink(visit.id)}
          style={styles.drink}
        >
          <Icon glyph={Wine} size={16} />
          <Txt variant="label" tone="accent">
            +1
          </Txt>
        </Touch>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  drink: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 10,
    borderRadius: 22,
    backgroundColor: colors.tint,
  },
}));
