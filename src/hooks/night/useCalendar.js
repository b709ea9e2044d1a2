import { useQuery } from "@tanstack/react-query";
import { nightApi } from "../../api/nightApi";
import { weeksOf } from "../../domain/shifts/calendarDays";

export default function useCalendar(view) {
  const { shop, period } = view;
  const { data } = useQuery({
    queryKey: ["shiftDates", shop.id, period],
    queryFn: () => nightApi.shiftDates(shop.id, period),
  });
  return weeksOf(view, data ?? []);
}
