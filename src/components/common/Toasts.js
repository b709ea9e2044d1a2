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

const TAB_BAR_AND_FOOTER = 140;

/** Clear of the header and a search field, and of the main button and the tabs. */
export default function Toasts() {
  return (
    <Toast
      config={KINDS}
      position="bottom"
      bottomOffset={useSafeAreaInsets().bottom + TAB_BAR_AND_FOOTER}
    />
  );
}

const styles = StyleSheet.create({
  toast: { width: "100%", paddingHorizontal: GUTTER, pointerEvents: "none" },
});
