import { View } from "react-native";
import { layout, themedStyles } from "../../assets/theme";
import Txt from "./Txt";

export default function Card({ title, hint, action, children }) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={title} style={styles.card}>
      {title ? (
        <View style={layout.row}>
          <Txt role="heading" aria-level={2} variant="title" style={layout.fill}>
            {title}
          </Txt>
          {action}
        </View>
      ) : null}
      {hint ? <Hint>{hint}</Hint> : null}
      {children}
    </View>
  );
}

export const Hint = (props) => <Txt variant="small" tone="muted" {...props} />;

const useStyles = themedStyles((colors) => ({
  card: {
    gap: 12,
    padding: 16,
    borderRadius: 20,
    backgroundColor: colors.card,
    boxShadow: colors.shadow,
  },
}));
