import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { payApi } from "../../api/payApi";
import useIsCurrent from "../common/useIsCurrent";
import useRecords from "../common/useRecords";

/**
 * The period and the side that Pay shows. Until she turns to a period, that is the one to check or
 * else today's, and it is so again on each new day.
 */
export default function usePayTab(shopId) {
  const { setParams } = useNavigation();
  const { params } = useRoute();
  const [held, hold] = useState(null);
  const [side, setSide] = useState("statement");
  const date = params?.date ?? (held?.shopId === shopId ? held.date : null);

  const query = useRecords({
    queryKey: ["pay", shopId, date],
    queryFn: () => (date ? payApi.statement(shopId, date) : payApi.opening(shopId)),
    // The last period stays up while she pages to another.
    placeholderData: (previous) => (previous?.shop.id === shopId ? previous : undefined),
  });
  const view = query.isPlaceholderData ? undefined : query.data;

  // Her first digit makes it a checked period, which mustn't turn the page under her finger.
  if (useIsCurrent() && date === null && view?.isToCheck) hold({ shopId, date: view.period.start });

  const today = view?.today;
  const seen = useRef(null);
  useEffect(() => {
    if (!today) return;
    const wasLeftOpen = seen.current?.date === date && seen.current.today !== today;
    seen.current = { date, today };
    if (!wasLeftOpen) return;
    hold(null);
    setSide("statement");
    setParams({ date: undefined });
  }, [date, today, setParams]);

  return {
    query,
    /** The period on screen is about to give way to the one that she has asked for. */
    isTurning: query.isPlaceholderData && date !== query.data.period.start,
    side: params?.side ?? side,
    showSide(chosen) {
      setSide(chosen);
      if (params?.side) setParams({ side: undefined });
    },
    /** Null goes back to the period that Pay would open on. */
    show(chosen) {
      hold(null);
      setParams({ date: chosen ?? undefined });
    },
  };
}
