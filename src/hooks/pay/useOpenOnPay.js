import { StackActions, useNavigation } from "@react-navigation/native";

/** Goes to a period's statement on Pay, from a tab or from any screen above the tabs. */
export default function useOpenOnPay() {
  const navigation = useNavigation();
  return ({ start }) =>
    navigation.dispatch(
      StackActions.popTo("Tabs", { screen: "Pay", params: { date: start, side: "statement" } }),
    );
}
