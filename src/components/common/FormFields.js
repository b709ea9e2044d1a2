import { useController } from "react-hook-form";
import { fieldErrorText } from "../../helpers/errorText";
import Chip from "./Chip";
import Choice from "./Choice";
import PickerField from "./PickerField";
import Stepper from "./Stepper";
import TextField from "./TextField";

/** Ties a control to the field `name` of the form around it. `onChange` runs after the change. */
function FormField({ as: Control, takesText, name, onChange, ...props }) {
  const { field, fieldState } = useController({ name });
  const error = fieldErrorText(fieldState.error);
  function change(value) {
    field.onChange(value);
    onChange?.(value);
  }
  const textProps = takesText ? { ref: field.ref, error } : null;
  return <Control value={field.value} onChange={change} {...textProps} {...props} />;
}

const Toggle = ({ value, onChange, ...props }) => (
  <Chip role="checkbox" checked={value} onPress={() => onChange(!value)} {...props} />
);

// Spelt out, as React Compiler passes over a component that a function makes.
export const FormText = (props) => <FormField as={TextField} takesText {...props} />;
export const FormPicker = (props) => <FormField as={PickerField} takesText {...props} />;
export const FormChoice = (props) => <FormField as={Choice} {...props} />;
export const FormStepper = (props) => <FormField as={Stepper} takesText {...props} />;
export const FormToggle = (props) => <FormField as={Toggle} {...props} />;
