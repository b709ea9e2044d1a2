import { memo, useMemo, useState } from "react";
import { comparePayslip, nextTiers } from "../../domain/pay";
import useAfterPaint from "../../hooks/common/useAfterPaint";
import useIsCurrent from "../../hooks/common/useIsCurrent";
import DayList from "./DayList";
import DaysChart from "./DaysChart";
import NextTiers from "./NextTiers";
import TaxCard from "./TaxCard";

const Details = memo(function Details({ view, go }) {
  const { period, input, statement, payslip, today } = view;
  const tiers = useMemo(
    () => (period.end >= today ? nextTiers(input) : []),
    [input, period, today],
  );
  const { aboveStatutory } = useMemo(
    () => comparePayslip(input, statement, payslip),
    [input, statement, payslip],
  );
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
});

/**
 * What lies below the statement, drawn after her tap has been answered. It isn't drawn ahead with
 * the rest of the tab: it would take long enough to hold up her first tap after a launch.
 */
export default function PeriodDetails({ view, go }) {
  const [wasShown, setShown] = useState(false);
  if (useIsCurrent() && !wasShown) setShown(true);
  const later = useAfterPaint(wasShown ? view : null);
  return later?.period.start === view.period.start && <Details view={later} go={go} />;
}
