import { StyleSheet, View } from "react-native";
import Button from "./Button";
import { Hint } from "./Card";
import IconBadge from "./IconBadge";
import Txt from "./Txt";

/** An empty or failed state, saying what to do next. */
export default function Message({ icon, title, text, action, children }) {
  return (
    <View style={styles.message}>
      <IconBadge icon={icon} size={44} />
      <Txt variant="strong" center>
        {title}
      </Txt>
      {text ? <Hint center>{text}</Hint> : null}
      {action && <Button kind="outlined" style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: "center", gap: 8, padding: 16 },
  action: { marginTop: 4, paddingHorizontal: 24 },
});
