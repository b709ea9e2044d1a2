import { useDeferredValue } from "react";
import { comparePayslip } from "../../domain/payslip";
import NextTiers from "./NextTiers";
import TaxCard from "./TaxCard";

function Details({ view }) {
  const { period, input, statement, today } = view;
  const { aboveStatutory } = comparePayslip(view);
  return (
    <>
      <NextTiers input={input} isOver={period.end < today} />
      <TaxCard
        statement={statement}
        withholding={input.terms.withholding}
        aboveStatutory={aboveStatutory}
      />
    </>
  );
}

/** What lies below the statement, drawn after her tap has been answered. */
export default function PeriodDetails({ view }) {
  const later = useDeferredValue(view, null);
  return later?.period.start === view.period.start && <Details view={later} />;
}
