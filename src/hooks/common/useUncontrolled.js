import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { useColors } from "../../assets/theme";

/**
 * A controlled input breaks Japanese composition on iOS. So an input is left alone while she types,
 * and is made afresh, from `initial`, when `edition` or `look` changes.
 *
 * `edition` counts the values that she didn't type. `look` is there because React Native puts an
 * uncontrolled input's first text back when its colour or size changes (its issue 43403).
 */
export default function useUncontrolled(value) {
  const look = `${useColors().scheme} ${useWindowDimensions().fontScale}`;
  const [state, setState] = useState({
    edition: 0,
    look,
    initial: value,
    given: value,
    typed: value,
  });
  if (value !== state.given) {
    const fresh =
      value === state.typed ? {} : { edition: state.edition + 1, initial: value, typed: value };
    setState({ ...state, ...fresh, given: value });
  } else if (look !== state.look) {
    setState({ ...state, look, initial: state.typed });
  }
  return [state, (typed) => setState((current) => ({ ...current, typed }))];
}
