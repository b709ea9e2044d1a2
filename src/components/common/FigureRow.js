import { View } from "react-native";
import { layout, themedStyles } from "../../assets/theme";
import { Hint } from "./Card";
import Touch from "./Touch";
import Txt from "./Txt";

/** A name, with any details beneath, and its figure at the right. */
export default function FigureRow({
  title,
  details = [],
  figure,
  isTotal,
  tone,
  lead,
  onPress,
  style,
}) {
  const styles = useStyles();
  const Frame = onPress ? Touch : View;
  const frame = onPress ? { onPress } : { role: "group", "aria-label": title };
  return (
    <Frame style={[layout.row, styles.row, isTotal && styles.total, style]} {...frame}>
      {lead}
      <View style={styles.lines}>
        <Txt variant={isTotal ? "strong" : "body"} style={layout.grow}>
          {title}
        </Txt>
        {figure ? (
          <Txt variant={isTotal ? "title" : "strong"} tone={tone} style={styles.figure}>
            {figure}
          </Txt>
        ) : null}
        {details.filter(Boolean).map((detail, index) => (
          <Hint key={index} style={styles.detail}>
            {detail}
          </Hint>
        ))}
      </View>
      {onPress && <View style={styles.chevron} />}
    </Frame>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { gap: 8, paddingVertical: 6 },
  total: { marginVertical: 4, paddingTop: 10, borderTopWidth: 1, borderColor: colors.divider },
  lines: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 8 },
  figure: { marginLeft: "auto" },
  detail: { width: "100%" },
  // Two borders, since an SVG in every row makes a list slow to draw.
  chevron: {
    width: 7,
    height: 7,
    marginLeft: 3,
    marginRight: 6,
    borderTopWidth: 1.5,
    borderRightWidth: 1.5,
    borderColor: colors.muted,
    transform: [{ rotate: "45deg" }],
  },
}));
