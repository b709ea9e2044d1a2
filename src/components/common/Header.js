import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ChevronLeft } from "../../assets/icons";
import { layout, themedStyles, TOUCH_SIZE } from "../../assets/theme";
import { useIsVeiled } from "../../hooks/common/useVeil";
import IconButton from "./IconButton";
import Txt from "./Txt";
import VeilButton from "./VeilButton";

/** A tab has the eye where Back would be. Other screens have it only while it hides something. */
export default function Header({ title, isTab, onBack, action }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const offersToShow = useIsVeiled() && !isTab;
  return (
    <View style={[styles.header, { paddingTop: useSafeAreaInsets().top + 4 }]}>
      <View style={styles.side}>
        {isTab && <VeilButton />}
        {onBack && <IconButton icon={ChevronLeft} label={t("common.back")} onPress={onBack} />}
      </View>
      <Txt role="heading" aria-level={1} variant="title" tone="accent" center style={layout.fill}>
        {title}
      </Txt>
      {offersToShow && <VeilButton />}
      {(action || !offersToShow) && (
        <View style={styles.side}>{action && <IconButton {...action} />}</View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 6,
    paddingBottom: 4,
    backgroundColor: colors.card,
  },
  side: { width: TOUCH_SIZE, height: TOUCH_SIZE },
}));
