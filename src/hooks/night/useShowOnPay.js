import { CommonActions, useNavigation } from "@react-navigation/native";

/** `show(date)` turns Pay to that date's period, if Pay is the tab that she will come back to. */
export default function useShowOnPay() {
  const navigation = useNavigation();
  return (date) => {
    const tabs = navigation.getState().routes[0].state;
    const tab = tabs?.routes[tabs.index];
    if (tab?.name !== "Pay") return;
    navigation.dispatch({
      ...CommonActions.setParams({ date }),
      source: tab.key,
      target: tabs.key,
    });
  };
}
