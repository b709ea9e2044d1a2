import { View } from "react-native";
import { CircleAlert, CircleCheck, Info } from "../../assets/icons";
import { layout, themedStyles } from "../../assets/theme";
import Icon from "./Icon";
import Txt from "./Txt";

const ICONS = { danger: CircleAlert, success: CircleCheck, accent: Info };

export default function Notice({ tone = "accent", icon = ICONS[tone], text, strong, children }) {
  const styles = useStyles();
  return (
    <View role={tone === "danger" ? "alert" : "status"} style={[styles.notice, styles[tone]]}>
      <View style={layout.row}>
        <Icon glyph={icon} tone={tone} />
        <Txt
          variant={strong ? "title" : "label"}
          tone={tone === "accent" ? "text" : tone}
          style={layout.fill}
        >
          {text}
        </Txt>
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: { gap: 8, padding: 12, borderRadius: 14 },
  accent: { backgroundColor: colors.tint },
  danger: { backgroundColor: colors.dangerTint },
  success: { backgroundColor: colors.successTint },
}));
