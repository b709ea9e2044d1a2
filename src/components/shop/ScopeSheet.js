import { useTranslation } from "react-i18next";
import Sheet from "../common/Sheet";
import PayslipChoices from "../versions/PayslipChoices";
import ScopeChoices from "../versions/ScopeChoices";
import StartChoices from "../versions/StartChoices";

const CHOICES = { scope: ScopeChoices, start: StartChoices, payslip: PayslipChoices };

/** One question about a change of terms. */
export default function ScopeSheet({ question, answer }) {
  const { t } = useTranslation();
  const Choices = CHOICES[question.kind];
  return (
    <Sheet
      key={question.key}
      title={t(`versions.questions.${question.kind}`)}
      onClose={() => answer(null)}
    >
      <Choices question={question} answer={answer} />
    </Sheet>
  );
}
