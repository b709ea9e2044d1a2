import { useFieldArray, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Plus } from "../../assets/icons";
import { layout } from "../../assets/theme";
import { comparisonWords } from "../../helpers/differenceWords";
import { formatPeriod, formatYen, withSign } from "../../helpers/format";
import useComparison from "../../hooks/pay/useComparison";
import Card, { Hint } from "../common/Card";
import Chip from "../common/Chip";
import EditorBody from "../common/EditorBody";
import FigureRow from "../common/FigureRow";
import { FormChoice, FormText } from "../common/FormFields";
import Notice from "../common/Notice";
import Panel from "../common/Panel";
import Txt from "../common/Txt";

const INPUT_KINDS = { yen: "yen", minutes: "decimal", count: "count" };

function FigureField({ index, unit, title, mine, theirs, difference }) {
  const { t } = useTranslation();
  return (
    <Panel label={title}>
      <View style={layout.wrap}>
        <View style={layout.half}>
          <Txt variant="strong">{title}</Txt>
          <Hint>{t("compare.mine", { figure: mine })}</Hint>
          {theirs !== null && (
            <Txt variant="label" tone={difference ? "danger" : "success"}>
              {difference ? t("compare.differs", { difference }) : t("compare.matches")}
            </Txt>
          )}
        </View>
        <FormText
          half
          hideLabel
          name={`figures.${index}`}
          kind={INPUT_KINDS[unit]}
          label={t("compare.onPayslip", { title })}
          placeholder={t("compare.payslip")}
        />
      </View>
    </Panel>
  );
}

function ExtraLines() {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ name: "extraLines" });
  return (
    <Card title={t("compare.extraLines")}>
      {fields.map((field, index) => (
        <Panel
          key={field.id}
          label={t("compare.extraLine", { number: index + 1 })}
          heading={<FormText name={`extraLines.${index}.label`} label={t("shop.itemName")} />}
          onRemove={() => remove(index)}
        >
          <FormChoice
            name={`extraLines.${index}.kind`}
            label={t("entry.kind")}
            options={["deduction", "earning"]}
            labelOf={(kind) => t(`compare.kinds.${kind}`)}
          />
          <FormText name={`extraLines.${index}.yen`} kind="yen" label={t("common.amount")} />
        </Panel>
      ))}
      <Chip
        icon={Plus}
        label={t("compare.addLine")}
        onPress={() => append({ label: "", kind: "deduction", yen: "" })}
      />
    </Card>
  );
}

export default function CompareForm({ view }) {
  const { t } = useTranslation();
  const editor = useComparison(view);
  const { rows, unexplained, aboveStatutory } = editor.compare(
    useWatch({ control: editor.form.control }),
  );
  const taxIsTyped = rows.some((row) => row.key === "withheld" && row.theirs !== null);

  const summary = unexplained !== null && (
    <FigureRow
      title={t("compare.unexplained")}
      figure={unexplained === 0 ? formatYen(0) : withSign(unexplained, formatYen)}
      tone={unexplained === 0 ? "success" : "danger"}
    />
  );
  return (
    <EditorBody editor={editor} summary={summary}>
      <Card title={formatPeriod(view.period)} hint={t("compare.hint")}>
        <FormText
          name="actualPaid"
          kind="yen"
          label={t("pay.actualPaid")}
          hint={t("compare.mine", { figure: formatYen(view.statement.due) })}
        />
        {rows.map((row, index) => (
          <FigureField key={row.key} index={index} unit={row.unit} {...comparisonWords(row)} />
        ))}
        {taxIsTyped && aboveStatutory > 0 && (
          <Notice text={t("tax.aboveStatutory", { amount: formatYen(aboveStatutory) })} />
        )}
      </Card>

      <ExtraLines />
    </EditorBody>
  );
}
