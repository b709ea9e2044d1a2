import { useState } from "react";
import { TextInput, View } from "react-native";
import { useColors } from "../../assets/theme";
import useInputStyles from "./inputStyles";
import { SheetTextInput } from "./keyboard";
import Labelled from "./Labelled";
import Txt from "./Txt";

const KINDS = {
  yen: { before: "¥", inputMode: "numeric" },
  percent: { after: "%", inputMode: "decimal" },
  count: { inputMode: "numeric" },
  decimal: { inputMode: "decimal" },
};

/**
 * A controlled input breaks Japanese composition on iOS. So this one is left alone while she
 * types, and is made afresh only when `value` becomes something she didn't type.
 */
function useUncontrolled(value) {
  const [state, setState] = useState({ key: 0, initial: value, given: value, typed: value });
  if (value !== state.given) {
    const fresh = value === state.typed ? {} : { key: state.key + 1, initial: value, typed: value };
    setState({ ...state, ...fresh, given: value });
  }
  return [state, (typed) => setState((current) => ({ ...current, typed }))];
}

export default function TextField({
  label,
  hideLabel,
  hint,
  error,
  half,
  kind,
  unit,
  lines,
  inSheet,
  value,
  onChange,
  ...props
}) {
  const styles = useInputStyles();
  const colors = useColors();
  const [isFocused, setFocused] = useState(false);
  const [{ key, initial }, noteTyped] = useUncontrolled(value);
  const { before, after = unit, inputMode } = KINDS[kind] ?? {};
  const Input = inSheet ? SheetTextInput : TextInput;

  return (
    <Labelled label={hideLabel ? null : label} hint={hint} error={error} half={half}>
      <View style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
        {before && <Txt tone="muted">{before}</Txt>}
        <Input
          key={key}
          aria-label={label}
          aria-invalid={Boolean(error)}
          defaultValue={initial}
          inputMode={inputMode}
          multiline={Boolean(lines)}
          autoComplete="off"
          placeholderTextColor={colors.muted}
          keyboardAppearance={colors.scheme}
          onChangeText={(text) => {
            noteTyped(text);
            onChange(text);
          }}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, lines && [styles.multiline, { minHeight: 24 * lines + 24 }]]}
          {...props}
        />
        {after && <Txt tone="muted">{after}</Txt>}
      </View>
    </Labelled>
  );
}
