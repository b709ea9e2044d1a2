import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { X } from "../../assets/icons";
import { GUTTER, layout, themedStyles } from "../../assets/theme";
import { voidSecondTap } from "../../hooks/common/doubleTap";
import IconButton from "./IconButton";
import Txt from "./Txt";

// The library's own parts announce themselves in English, as a slider.
const SILENT = {
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
  accessibilityHint: null,
};

const Backdrop = (props) => (
  <BottomSheetBackdrop {...props} {...SILENT} appearsOnIndex={0} disappearsOnIndex={-1} />
);

function Ground({ style }) {
  return <View style={[style, useStyles().ground]} />;
}

/** Open for as long as it is rendered, so a sheet that was dismissed is never presented again. */
export default function Sheet({ title, onClose, draggable = true, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheet = useRef(null);
  // The library reports a dismissal after its slide, by when another sheet may have opened.
  const dismissed = () => sheet.current && onClose();
  const close = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    // Or the sheet would open behind it.
    Keyboard.dismiss();
    voidSecondTap();
    const modal = sheet.current;
    modal.present();
    const back =
      Platform.OS === "android" ? BackHandler.addEventListener("hardwareBackPress", close) : null;
    return () => {
      back?.remove();
      // By itself, the library leaves a sheet on screen that goes before its slide has begun.
      modal.dismiss();
      voidSecondTap();
    };
  }, []);

  return (
    <BottomSheetModal
      ref={sheet}
      {...SILENT}
      topInset={insets.top + 24}
      backdropComponent={Backdrop}
      backgroundComponent={Ground}
      enableContentPanningGesture={draggable}
      handleComponent={null}
      keyboardBlurBehavior="restore"
      onDismiss={dismissed}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.content, { paddingBottom: insets.bottom + GUTTER }]}
        >
          <View style={layout.row}>
            <Txt role="heading" aria-level={2} variant="title" style={layout.fill}>
              {title}
            </Txt>
            <IconButton icon={X} label={t("common.close")} onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = themedStyles((colors) => ({
  ground: { borderTopLeftRadius: 24, borderTopRightRadius: 24, backgroundColor: colors.card },
  content: { gap: 12, paddingTop: 12, paddingHorizontal: 20 },
}));
