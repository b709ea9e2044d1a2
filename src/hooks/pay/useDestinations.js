import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { addDays } from "../../domain/calendar";
import useReadAhead from "../common/useReadAhead";
import { historyQuery, statementInFullQuery, statementQuery } from "./queries";

export const closingYearOf = (period) => Number(period.end.slice(0, 4));

/** Where she can go from a period's statement. What takes longest to read is read ahead. */
export default function useDestinations({ shop: { id: shopId }, period, today }) {
  const { navigate } = useNavigation();
  const { start, end } = period;
  const date = today < start ? start : today > end ? end : today;

  useReadAhead([
    statementInFullQuery({ shopId, date }),
    statementQuery(shopId, addDays(start, -1)),
    historyQuery(shopId, closingYearOf(period)),
  ]);

  return useMemo(() => {
    const here = { shopId, date };
    return {
      addShift: () => navigate("ShiftEditor", here),
      addEntry: () => navigate("EntryEditor", here),
      compare: () => navigate("Compare", here),
      report: () => navigate("Report", here),
      line: (rowKey) => navigate("StatementLine", { ...here, rowKey }),
      day: (day) => navigate("Day", { shopId, date: day }),
    };
  }, [navigate, shopId, date]);
}
