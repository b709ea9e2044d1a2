import { View } from "react-native";
import { layout } from "../../assets/theme";
import { Hint } from "./Card";
import Txt from "./Txt";
import { Unveiled } from "./Veil";

/** A control with its label above, and its error or hint beneath. */
export default function Labelled({ label, hint, error, half, children }) {
  return (
    <View style={[layout.tight, half && layout.half]}>
      {label ? <Txt variant="label">{label}</Txt> : null}
      {children}
      {error ? (
        <Unveiled>
          <Txt role="alert" variant="small" tone="danger">
            {error}
          </Txt>
        </Unveiled>
      ) : null}
      {hint && !error ? <Hint>{hint}</Hint> : null}
    </View>
  );
}
