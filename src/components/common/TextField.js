import { useState } from "react";
import { TextInput, View } from "react-native";
import { useColors } from "../../assets/theme";
import useUncontrolled from "../../hooks/common/useUncontrolled";
import { MASK, useIsVeiled } from "../../hooks/common/useVeil";
import useInputStyles from "./inputStyles";
import { SheetTextInput } from "./keyboard";
import Labelled from "./Labelled";
import Txt from "./Txt";

const KINDS = {
  yen: { before: "¥", inputMode: "numeric" },
  percent: { after: "%", inputMode: "decimal" },
  count: { inputMode: "numeric" },
  decimal: { inputMode: "decimal" },
  // No `inputMode` has a colon, for "39:15". Android shows its whole keyboard for this one.
  hours: { keyboardType: "numbers-and-punctuation" },
};

/** A yen field, or one with `isPrivate`, is masked while she hides things, until she taps it. */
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
  isPrivate,
  invalid,
  value,
  onChange,
  onFocus,
  onBlur,
  style,
  ...props
}) {
  const styles = useInputStyles();
  const colors = useColors();
  const [{ edition, look, initial }, noteTyped] = useUncontrolled(value);
  const [focusedEdition, setFocused] = useState(null);
  const isInvalid = invalid ?? Boolean(error);
  const isFocused = focusedEdition === edition;
  const isMasked = useIsVeiled() && (isPrivate ?? kind === "yen") && !isFocused && value !== "";
  const { before, after = unit, inputMode, keyboardType } = KINDS[kind] ?? {};
  const Input = inSheet ? SheetTextInput : TextInput;

  return (
    <Labelled label={hideLabel ? null : label} hint={hint} error={error} half={half}>
      <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
        {before && <Txt tone="muted">{before}</Txt>}
        <Input
          key={`${edition} ${look}`}
          autoFocus={isFocused}
          aria-label={label}
          aria-invalid={isInvalid}
          defaultValue={initial}
          inputMode={inputMode}
          keyboardType={keyboardType}
          multiline={Boolean(lines)}
          autoComplete="off"
          placeholderTextColor={colors.muted}
          keyboardAppearance={colors.scheme}
          onChangeText={(text) => {
            noteTyped(text);
            onChange(text);
          }}
          onFocus={(event) => {
            setFocused(edition);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(null);
            onBlur?.(event);
          }}
          style={[styles.input, lines && [styles.multiline, { minHeight: 24 * lines + 24 }], style]}
          {...props}
        />
        {after && <Txt tone="muted">{after}</Txt>}
        {isMasked && (
          <View style={styles.mask}>
            <Txt>{`${before ?? ""}${MASK}`}</Txt>
          </View>
        )}
      </View>
    </Labelled>
  );
}
