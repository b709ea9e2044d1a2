import { useNavigation } from "@react-navigation/native";

/** Where she can go from a period's statement. */
export default function useDestinations({ shop: { id: shopId }, period, today }, show) {
  const { navigate } = useNavigation();
  const { start, end } = period;
  const date = today < start ? start : today > end ? end : today;

  const here = { shopId, date };
  return {
    addShift: () => navigate("Night", { ...here, add: "shift" }),
    addEntry: () => navigate("Night", { ...here, add: "entry" }),
    compare: () => navigate("Compare", here),
    paste: () => navigate("Compare", { ...here, pasted: "" }),
    whereToAsk: () => navigate("WhereToAsk", here),
    period: show,
    report: () => navigate("Report", here),
    line: (rowKey) => navigate("StatementLine", { ...here, rowKey }),
  };
}
