import { Check } from "../../assets/icons";
import { themedStyles } from "../../assets/theme";
import Icon from "./Icon";
import Touch from "./Touch";
import Txt from "./Txt";

/** A "radio" or a "checkbox" when it has `checked`, and otherwise a small button. */
export default function Chip({ label, icon, role = "button", checked, ...props }) {
  const styles = useStyles();
  const tone = checked ? "onButton" : "text";
  const glyph = checked && role === "checkbox" ? Check : icon;
  return (
    <Touch
      role={role}
      aria-checked={checked}
      style={[styles.chip, checked && styles.checked]}
      {...props}
    >
      {glyph && <Icon glyph={glyph} size={16} tone={tone} />}
      <Txt variant="label" tone={tone} style={styles.label}>
        {label}
      </Txt>
    </Touch>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    maxWidth: "100%",
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.button, backgroundColor: colors.button },
  label: { flexShrink: 1 },
}));
