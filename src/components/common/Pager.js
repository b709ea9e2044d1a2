import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ChevronLeft, ChevronRight } from "../../assets/icons";
import { layout } from "../../assets/theme";
import IconButton from "./IconButton";
import Txt from "./Txt";

/** `unit` is "period" or "year". A side with no handler is disabled. */
export default function Pager({ label, unit, onPrevious, onNext }) {
  const { t } = useTranslation();
  const arrow = (icon, side, onPress) => (
    <IconButton
      icon={icon}
      tone="accent"
      label={t(`pager.${unit}.${side}`)}
      disabled={!onPress}
      onPress={onPress}
    />
  );
  return (
    <View style={[layout.row, styles.close]}>
      {arrow(ChevronLeft, "previous", onPrevious)}
      <Txt role="heading" aria-level={2} variant="strong" center style={layout.fill}>
        {label}
      </Txt>
      {arrow(ChevronRight, "next", onNext)}
    </View>
  );
}

const styles = StyleSheet.create({ close: { gap: 0 } });
