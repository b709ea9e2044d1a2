import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CalendarDays, Receipt } from "../../assets/icons";
import { themedStyles } from "../../assets/theme";
import Icon from "../common/Icon";
import Touch from "../common/Touch";
import Txt from "../common/Txt";

const SIDES = { statement: Receipt, calendar: CalendarDays };

export default function SideSwitch({ side, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t("pay.side")} style={styles.track}>
      {Object.entries(SIDES).map(([each, icon]) => {
        const tone = each === side ? "accent" : "muted";
        return (
          <Touch
            key={each}
            role="radio"
            aria-checked={each === side}
            onPress={() => onChange(each)}
            style={[styles.side, each === side && styles.chosen]}
          >
            <Icon glyph={icon} size={18} tone={tone} />
            <Txt variant="label" tone={tone} style={styles.label}>
              {t(`pay.${each}`)}
            </Txt>
          </Touch>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { flexDirection: "row", padding: 3, borderRadius: 25, backgroundColor: colors.card },
  side: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 8,
    borderRadius: 22,
  },
  chosen: { backgroundColor: colors.tint },
  label: { flexShrink: 1 },
}));
