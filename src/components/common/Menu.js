import { Switch, View } from "react-native";
import { layout, themedStyles, useColors } from "../../assets/theme";
import FigureRow from "./FigureRow";
import IconBadge from "./IconBadge";
import Txt from "./Txt";

export function Caption({ children }) {
  const styles = useStyles();
  return (
    <Txt role="heading" aria-level={2} variant="label" tone="muted" style={styles.caption}>
      {children}
    </Txt>
  );
}

export function MenuGroup({ title, children }) {
  const styles = useStyles();
  return (
    <View>
      {title ? <Caption>{title}</Caption> : null}
      <View style={styles.group}>{children}</View>
    </View>
  );
}

export function MenuItem({ icon, label, hint, value, onPress }) {
  const styles = useStyles();
  const lead = <IconBadge icon={icon} size={40} square />;
  return (
    <FigureRow
      title={label}
      details={[hint]}
      figure={value}
      lead={lead}
      onPress={onPress}
      style={styles.item}
    />
  );
}

export function MenuSwitch({ value, onChange, ...item }) {
  const styles = useStyles();
  const { border, button } = useColors();
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <MenuItem {...item} />
      </View>
      <Switch
        accessibilityRole="switch"
        accessibilityLabel={item.label}
        style={styles.switch}
        hitSlop={10}
        trackColor={{ false: border, true: button }}
        value={value}
        onValueChange={onChange}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  caption: { marginLeft: 4, marginTop: 4, marginBottom: 8 },
  group: {
    padding: 12,
    gap: 4,
    borderRadius: 12,
    backgroundColor: colors.card,
    boxShadow: colors.shadow,
  },
  switch: { alignSelf: "center" },
  item: { gap: 12 },
}));
