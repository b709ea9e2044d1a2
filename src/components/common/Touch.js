import { useId, useLayoutEffect } from "react";
import { Pressable, StyleSheet } from "react-native";
import { TOUCH_SIZE } from "../../assets/theme";
import { noteGone, noteTap } from "../../hooks/common/doubleTap";

/** Anything that can be tapped: big enough for a thumb, and visibly pressed. */
export default function Touch({ style, disabled, onPress, ...props }) {
  const id = useId();
  useLayoutEffect(() => () => void noteGone(id), [id]);

  function press(event) {
    noteTap(id, event?.nativeEvent);
    onPress();
  }
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={press}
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
