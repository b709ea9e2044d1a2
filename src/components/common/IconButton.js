import { StyleSheet } from "react-native";
import Icon from "./Icon";
import Touch from "./Touch";

export default function IconButton({ icon, label, tone = "text", size = 24, style, ...props }) {
  return (
    <Touch aria-label={label} style={[styles.button, style]} {...props}>
      <Icon glyph={icon} size={size} tone={tone} />
    </Touch>
  );
}

const styles = StyleSheet.create({ button: { alignItems: "center", justifyContent: "center" } });
