import { LinearGradient } from "expo-linear-gradient";
import { View } from "react-native";
import { themedStyles, useColors } from "../../assets/theme";
import Icon from "./Icon";
import Txt from "./Txt";

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

export default function Hero({ above, label, figure, below, icon }) {
  const styles = useStyles();
  const { heroGround } = useColors();
  const line = (variant, text) =>
    text ? (
      <Txt variant={variant} tone="onHero">
        {text}
      </Txt>
    ) : null;

  return (
    <LinearGradient
      role="group"
      aria-label={label}
      colors={heroGround}
      {...DIAGONAL}
      style={styles.hero}
    >
      <View style={styles.art}>
        <Icon glyph={icon} size={104} tone="heroGlow" />
      </View>
      {line("strong", above)}
      <View>
        {line("label", label)}
        {line("hero", figure)}
      </View>
      {line("label", below)}
    </LinearGradient>
  );
}

const useStyles = themedStyles(() => ({
  hero: { minHeight: 150, justifyContent: "center", gap: 8, padding: 20, borderRadius: 28 },
  art: { position: "absolute", right: 16, bottom: 22, opacity: 0.3 },
}));
