import { useState } from "react";
import { get, useFormState } from "react-hook-form";
import { View } from "react-native";
import { ChevronDown, ChevronUp } from "../../assets/icons";
import { layout } from "../../assets/theme";
import Icon from "./Icon";
import Touch from "./Touch";
import Txt from "./Txt";

/** Form fields kept out of the way until wanted. An error in one of `fields` opens it. */
export default function Fold({ label, fields, startsOpen = false, children }) {
  // The form changes `errors` in place, which a memo would miss.
  "use no memo";
  const { errors } = useFormState({ name: fields });
  const [isOpen, setOpen] = useState(startsOpen);
  if (!isOpen && fields.some((name) => get(errors, name))) setOpen(true);

  return (
    <View style={layout.stack}>
      <Touch aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={layout.row}>
        <Txt variant="strong" tone="accent" style={layout.fill}>
          {label}
        </Txt>
        <Icon glyph={isOpen ? ChevronUp : ChevronDown} />
      </Touch>
      {isOpen && children}
    </View>
  );
}
