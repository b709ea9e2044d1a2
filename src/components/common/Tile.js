import { View } from "react-native";
import { themedStyles } from "../../assets/theme";
import IconBadge from "./IconBadge";
import Touch from "./Touch";
import Txt from "./Txt";

/** Three fit across a wrapping row; a long figure or large text takes the next line instead. */
export default function Tile({ icon, label, value, onPress }) {
  const styles = useStyles();
  const Frame = onPress ? Touch : View;
  return (
    <Frame
      style={styles.tile}
      {...(onPress ? { onPress } : { role: "group", "aria-label": label })}
    >
      <IconBadge icon={icon} size={32} />
      <Txt variant="caption" tone="muted">
        {label}
      </Txt>
      <Txt variant="figure">{value}</Txt>
    </Frame>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minWidth: "30%",
    alignItems: "center",
    gap: 4,
    paddingVertical: 12,
    paddingHorizontal: 6,
    borderRadius: 20,
    backgroundColor: colors.card,
    boxShadow: colors.shadow,
  },
}));
