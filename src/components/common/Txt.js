import { Text } from "react-native";
import { themedStyles } from "../../assets/theme";
import { MASK, useIsVeiled } from "../../hooks/common/useVeil";

const TONES = ["text", "muted", "accent", "danger", "success", "onHero", "onButton"];

const AMOUNT = /¥\d+(,\d+)*/g;

const masked = (part) => {
  if (Array.isArray(part)) return part.map(masked);
  return typeof part === "string" ? part.replace(AMOUNT, `¥${MASK}`) : part;
};

export default function Txt({
  variant = "body",
  tone = "text",
  center,
  style,
  children,
  ...props
}) {
  const styles = useStyles();
  const isVeiled = useIsVeiled();
  return (
    <Text style={[styles[variant], styles[tone], center && styles.center, style]} {...props}>
      {isVeiled ? masked(children) : children}
    </Text>
  );
}

const type = (fontSize, fontWeight) => ({ fontSize, fontWeight, fontVariant: ["tabular-nums"] });

const useStyles = themedStyles((colors) => ({
  hero: type(30, "700"),
  figure: type(20, "700"),
  title: type(17, "700"),
  strong: type(15, "700"),
  body: type(15, "400"),
  label: type(13, "600"),
  small: type(13, "400"),
  caption: type(12, "500"),
  tab: type(11, "700"),
  center: { textAlign: "center" },
  ...Object.fromEntries(TONES.map((tone) => [tone, { color: colors[tone] }])),
}));
