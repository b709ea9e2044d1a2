import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { GUTTER, themedStyles } from "../../assets/theme";
import Notice from "./Notice";

const toastOf = (tone) =>
  function ToastBody({ text1, isVisible }) {
    const styles = useStyles();
    return (
      <View style={styles.toast}>
        {isVisible && (
          <View style={styles.lifted}>
            <Notice tone={tone} text={text1} />
          </View>
        )}
      </View>
    );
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

const useStyles = themedStyles((colors) => ({
  toast: { width: "100%", paddingHorizontal: GUTTER, pointerEvents: "none" },
  lifted: { borderRadius: 14, boxShadow: `0 4px 20px ${colors.scrim}` },
}));
