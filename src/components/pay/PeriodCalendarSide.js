import AddButtons from "./AddButtons";
import DayList from "./DayList";

export default function PeriodCalendarSide({ view, readOnly, go }) {
  return (
    <>
      <DayList input={view.input} days={view.statement.days} onOpen={go.day} />
      {!readOnly && <AddButtons go={go} />}
    </>
  );
}
