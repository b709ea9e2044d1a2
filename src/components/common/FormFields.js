import { useController } from "react-hook-form";
import { fieldErrorText } from "../../helpers/errorText";
import Chip from "./Chip";
import Choice from "./Choice";
import PickerField from "./PickerField";
import Stepper from "./Stepper";
import TextField from "./TextField";

/** Ties a control to the field `name` of the form around it. `onChange` runs after the change. */
function inForm(Control, { takesText = false } = {}) {
  return function FormField({ name, onChange, ...props }) {
    const { field, fieldState } = useController({ name });
    function change(value) {
      field.onChange(value);
      onChange?.(value);
    }
    const textProps = takesText
      ? { ref: field.ref, error: fieldErrorText(fieldState.error) }
      : null;
    return <Control value={field.value} onChange={change} {...textProps} {...props} />;
  };
}

const Toggle = ({ value, onChange, ...props }) => (
  <Chip role="checkbox" checked={value} onPress={() => onChange(!value)} {...props} />
);

export const FormText = inForm(TextField, { takesText: true });
export const FormPicker = inForm(PickerField, { takesText: true });
export const FormChoice = inForm(Choice);
export const FormStepper = inForm(Stepper, { takesText: true });
export const FormToggle = inForm(Toggle);
