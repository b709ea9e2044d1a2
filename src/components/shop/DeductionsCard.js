import { useFieldArray, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Plus } from "../../assets/icons";
import { layout } from "../../assets/theme";
import { blankDeduction } from "../../domain/shop/form";
import { DEDUCTION_KINDS } from "../../domain/shop/schema";
import { STARTER_DEDUCTIONS, starterDeduction } from "../../domain/shop/startingPoints";
import { newId } from "../../services/random";
import Card from "../common/Card";
import Chip from "../common/Chip";
import { FormChoice, FormText } from "../common/FormFields";
import Panel from "../common/Panel";

function Deduction({ index, onRemove }) {
  const { t } = useTranslation();
  const path = `terms.deductions.${index}`;
  const isPercent = useWatch({ name: `${path}.kind` }) === "percentOfGross";
  return (
    <Panel
      label={t("shop.deduction", { number: index + 1 })}
      heading={<FormText name={`${path}.label`} label={t("shop.itemName")} />}
      onRemove={onRemove}
    >
      <FormChoice
        name={`${path}.kind`}
        label={t("shop.charged")}
        options={DEDUCTION_KINDS}
        labelOf={(kind) => t(`shop.deductionKinds.${kind}`)}
      />
      {isPercent ? (
        <FormText key="percent" name={`${path}.rateBp`} kind="percent" label={t("shop.percent")} />
      ) : (
        <FormText key="yen" name={`${path}.yen`} kind="yen" label={t("common.amount")} />
      )}
    </Panel>
  );
}

export default function DeductionsCard() {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ name: "terms.deductions", keyName: "key" });
  const starters = Object.keys(STARTER_DEDUCTIONS)
    .map((key) => starterDeduction(key, (item) => t(`shop.starters.${item}`)))
    .filter((starter) => !fields.some((field) => field.id === starter.id));
  const add = (item, field) =>
    append(item, { focusName: `terms.deductions.${fields.length}.${field}` });

  return (
    <Card title={t("pay.deductionTotal")}>
      {fields.map((field, index) => (
        <Deduction key={field.key} index={index} onRemove={() => remove(index)} />
      ))}
      <View style={layout.wrap}>
        {starters.map((starter) => (
          <Chip
            key={starter.id}
            icon={Plus}
            label={starter.label}
            onPress={() => add(starter, "yen")}
          />
        ))}
        <Chip
          icon={Plus}
          label={t("shop.addDeduction")}
          onPress={() => add(blankDeduction(newId(), "", "perShift"), "label")}
        />
      </View>
    </Card>
  );
}
