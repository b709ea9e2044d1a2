import { useDeferredValue } from "react";
import { comparePayslip, nextTiers } from "../../domain/pay";
import DayList from "./DayList";
import DaysChart from "./DaysChart";
import NextTiers from "./NextTiers";
import TaxCard from "./TaxCard";

function Details({ view, go }) {
  const { period, input, statement, payslip, today } = view;
  const tiers = period.end >= today ? nextTiers(input) : [];
  const { aboveStatutory } = comparePayslip(input, statement, payslip);
  return (
    <>
      <NextTiers tiers={tiers} />
      <TaxCard
        statement={statement}
        withholding={input.terms.withholding}
        aboveStatutory={aboveStatutory}
      />
      {statement.days.length > 0 && period.start !== period.end && (
        <DaysChart period={period} days={statement.days} />
      )}
      <DayList input={input} days={statement.days} onOpen={go.day} />
    </>
  );
}

/** What lies below the statement, drawn after her tap has been answered. */
export default function PeriodDetails({ view, go }) {
  const later = useDeferredValue(view, null);
  return later?.period.start === view.period.start && <Details view={later} go={go} />;
}
