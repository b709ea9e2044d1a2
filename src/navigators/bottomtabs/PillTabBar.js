import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from "react-native-reanimated";
import { themedStyles } from "../../assets/theme";
import Icon from "../../components/common/Icon";
import Touch from "../../components/common/Touch";
import Txt from "../../components/common/Txt";
import { TABS } from "./tabs";

const SPRING = { duration: 300, dampingRatio: 0.85, overshootClamping: true };

export default function PillTabBar({ state: { routes, index }, navigation, insets }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const position = useDerivedValue(() => withSpring(index, SPRING));
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: `${position.value * 100}%` }],
  }));

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 6) }]}>
      <View role="tablist" style={styles.tabs}>
        <Animated.View style={[styles.pill, { width: `${100 / routes.length}%` }, slide]} />
        {routes.map(({ key, name }, place) => {
          const tone = place === index ? "accent" : "muted";
          return (
            <Touch
              key={key}
              role="tab"
              aria-selected={place === index}
              onPress={() => navigation.navigate(name, undefined, { merge: true })}
              style={styles.tab}
            >
              <Icon glyph={TABS[name].icon} tone={tone} />
              <Txt variant="tab" tone={tone} center maxFontSizeMultiplier={1.3}>
                {t(`tabs.${name}`)}
              </Txt>
            </Touch>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { paddingTop: 6, paddingHorizontal: 6, backgroundColor: colors.card },
  tabs: { flexDirection: "row" },
  pill: { position: "absolute", top: 0, bottom: 0, borderRadius: 27, backgroundColor: colors.tint },
  tab: { flex: 1, minHeight: 54, alignItems: "center", justifyContent: "center", gap: 3 },
}));
