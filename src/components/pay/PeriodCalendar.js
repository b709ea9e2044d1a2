import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { layout, themedStyles } from "../../assets/theme";
import useCalendar from "../../hooks/night/useCalendar";
import { Hint } from "../common/Card";
import Txt from "../common/Txt";
import CalendarDay, { Mark } from "./CalendarDay";

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** The period's days with their pay. A tap opens that night, or starts it. */
export default function PeriodCalendar({ view, readOnly }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < 360;
  const { weeks, picked } = useCalendar(view);
  const shopId = view.shop.id;
  const openNight = (date) => navigate("Night", { shopId, date });

  return (
    <View
      role="group"
      aria-label={t("calendar.title")}
      style={[styles.card, isNarrow && styles.wide]}
    >
      <View aria-hidden style={styles.week}>
        {WEEKDAYS.map((weekday) => (
          <Txt key={weekday} variant="caption" tone="muted" center style={layout.fill}>
            {t(`formats.weekdays.${weekday}`)}
          </Txt>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day, weekday) =>
            day ? (
              <CalendarDay
                key={weekday}
                {...day}
                isPicked={day.date === picked}
                isToday={day.date === view.today}
                onOpen={openNight}
              />
            ) : (
              <View key={weekday} style={layout.fill} />
            ),
          )}
        </View>
      ))}
      <View style={styles.legend}>
        {["advance", "fine"].map((kind) => (
          <View key={kind} style={styles.key}>
            <Mark kind={kind} />
            <Hint>{t(`calendar.${kind}`)}</Hint>
          </View>
        ))}
      </View>
      {!readOnly && <Hint center>{t("calendar.hint")}</Hint>}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: 2,
    paddingHorizontal: 8,
    paddingVertical: 12,
    borderRadius: 20,
    backgroundColor: colors.card,
    boxShadow: colors.shadow,
  },
  // Seven targets of 44 need nearly the whole width of a small phone.
  wide: { marginHorizontal: -12, paddingHorizontal: 2 },
  week: { flexDirection: "row" },
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: 16,
    marginTop: 8,
  },
  key: { flexDirection: "row", alignItems: "center", gap: 6 },
}));
