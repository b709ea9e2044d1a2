import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { themedStyles } from "../../assets/theme";
import { formatDate, formatYen, joinParts } from "../../helpers/format";
import { shortYen } from "../../helpers/nightWords";
import useVeil from "../../hooks/common/useVeil";
import Touch from "../common/Touch";
import Txt from "../common/Txt";

// A browser can't shrink text to fit, so there a long figure wraps.
const FITTED = Platform.select({ native: { numberOfLines: 1, adjustsFontSizeToFit: true } });

/** A dot for an advance and a diamond for a fine, so that colour isn't all that tells them apart. */
export function Mark({ kind }) {
  return <View style={useStyles()[kind]} />;
}

/** It takes plain values, so that a write draws again only the days that it changed. */
export default function CalendarDay({
  date,
  gross,
  isNewMonth,
  isWorked,
  isPlanned,
  hasAdvance,
  hasFine,
  isPicked,
  isToday,
  onOpen,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const veil = useVeil();
  const label = joinParts([
    formatDate(date),
    gross !== null && veil(formatYen(gross)),
    isPlanned && t("shift.plan"),
    hasAdvance && t("calendar.advance"),
    hasFine && t("calendar.fine"),
  ]);

  return (
    <Touch
      aria-label={label}
      onPress={() => onOpen(date)}
      style={[
        styles.day,
        isWorked && styles.worked,
        isPlanned && styles.planned,
        isPicked && styles.picked,
      ]}
    >
      <View style={[styles.number, isToday && styles.today]}>
        <Txt
          variant={isNewMonth ? "tab" : "label"}
          center
          tone={isToday ? "onButton" : "text"}
          maxFontSizeMultiplier={1.3}
        >
          {isNewMonth ? formatDate(date, "newMonth") : Number(date.slice(8))}
        </Txt>
      </View>
      <Txt variant="tab" center maxFontSizeMultiplier={1.3} style={styles.gross} {...FITTED}>
        {gross === null ? (isPlanned ? t("calendar.plan") : " ") : veil(shortYen(gross))}
      </Txt>
      <View style={styles.marks}>
        {hasAdvance && <Mark kind="advance" />}
        {hasFine && <Mark kind="fine" />}
      </View>
    </Touch>
  );
}

const useStyles = themedStyles((colors) => ({
  day: {
    flex: 1,
    alignItems: "center",
    gap: 1,
    paddingVertical: 3,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.card,
  },
  worked: { backgroundColor: colors.tint },
  picked: { borderColor: colors.accent },
  planned: { borderStyle: "dashed", borderColor: colors.accent },
  number: {
    minWidth: 24,
    minHeight: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 12,
  },
  gross: { alignSelf: "stretch" },
  today: { backgroundColor: colors.button },
  marks: { flexDirection: "row", alignItems: "center", gap: 5, height: 9 },
  advance: { width: 7, height: 7, borderRadius: 4, backgroundColor: colors.success },
  fine: { width: 6, height: 6, backgroundColor: colors.danger, transform: [{ rotate: "45deg" }] },
}));
