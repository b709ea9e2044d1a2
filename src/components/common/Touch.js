import { Pressable, StyleSheet } from "react-native";
import { TOUCH_SIZE } from "../../assets/theme";

/** Anything that can be tapped: big enough for a thumb, and visibly pressed. */
export default function Touch({ style, disabled, onPress, ...props }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
