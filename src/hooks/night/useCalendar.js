import { nightApi } from "../../api/nightApi";
import { daysOf, rangeOf, weeksOf } from "../../domain/shifts/calendarDays";
import useRecords from "../common/useRecords";

/** The period's own days are drawn at once from `view`, and the rest as they are read. */
export default function useCalendar(view) {
  const { shop, period } = view;
  const range = rangeOf(period);
  const isWider = range !== period;
  const { data } = useRecords({
    queryKey: ["calendar", shop.id, range, isWider],
    queryFn: () => nightApi.calendar(shop.id, range, { withDays: isWider }),
  });
  const weeks = weeksOf(range, { ...data?.days, ...daysOf(view) }, data?.shiftDates ?? []);
  return { weeks, picked: isWider ? period.start : null };
}
