import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Minus, Plus } from "../../assets/icons";
import { layout, themedStyles } from "../../assets/theme";
import { MAX_COUNT } from "../../constants/limits";
import IconButton from "./IconButton";
import Txt from "./Txt";

/** A count, held as text like every other number in a form. */
export default function Stepper({ label, value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = Number(value);
  const step = (icon, name, next) => (
    <IconButton
      icon={icon}
      size={20}
      tone="accent"
      label={t(`common.${name}`, { label })}
      disabled={next < 0 || next > MAX_COUNT}
      onPress={() => onChange(String(next))}
      style={styles.step}
    />
  );
  return (
    <View role="group" aria-label={label} style={layout.row}>
      <Txt variant="label" style={layout.fill}>
        {label}
      </Txt>
      {step(Minus, "oneLess", count - 1)}
      <Txt variant="figure" center aria-live="polite" style={styles.count}>
        {count}
      </Txt>
      {step(Plus, "oneMore", count + 1)}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  step: { borderRadius: 22, backgroundColor: colors.tint },
  count: { minWidth: 32 },
}));
