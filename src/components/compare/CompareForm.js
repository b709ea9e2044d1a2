import { useTranslation } from "react-i18next";
import { formatEffect, grossCheckText } from "../../helpers/comparisonWords";
import { formatPeriod, formatYen } from "../../helpers/format";
import useComparison, { useRunningComparison } from "../../hooks/pay/useComparison";
import usePayslipPaste from "../../hooks/pay/usePayslipPaste";
import BelowTheFold from "../common/BelowTheFold";
import Button from "../common/Button";
import Card from "../common/Card";
import Chip from "../common/Chip";
import EditorBody from "../common/EditorBody";
import FigureRow from "../common/FigureRow";
import { FormText } from "../common/FormFields";
import Notice from "../common/Notice";
import ExtraLines from "./ExtraLines";
import FigureBoxes from "./FigureBoxes";
import Findings from "./Findings";
import PasteCard from "./PasteCard";
import Ties from "./Ties";

function AmountCard({ view: { period, payslip, account } }) {
  const { t } = useTranslation();
  const isTotal = payslip.payments.length > 1;
  const mine = t("compare.mine", { figure: formatYen(account.expected) });
  return (
    <Card title={formatPeriod(period)} hint={t("compare.hint")}>
      <FormText
        name="actualPaid"
        kind="yen"
        label={t("pay.actualPaid")}
        readOnly={isTotal}
        hint={isTotal ? t("compare.severalPayments") : mine}
      />
    </Card>
  );
}

function Lines({ comparison, boxes }) {
  const { t } = useTranslation();
  const { earnings, gross, deductions, bottomLine, aboveStatutory } = comparison;
  const fieldOf = (key) => `figures.${boxes.findIndex((box) => box.key === key)}`;
  const notices = {
    gross: grossCheckText(comparison),
    withheld: aboveStatutory > 0 && t("tax.aboveStatutory", { amount: formatYen(aboveStatutory) }),
  };
  const draw = (row) => (
    <FigureBoxes key={row.key} row={row} fieldOf={fieldOf}>
      {notices[row.key] && <Notice text={notices[row.key]} />}
    </FigureBoxes>
  );
  return (
    <>
      <Card title={t("compare.earnings")}>
        <BelowTheFold>{[...earnings, gross].map(draw)}</BelowTheFold>
      </Card>
      <BelowTheFold>
        <Card title={t("compare.deductions")}>{[...deductions, bottomLine].map(draw)}</Card>
      </BelowTheFold>
    </>
  );
}

const NO_LINES = [];

export default function CompareForm({ view, pastedText, onOpenPeriod }) {
  const { t } = useTranslation();
  const { editor, rows, boxes } = useComparison(view);
  const comparison = useRunningComparison(view, boxes, editor.form.control);
  const pasting = usePayslipPaste(view, boxes, editor.form);
  const { unexplained } = comparison;
  const meant = view.otherMeant?.hasRecords ? view.otherMeant.period : null;
  const openMeant = () => onOpenPeriod(meant?.start, pasting.text ?? pastedText);

  const summary = (
    <>
      {editor.problem && <Notice tone="danger" text={editor.problem} />}
      {unexplained !== null && (
        <FigureRow
          title={t("compare.unexplained")}
          figure={formatEffect(unexplained)}
          tone={unexplained === 0 ? "success" : "danger"}
        />
      )}
    </>
  );
  const findings = comparison.isTyped && (
    <Card key="findings">
      <Findings comparison={comparison} />
    </Card>
  );
  const extras = [
    <ExtraLines
      key="extraLines"
      rows={rows}
      pasted={pasting.reading?.others ?? NO_LINES}
      onTie={pasting.tie}
    />,
    <Ties key="ties" rows={rows} onUntie={pasting.untie} />,
  ];
  const lines = <Lines key="lines" comparison={comparison} boxes={boxes} />;
  return (
    // The running total stays in view beside a refusal, so the summary shows both.
    <EditorBody editor={{ ...editor, problem: null }} summary={summary}>
      {meant && (
        <Notice text={t("compare.stillRunning", { period: formatPeriod(meant) })}>
          <Chip
            label={t("compare.goToPeriod")}
            onPress={() => (pasting.isAll() ? editor.leave(openMeant) : openMeant())}
          />
        </Notice>
      )}
      <PasteCard pasting={pasting} firstText={pastedText} />
      <AmountCard view={view} />
      {/* After a paste, what needs her eye comes first. */}
      {pasting.reading ? [findings, ...extras, lines] : [lines, ...extras, findings]}
      {comparison.isTyped && (
        <Button kind="quiet" label={t("compare.clear")} onPress={pasting.clear} />
      )}
    </EditorBody>
  );
}
