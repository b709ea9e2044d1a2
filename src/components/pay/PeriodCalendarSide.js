import AddButtons from "./AddButtons";
import PeriodCalendar from "./PeriodCalendar";

export default function PeriodCalendarSide({ view, readOnly, go }) {
  return (
    <>
      <PeriodCalendar view={view} readOnly={readOnly} />
      {!readOnly && <AddButtons go={go} />}
    </>
  );
}
