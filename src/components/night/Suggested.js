import { View } from "react-native";
import { layout, themedStyles } from "../../assets/theme";
import Txt from "../common/Txt";

/** Fields that the app has filled in, in a dashed frame so that they never pass for saved ones. */
export default function Suggested({ caption, children }) {
  const styles = useStyles();
  if (!caption) return children;
  return (
    <View role="group" aria-label={caption} style={[layout.stack, styles.frame]}>
      <Txt variant="caption" tone="accent">
        {caption}
      </Txt>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    padding: 10,
    borderRadius: 14,
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderColor: colors.accent,
  },
}));
