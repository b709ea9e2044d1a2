import { themedStyles } from "../../assets/theme";
import Icon from "./Icon";
import Touch from "./Touch";
import Txt from "./Txt";

const TONES = { filled: "onButton", outlined: "accent", quiet: "accent", danger: "danger" };

export default function Button({ label, icon, kind = "filled", tall, style, ...props }) {
  const styles = useStyles();
  return (
    <Touch style={[styles.pill, styles[kind], tall && styles.tall, style]} {...props}>
      {icon && <Icon glyph={icon} size={18} tone={TONES[kind]} />}
      <Txt variant="strong" tone={TONES[kind]} center style={styles.label}>
        {label}
      </Txt>
    </Touch>
  );
}

const useStyles = themedStyles((colors) => ({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 30,
  },
  filled: { minHeight: 50, backgroundColor: colors.button },
  outlined: {
    minHeight: 50,
    borderWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: colors.card,
  },
  quiet: { paddingHorizontal: 4 },
  tall: { minHeight: 60 },
  label: { flexShrink: 1 },
}));
