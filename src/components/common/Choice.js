import { View } from "react-native";
import { layout } from "../../assets/theme";
import Chip from "./Chip";
import Labelled from "./Labelled";

export default function Choice({ label, hideLabel, hint, options, labelOf, value, onChange }) {
  return (
    <Labelled label={hideLabel ? null : label} hint={hint}>
      <View role="radiogroup" aria-label={label} style={layout.wrap}>
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={labelOf(option)}
            checked={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </Labelled>
  );
}
