import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Minus, Plus } from "../../assets/icons";
import { layout, themedStyles } from "../../assets/theme";
import { MAX_COUNT } from "../../constants/limits";
import { parseCount } from "../../domain/input/parsers";
import IconButton from "./IconButton";
import Labelled from "./Labelled";
import TextField from "./TextField";
import Txt from "./Txt";

const FIELD_WIDTH = 66;

/** A count that she steps or types, held as text like every other number in a form. */
export default function Stepper({ label, hint, error, value, onChange, ...field }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  // From a blank, or from text that isn't a count, a step starts again at 0.
  const count = parseCount(value).value ?? 0;
  const step = (icon, name, next, disabled) => (
    <IconButton
      icon={icon}
      size={20}
      tone="accent"
      label={t(`common.${name}`, { label })}
      disabled={disabled}
      onPress={() => onChange(String(Math.min(next, MAX_COUNT)))}
      style={styles.step}
    />
  );
  return (
    <Labelled hint={hint} error={error}>
      <View role="group" aria-label={label} style={styles.row}>
        <Txt variant="label" style={layout.fill}>
          {label}
        </Txt>
        {step(Minus, "oneLess", count - 1, count <= 0)}
        <View style={{ width: FIELD_WIDTH * Math.max(fontScale, 1) }}>
          <TextField
            hideLabel
            selectTextOnFocus
            kind="count"
            label={label}
            placeholder="0"
            invalid={Boolean(error)}
            value={value}
            onChange={onChange}
            style={styles.count}
            {...field}
          />
        </View>
        {step(Plus, "oneMore", count + 1, count >= MAX_COUNT)}
      </View>
    </Labelled>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center", gap: 6 },
  step: { borderRadius: 22, backgroundColor: colors.tint },
  // It takes the padding of its box too, to be wide enough for a thumb.
  count: { marginHorizontal: -12, fontSize: 18, fontWeight: "700", textAlign: "center" },
}));
