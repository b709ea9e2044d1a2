import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { useContext, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GUTTER, layout, themedStyles } from "../../assets/theme";
import Header from "./Header";
import { KeyboardAwareScrollView, KeyboardStickyView } from "./keyboard";
import Reworded from "./Reworded";

const useIsTab = () => useContext(BottomTabBarHeightContext) !== undefined;

/** The header, over a `Body` or a list. */
export default function Screen({ title, action, children }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isTab = useIsTab();
  const [hasBack] = useState(() => !isTab && navigation.canGoBack());
  return (
    <View style={styles.screen}>
      <Header
        title={title}
        isTab={isTab}
        onBack={hasBack ? navigation.goBack : null}
        action={action}
      />
      {children}
    </View>
  );
}

/** Scrolling content. The `footer` holds the main action, in thumb reach and above the keyboard. */
export function Body({ footer, children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const homeBar = useIsTab() ? 0 : bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + 2 * GUTTER}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={[layout.page, layout.stack, !footer && { marginBottom: homeBar }]}
      >
        <Reworded>{children}</Reworded>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: homeBar }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: homeBar + 8 }]}
        >
          <Reworded>{footer}</Reworded>
        </KeyboardStickyView>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  footer: { gap: 6, paddingHorizontal: GUTTER, paddingTop: 8, backgroundColor: colors.page },
}));
