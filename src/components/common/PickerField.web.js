import { View } from "react-native";
import { useColors } from "../../assets/theme";
import { EARLIEST_DATE, LATEST_DATE } from "../../constants/limits";
import useInputStyles from "./inputStyles";
import Labelled from "./Labelled";
import TextField from "./TextField";

function DateField({ label, hint, error, half, value, onChange, ref }) {
  const styles = useInputStyles();
  const { text, scheme } = useColors();
  return (
    <Labelled label={label} hint={hint} error={error} half={half}>
      <View style={[styles.box, error && styles.invalid]}>
        <input
          ref={ref}
          type="date"
          aria-label={label}
          min={EARLIEST_DATE}
          max={LATEST_DATE}
          value={value}
          onChange={(event) => onChange(event.target.value)}
          style={{ ...BARE, color: text, colorScheme: scheme }}
        />
      </View>
    </Labelled>
  );
}

/** The phone's picker draws nothing in a browser. A time is typed, so that 2000 and 25:30 work. */
export default function PickerField({ mode, clearable, ...props }) {
  return mode === "date" ? <DateField {...props} /> : <TextField inputMode="numeric" {...props} />;
}

const BARE = {
  flex: 1,
  minWidth: 0,
  minHeight: 48,
  border: 0,
  background: "none",
  font: "16px system-ui",
};
