import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { X } from "../../assets/icons";
import { layout, themedStyles } from "../../assets/theme";
import IconButton from "./IconButton";

/** One item of a list within a card. With `onRemove`, its `heading` field sits beside a cross. */
export default function Panel({ label, heading, onRemove, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.panel}>
      {onRemove && (
        <View style={styles.top}>
          <View style={layout.fill}>{heading}</View>
          <IconButton
            icon={X}
            size={20}
            tone="muted"
            label={t("common.remove", { label })}
            onPress={onRemove}
            style={styles.remove}
          />
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: { gap: 10, paddingTop: 12, borderTopWidth: 1, borderColor: colors.divider },
  top: { flexDirection: "row", alignItems: "flex-start" },
  remove: { marginTop: 26, marginRight: -10 },
}));
