import { useDeferredValue } from "react";
import { useIsVeiled } from "../../hooks/common/useVeil";
import AddButtons from "./AddButtons";
import DaysChart from "./DaysChart";
import PeriodCalendar from "./PeriodCalendar";

export default function PeriodCalendarSide({ view, readOnly, go }) {
  const { period, statement } = view;
  // The chart is drawn after her tap has been answered.
  const days = useDeferredValue(statement.days, []);
  const isVeiled = useIsVeiled();
  return (
    <>
      <PeriodCalendar view={view} readOnly={readOnly} />
      {!readOnly && <AddButtons go={go} />}
      {days.length > 0 && period.start !== period.end && !isVeiled && (
        <DaysChart period={period} days={days} />
      )}
    </>
  );
}
