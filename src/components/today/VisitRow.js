import { View } from "react-native";
import { Wine } from "../../assets/icons";
import { layout, themedStyles } from "../../assets/theme";
import { withOneMoreDrink } from "../../domain/shifts/visitItems";
import { formatTime, formatYen, joinParts } from "../../helpers/format";
import { customerNameOf, visitSummary } from "../../helpers/recordWords";
import useVeil from "../../hooks/common/useVeil";
import { t } from "../../locales";
import FigureRow from "../common/FigureRow";
import Icon from "../common/Icon";
import Touch from "../common/Touch";
import Txt from "../common/Txt";

/** A visit as a row. Its figure is the `back` that it earned where that is known, else its sales. */
export function visitRowProps(visit, backs, veil) {
  const hasBack = visit.back !== undefined;
  const sales = hasBack && visit.sales > 0 && t("visit.salesAre", { yen: formatYen(visit.sales) });
  return {
    title: visit.customerName ? veil(visit.customerName) : customerNameOf(visit),
    figure: hasBack ? t("visit.backIs", { yen: formatYen(visit.back) }) : formatYen(visit.sales),
    details: [
      joinParts([formatTime(visit.at), visitSummary(visit, backs), sales]),
      visit.note && veil(visit.note),
    ],
  };
}

export default function VisitRow({ visit, backs, onOpen, onDrink }) {
  const styles = useStyles();
  const row = visitRowProps(visit, backs, useVeil());
  return (
    <View style={layout.row}>
      <FigureRow {...row} onPress={() => onOpen(visit.id)} style={layout.fill} />
      {onDrink && withOneMoreDrink(visit, backs) && (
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
