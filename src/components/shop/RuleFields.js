import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Plus } from "../../assets/icons";
import { layout } from "../../assets/theme";
import { formOf, inputName } from "../../domain/shop/rules/inputs";
import { backName } from "../../helpers/recordWords";
import { newId } from "../../services/random";
import { Hint } from "../common/Card";
import Chip from "../common/Chip";
import Panel from "../common/Panel";
import Txt from "../common/Txt";
import RuleInput from "./RuleInput";

function Rows({ field, name, shop }) {
  const { t } = useTranslation();
  const { fields: rows, append, remove } = useFieldArray({ name, keyName: "key" });
  const title = field.label && t(field.label);
  const inputsOf = (index) => (
    <RuleFields fields={field.fields} prefix={`${name}.${index}.`} shop={shop} inRow />
  );
  const add = () => append(formOf(field.fields, field.hasIds ? { id: newId() } : {}));

  return (
    <View style={[layout.stack, FULL]}>
      {field.hint && rows.length > 0 && <Hint>{t(field.hint)}</Hint>}
      {rows.map((row, index) =>
        field.isForEachBack ? (
          <Panel key={row.key} label={backName(row)}>
            <Txt variant="strong">{backName(row)}</Txt>
            {inputsOf(index)}
          </Panel>
        ) : (
          <Panel
            key={row.key}
            label={`${title} ${index + 1}`}
            heading={inputsOf(index)}
            onRemove={() => remove(index)}
          />
        ),
      )}
      {!field.isForEachBack && (
        <Chip icon={Plus} label={t("rules.addRow", { title })} onPress={add} />
      )}
    </View>
  );
}

/** The `fields` of a rule's form. Those that are `half`, or `inRow`, share lines where they fit. */
export default function RuleFields({ fields, shop, prefix = "", inRow }) {
  const { t } = useTranslation();
  return (
    <View style={[layout.wrap, GAPS]}>
      {fields.flatMap((field) => {
        const name = prefix + inputName(field);
        const Input = field.type === "list" ? Rows : RuleInput;
        const isWide = inRow && field.per === "yen";
        return [
          field.heading && (
            <Txt key={field.heading} variant="strong" style={FULL}>
              {t(`rules.headings.${field.heading}`)}
            </Txt>
          ),
          <View
            key={name}
            style={inRow || field.half ? [layout.half, isWide && ROOM_FOR_MILLIONS] : FULL}
          >
            <Input field={field} name={name} shop={shop} />
          </View>,
        ];
      })}
    </View>
  );
}

const FULL = { width: "100%" };
const GAPS = { rowGap: 12 };
const ROOM_FOR_MILLIONS = { flexBasis: 136 };
