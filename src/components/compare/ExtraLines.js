import { useState } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Link, Plus } from "../../assets/icons";
import { layout } from "../../assets/theme";
import { LEFT_OUT } from "../../domain/payslip/form";
import { hasLabel } from "../../domain/payslip/paste";
import Card from "../common/Card";
import Chip from "../common/Chip";
import { FormChoice, FormText } from "../common/FormFields";
import Panel from "../common/Panel";
import { TieSheet } from "./Ties";

/** The payslip's lines that her statement lacks. One that was just pasted can be tied to a row. */
export default function ExtraLines({ rows, pasted, onTie }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ name: "extraLines" });
  const [tying, setTying] = useState(null);

  function tie(key) {
    onTie(tying, key);
    setTying(null);
  }
  return (
    <Card title={t("compare.extraLines")}>
      {fields.map((field, index) => (
        <Panel
          key={field.id}
          label={t("compare.extraLine", { number: index + 1 })}
          heading={
            <FormText isPrivate name={`extraLines.${index}.label`} label={t("compare.extraName")} />
          }
          onRemove={() => remove(index)}
        >
          <FormText name={`extraLines.${index}.yen`} kind="yen" label={t("compare.yen")} />
          <FormChoice
            name={`extraLines.${index}.kind`}
            label={t("compare.extraKind")}
            options={["deduction", "earning", LEFT_OUT]}
            labelOf={(kind) => t(`compare.kinds.${kind}`)}
          />
          {hasLabel(pasted, field) && (
            <View style={layout.wrap}>
              <Chip icon={Link} label={t("compare.pasting.tie")} onPress={() => setTying(index)} />
            </View>
          )}
        </Panel>
      ))}
      <Chip
        icon={Plus}
        label={t("compare.addLine")}
        onPress={() => append({ label: "", kind: "deduction", yen: "" })}
      />
      {tying !== null && (
        <TieSheet
          label={fields[tying]?.label}
          rows={rows}
          onPick={tie}
          onClose={() => setTying(null)}
        />
      )}
    </Card>
  );
}
