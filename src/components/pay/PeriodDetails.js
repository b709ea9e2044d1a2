import { comparePayslip } from "../../domain/payslip";
import NextTiers from "./NextTiers";
import TaxCard from "./TaxCard";

export default function PeriodDetails({ view }) {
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
