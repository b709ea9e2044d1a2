import { View } from "react-native";
import { themedStyles } from "../../assets/theme";
import Icon from "./Icon";
import Txt from "./Txt";

/** A tinted circle, or `square`, holding an icon or a few letters. */
export default function IconBadge({ icon, text, size, square }) {
  const styles = useStyles();
  return (
    <View
      style={[styles.badge, { minWidth: size, minHeight: size, borderRadius: square ? 10 : size }]}
    >
      {icon ? (
        <Icon glyph={icon} size={size / 2} />
      ) : (
        <Txt variant="label" tone="accent">
          {text}
        </Txt>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    alignItems: "center",
    justifyContent: "center",
    padding: 2,
    backgroundColor: colors.tint,
  },
}));
