import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { GUTTER } from "../../assets/theme";
import Notice from "./Notice";

const toastOf = (tone) =>
  function ToastBody({ text1, isVisible }) {
    return <View style={styles.toast}>{isVisible && <Notice tone={tone} text={text1} />}</View>;
  };

const KINDS = { success: toastOf("success"), error: toastOf("danger") };

/** Under the header, so that Back stays in reach. */
export default function Toasts() {
  return <Toast config={KINDS} topOffset={useSafeAreaInsets().top + 56} />;
}

const styles = StyleSheet.create({
  toast: { width: "100%", paddingHorizontal: GUTTER, pointerEvents: "none" },
});
