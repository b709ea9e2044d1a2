import { useNavigation } from "@react-navigation/native";

/** Where she can go from a period's statement. */
export default function useDestinations({ shop: { id: shopId }, period, today }) {
  const { navigate } = useNavigation();
  const { start, end } = period;
  const date = today < start ? start : today > end ? end : today;

  const here = { shopId, date };
  return {
    addShift: () => navigate("ShiftEditor", here),
    addEntry: () => navigate("EntryEditor", here),
    compare: () => navigate("Compare", here),
    report: () => navigate("Report", here),
    line: (rowKey) => navigate("StatementLine", { ...here, rowKey }),
    day: (day) => navigate("Day", { shopId, date: day }),
  };
}
