import { memo, useCallback } from "react";
import { useController } from "react-hook-form";
import { fieldErrorText } from "../../helpers/errorText";
import Chip from "./Chip";
import Choice from "./Choice";
import PickerField from "./PickerField";
import Stepper from "./Stepper";
import TextField from "./TextField";

/** Ties a control to the field `name` of the form around it. `onChange` runs after the change. */
function inForm(Control, { takesText = false } = {}) {
  // Save tells every field that there are no errors, and the write would wait behind their drawing.
  const Drawn = memo(Control);
  return function FormField({ name, onChange, ...props }) {
    const { field, fieldState } = useController({ name });
    const setValue = field.onChange;
    const change = useCallback(
      (value) => {
        setValue(value);
        onChange?.(value);
      },
      [setValue, onChange],
    );
    const textProps = takesText
      ? { ref: field.ref, error: fieldErrorText(fieldState.error) }
      : null;
    return <Drawn value={field.value} onChange={change} {...textProps} {...props} />;
  };
}

const Toggle = ({ value, onChange, ...props }) => (
  <Chip role="checkbox" checked={value} onPress={() => onChange(!value)} {...props} />
);

export const FormText = inForm(TextField, { takesText: true });
export const FormPicker = inForm(PickerField, { takesText: true });
export const FormChoice = inForm(Choice);
export const FormStepper = inForm(Stepper);
export const FormToggle = inForm(Toggle);
